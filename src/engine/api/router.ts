import { observable } from '@trpc/server/observable';
import type { Topic } from '../../model/topic';
import { billingRouter } from './billing';
import { procedure, router } from './procedure';

export const apiRouter = router({
  billing: billingRouter,
  changes: procedure.subscription(({ ctx }) =>
    observable<Topic>((observer) => ctx.changes.subscribe(observer)),
  ),
});

export type Api = typeof apiRouter;
