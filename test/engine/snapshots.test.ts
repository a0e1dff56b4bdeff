import fs from 'node:fs';
import { expect, test, vi } from 'vitest';
import { rawPath } from '../../src/model/path';
import { nodeFiles } from '../../src/platform/desktop/files/node-files';
import { expectProblem, openApp } from '../support/app';
import { bytesOnDisk, MB, writeFiles } from '../support/folder';

/** The real disk, except that listing a folder with this name does `instead`. */
function filesWith(name, instead) {
  const files = nodeFiles();
  return { ...files, list: (path) => (path.endsWith(`/${name}`) ? instead() : files.list(path)) };
}

async function startStuckScan() {
  let onStuck;
  const stuck = new Promise((resolve) => (onStuck = resolve));
  const app = await openApp(
    { 'a.bin': MB, 'remote/b.bin': MB },
    { files: filesWith('remote', () => new Promise(onStuck)) },
  );
  await app.engine.locations.add(app.home);
  await app.api.scan.start();
  await stuck;
  return app;
}

test('reopening shows the last snapshot', async () => {
  const app = await openApp({ 'a/one.bin': 2 * MB, 'a/é/two.bin': MB, 'b.txt': 'text' });
  const snapshot = await app.scan();
  expect(snapshot).toMatchObject({ status: 'completed', fileCount: 3, totalBytes: bytesOnDisk(app.home) });
  const before = [await app.api.overview.current(), app.record('a/é/two.bin')];
  await app.restart();
  expect([await app.api.overview.current(), app.record('a/é/two.bin')]).toEqual(before);
});

test('the last scan is the one shown, even after the clock was set back', async () => {
  const app = await openApp({ 'a.bin': MB });
  await app.scan();
  app.clock.advance(-3_600_000);
  const { id } = await app.scan();
  await app.restart();
  expect(app.inventory().snapshot.id).toBe(id);
});

test('only the last three trees are kept', async () => {
  const app = await openApp({ 'a.bin': MB });
  const ids = [];
  for (let scans = 0; scans < 5; scans++) {
    ids.push((await app.scan()).id);
    await app.engine.snapshots.saveCurrent();
  }
  const names = await Promise.all(ids.map((id) => app.engine.store.chunks.read(id, 'names')));
  expect(names.map(Boolean)).toEqual([false, false, true, true, true]);
});

test('Stop keeps what was read, while a folder never answers', async () => {
  const app = await startStuckScan();
  await expectProblem(app.api.scan.start(), 'scan_running');
  const stopping = app.engine.scans.stop();
  expect(app.engine.scans.progress.isStopped).toBe(true);
  await stopping;
  expect(await app.api.scan.progress()).toBeNull();
  expect(app.inventory().snapshot).toMatchObject({
    status: 'stopped',
    totalBytes: bytesOnDisk(app.path('a.bin')),
  });

  await app.engine.scans.refresh([rawPath(app.path('a.bin'))]);
  await app.restart();
  expect(app.inventory().snapshot.status).toBe('stopped');
});

test('a scan that crashes is failed with its cause, and the earlier result stays', async () => {
  const app = await openApp(
    { 'a.bin': MB },
    { files: filesWith('new', () => Promise.reject(new Error('crash'))) },
  );
  const earlier = await app.scan();
  writeFiles(app.home, { 'new/b.bin': MB });
  await expect(app.scan()).rejects.toThrow('crash');
  expect(await app.api.overview.lastScan()).toMatchObject({
    status: 'failed',
    failure: { code: 'fault', message: 'crash' },
  });
  expect(app.inventory().snapshot).toEqual(earlier);
});

test('a scan that was cut off by a kill is failed at the next launch', async () => {
  const app = await openApp({ 'a.bin': MB });
  await app.engine.store.snapshots.put({ ...(await app.scan()), status: 'running' });
  await app.restart();
  expect(app.inventory().snapshot).toMatchObject({ status: 'failed', failure: { code: 'interrupted' } });
});

test('a new threshold applies without a rescan', async () => {
  const app = await openApp({ 'big.bin': 11 * MB });
  await app.scan();
  expect(app.record('big.bin').category).toBe('other');
  await app.api.settings.update({ largeThresholdBytes: 10 * MB });
  expect((await app.api.overview.current()).categorySums).toMatchObject({
    large: bytesOnDisk(app.home),
    other: 0,
  });
  await expect(app.api.settings.update({ largeThresholdBytes: MB })).rejects.toMatchObject({
    code: 'BAD_REQUEST',
  });
});

test('reading one folder again updates every ancestor and nothing else', async () => {
  const app = await openApp({
    'lab/data/big/': null,
    'lab/gone.bin': MB,
    'one.bin': MB,
    'two.bin': { hardLink: 'one.bin' },
  });
  const before = await app.scan();
  const gone = app.record('lab/gone.bin');
  fs.rmSync(app.path('lab/gone.bin'));
  writeFiles(app.home, { 'lab/data/big/new.bin': 5 * MB, 'unseen.bin': MB });
  await app.engine.scans.refresh(
    ['lab/data/big/new.bin', 'lab/gone.bin'].map((name) => rawPath(app.path(name))),
  );

  const added = bytesOnDisk(app.path('lab'));
  expect(['lab', 'lab/data', 'lab/data/big'].map((name) => app.record(name).sizeBytes)).toEqual([
    added,
    added,
    added,
  ]);
  expect(app.inventory().snapshot).toMatchObject({
    totalBytes: before.totalBytes + added - gone.sizeBytes,
    fileCount: 3,
    status: 'completed',
  });
  expect(() => app.inventory().nodeOf(gone.id)).toThrow('unknown_item');
});

test('a volume is its categories, what was not scanned and its free space', async () => {
  const app = await openApp({ 'a/one.bin': MB, 'b/two.bin': MB });
  await app.scan('a', 'b');
  const [volume, ...others] = await app.api.overview.volumes();
  expect(others).toEqual([]);
  expect(volume.scannedBytes).toBe(bytesOnDisk(app.home));
  expect(volume.scannedBytes + volume.notScannedBytes + volume.freeBytes).toBe(volume.totalBytes);
});

test('while a removal or its Undo is added up, queries get the sums from before or after it', async () => {
  const app = await openApp({ 'a/deep/one.bin': 200_000, 'b.bin': 100_000 });
  await app.scan();
  const inventory = app.inventory();
  const [home, item] = ['.', 'a'].map(app.node);
  const seen = [];
  const look = () => {
    const { snapshot, categorySums, tree } = inventory;
    seen.push([snapshot.totalBytes, tree.bytes(home), Object.values(categorySums).reduce((a, b) => a + b)]);
  };
  // So slow a device that the work pauses after every step.
  let now = app.clock.now();
  vi.spyOn(app.clock, 'now').mockImplementation(() => (now += 1000));
  const { after } = app.clock;
  vi.spyOn(app.clock, 'after').mockImplementation((...timer) => (look(), after(...timer)));

  const [all, rest] = [app.home, app.path('b.bin')].map((path) => bytesOnDisk(path));
  for (const [change, from, to] of [
    ['add', all, rest],
    ['delete', rest, all],
  ]) {
    await app.engine.snapshots.edit(({ removed }) => removed[change](item));
    look();
    expect([...new Set(seen.splice(0).map(String))]).toEqual(
      [from, to].map((bytes) => String([bytes, bytes, bytes])),
    );
  }
});
