import * as v from 'valibot';
import { Id } from './basics';
import { RawPath } from './path';

export const BlockedPath = v.object({
  id: Id,
  snapshotId: Id,
  path: RawPath,
  reason: v.picklist(['permission', 'sandbox', 'io_error', 'too_large']),
  resolution: v.picklist(['open', 'granted', 'excluded']),
});
export type BlockedPath = v.InferOutput<typeof BlockedPath>;
