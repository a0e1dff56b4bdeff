import type { PageRequest } from '../../model/page';
import type { Inventory } from '../inventory/inventory';
import { Flag } from '../tree/flags';
import { pageBySize } from './largest';
import { nameIndex, searchForm, type NameRun } from './name-index';

/**
 * The files and folders whose name holds every word of `text`, largest first. Blank text finds nothing but gets
 * the index ready, so a screen that asks as it opens has it before the first key.
 */
export function find(inventory: Inventory, text: string, request: PageRequest) {
  const { tree } = inventory;
  // People type "*.mov", "node_modules/" and quoted names, and mean the same as without.
  const words = searchForm(text)
    .split(/[\s*/"“”]+/)
    .filter(Boolean);
  const runs = nameIndex(tree);
  const nodes: number[] = [];
  for (const run of words.length > 0 ? runs : []) {
    const counts = wordCounts(run, words);
    for (let index = 0, node = run.firstRow; index < counts.length; index++, node++)
      if (counts[index] === words.length && !tree.has(node, Flag.Removed)) nodes.push(node);
  }
  return pageBySize(inventory, nodes, request);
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
