import { sum } from '../../model/basics';
import type { CleanupRun } from '../../model/cleanup-run';
import type { Inventory } from '../inventory/inventory';
import type { Ports } from '../ports';
import { measureFreed } from './freed';
import type { PlanEntry } from './plan';
import { obstaclesOf } from './receipt';
import { itemsOf } from './remover';
import { freeBytesAt } from './sites';
import { atHome, objectionsTo, type Check } from './verdict';

export type DryRun = Awaited<ReturnType<typeof dryRun>>;

/** Gives each item of `run` the verdict that it would get now, and says what that would free. */
export async function dryRun(
  run: CleanupRun,
  entries: readonly PlanEntry[],
  { tree }: Inventory,
  checks: readonly Check[],
  { files, removability }: Ports,
) {
  const open = itemsOf(run).filter(({ outcome }) => !outcome.result);
  const objections = await objectionsTo(open.map(atHome), checks);
  const outcomes = run.outcomes.map((outcome, index) => ({ ...outcome, ...objections.get(index) }));
  const passing = entries.filter((_, index) => !outcomes[index].error).map(({ node }) => node);
  const freedBytes = await measureFreed(tree, passing, { removability });
  const snapshots = run.sites.map(async ({ path }) => removability?.hasSnapshots(path).catch(() => false));
  return {
    blocked: new Map(
      outcomes.flatMap(({ nodeId, error, program }) => (error ? [[nodeId, { error, program }]] : [])),
    ),
    summary: {
      itemCount: outcomes.length,
      removableCount: passing.length,
      freedBytes,
      /** Space that the items take, but that stays in use because it has hard links or clones elsewhere. */
      sharedBytes: Math.max(0, sum(passing, (node) => tree.bytes(node)) - freedBytes),
      /** Snapshots of the volume will hold the space until they expire. */
      isHeldBySnapshots: (await Promise.all(snapshots)).includes(true),
      freeBytesNow: await freeBytesAt(files, run.sites),
      obstacles: obstaclesOf(outcomes),
    },
  };
}
