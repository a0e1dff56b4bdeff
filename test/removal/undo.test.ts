import fs from 'node:fs';
import { describe, expect, test } from 'vitest';
import { expectProblem, openApp, scratch } from '../support/app';
import {
  addToPlan,
  clean,
  confirmAll,
  historyOf,
  moveToTrash,
  pass,
  runPlan,
  undo,
} from '../support/cleanup';
import { manualClock } from '../support/clock';
import { readDisk } from '../support/disk';
import { bytesOnDisk, writeFiles } from '../support/folder';
import { exists, expectMapToMatchDisk, filesWith, inDataTrash } from './fixtures';

const FILES = { 'work/box/a.txt': 'a', 'work/b.bin': 9000, 'keep.txt': 'keep' };

async function scanned(options, files = FILES) {
  const app = await openApp(files, options);
  await app.scan();
  return app;
}

describe('the countdown', () => {
  test('lets Undo restore the files and the map until its last moment', async () => {
    const app = await scanned();
    const [before, { snapshot }] = [readDisk(app.home), app.inventory()];
    const runId = await moveToTrash(app, 'work/box', 'work/b.bin');
    expect(app.node('work/box')).toBeUndefined();
    expectMapToMatchDisk(app);
    await pass(app, 9999);
    expect(await undo(app, runId)).toMatchObject({
      state: 'undone',
      freedBytes: 0,
      receipt: { restored: { count: 2 } },
    });
    await pass(app);
    expect(readDisk(app.home)).toEqual(before);
    expect(app.inventory().snapshot).toEqual(snapshot);
  });

  test('leaves an undone run to be reviewed again, unconfirmed', async () => {
    const app = await scanned();
    const runId = await moveToTrash(app, 'work/box', 'work/b.bin');
    await undo(app, runId);
    await app.api.runs.reviewAgain({ runId });
    expect((await app.api.plan.items({})).items).toMatchObject([
      { name: 'b.bin', needsReview: true },
      { name: 'box', needsReview: true },
    ]);
  });

  test('ends in a purge, and only then is anything called freed', async () => {
    const app = await scanned();
    const bytes = bytesOnDisk(app.path('work'));
    const runId = await moveToTrash(app, 'work');
    const undoDeadline = new Date(app.clock.now() + 10_000).toISOString();
    expect(await app.api.runs.active()).toMatchObject([{ undoDeadline, movedBytes: bytes, freedBytes: 0 }]);
    await pass(app);
    expect(await historyOf(app, runId)).toMatchObject({ state: 'done', freedBytes: bytes });
    expect(inDataTrash(app)).toEqual([]);
    await expectProblem(app.api.runs.undo({ runId }), 'undo_too_late');
  });

  test('starts when the last item has moved', async () => {
    const rename = (real, ...paths) => real(...paths).then(() => app.clock.advance(8000));
    const app = await scanned({ files: filesWith({ rename }) });
    await moveToTrash(app, 'work/box', 'work/b.bin');
    await pass(app, 9999);
    expect(inDataTrash(app)).toHaveLength(2);
  });

  test('starts afresh after the machine has slept through it', async () => {
    const app = await scanned();
    await moveToTrash(app, 'work');
    await pass(app, 3_600_000);
    await pass(app, 9999);
    expect(inDataTrash(app)).toHaveLength(1);
    await pass(app, 1);
    expect(inDataTrash(app)).toEqual([]);
  });

  test('starts afresh when a phone brings the app back from the background', async () => {
    let resume;
    const app = await scanned({ clock: { ...manualClock(), onResume: (listener) => (resume = listener) } });
    await moveToTrash(app, 'work');
    await pass(app, 9000);
    resume();
    await pass(app, 9999);
    expect(await app.api.runs.active()).toMatchObject([{ state: 'waiting' }]);
  });

  test('is waited out by a normal quit', async () => {
    const app = await scanned();
    await moveToTrash(app, 'work');
    const leftAtQuit = app.engine.removal.runs.finish().then(() => inDataTrash(app));
    await pass(app);
    expect(await leftAtQuit).toEqual([]);
  });
});

