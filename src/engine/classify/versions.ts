import {
  baseName,
  isWithin,
  joinPath,
  parentPath,
  pathText,
  rawPath,
  resolvePath,
  type RawPath,
} from '../../model/path';
import { isLack } from './lookups';
import type { Search } from './search';
import type { Candidate } from './survey';

const VERSION = /\d+([.-]\d+)+|\d+(?=\D*$)/;
const WORD = /[\w.*+/-]+/g;
/** What version managers call the newest version that is installed. */
const NEWEST = ['node', 'stable', 'latest', 'lts'];
const ALIAS_DEPTH = 4;

/** Whether an item is the default or the active version of its tool. One that may be counts as one that is. */
export async function isKeptVersion(
  search: Search,
  { node, anchor, profile: { keeps } }: Candidate,
): Promise<boolean> {
  if (!keeps) return false;
  const { tree, lookups, ports } = search;
  const { variables } = ports.device;
  const home = anchor?.prefix === '~' ? anchor.path : ports.device.home;
  const path = tree.path(node);
  if (keeps.newest && isNewest(search, node)) return true;
  if (variables.PATH?.split(':').some((folder) => isWithin(rawPath(folder), path))) return true;

  for (const link of keeps.linkedFrom ?? []) {
    const target = await lookups.target(resolvePath(path, link));
    if (isLack(target) ? target === 'unknown' : isWithin(target.path, path)) return true;
  }
  for (const file of keeps.namedIn ?? []) {
    const start = file.startsWith('~') ? home : path;
    const words = start ? await wordsIn(search, resolvePath(start, file.replace('~', '.')), ALIAS_DEPTH) : [];
    if (!words || words.some((word) => namesVersion(word, pathText(baseName(path))))) return true;
    if (words.some((word) => NEWEST.includes(word)) && isNewest(search, node)) return true;
  }
  return false;
}

/** A file of one word may name another beside it, as nvm's `default` names `lts/*`. */
async function wordsIn(
  search: Search,
  file: RawPath,
  depth: number,
  folder = parentPath(file),
): Promise<string[] | undefined> {
  const answer = await search.lookups.text(file);
  if (isLack(answer)) return answer === 'missing' ? [] : undefined;
  const words: string[] = answer.text.match(WORD) ?? [];
  if (words.length !== 1 || depth === 0) return words;
  return words.concat((await wordsIn(search, joinPath(folder, words[0]), depth - 1, folder)) ?? []);
}

/** `20` names `v20.11.0`, and `stable` names `stable-aarch64-apple-darwin`. */
function namesVersion(word: string, name: string): boolean {
  const [start, whole] = [word, name].map((text) => text.replace(/^v(?=\d)/, ''));
  return whole.startsWith(start) && /^($|[.-])/.test(whole.slice(start.length));
}

function parseVersion(name: string): { series: string; numbers: number[] } {
  const match = VERSION.exec(name);
  return { series: name.slice(0, match?.index), numbers: match?.[0].split(/[.-]/).map(Number) ?? [] };
}

/** Among the items beside it whose names are the same up to the version, such as one IDE's or one model's. */
function isNewest({ tree }: Search, node: number): boolean {
  const own = parseVersion(tree.name(node));
  return tree.children(tree.parent[node]).every((sibling) => {
    const { series, numbers } = parseVersion(tree.name(sibling));
    const at = numbers.findIndex((number, index) => number !== own.numbers[index]);
    const isPeer = series === own.series && tree.isFolder(sibling) === tree.isFolder(node);
    return !isPeer || at < 0 || numbers[at] < (own.numbers[at] ?? -1);
  });
}
