import { sum } from '../../model/basics';
import type { RemovalPorts } from '../ports';
import { Flag } from '../tree/flags';
import { bytesFreed } from '../tree/shared';
import type { Tree } from '../tree/tree';

/**
 * What removing `items` together frees. A clone does not know of its twins outside the tree, so the disk is
 * asked, which is too slow for a scan. Its answer says nothing of clones that go together: each holds the other.
 */
export async function measureFreed(
  tree: Tree,
  items: readonly number[],
  { removability }: Pick<RemovalPorts, 'removability'>,
): Promise<number> {
  const atMost = sum(bytesFreed(tree, items), (bytes) => bytes);
  if (!removability?.privateBytes) return atMost;
  const files = loneClones(tree, items);
  const own = await removability.privateBytes(files.map((file) => tree.path(file))).catch(() => []);
  const held = files.map((file, index) => Math.max(0, tree.size[file] - (own[index] ?? Infinity)));
  return atMost - sum(held, (bytes) => bytes);
}

/** The shared files that count as freed although no other file with their contents goes. Hard links are one file. */
function loneClones(tree: Tree, items: readonly number[]): number[] {
  const { storage, namesLeft, stamp } = tree;
  const taken = new Map<number, { file: number; names: number; isAlone: boolean }>();
  for (const item of items) {
    tree.visit(item, (file) => {
      if (!tree.has(file, Flag.Shared)) return;
      const seen = taken.get(storage[file]) ?? { file, names: 0, isAlone: true };
      seen.names++;
      seen.isAlone &&= stamp[file] === stamp[seen.file];
      taken.set(storage[file], seen);
    });
  }
  return [...taken].flatMap(([id, { file, names, isAlone }]) =>
    isAlone && names === namesLeft[id] ? file : [],
  );
}
