import * as v from 'valibot';
import { RawPath } from '../../model/path';
import { Flag } from '../tree/flags';
import { nodeFinder } from '../tree/node-finder';
import type { Tree } from '../tree/tree';

/** Which copy of each group stays. It goes by paths, so that it holds for later scans too. */
export const KeeperChoice = v.object({
  age: v.picklist(['oldest', 'newest']),
  /** A copy in this folder stays, whatever its age. */
  folder: v.optional(RawPath),
  /** The keepers that were chosen one by one. */
  picked: v.array(RawPath),
});
export type KeeperChoice = v.InferOutput<typeof KeeperChoice>;

export const KEEP_OLDEST: KeeperChoice = { age: 'oldest', picked: [] };

/** Whether the item's bytes, or some of them, also belong to a hard link or a clone. */
export function sharesStorage(tree: Tree, item: number): boolean {
  let shares = false;
  tree.visit(
    item,
    (node) => !(shares ||= tree.has(node, Flag.Shared) && tree.namesLeft[tree.storage[node]] > 1),
  );
  return shares;
}

export function keeperRanking(tree: Tree, choice: KeeperChoice) {
  const find = nodeFinder(tree);
  const picked = new Set(choice.picked.map(find));
  const folder = choice.folder === undefined ? undefined : find(choice.folder);
  const isInFolder = (node: number) =>
    folder !== undefined && (tree.isWithin(node, folder) || tree.isWithin(folder, node));

  const merits: ((node: number) => number | boolean)[] = [
    (node) => picked.has(node),
    isInFolder,
    // Removing this one would free less than removing the other.
    (node) => sharesStorage(tree, node),
    (node) => (choice.age === 'newest' ? tree.modified[node] : -tree.modified[node]),
    // "report.pdf" before "report (1).pdf".
    (node) => tree.nameStart(node) - tree.nameEnd[node],
  ];

  function better(a: number, b: number): number {
    for (const meritOf of merits) {
      const lead = Number(meritOf(a)) - Number(meritOf(b));
      if (lead !== 0) return lead > 0 ? a : b;
    }
    return tree.path(a) < tree.path(b) ? a : b;
  }

  return {
    isChosen: (node: number) => picked.has(node) || isInFolder(node),
    bestOf: (nodes: readonly number[]) => (nodes.length > 0 ? nodes.reduce(better) : undefined),
  };
}
