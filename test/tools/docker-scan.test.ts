import { chmodSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { rawPath } from '../../src/model/path';
import { expectProblem } from '../support/app';
import { addToPlan, idsTakenBy } from '../support/cleanup';
import { bytesOnDisk, MB } from '../support/folder';
import { addTool, devRows, DISK, expectTotal, openWithDocker, removeRows, scanWithDocker } from './tool-app';

const KB = 1000;
const SHOP = {
  images: {
    api: { tags: ['shop/api:2', 'shop/api:latest'], layers: { base: 400 * KB, api: 200 * KB } },
    web: { tags: ['web:1'], layers: { base: 400 * KB, web: 100 * KB } },
    db: { tags: ['postgres:16'], layers: { db: 300 * KB } },
  },
  containers: {
    migration: { image: 'api', bytes: 20 * KB },
    database: { image: 'db', bytes: 10 * KB, state: 'running', volumes: ['live-db'] },
  },
  volumes: { 'shop-db': { bytes: 500 * KB }, 'live-db': { bytes: 70 * KB } },
  cache: { 'npm ci': { bytes: 400 * KB }, 'copy app': { bytes: 200 * KB, Shared: true } },
};
const SHOP_BYTES = 2 * MB;

it('suggests Docker while its socket is there, and asks it nothing until it is added', async () => {
  const { app, engine } = await openWithDocker(SHOP);
  await app.scan();
  expect(await app.api.locations.places()).toMatchObject([{ kind: 'tool', name: 'Docker' }]);
  expect(engine.calls).toEqual([]);
  await engine.stop();
  expect(await app.api.locations.places()).toEqual([]);
});

it.each(['1.41', '1.51', '1.53'])(
  'lists each object with its own size and risk from API %s',
  async (version) => {
    const { app } = await scanWithDocker(SHOP, { version });
    const rows = Object.values(await devRows(app));
    expect(rows.map((row) => [row.label, row.sizeBytes / KB, row.risk, row.refusal?.code]).sort()).toEqual([
      ['Docker', 400, 'medium', 'tool_managed'],
      ['database', 10, 'medium', 'running'],
      ['live-db', 70, 'high', 'running'],
      ['migration', 20, 'medium', undefined],
      ['npm ci', 400, 'low', undefined],
      ['postgres:16', 300, 'medium', 'running'],
      ['shop-db', 500, 'high', undefined],
      ['shop/api:2, shop/api:latest', 200, 'medium', undefined],
      ['web:1', 100, 'medium', undefined],
    ]);
    await expectTotal(app, bytesOnDisk(app.home) + SHOP_BYTES);
  },
);

it('scans and cleans Docker as the only location', async () => {
  const { app } = await openWithDocker(SHOP);
  await addTool(app, 'Docker');
  await app.api.scan.start();
  await app.engine.scans.idle();
  await expectTotal(app, SHOP_BYTES);
  expect(await removeRows(app, 'npm ci')).toMatchObject({ state: 'done', freedBytes: 400 * KB });
  await app.engine.reports.idle();
  expect(await app.api.reports.list()).toMatchObject([{ status: 'completed', totalBytes: SHOP_BYTES }]);
});

it('treats an unused volume as user data, which no suggestion or reclaimable figure takes', async () => {
  const { app } = await scanWithDocker(SHOP);
  const rows = await devRows(app);
  expect(rows['shop-db']).toMatchObject({ risk: 'high', riskReason: 'user_data' });
  expect(await idsTakenBy(app, { category: 'dev', risk: 'low' })).toEqual(rows['npm ci'].nodeIds);
  expect((await app.api.findings.suggest({ bytes: 1e12 })).ids).toEqual(rows['npm ci'].nodeIds);
  expect((await app.api.findings.reclaimable()).bytes).toBe((400 + 200 + 100 + 20) * KB);
});

it('takes an old container that ran this week for high risk', async () => {
  const { app } = await scanWithDocker({ ...SHOP, containers: { job: { image: 'web', daysOld: 2 } } });
  expect((await devRows(app)).job).toMatchObject({ risk: 'high', riskReason: 'recent' });
});

it('takes a cache record to be as new as the newest that is built on it', async () => {
  const cache = {
    base: { bytes: 1 },
    deps: { bytes: 1, parent: 'base' },
    app: { bytes: 1, parent: 'deps', daysOld: 1 },
  };
  const { app } = await scanWithDocker({ cache }, { version: '1.41' });
  expect((await devRows(app)).base).toMatchObject({ riskReason: 'recent', neededBy: ['deps'] });
});

it('leaves out what has no whole id, and a volume of another driver', async () => {
  const { app } = await scanWithDocker({
    images: { cut: { tags: ['cut:1'], layers: {}, reply: { Id: 'sha256:ab' } } },
    volumes: {
      far: { bytes: 1, reply: { Driver: 'nfs' } },
      odd: { bytes: 1, reply: { Name: '../x' } },
      ok: { bytes: -1 },
    },
    cache: { empty: { bytes: 1, reply: { ID: '' } }, part: { bytes: 1, reply: { ID: 'a' } } },
  });
  expect(Object.values(await devRows(app))).toMatchObject([{ label: 'ok', sizeBytes: 0 }]);
});

it('refuses its folders, and shows no object in a file manager', async () => {
  const { app } = await scanWithDocker(
    { volumes: { 'pyvenv.cfg': { bytes: 1 } } },
    { device: { reveal: async () => {} } },
  );
  await app.engine.scans.refresh([rawPath(app.home)]);
  const [{ id, parentId }] = (await devRows(app))['pyvenv.cfg'].parts;
  expect((await app.api.plan.add({ nodeIds: [parentId] })).refused).toHaveLength(1);
  await expectProblem(app.api.device.reveal({ nodeId: id }), 'unknown_item');
});

describe('beside the disk image that holds them', () => {
  const files = { [DISK]: 3 * MB, 'notes.txt': 'x' };

  it('the objects add nothing to any total, whatever is read again', async () => {
    const { app } = await scanWithDocker(SHOP, { files });
    const steps = [app.home, app.path(DISK), app.path('notes.txt'), 'Docker'].map(
      (path) => () => app.engine.scans.refresh([rawPath(path)]),
    );
    for (const step of [() => undefined, ...steps, app.restart]) {
      await step();
      await expectTotal(app, bytesOnDisk(app.home));
      expect((await app.api.findings.list({ category: 'dev' })).bytes).toBe(bytesOnDisk(app.path(DISK)));
      expect(await devRows(app)).toMatchObject({
        'shop-db': { sizeBytes: 500 * KB },
        'Docker Desktop': {
          sizeBytes: bytesOnDisk(app.path(DISK)) - SHOP_BYTES,
          wholeBytes: bytesOnDisk(app.path(DISK)),
        },
      });
    }
  });

  it('a removed object leaves the total once', async () => {
    const { app } = await scanWithDocker(SHOP, { files });
    await removeRows(app, 'shop-db');
    await expectTotal(app, bytesOnDisk(app.home) - 500 * KB);
  });

  it('an image smaller than its objects counts for nothing', async () => {
    const { app } = await scanWithDocker(SHOP, { files: { [DISK]: MB } });
    await expectTotal(app, SHOP_BYTES);
  });

  it('the folder that holds the image is refused as the image is, even before Docker is added', async () => {
    const { app } = await openWithDocker(SHOP, { files });
    await app.scan();
    const { refused } = await addToPlan(app, DISK, '.docker/desktop');
    expect(refused.map(({ refusal }) => [refusal.code, refusal.path])).toEqual([
      ['tool_managed', undefined],
      ['tool_managed', app.path(DISK)],
    ]);
  });
});

describe('an engine that tells nothing', () => {
  const never = () => new Promise(() => {});

  it.each([
    ['stopped', ({ engine }) => engine.stop()],
    ['denied', ({ sockets }) => chmodSync(sockets[0].socket, 0)],
    ['failed', ({ engine }) => void (engine.intercept = () => [500, { message: 'no' }])],
    ['failed', ({ engine }) => void (engine.intercept = () => [200, 'not what was asked for'])],
  ])('is shown as %s, and the folders are scanned all the same', async (silence, breakIt) => {
    const scene = await openWithDocker(SHOP);
    const { app } = scene;
    await addTool(app, 'Docker');
    await breakIt(scene);
    expect(await app.scan()).toMatchObject({ status: 'completed', totalBytes: bytesOnDisk(app.home) });
    expect(await app.api.tools.silent()).toEqual([{ tool: 'Docker', silence }]);
  });

  async function startWithHungEngine() {
    const { app, engine } = await openWithDocker(SHOP);
    await addTool(app, 'Docker');
    await app.engine.locations.add(app.home);
    engine.intercept = never;
    await app.api.scan.start();
    await expect.poll(() => engine.calls, { timeout: 20_000 }).toHaveLength(1);
    return { app, engine };
  }

  it('does not hold up the scan, and can be asked again', async () => {
    const { app, engine } = await startWithHungEngine();
    await expect
      .poll(() => (app.clock.advance(3000), app.api.scan.progress()), { timeout: 20_000 })
      .toBeNull();
    expect(await app.api.tools.silent()).toEqual([{ tool: 'Docker', silence: 'slow' }]);

    engine.intercept = undefined;
    await app.api.tools.askAgain({ tool: 'Docker' });
    expect(await app.api.tools.silent()).toEqual([]);
    await expectTotal(app, bytesOnDisk(app.home) + SHOP_BYTES);
  });

  it('does not hold up Stop', async () => {
    const { app } = await startWithHungEngine();
    await app.api.scan.stop();
    expect(app.inventory().snapshot.status).toBe('stopped');
  });
});
