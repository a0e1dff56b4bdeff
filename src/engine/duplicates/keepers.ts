import { groupBy, remembered } from '../../model/basics';
import type { CleanupRun, Keeper } from '../../model/cleanup-run';
import type { RawPath } from '../../model/path';
import type { Inventory } from '../inventory/inventory';
import { pathBelow } from '../tree/ancestry';
import { nodeFinder } from '../tree/node-finder';
import { membersOf, type Match } from './comparison';
import { isExtraCopy } from './groups';
import type { Place } from './matches';

/** A duplicate that an item of the plan is, or holds. */
interface Part extends Place {
  item: number;
  node: number;
}

/**
 * Finds a copy that stays for every duplicate that `items` would take, from whichever screen they came.
 * Where none would stay, the items that touch the keeper are spared. So are those that touch a copy on which
 * an unfinished run relies.
 */
export function keepersFor(inventory: Inventory, items: readonly number[], runs: readonly CleanupRun[]) {
  const { tree, findings } = inventory;
  const find = nodeFinder(tree);
  const going = new Set(items);
  const heldIn = new Map<number, number[]>();
  for (const item of items)
    for (const folder of tree.lineage(tree.parent[item])) remembered(heldIn, folder, () => []).push(item);
  const itemsTouching = (node: number) =>
    [...tree.lineage(node), ...(heldIn.get(node) ?? [])].filter((item) => going.has(item));
  const stays = (node: number) => itemsTouching(node).length === 0;
  const spare = (node: number) => itemsTouching(node).forEach((item) => going.delete(item));

  /** All the copies of a part that could stay, itself included, with its keeper first. */
  function copiesOf({ match, below }: Part): number[] {
    const copies = membersOf(tree, match)
      .flatMap((member) => (below ? (find((tree.path(member) + below) as RawPath) ?? []) : member))
      .filter((copy) => !findings.at(copy));
    const byIsExtra = groupBy(copies, (copy) => isExtraCopy(inventory, copy));
    return [...(byIsExtra.get(false) ?? []), ...(byIsExtra.get(true) ?? [])];
  }

  const parts = partsOf(inventory, items);
  const sets = [...groupBy(parts, ({ match, below }) => `${match.nodes[0]}${below}`).values()]
    .map((taken) => ({ taken, copies: copiesOf(taken[0]) }))
    .filter(({ copies }) => copies.length > 0);

  const relied = [...new Set(reliedOn(runs))].flatMap((path) => find(path) ?? []);
  relied.forEach(spare);
  for (const { copies } of sets) if (!copies.some(stays)) spare(copies[0]);

  const keepers = new Map<number, Keeper[]>();
  for (const { taken, copies } of sets) {
    const path = tree.path(copies.find(stays) ?? copies[0]);
    for (const { item, node } of taken.filter((part) => going.has(part.item))) {
      const keeper = { part: pathBelow(tree, item, node), path };
      remembered(keepers, item, () => []).push(keeper);
    }
  }

  /** What a spared item is spared for: the copies in it, of which no other would stay. */
  function lastCopiesIn(item: number): number[] {
    const isInside = (node: number) => tree.isWithin(node, item);
    const staying = sets.flatMap(({ copies }) => (copies.some(isInside) ? [copies.filter(stays)] : []));
    const last = staying.flatMap((copies) => (copies.every(isInside) ? copies[0] : []));
    const needed = relied.flatMap((node) => (isInside(node) ? node : tree.isWithin(item, node) ? item : []));
    return [...new Set([...last, ...needed])];
  }

  return { keepers, isSpared: (item: number) => !going.has(item), lastCopiesIn };
}

/** The outermost duplicates in each item, or the item itself if it is part of a duplicate folder. */
function partsOf({ tree, duplicates: { matches } }: Inventory, items: readonly number[]): Part[] {
  const members = new Map<Match, Set<number>>();
  const parts: Part[] = [];

  function add(item: number, member: number, node = member): boolean {
    const match = matches.of(member);
    if (!match) return false;
    const present = remembered(members, match, () => new Set(membersOf(tree, match)));
    const isDuplicate = present.size > 1 && present.has(member);
    if (isDuplicate) parts.push({ item, node, match, below: pathBelow(tree, member, node) });
    return isDuplicate;
  }

  for (const item of items) {
    const nearestFirst = tree.lineage(item).reverse();
    if (!nearestFirst.some((member) => add(item, member, item)))
      tree.visit(item, (node) => !add(item, node) && matches.areInside(node));
  }
  return parts;
}

function reliedOn(runs: readonly CleanupRun[]): RawPath[] {
  return runs
    .flatMap(({ finishedAt, outcomes }) => (finishedAt ? [] : outcomes))
    .flatMap(({ result, keepers = [] }) => (result ? [] : keepers.map(({ path }) => path)));
}
