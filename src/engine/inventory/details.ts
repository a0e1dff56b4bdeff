import * as v from 'valibot';
import { Bytes, Id } from '../../model/basics';
import { RawPath } from '../../model/path';
import { ToolListing } from '../../model/tool';
import { Classification } from '../classify/classify';

/** A folder that a scan starts from. Locations that repeat it or lie inside it share it. */
export const Root = v.object({
  path: RawPath,
  locationIds: v.array(Id),
  volume: v.object({
    id: v.string(),
    spaceId: v.optional(v.string()),
    name: v.string(),
    totalBytes: Bytes,
    freeBytes: Bytes,
  }),
  /** For a tool's location, once the tool has been asked. */
  listing: v.optional(ToolListing),
});
export type Root = v.InferOutput<typeof Root>;

/** What a snapshot holds beside its tree. */
export const Details = v.object({
  /** In the order of the tree's top-level nodes. */
  roots: v.array(Root),
  classification: Classification,
});
export type Details = v.InferOutput<typeof Details>;
