import { inSteps, takeSteps, type Pace } from '../pace';
import { DERIVED_FLAGS, Flag } from './flags';
import { sharedCounter } from './shared';
import { Tree } from './tree';

const { Folder, Incomplete, Removed, Uncounted, Unsized } = Flag;
const NOT_SEEN_WHOLE = Flag.Unread | Flag.Mount | Flag.CloudOnly | Incomplete;

/** Makes every folder the sum of its children, leaving out the `removed` nodes. */
export function tally(tree: Tree, removed: Iterable<number> = []): void {
  Array.from(tallySteps(tree, removed));
}

/** The tree as it is without the `removed` nodes: itself, or a copy, so that it can be read meanwhile. */
export async function talliedWithout(tree: Tree, removed: ReadonlySet<number>, pace: Pace): Promise<Tree> {
  const { leftOut, flags, size, length } = tree;
  if (leftOut.length === removed.size && leftOut.every((item) => removed.has(item))) return tree;
  const copy = Object.assign(new Tree(), tree, {
    flags: flags.slice(),
    size: size.slice(),
    length: length.slice(),
  });
  await takeSteps(tallySteps(copy, removed), pace);
  return copy;
}

/** `tally`, a step at a time. The tree must not be read before the last. */
export function* tallySteps(tree: Tree, removed: Iterable<number> = []): Generator<void> {
  const { count, flags } = tree;
  tree.leftOut = [...removed];
  tree.fileCount = new Uint32Array(count);
  yield* inSteps(count, (from, to) => reset(tree, from, to));
  for (const item of tree.leftOut) flags[item] |= Removed;
  if (tree.leftOut.length > 0) yield* inSteps(count, (from, to) => removeContents(tree, from, to));
  yield* inSteps(tree.sharedCount, sharedCounter(tree));
  yield* inSteps(count - 1, (from, to) => addUp(tree, count - to, count - from));
}

function reset({ flags, size, length, fileCount }: Tree, from: number, to: number): void {
  for (let node = from; node < to; node++) {
    const own = flags[node] & ~DERIVED_FLAGS;
    flags[node] = own & Unsized ? own | Removed : own;
    if (own & Folder) size[node] = length[node] = 0;
    else fileCount[node] = 1;
  }
}

function removeContents({ parent, flags }: Tree, from: number, to: number): void {
  for (let node = from; node < to; node++) flags[node] |= flags[parent[node]] & Removed;
}

/** Goes backwards, so that a folder is whole before it is added to its parent. */
function addUp({ parent, flags, size, length, modified, fileCount }: Tree, from: number, to: number): void {
  for (let node = to - 1; node >= from;) {
    const folder = parent[node];
    let files = 0;
    let bytes = 0;
    let lengths = 0;
    let newest = modified[folder];
    for (; node >= from && parent[node] === folder; node--) {
      const own = flags[node];
      if (own & Removed) continue;
      if (own & NOT_SEEN_WHOLE) {
        flags[node] |= Incomplete;
        flags[folder] |= Incomplete;
      }
      files += fileCount[node];
      newest = Math.max(newest, modified[node]);
      if (own & Uncounted) continue;
      bytes += size[node];
      lengths += length[node];
    }
    fileCount[folder] += files;
    size[folder] += bytes;
    length[folder] += lengths;
    modified[folder] = newest;
  }
}
