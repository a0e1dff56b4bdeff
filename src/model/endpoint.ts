import * as v from 'valibot';
import { Bytes, Count, Id } from './basics';
import { CategorySums } from './category';
import { Node } from './node';
import { Snapshot } from './snapshot';

export const ENDPOINT_HOST = '127.0.0.1';

export type EndpointState = 'off' | 'listening' | 'port_taken' | 'failed';

/** A content hash would say something about what is in a file, so it is not among these. */
const Item = v.pick(Node, [
  'id',
  'path',
  'isDir',
  'sizeBytes',
  'lengthBytes',
  'itemCount',
  'category',
  'risk',
  'modifiedAt',
]);

export const FindingRow = v.object({
  ...v.pick(Node, ['path', 'sizeBytes', 'category', 'risk']).entries,
  ecosystem: v.nullable(v.string()),
  profileId: v.nullable(Id),
});
export type FindingRow = v.InferOutput<typeof FindingRow>;

function paged<Row extends v.GenericSchema>(row: Row) {
  return { total: Count, nextCursor: v.nullable(Count), items: v.array(row) };
}

/** All that the local endpoint says. Parsing a reply drops whatever is not named here. */
export const ENDPOINT_REPLIES = {
  '/': v.object({
    version: v.literal(1),
    snapshot: v.nullable(Snapshot),
    categorySums: v.nullable(CategorySums),
    routes: v.array(v.string()),
  }),
  '/categories': v.object({ totalBytes: Bytes, categorySums: CategorySums }),
  '/children': v.object({ folder: Item, ...paged(Item) }),
  '/large-files': v.object({ thresholdBytes: Bytes, totalBytes: Bytes, ...paged(Item) }),
  '/findings': v.object({ totalBytes: Bytes, ...paged(FindingRow) }),
};
