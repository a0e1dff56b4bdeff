import fs from 'node:fs';
import { constants } from 'node:os';
import { expect, it } from 'vitest';
import { bytesFreed } from '../../src/engine/tree/shared';
import { rawPath } from '../../src/model/path';
import { systemError } from '../../src/platform/desktop/files/errors';
import { apfsContainer } from '../../src/platform/desktop/files/volumes';
import { chooseLister } from '../../src/platform/desktop/readers/choose-lister';
import { macLister } from '../../src/platform/desktop/readers/mac-lister';
import { purgeEntries } from '../../src/platform/desktop/workers/purge-task';
import { scratch } from '../support/app';
import { bytesOnDisk } from '../support/folder';
import { macKernel } from './mac-kernel';
import { readerOn, walkFolder } from './trees';

const DATALESS = 0x40000000;
const walkMac = (root, kernel) => walkFolder(root, { folderReader: readerOn(() => macLister(kernel)) });

it('counts full clones once, and frees their bytes only with the last of them', async () => {
  const root = scratch({ a: 20_000, b: 20_000, edited: 20_000 });
  const size = bytesOnDisk(`${root}/a`);
  const { tree, nodes } = await walkMac(
    root,
    macKernel({ a: { cloneId: 7 }, b: { cloneId: 7 }, edited: { cloneId: 8 } }),
  );
  const [a, b] = ['a', 'b'].map((name) => tree.find(rawPath(`${root}/${name}`)));
  expect(nodes).toMatchObject({ '': { bytes: 2 * size }, a: { bytes: size }, b: { bytes: 0 } });
  expect([bytesFreed(tree, [a]), bytesFreed(tree, [a, b])]).toEqual([[0], [size, 0]]);
});

it('enters no dataless folder, mount point or automount trigger', async () => {
  const root = scratch({ 'far/a': 1, 'disk/a': 1, 'home/a': 1, 'movie.mov': 9000 });
  const { nodes, problems } = await walkMac(
    root,
    macKernel({
      far: { flags: DATALESS },
      disk: { mountStatus: 1 },
      home: { mountStatus: 2 },
      'movie.mov': { flags: DATALESS | 0x20, blocks: 0n },
    }),
  );
  expect(Object.keys(nodes).sort()).toEqual(['', 'disk', 'far', 'home', 'movie.mov']);
  expect(nodes).toMatchObject({
    far: { flags: 'Folder CloudOnly Unread Incomplete' },
    disk: { flags: 'Folder Mount Unread Incomplete' },
    home: { flags: 'Folder Mount Unread Incomplete' },
    'movie.mov': { flags: 'CloudOnly Incomplete', bytes: 0, length: 9000 },
  });
  expect(problems).toEqual({});
});

it('describes a firmlink by the folder that it leads to', async () => {
  const root = scratch({ 'Users/demo/a': 5000 });
  const { nodes } = await walkMac(root, macKernel({ Users: { inBulk: { flags: 0x800000, ino: 1n } } }));
  expect(nodes).toEqual((await walkFolder(root)).nodes);
});

it('gives a file from before 1970 the time and the stamp that a later look at it does', async () => {
  const root = scratch({ old: 1 });
  fs.utimesSync(`${root}/old`, new Date(-1500), new Date(-1500));
  expect((await walkMac(root, macKernel())).nodes).toEqual((await walkFolder(root)).nodes);
});

it('purges a folder that can be read but not searched', () => {
  const root = scratch({ 'item/dark/a': 1 });
  fs.chmodSync(`${root}/item/dark`, 0o444);
  purgeEntries({ base: rawPath(root), inside: [], names: ['item'] }, macLister(macKernel()));
  expect(fs.readdirSync(root)).toEqual([]);
});

it('reports an entry that fails by its name, and reads those around it', async () => {
  const root = scratch({ a: 1, 'vault/key': 1, locked: 1 });
  const { nodes, problems } = await walkMac(
    root,
    macKernel({ vault: { error: constants.errno.EPERM }, locked: { flags: 0x2 } }),
  );
  expect(problems).toEqual({ vault: 'sandbox' });
  expect(nodes).toMatchObject({ '': { files: 2 }, a: { flags: '' }, locked: { flags: 'Locked' } });
});

it('reads a volume that refuses questions about clones', async () => {
  const root = scratch({ 'box/a': 5000, b: { hardLink: 'box/a' } });
  expect((await walkMac(root, macKernel({}, { hasClones: false }))).nodes).toEqual(
    (await walkFolder(root)).nodes,
  );
});

it('reads a volume that has no bulk call', async () => {
  const root = scratch({ 'sample/a': 1, 'share/box/b': 5000 });
  const kernel = macKernel();
  const readMany = (folder, ...rest) => {
    if (folder.path.startsWith(rawPath(`${root}/share`))) throw systemError(constants.errno.ENOTSUP);
    return kernel.readMany(folder, ...rest);
  };
  const lister = chooseLister(() => macLister({ ...kernel, readMany }), rawPath(`${root}/sample`));
  expect((await walkFolder(root, { folderReader: readerOn(lister) })).nodes).toEqual(
    (await walkFolder(root)).nodes,
  );
});

it('knows which volumes share an APFS container', () => {
  const output = `/dev/disk3s1s1 on / (apfs, sealed, local, read-only, journaled)
devfs on /dev (devfs, local, nobrowse)
/dev/disk3s7 on /Volumes/Work (old) (apfs, local, journaled)
/dev/disk5s1 on /Volumes/Backup (apfs, local, nodev, nosuid, journaled)
/dev/disk6s1 on /Volumes/CARD (exfat, local, nodev, nosuid, noowners)`;
  const points = ['/', '/Volumes/Work (old)', '/Volumes/Backup', '/Volumes/CARD'];
  expect(points.map((point) => apfsContainer(output, point))).toEqual(['disk3', 'disk3', 'disk5', undefined]);
});
