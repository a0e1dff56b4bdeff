import * as v from 'valibot';
import { Id } from '../../model/basics';
import { pageOf, PageRequest } from '../../model/page';
import { pathText } from '../../model/path';
import { procedure, router } from './procedure';

export const permissionsRouter = router({
  tasks: procedure
    .input(PageRequest)
    .query(({ ctx, input }) =>
      pageOf(ctx.permissions.tasks(), input, (task) => ({ ...task, path: pathText(task.path) })),
    ),

  /** When it is not granted, the task's `remedy` says what would help. */
  grant: procedure
    .input(v.object({ id: Id }))
    .mutation(async ({ ctx, input }) => ({ isGranted: await ctx.permissions.grant(input.id) })),

  /** Without `ids`, it excludes every task. */
  exclude: procedure
    .input(v.object({ ids: v.optional(v.array(Id)) }))
    .mutation(({ ctx, input }) =>
      ctx.permissions.exclude(input.ids ?? ctx.permissions.tasks().map(({ id }) => id)),
    ),

  exclusions: procedure.query(({ ctx }) =>
    ctx.permissions.exclusions().map(({ id, path }) => ({ id, path: pathText(path) })),
  ),

  include: procedure
    .input(v.object({ id: Id }))
    .mutation(({ ctx, input }) => ctx.permissions.include(input.id)),

  /** `null` except on a Mac. */
  fullDiskAccess: procedure.query(async ({ ctx }) => {
    const access = ctx.ports.device.fullDiskAccess;
    return access ? { appName: access.appName, isGranted: await access.isGranted() } : null;
  }),

  openFullDiskAccess: procedure.mutation(({ ctx }) => ctx.ports.device.fullDiskAccess?.openSettings()),
});
