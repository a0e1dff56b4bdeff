import * as v from 'valibot';
import { Bytes, Count, DateTime, Id } from './basics';
import { Category } from './category';
import { Risk, RiskReason } from './risk';

/** One file or folder of a snapshot, as the API serves it. Its path and name are text. */
export const Node = v.object({
  id: Id,
  snapshotId: Id,
  path: v.string(),
  name: v.string(),
  parentId: v.optional(Id),
  isDir: v.boolean(),
  /** Space on disk. A second name of a file that is counted elsewhere has none. */
  sizeBytes: Bytes,
  lengthBytes: Bytes,
  /** Everything at or below it that is not a folder. */
  itemCount: Count,
  category: Category,
  ecosystem: v.optional(v.string()),
  risk: Risk,
  riskReason: RiskReason,
  /** With the reason `precious`: the file that cannot be made again. */
  riskDetail: v.optional(v.string()),
  /** For a folder, the newest time inside it. */
  modifiedAt: DateTime,
  hash: v.optional(v.string()),
});
export type Node = v.InferOutput<typeof Node>;
