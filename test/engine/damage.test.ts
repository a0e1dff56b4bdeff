import Sqlite from 'better-sqlite3';
import fs from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { DATABASE_FILE } from '../../src/platform/desktop/database';
import { openApp } from '../support/app';
import { clean, moveToTrash, undo } from '../support/cleanup';

const CACHE = 'Library/Caches/org.example.viewer';
const PAGE_BYTES = 4096;
const NAMES = Array.from({ length: 200 }, (_, at) => `notes/${'a long name '.repeat(10)}${at}`);

/** Scans, marks a file "Always keep", and starts again after `damage` has had the database's path. */
async function reopenAfter(damage, before = () => {}) {
  const files = { [`${CACHE}/a.bin`]: 9000, 'keep.txt': 'keep' };
  const app = await openApp({ ...files, ...Object.fromEntries(NAMES.map((name) => [name, ''])) });
  await app.scan();
  await app.api.keep.add({ nodeId: app.id('keep.txt') });
  await before(app);
  await app.close();
  damage(join(app.data, DATABASE_FILE));
  await app.restart();
  return app;
}

const bySql = (sql) => (file) => new Sqlite(file).exec(sql).close();

function overwritePage(file, offset) {
  const start = offset - (offset % PAGE_BYTES);
  fs.writeFileSync(file, fs.readFileSync(file).fill(0xee, start, start + PAGE_BYTES));
}

async function expectToWorkOn(app) {
  await app.scan();
  expect((await clean(app, CACHE)).receipt.freed.count).toBe(1);
  await app.restart();
  expect(await app.api.overview.current()).toMatchObject({ isUnsaved: false, snapshot: { fileCount: 201 } });
  expect(await app.api.runs.history({})).toMatchObject({ total: 1 });
  await app.api.reports.growth();
}

const inPart = (part, value) => bySql(`UPDATE documents SET bytes = ${value} WHERE id LIKE '%/${part}/0'`);

test.each([
  [
    'names a kind of profile that is gone',
    inPart('findings0', `CAST(replace(CAST(bytes AS TEXT), 'app_caches', 'old_caches') AS BLOB)`),
  ],
  ['has rows that are no tree', inPart('firstChild', 'zeroblob(length(bytes))')],
  ['has details that are no JSON', inPart('details', 'zeroblob(length(bytes))')],
  ['lies on a damaged page', (file) => overwritePage(file, fs.readFileSync(file).indexOf('a long name 100'))],
])('a saved tree that %s costs only a new scan', async (_, damage) => {
  const app = await reopenAfter(damage);
  expect(await app.api.overview.current()).toBeNull();
  await app.restart();
  expect(await app.api.overview.hasLostRecords()).toBe(false);
  expect(await app.api.keep.list()).toHaveLength(1);
  await expectToWorkOn(app);
});

test('a finding outlasts its profile', async () => {
  const app = await reopenAfter(
    inPart('findings0', `CAST(replace(CAST(bytes AS TEXT), 'user-caches', 'gone-caches') AS BLOB)`),
  );
  expect(app.inventory().findings.all()).toMatchObject([{ about: { profileId: 'gone-caches' } }]);
  expect((await clean(app, CACHE)).receipt.freed.count).toBe(1);
});

test('a report whose folders are damaged still compares', async () => {
  await expectToWorkOn(await reopenAfter(inPart('outline', 'zeroblob(length(bytes))')));
});

test.each([
  ['is no database', (file) => overwritePage(file, 0), 0],
  ['is cut short', (file) => fs.truncateSync(file, 3 * PAGE_BYTES), 0],
  ['has a damaged table', (file) => overwritePage(file, 2 * PAGE_BYTES), 0],
  ['has a row that is no JSON', bySql(`UPDATE documents SET json = '{"ke' WHERE id LIKE 'location/%'`), 1],
  [
    'has a record that is not valid',
    bySql(`UPDATE documents SET json = replace(json, 'granted', 'lent')`),
    1,
  ],
])(
  'the app opens on a file that %s, and tells of the loss until that is dismissed',
  async (_, damage, kept) => {
    const app = await reopenAfter(damage);
    await expectToWorkOn(app);
    expect(await app.api.keep.list()).toHaveLength(kept);
    expect(await app.api.overview.hasLostRecords()).toBe(true);
    await app.api.overview.dismissLostRecords();
    await app.restart();
    expect(await app.api.overview.hasLostRecords()).toBe(false);
  },
);

test('a countdown can still be undone after the database is lost', async () => {
  let runId;
  const app = await reopenAfter(
    (file) => overwritePage(file, 0),
    async (running) => (runId = await moveToTrash(running, CACHE)),
  );
  expect(await undo(app, runId)).toMatchObject({ state: 'undone' });
  expect(fs.readdirSync(app.path(CACHE))).toEqual(['a.bin']);
});
