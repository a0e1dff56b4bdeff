import { isWithin, pathText, type RawPath } from '../../model/path';
import type { WalkProgress } from '../../model/scan-progress';
import { keepBusy } from '../jobs';
import type { FolderReader } from '../ports/folder-reader';
import { TOP } from '../tree/tree';
import { isFenced, type Fence } from './fence';
import type { Privacy } from './privacy';
import type { Run, GrowingTree } from './growing-tree';

/** Jobs start small and grow with the tree, so that the work spreads at once and the estimate has a wide sample. */
const JOB_SHARE = 1 / 32;
const LEAST_BUDGET = 256;

/** Turns the work that is left on a tree into jobs for the reader. Answers that come after a stop are dropped. */
export class Walker {
  private readonly fence: Fence;
  private currentPath = '' as RawPath;

  constructor(
    private readonly growing: GrowingTree,
    private readonly reader: FolderReader,
    private readonly privacy: Privacy,
    private readonly skipped: ReadonlySet<RawPath>,
    private readonly signal: AbortSignal,
  ) {
    this.fence = { ...privacy.guarded, paths: new Set([...skipped, ...privacy.guarded.paths]) };
  }

  get progress(): WalkProgress {
    const { filesSized, bytesSized, unsized, frontier } = this.growing;
    const toCome = frontier.filesToCome(filesSized + unsized);
    return {
      filesSized,
      filesTotal: filesSized + unsized + toCome,
      isEstimate: toCome > 0,
      bytesSized,
      currentPath: pathText(this.currentPath),
    };
  }

  /** Keeps the reader busy until nothing is left. */
  async run(afterJob: () => Promise<void> | undefined): Promise<void> {
    await this.raisePrompts();
    await keepBusy(this.reader.jobsAtOnce, () => this.nextJob()?.then(afterJob));
  }

  private async raisePrompts(): Promise<void> {
    const { fence, signal } = this;
    const { tree } = this.growing;
    for (const path of this.privacy.prompting) {
      const isReached = tree.children(TOP).some((root) => isWithin(path, tree.name(root)));
      if (isReached && !isFenced(fence, path) && !signal.aborted)
        await this.reader.list({ folders: [path], fence, budget: 1 }, signal);
    }
  }

  private nextJob(): Promise<void> | undefined {
    if (this.signal.aborted) return undefined;
    const { tree, frontier, runs } = this.growing;
    const run = runs.pop();
    if (run) return this.size(run);
    const budget = Math.min(
      Math.max(Math.ceil(tree.count * JOB_SHARE), LEAST_BUDGET),
      this.reader.rowsPerJob,
    );
    const taken = frontier.take(budget, this.reader.jobsAtOnce);
    return taken && this.list(taken.folders, taken.depth, budget);
  }

  private async size(run: Run): Promise<void> {
    const { tree } = this.growing;
    const folder = tree.parent[run.from];
    const start = tree.nameStart(run.from);
    const job = {
      folder: folder === TOP ? undefined : tree.path(folder),
      names: tree.names.subarray(start, tree.nameStart(run.to)),
      nameEnd: tree.nameEnd.subarray(run.from, run.to).map((end) => end - start),
    };
    const batch = await this.reader.size(job, this.signal);
    if (!this.signal.aborted) this.growing.addSizes(run, batch);
  }

  private async list(taken: number[], depth: number, budget: number): Promise<void> {
    const { growing, fence, signal } = this;
    const nodes: number[] = [];
    const folders: RawPath[] = [];
    for (const node of taken) {
      const path = growing.tree.path(node);
      if (isFenced(fence, path))
        growing.leaveUnread(node, depth, this.skipped.has(path) ? undefined : 'sandbox');
      else {
        nodes.push(node);
        folders.push(path);
      }
    }
    if (folders.length === 0) return;
    this.currentPath = folders[0];
    const batch = await this.reader.list({ folders, fence, budget }, signal);
    if (!signal.aborted) growing.addListings(nodes, depth, batch);
  }
}
