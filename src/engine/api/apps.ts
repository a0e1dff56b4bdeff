import * as v from 'valibot';
import { Id, sum } from '../../model/basics';
import { pageOf, PageRequest } from '../../model/page';
import { joinPath, pathText } from '../../model/path';
import { higherRisk } from '../../model/risk';
import { installedGroups, leftoverGroups, ownerOf, type AppGroup } from '../apps/listing';
import { appStates, planUninstall } from '../apps/uninstaller';
import type { Engine } from '../engine';
import { refusalsOf } from '../refusals/refusals';
import { procedure, router } from './procedure';

const ORDERS = {
  size: (a: AppGroup, b: AppGroup) => b.sizeBytes - a.sizeBytes || a.name.localeCompare(b.name),
  name: (a: AppGroup, b: AppGroup) => a.name.localeCompare(b.name),
};

function shown(engine: Engine, groups: AppGroup[], request: PageRequest) {
  const inventory = engine.snapshots.require();
  const { tree, classification } = inventory;
  const refusalOf = refusalsOf(inventory, engine);
  const page = pageOf(groups, request, (group) => {
    const files = group.files.map(({ node, belonging, sharedWith }) => ({
      ...inventory.record(node),
      owner: ownerOf(belonging),
      sharedWith: sharedWith && pathText(sharedWith),
      refusal: refusalOf(node),
    }));
    return { ...group, files, risk: files.map(({ risk }) => risk).reduce(higherRisk) };
  });
  return {
    ...page,
    bytes: sum(groups, ({ sizeBytes }) => sizeBytes),
    /** Whether the scan covers a place where Mac apps keep their data. */
    hasSeenAppData: classification.homes.some((home) => tree.find(joinPath(home, 'Library')) !== undefined),
  };
}

export const appsRouter = router({
  /** By suspected app. `gap` says why the list of installed apps is not complete. */
  leftovers: procedure.input(PageRequest).query(({ ctx, input }) => {
    const inventory = ctx.snapshots.require();
    const gap = inventory.classification.appListGap;
    return {
      ...shown(ctx, leftoverGroups(inventory), input),
      gap: gap && { cause: gap.cause, path: pathText(gap.path) },
    };
  }),

  installed: procedure
    .input(v.object({ sort: v.optional(v.picklist(['size', 'name']), 'size'), ...PageRequest.entries }))
    .query(({ ctx, input }) => {
      const groups = installedGroups(ctx.snapshots.require(), ctx.removal.plan.record.itemIds);
      return shown(ctx, groups.sort(ORDERS[input.sort]), input);
    }),

  /** Nothing announces a change in this, so a screen asks when it is looked at again. */
  states: procedure.query(({ ctx }) => appStates(ctx)),

  plan: procedure
    .input(v.object({ appId: Id, nodeIds: v.array(Id) }))
    .mutation(({ ctx, input }) => planUninstall(ctx, input.appId, input.nodeIds)),
});
