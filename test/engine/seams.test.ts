import fs from 'node:fs';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/model/basics';
import { rawPath } from '../../src/model/path';
import { scanTimeOf } from '../../src/model/snapshot';
import { bulkReader } from '../../src/platform/desktop/readers/bulk-reader';
import { CACHE, exists, expectMapToMatchDisk, filesWith } from '../removal/fixtures';
import { openApp } from '../support/app';
import { addToPlan, clean, historyOf, moveToTrash, pass, undo } from '../support/cleanup';
import { bytesOnDisk, MB } from '../support/folder';
import { bindMount, canMount } from '../support/mounts';

const TWINS = { 'one.bin': Buffer.alloc(MB, 1), 'two.bin': Buffer.alloc(MB, 1) };

/** The real disk, on which calls of one method wait from `close` until `open`. */
function gated(method) {
  let [opened, arrive, open] = [];
  const gate = {
    files: filesWith({ [method]: async (real, path) => (arrive?.(), await opened, real(path)) }),
    /** Resolves when a call waits. */
    close() {
      opened = new Promise((resolve) => (open = resolve));
      return new Promise((resolve) => (arrive = resolve));
    },
    open: () => open(),
  };
  return gate;
}

async function atDuplicatesStage(files, before = () => {}) {
  const gate = gated('hash');
  const app = await openApp({ ...TWINS, ...files }, { files: gate.files });
  before(app);
  await app.engine.locations.add(app.home);
  await Promise.all([gate.close(), app.api.scan.start()]);
  return { app, finish: () => (gate.open(), app.engine.scans.idle()) };
}

describe('a location behind a folder that another location’s scan does not open', () => {
  const FILES = { 'a.bin': 9000, 'closed/b.bin': 20_000, 'closed/mine/c.bin': 40_000 };

  test.each([undefined, bulkReader()])(
    'is scanned, and counts once when that folder opens (%#)',
    async (folderReader) => {
      const app = await openApp(FILES, { folderReader });
      const [total, hidden] = [app.home, app.path('closed/b.bin')].map((path) => bytesOnDisk(path));
      fs.chmodSync(app.path('closed'), 0o111);
      expect(await app.scan('.', 'closed/mine')).toMatchObject({
        status: 'partial',
        totalBytes: total - hidden,
      });
      fs.chmodSync(app.path('closed'), 0o755);
      await app.api.permissions.grant((await app.api.permissions.tasks({})).items[0]);
      await app.restart();
      expect(app.inventory().snapshot).toMatchObject({
        status: 'completed',
        totalBytes: total,
        fileCount: 3,
      });
    },
  );

  test.each([
    ['closed/mine', 2],
    ['closed', 3],
  ])('is scanned although that folder is excluded: %s', async (location, fileCount) => {
    const app = await openApp(FILES);
    fs.chmodSync(app.path('closed'), 0);
    await app.scan();
    await app.api.permissions.exclude({});
    fs.chmodSync(app.path('closed'), 0o755);
    expect(await app.scan(location)).toMatchObject({ status: 'completed', fileCount });
  });
});

test.runIf(canMount)('one folder that is a location under two mounts is scanned once', async () => {
  const app = await openApp({ 'card/a.bin': 9000 });
  bindMount(app.path('card'), app.path('mirror'));
  expect(await app.scan('card', 'mirror')).toMatchObject({ fileCount: 1, locationIds: { length: 2 } });
});

test('volumes that draw on the same space count it once', async () => {
  const volume = async (real, path) => ({
    ...(await real(path)),
    id: path,
    spaceId: 'disk3',
    totalBytes: 5e11,
  });
  const app = await openApp({ 'a/': '', 'b/': '' }, { files: filesWith({ volume }) });
  await app.scan('a', 'b');
  await app.restart();
  await app.engine.scans.refresh([]);
  expect(app.inventory().snapshot.deviceTotalBytes).toBe(5e11);
});

test('planned items stay when their location is switched off, and leave for good when it is removed', async () => {
  const app = await openApp({ 'a/x.bin': 9000, 'b/y.bin': 9000 });
  await app.scan('a', 'b');
  await addToPlan(app, 'a/x.bin', 'b/y.bin');
  const { id } = (await app.api.locations.list()).find(({ displayName }) => displayName === 'a');
  await app.api.locations.setEnabled({ id, enabled: false });
  expect(await app.api.plan.current()).toMatchObject({ itemCount: 2 });
  await app.api.locations.remove({ id });
  expect(await app.api.plan.current()).toMatchObject({ itemCount: 1 });
  expect((await addToPlan(app, 'a/x.bin')).refused).toMatchObject([
    { refusal: { code: 'location_removed' } },
  ]);
  expect((await clean(app)).outcomes).toMatchObject([{ path: app.path('b/y.bin'), result: 'removed' }]);
});

