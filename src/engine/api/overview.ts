import * as v from 'valibot';
import { pathText } from '../../model/path';
import { notScannedOn } from '../inventory/not-scanned';
import { volumeUsage } from '../inventory/usage';
import { TOP } from '../tree/tree';
import { procedure, router } from './procedure';

export const overviewRouter = router({
  /** The snapshot that the screens show. `null` before the first scan. */
  current: procedure.query(({ ctx: { snapshots, store } }) => {
    const inventory = snapshots.current;
    if (!inventory) return null;
    return {
      snapshot: inventory.snapshot,
      categorySums: inventory.categorySums,
      lengthBytes: inventory.tree.length[TOP],
      /** The disk had no room for something, which would be gone after a restart. */
      isUnsaved: snapshots.lacksRoom || store.hasUnsaved(),
    };
  }),

  /** The newest scan, which is not the current snapshot if it failed without a result. */
  lastScan: procedure.query(({ ctx }) => ctx.snapshots.all().at(0) ?? null),

  /** Damage to the database has cost records, and the user has not dismissed the news. */
  hasLostRecords: procedure.query(({ ctx }) => ctx.store.notices.get('records_lost') !== undefined),

  dismissLostRecords: procedure.mutation(async ({ ctx }) => {
    await ctx.store.notices.remove('records_lost');
    ctx.changes.next('all');
  }),

  volumes: procedure.query(({ ctx }) => volumeUsage(ctx.snapshots.current, ctx.ports)),

  notScanned: procedure
    .input(v.object({ volumeId: v.string() }))
    .query(({ ctx, input }) =>
      notScannedOn(input.volumeId, ctx.snapshots.current?.roots ?? [], ctx.permissions.tasks(), ctx),
    ),

  /** Other volumes, mounted inside the locations, that the scan did not enter. */
  skippedMounts: procedure.query(({ ctx }) => {
    const tree = ctx.snapshots.current?.tree;
    return tree?.mounts().map(pathText) ?? [];
  }),
});
