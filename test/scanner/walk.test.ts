import { describe, expect, it } from 'vitest';
import { LISTED_HOME, listedHome } from '../../bench/harness/developer-home';
import { systemClock } from '../../src/engine/ports/clock';
import { walk } from '../../src/engine/scan/walk';
import { fingerprint } from '../../src/engine/tree/fingerprint';
import { bytesFreed } from '../../src/engine/tree/shared';
import { tally } from '../../src/engine/tree/tally';
import { TOP } from '../../src/engine/tree/tree';
import { rawPath } from '../../src/model/path';
import { bulkReader } from '../../src/platform/desktop/readers/bulk-reader';
import { referenceLister } from '../../src/platform/desktop/readers/reference-lister';
import { scratch } from '../support/app';
import { manualClock } from '../support/clock';
import { bytesOnDisk } from '../support/folder';
import { files, readerOn, walkFolder } from './trees';

const ports = { files, folderReader: bulkReader(), clock: systemClock, device: { platform: 'linux' } };
const grid = (folders, each) =>
  Object.fromEntries(
    Array.from({ length: folders * each }, (_, index) => [`${index % folders}/in/${index}`, '']),
  );

it('takes files, folders and missing paths as roots, and sees each as a walk of their parent does', async () => {
  const root = rawPath(scratch({ 'box/in/a': 5000, file: 7000, link: { link: 'box' } }));
  const paths = ['file', 'gone', 'box', 'link'].map((name) => `${root}/${name}`);
  const [whole, { tree, problems }] = await Promise.all([walk([root], ports), walk(paths, ports)]);
  const [file, gone, ...others] = tree.children(TOP);
  expect(tree.children(TOP).map((node) => tree.path(node))).toEqual(paths);
  expect([...problems]).toEqual([[gone, 'missing']]);
  for (const node of [file, ...others]) {
    expect(fingerprint(tree, node)).toBe(fingerprint(whole.tree, whole.tree.find(tree.path(node))));
  }
});

describe('hard links', () => {
  it('count under their first path, and free their bytes only with their last name', async () => {
    const root = scratch({ 'z/a': 9000, 'b/deep/a': { hardLink: 'z/a' }, 'b-2': { hardLink: 'z/a' } });
    const { tree } = await walk([rawPath(root)], ports);
    const size = bytesOnDisk(root);
    const [b, other, z] = ['b', 'b-2', 'z'].map((name) => tree.find(rawPath(`${root}/${name}`)));
    expect([b, other, z].map((node) => tree.bytes(node))).toEqual([size, 0, 0]);
    expect([bytesFreed(tree, [b, z]), bytesFreed(tree, [z, other, b])]).toEqual([
      [0, 0],
      [0, 0, size],
    ]);
    tally(tree, [b, other]);
    expect([tree.size[TOP], bytesFreed(tree, [z])]).toEqual([size, [size]]);
  });

  it('free nothing while a name is left outside the scan', async () => {
    const root = scratch({ 'in/a': 9000, out: { hardLink: 'in/a' } });
    const { tree } = await walk([rawPath(`${root}/in`)], ports);
    expect(bytesFreed(tree, tree.children(TOP))).toEqual([0]);
  });

  it('on two volumes are not the same file, though their inodes are equal', async () => {
    const root = scratch({ a: 9000, b: 9000 });
    const list = async (path) =>
      (await files.list(path)).map((entry, device) => ({ ...entry, inode: 5n, links: 2, device }));
    expect((await walkFolder(root, { files: { ...files, list } })).nodes[''].bytes).toBe(bytesOnDisk(root));
  });
});

it('is near half when half the files are sized, and exact at the end', async () => {
  const steps = [];
  const listed = { ...ports, files: listedHome(100_000), folderReader: undefined, clock: manualClock() };
  const { tree } = await walk([LISTED_HOME], listed, { onProgress: (step) => steps.push(step) });
  const total = tree.fileCount[TOP];
  const firstHalf = steps.filter(({ filesSized }) => filesSized <= total / 2);
  const highest = Math.max(...firstHalf.map(({ filesSized, filesTotal }) => filesSized / filesTotal));
  expect(Math.abs(highest - 0.5)).toBeLessThan(0.2);
  expect(firstHalf.every(({ isEstimate }) => isEstimate)).toBe(true);
  expect(steps.at(-1)).toMatchObject({ filesSized: total, filesTotal: total, isEstimate: false });
});

