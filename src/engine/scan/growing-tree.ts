import { pathBytes, type RawPath } from '../../model/path';
import type { FileProblem } from '../../model/problem';
import { toolAt } from '../../model/tool';
import type { Batch } from '../ports/folder-reader';
import { appendListings, copySizes } from '../tree/append';
import type { Rows } from '../tree/columns';
import { Flag, NOT_ENTERED } from '../tree/flags';
import { TOP, Tree } from '../tree/tree';
import { Frontier } from './frontier';

/** Entries of one folder that have only their names so far. */
export interface Run {
  from: number;
  to: number;
}

/** Since its parent was listed, it went away, or a file or a link took its place. */
const VANISHED: readonly FileProblem[] = ['missing', 'not_folder', 'link_loop'];
const MOST_GROWTH = 16;
const { Folder, Unread, Unsized } = Flag;

/** A walk's tree while it grows, and the work that is left on it. */
export class GrowingTree {
  readonly tree = new Tree();
  readonly problems = new Map<number, FileProblem>();
  readonly frontier = new Frontier();
  /** The runs that no job has taken. */
  readonly runs: Run[] = [];
  filesSized = 0;
  bytesSized = 0;
  unsized = 0;
  private readonly openRuns = new Set<Run>();

  constructor(
    roots: readonly RawPath[],
    private readonly longestRun: number,
  ) {
    const { tree } = this;
    tree.addName(TOP, new Uint8Array(0));
    for (const root of roots) tree.addName(TOP, pathBytes(root));
    tree.flags[TOP] = Folder;
    tree.firstChild[TOP] = 1;
    tree.childCount[TOP] = roots.length;
    for (let root = 1; root < tree.count; root++) {
      // A tool's location is not on the disk. It stays unread until the tool has answered.
      if (toolAt(roots[root - 1])) tree.setFolder(root, 0, 0, 0);
      else this.awaitSize(root);
    }
  }

  addListings(folders: readonly number[], depth: number, { rows, problems }: Batch): void {
    const { tree, frontier } = this;
    const first = tree.count;
    this.makeRoom(rows);
    appendListings(tree, folders, rows);
    problems.forEach((problem, row) => this.fail(folders[row] ?? first + row - folders.length, problem));
    const level = frontier.level(depth);
    level.unread -= folders.length;
    level.given += folders.filter((folder) => !tree.has(folder, Unread)).length;
    level.rows += tree.count - first;
    for (const folder of folders) this.noteFolder(folder, depth);
    this.note(first, tree.count);
  }

  addSizes(run: Run, { rows, problems }: Batch): void {
    const { tree } = this;
    this.openRuns.delete(run);
    this.unsized -= rows.count;
    // Until now they were all taken for files.
    this.frontier.level(this.depthOf(run.from) - 1).files -= rows.count;
    copySizes(tree, run.from, rows);
    // A walk stays on the volume of its root, which may be that volume's top.
    if (tree.parent[run.from] === TOP)
      for (let root = run.from; root < run.to; root++) tree.flags[root] &= ~Flag.Mount;
    problems.forEach((problem, row) => this.fail(run.from + row, problem));
    this.note(run.from, run.to);
  }

  leaveUnread(folder: number, depth: number, problem?: FileProblem): void {
    this.frontier.level(depth).unread--;
    if (problem) this.problems.set(folder, problem);
  }

  /** Marks the folders whose entries were not all sized, as after a stop. */
  close(): void {
    const { flags, parent } = this.tree;
    for (const { from, to } of this.openRuns) {
      if (parent[from] === TOP) flags.fill(Folder | Unread, from, to);
      else flags[parent[from]] |= Unread;
    }
  }

  /** Grows the tree towards its expected size at once. Copying it stalls the walk, and unused room costs nothing. */
  private makeRoom({ count, names }: Rows): void {
    const { tree, frontier } = this;
    const [nodes, nameBytes] = [tree.count + count, tree.nameStart(tree.count) + names.length];
    if (nodes <= tree.parent.length && nameBytes <= tree.names.length) return;
    const growth = Math.min(Math.ceil(3 * (1 + frontier.filesToCome(nodes) / nodes)), MOST_GROWTH);
    tree.reserve(nodes * growth, nameBytes * growth);
  }

  private fail(node: number, problem: FileProblem): void {
    const { flags, parent } = this.tree;
    if (parent[node] !== TOP && VANISHED.includes(problem)) {
      flags[node] = Unsized | Flag.Removed;
      return;
    }
    if (flags[node] & Unsized) flags[node] = Folder | Unread;
    this.problems.set(node, problem);
  }

  /** Counts the nodes that a job gave, and queues the work that they need. Siblings come together. */
  private note(from: number, to: number): void {
    const { flags, parent, size } = this.tree;
    for (let node = from; node < to;) {
      const folder = parent[node];
      const depth = this.depthOf(node);
      const above = this.frontier.level(depth - 1);
      for (; node < to && parent[node] === folder; node++) {
        if (flags[node] & Folder) {
          above.folders++;
          this.noteFolder(node, depth);
          continue;
        }
        above.files++;
        if (flags[node] === Unsized) this.awaitSize(node);
        if (flags[node] & Unsized) continue;
        this.filesSized++;
        this.bytesSized += size[node];
      }
    }
  }

  private depthOf(node: number): number {
    let depth = 0;
    for (let at = node; at !== TOP; at = this.tree.parent[at]) depth++;
    return depth;
  }

  private noteFolder(node: number, depth: number): void {
    const flags = this.tree.flags[node];
    if (flags & Unread && !(flags & NOT_ENTERED) && !this.problems.has(node)) this.frontier.add(node, depth);
    else this.frontier.level(depth).read++;
  }

  private awaitSize(node: number): void {
    const { parent } = this.tree;
    const last = this.runs.at(-1);
    this.unsized++;
    if (last?.to === node && parent[last.from] === parent[node] && node - last.from < this.longestRun) {
      last.to++;
      return;
    }
    const run = { from: node, to: node + 1 };
    this.runs.push(run);
    this.openRuns.add(run);
  }
}
