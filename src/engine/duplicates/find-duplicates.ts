import { isWithin, type RawPath } from '../../model/path';
import { Mark } from '../classify/marks';
import type { Inventory } from '../inventory/inventory';
import { pacer } from '../pace';
import type { ScanPorts } from '../ports';
import { standardFoldersOf } from '../refusals/refusals';
import { Flag } from '../tree/flags';
import { sameLengthSets } from './candidates';
import { compare, type CompareOptions } from './compare';
import { comparerForSets } from './comparers';
import { withMatches, type Comparison, type Match } from './comparison';
import { recaller } from './earlier';
import { matchFolders } from './folders';

interface DuplicateSearch extends CompareOptions {
  granted?: readonly RawPath[];
  earlier?: Inventory;
  reread?: readonly RawPath[];
}

/** A scan's duplicates stage: by length, then by content, then whole folders. */
export async function findDuplicates(
  inventory: Inventory,
  ports: ScanPorts,
  { granted = [], earlier, reread, signal, onProgress }: DuplicateSearch,
): Promise<Comparison> {
  const { tree } = inventory;
  if (signal?.aborted) return { ...inventory.comparison, status: 'stopped' };
  const pace = pacer(ports.clock);
  const recall = earlier && reread && recaller(inventory, earlier, reread);
  const leftOut = new Map<number, Comparison['leftOut'][number]>();

  async function matchesIn(sets: number[][], options?: CompareOptions): Promise<Match[]> {
    const recalled: Match[][] = [];
    const unknown: number[][] = [];
    for (const set of sets) {
      if (signal?.aborted) break;
      for (const node of set)
        if (tree.has(node, Flag.CloudOnly)) leftOut.set(node, { node, reason: 'cloud_only' });
      const readable = set.filter((node) => !leftOut.has(node));
      const known = recall?.(readable);
      if (known) recalled.push(known);
      else if (readable.length > 1) unknown.push(readable);
      await pace();
    }
    const read = await compare(tree, unknown, comparerForSets(ports), { ...options, signal });
    // A file that is missing because a run took it meanwhile can still come back.
    for (const { node, reason } of read.leftOut)
      leftOut.set(node, { node, reason: tree.has(node, Flag.Removed) ? 'changed' : reason });
    return [...recalled.flat(), ...read.matches];
  }

  const files = await matchesIn(await sameLengthSets(inventory, ports, signal), { onProgress });
  const canFold = foldable(inventory, [...granted, ...standardFoldersOf(inventory, ports.device.home)]);
  const folders = await matchFolders({ tree, pace, signal, canFold, compare: matchesIn }, files);
  if (!signal?.aborted) {
    const status = recall && earlier.comparison.status !== 'completed' ? 'stopped' : 'completed';
    return { status, matches: [...folders, ...files], leftOut: [...leftOut.values()] };
  }
  return withMatches({ ...inventory.comparison, status: 'stopped', leftOut: [...leftOut.values()] }, files);
}

/** A folder that can never go whole, or that holds a finding, leaves its duplicates as rows of their own. */
function foldable({ tree, roots, findings, classification }: Inventory, fixed: readonly RawPath[]) {
  const staying = [...fixed, ...roots.map(({ path }) => path)];
  return (folder: number): boolean => {
    if (tree.has(folder, Flag.Incomplete) || classification.marks[folder] & Mark.HoldsKept) return false;
    if (findings.at(folder) || findings.within(folder).length > 0) return false;
    const path = tree.path(folder);
    return !staying.some((other) => isWithin(other, path));
  };
}
