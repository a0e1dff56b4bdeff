import * as v from 'valibot';

export const Id = v.pipe(v.string(), v.nonEmpty(), v.maxLength(200));
export const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const Bytes = v.pipe(v.number(), v.integer(), v.minValue(0));
export const DateTime = v.pipe(v.string(), v.isoTimestamp());

/** Units are decimal, as in Finder. */
export const MB = 1_000_000;
export const GB = 1000 * MB;
export const DAY_MS = 86_400_000;

export function dateTime(milliseconds: number): string {
  return new Date(milliseconds).toISOString();
}

export function sum<Item>(items: Iterable<Item>, amountOf: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += amountOf(item);
  return total;
}

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

interface Memory<Key, Value> {
  has(key: Key): boolean;
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** What a `Map` or a `WeakMap` has for `key`. The first time, that is made and put there. */
export function remembered<Key, Value>(
  memory: Memory<Key, Value>,
  key: Key,
  make: (key: Key) => NoInfer<Value>,
): Value {
  if (!memory.has(key)) memory.set(key, make(key));
  return memory.get(key) as Value;
}
