import * as v from 'valibot';
import { groupBy, Id, sum } from '../../model/basics';
import { Category } from '../../model/category';
import type { Objection } from '../../model/obstacle';
import { pageOf, PageRequest } from '../../model/page';
import { pathText } from '../../model/path';
import { RISKS } from '../../model/risk';
import { toolAt } from '../../model/tool';
import { ownerOf } from '../apps/listing';
import { aboutItem } from '../classify/item';
import { keepersFor } from '../duplicates/keepers';
import type { Engine } from '../engine';
import { highestRisk, type PlanEntry } from '../removal/plan';
import { stepIdOf, stepsOf, stepWithId } from '../removal/preflight';
import { TOP } from '../tree/tree';
import { procedure, router } from './procedure';

const NodeIds = v.object({ nodeIds: v.array(Id) });
const StepId = v.object({ stepId: Id });

const totalsOf = (entries: readonly PlanEntry[]) => ({
  itemCount: entries.length,
  totalBytes: sum(entries, ({ sizeBytes }) => sizeBytes),
  maxRisk: highestRisk(entries),
  needsReview: entries.some(({ needsReview }) => needsReview),
});

function keepersIn({ snapshots: { current }, removal, store }: Engine) {
  const nodes = removal.plan.entries().map(({ node }) => node);
  return current && keepersFor(current, nodes, store.runs.all());
}

function itemOf(
  { snapshots, removal }: Engine,
  { node, sizeBytes, needsReview, belonging }: PlanEntry,
  staying: ReturnType<typeof keepersIn>,
) {
  const inventory = snapshots.require();
  const keeper = staying?.keepers.get(node)?.find(({ part }) => part === '');
  const lastCopy: Objection | undefined = staying?.isSpared(node) ? { error: 'last_copy' } : undefined;
  return {
    ...inventory.record(node),
    /** Less than its size where hard links or clones stay behind. */
    freesBytes: sizeBytes,
    needsReview,
    about: aboutItem(inventory, node),
    owner: belonging && ownerOf(belonging),
    /** For a duplicate, the copy that stays. */
    keeperPath: keeper && pathText(keeper.path),
    /** Why it will stay, as far as that is known. */
    objection: removal.checked?.blocked.get(inventory.idOf(node)) ?? lastCopy,
  };
}

/** Riskiest first, and then largest. */
function groupsOf({ snapshots }: Engine, entries: readonly PlanEntry[]) {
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
      return { category, ...totalsOf(group), about, isMixed };
    })
    .sort((a, b) => RISKS.indexOf(b.maxRisk) - RISKS.indexOf(a.maxRisk) || b.totalBytes - a.totalBytes);
}

function hasToolObjects({ snapshots }: Engine, entries: readonly PlanEntry[]) {
  if (entries.length === 0) return false;
  const { tree } = snapshots.require();
  const tools = tree.children(TOP).filter((location) => toolAt(tree.name(location)));
  return tools.some((tool) => entries.some(({ node }) => tree.isWithin(node, tool)));
}

const stepsIn = ({ snapshots: { current } }: Engine, entries: readonly PlanEntry[]) =>
  current ? stepsOf(current, entries) : [];

export const planRouter = router({
  current: procedure.query(({ ctx }) => {
    const { plan, neededTier, checked } = ctx.removal;
    const { id, snapshotId, version, state, itemIds } = plan.record;
    const entries = plan.entries();
    const steps = stepsIn(ctx, entries);
    return {
      id,
      snapshotId,
      version,
      state,
      itemIds,
      ...totalsOf(entries),
      mediumCount: entries.filter(({ risk }) => risk === 'medium').length,
      highCount: entries.filter(({ risk }) => risk === 'high').length,
      groups: groupsOf(ctx, entries),
      hasToolObjects: hasToolObjects(ctx, entries),
      stepCount: steps.length,
      stepsToReview: steps.filter((step) => totalsOf(step).needsReview).length,
      neededTier,
      unconfirmedScan: plan.unconfirmedScan,
      droppedCount: plan.droppedCount,
      check: checked?.summary,
    };
  }),

  /** Largest first. After a check, `will` splits the plan into the final list and what stays. */
  items: procedure
    .input(
      v.object({
        category: v.optional(Category),
        will: v.optional(v.picklist(['go', 'stay'])),
        ...PageRequest.entries,
      }),
    )
    .query(({ ctx, input }) => {
      const entries = ctx.removal.plan.entries().filter(({ node }) => {
        const inventory = ctx.snapshots.require();
        const will = ctx.removal.checked?.blocked.has(inventory.idOf(node)) ? 'stay' : 'go';
        return (
          (input.will ?? will) === will && (!input.category || inventory.categoryOf(node) === input.category)
        );
      });
      entries.sort((a, b) => b.sizeBytes - a.sizeBytes);
      const staying = keepersIn(ctx);
      return pageOf(entries, input, (entry) => itemOf(ctx, entry, staying));
    }),

  add: procedure
    .input(NodeIds)
    .mutation(({ ctx, input }) => ctx.removal.edit((plan) => plan.add(input.nodeIds))),

  remove: procedure
    .input(NodeIds)
    .mutation(({ ctx, input }) => ctx.removal.edit((plan) => plan.remove(input.nodeIds))),

  clear: procedure.mutation(({ ctx }) => ctx.removal.edit((plan) => plan.clear())),

  confirmScan: procedure
    .input(v.object({ snapshotId: Id }))
    .mutation(({ ctx, input }) => ctx.removal.edit((plan) => plan.confirmScan(input.snapshotId))),

  dryRun: procedure.mutation(({ ctx }) => ctx.removal.check('dry_run')),

  preview: procedure.mutation(({ ctx }) => ctx.removal.check('previewed')),

  /** The check before Guided Preflight, which names any program to quit. */
  startPreflight: procedure.mutation(({ ctx }) => ctx.removal.check()),

  /** The first step of Guided Preflight that is not confirmed yet, if there is one. */
  nextStep: procedure.query(({ ctx }) => {
    const steps = stepsIn(ctx, ctx.removal.plan.entries());
    const open = steps.filter((step) => totalsOf(step).needsReview);
    const step = open.at(0);
    const staying = keepersIn(ctx);
    return {
      stepCount: steps.length,
      confirmedCount: steps.length - open.length,
      step: step && {
        id: stepIdOf(ctx.snapshots.require(), step),
        ...totalsOf(step),
        items: step.map((entry) => itemOf(ctx, entry, staying)),
      },
    };
  }),

  confirmStep: procedure
    .input(StepId)
    .mutation(({ ctx, input }) =>
      ctx.removal.edit((plan) =>
        plan.confirm(stepWithId(ctx.snapshots.require(), plan.entries(), input.stepId)),
      ),
    ),

  /** Takes the step's items out of the plan. */
  keepStep: procedure.input(StepId).mutation(({ ctx, input }) =>
    ctx.removal.edit((plan) => {
      const inventory = ctx.snapshots.require();
      const step = stepWithId(inventory, plan.entries(), input.stepId);
      return plan.remove(step.map(({ node }) => inventory.idOf(node)));
    }),
  ),

  run: procedure
    .input(v.object({ version: Id }))
    .mutation(async ({ ctx, input }) => ({ runId: (await ctx.removal.run(input.version)).id })),
});
