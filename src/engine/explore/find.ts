import type { PageRequest } from '../../model/page';
import type { Inventory } from '../inventory/inventory';
import { Flag } from '../tree/flags';
import type { Tree } from '../tree/tree';
import { pageBySize } from './largest';
import { nameIndex, searchForm, type NameRun } from './name-index';

/**
 * The files and folders whose name holds every word of `text`, largest first. Blank text finds nothing but gets
 * the index ready, so a screen that asks as it opens has it before the first key.
 */
export function find(inventory: Inventory, text: string, request: PageRequest) {
  // People type "*.mov", "node_modules/" and quoted names, and mean the same as without.
  const words = searchForm(text)
    .split(/[\s*/"“”]+/)
    .filter(Boolean);
  return pageBySize(inventory, nodesNamed(inventory.tree, words), request);
}

function nodesNamed(tree: Tree, words: readonly string[]): Uint32Array {
  const { count, flags } = tree;
  const runs = nameIndex(tree);
  const nodes = new Uint32Array(count);
  let found = 0;
  for (const run of words.length > 0 ? runs : []) {
    const counts = wordCounts(run, words);
    for (let index = 0, node = run.firstRow; index < counts.length; index++, node++)
      if (counts[index] === words.length && !(flags[node] & Flag.Removed)) nodes[found++] = node;
  }
  return nodes.subarray(0, found);
}

/** How many of the words each name holds. */
function wordCounts({ text, ends }: NameRun, words: readonly string[]): Uint16Array {
  const counts = new Uint16Array(ends.length);
  for (const word of words) {
    for (let index = 0, at = text.indexOf(word); at >= 0; at = text.indexOf(word, ends[index])) {
      while (ends[index] < at) index++;
      counts[index]++;
    }
  }
  return counts;
}
