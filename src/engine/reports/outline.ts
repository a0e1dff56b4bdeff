import * as v from 'valibot';
import { Bytes } from '../../model/basics';
import { Category } from '../../model/category';
import { RawPath } from '../../model/path';
import type { Inventory } from '../inventory/inventory';
import { TOP } from '../tree/tree';

const MOST_FOLDERS = 2000;

/** The largest folders of a scan. A report keeps them, so that it can be compared after its tree is gone. */
export const Outline = v.object({
  version: v.literal(1),
  /** No folder that is left out is larger. */
  floorBytes: Bytes,
  /** The index of its parent (-1 for a location), its name, its size and its category. Parents come first. */
  folders: v.array(v.tuple([v.number(), RawPath, Bytes, Category])),
});
export type Outline = v.InferOutput<typeof Outline>;

export const NO_OUTLINE: Outline = { version: 1, floorBytes: 0, folders: [] };

export function outlineOf(inventory: Inventory, mostFolders = MOST_FOLDERS): Outline {
  const { tree } = inventory;
  const sizes: number[] = [];
  for (let node = TOP + 1; node < tree.count; node++)
    if (tree.childCount[node] > 0) sizes.push(tree.bytes(node));
  const floorBytes =
    Float64Array.from(sizes)
      .sort()
      .at(-mostFolders - 1) ?? 0;

  const folders: Outline['folders'] = [];
  const indexOf = new Map([[TOP, -1]]);
  tree.visit(TOP, (node) => {
    if (node === TOP) return true;
    const parent = indexOf.get(tree.parent[node]) ?? -1;
    if (!tree.isFolder(node) || (parent >= 0 && tree.bytes(node) <= floorBytes)) return false;
    indexOf.set(node, folders.length);
    folders.push([parent, tree.name(node), tree.bytes(node), inventory.categoryOf(node)]);
    return true;
  });
  return { version: 1, floorBytes, folders };
}
