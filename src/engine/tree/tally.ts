import { DERIVED_FLAGS, Flag } from './flags';
import { markUncounted } from './shared';
import { TOP, type Tree } from './tree';

const NOT_SEEN_WHOLE = Flag.Unread | Flag.Mount | Flag.CloudOnly | Flag.Incomplete;

/** Makes every folder the sum of its children, leaving out the `removed` nodes. */
export function tally(tree: Tree, removed: Iterable<number> = []): void {
  const { count, parent, flags, size, length, modified } = tree;
  const fileCount = (tree.fileCount = new Uint32Array(count));
  for (let node = 0; node < count; node++) {
    flags[node] &= ~DERIVED_FLAGS;
    if (flags[node] & Flag.Folder) size[node] = length[node] = 0;
    else fileCount[node] = 1;
  }
  for (const item of removed) tree.visit(item, (node) => void (flags[node] |= Flag.Removed));
  markUncounted(tree);

  for (let node = count - 1; node > TOP; node--) {
    if (flags[node] & Flag.Removed) continue;
    const folder = parent[node];
    if (flags[node] & NOT_SEEN_WHOLE) {
      flags[node] |= Flag.Incomplete;
      flags[folder] |= Flag.Incomplete;
    }
    fileCount[folder] += fileCount[node];
    if (modified[node] > modified[folder]) modified[folder] = modified[node];
    if (flags[node] & Flag.Uncounted) continue;
    size[folder] += size[node];
    length[folder] += length[node];
  }
}
