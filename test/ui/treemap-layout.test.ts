import fc from 'fast-check';
import { expect, it } from 'vitest';
import { layOut, neighbour } from '../../src/ui/disk-map/treemap-layout';

const NO_REST = { count: 0, sizeBytes: 0 };
const bySize = (a, b) => b.sizeBytes - a.sizeBytes;

function mapOf(folders) {
  const groups = folders.map((sizes, group) => ({
    id: `${group}`,
    sizeBytes: sizes.reduce((a, b) => a + b),
    tiles: sizes.map((sizeBytes, tile) => ({ id: `${group}.${tile}`, sizeBytes })).sort(bySize),
    rest: NO_REST,
  }));
  return { folder: { id: 'top' }, groups: groups.sort(bySize), rest: NO_REST };
}

const some = (item) => fc.array(item, { minLength: 1, maxLength: 6 });
const maps = some(some(fc.integer({ min: 10, max: 100 }))).map(mapOf);
const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

it('gives each folder its share of the map, and lets a tile lie on nothing but its own folder', () => {
  fc.assert(
    fc.property(maps, (map) => {
      const cells = layOut(map, 794, 594, 400);
      const total = map.groups.reduce((bytes, group) => bytes + group.sizeBytes, 0);
      for (const cell of cells.filter(({ folderId }) => folderId === 'top'))
        expect(((cell.width + 6) * (cell.height + 6)) / (800 * 600)).toBeCloseTo(cell.sizeBytes / total, 2);
      for (const cell of cells.filter(({ isGroup }) => !isGroup)) {
        const under = cells.filter((other) => other !== cell && overlap(cell, other)).map(({ key }) => key);
        expect(under).toEqual(cell.folderId === 'top' ? [] : [cell.folderId]);
      }
    }),
    { seed: 1 },
  );
});

it('leads by the arrow keys from a header into its folder, and across to the next', () => {
  const cells = layOut(mapOf([[30, 20], [40]]), 800, 600, 600);
  const from = (key, axis, step) =>
    neighbour(
      cells,
      cells.find((cell) => cell.key === key),
      axis,
      step,
    )?.key;
  expect([from('0', 'y', 1), from('0.0', 'y', 1), from('0.1', 'y', 1)]).toEqual(['0.0', '0.1', undefined]);
  expect([from('0', 'x', 1), from('0.1', 'x', 1), from('1.0', 'y', -1)]).toEqual(['1', '1.0', '1']);
});
