import fc from 'fast-check';
import fs from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { numberedName, trashName } from '../../src/engine/removal/trash/names';
import { pathText, rawPath } from '../../src/model/path';
import { Problem } from '../../src/model/problem';
import { openApp, scratch } from '../support/app';
import { clean, historyOf, moveToTrash, pass, undo } from '../support/cleanup';
import { readDisk } from '../support/disk';
import { bytesOnDisk, MB } from '../support/folder';
import { exists, expectMapToMatchDisk, filesWith, holdOpen, inDataTrash, realPrograms } from './fixtures';

const deny = (code) => () => Promise.reject(new Problem(code));

describe('an item is renamed where it lies, and Undo still works,', () => {
  test.each([
    ['when the app trash is a plain file', {}, (trash) => fs.writeFileSync(trash, '')],
    ['when the app trash is a link', {}, (trash, elsewhere) => fs.symlinkSync(elsewhere, trash)],
    ['when the app trash cannot be made', { files: filesWith({ makeFolder: deny('permission') }) }, () => {}],
    ['on Android', { device: { platform: 'android' } }, () => {}],
  ])('%s', async (_, options, spoil) => {
    const [app, elsewhere] = [await openApp({ 'share/a.txt': 'a' }, options), scratch()];
    spoil(join(app.data, 'trash'), elsewhere);
    await app.scan();
    const runId = await moveToTrash(app, 'share/a.txt');
    expect(fs.readdirSync(app.path('share'))).toEqual([expect.stringMatching(/^\..*a\.txt$/)]);
    expect(fs.readdirSync(elsewhere)).toEqual([]);
    await undo(app, runId);
    expect(fs.readdirSync(app.path('share'))).toEqual(['a.txt']);
    await clean(app, 'share/a.txt');
    expect(fs.readdirSync(app.path('share'))).toEqual([]);
  });
});

test('nothing is purged through a link that replaces the app trash during the countdown', async () => {
  const [app, rescued] = [await openApp({ 'a.txt': 'a' }), join(scratch(), 'rescued')];
  await app.scan();
  const runId = await moveToTrash(app, 'a.txt');
  fs.renameSync(join(app.data, 'trash'), rescued);
  fs.symlinkSync(rescued, join(app.data, 'trash'));
  await pass(app);
  expect(fs.readdirSync(rescued)).toHaveLength(1);
  expect(await historyOf(app, runId)).toMatchObject({ freedBytes: 0, outcomes: [{ error: 'missing' }] });
});

test('read-only folders come back as they were, or go whole', async () => {
  const app = await openApp({ 'mod/example.org/lib@v1/a.go': 'package a' });
  fs.chmodSync(app.path('mod/example.org/lib@v1/a.go'), 0o444);
  fs.chmodSync(app.path('mod/example.org/lib@v1'), 0o555);
  const before = readDisk(app.home);
  await app.scan();
  await undo(app, await moveToTrash(app, 'mod'));
  expect(readDisk(app.home)).toEqual(before);
  expect((await clean(app, 'mod')).state).toBe('done');
  expect([...fs.readdirSync(app.home), ...inDataTrash(app)]).toEqual([]);
});

describe('names', () => {
  const odd = ['x'.repeat(255), rawPath(`${'é'.repeat(125)}.txt`), 'line\nbreak', '-rf', ' ', '"\\'];
  // APFS takes only valid UTF-8.
  if (process.platform === 'linux') odd.push('caf\xe9', 'caf\xe8');

  test('of any bytes and length outlast a restart, an Undo and a purge', async () => {
    const app = await openApp({ 'keep.txt': 1 });
    for (const name of odd) fs.writeFileSync(Buffer.from(`${app.home}/${name}`, 'latin1'), name);
    const before = readDisk(app.home);
    await app.scan();
    const nodeIds = odd.map((name) => app.inventory().idOf(app.inventory().tree.find(`${app.home}/${name}`)));
    await app.api.plan.add({ nodeIds });
    const runId = await moveToTrash(app);
    await app.restart();
    await undo(app, runId);
    expect(readDisk(app.home)).toEqual(before);
    await app.api.plan.add({ nodeIds });
    await clean(app);
    expect([...fs.readdirSync(app.home), ...inDataTrash(app)]).toEqual(['keep.txt']);
  });

  test('that the app makes fit the disk and stay valid text', () => {
    const names = fc.string({ unit: 'binary', minLength: 1, maxLength: 63, size: 'max' });
    fc.assert(
      fc.property(names, fc.integer({ min: 2, max: 9999 }), (text, number) => {
        const name = rawPath(text.replace(/[/\0\ufffd]/g, '_'));
        for (const made of [trashName(`0123456789ab-${number}`, `/${name}`), numberedName(name, number)]) {
          expect(made.length).toBeLessThanOrEqual(255);
          expect(pathText(made)).not.toContain('\ufffd');
          expect(made).not.toBe(name);
        }
      }),
    );
  });
});

