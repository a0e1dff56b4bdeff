import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { expect, test, vi } from 'vitest';
import { nodeFiles } from '../../src/platform/desktop/files/node-files';
import { expectProblem, openApp } from '../support/app';
import { bytesOnDisk, MB } from '../support/folder';

test('a path is understood however it was typed, pasted or dropped', async () => {
  const app = await openApp({ 'My Café (old)/': null, shortcut: { link: 'My Café (old)' } });
  const path = app.path('My Café (old)');
  const forms = [
    path,
    `${path}/`,
    `  ${path} \n`,
    `"${path}"`,
    `'${path}' `,
    `“${path}”`,
    '~/My Café (old)',
    '"~/My Café (old)"',
    '$HOME/My Café (old)',
    '~/My\\ Café\\ \\(old\\) ',
    '~/my CAFÉ (OLD)',
    '~//./My Café (old)/../My Café (old)',
    '~/shortcut',
    path.normalize('NFD'),
    pathToFileURL(path).href,
  ];
  for (const text of forms) expect((await app.api.locations.addTyped({ text })).path, text).toBe(path);
  expect(await app.api.locations.list()).toHaveLength(1);
});

test('a name that really ends in a space or holds a backslash is taken as typed', async () => {
  const app = await openApp({ 'notes/': null, 'notes /': null, 'ab/': null, 'a\\b/': null });
  for (const name of ['notes ', 'a\\b'])
    expect((await app.api.locations.addTyped({ text: `~/${name}` })).path).toBe(app.path(name));
});

test('a path that cannot be a location is refused with the cause', async () => {
  const app = await openApp({ 'file.txt': 'text', 'closed/': null, loop: { link: 'loop' } });
  fs.chmodSync(app.path('closed'), 0);
  const causes = { nowhere: 'missing', 'file.txt': 'not_folder', closed: 'permission', loop: 'link_loop' };
  for (const [name, code] of Object.entries(causes))
    await expectProblem(app.api.locations.addTyped({ text: `~/${name}` }), code, { path: app.path(name) });
  for (const text of ['', 'file.txt'])
    await expectProblem(app.api.locations.addTyped({ text }), 'path_not_absolute');
  expect(await app.api.locations.list()).toEqual([]);
});

test('typing completes to folders, and to hidden ones only after a dot', async () => {
  const app = await openApp({ 'Documents/': null, 'Downloads/': null, 'dog.txt': 'text', '.cache/': null });
  const visible = [app.path('Documents'), app.path('Downloads')];
  expect(await app.api.locations.complete({ text: '~/do' })).toEqual(visible);
  expect(await app.api.locations.complete({ text: '~/' })).toEqual(visible);
  expect(await app.api.locations.complete({ text: '~/.' })).toEqual([app.path('.cache')]);
  expect(await app.api.locations.complete({ text: '~/nowhere/x' })).toEqual([]);
});

test('repeated and nested locations are scanned once', async () => {
  const app = await openApp({ 'pics/trip/a.bin': MB, 'pics2/b.bin': MB, mirror: { link: 'pics' } });
  const snapshot = await app.scan('pics/trip', 'pics', 'pics', 'mirror', 'pics2');
  expect(snapshot).toMatchObject({ fileCount: 2, totalBytes: 2 * bytesOnDisk(app.path('pics')) });
  expect(snapshot.locationIds).toHaveLength(3);
});

test('a location that is switched off is not scanned', async () => {
  const app = await openApp({ 'a/one.bin': MB, 'b/two.bin': MB });
  const { id } = await app.api.locations.addTyped({ text: '~/a' });
  await app.api.locations.setEnabled({ id, enabled: false });
  await expectProblem(app.api.scan.start(), 'no_locations');
  expect((await app.scan('b')).fileCount).toBe(1);
});

test('a location on a disk that never answers does not stop the launch', async () => {
  const app = await openApp({ 'a.bin': MB });
  const { id } = await app.scan();
  const resolve = vi.fn(() => new Promise(() => {}));
  const launch = app.restart({ files: { ...nodeFiles(), resolve } });
  await expect.poll(() => resolve, { timeout: 30_000 }).toHaveBeenCalled();
  app.clock.advance(2000);
  await launch;
  expect(app.inventory().snapshot.id).toBe(id);
});
