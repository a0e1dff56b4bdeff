import * as v from 'valibot';
import { Bytes, Count, DateTime, Id } from './basics';

export const Snapshot = v.object({
  id: Id,
  startedAt: DateTime,
  finishedAt: v.optional(DateTime),
  status: v.picklist(['running', 'completed', 'stopped', 'failed', 'partial']),
  totalBytes: Bytes,
  freeBytes: Bytes,
  deviceTotalBytes: Bytes,
  locationIds: v.array(Id),
  fileCount: Count,
});
export type Snapshot = v.InferOutput<typeof Snapshot>;
