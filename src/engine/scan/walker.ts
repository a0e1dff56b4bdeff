import { isWithin, joinPath, pathText, type RawPath } from '../../model/path';
import type { WalkProgress } from '../../model/scan-progress';
import type { FolderReader } from '../ports/folder-reader';
import { TOP } from '../tree/tree';
import { isFenced, type Fence } from './fence';
import type { Privacy } from './privacy';
import type { Run, Survey } from './survey';

/** Turns the work that is left on a survey into jobs for the reader. Answers that come after a stop are dropped. */
export class Walker {
  private readonly fence: Fence;
  private currentPath = '' as RawPath;

  constructor(
    private readonly survey: Survey,
    private readonly reader: FolderReader,
    private readonly privacy: Privacy,
    private readonly skipped: ReadonlySet<RawPath>,
    private readonly signal: AbortSignal,
  ) {
    this.fence = { ...privacy.guarded, paths: new Set([...skipped, ...privacy.guarded.paths]) };
  }

  get progress(): WalkProgress {
    const { filesSized, bytesSized, unsized, frontier } = this.survey;
    const { all, unread } = frontier.estimate();
    return {
      filesSized,
      filesTotal: filesSized + unsized + Math.ceil(all),
      isEstimate: unread > 0,
      bytesSized,
      currentPath: pathText(this.currentPath),
    };
  }

  /** Keeps the reader busy until nothing is left. */
  async run(afterJob: () => Promise<void> | undefined): Promise<void> {
    await this.raisePrompts();
    return new Promise((resolve, reject) => {
      let running = 0;
      const startJobs = () => {
        for (let job; running < this.reader.jobsAtOnce && (job = this.nextJob()); running++) {
          job.then(afterJob).then(endJob).catch(reject);
        }
        if (running === 0) resolve();
      };
      const endJob = () => {
        running--;
        startJobs();
      };
      startJobs();
    });
  }

  private async raisePrompts(): Promise<void> {
    const { fence, signal } = this;
    const { tree } = this.survey;
    for (const path of this.privacy.prompting) {
      const isReached = tree.children(TOP).some((root) => isWithin(path, tree.name(root)));
      if (isReached && !isFenced(fence, path) && !signal.aborted)
        await this.reader.list({ folders: [path], fence }, signal);
    }
  }

  private nextJob(): Promise<void> | undefined {
    if (this.signal.aborted) return undefined;
    const run = this.survey.runs.pop();
    if (run) return this.size(run);
    const taken = this.survey.frontier.take(this.reader.rowsPerJob, this.reader.jobsAtOnce);
    return taken && this.list(taken.folders, taken.depth);
  }

  private async size(run: Run): Promise<void> {
    const { tree } = this.survey;
    const folder = tree.parent[run.from];
    const start = tree.nameStart(run.from);
    const job = {
      folder: folder === TOP ? undefined : tree.path(folder),
      names: tree.names.subarray(start, tree.nameStart(run.to)),
      nameEnd: tree.nameEnd.subarray(run.from, run.to).map((end) => end - start),
    };
    const batch = await this.reader.size(job, this.signal);
    if (!this.signal.aborted) this.survey.addSizes(run, batch);
  }

  private async list(taken: number[], depth: number): Promise<void> {
    const { survey, fence, signal } = this;
    const nodes: number[] = [];
    const folders = this.pathsOf(taken).filter((path, index) => {
      if (!isFenced(fence, path)) return nodes.push(taken[index]);
      if (!this.skipped.has(path)) survey.problems.set(taken[index], 'sandbox');
      survey.frontier.level(depth).unread--;
      return false;
    });
    if (folders.length === 0) return;
    this.currentPath = folders[0];
    const batch = await this.reader.list({ folders, fence }, signal);
    if (!signal.aborted) survey.addListings(nodes, depth, batch);
  }

  /** Most are siblings of the one before, so a parent's path is made once. */
  private pathsOf(nodes: number[]): RawPath[] {
    const { tree } = this.survey;
    let above: RawPath;
    return nodes.map((node, index) => {
      const folder = tree.parent[node];
      if (index === 0 || folder !== tree.parent[nodes[index - 1]]) above = tree.path(folder);
      return folder === TOP ? tree.name(node) : joinPath(above, tree.name(node));
    });
  }
}
