import ignore from 'ignore';
import { groupBy, MB } from '../../model/basics';
import {
  ancestorsOf,
  foldPath,
  joinPath,
  parentPath,
  pathFromBytes,
  pathText,
  resolvePath,
  type RawPath,
} from '../../model/path';
import type { Pace } from '../pace';
import { Flag } from '../tree/flags';
import { TOP } from '../tree/tree';
import { readGitIndex } from './git-index';
import { isLack, type Lack } from './lookups';
import type { Search } from './search';

/** About half a million files, which is more than Chromium has. */
const INDEX_LIMIT = 64 * MB;
const PATHS_PER_STEP = 512;

const inside = (path: RawPath, folder: RawPath) => path.slice(joinPath(folder, '').length) as RawPath;

/** Every folder that holds a tracked path. Files are many, and are left out unless one is asked about. */
async function foldedPaths(paths: RawPath[], withFiles: boolean, pace: Pace): Promise<Set<string>> {
  const folded = new Set<string>();
  let lastFolder = '';
  function add(raw: RawPath): void {
    const folder = raw.slice(0, raw.lastIndexOf('/') + 1);
    if (withFiles || folder === raw) folded.add(foldPath(raw));
    if (folder !== lastFolder) for (const holder of ancestorsOf(foldPath(raw))) folded.add(holder);
    lastFolder = folder;
  }
  for (let from = 0; from < paths.length; from += PATHS_PER_STEP) {
    paths.slice(from, from + PATHS_PER_STEP).forEach(add);
    await pace();
  }
  return folded;
}

/** Answers for Git from its files. Git itself is never run: a repository's settings can start programs. */
export class Repositories {
  private readonly workTrees = new Map<number, RawPath[]>();

  constructor(private readonly search: Search) {}

  /** Those of `items` that Git tracks or that hold something tracked, or of which that cannot be told. */
  async tracked(items: readonly number[]): Promise<Set<number>> {
    const { tree, pace } = this.search;
    const memberships = [];
    for (const item of items) {
      for (const top of await this.around(tree.parent[item])) memberships.push({ top, item });
      await pace();
    }
    const tracked = new Set<number>();
    for (const [top, members] of groupBy(memberships, (membership) => membership.top)) {
      const paths = await this.trackedPaths(top);
      const withFiles = members.some(({ item }) => !tree.isFolder(item));
      const known = paths && (await foldedPaths(paths, withFiles, pace));
      for (const { item } of members) {
        const path = foldPath(inside(tree.path(item), top));
        const isSparse = ancestorsOf(path).some((folder) => known?.has(`${folder}/`));
        if (!known || known.has(path) || isSparse) tracked.add(item);
        await pace();
      }
    }
    return tracked;
  }

  /** Whether a `.gitignore` of its repository covers a folder. */
  async ignores(folder: number): Promise<boolean> {
    const { tree, lookups } = this.search;
    const [top] = await this.around(tree.parent[folder]);
    const path = tree.path(folder);
    for (const holder of top ? ancestorsOf(path).filter((above) => above.length >= top.length) : []) {
      const file = await lookups.text(joinPath(holder, '.gitignore'));
      if (isLack(file)) continue;
      const rules = ignore({ allowRelativePaths: true, ignoreCase: false }).add(file.text);
      const { ignored, unignored } = rules.test(`${pathText(inside(path, holder))}/`);
      if (ignored || unignored) return ignored;
    }
    return false;
  }

  /** The tops of the work trees that a folder is in, nearest first. */
  private async around(folder: number): Promise<RawPath[]> {
    const { tree } = this.search;
    const unknown = [];
    let at = folder;
    for (; at !== TOP && !this.workTrees.has(at); at = tree.parent[at]) unknown.push(at);
    let tops = this.workTrees.get(at) ?? (await this.aboveLocation(unknown[unknown.length - 1]));
    for (const node of unknown.reverse()) {
      // A folder that was not listed to its end may have a `.git` that the scan did not see.
      if (tree.has(node, Flag.Unread) || tree.child(node, '.git') !== undefined)
        tops = [tree.path(node), ...tops];
      this.workTrees.set(node, tops);
    }
    return tops;
  }

  /** A phone lets nothing above a granted folder be seen, so only a `.git` that is seen counts. */
  private async aboveLocation(location: number): Promise<RawPath[]> {
    const { tree, lookups } = this.search;
    const folders = ancestorsOf(tree.name(location));
    const entries = await Promise.all(folders.map((folder) => lookups.stat(joinPath(folder, '.git'))));
    return folders.filter((_, index) => !isLack(entries[index]));
  }

  private async trackedPaths(top: RawPath): Promise<RawPath[] | undefined> {
    const folder = await this.gitFolder(top);
    const paths = isLack(folder) ? folder : await this.readIndex(joinPath(folder.path, 'index'));
    // A repository has no index until something is added to it.
    return paths === 'missing' ? [] : paths === 'unknown' ? undefined : paths;
  }

  /** In a linked work tree or a submodule, `.git` is a file that says where the folder is. */
  private async gitFolder(top: RawPath): Promise<{ path: RawPath } | Lack> {
    const { lookups } = this.search;
    const dotGit = joinPath(top, '.git');
    const entry = await lookups.stat(dotGit);
    if (isLack(entry)) return entry;
    if (entry.kind === 'folder') return { path: dotGit };
    const bytes = entry.kind === 'file' ? await lookups.head(dotGit) : 'unknown';
    const named = isLack(bytes)
      ? '.git'
      : (/^gitdir: (.+)/.exec(pathFromBytes(bytes.subarray(0, 4096)))?.[1] ?? '.git');
    const path = named.startsWith('/') ? (named as RawPath) : resolvePath(top, named);
    return isLack(await lookups.stat(joinPath(path, 'HEAD'))) ? 'unknown' : { path };
  }

  private async readIndex(file: RawPath, mayBeSplit = true): Promise<RawPath[] | Lack> {
    const bytes = await this.search.lookups.bytes(file, INDEX_LIMIT);
    if (isLack(bytes)) return bytes;
    const index = await readGitIndex(bytes, this.search.pace);
    if (!index?.sharedIndex) return index?.paths ?? 'unknown';
    const rest = mayBeSplit
      ? await this.readIndex(joinPath(parentPath(file), index.sharedIndex), false)
      : 'unknown';
    return isLack(rest) ? 'unknown' : index.paths.concat(rest);
  }
}
