import { joinPath, rawPath, type RawPath } from '../../model/path';
import { fileProblemOf, type FileProblem } from '../../model/problem';
import type { WalkProgress } from '../../model/scan-progress';
import type { ScanPorts } from '../ports';
import type { Entry } from '../ports/files';
import { Flag } from '../tree/flags';
import { tally } from '../tree/tally';
import { TOP, Tree } from '../tree/tree';

export interface WalkOptions {
  /** Folders that are left unread. */
  skipped?: ReadonlySet<RawPath>;
  signal?: AbortSignal;
  onProgress?(progress: WalkProgress): void;
}

export interface Walk {
  /** Tallied. The children of `TOP` are the roots, in the order given. */
  tree: Tree;
  /** What could not be read, and why. */
  problems: Map<number, FileProblem>;
}

const NO_ENTRY: Entry = {
  name: rawPath(''),
  kind: 'folder',
  sizeBytes: 0,
  lengthBytes: 0,
  modifiedSeconds: 0,
  modifiedNanos: 0,
  inode: 0n,
  links: 1,
};

/** Reads files or folders, with everything below them, into a tree. Stopping keeps what was read. */
export async function walk(
  roots: readonly RawPath[],
  { files }: ScanPorts,
  options: WalkOptions = {},
): Promise<Walk> {
  const tree = new Tree();
  const problems = new Map<number, FileProblem>();
  const unread: [number, RawPath][] = [];

  function addListing(folder: number, entries: Entry[], pathOf: (name: RawPath) => RawPath): void {
    tree.firstChild[folder] = tree.count;
    tree.childCount[folder] = entries.length;
    tree.flags[folder] &= ~Flag.Unread;
    for (const entry of entries) {
      const node = tree.add(folder, entry);
      if (!tree.isFolder(node) || tree.has(node, Flag.Mount | Flag.CloudOnly) || problems.has(node)) continue;
      if (!options.skipped?.has(pathOf(entry.name))) unread.push([node, pathOf(entry.name)]);
    }
  }

  const noteProblem = (node: number) => (error: unknown) => void problems.set(node, fileProblemOf(error));
  const rootEntries = roots.map(async (name, index) => ({
    ...((await files.stat(name).catch(noteProblem(index + 1))) ?? NO_ENTRY),
    name,
  }));
  addListing(tree.add(TOP, NO_ENTRY), await Promise.all(rootEntries), (name) => name);
  for (let next = unread.pop(); next && !options.signal?.aborted; next = unread.pop()) {
    const [folder, path] = next;
    const entries = await files.list(path).catch(noteProblem(folder));
    if (entries) addListing(folder, entries, (name) => joinPath(path, name));
  }
  tally(tree);
  return { tree, problems };
}
