import type { Inventory } from '../inventory/inventory';
import { Flag } from '../tree/flags';

const GAPS = [
  ['mount', Flag.Mount],
  ['cloud_only', Flag.CloudOnly],
  ['unread', Flag.Unread],
  ['partly_read', Flag.Incomplete],
  ['remainder', Flag.Remainder],
  ['counted_elsewhere', Flag.Uncounted],
  ['shared', Flag.Shared],
] as const;

/** Why a node's size is not the whole story, if it is not. */
export function gapOf({ tree }: Inventory, node: number) {
  return GAPS.find(([, flag]) => tree.has(node, flag))?.[0];
}
