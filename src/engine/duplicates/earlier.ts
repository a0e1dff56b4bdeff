import { groupBy } from '../../model/basics';
import { ancestorsOf, type RawPath } from '../../model/path';
import type { Inventory } from '../inventory/inventory';
import { pacer } from '../pace';
import { fingerprint } from '../tree/fingerprint';
import { nodeFinder } from '../tree/node-finder';
import type { Tree } from '../tree/tree';
import { membersOf, type Comparison, type Match } from './comparison';

/** What a new tree starts with: the earlier matches among the files and folders that have not changed. */
export async function carryOver(earlier: Inventory | undefined, tree: Tree): Promise<Comparison> {
  const comparison: Comparison = { status: 'running', matches: [], leftOut: [] };
  if (!earlier) return comparison;
  const find = nodeFinder(tree);
  const pace = pacer(earlier.clock);
  for (const match of earlier.comparison.matches) {
    const nodes = membersOf(earlier.tree, match).flatMap((old) => {
      const node = find(earlier.tree.path(old));
      return node !== undefined && fingerprint(tree, node) === fingerprint(earlier.tree, old) ? node : [];
    });
    if (nodes.length > 1) comparison.matches.push({ ...match, nodes });
    await pace();
  }
  return comparison;
}

/**
 * For a snapshot that read only `reread` again: gives the matches in a set from those that were carried over,
 * or nothing if the set has a file that the earlier comparison cannot speak for.
 */
export function recaller({ tree, duplicates }: Inventory, earlier: Inventory, reread: readonly RawPath[]) {
  const findOld = nodeFinder(earlier.tree);
  const stale = new Set(reread);
  const leftOut = new Set(earlier.comparison.leftOut.map(({ node }) => node));

  function isKnown(node: number): boolean {
    const path = tree.path(node);
    const old = findOld(path);
    if (old === undefined || leftOut.has(old) || earlier.tree.stamp[old] !== tree.stamp[node]) return false;
    return ![path, ...ancestorsOf(path)].some((above) => stale.has(above));
  }

  function hashOf(node: number): string | undefined {
    const place = duplicates.matches.placeOf(node);
    return place && place.match.hash + place.below;
  }

  return (set: readonly number[]): Match[] | undefined =>
    set.every(isKnown)
      ? [...groupBy(set, hashOf)].flatMap(([hash, nodes]) =>
          hash && nodes.length > 1 ? { hash, nodes, fileCount: 1 } : [],
        )
      : undefined;
}
