import * as v from 'valibot';
import { Settings } from '../../model/settings';
import { procedure, router } from './procedure';

export const settingsRouter = router({
  get: procedure.query(({ ctx }) => ctx.settings.value),
  endpointState: procedure.query(({ ctx }) => ctx.endpoint.state),
  update: procedure.input(v.partial(Settings)).mutation(({ ctx, input }) => ctx.settings.update(input)),
});
