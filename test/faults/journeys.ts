import fs from 'node:fs';
import { join } from 'node:path';
import { pass, runPlan } from '../support/cleanup';

export const NEWCOMER = { folder: 'home/work/box', file: 'new.txt', text: 'made during the countdown' };

/** A run that cannot write its journal is refused, and that is a proper end. */
async function run(app) {
  const runId = await runPlan(app).catch((error) => {
    if (error.cause?.code !== 'journal_failed') throw error;
  });
  await app.engine.removal.idle();
  return runId;
}

export async function waitOut(world, app) {
  await app.engine.removal.idle();
  world.note('countdown over');
  await pass(app);
  return app;
}

/** Another program makes a new folder under the name of one that is in the app trash. */
function takeName(world) {
  const folder = join(world.disk, NEWCOMER.folder);
  if (fs.existsSync(folder)) return;
  fs.mkdirSync(folder);
  fs.writeFileSync(join(folder, NEWCOMER.file), NEWCOMER.text);
  world.note('name taken');
}

async function undo(world, app, runId) {
  takeName(world);
  if (!app.engine.removal.runs.active.has(runId)) return;
  const { state } = await app.api.runs.undo({ runId });
  const { items } = await app.api.runs.outcomes({ runId });
  if (state === 'undone' && items.some(({ result }) => result === 'restored')) world.note('undone');
  await app.engine.removal.idle();
}

/** The app stops dead at some point of `interrupted`, and the fault hits the start after that. */
const recovering = (interrupted) => async (world, fault) => {
  const crashed = await world.prepare();
  await interrupted(world, crashed);
  await crashed.engine.store.close();
  return waitOut(world, await world.open(fault));
};

/** Each takes a plan through part of its life while `fault` is armed, and gives the app, still open. */
export const JOURNEYS = {
  async 'Run and purge'(world, fault) {
    const app = await world.prepare();
    app.saboteur.arm(fault);
    await run(app);
    return waitOut(world, app);
  },

  async Undo(world, fault) {
    const app = await world.prepare();
    const runId = await run(app);
    app.saboteur.arm(fault);
    await undo(world, app, runId);
    return app;
  },

  'recovery of a half-moved run': recovering((_world, app) =>
    Promise.all([app.saboteur.crashAt('files.rename', 5), void run(app)]),
  ),

  'recovery in the countdown': recovering((_world, app) => run(app).then(() => app.saboteur.crash())),

  'recovery of a half-done Undo': recovering(async (world, app) => {
    const runId = await run(app);
    await Promise.all([app.saboteur.crashAt('files.rename', 2), void undo(world, app, runId)]);
    world.note('undone');
  }),

  'recovery of a begun purge': recovering(async (world, app) => {
    await run(app);
    await Promise.all([app.saboteur.crashAt('files.purge', 3), void waitOut(world, app)]);
  }),
};
