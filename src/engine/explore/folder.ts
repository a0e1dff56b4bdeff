import { CATEGORIES, perCategory, type CategorySums } from '../../model/category';
import type { PageRequest } from '../../model/page';
import { baseName, pathText } from '../../model/path';
import type { Inventory } from '../inventory/inventory';
import { Flag } from '../tree/flags';
import { TOP } from '../tree/tree';
import { gapOf } from './gap';
import { largestChildren, pageBySize } from './largest';

/** No tile is smaller than this share of the map, which is about 24 pixels square in a laptop's window. */
const MOST_TILES = 700;

/**
 * The folder to show for an id that a screen has held on to. If that folder was removed it is the nearest one
 * above. Without an id, or with one from an earlier scan, it is the only location, or else all of them.
 */
export function folderToShow(inventory: Inventory, id: string | undefined): number {
  const { tree } = inventory;
  let folder = id === undefined ? undefined : inventory.rowOf(id);
  if (folder === undefined) return tree.childCount[TOP] === 1 ? tree.firstChild[TOP] : TOP;
  while (folder !== TOP && (tree.has(folder, Flag.Removed) || !tree.isFolder(folder)))
    folder = tree.parent[folder];
  return folder;
}

/** All that the map needs of a node. */
export function tileOf(inventory: Inventory, node: number) {
  const { tree } = inventory;
  return {
    id: inventory.idOf(node),
    name: pathText(baseName(tree.name(node))),
    /** Only a location has one, by which it is named as in Scan Setup. */
    path: node !== TOP && tree.parent[node] === TOP ? pathText(tree.name(node)) : undefined,
    isDir: tree.isFolder(node),
    sizeBytes: tree.bytes(node),
    itemCount: tree.fileCount[node],
    category: inventory.categoryOf(node),
  };
}

/** A folder as Disk Map shows it: its header, its legend and two levels of tiles, which all add up to its size. */
export function mapOf(inventory: Inventory, folder: number) {
  const { tree } = inventory;
  const minBytes = Math.max(1, tree.bytes(folder) / MOST_TILES);
  const outer = largestChildren(tree, folder, MOST_TILES, minBytes);
  return {
    folder: { ...tileOf(inventory, folder), lengthBytes: tree.length[folder], gap: gapOf(inventory, folder) },
    breadcrumbs: [TOP, ...tree.lineage(folder)].map((node) => tileOf(inventory, node)),
    categorySums: categorySumsOf(inventory, folder),
    groups: outer.nodes.map((group) => {
      const { nodes, rest } = largestChildren(tree, group, MOST_TILES, minBytes);
      return { ...tileOf(inventory, group), tiles: nodes.map((node) => tileOf(inventory, node)), rest };
    }),
    rest: outer.rest,
  };
}

export function childrenOf(inventory: Inventory, folder: number, request: PageRequest) {
  return pageBySize(inventory, inventory.tree.children(folder), request);
}

function categorySumsOf(inventory: Inventory, folder: number): CategorySums {
  const { tree, categories } = inventory;
  // The map opens at these, which hold the most and are summed already.
  if (folder === TOP) return inventory.categorySums;
  if (tree.parent[folder] === TOP) return categories.rootSums[folder - tree.firstChild[TOP]];
  const sums = new Float64Array(CATEGORIES.length);
  tree.visit(folder, (node) => {
    if (!tree.isFolder(node)) sums[categories.column[node]] += tree.bytes(node);
  });
  return perCategory((_, index) => sums[index]);
}
