import * as v from 'valibot';
import type { RawPath } from '../../model/path';
import { Problem, type ProblemCode } from '../../model/problem';
import { toolAt, ToolListing } from '../../model/tool';
import type { Classification } from '../classify/classify';
import type { Details, Root } from '../inventory/details';
import { pacer, takeSteps } from '../pace';
import type { ScanPorts } from '../ports';
import { within } from '../ports/clock';
import type { LiveListing } from '../ports/tool';
import { untilStopped } from '../jobs';
import { Flag } from '../tree/flags';
import { tallySteps } from '../tree/tally';
import { TOP, type Tree } from '../tree/tree';
import { objectFindings } from './object-findings';
import { addObjects } from './object-nodes';
import { countOnce } from './storage';

/** How long the result for the folders waits for a tool that is still at work. */
const GRACE_MS = 3000;
const SILENCES: Partial<Record<ProblemCode, ToolListing['silence']>> = {
  missing: 'stopped',
  permission: 'denied',
};

const silent = (silence: ToolListing['silence'] = 'failed'): ToolListing => ({
  objects: [],
  storedIn: [],
  silence,
});

/** Asks the tool whose location a path is in. */
export function listTool({ tools }: ScanPorts, path: RawPath): Promise<LiveListing> {
  const name = toolAt(path);
  return (name && tools?.[name]?.list()) ?? Promise.reject(new Problem('missing'));
}

/** One scan's questions to the tools among its roots that have no listing yet. They answer while it reads the disk. */
export class Inquiry {
  private readonly answers = new Map<Root, ToolListing>();
  private readonly answered: Promise<unknown>;

  constructor(
    private readonly request: { roots: readonly Root[]; reread?: readonly RawPath[]; signal?: AbortSignal },
    private readonly ports: ScanPorts,
  ) {
    const unasked = request.roots.filter(({ path, listing }) => toolAt(path) && !listing);
    this.answered = Promise.all(unasked.map((root) => this.ask(root)));
  }

  /** Puts the tools' objects into a classified tree. */
  async addTo(tree: Tree, classification: Classification): Promise<Details> {
    if (this.answers.size > 0) await this.wait();
    const roots = this.request.roots.map((root) => ({
      ...root,
      listing: this.answers.get(root) ?? root.listing,
    }));
    if (!roots.some(({ listing }) => listing)) return { roots, classification };

    let { findings } = classification;
    for (const [index, { listing }] of roots.entries()) {
      const root = tree.firstChild[TOP] + index;
      if (!listing || listing.silence) continue;
      if (tree.has(root, Flag.Unread)) addObjects(tree, root, listing.objects);
      countOnce(tree, root, listing);
      findings = findings
        .filter(({ node }) => !tree.isWithin(node, root))
        .concat(objectFindings(tree, root, listing.objects));
    }
    await takeSteps(tallySteps(tree), pacer(this.ports.clock));
    const marks = new Uint16Array(tree.count);
    marks.set(classification.marks);
    return { roots, classification: { ...classification, findings, marks } };
  }

  private async ask(root: Root): Promise<void> {
    this.answers.set(root, silent('slow'));
    try {
      this.answers.set(root, v.parse(ToolListing, await listTool(this.ports, root.path)));
    } catch (error) {
      this.answers.set(root, silent(error instanceof Problem ? SILENCES[error.code] : undefined));
    }
  }

  /** A scan that is about the tools alone has nothing to show without them, and gives them their time. */
  private wait(): Promise<void> {
    const { roots, reread, signal } = this.request;
    const isPatient = reread !== undefined || roots.every(({ path }) => toolAt(path));
    return untilStopped(signal, async () => {
      await (isPatient ? this.answered : within(this.ports.clock, GRACE_MS, this.answered));
    });
  }
}
