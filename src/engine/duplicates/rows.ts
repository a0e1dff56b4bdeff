import { groupBy, sum } from '../../model/basics';
import type { DuplicateGroup } from '../../model/duplicate-group';
import { byPath, foldPath, parentPath, pathText, rawPath } from '../../model/path';
import type { Inventory } from '../inventory/inventory';
import { Flag } from '../tree/flags';
import { bytesFreed } from '../tree/shared';
import type { Tree } from '../tree/tree';
import { membersOf } from './comparison';
import { isExtraCopy, type Group } from './groups';
import { keeperRanking, sharesStorage } from './keeper-choice';

export function inPathOrder(tree: Tree, nodes: readonly number[]): number[] {
  return nodes
    .map((node) => ({ node, path: tree.path(node) }))
    .sort(byPath)
    .map(({ node }) => node);
}

export function groupRow(
  inventory: Inventory,
  { match, keeper, extras, wastedBytes, staysWithFolder }: Group,
) {
  const { tree, snapshot } = inventory;
  const copies = [keeper, ...extras];
  const record: DuplicateGroup = {
    id: inventory.idOf(match.nodes[0]),
    snapshotId: snapshot.id,
    hash: match.hash,
    fileIds: copies.map((node) => inventory.idOf(node)),
    keepId: inventory.idOf(keeper),
    wastedBytes,
  };
  return {
    ...record,
    keeper: inventory.record(keeper),
    keeperFolder: pathText(parentPath(tree.path(keeper))),
    staysWithFolder,
    sharesStorage: extras.some((node) => sharesStorage(tree, node)),
    /** Of one copy. A folder of clones has no size of its own, so it is that of the largest. */
    sizeBytes: copies.reduce((largest, node) => Math.max(largest, tree.size[node]), 0),
  };
}

/** Every group of files, those in duplicate folders too, most wasted first. */
export function fileGroups(inventory: Inventory) {
  const { tree, comparison, keeperChoice } = inventory;
  const { bestOf } = keeperRanking(tree, keeperChoice);
  return comparison.matches
    .map((match) => inPathOrder(tree, membersOf(tree, match)))
    .filter((nodes) => nodes.length > 1 && !tree.isFolder(nodes[0]))
    .map((nodes) => {
      const keeper = bestOf(nodes.filter((node) => !isExtraCopy(inventory, node)));
      const extras = nodes.filter((node) => node !== keeper);
      return {
        paths: nodes.map((node) => pathText(tree.path(node))),
        wastedBytes: sum(bytesFreed(tree, extras), (bytes) => bytes),
      };
    })
    .sort((a, b) => b.wastedBytes - a.wastedBytes || (a.paths[0] < b.paths[0] ? -1 : 1));
}

/** The files that may be duplicates, but could not be compared. */
export function leftOutRows({ tree, comparison }: Inventory) {
  return comparison.leftOut
    .filter(({ node }) => !tree.has(node, Flag.Removed))
    .map(({ node, reason }) => ({ path: pathText(tree.path(node)), reason }))
    .sort(byPath);
}

/** The folders that hold some copies of a group and not the others, by how many keepers each would decide. */
export function decidingFolders({ tree, duplicates }: Inventory, text: string) {
  const counts = new Map<number, number>();
  for (const { keeper, extras } of duplicates.groups.values()) {
    const above = [keeper, ...extras].flatMap((node) => tree.lineage(node));
    for (const [node, copies] of groupBy(above, (step) => step))
      if (tree.isFolder(node) && copies.length <= extras.length)
        counts.set(node, (counts.get(node) ?? 0) + 1);
  }
  // Screens write the home as `~`, and people type what they see.
  const wanted = foldPath(rawPath(text.trim().replace(/^["']?~?|\/?["']?$/g, '')));
  return [...counts]
    .map(([node, groupCount]) => ({ node, groupCount, path: tree.path(node) }))
    .filter(({ path }) => foldPath(path).includes(wanted))
    .sort((a, b) => b.groupCount - a.groupCount || byPath(a, b));
}
