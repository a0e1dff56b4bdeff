import { groupBy } from '../../model/basics';
import { SMALLEST_DUPLICATE } from '../../model/duplicate-group';
import { byPath, isWithin } from '../../model/path';
import { isDependedOn } from '../classify/item';
import type { Inventory } from '../inventory/inventory';
import { inSteps, pacer, takeSteps } from '../pace';
import type { ScanPorts } from '../ports';
import { isSystemPath } from '../refusals/system-paths';
import { isInAppTrash } from '../removal/trash/names';
import { Flag, NOT_REGULAR_FILE } from '../tree/flags';

/** The person's own files that have another of their length, in sets. Every scan gives a set the same order. */
export async function sameLengthSets(
  inventory: Inventory,
  { device, clock }: ScanPorts,
  signal?: AbortSignal,
): Promise<number[][]> {
  const { tree } = inventory;
  const { length, flags } = tree;
  const pace = pacer(clock);
  const large: number[] = [];
  const gather = (from: number, to: number) => {
    for (let node = from; node < to; node++)
      if (
        length[node] >= SMALLEST_DUPLICATE &&
        !(flags[node] & (NOT_REGULAR_FILE | Flag.Removed | Flag.Remainder))
      )
        large.push(node);
  };
  await takeSteps(inSteps(tree.count, gather), pace);

  const sets: number[][] = [];
  // Of a file's hard links, the one that its bytes count under comes first, and so stands for it.
  const uncounted = (node: number) => flags[node] & Flag.Uncounted;
  for (const nodes of groupBy(large, (node) => length[node]).values()) {
    if (nodes.length < 2 || signal?.aborted) continue;
    const own = nodes
      .flatMap((node) => (isDependedOn(inventory, node) ? [] : { node, path: tree.path(node) }))
      .filter(({ path }) => !isInAppTrash(path) && !isWithin(path, device.dataFolder))
      .filter(({ path }) => !isSystemPath(path, device.home))
      .sort((a, b) => uncounted(a.node) - uncounted(b.node) || byPath(a, b));
    if (own.length > 1) sets.push(own.map(({ node }) => node));
    await pace();
  }
  return sets;
}
