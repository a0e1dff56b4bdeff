import * as v from 'valibot';
import { sum } from '../../model/basics';
import { ENDPOINT_REPLIES } from '../../model/endpoint';
import { pageOf, PageRequest } from '../../model/page';
import { rawPath } from '../../model/path';
import { findingRow, findingsBySize } from '../explore/finding-rows';
import { childrenOf } from '../explore/folder';
import { largeFiles } from '../explore/large-files';
import type { Inventory } from '../inventory/inventory';
import { Flag } from '../tree/flags';
import { TOP } from '../tree/tree';
import { refusal, type Reply, type Request } from './http';

type Route = keyof typeof ENDPOINT_REPLIES;
type Body<Path extends Route> = v.InferInput<(typeof ENDPOINT_REPLIES)[Path]>;

const routes = Object.keys(ENDPOINT_REPLIES) as Route[];

/** Any other name is a web page's own, made to point at this machine. */
const OWN_HOST = /^(127\.0\.0\.1|localhost)(:\d+)?$/i;

const numeric = <Schema extends v.GenericSchema<number>>(schema: Schema) =>
  v.pipe(v.string(), v.digits(), v.transform(Number), schema);

const { cursor, limit } = PageRequest.entries;
const Query = v.object({
  cursor: v.optional(numeric(cursor.wrapped), String(cursor.default)),
  limit: v.optional(numeric(limit.wrapped), String(limit.default)),
  path: v.optional(v.string()),
  id: v.optional(v.string()),
});
type Query = v.InferOutput<typeof Query>;

/** A route gives nothing when the snapshot lacks what was asked for. */
const ANSWERS: { [Path in Route]: (inventory: Inventory, query: Query) => Body<Path> | undefined } = {
  '/': summaryOf,
  '/categories': ({ snapshot, categorySums }) => ({ totalBytes: snapshot.totalBytes, categorySums }),
  '/children'(inventory, query) {
    const folder = askedNode(inventory, query);
    if (folder === undefined || inventory.tree.has(folder, Flag.Removed)) return undefined;
    return { folder: inventory.record(folder), ...childrenOf(inventory, folder, query) };
  },
  '/large-files': (inventory, query) => largeFiles(inventory, { ...query, minAgeDays: 0 }),
  '/findings'(inventory, query) {
    const findings = findingsBySize(inventory);
    const totalBytes = sum(findings, ({ node }) => inventory.tree.bytes(node));
    return { totalBytes, ...pageOf(findings, query, (finding) => findingRow(inventory, finding)) };
  },
};

function summaryOf(inventory?: Inventory): Body<'/'> {
  return {
    version: 1,
    snapshot: inventory?.snapshot ?? null,
    categorySums: inventory?.categorySums ?? null,
    routes,
  };
}

function askedNode(inventory: Inventory, { id, path }: Query): number | undefined {
  if (id) return inventory.rowOf(id);
  return path ? inventory.tree.find(rawPath(path)) : TOP;
}

/** The endpoint's answer to a request. It has the snapshot and nothing else: no file, and no plan. */
export function respond({ method, target, hosts }: Request, inventory: Inventory | undefined): Reply {
  if (hosts.length > 1 || !hosts.every((host) => OWN_HOST.test(host)))
    return refusal(403, 'The Host must be 127.0.0.1 or localhost.');
  if (method !== 'GET') return refusal(405, 'The endpoint is read-only, and takes only GET.');

  const [path] = target.split('?', 1);
  const route = routes.find((candidate) => path === candidate || path === `${candidate}/`);
  if (!route) return refusal(404, `The routes are ${routes.join(', ')}.`);
  const query = v.safeParse(Query, Object.fromEntries(new URLSearchParams(target.slice(path.length))));
  if (!query.success) return refusal(400, `${v.getDotPath(query.issues[0])}: ${query.issues[0].message}`);
  if (!inventory && route !== '/') return refusal(404, 'Nothing has been scanned yet.');

  const body = inventory ? ANSWERS[route](inventory, query.output) : summaryOf();
  return body
    ? { status: 200, body: v.parse(ENDPOINT_REPLIES[route], body) }
    : refusal(404, 'The snapshot has no such folder.');
}
