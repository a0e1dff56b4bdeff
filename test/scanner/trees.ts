import fc from 'fast-check';
import fs from 'node:fs';
import { join } from 'node:path';
import { systemClock } from '../../src/engine/ports/clock';
import { walk } from '../../src/engine/scan/walk';
import { Flag } from '../../src/engine/tree/flags';
import { TOP } from '../../src/engine/tree/tree';
import { rawPath } from '../../src/model/path';
import { nodeFiles } from '../../src/platform/desktop/files/node-files';
import { listFolders, sizeEntries } from '../../src/platform/desktop/workers/read-tasks';

export const files = nodeFiles();

/** The workers' own tasks on this thread. A small budget splits even a small tree into many jobs. */
export function readerOn(lister, budget = 3) {
  return {
    jobsAtOnce: 3,
    rowsPerJob: budget,
    list: async (job) => structuredClone(listFolders(job, lister())),
    size: async (job) => structuredClone(sizeEntries(job, lister())),
  };
}

/** Walks one folder. `nodes` and `problems` go by the raw path below it. */
export async function walkFolder(root, ports = {}, options = {}) {
  const path = rawPath(root);
  const defaults = { files, clock: systemClock, device: { platform: 'linux' } };
  const { tree, problems } = await walk([path], { ...defaults, ...ports }, options);
  const relative = (node) => tree.path(node).slice(path.length + 1);
  const nodes = new Map();
  tree.visit(tree.children(TOP)[0], (node) => {
    nodes.set(relative(node), {
      bytes: tree.bytes(node),
      length: tree.length[node],
      files: tree.fileCount[node],
      modified: tree.modified[node],
      stamp: tree.stamp[node],
      flags: Object.keys(Flag)
        .filter((name) => tree.has(node, Flag[name]))
        .join(' '),
    });
  });
  return {
    tree,
    nodes: Object.fromEntries(nodes),
    problems: Object.fromEntries([...problems].map(([node, problem]) => [relative(node), problem])),
  };
}

/** Makes `root/name/name/…` with a file at each depth. It grows at the top, since its paths get too long to use. */
export function writeChain(root, depth, name = 'd'.repeat(40)) {
  const [top, next] = [join(root, name), join(root, 'next')];
  for (let level = 0; level < depth; level++) {
    fs.mkdirSync(next);
    fs.writeFileSync(join(next, 'file'), 'x');
    if (level > 0) fs.renameSync(top, join(next, name));
    fs.renameSync(next, top);
  }
  return top;
}

// A Mac's disk takes only valid text.
const nameEnding =
  process.platform === 'darwin'
    ? fc.constantFrom('', ' ', '\n', '写', '.x').map((text) => Buffer.from(text))
    : fc.uint8Array({ min: 1, maxLength: 12 }).map((bytes) => bytes.filter((byte) => byte !== 0x2f));

/** The steps that make a random tree. */
export const treeSteps = fc.array(
  fc.record({
    kind: fc.constantFrom('folder', 'folder', 'file', 'file', 'sparse', 'link', 'hardLink'),
    ending: nameEnding,
    parent: fc.nat(),
    amount: fc.nat(20_000),
    time: fc.date({ min: new Date('1960-01-01'), max: new Date('2200-01-01'), noInvalidDate: true }),
  }),
  { maxLength: 40, size: 'max' },
);

/** Gives the tree's totals, counted as it is written. */
export function writeTree(root, steps) {
  const folders = [Buffer.from(root)];
  const regular = [];
  const totals = { bytes: 0, files: 0 };
  steps.forEach(({ kind, ending, parent, amount, time }, index) => {
    const path = Buffer.concat([folders[parent % folders.length], Buffer.from(`/${index}-`), ending]);
    if (kind === 'folder') return fs.mkdirSync(folders[folders.push(path) - 1]);
    totals.files++;
    if (kind === 'hardLink' && regular.length > 0) return fs.linkSync(regular[amount % regular.length], path);
    if (kind === 'link') fs.symlinkSync(folders[amount % folders.length], path);
    else fs.writeFileSync(regular[regular.push(path) - 1], Buffer.alloc(amount, 1));
    if (kind === 'sparse') fs.truncateSync(path, 5e9 + amount);
    fs.lutimesSync(path, time, time);
    totals.bytes += fs.lstatSync(path).blocks * 512;
  });
  return totals;
}
