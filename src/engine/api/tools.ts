import * as v from 'valibot';
import { rawPath } from '../../model/path';
import { toolAt, TOOLS } from '../../model/tool';
import { procedure, router } from './procedure';

export const toolsRouter = router({
  /** The tools among the current snapshot's locations that told it nothing. */
  silent: procedure.query(({ ctx }) =>
    (ctx.snapshots.current?.roots ?? []).flatMap(({ path, listing }) => {
      const tool = toolAt(path);
      return tool && listing?.silence ? [{ tool, silence: listing.silence }] : [];
    }),
  ),

  askAgain: procedure
    .input(v.object({ tool: v.picklist(TOOLS) }))
    .mutation(({ ctx, input }) => ctx.scans.refresh([rawPath(input.tool)])),
});
