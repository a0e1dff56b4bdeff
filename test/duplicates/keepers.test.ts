import fc from 'fast-check';
import fs from 'node:fs';
import { describe, expect, it } from 'vitest';
import { filesWith } from '../removal/fixtures';
import { expectProblem, openApp } from '../support/app';
import { addToPlan, clean, historyOf, moveToTrash, pass } from '../support/cleanup';
import { readDisk } from '../support/disk';
import { MB } from '../support/folder';
import {
  aged,
  album,
  COMPARERS,
  content,
  fatesOf,
  groupsOf,
  PAIR,
  rewriteUnseen,
  roundTimes,
  scanned,
  withByteChanged,
} from './fixtures';

function replace(app, name, make) {
  fs.rmSync(app.path(name), { recursive: true });
  make(app.path(name));
}

const MISHAPS = [
  ['the keeper is rewritten with its length and time', (app) => rewriteUnseen(app.path('old/a'))],
  ['the copy is rewritten with its length and time', (app) => rewriteUnseen(app.path('new/a'))],
  ['the keeper is deleted', (app) => fs.rmSync(app.path('old/a'))],
  ['the keeper cannot be read', (app) => fs.chmodSync(app.path('old/a'), 0)],
  [
    'the keeper becomes a link to the copy',
    (app) => replace(app, 'old/a', (at) => fs.symlinkSync('../new/a', at)),
  ],
  [
    'the keeper becomes a hard link of the copy',
    (app) => replace(app, 'old/a', (at) => fs.linkSync(app.path('new/a'), at)),
  ],
  [
    'the keeper’s folder becomes a link to the copy’s',
    (app) => replace(app, 'old', (at) => fs.symlinkSync('new', at)),
  ],
];

describe.each(COMPARERS)('verified %s, a copy stays', (_, options) => {
  it.each(MISHAPS)('if %s', async (_, befall) => {
    const app = await openApp(PAIR, options);
    roundTimes(app, 'old/a', 'new/a');
    await app.scan();
    await addToPlan(app, 'new/a');
    befall(app);
    expect(await app.api.plan.dryRun()).toMatchObject({ removableCount: 0, freedBytes: 0 });
    expect(fatesOf(app, await clean(app))).toEqual(['new/a no_keeper']);
    expect(fs.lstatSync(app.path('new/a')).isFile()).toBe(true);
  });
});

it.for(COMPARERS)('tells locations apart that differ only in case, compared %s', async ([, options]) => {
  const app = await openApp({ 'Inbox/a.png': aged(90), 'inbox/a.png': aged(30) }, options);
  await app.scan('Inbox', 'inbox');
  const ignoresCase = fs.readdirSync(app.home).length === 1;
  expect(await groupsOf(app)).toEqual(ignoresCase ? [] : [['Inbox/a.png', 'inbox/a.png']]);
  if (ignoresCase) return;
  expect(fatesOf(app, await clean(app, 'inbox/a.png'))).toEqual(['inbox/a.png removed']);
  expect(fs.readdirSync(app.path('Inbox'))).toEqual(['a.png']);
});

it('notices one changed byte anywhere before a move, whatever the hashes say', async () => {
  const film = content('film', 5 * MB);
  const step = 1536 * 1024;
  const places = [4096, step - 1, step, 2 * step, 3 * step - 1, 3 * step, film.length - 1];
  const copies = Object.fromEntries(places.map((at) => [`at-${at}`, withByteChanged(film, at)]));
  const files = filesWith({ hash: async () => 'c0111de' });
  const app = await scanned({ keeper: { content: film, daysOld: 200 }, true: film, ...copies }, { files });
  await app.api.duplicates.markAll();
  const differing = Object.keys(copies).map((name) => `${name} no_keeper`);
  expect(fatesOf(app, await clean(app))).toEqual([...differing.sort(), 'true removed']);
});

it('does not take two reads that end early for a match', async () => {
  const app = await scanned(PAIR, { files: filesWith({ readBase64: async () => 'AAAA' }) });
  expect(fatesOf(app, await clean(app, 'new/a'))).toEqual(['new/a no_keeper']);
});

it('puts a copy back if its keeper goes during the countdown, also after a restart', async () => {
  const app = await scanned(PAIR);
  const runId = await moveToTrash(app, 'new/a');
  await app.restart();
  fs.rmSync(app.path('old/a'));
  await pass(app);
  expect(fatesOf(app, await historyOf(app, runId))).toEqual(['new/a no_keeper']);

  await app.api.runs.reviewAgain({ runId });
  expect(await groupsOf(app)).toEqual([]);
  expect((await app.api.plan.items({})).items).toMatchObject([{ needsReview: true, keeperPath: undefined }]);
});

it('keeps a duplicate folder if a small file of its keeper is rewritten', async () => {
  const app = await openApp({ ...album('trip', 90), ...album('import', 30) });
  roundTimes(app, 'trip/raw/b.xmp');
  await app.scan();
  rewriteUnseen(app.path('trip/raw/b.xmp'));
  expect(fatesOf(app, await clean(app, 'import'))).toEqual(['import no_keeper']);
});

