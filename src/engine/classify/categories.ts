import { CATEGORIES, perCategory, type CategorySums } from '../../model/category';
import { RISK_REASONS, type RiskReason } from '../../model/risk';
import type { Inventory } from '../inventory/inventory';
import { inSteps, pacer, takeSteps } from '../pace';
import { Flag } from '../tree/flags';
import { TOP, type Tree } from '../tree/tree';
import { Mark } from './marks';

const NODES_PER_STEP = 4096;
const {
  cache: CACHE,
  duplicate: DUPLICATE,
  large: LARGE,
  media: MEDIA,
  other: OTHER,
} = perCategory((_, index) => index);

/** A reason's place in `RISK_REASONS`, counted from 1 so that 0 can stand for none. */
export const gravityOf = (reason: RiskReason) => RISK_REASONS.indexOf(reason) + 1;
const [SYNCED, DOCUMENTS, MEDIA_FILE, IRREPLACEABLE, UNKNOWN] = (
  ['synced', 'documents', 'media', 'irreplaceable', 'unknown'] as const
).map(gravityOf);

export interface Categories {
  /** Each node's index in `CATEGORIES`. A folder has the category with the most bytes in it. */
  column: Uint8Array;
  /** The gravity of each node's risk, leaving its age aside. Inside a finding it means nothing. */
  gravity: Uint8Array;
  /** Bytes per category, for each root in order. */
  rootSums: CategorySums[];
}

export async function categorize(inventory: Inventory): Promise<Categories> {
  const { tree, findings, duplicates, clock } = inventory;
  const pace = pacer(clock);
  const column = new Uint8Array(tree.count).fill(OTHER);
  const gravity = new Uint8Array(tree.count);
  for (const [copy, { reason }] of duplicates.extraCopies) {
    tree.visit(copy, (node) => {
      column[node] = DUPLICATE;
      gravity[node] = gravityOf(reason);
    });
  }
  for (const { node, category, reason } of findings.all()) {
    if (category !== 'media') column[node] = CATEGORIES.indexOf(category);
    gravity[node] = gravityOf(reason);
  }
  await takeSteps(
    inSteps(tree.count, (from, to) => judgeFiles(inventory, column, gravity, from, to)),
    pace,
  );
  const folders = new FolderCensus(tree, inventory.classification.marks, column, gravity);
  while (folders.step()) await pace();
  return {
    column,
    gravity,
    rootSums: folders.rootSums.map((sums) => perCategory((_, index) => sums[index])),
  };
}

function judgeFiles(
  inventory: Inventory,
  column: Uint8Array,
  gravity: Uint8Array,
  from: number,
  to: number,
): void {
  const { parent, flags, size } = inventory.tree;
  const {
    classification: { marks },
    largeThresholdBytes,
  } = inventory;
  for (let node = from; node < to; node++) {
    let category = column[node];
    if (isOfFinding(column[parent[node]])) category = column[parent[node]];
    else if (isOfFinding(category) || !(flags[node] & Flag.Folder)) {
      const isMedia = marks[node] & Mark.Media;
      if (category === OTHER) category = size[node] >= largeThresholdBytes ? LARGE : isMedia ? MEDIA : OTHER;
      gravity[node] = weigh(marks[node], gravity[node] || (isMedia && MEDIA_FILE));
    }
    column[node] = category;
  }
}

/** The categories of findings come first. */
function isOfFinding(category: number): boolean {
  return category <= CACHE;
}

/** The graver of what a node is, if that is known, and of where it lies. */
function weigh(marks: number, own: number): number {
  const ofPlace = marks & Mark.Synced ? SYNCED : marks & Mark.Documents ? DOCUMENTS : 0;
  return Math.max(ofPlace, own || (marks & (Mark.Kept | Mark.Sealed) ? IRREPLACEABLE : UNKNOWN));
}

/** Judges the folders outside findings, depth first, so that it keeps sums only for those that it is in. */
class FolderCensus {
  readonly rootSums: Float64Array[] = [];
  private readonly levels = [{ sums: new Float64Array(CATEGORIES.length), gravest: 0 }];
  private depth = 0;
  private folder = TOP;
  private next: number;

  constructor(
    private readonly tree: Tree,
    private readonly marks: Uint16Array,
    private readonly column: Uint8Array,
    private readonly gravity: Uint8Array,
  ) {
    this.next = tree.firstChild[TOP];
  }

  /** Tells whether there is more to do. */
  step(): boolean {
    const { firstChild, childCount } = this.tree;
    for (let left = NODES_PER_STEP; left > 0 && this.depth >= 0; left--) {
      const { folder, next } = this;
      const end = firstChild[folder] + childCount[folder];
      const limit = Math.min(end, next + left);
      this.next = this.addUp(next, limit);
      left -= this.next - next;
      if (this.next < limit) this.enter(this.next);
      else if (this.next === end) this.leave(folder);
    }
    return this.depth >= 0;
  }

  /** Adds rows to the current folder's sums, and gives the first that has to be entered. */
  private addUp(from: number, to: number): number {
    const {
      column,
      gravity,
      tree: { flags, size },
    } = this;
    const level = this.levels[this.depth];
    let node = from;
    for (; node < to; node++) {
      if (flags[node] & Flag.Removed) continue;
      if (!isOfFinding(column[node]) && flags[node] & Flag.Folder) break;
      if (!(flags[node] & Flag.Uncounted)) level.sums[column[node]] += size[node];
      level.gravest = Math.max(level.gravest, gravity[node]);
    }
    return node;
  }

  private enter(folder: number): void {
    this.folder = folder;
    this.next = this.tree.firstChild[folder];
    if (++this.depth === this.levels.length)
      this.levels.push({ sums: new Float64Array(CATEGORIES.length), gravest: 0 });
  }

  private leave(folder: number): void {
    const { column, gravity } = this;
    const level = this.levels[this.depth--];
    const { sums } = level;
    const outer = this.levels[Math.max(this.depth, 0)];
    if (this.depth === 0) this.rootSums.push(sums.slice());
    gravity[folder] = weigh(this.marks[folder], level.gravest || gravity[folder]);
    outer.gravest = Math.max(outer.gravest, gravity[folder]);
    level.gravest = 0;
    for (let category = 0, most = 0; category < sums.length; category++) {
      if (sums[category] > most) most = sums[(column[folder] = category)];
      outer.sums[category] += sums[category];
      sums[category] = 0;
    }
    this.folder = this.tree.parent[folder];
    this.next = folder + 1;
  }
}
