import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { describe, expect, it } from 'vitest';
import { rawPath } from '../../src/model/path';
import { bulkReader } from '../../src/platform/desktop/readers/bulk-reader';
import { chooseLister } from '../../src/platform/desktop/readers/choose-lister';
import { linuxLister } from '../../src/platform/desktop/readers/linux-lister';
import { macCalls, macLister } from '../../src/platform/desktop/readers/mac-lister';
import { referenceLister } from '../../src/platform/desktop/readers/reference-lister';
import { ownThreads } from '../../src/platform/desktop/workers/own-threads';
import { WorkerPool } from '../../src/platform/desktop/workers/pool';
import { scratch } from '../support/app';
import { bytesOnDisk } from '../support/folder';
import { bindMount, canMount, canMountDead, mountDead, mountTmpfs } from '../support/mounts';
import { macKernel } from './mac-kernel';
import { readerOn, treeSteps, walkFolder, writeChain, writeTree } from './trees';

const fastLister = () => (process.platform === 'darwin' ? macLister(macCalls()) : linuxLister());
const fast = fastLister();
const readers = {
  workers: bulkReader(),
  'workers in this process': bulkReader(new WorkerPool(2, ownThreads)),
  'the fast lister': readerOn(() => fast),
  'the reference': readerOn(referenceLister),
  'files.list': undefined,
};

it('gives the same tree through every reader, with the totals of an independent count', async () => {
  const mac = macLister(macKernel());
  await fc.assert(
    fc.asyncProperty(treeSteps, async (steps) => {
      const root = scratch();
      const totals = writeTree(root, steps);
      const { nodes } = await walkFolder(root, { folderReader: readerOn(referenceLister, 1000) });
      expect(nodes['']).toMatchObject(totals);
      expect(Object.keys(nodes)).toHaveLength(steps.length + 1);
      for (const folderReader of [...Object.values(readers), readerOn(() => mac)]) {
        expect((await walkFolder(root, { folderReader })).nodes).toEqual(nodes);
      }
    }),
    { numRuns: 30 },
  );
});

describe.each(Object.entries(readers))('through %s', (_, folderReader) => {
  const read = (root, options) => walkFolder(root, { folderReader }, options);

  it('follows no link, and opens no pipe', async () => {
    const root = scratch({
      'box/a': 9000,
      'box/up': { link: '..' },
      self: { link: 'self' },
      '...': 1,
      '.a': 1,
    });
    execFileSync('mkfifo', [`${root}/pipe`]);
    expect((await read(root)).nodes).toMatchObject({
      '': { files: 6, bytes: bytesOnDisk(root) },
      'box/up': { flags: 'Link' },
      pipe: { flags: 'Special' },
    });
  });

  it('counts what a sparse file takes, and keeps its length apart', async () => {
    const root = scratch({ 'disk.raw': 1e6 });
    fs.truncateSync(`${root}/disk.raw`, 1e10);
    const { bytes, length } = (await read(root)).nodes[''];
    expect([Math.round(bytes / 1e6), length]).toEqual([1, 1e10]);
  });

  it('names a folder that cannot be listed or searched once, and never calls it empty', async () => {
    const root = scratch({ 'closed/a': 1, 'dark/a': 1, 'dark/b/c': 1, 'open/a': 1 });
    fs.chmodSync(`${root}/closed`, 0);
    fs.chmodSync(`${root}/dark`, 0o444);
    const { nodes, problems } = await read(root);
    expect(problems).toEqual({ closed: 'permission', dark: 'permission' });
    expect(nodes).toMatchObject({
      '': { files: 1, flags: 'Folder Incomplete' },
      dark: { flags: 'Folder Unread Incomplete' },
      open: { flags: 'Folder' },
    });
  });

  it('leaves a skipped folder unread, with no problem', async () => {
    const root = scratch({ 'a/skip/x': 1, 'a/skip too/y': 1 });
    const { nodes, problems } = await read(root, { skipped: new Set([rawPath(`${root}/a/skip`)]) });
    expect([nodes[''].files, nodes['a/skip'].flags, problems]).toEqual([1, 'Folder Unread Incomplete', {}]);
  });

  it.runIf(canMount)('stays on its volume, and out of a bind mount of the same one', async () => {
    const root = scratch({ 'pics/a': 9000 });
    mountTmpfs(`${root}/other`);
    fs.writeFileSync(`${root}/other/b`, 'b');
    bindMount(`${root}/pics`, `${root}/a mirror`);
    const mount = { flags: 'Folder Mount Unread Incomplete' };
    expect((await read(root)).nodes).toMatchObject({ '': { files: 1 }, other: mount, 'a mirror': mount });
  });
});

it.runIf(canMountDead).each(['workers', 'the reference'])(
  'skips a mount that never answers, through %s',
  async (name) => {
    const root = scratch({ a: 1 });
    mountDead(`${root}/remote`);
    expect((await walkFolder(root, { folderReader: readers[name] })).nodes).toMatchObject({
      '': { files: 1 },
      remote: { flags: 'Folder Mount Unread Incomplete' },
    });
  },
);

it('reads paths longer than the system takes', async () => {
  const root = scratch();
  writeChain(root, 300);
  expect((await walkFolder(root, { folderReader: readers.workers })).nodes['']).toMatchObject({
    files: 300,
    flags: 'Folder',
  });
});

it('shares one large folder among the workers', async () => {
  const root = scratch({ first: 9000, 'box/a': 1 });
  for (let number = 0; number < 7000; number++) fs.linkSync(`${root}/first`, `${root}/name-${number}`);
  const { nodes } = await walkFolder(root, { folderReader: readers.workers });
  expect(nodes).toMatchObject({ '': { files: 7002, bytes: bytesOnDisk(root) }, first: { flags: 'Shared' } });
});

it('leaves out what vanishes between the listing and the look at it', async () => {
  const root = scratch({ stays: 1, file: 1, 'folder/a': 1, 'swapped/a': 1 });
  const elsewhere = scratch({ secret: 1 });
  const size = (folder, batch, row) => {
    const name = batch.name(row);
    if (name === 'file') fs.rmSync(`${root}/file`);
    fast.size(folder, batch, row);
    if (name === 'folder' || name === 'swapped') fs.rmSync(`${root}/${name}`, { recursive: true });
    if (name === 'swapped') fs.symlinkSync(elsewhere, `${root}/swapped`);
  };
  const { list } = referenceLister();
  const { nodes, problems } = await walkFolder(root, { folderReader: readerOn(() => ({ list, size })) });
  expect([Object.keys(nodes), nodes[''].files, nodes[''].flags, problems]).toEqual([
    ['', 'stays'],
    1,
    'Folder',
    {},
  ]);
});

it('uses the reference if the fast lister is missing or wrong, and only then', () => {
  const sample = rawPath(scratch({ a: 5000, 'box/': null }));
  const missing = () => {
    throw new Error("Cannot find function 'statx' in shared library");
  };
  const size = (folder, batch, row) => {
    fast.size(folder, batch, row);
    batch.size[row] /= 2;
  };
  expect(chooseLister(missing, sample)).toBe(referenceLister);
  expect(chooseLister(() => ({ ...referenceLister(), size }), sample)).toBe(referenceLister);
  expect(chooseLister(fastLister, sample)).not.toBe(referenceLister);
});
