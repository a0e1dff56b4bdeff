import fs from 'node:fs';
import { relative } from 'node:path';
import { bulkComparer } from '../../src/platform/desktop/readers/bulk-comparer';
import { WorkerPool } from '../../src/platform/desktop/workers/pool';
import { openApp } from '../support/app';
import { MB } from '../support/folder';

export const comparer = bulkComparer(new WorkerPool(2));

/** The options of `openApp` for each way of comparing. */
export const COMPARERS = [
  ['side by side, as on a desktop', { comparer }],
  ['through the file port, as on a phone', { comparer: undefined }],
];

export const content = (text, length = MB) => Buffer.alloc(length, text);
export const aged = (daysOld, text = 'song') => ({ content: content(text), daysOld });

export function withByteChanged(bytes, at) {
  const changed = Buffer.from(bytes);
  changed[at] ^= 1;
  return changed;
}

/** A photo import: two pictures, a small file and an empty one. */
export const album = (folder, daysOld, changes = {}) =>
  Object.fromEntries(
    Object.entries({
      'a.jpg': aged(daysOld, 'a'),
      'raw/b.jpg': aged(daysOld, 'b'),
      'raw/b.xmp': 'edits',
      done: '',
      ...changes,
    }).map(([name, file]) => [`${folder}/${name}`, file]),
  );

export async function scanned(files, options = { comparer }) {
  const app = await openApp(files, options);
  await app.scan();
  return app;
}

/** Each group on the Duplicates screen, as names in the home: the keeper, and then the extra copies. */
export async function groupsOf(app) {
  const { items } = await app.api.duplicates.list({ limit: 1000 });
  const nameOf = (id) => relative(app.home, app.inventory().record(app.inventory().nodeOf(id)).path);
  return items
    .map(({ fileIds: [keeper, ...extras] }) => [nameOf(keeper), ...extras.map(nameOf).sort()])
    .sort();
}

const WHOLE_SECOND = 1_600_000_000;

/** Gives files times that `rewriteUnseen` can put back exactly. The first is the oldest. */
export function roundTimes(app, ...names) {
  names.forEach((name, at) => fs.utimesSync(app.path(name), WHOLE_SECOND + at, WHOLE_SECOND + at));
}

/** Changes the last byte, and neither the file's length, nor its time, nor its inode. */
export function rewriteUnseen(path) {
  const { mtime, size } = fs.statSync(path);
  fs.writeFileSync(path, withByteChanged(fs.readFileSync(path), size - 1));
  fs.utimesSync(path, mtime, mtime);
}

/** The desktop's comparer, with `hook` awaited before each job. */
export const comparerWith = (hook) => ({
  ...comparer,
  advance: async (job, signal) => (await hook(job)) ?? comparer.advance(job, signal),
});

export const PAIR = { 'old/a': aged(90), 'new/a': aged(30) };

export const fatesOf = (app, { outcomes }) =>
  outcomes.map(({ path, result, error }) => `${relative(app.home, path)} ${error ?? result}`).sort();
