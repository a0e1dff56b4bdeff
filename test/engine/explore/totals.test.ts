import { rmSync } from 'node:fs';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sum } from '../../../src/model/basics';
import { openApp } from '../../support/app';
import { bytesOnDisk, writeFiles } from '../../support/folder';

const LARGE_BYTES = 100_000;

const path = fc
  .tuple(
    fc.array(fc.constantFrom('a', 'b', 'Library/Caches', 'node_modules', '.npm/_cacache'), { maxLength: 3 }),
    fc.constantFrom('x.bin', 'y.bin', 'z.jpg', 'é.mov', 'package.json'),
  )
  .map(([folders, name]) => [...folders, name].join('/'));
const files = fc.dictionary(path, fc.constantFrom(0, 1, 5000, 5000, 120_000, 4_000_000), { maxKeys: 25 });
const picks = fc.array(fc.nat(), { maxLength: 3 });

const bytes = (items) => sum(items, (item) => item.sizeBytes);

async function allPages(query, input, cursor = 0) {
  const page = await query({ ...input, cursor, limit: 2 });
  const later = page.nextCursor === null ? [] : (await allPages(query, input, page.nextCursor)).items;
  return { ...page, items: [...page.items, ...later] };
}

/** Holds a folder's header, map, legend and list against each other, and gives all the nodes below it. */
async function checkFolder({ explore }, folderId) {
  const { folder, groups, rest, categorySums } = await explore.map({ folderId });
  const { items, total } = await allPages(explore.children, { folderId });
  const below = [...items];
  for (const { id, isDir } of items) if (isDir) below.push(...(await checkFolder({ explore }, id)));
  const leaves = below.filter(({ isDir }) => !isDir);

  expect(items).toEqual([...items].sort((a, b) => b.sizeBytes - a.sizeBytes));
  expect([new Set(items.map(({ id }) => id)).size, groups.length + rest.count]).toEqual([total, total]);
  expect(items.slice(0, groups.length).map(({ id }) => id)).toEqual(groups.map(({ id }) => id));
  expect([bytes(items), bytes([...groups, rest])]).toEqual([folder.sizeBytes, folder.sizeBytes]);
  expect(folder.itemCount).toBe(leaves.length);
  for (const group of groups)
    if (group.isDir) expect(bytes([...group.tiles, group.rest])).toBe(group.sizeBytes);
  for (const [category, size] of Object.entries(categorySums))
    expect(size).toBe(bytes(leaves.filter((leaf) => leaf.category === category)));
  return below;
}

async function checkEverything({ api, path }) {
  const map = await api.explore.map({});
  const nodes = await checkFolder(api, map.folder.id);
  expect(map.folder.sizeBytes).toBe(bytesOnDisk(path('disk')));
  expect(await api.overview.current()).toMatchObject({
    categorySums: map.categorySums,
    snapshot: { totalBytes: map.folder.sizeBytes, fileCount: map.folder.itemCount },
  });

  const large = nodes.filter(({ isDir, sizeBytes }) => !isDir && sizeBytes >= LARGE_BYTES);
  const { items, total, totalBytes, hidden } = await allPages(api.explore.largeFiles, { kind: 'other' });
  expect([total, totalBytes]).toEqual([items.length, bytes(items)]);
  expect([total + hidden.count, totalBytes + hidden.sizeBytes]).toEqual([large.length, bytes(large)]);
  return nodes;
}

it('keeps folder totals, category sums and header counts in agreement, before and after removals', async () => {
  const app = await openApp();
  await fc.assert(
    fc.asyncProperty(files, picks, picks, async (sizes, linked, removed) => {
      const names = Object.keys(sizes);
      const links = names.length
        ? linked.map((pick, at) => [`b/link${at}`, { hardLink: names[pick % names.length] }])
        : [];
      rmSync(app.path('disk'), { recursive: true, force: true });
      writeFiles(app.path('disk'), { 'empty/': null, ...sizes, ...Object.fromEntries(links) });
      await app.scan('disk');
      await app.engine.snapshots.edit((inventory) => (inventory.largeThresholdBytes = LARGE_BYTES));

      let nodes = await checkEverything(app);
      for (const pick of removed) {
        const node = nodes[pick % nodes.length];
        if (!node) break;
        rmSync(node.path, { recursive: true });
        await app.engine.snapshots.edit((inventory) => inventory.removed.add(inventory.nodeOf(node.id)));
        nodes = await checkEverything(app);
      }
    }),
    { seed: 2, numRuns: 25 },
  );
}, 60_000);
