import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { describe, expect, it } from 'vitest';
import { rawPath } from '../../src/model/path';
import { claimThenRename } from '../../src/platform/desktop/files/rename';
import { referenceLister } from '../../src/platform/desktop/readers/reference-lister';
import { purgeEntries } from '../../src/platform/desktop/workers/purge-task';
import { filesContract } from '../contract/files';
import { scratch } from '../support/app';
import { bindMount, canMount, mountTmpfs } from '../support/mounts';
import { files, writeChain } from './trees';

const fails = (call, code) => expect(call).rejects.toMatchObject({ code });
const contentsOf = (root) => fs.readdirSync(root, { recursive: true }).sort();

filesContract({ it, expect }, (contents) => ({
  files,
  uri: scratch(contents),
  dataFolder: rawPath(scratch()),
}));

it('names the cause when a location cannot be used', async () => {
  const root = scratch({ file: 1, loop: { link: 'loop' }, 'closed/': null, 'dark/': null });
  fs.chmodSync(`${root}/closed`, 0);
  fs.chmodSync(`${root}/dark`, 0o444);
  const causes = {
    gone: 'missing',
    file: 'not_folder',
    loop: 'link_loop',
    closed: 'permission',
    dark: 'permission',
  };
  for (const [name, code] of Object.entries(causes)) await fails(files.resolve(`${root}/${name}`), code);
  await fails(files.resolve(`${root}/${'x'.repeat(300)}`), 'name_too_long');
});

it('reads neither through a link nor from a pipe', async () => {
  const root = scratch({ file: 'text', link: { link: 'file' } });
  execFileSync('mkfifo', [`${root}/pipe`]);
  for (const name of ['link', 'pipe']) await fails(files.read(rawPath(`${root}/${name}`), 0, 4), 'io_error');
});

it.runIf(process.platform === 'linux')('keeps apart names that would read as the same text', async () => {
  const root = rawPath(scratch());
  const names = ['a\xe8', 'a\xe9', 'a\xef\xbf\xbd'];
  for (const name of names) fs.writeFileSync(Buffer.from(`${root}/${name}`, 'latin1'), '');
  await files.rename(`${root}/a\xe9`, `${root}/b\n\xff`);
  await files.purge(`${root}/a\xe8`);
  expect((await files.list(root)).map(({ name }) => name).sort()).toEqual([names[2], 'b\n\xff']);
});

it('replaces nothing on a volume that lacks the exclusive rename', async () => {
  const root = scratch({ a: 'a', b: 'b', 'box/c': 'c', 'empty/': null, dangling: { link: 'nowhere' } });
  const move = (from, to) => claimThenRename(rawPath(`${root}/${from}`), rawPath(`${root}/${to}`));
  for (const [from, to] of [
    ['a', 'b'],
    ['box', 'empty'],
    ['a', 'dangling'],
  ])
    await fails(move(from, to), 'EEXIST');
  await fails(move('box', 'box/inside'), 'EINVAL');
  await move('a', 'a2');
  await move('box', 'box2');
  expect(contentsOf(root)).toEqual(['a2', 'b', 'box2', 'box2/c', 'dangling', 'empty']);
  expect(['a2', 'b'].map((name) => fs.readFileSync(`${root}/${name}`, 'utf8'))).toEqual(['a', 'b']);
});

it.runIf(canMount)('tells volumes apart exactly where a rename fails', async () => {
  const root = scratch({ a: 1, 'pics/': null, shortcut: { link: 'My Disk' } });
  const at = (name) => rawPath(`${root}/${name}`);
  mountTmpfs(`${root}/My Disk`, { size: '1m' });
  bindMount(`${root}/pics`, `${root}/mirror`);
  fs.mkdirSync(`${root}/My Disk/box`);
  const [own, disk, mirror] = await Promise.all(
    ['a', 'shortcut/box', 'mirror'].map((name) => files.volume(at(name))),
  );
  expect(disk).toMatchObject({ name: 'My Disk', totalBytes: 2 ** 20 });
  expect(new Set([own.id, disk.id, mirror.id]).size).toBe(3);
  expect([disk.spaceId === own.spaceId, mirror.spaceId === own.spaceId]).toEqual([false, true]);
  for (const to of ['My Disk/a', 'mirror/a']) await fails(files.rename(at('a'), at(to)), 'other_volume');
});

describe('a purge', () => {
  it('deletes links, and not what they lead to', async () => {
    const root = scratch({ 'keep/a': 1, 'item/link': { link: '../keep' }, link: { link: 'keep' } });
    for (const name of ['item', 'link']) await files.purge(rawPath(`${root}/${name}`));
    expect(contentsOf(root)).toEqual(['keep', 'keep/a']);
  });

  it('is not led away by a link that replaces a folder between two of its jobs', () => {
    const root = scratch({ 'keep/a': 1, 'item/sub': { link: '../keep' } });
    const job = { base: rawPath(root), inside: ['item', 'sub'], names: ['a'] };
    expect(purgeEntries(job, referenceLister()).deleted).toBe(0);
    expect(contentsOf(`${root}/keep`)).toEqual(['a']);
  });

  it('refuses a path that could name a folder above', async () => {
    const root = scratch({ 'outer/item/a': 1 });
    for (const ending of ['/..', '/.', '/', '\0x'])
      await fails(files.purge(rawPath(`${root}/outer/item${ending}`)), 'io_error');
    expect(contentsOf(root)).toHaveLength(3);
  });

  it('opens up read-only and closed folders in the item, but never the one that holds it', async () => {
    const root = scratch({ 'item/lib/a.go': 1, 'item/closed/in/b': 1, 'locked/c': 1 });
    const modes = {
      'item/lib': 0o555,
      'item/closed/in': 0o444,
      'item/closed': 0,
      item: 0o555,
      locked: 0o555,
    };
    for (const [name, mode] of Object.entries(modes)) fs.chmodSync(`${root}/${name}`, mode);
    await files.purge(rawPath(`${root}/item`));
    await fails(files.purge(rawPath(`${root}/locked/c`)), 'permission');
    expect(contentsOf(root)).toEqual(['locked', 'locked/c']);
  });

  it('deletes wide and very deep trees, and counts as it goes', async () => {
    const root = scratch({ 'item/wide/in/first': 1 });
    writeChain(`${root}/item`, 300);
    for (let number = 0; number < 4000; number++)
      fs.linkSync(`${root}/item/wide/in/first`, `${root}/item/wide/in/${number}`);
    const counts = [];
    await files.purge(rawPath(`${root}/item`), (count) => counts.push(count));
    expect([contentsOf(root), counts.at(-1)]).toEqual([[], 4301]);
    expect(counts.length).toBeGreaterThan(4);
  });

  it.runIf(canMount)('stops at a mount, of the same volume too, and deletes the rest', async () => {
    const root = scratch({ 'keep/a': 1, 'item/b': 1 });
    bindMount(`${root}/keep`, `${root}/item/mirror`);
    mountTmpfs(`${root}/item/disk`);
    fs.writeFileSync(`${root}/item/disk/c`, 'c');
    for (const name of ['item', 'item/mirror', 'item/disk'])
      await fails(files.purge(rawPath(`${root}/${name}`)), 'other_volume');
    expect(contentsOf(`${root}/item`)).toEqual(['disk', 'disk/c', 'mirror', 'mirror/a']);
  });
});
