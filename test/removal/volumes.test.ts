import fs from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { Journal, journalName, replay } from '../../src/engine/removal/journal';
import { Reserve } from '../../src/engine/removal/reserve';
import { nodeJournals } from '../../src/platform/desktop/removal/node-journals';
import { expectProblem, openApp } from '../support/app';
import { addToPlan, clean, historyOf, moveToTrash, pass, undo } from '../support/cleanup';
import { readDisk } from '../support/disk';
import { MB, writeFiles } from '../support/folder';
import { mountVolume } from '../support/volume';
import { exists, expectMapToMatchDisk, filesWith, inDataTrash } from './fixtures';

async function withSecondVolume(context, files = {}, options = {}) {
  const volume = mountVolume(context);
  writeFiles(volume.path, { 'clips/old/a.bin': MB, 'keep.txt': 'keep', ...files });
  const app = await openApp({ 'b.bin': 9000 }, options);
  await app.scan('.', volume.path);
  return { app, volume, item: join(volume.path, 'clips/old') };
}

describe('across two real volumes', () => {
  test('each item waits on its own volume, as the same file, and no folder is left behind', async (context) => {
    const { app, volume, item } = await withSecondVolume(context);
    const [before, { ino }] = [readDisk(volume.path), fs.statSync(item)];
    const runId = await moveToTrash(app, item, 'b.bin');
    const trash = join(volume.path, fs.readdirSync(volume.path)[0]);
    expect(fs.statSync(trash).mode & 0o777).toBe(0o700);
    expect(fs.statSync(join(trash, fs.readdirSync(trash)[0])).ino).toBe(ino);
    expect(inDataTrash(app)).toHaveLength(1);
    await undo(app, runId);
    expect(readDisk(volume.path)).toEqual(before);
    expect((await clean(app, item, 'b.bin')).receipt.freed.count).toBe(2);
    expect(Object.keys(readDisk(volume.path))).toEqual(['', 'clips', 'keep.txt']);
  });

  test('the trash folder stays while it holds an item that could not be put back', async (context) => {
    const { app, volume, item } = await withSecondVolume(context);
    const runId = await moveToTrash(app, item);
    fs.chmodSync(join(volume.path, 'clips'), 0o555);
    expect((await undo(app, runId)).outcomes).toMatchObject([{ result: 'failed', error: 'permission' }]);
    fs.chmodSync(join(volume.path, 'clips'), 0o755);
    const [stray] = await app.api.runs.strays();
    expect(await app.api.runs.putStrayBack(stray)).toEqual({ path: item });
  });

  test('no trash folder is made in a synced location', async (context) => {
    const { app, volume, item } = await withSecondVolume(context, { '.stfolder/': '' });
    await moveToTrash(app, item);
    expect(fs.readdirSync(volume.path)).toEqual(['.stfolder', 'clips', 'keep.txt']);
    expect(exists(app, item)).toBe(false);
  });
});

