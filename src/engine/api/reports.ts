import * as v from 'valibot';
import { Id } from '../../model/basics';
import { rawPath } from '../../model/path';
import { ExportFormat } from '../../model/report';
import { compareReports } from '../reports/compare';
import { exportOf } from '../reports/export';
import { walk } from '../scan/walk';
import { TOP } from '../tree/tree';
import { procedure, router } from './procedure';

const GROWN_FOLDERS = 5;

const forDevelopers = procedure.use(({ ctx, next }) => {
  ctx.billing.requireTier('developer');
  return next();
});

export const reportsRouter = router({
  list: procedure.query(({ ctx }) =>
    ctx.reports.all().map((report) => ({ ...report, hasTree: ctx.snapshots.hasTree(report.snapshotId) })),
  ),

  remove: procedure.input(v.object({ id: Id })).mutation(({ ctx, input }) => ctx.reports.remove(input.id)),

  compare: forDevelopers
    .input(v.object({ earlierId: Id, laterId: Id }))
    .query(async ({ ctx: { reports }, input }) => {
      const [earlier, later] = [reports.require(input.earlierId), reports.require(input.laterId)];
      return { ...compareReports(earlier, later), folders: await reports.folderChanges(earlier, later) };
    }),

  export: forDevelopers
    .input(v.object({ id: Id, format: ExportFormat }))
    .mutation(({ ctx, input }) => exportOf(ctx.reports.require(input.id), input.format)),

  /** What grew between the last two scans of the same locations. `null` until there are two. */
  growth: procedure.query(async ({ ctx: { reports, snapshots } }) => {
    const pair = reports.lastPair();
    if (!pair) return null;
    const { earlier, later } = pair;
    const grown = (await reports.folderChanges(earlier, later)).filter(({ changeBytes }) => changeBytes > 0);
    return {
      earlierId: earlier.id,
      since: earlier.createdAt,
      changeBytes: later.totalBytes - earlier.totalBytes,
      folders: grown.slice(0, GROWN_FOLDERS).map((folder) => {
        const node = snapshots.current?.tree.find(rawPath(folder.path));
        return { ...folder, nodeId: node === undefined ? undefined : snapshots.current?.idOf(node) };
      }),
    };
  }),

  /** The space that this app's own data takes. */
  ownBytes: procedure.query(
    async ({ ctx: { ports } }) => (await walk([ports.device.dataFolder], ports)).tree.size[TOP],
  ),
});
