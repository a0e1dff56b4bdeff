import { sum } from '../../model/basics';
import { SHARED_ROW } from './columns';
import { Flag } from './flags';
import { mix } from './stamp';
import type { Tree } from './tree';

/**
 * Counts each shared file once, under the first of its paths, so that every scan picks the same name.
 * Give the result every row of `shared`, in runs of any length. A storage is numbered by its first row.
 */
export function sharedCounter(tree: Tree): (from: number, to: number) => void {
  const { shared, sharedCount, flags } = tree;
  const storageOf = (tree.storage = new Uint32Array(sharedCount && tree.count));
  const namesLeft = (tree.namesLeft = new Uint32Array(sharedCount));
  const namesSeen = new Uint32Array(sharedCount);
  const counted = new Uint32Array(sharedCount);
  const firstRowWithId = idTable(tree);

  return (from, to) => {
    for (let row = from; row < to; row++) {
      const node = shared[row * SHARED_ROW];
      const storage = (storageOf[node] = firstRowWithId(row));
      // A clone does not know how many others there are, so each one that is seen adds a name.
      const links = shared[storage * SHARED_ROW + 3];
      if (storage === row) namesLeft[storage] = links;
      if (++namesSeen[storage] > links) namesLeft[storage]++;

      const rival = counted[storage];
      if (flags[node] & Flag.Removed) namesLeft[storage]--;
      else if (rival && comesFirst(tree, rival, node)) flags[node] |= Flag.Uncounted;
      else {
        if (rival) flags[rival] |= Flag.Uncounted;
        counted[storage] = node;
      }
    }
  };
}

/** An open hash table, since a `Map` would need a string for each 64-bit id and stops at 16 million. */
function idTable({ shared, sharedCount }: Tree): (row: number) => number {
  const slots = new Uint32Array(2 ** (33 - Math.clz32(sharedCount)));
  const mask = slots.length - 1;
  return (row) => {
    const low = shared[row * SHARED_ROW + 1];
    const high = shared[row * SHARED_ROW + 2];
    for (let slot = mix(mix(1, low), high) & mask; ; slot = (slot + 1) & mask) {
      const other = (slots[slot] ||= row + 1) - 1;
      if (shared[other * SHARED_ROW + 1] === low && shared[other * SHARED_ROW + 2] === high) return other;
    }
  };
}

/** Compares the paths of two nodes, name by name. Neither may lie inside the other. */
export function comesFirst(tree: Tree, node: number, other: number): boolean {
  const { parent, names, nameEnd } = tree;
  let a = node;
  let b = other;
  while (parent[a] !== parent[b]) {
    if (parent[a] > parent[b]) a = parent[a];
    else b = parent[b];
  }
  for (let i = tree.nameStart(a), j = tree.nameStart(b); j < nameEnd[b]; i++, j++) {
    if (i === nameEnd[a]) return true;
    if (names[i] !== names[j]) return names[i] < names[j];
  }
  return false;
}

/**
 * What removing `items` together frees, item by item. None may lie inside another.
 * A shared file counts only if the items take the last of its names.
 */
export function bytesFreed(tree: Tree, items: readonly number[]): number[] {
  const { storage, namesLeft, size } = tree;
  if (tree.sharedCount === 0) return items.map((item) => size[item]);
  const namesTaken = new Map<number, number>();
  const tallies = items.map((item) => {
    const counted: number[] = [];
    let bytes = 0;
    tree.visit(item, (node) => {
      if (tree.has(node, Flag.Shared)) {
        namesTaken.set(storage[node], (namesTaken.get(storage[node]) ?? 0) + 1);
        if (!tree.has(node, Flag.Uncounted)) counted.push(node);
      } else if (!tree.isFolder(node)) bytes += size[node];
    });
    return { bytes, counted };
  });
  const freedBy = (node: number) =>
    namesTaken.get(storage[node]) === namesLeft[storage[node]] ? size[node] : 0;
  return tallies.map(({ bytes, counted }) => bytes + sum(counted, freedBy));
}
