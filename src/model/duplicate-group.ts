import * as v from 'valibot';
import { Bytes, Id, MB } from './basics';
import { FileProblem } from './problem';

/** Shorter files are compared only as parts of folders that look alike. */
export const SMALLEST_DUPLICATE = MB;

/** Identical files or folders, as the API serves them. */
export const DuplicateGroup = v.object({
  id: Id,
  snapshotId: Id,
  hash: v.string(),
  fileIds: v.array(Id),
  keepId: Id,
  /** What removing all but the keeper would free. */
  wastedBytes: Bytes,
});
export type DuplicateGroup = v.InferOutput<typeof DuplicateGroup>;

/** Why a file that may be a duplicate was not compared. */
export const LeftOutReason = v.picklist([...FileProblem.options, 'changed']);
export type LeftOutReason = v.InferOutput<typeof LeftOutReason>;
