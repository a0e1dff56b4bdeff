import { groupBy, sum } from '../../model/basics';
import type { Objection } from '../../model/obstacle';
import { pathText } from '../../model/path';
import { RISKS } from '../../model/risk';
import { toolAt } from '../../model/tool';
import { ownerOf } from '../apps/listing';
import { aboutItem, aliasOf } from '../classify/item';
import { keepersFor } from '../duplicates/keepers';
import type { Engine } from '../engine';
import { TOP } from '../tree/tree';
import { highestRisk, type PlanEntry } from './plan';
import { stepsOf } from './preflight';

const MOST_NAMED = 3;

export const totalsOf = (entries: readonly PlanEntry[]) => ({
  itemCount: entries.length,
  totalBytes: sum(entries, ({ sizeBytes }) => sizeBytes),
  maxRisk: highestRisk(entries),
  needsReview: entries.some(({ needsReview }) => needsReview),
});

export function keepersIn({ snapshots: { current }, removal, store }: Engine) {
  const nodes = removal.plan.entries().map(({ node }) => node);
  return current && keepersFor(current, nodes, store.runs.all());
}

/** The last copies inside a planned folder, which keep it from going whole. */
export function heldBackBy(node: number, staying: ReturnType<typeof keepersIn>): number[] {
  const copies = staying?.isSpared(node) ? staying.lastCopiesIn(node) : [];
  return copies.includes(node) ? [] : copies;
}

export function itemOf(
  { snapshots, removal }: Engine,
  { node, sizeBytes, needsReview, belonging }: PlanEntry,
  staying: ReturnType<typeof keepersIn>,
) {
  const inventory = snapshots.require();
  const keeper = staying?.keepers.get(node)?.find(({ part }) => part === '');
  const lastCopy: Objection | undefined = staying?.isSpared(node) ? { error: 'last_copy' } : undefined;
  const held = inventory.tree.isFolder(node) ? heldBackBy(node, staying) : [];
  return {
    ...inventory.record(node),
    /** Less than its size where hard links or clones stay behind. */
    freesBytes: sizeBytes,
    needsReview,
    about: aboutItem(inventory, node),
    alias: aliasOf(inventory, node),
    owner: belonging && ownerOf(belonging),
    /** For a duplicate, the copy that stays. */
    keeperPath: keeper && pathText(keeper.path),
    /** Why it will stay, as far as that is known. */
    objection: removal.checked?.blocked.get(inventory.idOf(node)) ?? lastCopy,
    lastCopies: {
      count: held.length,
      names: held.slice(0, MOST_NAMED).map((copy) => pathText(inventory.tree.name(copy))),
      /** The folder holds other files too. */
      hasRest: sum(held, (copy) => inventory.tree.fileCount[copy]) < inventory.tree.fileCount[node],
    },
  };
}

/** Riskiest first, and then largest. */
export function groupsOf({ snapshots }: Engine, entries: readonly PlanEntry[]) {
  const groups = [...groupBy(entries, ({ node }) => snapshots.require().categoryOf(node))];
  return groups
    .map(([category, group]) => {
      const about = aboutItem(snapshots.require(), group[0].node);
      // One sentence may speak for the group only if it is true of every item, known to a profile or not.
      const isMixed = group.some(({ node, belonging }) => {
        if (belonging && !belonging.isLeftover) return true;
        const other = aboutItem(snapshots.require(), node);
        return other?.consequence !== about?.consequence || other?.name !== about?.name;
      });
      const hasOneRisk = group.every(({ risk }) => risk === group[0].risk);
      return { category, ...totalsOf(group), about, isMixed, hasOneRisk };
    })
    .sort((a, b) => RISKS.indexOf(b.maxRisk) - RISKS.indexOf(a.maxRisk) || b.totalBytes - a.totalBytes);
}

export function hasToolObjects({ snapshots }: Engine, entries: readonly PlanEntry[]) {
  if (entries.length === 0) return false;
  const { tree } = snapshots.require();
  const tools = tree.children(TOP).filter((location) => toolAt(tree.name(location)));
  return tools.some((tool) => entries.some(({ node }) => tree.isWithin(node, tool)));
}

export const stepsIn = ({ snapshots: { current } }: Engine, entries: readonly PlanEntry[]) =>
  current ? stepsOf(current, entries) : [];
