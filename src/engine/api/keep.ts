import * as v from 'valibot';
import { Id } from '../../model/basics';
import { pathText } from '../../model/path';
import { Problem } from '../../model/problem';
import { TOP } from '../tree/tree';
import { procedure, router } from './procedure';

export const keepRouter = router({
  list: procedure.query(({ ctx }) =>
    ctx.removal.keep.all().map(({ id, path }) => ({ id, path: pathText(path) })),
  ),

  /** Also takes the item, and any folder that holds it, out of the plan. */
  add: procedure.input(v.object({ nodeId: Id })).mutation(({ ctx, input }) => {
    // An item that waits in the app trash has left the snapshot, but it can still be saved.
    const waiting = [...ctx.removal.runs.active.values()].flatMap(({ record }) => record.outcomes);
    const outcome = waiting.find(({ nodeId }) => nodeId === input.nodeId);
    if (outcome) return ctx.removal.alwaysKeep(outcome.path);
    const inventory = ctx.snapshots.require();
    const node = inventory.nodeOf(input.nodeId);
    if (node === TOP) throw new Problem('unknown_item');
    return ctx.removal.alwaysKeep(inventory.tree.path(node));
  }),

  remove: procedure
    .input(v.object({ id: Id }))
    .mutation(({ ctx, input }) => ctx.removal.keep.remove(input.id)),
});
