import * as v from 'valibot';
import { Id } from '../../model/basics';
import { Category } from '../../model/category';
import { pageOf, PageRequest } from '../../model/page';
import { Problem } from '../../model/problem';
import type { Engine } from '../engine';
import { ListQuery, removableIn, rowsOf } from '../offers/listing';
import { offersOf } from '../offers/offers';
import {
  groupsOf,
  hasToolObjects,
  heldBackBy,
  itemOf,
  keepersIn,
  stepsIn,
  totalsOf,
} from '../removal/plan-listing';
import { stepIdOf, stepWithId } from '../removal/preflight';
import { procedure, router } from './procedure';

/** Some nodes, or all that can be removed in a part of a list of findings, such as one card. */
const Choice = v.union([v.object({ nodeIds: v.array(Id) }), v.object({ listed: ListQuery })]);
const StepId = v.object({ stepId: Id });

async function idsOf(engine: Engine, choice: v.InferOutput<typeof Choice>): Promise<string[]> {
  if ('nodeIds' in choice) return choice.nodeIds;
  const inventory = engine.snapshots.require();
  const { shown } = await rowsOf(await offersOf(inventory, engine), choice.listed, engine.ports.clock);
  return removableIn(shown).map((node) => inventory.idOf(node));
}

export const planRouter = router({
  current: procedure.query(({ ctx }) => {
    const { plan, neededTier, checked } = ctx.removal;
    const { id, snapshotId, version, state } = plan.record;
    const entries = plan.entries();
    const steps = stepsIn(ctx, entries);
    return {
      id,
      snapshotId,
      version,
      state,
      /** The items, as rows of the snapshot. Thousands of whole ids would be slow to send. */
      rows: entries.map(({ node }) => node),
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
    .input(Choice)
    .mutation(({ ctx, input }) => ctx.removal.edit(async (plan) => plan.add(await idsOf(ctx, input)))),

  remove: procedure
    .input(Choice)
    .mutation(({ ctx, input }) => ctx.removal.edit(async (plan) => plan.remove(await idsOf(ctx, input)))),

  /** Puts the rest of a folder in its place, where the last copy of a duplicate holds it back. */
  leaveLastCopies: procedure.input(v.object({ nodeId: Id })).mutation(({ ctx, input }) =>
    ctx.removal.edit((plan) => {
      const folder = ctx.snapshots.require().nodeOf(input.nodeId);
      const copies = plan.has(folder) ? heldBackBy(folder, keepersIn(ctx)) : [];
      if (copies.length === 0) throw new Problem('plan_changed');
      return plan.narrow(folder, copies);
    }),
  ),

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
