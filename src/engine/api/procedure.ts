import { initTRPC } from '@trpc/server';
import { Problem } from '../../model/problem';
import type { Engine } from '../engine';

export const { router, procedure } = initTRPC.context<Engine>().create({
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
