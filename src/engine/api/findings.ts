import * as v from 'valibot';
import { Bytes } from '../../model/basics';
import { pageOf, PageRequest } from '../../model/page';
import { pathText } from '../../model/path';
import { Problem } from '../../model/problem';
import type { Engine } from '../engine';
import { ListQuery, outlineOf, rowsOf } from '../offers/listing';
import { offersOf, totalOf } from '../offers/offers';
import { mostLeftOut, reclaimable, suggest } from '../offers/reclaimable';
import { shownRow } from '../offers/shown-row';
import { unscannedStores } from '../offers/unscanned-stores';
import { pathsInUse } from '../removal/in-use';
import { runningOwners } from '../removal/running-owners';
import { procedure, router } from './procedure';

async function listed(engine: Engine, query: ListQuery) {
  const inventory = engine.snapshots.require();
  return { inventory, ...(await rowsOf(await offersOf(inventory, engine), query, engine.ports.clock)) };
}

async function stores({ ports, locations }: Engine) {
  const found = await unscannedStores(
    ports,
    locations.all().map(({ path }) => path),
  );
  return found.map(({ path, category, names }) => ({
    id: `${category}:${pathText(path)}`,
    path: pathText(path),
    category,
    names,
  }));
}

export const findingsRouter = router({
  /** Dev Cleanup or Caches, down to the cards. */
  list: procedure.input(ListQuery).query(async ({ ctx, input }) => {
    const { shown, hidden } = await listed(ctx, input);
    return {
      ...outlineOf(shown, input.sort, (node) => ctx.removal.plan.has(node)),
      hidden: totalOf(hidden),
    };
  }),

  rows: procedure
    .input(v.object({ ...ListQuery.entries, ...PageRequest.entries }))
    .query(async ({ ctx, input }) => {
      const { inventory, shown } = await listed(ctx, input);
      return pageOf(shown, input, (row) => shownRow(inventory, row));
    }),

  /** The rows that a program uses now. Nothing announces a change in this, so a screen asks when it is looked at again. */
  inUse: procedure.input(ListQuery).query(async ({ ctx, input }) => {
    const [{ inventory, shown }, runningAmong, users] = await Promise.all([
      listed(ctx, input),
      runningOwners(ctx.ports),
      pathsInUse(ctx.ports.programs),
    ]);
    return shown.flatMap(({ id, cardId, offers }) => {
      const program = offers
        .map(({ finding }) => runningAmong(finding.programs) ?? users.get(inventory.tree.path(finding.node)))
        .find(Boolean);
      return program ? [{ rowId: id, cardId, program }] : [];
    });
  }),

  reclaimable: procedure.query(({ ctx }) =>
    ctx.snapshots.current ? reclaimable(ctx.snapshots.current, ctx) : null,
  ),

  /** Items that come to at least `bytes`, or all that can be suggested. It changes no plan. */
  suggest: procedure.input(v.object({ bytes: Bytes })).query(async ({ ctx, input }) => {
    const inventory = ctx.snapshots.require();
    const picked = await suggest(inventory, ctx, input.bytes);
    const total = totalOf(picked);
    const missingBytes = Math.max(0, input.bytes - total.bytes);
    const isEnough = missingBytes === 0;
    return {
      ...total,
      isEnough,
      missingBytes,
      /** Where to look for what is missing. */
      leftOut: isEnough ? undefined : mostLeftOut(picked, await reclaimable(inventory, ctx)),
      maxRisk: picked.at(-1)?.risk,
      ids: picked.map(({ node }) => inventory.idOf(node)),
    };
  }),

  unscannedStores: procedure.query(({ ctx }) => stores(ctx)),

  addStore: procedure.input(v.object({ id: v.string() })).mutation(async ({ ctx, input }) => {
    const store = (await stores(ctx)).find(({ id }) => id === input.id);
    if (!store) throw new Problem('unknown_item');
    await ctx.locations.add(store.path);
  }),
});
