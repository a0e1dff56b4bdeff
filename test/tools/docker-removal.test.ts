import { existsSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { expectProblem } from '../support/app';
import { addToPlan, historyOf, idsTakenBy, pass, runPlan, undo } from '../support/cleanup';
import { cacheId, containerId, dockerEngine, imageId } from '../support/docker-engine';
import { devRows, DISK, finish, planRows, removeRows, scanWithDocker, startRemoving } from './tool-app';

const SHOP = {
  images: {
    api: { tags: ['api:2'], layers: { base: 400, api: 200 } },
    web: { tags: ['localhost:5000/web:1', 'web:1', 'web:latest'], layers: { base: 400, web: 100 } },
  },
  containers: { job: { image: 'api', bytes: 20, volumes: ['job-data'] } },
  volumes: { 'shop-db': { bytes: 500 }, 'job-data': { bytes: 70 } },
  cache: { install: { bytes: 40 }, compile: { bytes: 30, parent: 'install' }, other: { bytes: 5 } },
};
const WEB = 'localhost:5000/web:1, web:1, web:latest';
const fates = ({ outcomes }) => outcomes.map(({ result, error }) => (error ? [result, error] : result));

it('calls the engine only when the ten seconds are over, once for each whole id', async () => {
  const { app, engine } = await scanWithDocker(SHOP);
  await planRows(app, 'install', 'compile', 'api:2', 'job-data', 'job');
  await addToPlan(app, 'notes.txt');
  expect(await app.api.plan.dryRun()).toMatchObject({ removableCount: 6, obstacles: [] });
  const runId = await startRemoving(app);
  await pass(app, 9999);
  expect(engine.changes()).toEqual([]);
  expect(await devRows(app)).not.toHaveProperty('job');

  expect(fates(await finish(app, runId, 1))).toEqual(Array(6).fill('removed'));
  expect(engine.changes()).toEqual([
    `DELETE /containers/${containerId('job')}`,
    'DELETE /volumes/job-data',
    `DELETE /images/${imageId('api')}?noprune=1`,
    ...['compile', 'install'].map((name) => `POST /build/prune?all=1&filters={"id":["${cacheId(name)}"]}`),
  ]);
  expect(existsSync(app.path('notes.txt'))).toBe(false);
});

it('removes what the receipt says and nothing outside the plan, whatever is chosen', async () => {
  const names = { 'api:2': 'api', [WEB]: 'web' };
  const labels = ['api:2', WEB, 'job', 'shop-db', 'job-data', 'install', 'compile', 'other'];
  const property = fc.asyncProperty(fc.shuffledSubarray(labels, { minLength: 1 }), async (chosen) => {
    const { app, engine } = await scanWithDocker(SHOP);
    const rows = await devRows(app);
    const { outcomes } = await removeRows(app, ...chosen);
    const left = { ...engine.images, ...engine.containers, ...engine.volumes, ...engine.cache };
    const gone = labels.filter((label) => !left[names[label] ?? label]);
    const removed = outcomes.filter(({ result }) => result === 'removed').map(({ path }) => path);
    expect(gone.map((label) => rows[label].path).sort()).toEqual(removed.sort());
    expect(chosen).toEqual(expect.arrayContaining(gone));
    await app.close();
  });
  await fc.assert(property, { numRuns: 8 });
});

it('says in Dry Run that a cache record stays under one that is not planned', async () => {
  const { app } = await scanWithDocker(SHOP);
  await planRows(app, 'install', 'other');
  expect(await app.api.plan.dryRun()).toMatchObject({ freedBytes: 5, obstacles: [{ error: 'needed' }] });
});

it('takes on a long chain of cache records whole, with one listing', async () => {
  const steps = Array.from({ length: 600 }, (_, at) => [
    `step ${at + 1}`,
    { bytes: 1, parent: `step ${at}` },
  ]);
  const { app, engine } = await scanWithDocker({ cache: Object.fromEntries(steps) });
  engine.calls = [];
  await startRemoving(app, ...steps.map(([name]) => name));
  expect(await app.api.runs.active()).toMatchObject([{ movedCount: 600 }]);
  expect(engine.calls).toHaveLength(1);
});

it('needs the Developer tier', async () => {
  const { app } = await scanWithDocker(SHOP, { tier: 'core' });
  await planRows(app, 'other');
  await expectProblem(runPlan(app), 'tier_required', { tier: 'developer' });
});

it('undoes a run without the engine', async () => {
  const { app, engine } = await scanWithDocker(SHOP);
  const runId = await startRemoving(app, 'shop-db');
  await engine.stop();
  expect(await undo(app, runId)).toMatchObject({ state: 'undone', outcomes: [{ result: 'restored' }] });
  await engine.start();
  await pass(app);
  expect(engine.changes()).toEqual([]);
  expect(await devRows(app)).toHaveProperty('shop-db');
});

describe('an image', () => {
  it('with several tags goes without force', async () => {
    const { app, engine } = await scanWithDocker(SHOP);
    expect(await removeRows(app, WEB)).toMatchObject({ state: 'done', freedBytes: 100 });
    expect(Object.keys(engine.images)).toEqual(['api']);
    expect(engine.calls.join()).not.toContain('force');
  });

  it('gets its tags back if the engine refuses at the last step', async () => {
    const { app, engine } = await scanWithDocker(SHOP);
    const runId = await startRemoving(app, WEB);
    engine.intercept = (call) =>
      void (call.startsWith('DELETE') && (engine.containers.late = { image: 'web' }));
    expect(fates(await finish(app, runId))).toEqual([['failed', 'busy']]);
    expect(engine.images.web.tags.sort()).toEqual(SHOP.images.web.tags);
  });

  it('stays while a container that uses it does, and can go after it', async () => {
    const { app, engine } = await scanWithDocker(SHOP);
    expect((await devRows(app))['api:2'].neededBy).toEqual(['job']);
    expect(fates(await removeRows(app, 'api:2'))).toEqual([['skipped', 'needed']]);
    expect(engine.changes()).toEqual([]);
    await removeRows(app, 'job');
    expect((await devRows(app))['api:2'].neededBy).toEqual([]);
    expect(fates(await removeRows(app, 'api:2'))).toEqual(['removed']);
  });
});

describe('during the countdown', () => {
  it.each([
    ['a container starts', 'job', ({ engine }) => (engine.containers.job.state = 'running'), 'in_use'],
    ['a container runs and stops', 'job', ({ engine }) => (engine.containers.job.daysOld = 0), 'changed'],
    ['a volume is made anew', 'shop-db', ({ engine }) => (engine.volumes['shop-db'].daysOld = 0), 'changed'],
    ['a volume is written to', 'shop-db', ({ engine }) => engine.volumes['shop-db'].bytes++, 'changed'],
    ['an image gets a tag', WEB, ({ engine }) => engine.images.web.tags.push('a:release'), 'changed'],
    ['the engine stops', 'shop-db', ({ engine }) => engine.stop(), 'tool_silent'],
    ['its disk is marked to keep', 'other', ({ app }) => app.api.keep.add({ nodeId: app.id(DISK) }), 'kept'],
  ])('%s, and nothing is removed', async (_, label, change, error) => {
    const scene = await scanWithDocker(SHOP, { files: { [DISK]: 5000 } });
    const runId = await startRemoving(scene.app, label);
    await change(scene);
    expect(fates(await finish(scene.app, runId))).toEqual([['skipped', error]]);
    expect(scene.engine.changes()).toEqual([]);
    expect(scene.app.scanErrors).toEqual([]);
  });

  it('a skipped object can be reviewed again as it is now', async () => {
    const { app, engine } = await scanWithDocker(SHOP);
    const runId = await startRemoving(app, 'shop-db');
    engine.volumes['shop-db'].bytes = 900;
    await finish(app, runId);
    await app.api.runs.reviewAgain({ runId });
    expect(await app.api.plan.current()).toMatchObject({ itemCount: 1, totalBytes: 900, needsReview: true });
  });
});

it('refuses an object that is kept, and all of them if their disk is', async () => {
  const { app } = await scanWithDocker(SHOP, { files: { [DISK]: 5000 } });
  await app.api.keep.add({ nodeId: (await devRows(app))['shop-db'].nodeIds[0] });
  await app.scan();
  expect(await devRows(app)).toMatchObject({
    'shop-db': { refusal: { code: 'always_keep' } },
    job: { refusal: undefined },
  });
  await app.api.keep.add({ nodeId: app.id('.docker') });
  expect(await idsTakenBy(app, { category: 'dev' })).toEqual([]);
});

it('still keeps an image after its tags have changed', async () => {
  const { app, engine } = await scanWithDocker(SHOP);
  await app.api.keep.add({ nodeId: (await devRows(app))[WEB].nodeIds[0] });
  engine.images.web.tags = ['web:old'];
  await app.scan();
  expect((await devRows(app))['web:old'].refusal).toEqual({ code: 'always_keep' });
});

it('counts an object as removed if the call took effect and its reply was an error', async () => {
  const { app, engine } = await scanWithDocker(SHOP);
  engine.intercept = (call, respond) => (call.startsWith('DELETE') && respond() ? [500, {}] : undefined);
  expect(fates(await removeRows(app, 'shop-db'))).toEqual(['removed']);
});

it('records an object that the engine fails to remove, and goes on with the others', async () => {
  const { app, engine } = await scanWithDocker(SHOP);
  engine.intercept = (call) => (call.startsWith('DELETE') ? [500, {}] : undefined);
  const run = await removeRows(app, 'shop-db', 'other');
  expect([fates(run), run.freedBytes]).toEqual([[['failed', 'tool_error'], 'removed'], 5]);
  expect(await devRows(app)).toHaveProperty('shop-db');
});

describe('after a restart', () => {
  it('a held call gets a fresh countdown', async () => {
    const { app, engine } = await scanWithDocker(SHOP);
    const runId = await startRemoving(app, 'shop-db');
    await pass(app, 9000);
    await app.restart();
    await pass(app, 9000);
    expect(engine.changes()).toEqual([]);
    expect(fates(await finish(app, runId, 1000))).toEqual(['removed']);
    expect(engine.volumes).not.toHaveProperty('shop-db');
  });

  /** The engine dies just after it has removed the container, before its reply and before the volume's turn. */
  async function cutOffPurge() {
    const scene = await scanWithDocker(SHOP);
    const { app, engine } = scene;
    const runId = await startRemoving(app, 'job', 'shop-db');
    engine.intercept = (call, respond) =>
      call.startsWith('DELETE') && respond() ? engine.stop() : undefined;
    await pass(app);
    engine.intercept = undefined;
    await app.restart();
    await app.engine.removal.idle();
    expect(await historyOf(app, runId)).toMatchObject({ state: 'purging', waitsForTool: 'Docker' });
    return { ...scene, runId };
  }

  it('a begun purge waits for its own engine, and is finished', async () => {
    const { app, engine, sockets, runId } = await cutOffPurge();
    const other = { socket: `${sockets[0].socket}2`, storedIn: [] };
    const otherEngine = await dockerEngine(other.socket, SHOP);
    onTestFinished(otherEngine.stop);
    sockets.push(other);
    expect((await finish(app, runId, 5000)).state).toBe('purging');
    expect(otherEngine.changes()).toEqual([]);

    await engine.start();
    expect(fates(await finish(app, runId, 5000))).toEqual(['removed', 'removed']);
    expect(Object.keys(engine.volumes)).toEqual(['job-data']);
  });

  it('a begun purge spares a new volume of the same name', async () => {
    const { app, engine, runId } = await cutOffPurge();
    engine.volumes['shop-db'].daysOld = 0;
    await engine.start();
    expect(fates(await finish(app, runId, 5000))).toEqual([['failed', 'exists'], 'removed']);
    expect(engine.volumes).toHaveProperty('shop-db');
  });
});
