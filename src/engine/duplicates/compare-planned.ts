import type { Inventory } from '../inventory/inventory';
import type { Snapshots } from '../inventory/snapshots';
import type { ScanPorts } from '../ports';
import { Flag } from '../tree/flags';
import { sameLengthSets } from './candidates';
import { compare } from './compare';
import { comparerForSets } from './comparers';
import { withMatches } from './comparison';

/**
 * A plan may run while the comparison is under way, or after it was stopped. The files in `items` that it
 * cannot speak for are compared now, so that no plan takes every copy for not knowing of them.
 */
export async function comparePlanned(snapshots: Snapshots, items: readonly number[], ports: ScanPorts) {
  const inventory = snapshots.require();
  const sets = await openSets(inventory, new Set(items), ports);
  if (sets.length === 0) return;
  const { matches, leftOut } = await compare(inventory.tree, sets, comparerForSets(ports));
  // A file that cannot be read now may be back by the next time.
  const missed = new Set(leftOut.map(({ node }) => node));
  const read = sets.flat().filter((node) => !missed.has(node));
  await snapshots.edit(() => {
    const { comparison } = inventory;
    const readForPlan = [...(comparison.readForPlan ?? []), ...read];
    inventory.comparison = { ...withMatches(comparison, matches), readForPlan };
  });
}

async function openSets(inventory: Inventory, items: ReadonlySet<number>, ports: ScanPorts) {
  const { tree, comparison, duplicates } = inventory;
  const isLocal = (node: number) => !tree.has(node, Flag.CloudOnly);
  // One that was waiting in the app trash at the time may be back.
  const leftOut = new Set(comparison.leftOut.map(({ node }) => node).filter(isLocal));
  const isComplete = comparison.status === 'completed';
  if (isComplete && leftOut.size === 0) return [];

  const read = new Set(comparison.readForPlan);
  const isOpen = (node: number) =>
    (!isComplete || leftOut.has(node)) && !read.has(node) && !duplicates.matches.of(node);
  const isPlanned = (node: number) => tree.lineage(node).some((item) => items.has(item));
  return (await sameLengthSets(inventory, ports))
    .map((set) => set.filter(isLocal))
    .filter((set) => set.length > 1 && set.some((node) => isOpen(node) && isPlanned(node)));
}
