import { groupBy, sum } from '../../model/basics';
import { SHARED_ROW } from './columns';
import { Flag } from './flags';
import type { Tree } from './tree';

interface Storage {
  /** Its names in the tree, removed ones too. */
  nodes: number[];
  /** Its names on the whole disk. */
  links: number;
}

function storages(tree: Tree): Storage[] {
  const rows = Array.from({ length: tree.sharedCount }, (_, row) => tree.shared.subarray(row * SHARED_ROW));
  return [...groupBy(rows, ([, low, high]) => `${low}:${high}`).values()].map((group) => ({
    nodes: group.map(([node]) => node),
    links: group[0][3],
  }));
}

/** Counts each shared file once, under the first of its paths, so that every scan picks the same name. */
export function markUncounted(tree: Tree): void {
  for (const { nodes } of storages(tree)) {
    const present = nodes.filter((node) => !tree.has(node, Flag.Removed));
    present.sort((a, b) => (tree.path(a) < tree.path(b) ? -1 : 1));
    for (const node of present.slice(1)) tree.flags[node] |= Flag.Uncounted;
  }
}

/**
 * What removing `items` together frees, item by item. None may lie inside another.
 * A shared file counts only if the items take the last of its names.
 */
export function bytesFreed(tree: Tree, items: readonly number[]): number[] {
  const itemOf = new Map<number, number>();
  const freed = items.map((item, index) => {
    let bytes = 0;
    tree.visit(item, (node) => {
      if (tree.has(node, Flag.Shared)) itemOf.set(node, index);
      else if (!tree.isFolder(node)) bytes += tree.size[node];
    });
    return bytes;
  });
  for (const { nodes, links } of itemOf.size ? storages(tree) : []) {
    const taker = nodes.map((node) => itemOf.get(node)).find((index) => index !== undefined);
    const gone = sum(nodes, (node) => Number(itemOf.has(node) || tree.has(node, Flag.Removed)));
    if (taker !== undefined && gone >= Math.max(links, nodes.length)) freed[taker] += tree.size[nodes[0]];
  }
  return freed;
}