describe('the receipt', () => {
  test('has one message for a hundred denied items, and calls nothing freed', async () => {
    const names = Array.from({ length: 100 }, (_, at) => `many/${at}.bin`);
    const files = filesWith({ rename: deny('sandbox') });
    const app = await openApp(Object.fromEntries(names.map((name) => [name, 10])), { files });
    await app.scan();
    const { obstacles, ...run } = await clean(app, ...names);
    expect(run).toMatchObject({ state: 'failed', freedBytes: 0 });
    expect(obstacles).toEqual([
      { error: 'sandbox', result: 'failed', count: 100, bytes: bytesOnDisk(app.home) },
    ]);
  });

  test.each([19 * MB, 0])(
    'keeps a change of %d in free space apart from the bytes removed',
    async (change) => {
      let freeBytes = 500 * MB;
      const files = filesWith({
        volume: async (real, path) => ({ ...(await real(path)), freeBytes }),
        purge: (real, path) => real(path).then(() => (freeBytes += change)),
      });
      const app = await openApp({ 'a.bin': 3 * MB }, { files });
      const freedBytes = bytesOnDisk(app.home);
      await app.scan();
      expect(await clean(app, 'a.bin')).toMatchObject({ freedBytes, freeSpaceChange: change });
    },
  );

  test('counts a purge that failed halfway by what is left, which gets another name', async () => {
    const purge = (real, path) => real(`${path}/a.bin`).finally(deny('io_error'));
    const app = await openApp({ 'box/a.bin': MB, 'box/b.bin': 9000 }, { files: filesWith({ purge }) });
    const [freed, failed] = ['box/a.bin', 'box/b.bin'].map((name) => ({
      bytes: bytesOnDisk(app.path(name)),
    }));
    await app.scan();
    const outcomes = [{ result: 'failed', error: 'io_error', putAt: app.path('box (2)') }];
    expect(await clean(app, 'box')).toMatchObject({ receipt: { freed, failed }, outcomes });
    expectMapToMatchDisk(app);
  });

  test('offers what was skipped for review again, as it is now', async () => {
    const app = await openApp(
      { 'box/a.bin': 1, 'busy.bin': 1, 'gone.bin': 1, 'plain.bin': 1 },
      { programs: realPrograms },
    );
    await app.scan();
    fs.writeFileSync(app.path('box/new.txt'), 'new');
    fs.rmSync(app.path('gone.bin'));
    const quit = await holdOpen(app.path('busy.bin'));
    const { id } = await clean(app, 'box', 'busy.bin', 'gone.bin', 'plain.bin');
    await quit();
    expect(await app.api.runs.reviewAgain({ runId: id })).toEqual({ addedCount: 2, refused: [] });
    expect(await app.api.plan.current()).toMatchObject({ stepsToReview: 2, highCount: 1 });
    expectMapToMatchDisk(app);
    await clean(app);
    expect(exists(app, 'box')).toBe(false);
  });
});

test('a long purge shows its progress while the app goes on answering', async () => {
  let seen;
  const purge = async (real, path, onProgress) => {
    onProgress(2);
    seen = await app.api.runs.active();
    return real(path);
  };
  const app = await openApp({ 'box/a': 1, 'box/b': 1, 'box/c': 1 }, { files: filesWith({ purge }) });
  await app.scan();
  await clean(app, 'box');
  expect(seen).toMatchObject([{ state: 'purging', canUndo: false, filesDeleted: 2, filesTotal: 3 }]);
});