describe('an unplugged disk', () => {
  test('is not mistaken for items that are already gone', async (context) => {
    const { app, volume, item } = await withSecondVolume(context);
    await addToPlan(app, item, 'b.bin');
    volume.unplug();
    expect((await clean(app)).outcomes).toMatchObject([{ error: 'disk_absent' }, { result: 'removed' }]);
  });

  test('makes its run wait, over a restart, and then count down afresh', async (context) => {
    const { app, volume, item } = await withSecondVolume(context);
    const runId = await moveToTrash(app, item);
    volume.unplug();
    await pass(app);
    await app.engine.removal.runs.finish();
    await app.restart();
    await pass(app);
    expect(await historyOf(app, runId)).toMatchObject({
      state: 'waiting',
      waitsForDisk: true,
      freedBytes: 0,
    });
    volume.plug();
    await pass(app, 5000);
    expect(await historyOf(app, runId)).toMatchObject({
      state: 'waiting',
      waitsForDisk: false,
      canUndo: true,
    });
    await pass(app);
    expect((await historyOf(app, runId)).outcomes).toMatchObject([{ result: 'removed' }]);
  });

  test('gets its items back when it returns after an Undo', async (context) => {
    const { app, volume, item } = await withSecondVolume(context);
    const before = readDisk(volume.path);
    const runId = await moveToTrash(app, item);
    volume.unplug();
    expect(await undo(app, runId)).toMatchObject({ state: 'restoring', waitsForDisk: true });
    volume.plug();
    await pass(app);
    expect(readDisk(volume.path)).toEqual(before);
  });

  test('gets them back after a restart too, even if the journal could not take the Undo', async (context) => {
    const { app, volume, item } = await withSecondVolume(context);
    const runId = await moveToTrash(app, item);
    volume.unplug();
    const journal = join(app.data, 'journals', journalName(runId));
    fs.chmodSync(journal, 0o400);
    await undo(app, runId);
    fs.chmodSync(journal, 0o600);
    volume.plug();
    await app.restart();
    await pass(app);
    expect(exists(app, item)).toBe(true);
  });

  test('frees nothing by going away in the middle of a purge', async (context) => {
    const files = filesWith({ purge: (real, path) => (volume.unplug(), real(path).catch(() => {})) });
    const { app, volume, item } = await withSecondVolume(context, {}, { files });
    expect(await clean(app, item)).toMatchObject({
      state: 'purging',
      waitsForDisk: true,
      receipt: { freed: { count: 0 } },
    });
  });
});

test('a scan, an Undo and a cleanup succeed on a full volume that also holds the data of the app', async (context) => {
  const volume = mountVolume(context);
  const names = Array.from(
    { length: 200 },
    (_, at) => `junk/a file with a rather long name, number ${at}.bin`,
  );
  const files = { ...Object.fromEntries(names.map((name) => [name, 40_000])), 'keep.txt': 'keep' };
  const app = await openApp(files, { home: join(volume.path, 'home'), data: join(volume.path, 'data') });
  await app.close();
  volume.fill();
  expect(fs.statfsSync(volume.path).bavail).toBe(0);

  await app.restart();
  expect(await app.scan()).toMatchObject({ status: 'completed', fileCount: 201 });
  const runId = await moveToTrash(app, ...names);
  volume.fill();
  expect((await undo(app, runId)).receipt.restored.count).toBe(200);
  volume.fill();
  const secondId = await moveToTrash(app, ...names);
  volume.fill();
  await pass(app);
  expect(Object.keys(readDisk(app.home))).toEqual(['', 'junk', 'keep.txt']);
  expectMapToMatchDisk(app);

  await app.restart();
  expect(await historyOf(app, secondId)).toMatchObject({ state: 'done', receipt: { freed: { count: 200 } } });
  expect(fs.readdirSync(join(app.data, 'journals'))).toHaveLength(8);
});

test('"Always keep" is saved on a full volume, and says so when not even the reserve helps', async (context) => {
  const volume = mountVolume(context);
  const app = await openApp({ 'a.bin': 1, 'b.bin': 1 }, { data: join(volume.path, 'data') });
  await app.scan();
  await app.restart();
  volume.fill();
  await app.api.keep.add({ nodeId: app.id('a.bin') });
  expect(app.engine.store.hasUnsaved()).toBe(false);

  fs.rmSync(join(app.data, 'journals'), { recursive: true });
  volume.fill();
  await expectProblem(app.api.keep.add({ nodeId: app.id('b.bin') }), 'keep_unsaved');
  expect((await addToPlan(app, 'b.bin')).refused).toHaveLength(1);
});

test('the reserve of a full volume holds the journal of 10,000 items', async (context) => {
  const volume = mountVolume(context);
  const journals = nodeJournals(volume.path);
  const reserve = new Reserve(journals);
  await reserve.fill();
  volume.fill();
  const app = await openApp({ 'a.bin': 1 });
  await app.scan();
  const run = app.engine.removal.runs.require(await moveToTrash(app, 'a.bin'));
  await new Journal(
    { ...run, outcomes: Array(10_000).fill(run.outcomes[0]) },
    journals,
    reserve,
    false,
  ).write();
  expect(replay(await journals.read(journalName(run.id))).outcomes).toHaveLength(10_000);
});
