import { groupBy, sum } from '../../model/basics';
import { Mark } from '../classify/marks';
import type { Inventory } from '../inventory/inventory';
import { pacer } from '../pace';
import { nearestIn } from '../tree/ancestry';
import { bytesFreed } from '../tree/shared';
import { membersOf, type Match } from './comparison';
import { keeperRanking } from './keeper-choice';
import { Matches } from './matches';

type CopyReason = 'extra_copy' | 'copy_in_project' | 'copy_on_other_volume';

/** A match as it stands now. */
export interface Group {
  match: Match;
  keeper: number;
  /** The keeper is part of a duplicate folder's keeper, which stays whole. */
  staysWithFolder: boolean;
  extras: number[];
  wastedBytes: number;
}

export interface Duplicates {
  matches: Matches;
  /** Most wasted first. */
  groups: Map<Match, Group>;
  /** Every group's extras, with the reason for its risk and its share of the waste. None lies in another. */
  extraCopies: Map<number, { reason: CopyReason; freesBytes: number }>;
}

/** Gives each match a keeper. What lies in a duplicate folder stays or goes with it, and so counts once. */
export async function groupDuplicates(inventory: Inventory): Promise<Duplicates> {
  const { tree, findings, comparison, keeperChoice, clock } = inventory;
  const { bestOf, isChosen } = keeperRanking(tree, keeperChoice);
  const pace = pacer(clock);
  const roles = new Map<number, 'keeper' | 'extra'>();
  const groups: Group[] = [];
  const extraCopies: Duplicates['extraCopies'] = new Map();

  for (const match of comparison.matches) {
    await pace();
    const byRoleAbove = groupBy(membersOf(tree, match), (node) => nearestIn(tree, roles, node));
    const loose = byRoleAbove.get(undefined) ?? [];
    const eligible = loose.filter((node) => !findings.at(node));
    const keeper =
      bestOf(eligible.filter(isChosen)) ?? bestOf(byRoleAbove.get('keeper') ?? []) ?? bestOf(eligible);
    const extras = loose.filter((node) => node !== keeper);
    if (keeper === undefined || extras.length === 0) continue;

    const freed = bytesFreed(tree, extras);
    roles.set(keeper, 'keeper');
    extras.forEach((node, at) => {
      roles.set(node, 'extra');
      extraCopies.set(node, { reason: reasonOf(inventory, node, keeper), freesBytes: freed[at] });
    });
    const wastedBytes = sum(freed, (bytes) => bytes);
    groups.push({ match, keeper, staysWithFolder: !loose.includes(keeper), extras, wastedBytes });
  }

  groups.sort((a, b) => b.wastedBytes - a.wastedBytes || (a.match.hash < b.match.hash ? -1 : 1));
  return {
    matches: new Matches(tree, comparison.matches),
    groups: new Map(groups.map((group) => [group.match, group])),
    extraCopies,
  };
}

function reasonOf(inventory: Inventory, copy: number, keeper: number): CopyReason {
  if (inventory.rootOf(copy).volume.id !== inventory.rootOf(keeper).volume.id) return 'copy_on_other_volume';
  return inventory.classification.marks[copy] & Mark.Project ? 'copy_in_project' : 'extra_copy';
}

/** Whether a node is an extra copy, or a part of one. */
export function isExtraCopy({ tree, duplicates }: Inventory, node: number): boolean {
  return nearestIn(tree, duplicates.extraCopies, node) !== undefined;
}
