import * as v from 'valibot';
import { Id } from '../../model/basics';
import type { Location } from '../../model/location';
import { pathText } from '../../model/path';
import { Problem } from '../../model/problem';
import type { Engine } from '../engine';
import { completeTyped, resolveTyped } from '../locations/typed-path';
import type { Place } from '../ports/device';
import { procedure, router } from './procedure';

const Typed = v.object({ text: v.pipe(v.string(), v.maxLength(4096)) });

const typing = ({ ports }: Engine) => ({ files: ports.files, home: ports.device.home });
const placeId = ({ kind, name, path }: Place) => `${kind}:${path ? pathText(path) : name}`;

/** A location's `uri` can be a key to the folder, so it stays in the engine. */
function shown({ id, displayName, path, addedAt, enabled, accessState }: Location) {
  return { id, displayName, path: pathText(path), addedAt, enabled, accessState };
}

/** Gives `null` when the user has cancelled the picker. */
async function add({ locations }: Engine, uri: string | undefined) {
  return uri === undefined ? null : shown(await locations.add(uri));
}

export const locationsRouter = router({
  list: procedure.query(({ ctx }) => ctx.locations.all().map(shown)),

  /** The usual places that are not locations yet. */
  places: procedure.query(async ({ ctx }) => {
    const added = new Set(ctx.locations.all().map(({ path }) => path));
    return (await ctx.ports.device.places())
      .filter(({ path }) => !path || !added.has(path))
      .map((place) => ({
        id: placeId(place),
        kind: place.kind,
        name: place.name,
        path: place.path && pathText(place.path),
      }));
  }),

  addPlace: procedure.input(v.object({ id: v.string() })).mutation(async ({ ctx, input }) => {
    const place = (await ctx.ports.device.places()).find((candidate) => placeId(candidate) === input.id);
    if (!place) throw new Problem('unknown_item');
    return add(ctx, await place.grant());
  }),

  pick: procedure.mutation(async ({ ctx }) => add(ctx, await ctx.ports.device.pickFolder?.())),

  addTyped: procedure.input(Typed).mutation(async ({ ctx, input }) => {
    const { uri } = await resolveTyped(input.text, typing(ctx));
    return shown(await ctx.locations.add(uri));
  }),

  complete: procedure.input(Typed).query(({ ctx, input }) => completeTyped(input.text, typing(ctx))),

  setEnabled: procedure
    .input(v.object({ id: Id, enabled: v.boolean() }))
    .mutation(({ ctx, input }) => ctx.locations.setEnabled(input.id, input.enabled)),

  /** Its items leave the plan. */
  remove: procedure.input(v.object({ id: Id })).mutation(async ({ ctx, input }) => {
    await ctx.locations.remove(input.id);
    await ctx.removal.edit((plan) => plan.revise());
  }),
});