describe('a stop', () => {
  it('does not wait for a read that never answers, and keeps the rest', async () => {
    const stopper = new AbortController();
    const list = (path) => (path.endsWith('/stuck') ? new Promise(() => {}) : files.list(path));
    const { nodes } = await walkFolder(
      scratch({ a: 1, 'box/b': 1, 'stuck/c': 1 }),
      { files: { ...files, list } },
      { signal: stopper.signal, onProgress: ({ filesSized }) => filesSized === 2 && stopper.abort() },
    );
    expect(nodes).toMatchObject({
      '': { files: 2 },
      box: { flags: 'Folder' },
      stuck: { flags: 'Folder Unread Incomplete' },
    });
  });

  it('marks a folder whose entries were not all sized', async () => {
    const stopper = new AbortController();
    const { nodes } = await walkFolder(
      `${scratch(grid(1, 20))}/0/in`,
      { folderReader: readerOn(referenceLister, 5) },
      { signal: stopper.signal, onProgress: ({ filesSized }) => filesSized > 0 && stopper.abort() },
    );
    expect(nodes['']).toMatchObject({ files: 5, flags: 'Folder Unread Incomplete' });
    expect(Object.keys(nodes)).toHaveLength(6);
  });

  it('before the start leaves each root unread', async () => {
    const { nodes } = await walkFolder(scratch({ a: 1 }), {}, { signal: AbortSignal.abort() });
    expect(nodes).toMatchObject({ '': { files: 0, flags: 'Folder Unread Incomplete' } });
  });
});

it('ends with its own problem past the largest tree', async () => {
  const { tree, problems } = await walkFolder(scratch(grid(20, 5)), {}, { maxNodes: 60 });
  expect(problems).toEqual({ '': 'too_large' });
  expect(tree.count).toBeLessThan(90);
});

it('lets other work in when listings come without a wait', async () => {
  const root = scratch({ a: 1, 'box/': null });
  const entries = await files.list(rawPath(root));
  const clock = manualClock();
  let [listed, listedAtTurn] = [0, undefined];
  const list = async () => {
    if (listed === 0) setImmediate(() => (listedAtTurn = listed));
    clock.advance(5);
    return ++listed < 50 ? entries : [];
  };
  await walkFolder(root, { files: { ...files, list }, clock });
  expect(listedAtTurn).toBeLessThan(10);
});

describe('on a Mac', () => {
  const home = () =>
    scratch({
      'code/a': 1,
      'Desktop/b': 1,
      'Documents/c': 1,
      'Library/Calendars/d': 1,
      'Library/Group Containers/one/e': 1,
      'Pictures/Album.photoslibrary/f': 1,
    });
  async function walkHome(root, isGranted) {
    const opened = [];
    const lister = referenceLister();
    const list = (folder, ...rest) => {
      opened.push(folder.path.slice(rawPath(root).length + 1));
      lister.list(folder, ...rest);
    };
    const device = {
      platform: 'macos',
      home: rawPath(root),
      fullDiskAccess: { isGranted: async () => isGranted },
    };
    return {
      opened,
      ...(await walkFolder(root, { device, folderReader: readerOn(() => ({ ...lister, list }), 100) })),
    };
  }

  it('without Full Disk Access, raises the prompts first and opens no guarded folder', async () => {
    const { opened, problems } = await walkHome(home(), false);
    expect(opened.slice(0, 3)).toEqual(['Desktop', 'Documents', '']);
    expect(new Set(opened)).toEqual(new Set(['', 'code', 'Desktop', 'Documents', 'Library', 'Pictures']));
    expect(problems).toEqual({
      'Library/Calendars': 'sandbox',
      'Library/Group Containers': 'sandbox',
      'Pictures/Album.photoslibrary': 'sandbox',
    });
  });

  it('with it, reads everything', async () => {
    const { nodes, problems } = await walkHome(home(), true);
    expect([nodes[''].files, problems]).toEqual([6, {}]);
  });
});
