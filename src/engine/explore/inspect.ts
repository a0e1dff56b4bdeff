import { aboutItem } from '../classify/item';
import type { Inventory } from '../inventory/inventory';
import { tileOf } from './folder';
import { gapOf } from './gap';
import { largestChildren } from './largest';

const LARGEST_INSIDE = 3;

/** What the inspector tells about one node. */
export function inspect(inventory: Inventory, node: number) {
  const { tree } = inventory;
  const { nodes, rest } = largestChildren(tree, node, LARGEST_INSIDE);
  return {
    ...inventory.record(node),
    gap: gapOf(inventory, node),
    about: aboutItem(inventory, node),
    parent: tileOf(inventory, tree.parent[node]),
    largest: nodes.map((child) => tileOf(inventory, child)),
    rest,
  };
}