it.each([
  [
    ['old/a', 'new/a'],
    ['new/a removed', 'old/a last_copy'],
  ],
  [
    ['new/a', 'old'],
    ['new/a removed', 'old last_copy'],
  ],
  [
    ['old', 'new'],
    ['new removed', 'old last_copy'],
  ],
  [['old/a'], ['old/a removed']],
])('leaves one copy when %j are planned from any screen', async (names, fates) => {
  const app = await scanned(PAIR);
  await addToPlan(app, ...names);
  expect((await app.api.plan.dryRun()).removableCount).toBe(1);
  expect(fatesOf(app, await clean(app))).toEqual(fates);
});

it('keeps a folder with all the copies, until only one is left in it', async () => {
  const app = await scanned({ 'box/a': aged(90), 'box/b': aged(30) });
  expect(fatesOf(app, await clean(app, 'box'))).toEqual(['box last_copy']);
  await clean(app, 'box/b');
  expect(fatesOf(app, await clean(app, 'box'))).toEqual(['box removed']);
});

it('names the last copies in a folder, and puts the rest of it in its place as one step', async () => {
  const app = await scanned({
    ...album('box/trip', 90),
    ...album('box/import', 30),
    'box/songs/old': aged(90),
    'box/songs/new': aged(30),
    'box/songs/list.txt': 'two songs',
    'box/notes/todo.txt': 'tidy up',
    'box/film': aged(90, 'film'),
    film: aged(30, 'film'),
  });
  await addToPlan(app, 'box');
  expect((await app.api.plan.items({})).items).toMatchObject([
    {
      objection: { error: 'last_copy' },
      lastCopies: { count: 2, names: expect.arrayContaining(['trip', 'old']), hasRest: true },
    },
  ]);
  await expectProblem(app.api.plan.leaveLastCopies({ nodeId: app.id('box/songs') }), 'plan_changed');
  await app.api.plan.leaveLastCopies({ nodeId: app.id('box') });
  await app.restart();
  expect(await app.api.plan.current()).toMatchObject({ stepCount: 1, stepsToReview: 1 });
  const rest = ['film', 'import', 'notes', 'songs/list.txt', 'songs/new'];
  expect(fatesOf(app, await clean(app))).toEqual(rest.map((name) => `box/${name} removed`));
  expect(fatesOf(app, await clean(app, 'box'))).toEqual(['box removed']);
});

it('verifies against a third copy when the keeper is planned too', async () => {
  const app = await scanned({ ...PAIR, 'mid/a': aged(60) });
  await addToPlan(app, 'old/a', 'new/a');
  const { items } = await app.api.plan.items({});
  expect(items.map(({ keeperPath }) => keeperPath)).toEqual([app.path('mid/a'), app.path('mid/a')]);
  expect(fatesOf(app, await clean(app))).toEqual(['new/a removed', 'old/a removed']);
});

it.each([
  ['old/a', 'new/a'],
  ['new/a', 'old'],
])('while %s waits in the app trash, leaves %s', async (first, second) => {
  const app = await scanned(PAIR);
  const runId = await moveToTrash(app, first);
  await app.scan();
  expect(fatesOf(app, await clean(app, second))).toEqual([`${second} last_copy`]);
  expect(fatesOf(app, await historyOf(app, runId))).toEqual([`${first} removed`]);
});

it('loses no duplicated content to two overlapping runs, and does what Dry Run said', async () => {
  const files = {
    ...album('p/trip', 90),
    ...album('q/trip', 30),
    'q/a.jpg': aged(60, 'a'),
    'r/b.jpg': aged(99, 'b'),
  };
  const names = fc.subarray(
    [...Object.keys(files), 'p', 'q', 'r', 'p/trip', 'q/trip', 'p/trip/raw', 'q/trip/raw'],
    {
      minLength: 1,
      maxLength: 6,
    },
  );
  // The small files are duplicates only while their folders match.
  const contentsOf = (app) =>
    new Set(
      Object.entries(readDisk(app.home)).flatMap(([path, entry]) => (path.endsWith('.jpg') ? entry : [])),
    );
  const journeys = fc.asyncProperty(names, names, async (...plans) => {
    const app = await scanned(files);
    const before = contentsOf(app);
    const promised = new Map();
    for (const plan of plans) {
      const { addedCount } = await addToPlan(app, ...plan.filter((name) => app.node(name)));
      if (addedCount === 0) continue;
      const { removableCount } = await app.api.plan.dryRun();
      promised.set(await moveToTrash(app), removableCount);
    }
    await pass(app);
    expect(contentsOf(app)).toEqual(before);
    for (const [runId, count] of promised)
      expect((await historyOf(app, runId)).receipt.freed.count).toBe(count);
    await app.close();
    fs.rmSync(app.home, { recursive: true });
  });
  await fc.assert(journeys, { numRuns: Number(process.env.TREES ?? 12) });
}, 300_000);
