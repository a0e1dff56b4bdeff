import * as v from 'valibot';
import { Bytes, Count, DateTime, Id } from './basics';
import { FileProblem } from './problem';

/** The disk failed, the app ended in the middle, or the program is at fault. */
const Failure = v.union([
  v.object({ code: v.picklist([...FileProblem.options, 'interrupted']) }),
  v.object({ code: v.literal('fault'), message: v.string() }),
]);

export const Snapshot = v.object({
  id: Id,
  startedAt: DateTime,
  finishedAt: v.optional(DateTime),
  /** If only a few paths were read for it, when the scan ended that the rest is from. */
  basedOnScanAt: v.optional(DateTime),
  status: v.picklist(['running', 'completed', 'stopped', 'failed', 'partial']),
  /** Why its status is `failed`. */
  failure: v.optional(Failure),
  totalBytes: Bytes,
  freeBytes: Bytes,
  deviceTotalBytes: Bytes,
  locationIds: v.array(Id),
  fileCount: Count,
});
export type Snapshot = v.InferOutput<typeof Snapshot>;

export type SnapshotTimes = Pick<Snapshot, 'startedAt' | 'finishedAt' | 'basedOnScanAt'>;

/** How old a snapshot's figures are. */
export function scanTimeOf({ startedAt, finishedAt, basedOnScanAt }: SnapshotTimes): string {
  return basedOnScanAt ?? finishedAt ?? startedAt;
}
