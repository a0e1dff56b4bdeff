import { initTRPC } from '@trpc/server';
import { Problem } from '../../model/problem';
import type { Engine } from '../engine';

const trpc = initTRPC.context<Engine>().create({
  // On a phone the engine runs beside the screens.
  allowOutsideOfServer: true,
  isDev: false,
  errorFormatter: ({ shape, error: { cause } }) => ({
    ...shape,
    data: {
      ...shape.data,
      problem: cause instanceof Problem ? { code: cause.code, details: cause.details } : undefined,
    },
  }),
});

export const { router } = trpc;

export const procedure = trpc.procedure.use(async ({ ctx, next }) => {
  const result = await next();
  if (!result.ok && result.error.code === 'INTERNAL_SERVER_ERROR')
    void ctx.reporter.engineFailed(result.error.cause);
  return result;
});

/** For what needs a scan. It gets the current snapshot as `ctx.inventory`. */
export const onSnapshot = procedure.use(({ ctx, next }) =>
  next({ ctx: { inventory: ctx.snapshots.require() } }),
);
