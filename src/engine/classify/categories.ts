import { CATEGORIES, perCategory, type CategorySums } from '../../model/category';
import type { Inventory } from '../inventory/inventory';
import { TOP } from '../tree/tree';

export interface Categories {
  /** Each node's index in `CATEGORIES`. */
  column: Uint8Array;
  /** Bytes per category, for each root in order. */
  rootSums: CategorySums[];
}

export function categorize({ tree, largeThresholdBytes }: Inventory): Categories {
  const column = new Uint8Array(tree.count).fill(CATEGORIES.indexOf('other'));
  const rootSums = tree.children(TOP).map((root) => {
    const sums = perCategory(() => 0);
    tree.visit(root, (node) => {
      if (tree.isFolder(node)) return;
      if (tree.size[node] >= largeThresholdBytes) column[node] = CATEGORIES.indexOf('large');
      sums[CATEGORIES[column[node]]] += tree.bytes(node);
    });
    return sums;
  });
  return { column, rootSums };
}
