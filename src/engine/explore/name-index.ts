import { remembered } from '../../model/basics';
import { TOP, type Tree } from '../tree/tree';

const ROWS_PER_RUN = 2048;
const SLASH = 0x2f;
const ACCENTS = /\p{Mn}(?<=\p{Diacritic})/gu;

/** What Unicode does not take apart, and the apostrophe that a phone's keyboard curls. */
const PLAIN: Record<string, string> = { Æ: 'AE', Đ: 'D', Ħ: 'H', Ł: 'L', Ø: 'O', Œ: 'OE', ẞ: 'SS', '’': "'" };
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** Text without its case and accents. It is in capitals, where "ß" meets "ss" and "ς" meets "σ". */
export function searchForm(text: string): string {
  const bare = text.normalize('NFKD').replace(ACCENTS, '').toUpperCase();
  return bare.replace(NOT_PLAIN, (letter) => PLAIN[letter]);
}

/** The names of the rows from `firstRow` on, in their search form, each ended by the slash at `ends[i]`. */
export interface NameRun {
  firstRow: number;
  text: string;
  ends: Uint32Array;
}

const decoder = new TextDecoder();
const indexes = new WeakMap<Tree, NameRun[]>();

/** All names as a few long strings, which the runtime folds and searches natively. Made on first use. */
export function nameIndex(tree: Tree): NameRun[] {
  return remembered(indexes, tree, () =>
    Array.from({ length: Math.ceil(tree.count / ROWS_PER_RUN) }, (_, run) =>
      runFrom(tree, run * ROWS_PER_RUN),
    ),
  );
}

function runFrom(tree: Tree, firstRow: number): NameRun {
  const { names, nameEnd, parent } = tree;
  const endRow = Math.min(firstRow + ROWS_PER_RUN, tree.count);
  const ends = new Uint32Array(endRow - firstRow);
  const bytes = new Uint8Array(tree.nameStart(endRow) - tree.nameStart(firstRow) + ends.length);
  let length = 0;
  for (let row = firstRow, at = tree.nameStart(row); row < endRow; row++) {
    const end = nameEnd[row];
    // A location is named by its whole path.
    if (row !== TOP && parent[row] === TOP) at = names.lastIndexOf(SLASH, end - 1) + 1;
    while (at < end) bytes[length++] = names[at++];
    ends[row - firstRow] = length;
    bytes[length++] = SLASH;
  }

  const decoded = decoder.decode(bytes.subarray(0, length));
  const isAscii = decoded.length === length;
  if (isAscii) return { firstRow, text: decoded.toUpperCase(), ends };
  const text = searchForm(decoded);
  for (let index = 0, end = -1; index < ends.length; index++) ends[index] = end = text.indexOf('/', end + 1);
  return { firstRow, text, ends };
}
