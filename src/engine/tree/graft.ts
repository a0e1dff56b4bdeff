import { SHARED_ROW } from './columns';
import { TOP, Tree } from './tree';

/**
 * Copies `old` without its removed nodes. Each key of `replacements` gives way to that node of `fresh`, or is
 * left out. `placeOf` tells where each node of `fresh` went, and holds `TOP` for the unused ones.
 */
export function graft(
  old: Tree,
  fresh: Tree,
  replacements: ReadonlyMap<number, number | undefined>,
): { tree: Tree; placeOf: Uint32Array } {
  const tree = new Tree();
  tree.reserve(old.count + fresh.count, old.nameStart(old.count) + fresh.nameStart(fresh.count));
  const oldSource = { from: old, placeOf: new Uint32Array(old.count) };
  const freshSource = { from: fresh, placeOf: new Uint32Array(fresh.count) };
  const folders: [typeof oldSource, number][] = [];

  function copy(source: typeof oldSource, node: number, parent: number, name: Uint8Array): void {
    const row = (source.placeOf[node] = tree.count++);
    tree.names.set(name, tree.nameStart(row));
    tree.nameEnd[row] = tree.nameStart(row) + name.length;
    tree.parent[row] = parent;
    tree.size[row] = source.from.size[node];
    tree.length[row] = source.from.length[node];
    tree.modified[row] = source.from.modified[node];
    tree.stamp[row] = source.from.stamp[node];
    tree.flags[row] = source.from.flags[node];
    if (source.from.childCount[node] > 0) folders.push([source, node]);
  }

  copy(oldSource, TOP, TOP, new Uint8Array());
  for (let next = folders.pop(); next; next = folders.pop()) {
    const [source, folder] = next;
    const parent = source.placeOf[folder];
    tree.firstChild[parent] = tree.count;
    for (const node of source.from.children(folder)) {
      const name = source.from.names.subarray(source.from.nameStart(node), source.from.nameEnd[node]);
      const replacement = replacements.get(node);
      if (source === freshSource || !replacements.has(node)) copy(source, node, parent, name);
      else if (replacement !== undefined) copy(freshSource, replacement, parent, name);
    }
    tree.childCount[parent] = tree.count - tree.firstChild[parent];
  }

  tree.shared = new Uint32Array((old.sharedCount + fresh.sharedCount) * SHARED_ROW);
  for (const { from, placeOf } of [oldSource, freshSource]) {
    for (let at = 0; at < from.sharedCount * SHARED_ROW; at += SHARED_ROW) {
      const [node, ...storage] = from.shared.subarray(at, at + SHARED_ROW);
      if (placeOf[node] !== TOP)
        tree.shared.set([placeOf[node], ...storage], tree.sharedCount++ * SHARED_ROW);
    }
  }
  return { tree, placeOf: freshSource.placeOf };
}