describe('while duplicates are looked for', () => {
  test('excluding the last blocked path lets the scan end as completed', async () => {
    const { app, finish } = await atDuplicatesStage({ 'closed/': '' }, ({ path }) =>
      fs.chmodSync(path('closed'), 0),
    );
    await app.api.permissions.exclude({});
    await finish();
    expect(app.inventory().snapshot.status).toBe('completed');
  });

  test('a cleanup and a new threshold both reach the result, its report and the next start', async () => {
    const { app, finish } = await atDuplicatesStage({ [`${CACHE}/a`]: 9000, 'big.bin': 11 * MB });
    await addToPlan(app, CACHE);
    await app.api.plan.run(await app.api.plan.current());
    await app.engine.removal.runs.idle();
    await app.api.settings.update({ largeThresholdBytes: 10 * MB });
    await finish();
    await pass(app);
    await app.restart();
    expectMapToMatchDisk(app);
    const [large, duplicate] = ['big.bin', 'two.bin'].map((name) => bytesOnDisk(app.path(name)));
    const figures = { categorySums: { cache: 0, large, duplicate } };
    expect([await app.api.overview.current(), ...(await app.api.reports.list())]).toMatchObject([
      figures,
      figures,
    ]);
  });

  test('a quit keeps the result, as stopped', async () => {
    const { app } = await atDuplicatesStage({});
    await app.restart();
    expect(app.inventory().snapshot).toMatchObject({ status: 'stopped', fileCount: 2 });
  });
});

test('a quit while a few paths are read again leaves the snapshot whole', async () => {
  const gate = gated('list');
  const app = await openApp({ 'box/a.bin': 9000 }, { files: gate.files });
  const snapshot = await app.scan();
  const isWaiting = gate.close();
  void app.engine.scans.refresh([rawPath(app.path('box'))]);
  await isWaiting;
  await app.restart();
  expect(app.inventory().snapshot).toEqual(snapshot);
  expect(await app.api.overview.lastScan()).toEqual(snapshot);
});

test('reading a few paths again does not make the rest of a snapshot look new', async () => {
  const app = await openApp({ 'a.bin': 9000 });
  const { finishedAt } = await app.scan();
  for (const days of [7, 1]) {
    app.clock.advance(days * DAY_MS);
    await app.engine.scans.refresh([rawPath(app.path('a.bin'))]);
    expect(scanTimeOf(await app.api.overview.lastScan())).toBe(finishedAt);
  }
});

test('a path stays a task when reading it is stopped after access was granted', async () => {
  function list(real, path) {
    const { scans, snapshots } = app.engine;
    if (scans.progress && snapshots.current) void scans.stop();
    return real(path);
  }
  const app = await openApp({ 'closed/a.bin': 9000 }, { files: filesWith({ list }) });
  fs.chmodSync(app.path('closed'), 0);
  await app.scan();
  fs.chmodSync(app.path('closed'), 0o755);
  await app.api.permissions.grant((await app.api.permissions.tasks({})).items[0]);
  expect(app.inventory().snapshot).toMatchObject({ status: 'partial', fileCount: 0 });
  expect(await app.api.permissions.tasks({})).toMatchObject({ total: 1 });
});

test('a countdown outlasts a rescan and a restart, and its Undo reaches the new snapshot', async () => {
  const app = await openApp({ [`${CACHE}/a`]: 9000 });
  await app.scan();
  const runId = await moveToTrash(app, CACHE);
  await app.scan();
  await app.restart();
  await undo(app, runId);
  expectMapToMatchDisk(app);
  expect(app.record(CACHE)).toMatchObject({ category: 'cache', risk: 'low' });
});

test('a fault of the program in the last check puts the items back, and is not swallowed', async () => {
  const fault = new TypeError('a fault');
  const programs = {
    running: async () => [],
    openPaths: async () => [],
  };
  const app = await openApp({ 'a.bin': 9000 }, { programs });
  const told = [];
  app.engine.faults.subscribe((error) => told.push(error));
  await app.scan();
  const runId = await moveToTrash(app, 'a.bin');
  programs.openPaths = () => Promise.reject(fault);
  await pass(app);
  expect(await historyOf(app, runId)).toMatchObject({ state: 'undone' });
  expect(exists(app, 'a.bin')).toBe(true);
  expect(told).toEqual([fault]);
});
