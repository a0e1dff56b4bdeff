import * as v from 'valibot';
import { Crash, ScreenName } from '../../model/telemetry';
import { procedure, router } from './procedure';

export const telemetryRouter = router({
  screenView: procedure
    .input(v.object({ screen: ScreenName }))
    .mutation(({ ctx, input }) => ctx.reporter.screenViewed(input.screen)),
  crash: procedure.input(Crash).mutation(({ ctx, input }) => ctx.reporter.screenCrashed(input)),
});
