import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { Problem } from '../../src/model/problem';
import { bulkReader } from '../../src/platform/desktop/readers/bulk-reader';
import { openApp, scratch } from '../support/app';
import { addToPlan, clean, historyOf, moveToTrash, pass } from '../support/cleanup';
import { readDisk } from '../support/disk';
import { bytesOnDisk, MB, writeFiles } from '../support/folder';
import { bindMount, canMount } from '../support/mounts';
import { mountVolume } from '../support/volume';
import { CACHE, exists, expectMapToMatchDisk, holdOpen, inDataTrash, realPrograms } from './fixtures';

const FILES = {
  'work/box/deep/a.bin': 5000,
  'work/box/b.bin': 5000,
  'work/box/empty/': '',
  'other.bin': 5000,
};

function replaceByLink(path, elsewhere) {
  fs.renameSync(path, elsewhere);
  fs.symlinkSync(elsewhere, path);
}

/** Dry Run, Preview Removal and Run all leave `name` for this reason, and go on with `other.bin`. */
async function expectToStay(app, name, objection) {
  const before = readDisk(app.home);
  for (const check of [app.api.plan.dryRun, app.api.plan.preview, app.api.plan.startPreflight]) {
    expect(await check()).toMatchObject({ itemCount: 2, removableCount: 1, obstacles: [objection] });
  }
  expect((await app.api.plan.items({ will: 'go' })).items).toMatchObject([{ name: 'other.bin' }]);
  expect(readDisk(app.home)).toEqual(before);
  const runId = await moveToTrash(app);
  delete before['other.bin'];
  expect(readDisk(app.home)).toEqual(before);
  await pass(app);
  const { outcomes } = await historyOf(app, runId);
  expect(outcomes).toMatchObject([{ path: app.path(name), ...objection }, { result: 'removed' }]);
  expect(readDisk(app.home)).toEqual(before);
}

async function planBox(options) {
  const app = await openApp(FILES, options);
  await app.scan();
  await addToPlan(app, 'work/box', 'other.bin');
  return app;
}

describe('an item stays when, after the scan,', () => {
  test.each([
    ['a file deep in it was edited', (box) => fs.writeFileSync(join(box, 'deep/a.bin'), Buffer.alloc(5000))],
    ['an old file was moved into it', (box) => writeFiles(box, { 'deep/thesis.txt': 1 })],
    ['a file in it was renamed', (box) => fs.renameSync(join(box, 'b.bin'), join(box, 'mine.bin'))],
    ['it became a link', (box) => replaceByLink(box, join(box, '../../moved'))],
    ['a folder above it became a link', (box) => replaceByLink(join(box, '..'), join(box, '../../moved'))],
  ])('%s', async (_, change) => {
    const app = await planBox();
    change(app.path('work/box'));
    await expectToStay(app, 'work/box', { result: 'skipped', error: 'changed' });
  });

  test('it went missing', async () => {
    const app = await planBox();
    fs.rmSync(app.path('work/box'), { recursive: true });
    await expectToStay(app, 'work/box', { result: 'skipped', error: 'missing' });
  });

  test('a program opened a file in it', async () => {
    const app = await planBox({ programs: realPrograms });
    await holdOpen(app.path('work/box/deep/a.bin'));
    await expectToStay(app, 'work/box', { result: 'skipped', error: 'in_use', program: 'sleep' });
  });

  test('its parent became read-only', async () => {
    const app = await planBox();
    fs.chmodSync(app.path('work'), 0o555);
    await expectToStay(app, 'work/box', { result: 'failed', error: 'permission' });
  });

  test.skipIf(process.getuid() !== 0)('a folder in it went to another user', async () => {
    const app = await planBox();
    fs.chownSync(app.path('work/box/deep'), 12345, 12345);
    await expectToStay(app, 'work/box', { result: 'failed', error: 'other_owner' }).finally(() =>
      fs.chownSync(app.path('work/box/deep'), 0, 0),
    );
  });

  test('a file in it was locked', async (context) => {
    const { path } = mountVolume(context);
    const app = await planBox({
      home: join(path, 'home'),
      data: join(path, 'data'),
      folderReader: bulkReader(),
    });
    execFileSync('chattr', ['+i', app.path('work/box/deep/a.bin')]);
    await expectToStay(app, 'work/box', { result: 'failed', error: 'locked' });
  });

  test('a folder in it became unreadable', async () => {
    const app = await planBox();
    fs.chmodSync(app.path('work/box/deep'), 0);
    expect((await clean(app)).outcomes[0]).toMatchObject({ result: 'failed', error: 'permission' });
  });

  test.runIf(canMount)('a folder was mounted in it, although it looks the same', async () => {
    const app = await planBox();
    bindMount(app.path('work/box/empty'), app.path('work/box/empty'));
    await expectToStay(app, 'work/box', { result: 'skipped', error: 'changed' });
  });

  test('a folder above its location became a link', async () => {
    const app = await openApp({ 'outer/location/a.bin': 1 });
    await app.scan('outer/location');
    replaceByLink(app.path('outer'), app.path('backup'));
    expect((await clean(app, 'outer/location/a.bin')).outcomes).toMatchObject([{ error: 'changed' }]);
    expect(exists(app, 'backup/location/a.bin')).toBe(true);
  });

  test('it became a location itself', async () => {
    const app = await planBox();
    await app.engine.locations.add(app.path('work/box'));
    await expectToStay(app, 'work/box', { result: 'skipped', error: 'refused' });
  });
});

