import { procedure, router } from './procedure';

export const scanRouter = router({
  /** `null` while no scan runs. */
  progress: procedure.query(({ ctx }) => ctx.scans.progress ?? null),
  start: procedure.mutation(({ ctx }) => ctx.scans.start()),
  stop: procedure.mutation(({ ctx }) => ctx.scans.stop()),
});
