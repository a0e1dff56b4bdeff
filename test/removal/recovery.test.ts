import fs from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { replay } from '../../src/engine/removal/journal';
import { Problem } from '../../src/model/problem';
import { nodeJournals } from '../../src/platform/desktop/removal/node-journals';
import { expectProblem, openApp } from '../support/app';
import { historyOf, moveToTrash, pass, undo } from '../support/cleanup';
import { readDisk } from '../support/disk';
import { exists, expectMapToMatchDisk, filesWith, inDataTrash } from './fixtures';

const FILES = { 'work/box/a.txt': 'a', 'work/b.bin': 9000 };

/** An app that was closed in the middle of a countdown. */
async function interrupted(options) {
  const app = await openApp(FILES, options);
  const before = readDisk(app.home);
  await app.scan();
  const runId = await moveToTrash(app, 'work/box', 'work/b.bin');
  await pass(app, 9000);
  await app.close();
  return { app, before, runId, journal: join(app.data, 'journals', `${runId}.journal`) };
}

function loseDatabase({ data }) {
  for (const name of fs.readdirSync(data)) if (name.includes('sqlite')) fs.rmSync(join(data, name));
}

/** Journals that refuse any line with `word` in it. */
function journalsRefusing({ data }, word) {
  const journals = nodeJournals(data);
  const append = (name, text) =>
    text.includes(word) ? Promise.reject(new Problem('io_error')) : journals.append(name, text);
  return { ...journals, append };
}

test('a fully moved run gets a fresh countdown, even if the database was lost', async () => {
  const { app, runId } = await interrupted();
  loseDatabase(app);
  await app.restart();
  await pass(app, 9999);
  expect(inDataTrash(app)).toHaveLength(2);
  await pass(app, 1);
  expect(await historyOf(app, runId)).toMatchObject({ state: 'done', receipt: { freed: { count: 2 } } });
});

test('a run whose journal ends before its last move is put back', async () => {
  const { app, before, runId, journal } = await interrupted();
  fs.truncateSync(journal, fs.statSync(journal).size - 5);
  await app.restart();
  await pass(app);
  expect(await historyOf(app, runId)).toMatchObject({
    state: 'undone',
    obstacles: [{ error: 'interrupted' }],
  });
  expect(readDisk(app.home)).toEqual(before);
  expectMapToMatchDisk(app);
});

test('an Undo that only the disk knows of is finished', async () => {
  const { app, before } = await interrupted();
  fs.renameSync(inDataTrash(app)[0], app.path('work/box'));
  await app.restart();
  await pass(app);
  expect(readDisk(app.home)).toEqual(before);
});

test('an item that a power cut left at home is not called removed by a begun purge', async () => {
  const { app, runId, journal } = await interrupted();
  const lastLine = fs.readFileSync(journal, 'utf8').split('\n').at(-1);
  fs.appendFileSync(journal, `\n${lastLine.replace('"waiting"', '"purging"')}`);
  fs.renameSync(inDataTrash(app)[0], app.path('work/box'));
  await app.restart();
  await app.engine.removal.idle();
  expect((await historyOf(app, runId)).receipt).toMatchObject({
    freed: { count: 1 },
    restored: { count: 1 },
  });
  expectMapToMatchDisk(app);
});

test('a journal cut at any byte gives an earlier state of the run, or none', async () => {
  const text = fs.readFileSync((await interrupted()).journal, 'latin1');
  const states = Array.from({ length: text.length + 1 }, (_, end) => replay(text.slice(0, end)).state);
  expect([...new Set(states)]).toEqual([undefined, 'moving', 'waiting']);
});

test('a run with a damaged journal is put back from what the database knows', async () => {
  const { app, before, journal } = await interrupted();
  fs.writeFileSync(journal, Buffer.alloc(4096));
  await app.restart();
  await pass(app);
  expect(readDisk(app.home)).toEqual(before);
});

test('a journal goes once the database is known to have the ended run', async () => {
  const { app, journal } = await interrupted();
  await app.restart();
  await pass(app);
  expect(fs.existsSync(journal)).toBe(true);
  await app.restart();
  expect(fs.existsSync(journal)).toBe(false);
});

test('nothing moves unless the journal has been written', async () => {
  const app = await openApp(FILES);
  await app.restart({ journals: journalsRefusing(app, '"moving"') });
  await app.scan();
  await expectProblem(moveToTrash(app, 'work'), 'journal_failed', { cause: 'io_error' });
  expect(exists(app, 'work')).toBe(true);
  expect((await app.api.plan.current()).itemCount).toBe(1);
});

test('nothing is purged unless the journal says so first', async () => {
  const { app, before, runId } = await interrupted();
  await app.restart({ journals: journalsRefusing(app, '"purging"') });
  await pass(app);
  expect(readDisk(app.home)).toEqual(before);
  expect((await historyOf(app, runId)).obstacles).toMatchObject([{ error: 'io_error', count: 2 }]);
});

describe('trash that no run looks after is never purged, and is offered back', () => {
  async function putAllBack(app) {
    await pass(app);
    const strays = await app.api.runs.strays();
    expect(strays.map(({ name }) => name).sort()).toEqual(['b.bin', 'box']);
    for (const { id } of strays) await app.api.runs.putStrayBack({ id });
    await app.engine.removal.idle();
    expect(await app.api.runs.strays()).toEqual([]);
    expectMapToMatchDisk(app);
  }

  test('from the journal of a newer version, which is left as it is', async () => {
    const { app, before, journal } = await interrupted();
    fs.appendFileSync(journal, '\n{"version":2,"phase":"unheard of"}');
    const text = fs.readFileSync(journal, 'utf8');
    await app.restart();
    await putAllBack(app);
    expect(readDisk(app.home)).toEqual(before);
    expect(fs.readFileSync(journal, 'utf8')).toBe(text);
  });

  test('from an Undo that the disk refused', async () => {
    const { app, before, runId } = await interrupted({ device: { platform: 'android' } });
    await app.restart({ files: filesWith({ rename: () => Promise.reject(new Problem('read_only')) }) });
    expect((await undo(app, runId)).receipt.failed.count).toBe(2);
    await app.restart();
    await putAllBack(app);
    expect(readDisk(app.home)).toEqual(before);
    expect((await historyOf(app, runId)).receipt.restored.count).toBe(2);
  });

  test.each([
    ['into the home, from the data folder', {}, 'box/a.txt'],
    ['where it lies', { device: { platform: 'android' } }, 'work/box/a.txt'],
  ])('when all records are lost: %s', async (_, options, restored) => {
    const { app, journal } = await interrupted(options);
    fs.rmSync(journal);
    loseDatabase(app);
    await app.restart();
    await app.scan();
    await putAllBack(app);
    expect(exists(app, restored)).toBe(true);
  });
});