test('a cache stays while its app runs, and the check names that app', async () => {
  const running = async () => [{ program: 'org.example.viewer', path: '/opt/org.example.viewer' }];
  const programs = { running, openPaths: async () => [] };
  const app = await openApp({ [`${CACHE}/x`]: 1, 'other.bin': 1 }, { programs });
  await app.scan();
  await addToPlan(app, CACHE, 'other.bin');
  await expectToStay(app, CACHE, { error: 'in_use', program: 'org.example.viewer' });
});

test('nothing goes while the system cannot say which files are open', async () => {
  const fail = () => Promise.reject(new Problem('io_error'));
  const app = await planBox({ programs: { running: fail, openPaths: fail } });
  expect(await clean(app)).toMatchObject({ state: 'failed', obstacles: [{ error: 'io_error', count: 2 }] });
});

test('an item that is rewritten between its check and its move is not touched', async () => {
  const openPaths = async () => (fs.writeFileSync(app.path('other.bin'), 'new work'), []);
  const app = await planBox({ programs: { openPaths, running: async () => [] } });
  await moveToTrash(app);
  expect([exists(app, 'work/box'), exists(app, 'other.bin')]).toEqual([false, true]);
});

describe('an item is put back, not purged, when during the countdown', () => {
  test.each([
    [
      'changed',
      'a program writes to it',
      (_app, box) => fs.writeFileSync(join(box, 'deep/saved.txt'), 'work'),
    ],
    ['in_use', 'a program opens it', (_app, box) => holdOpen(join(box, 'b.bin'))],
    ['kept', 'it is marked Always keep', (app, _box, nodeId) => app.api.keep.add({ nodeId })],
  ])('%s: %s', async (error, _, interfere) => {
    const app = await openApp(FILES, { programs: realPrograms });
    await app.scan();
    const nodeId = app.id('work/box');
    const runId = await moveToTrash(app, 'work/box', 'other.bin');
    const box = inDataTrash(app).find((path) => path.endsWith('box'));
    await interfere(app, box, nodeId);
    const contents = readDisk(box);
    await pass(app);
    expect((await historyOf(app, runId)).outcomes).toMatchObject([
      { result: 'skipped', error },
      { result: 'removed' },
    ]);
    expect(readDisk(app.path('work/box'))).toEqual(contents);
    expectMapToMatchDisk(app);
  });
});

describe('Always keep', () => {
  test('guards the path, what is in it and what holds it, until it is taken back', async () => {
    const app = await openApp({ [`${CACHE}/tmp.bin`]: 1, [`${CACHE}/lib/keep/pkg`]: 1 });
    await app.scan();
    await addToPlan(app, CACHE);
    await app.api.keep.add({ nodeId: app.id(`${CACHE}/lib/keep`) });
    expect((await app.api.plan.current()).itemCount).toBe(0);
    await app.restart();
    const { refused } = await addToPlan(app, CACHE, `${CACHE}/lib/keep`, `${CACHE}/lib/keep/pkg`);
    expect(refused.map(({ refusal }) => refusal.code)).toEqual(Array(3).fill('always_keep'));
    const [rule] = await app.api.keep.list();
    await app.api.keep.remove(rule);
    expect((await addToPlan(app, CACHE)).addedCount).toBe(1);
  });

  test.each([
    ['NFD', 'NFC'],
    ['NFC', 'NFD'],
  ])('guards a folder stored in %s by a rule in %s', async (stored, typed) => {
    const [name, rule] = ['café/keep.bin'.normalize(stored), 'café'.normalize(typed)];
    const app = await openApp({ [name]: 1 });
    await app.scan();
    await moveToTrash(app, name);
    await app.engine.removal.alwaysKeep(Buffer.from(app.path(rule)).toString('latin1'));
    await pass(app);
    expect(exists(app, name)).toBe(true);
    expect((await addToPlan(app, name)).addedCount).toBe(0);
  });
});

describe('hard links', () => {
  const LINKED = { 'one/a.bin': MB, 'two/a.bin': { hardLink: 'one/a.bin' } };

  test('free nothing until the last name goes, and Dry Run says so', async () => {
    const app = await openApp(LINKED);
    const bytes = bytesOnDisk(app.home);
    await app.scan();
    await addToPlan(app, 'one');
    expect(await app.api.plan.dryRun()).toMatchObject({ freedBytes: 0, sharedBytes: bytes });
    expect((await clean(app)).freedBytes).toBe(0);
    expect((await clean(app, 'two')).freedBytes).toBe(bytes);
  });

  test('are not called freed when their other name was skipped', async () => {
    const app = await openApp(LINKED);
    await app.scan();
    await addToPlan(app, 'one', 'two');
    const { items } = await app.api.plan.items({});
    fs.writeFileSync(join(items.find(({ freesBytes }) => freesBytes === 0).path, 'new'), '');
    const { receipt } = await clean(app);
    expect(receipt).toMatchObject({
      freed: { count: 1, bytes: 0 },
      skipped: { bytes: receipt.planned.bytes },
    });
  });
});

test('Dry Run says when snapshots will hold the space', async () => {
  const app = await planBox({
    removability: { obstacle: async () => undefined, hasSnapshots: async () => true },
  });
  expect((await app.api.plan.dryRun()).isHeldBySnapshots).toBe(true);
});

test('links go, and what they lead to stays', async () => {
  const outside = scratch({ 'index.js': 'source' });
  const app = await openApp({ 'demo/modules/core': { link: outside }, '.Trash/shortcut': { link: outside } });
  await app.scan();
  expect((await clean(app, 'demo/modules', '.Trash/shortcut')).receipt.freed.count).toBe(2);
  expect(fs.readdirSync(outside)).toEqual(['index.js']);
});
