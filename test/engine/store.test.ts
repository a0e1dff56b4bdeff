import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { openStore } from '../../src/engine/store/store';
import { openDatabase } from '../../src/platform/desktop/database';
import { scratch } from '../support/app';

/** Real SQLite, which refuses to commit while `disk.isFull`. */
function databaseOn(folder, disk) {
  const database = openDatabase(folder);
  const isRefused = (sql) => disk.isFull && /^(COMMIT|CREATE)/.test(sql);
  return {
    ...database,
    query: (sql, values) =>
      isRefused(sql) ? Promise.reject(new Error('full')) : database.query(sql, values),
  };
}

test('records survive any mix of writes, a disk that is full at times, and restarts', async () => {
  const steps = fc.record({
    action: fc.constantFrom('put', 'put', 'remove', 'restart'),
    id: fc.constantFrom('a', 'b', 'c/d'),
    path: fc.string({ unit: 'binary' }),
    isFull: fc.boolean(),
    isAwaited: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(steps, { maxLength: 20, size: 'max' }), async (script) => {
    const folder = scratch();
    const disk = { isFull: true };
    const expected = new Map();
    let store = await openStore(databaseOn(folder, disk));
    for (const { action, id, path, isFull, isAwaited } of [...script, { action: 'restart' }]) {
      disk.isFull = isFull && action !== 'restart';
      if (action === 'restart') {
        await store.close();
        store = await openStore(databaseOn(folder, disk));
      } else {
        const rule = { id, kind: 'keep', path };
        const write = action === 'put' ? store.pathRules.put(rule) : store.pathRules.remove(id);
        if (action === 'put') expected.set(id, rule);
        else expected.delete(id);
        if (isAwaited) await write;
      }
      expect(new Set(store.pathRules.all())).toEqual(new Set(expected.values()));
    }
    await store.close();
  });
  await fc.assert(property, { numRuns: 25 });
});

test('a part of several chunks comes back whole, and is saved once there is room', async () => {
  const folder = scratch();
  const disk = { isFull: true };
  const bytes = randomBytes(2_500_000);
  const first = await openStore(databaseOn(folder, disk));
  await first.chunks.write('one', 'names', bytes);
  expect(first.hasUnsaved()).toBe(true);
  disk.isFull = false;
  await first.close();

  const second = await openStore(databaseOn(folder, disk));
  expect(bytes.equals(await second.chunks.read('one', 'names'))).toBe(true);
  await second.chunks.keepOnly(() => false);
  expect(await second.chunks.read('one', 'names')).toBeUndefined();
  await second.close();
});

test('a record that breaks its schema is not stored', async () => {
  const store = await openStore(openDatabase(scratch()));
  expect(() => store.pathRules.put({ id: 'a', kind: 'other', path: '/' })).toThrow('Invalid type');
  expect(store.pathRules.all()).toEqual([]);
  await store.close();
});

test('data from a newer version is refused', async () => {
  const database = openDatabase(scratch());
  await database.query('PRAGMA user_version = 99');
  await expect(openStore(database)).rejects.toMatchObject({ code: 'newer_data' });
  await database.close();
});
