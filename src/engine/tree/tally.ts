import { inSteps } from '../pace';
import { DERIVED_FLAGS, Flag } from './flags';
import { sharedCounter } from './shared';
import type { Tree } from './tree';

const { Folder, Incomplete, Removed, Uncounted, Unsized } = Flag;
const NOT_SEEN_WHOLE = Flag.Unread | Flag.Mount | Flag.CloudOnly | Incomplete;

/** Makes every folder the sum of its children, leaving out the `removed` nodes. */
export function tally(tree: Tree, removed: Iterable<number> = []): void {
  Array.from(tallySteps(tree, removed));
}

/** `tally`, a step at a time. The tree must not be read before the last. */
export function* tallySteps(tree: Tree, removed: Iterable<number> = []): Generator<void> {
  const { count, flags } = tree;
  tree.fileCount = new Uint32Array(count);
  yield* inSteps(count, (from, to) => reset(tree, from, to));
  for (const item of removed) tree.visit(item, (node) => void (flags[node] |= Removed));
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

/** Goes backwards, so that a folder is whole before it is added to its parent. */
function addUp({ parent, flags, size, length, modified, fileCount }: Tree, from: number, to: number): void {
  for (let node = to - 1; node >= from; node--) {
    const own = flags[node];
    if (own & Removed) continue;
    const folder = parent[node];
    if (own & NOT_SEEN_WHOLE) {
      flags[node] |= Incomplete;
      flags[folder] |= Incomplete;
    }
    fileCount[folder] += fileCount[node];
    if (modified[node] > modified[folder]) modified[folder] = modified[node];
    if (own & Uncounted) continue;
    size[folder] += size[node];
    length[folder] += length[node];
  }
}
