import * as v from 'valibot';
import { DateTime, Id } from './basics';
import { RawPath } from './path';

export const Location = v.object({
  id: Id,
  displayName: v.string(),
  /** What the platform needs to reach the folder again: a path, a bookmark or a document tree's address. */
  uri: v.string(),
  /** Where `uri` led when it was last resolved. */
  path: RawPath,
  addedAt: DateTime,
  enabled: v.boolean(),
  accessState: v.picklist(['granted', 'revoked', 'blocked']),
});
export type Location = v.InferOutput<typeof Location>;
