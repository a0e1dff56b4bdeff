import { TOP, type Tree } from './tree';

/** What `byNode` has for a node, or for the nearest folder above it. */
export function nearestIn<Value>(
  tree: Tree,
  byNode: ReadonlyMap<number, Value>,
  node: number,
): Value | undefined {
  let at = node;
  while (at !== TOP && !byNode.has(at)) at = tree.parent[at];
  return byNode.get(at);
}

/** The path from `folder` down to `node`: empty, or starting with a slash. */
export function pathBelow(tree: Tree, folder: number, node: number): string {
  let path = '';
  for (let at = node; at !== folder; at = tree.parent[at]) path = `/${tree.name(at)}${path}`;
  return path;
}