describe('Undo', () => {
  test('stops a run that is still moving', async () => {
    let undone;
    const rename = async (real, ...paths) => {
      undone ??= app.engine.removal.runs.undo([...app.engine.removal.runs.active.keys()][0]);
      return real(...paths);
    };
    const app = await scanned({ files: filesWith({ rename }) });
    const before = readDisk(app.home);
    const runId = await moveToTrash(app, 'work/box', 'work/b.bin');
    await undone;
    expect((await historyOf(app, runId)).state).toBe('undone');
    expect(readDisk(app.home)).toEqual(before);
  });

  test('wins when it comes during the last check', async () => {
    let runId, undone;
    const openPaths = async () => (runId && (undone = app.engine.removal.runs.undo(runId)), []);
    const app = await scanned({ programs: { openPaths, running: async () => [] } });
    await moveToTrash(app, 'work').then((id) => (runId = id));
    await pass(app);
    await undone;
    expect(exists(app, 'work/box/a.txt')).toBe(true);
  });

  test('keeps both when the name is taken, and says where the old one is', async () => {
    const app = await scanned();
    const runId = await moveToTrash(app, 'work/b.bin', 'work/box');
    writeFiles(app.home, { 'work/box/new.txt': 'new', 'work/b.bin': 'new', 'work/b (2).bin': 'newer' });
    const { outcomes } = await undo(app, runId);
    expect(outcomes.map(({ putAt }) => putAt)).toEqual([
      app.path('work/b (3).bin'),
      app.path('work/box (2)'),
    ]);
    expect(fs.readFileSync(app.path('work/b.bin'), 'utf8')).toBe('new');
    expect(fs.readdirSync(app.path('work/box'))).toEqual(['new.txt']);
    expect(fs.readdirSync(app.path('work/box (2)'))).toEqual(['a.txt']);
    expectMapToMatchDisk(app);
  });

  test('overwrites nothing that appears in the very instant before it', async () => {
    const rename = (real, from, to) => {
      if (to === app.path('work/b.bin')) fs.writeFileSync(to, 'just now');
      return real(from, to);
    };
    const app = await scanned({ files: filesWith({ rename }) });
    await undo(app, await moveToTrash(app, 'work/b.bin'));
    expect(fs.readFileSync(app.path('work/b.bin'), 'utf8')).toBe('just now');
    expect(fs.statSync(app.path('work/b (2).bin')).size).toBe(9000);
  });

  test('makes the folders above an item again if they are gone', async () => {
    const app = await scanned();
    const runId = await moveToTrash(app, 'work/box/a.txt', 'work/b.bin');
    fs.rmSync(app.path('work'), { recursive: true });
    await undo(app, runId);
    expect(fs.readFileSync(app.path('work/box/a.txt'), 'utf8')).toBe('a');
    expectMapToMatchDisk(app);
  });

  test('puts nothing through a link that has taken the place of a folder', async () => {
    const [app, elsewhere] = [await scanned(), scratch()];
    const runId = await moveToTrash(app, 'work/box/a.txt');
    fs.rmdirSync(app.path('work/box'));
    fs.symlinkSync(elsewhere, app.path('work/box'));
    expect((await undo(app, runId)).outcomes).toMatchObject([{ putAt: app.path('work/a.txt') }]);
    expect(fs.readdirSync(elsewhere)).toEqual([]);
  });
});

describe('two runs at once', () => {
  test('have a countdown each', async () => {
    const app = await scanned();
    const first = await moveToTrash(app, 'work/box');
    await pass(app, 6000);
    const second = await moveToTrash(app, 'work/b.bin');
    await pass(app, 6000);
    expect((await historyOf(app, first)).state).toBe('done');
    expect((await undo(app, second)).state).toBe('undone');
    expectMapToMatchDisk(app);
  });

  test('lose nothing when the second takes the folder of the first', async () => {
    const app = await scanned();
    const first = await moveToTrash(app, 'work/box/a.txt');
    await moveToTrash(app, 'work');
    await undo(app, first);
    await pass(app);
    expect(Object.keys(readDisk(app.path('work')))).toEqual(['', 'box', 'box/a.txt']);
    expectMapToMatchDisk(app);
  });

  test('never purge the hidden items of the first with the folder of the second', async () => {
    const app = await scanned({ device: { platform: 'android' } });
    const first = await moveToTrash(app, 'work/box');
    await app.scan();
    await moveToTrash(app, 'work');
    await undo(app, first);
    await pass(app);
    expect(exists(app, 'work/box/a.txt')).toBe(true);
  });
});

describe.each([
  ['in the data folder', (home) => ({ home, data: `${home}/.data` })],
  ['where they lie', () => ({ device: { platform: 'android' } })],
])('a rescan while items wait %s', (_, optionsFor) => {
  const visibleNames = ({ tree }) => {
    const names = [];
    tree.visit(0, (node) => void names.push(tree.name(node)));
    return names;
  };

  test('shows none of the app trash, and Undo brings the items back to the new map', async () => {
    const app = await scanned(optionsFor(scratch()));
    const runId = await moveToTrash(app, 'work/box', 'work/b.bin');
    await app.scan();
    await app.engine.removal.idle();
    expect(visibleNames(app.inventory()).filter((name) => /msc-trash|a\.txt/.test(name))).toEqual([]);
    expect(await app.api.runs.strays()).toEqual([]);
    await undo(app, runId);
    expect(app.record('work')).toMatchObject({ itemCount: 2, sizeBytes: bytesOnDisk(app.path('work')) });
    expect((await clean(app, 'work')).state).toBe('done');
  });
});

test.each([1000, 10_000])(
  'a scan that saw an item at home and ends %d ms after its move leaves it off the map',
  async (later) => {
    let pause;
    const list = async (real, folder) => {
      const entries = await real(folder);
      if (folder.endsWith('/work')) await pause?.();
      return entries;
    };
    const app = await scanned({ files: filesWith({ list }), folderReader: undefined });
    await addToPlan(app, 'work/b.bin');
    await confirmAll(app);
    pause = async () => {
      pause = undefined;
      await runPlan(app);
      await app.engine.removal.runs.idle();
      app.clock.advance(later);
      await app.engine.removal.runs.idle();
    };
    await app.scan();
    await app.engine.removal.idle();
    expect(exists(app, 'work/b.bin')).toBe(false);
    expectMapToMatchDisk(app);
  },
);
