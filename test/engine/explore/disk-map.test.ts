import { chmodSync } from 'node:fs';
import { expect, it } from 'vitest';
import { expectProblem, openApp } from '../../support/app';
import { MB } from '../../support/folder';

const names = (nodes) => nodes.map(({ name }) => name);

it('says that nothing is scanned yet', async () => {
  const app = await openApp();
  await expectProblem(app.api.explore.map({}), 'not_scanned');
});

it('opens on the only location, or on all of them', async () => {
  const app = await openApp({ 'one/a.bin': 2 * MB, 'two/b.bin': MB });
  await app.scan('one');
  expect(names((await app.api.explore.map({})).breadcrumbs)).toEqual(['', 'one']);
  await app.scan('two');
  expect(names((await app.api.explore.map({})).groups)).toEqual(['one', 'two']);
});

it('folds what is too small to see into one tile, and lists it all the same', async () => {
  const app = await openApp({
    'big/a.bin': 8 * MB,
    'big/b.txt': 'b',
    'd.txt': 'd',
    'c.txt': 'c',
    'empty/': null,
  });
  await app.scan();
  const { folder, groups, rest } = await app.api.explore.map({});
  expect(groups).toMatchObject([{ name: 'big', tiles: [{ name: 'a.bin' }], rest: { count: 1 } }]);
  expect(rest.count).toBe(3);
  const { items } = await app.api.explore.children({ folderId: folder.id });
  expect(names(items)).toEqual(['big', 'c.txt', 'd.txt', 'empty']);
});

it('falls back to the folder above a removed one, and to the start after a new scan', async () => {
  const app = await openApp({ 'a/b/c/file.bin': MB });
  await app.scan();
  const [folderId, removed] = [app.id('a/b/c'), app.node('a/b')];
  await app.engine.snapshots.edit((inventory) => inventory.removed.add(removed));
  expect((await app.api.explore.map({ folderId })).folder).toMatchObject({ name: 'a', sizeBytes: 0 });
  expect(await app.api.explore.inspect({ nodeId: folderId })).toBeNull();
  await app.scan();
  expect((await app.api.explore.map({ folderId })).folder.name).toBe('home');
});

it('tells what a size leaves out, and why an item cannot be removed', async () => {
  const app = await openApp({ 'a.bin': MB, 'b.bin': { hardLink: 'a.bin' }, 'box/closed/c.bin': MB });
  chmodSync(app.path('box/closed'), 0);
  await app.scan();
  const inspect = (name) => app.api.explore.inspect({ nodeId: app.id(name) });
  expect(await inspect('a.bin')).toMatchObject({ gap: 'shared', refusal: undefined });
  expect(await inspect('b.bin')).toMatchObject({ gap: 'counted_elsewhere', sizeBytes: 0, lengthBytes: MB });
  expect(await inspect('box/closed')).toMatchObject({ gap: 'unread' });
  expect(await inspect('box')).toMatchObject({ gap: 'partly_read', refusal: { code: 'not_seen_whole' } });
});
