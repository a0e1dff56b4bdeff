import { groupBy } from '../../model/basics';
import { Problem } from '../../model/problem';
import { stepKeyOf } from '../classify/item';
import { digest } from '../digest';
import type { Inventory } from '../inventory/inventory';
import { fingerprint } from '../tree/fingerprint';
import type { PlanEntry } from './plan';

/** The medium and high risk items, in the order of the plan. Items that belong together are one step. */
export function stepsOf(inventory: Inventory, entries: readonly PlanEntry[]): PlanEntry[][] {
  const risky = entries.filter(({ risk }) => risk !== 'low');
  return [
    ...groupBy(
      risky,
      ({ node, belonging, restOf }) => belonging?.appId ?? restOf ?? stepKeyOf(inventory, node) ?? node,
    ).values(),
  ];
}

/** Changes with the step's items, with what they hold and with their risk. */
export function stepIdOf({ snapshot, tree }: Inventory, step: readonly PlanEntry[]): string {
  const shown = step.map(({ node, risk }) => [node, risk, fingerprint(tree, node)]);
  return `${step[0].node}:${digest([snapshot.id, shown])}`;
}

export function stepWithId(inventory: Inventory, entries: readonly PlanEntry[], id: string): PlanEntry[] {
  const step = stepsOf(inventory, entries).find(([{ node }]) => id.startsWith(`${node}:`));
  if (!step || stepIdOf(inventory, step) !== id) throw new Problem('plan_changed');
  return step;
}
