import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { openApp } from '../support/app';
import { bytesOnDisk, MB } from '../support/folder';
import { scanDisk } from './disk';

describe('categories', () => {
  it('follow a new threshold without a rescan, and a folder takes its largest', async () => {
    const app = await openApp({
      'films/a.mov': 12 * MB,
      'films/notes.txt': 8000,
      '.cache/viewer/b.mov': 12 * MB,
    });
    await app.scan();
    const categories = () =>
      ['films', 'films/notes.txt', '.cache/viewer/b.mov'].map((name) => app.record(name).category);
    expect(categories()).toEqual(['media', 'other', 'cache']);
    await app.api.settings.update({ largeThresholdBytes: 10 * MB });
    expect(categories()).toEqual(['large', 'other', 'cache']);
  });

  it('count extra copies as duplicates, except inside a finding', async () => {
    const names = ['copies/a.jpg', 'Documents/a.jpg', '.cache/viewer/a.jpg'];
    const content = Buffer.alloc(MB, 'a picture');
    const copies = Object.fromEntries(names.map((name) => [name, content]));
    const app = await openApp({ ...copies, 'first.jpg': { content, daysOld: 200 } });
    await app.scan();
    expect(names.map((name) => `${app.record(name).category} ${app.record(name).risk}`)).toEqual([
      'duplicate low',
      'duplicate high',
      'cache low',
    ]);
    expect((await app.api.findings.reclaimable()).bytes).toBe(
      bytesOnDisk(app.path('copies')) + bytesOnDisk(app.path('.cache')),
    );
  });

  it('add up on any tree, in which no finding holds another and no folder is safer than its contents', () => {
    const name = fc.constantFrom(
      'Library/Caches',
      '.cache',
      'cache',
      'node_modules',
      'Documents',
      '.npm/_cacache',
      'a',
      'b.app',
      '.Trash',
    );
    const path = fc.tuple(
      fc.constantFrom('one', 'two'),
      fc.array(name, { maxLength: 4 }),
      fc.constantFrom('package.json', 'x.png', 'y'),
    );
    const ranks = { low: 0, medium: 1, high: 2 };
    return fc.assert(
      fc.asyncProperty(fc.array(path, { minLength: 5, maxLength: 25 }), async (paths) => {
        const files = Object.fromEntries(paths.map((names) => [names.flat().join('/'), 5000]));
        const disk = await scanDisk({ ...files, 'one/': null, 'two/': null }, { locations: ['one', 'two'] });
        const { tree, categories } = disk.inventory;
        const expected = categories.rootSums.map((sums) =>
          Object.fromEntries(Object.keys(sums).map((key) => [key, 0])),
        );
        for (const file of Object.keys(files)) {
          const category = disk.finding(file)?.category ?? (file.endsWith('.png') ? 'media' : 'other');
          expected[file.startsWith('one') ? 0 : 1][category] += tree.size[disk.node(file)];
          expect(ranks[disk.risk(file.slice(0, 3)).risk]).toBeGreaterThanOrEqual(ranks[disk.risk(file).risk]);
        }
        expect(categories.rootSums).toEqual(expected);
        expect(
          disk.offered.filter((inner) => disk.offered.some((outer) => inner.startsWith(`${outer}/`))),
        ).toEqual([]);
      }),
      { numRuns: 30 },
    );
  });
});
