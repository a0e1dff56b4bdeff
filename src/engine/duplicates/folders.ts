import { groupBy } from '../../model/basics';
import { digest } from '../digest';
import type { Pace } from '../pace';
import { NOT_REGULAR_FILE } from '../tree/flags';
import { mix } from '../tree/stamp';
import { TOP, type Tree } from '../tree/tree';
import type { Match } from './comparison';

interface FolderSearch {
  tree: Tree;
  pace: Pace;
  /** Once it is aborted, the result means nothing. */
  signal?: AbortSignal;
  /** Whether a folder could be removed as one item. */
  canFold(folder: number): boolean;
  compare(sets: number[][]): Promise<Match[]>;
}

/**
 * The folders that share several of `fileMatches`, and in which everything else matches too, by name and by
 * content. The other files are read only in folders whose names and lengths all agree.
 */
export async function matchFolders(search: FolderSearch, fileMatches: readonly Match[]): Promise<Match[]> {
  const { tree } = search;
  const hashes = new Map<number, string>();
  const note = ({ hash, nodes }: Match) => nodes.forEach((node) => hashes.set(node, hash));
  fileMatches.forEach(note);

  const suspects = sharingFolders(search, fileMatches);
  const shapes = await describe(search, suspects, (file) => hashes.get(file) ?? '');
  if (search.signal?.aborted) return [];
  const lookalikes = setsOf(suspects, (folder) => shapes.get(folder)).flat();
  const unread = everythingIn(tree, lookalikes).filter((node) => !tree.isFolder(node) && !hashes.has(node));
  const counterparts = setsOf(unread, (file) => `${shapes.get(tree.parent[file])}/${tree.name(file)}`);
  (await search.compare(counterparts)).forEach(note);

  const contents = await describe(search, lookalikes, (file) => hashes.get(file));
  const candidates = new Set(lookalikes);
  const innermostFirst = [...contents].filter(([folder]) => candidates.has(folder));
  return setsOf(innermostFirst, ([, hash]) => hash)
    .map((set) => {
      const [[first, hash]] = set;
      return { hash, nodes: set.map(([folder]) => folder), fileCount: tree.fileCount[first] };
    })
    .reverse();
}

function setsOf<Item>(items: Iterable<Item>, keyOf: (item: Item) => unknown): Item[][] {
  return [...groupBy(items, keyOf).values()].filter((set) => set.length > 1);
}

/** The folders with several matches in them, for which another has the same ones and as many files. */
function sharingFolders(search: FolderSearch, fileMatches: readonly Match[]): number[] {
  const { tree } = search;
  const held = new Map<number, { count: number; last: number; print: number }>();
  fileMatches.forEach(({ nodes }, index) => {
    for (const node of nodes) {
      for (let at = tree.parent[node]; at !== TOP && held.get(at)?.last !== index; at = tree.parent[at]) {
        const { count, print } = held.get(at) ?? { count: 0, print: tree.fileCount[at] };
        held.set(at, { count: count + 1, last: index, print: mix(print, index) });
      }
    }
  });
  const withSeveral = [...held].filter(([, { count }]) => count > 1);
  return setsOf(withSeveral, ([, { print }]) => print)
    .flatMap((set) => set.map(([folder]) => folder))
    .filter((folder) => search.canFold(folder));
}

function everythingIn(tree: Tree, folders: readonly number[]): number[] {
  const nodes = new Set<number>();
  for (const folder of folders) tree.visit(folder, (node) => !nodes.has(node) && Boolean(nodes.add(node)));
  return [...nodes];
}

/**
 * A hash of the names, lengths and file hashes in each folder at or below `folders`, innermost first.
 * A link, or a file without a hash, makes its folders like no other.
 */
async function describe(
  { tree, pace, signal }: FolderSearch,
  folders: readonly number[],
  hashOf: (file: number) => string | undefined,
): Promise<Map<number, string>> {
  const described = new Map<number, string>();
  const contentOf = (node: number) =>
    tree.has(node, NOT_REGULAR_FILE)
      ? (described.get(node) ?? node)
      : [tree.length[node], hashOf(node) ?? node];
  const inner = everythingIn(tree, folders).filter((node) => tree.isFolder(node));
  for (const folder of inner.sort((a, b) => b - a)) {
    if (signal?.aborted) break;
    const entries = tree.children(folder).map((node) => [tree.name(node), contentOf(node)] as const);
    described.set(folder, digest(entries.sort(([a], [b]) => (a < b ? -1 : 1))));
    await pace();
  }
  return described;
}
