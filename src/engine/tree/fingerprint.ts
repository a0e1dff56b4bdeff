import { mix } from './stamp';
import type { Tree } from './tree';

/**
 * A hash of an item and all that is in it, which stays the same when the item itself is moved or renamed.
 * Equal prints from two walks mean that nothing was added, dropped, renamed, replaced or written to.
 */
export function fingerprint(tree: Tree, item: number): string {
  const places = new Map([[item, 1]]);
  let total = tree.stamp[item];
  let nodes = 0;
  tree.visit(item, (node) => {
    if (node === item) return;
    let place = places.get(tree.parent[node]) ?? 0;
    for (let at = tree.nameStart(node); at < tree.nameEnd[node]; at++) place = mix(place, tree.names[at]);
    if (tree.childCount[node] > 0) places.set(node, mix(place, 0));
    total = (total + mix(place, tree.stamp[node])) >>> 0;
    nodes++;
  });
  return `${nodes}-${total.toString(16)}`;
}
