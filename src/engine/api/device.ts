import * as v from 'valibot';
import { Id } from '../../model/basics';
import { pathText } from '../../model/path';
import { Problem } from '../../model/problem';
import { toolAt } from '../../model/tool';
import type { Engine } from '../engine';
import { procedure, router } from './procedure';

const OneNode = v.object({ nodeId: Id });

function pathOf({ snapshots }: Engine, nodeId: string) {
  const inventory = snapshots.require();
  const path = inventory.tree.path(inventory.nodeOf(nodeId));
  if (toolAt(path)) throw new Problem('unknown_item');
  return path;
}

export const deviceRouter = router({
  info: procedure.query(({ ctx }) => {
    const { device } = ctx.ports;
    return {
      platform: device.platform,
      home: device.home && pathText(device.home),
      canPickFolder: device.pickFolder !== undefined,
      canReveal: device.reveal !== undefined,
      canQuickLook: device.quickLook !== undefined,
    };
  }),
  reveal: procedure
    .input(OneNode)
    .mutation(({ ctx, input }) => ctx.ports.device.reveal?.(pathOf(ctx, input.nodeId))),
  quickLook: procedure.input(OneNode).mutation(async ({ ctx, input }) => {
    const path = pathOf(ctx, input.nodeId);
    // The preview is drawn by a system service, which would download the file.
    if ((await ctx.ports.files.stat(path)).isCloudOnly)
      throw new Problem('cloud_only', { path: pathText(path) });
    await ctx.ports.device.quickLook?.(path);
  }),
});
