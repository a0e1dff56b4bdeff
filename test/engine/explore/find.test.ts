import fc from 'fast-check';
import { expect, it } from 'vitest';
import { find } from '../../../src/engine/explore/find';
import { Tree } from '../../../src/engine/tree/tree';
import { openApp } from '../../support/app';

/** The indexes of the names that are found. They need no disk, so they can be any bytes. */
function found(names, text) {
  const tree = new Tree();
  ['', '/', ...names].forEach((name, row) => tree.addName(row < 2 ? 0 : 1, Buffer.from(name)));
  const { items } = find({ tree, record: (row) => ({ row }) }, text, { cursor: 0, limit: names.length });
  return items.map(({ row }) => row - 2).sort((a, b) => a - b);
}

const holds = (name, word) => found([name], word).length === 1;

it.each([
  ['Café.pdf', 'CAFE'],
  ['Cafe\u0301.pdf', 'café'],
  ['cafe.pdf', 'café'],
  ['Straße.txt', 'STRASSE'],
  ['ΟΔΟΣ.txt', 'οδός'],
  ['Ёлка.png', 'елка'],
  ['İSTANBUL.jpg', 'istanbul'],
  ['Łódź.mov', 'lodz'],
  ['مُحَمَّد.pdf', 'محمد'],
  ['한국어.hwp'.normalize('NFD'), '국어'],
  ['ｶﾞｲﾄﾞ.pdf', 'ガイド'],
  ['年度报告.xlsx', '报告'],
  ['party 🎉.mov', '🎉'],
  ["Sam's notes", 'sam’s'],
])('finds %s by typing %s', (name, word) => expect(holds(name, word)).toBe(true));

it.each([
  ['party 🎉.mov', '🎊'],
  ['отчёт.pdf', 'otchet'],
  ['a-b', 'a.b'],
  ['café', '\u0301'],
])('does not find %s by typing %s', (name, word) => expect(holds(name, word)).toBe(false));

it('reads on past bytes that are not UTF-8', () => {
  const name = Buffer.from('caf\xE9menu\xFF\xF4\x90\x80\x80.txt', 'latin1');
  expect([holds(name, 'menu'), holds(name, '.txt'), holds(name, 'cafmenu')]).toEqual([true, true, false]);
});

it('agrees with a search through the names one by one', () => {
  const text = (minLength) =>
    fc.string({ unit: fc.constantFrom('a', 'A', 'á', 'b', 'Ж', 'ж', '語'), minLength });
  const fold = (name) => name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  const names = [...fc.sample(text(0), { seed: 1, numRuns: 3000 }), ...Array(3000).fill('ab')];
  const folded = names.map(fold);
  fc.assert(
    fc.property(text(1), (word) => {
      expect(found(names, word)).toEqual(folded.flatMap((name, at) => (name.includes(fold(word)) ? at : [])));
    }),
    { seed: 1, numRuns: 20 },
  );
});

it('lists the names that hold every word, largest first, and not what was removed', async () => {
  const app = await openApp({
    'Trips/Iceland 2019.mov': 90_000,
    'Trips/2019 iceland.txt': 10_000,
    'Trips/Iceland 2020.mov': 50_000,
  });
  await app.scan();
  const names = async (text) => (await app.api.explore.find({ text })).items.map(({ name }) => name);

  expect(await names(' iceland  2019 ')).toEqual(['Iceland 2019.mov', '2019 iceland.txt']);
  expect(await names('*.MOV')).toEqual(['Iceland 2019.mov', 'Iceland 2020.mov']);
  expect(await names('"trips"')).toEqual(['Trips']);
  expect([await names('home'), await names('msc-test'), await names(' ')]).toEqual([['home'], [], []]);

  await app.engine.snapshots.edit(({ removed }) => removed.add(app.node('Trips')));
  expect(await names('iceland')).toEqual([]);
});
