import { CATEGORIES, perCategory, type CategorySums } from '../../model/category';
import { RISK_REASONS, type RiskReason } from '../../model/risk';
import type { Inventory } from '../inventory/inventory';
import { pacer } from '../pace';
import { Flag } from '../tree/flags';
import { TOP } from '../tree/tree';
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
  const census = new Census(inventory);
  const pace = pacer(inventory.clock);
  while (census.step()) await pace();
  return { column: census.column, gravity: census.gravity, rootSums: census.rootSums };
}

/** One depth-first pass that can pause. It keeps sums only for the folders that it is in. */
class Census implements Categories {
  readonly column: Uint8Array;
  readonly gravity: Uint8Array;
  readonly rootSums: CategorySums[] = [];
  private readonly sumsAt = [new Float64Array(CATEGORIES.length)];
  private readonly gravestAt = [0];
  private depth = 0;
  private folder = TOP;
  private next: number;

  constructor(private readonly inventory: Inventory) {
    const { tree, findings, extraCopies } = inventory;
    this.next = tree.firstChild[TOP];
    this.column = new Uint8Array(tree.count).fill(OTHER);
    this.gravity = new Uint8Array(tree.count);
    for (const [node, reason] of extraCopies) {
      this.column[node] = DUPLICATE;
      this.gravity[node] = gravityOf(reason);
    }
    for (const { node, category, reason } of findings.all()) {
      if (category !== 'media') this.column[node] = CATEGORIES.indexOf(category);
      this.gravity[node] = gravityOf(reason);
    }
  }

  /** Tells whether there is more to do. */
  step(): boolean {
    const { firstChild, childCount, flags } = this.inventory.tree;
    const { column } = this;
    for (let left = NODES_PER_STEP; left > 0; left--) {
      const { folder } = this;
      const node = this.next++;
      if (node >= firstChild[folder] + childCount[folder]) {
        this.leave(folder);
        if (folder === TOP) return false;
      } else if (!(flags[node] & Flag.Removed)) {
        // Until it is left, a folder has one of the first categories only by being in a finding.
        if (column[folder] <= CACHE) column[node] = column[folder];
        if (flags[node] & Flag.Folder) this.enter(node);
        else this.count(node);
      }
    }
    return true;
  }

  private enter(folder: number): void {
    this.folder = folder;
    this.next = this.inventory.tree.firstChild[folder];
    this.sumsAt[++this.depth] ??= new Float64Array(CATEGORIES.length);
    this.gravestAt[this.depth] = 0;
  }

  private count(file: number): void {
    const { tree, classification, largeThresholdBytes } = this.inventory;
    const marks = classification.marks[file];
    if (this.column[file] === OTHER && tree.size[file] >= largeThresholdBytes) this.column[file] = LARGE;
    if (this.column[file] === OTHER && marks & Mark.Media) this.column[file] = MEDIA;
    this.sumsAt[this.depth][this.column[file]] += tree.bytes(file);
    this.weigh(file, marks & Mark.Media ? MEDIA_FILE : 0);
  }

  private leave(folder: number): void {
    const sums = this.sumsAt[this.depth];
    const gravest = this.gravestAt[this.depth];
    if (this.depth === 1) this.rootSums.push(perCategory((_, index) => sums[index]));
    this.depth = Math.max(this.depth - 1, 0);
    for (let category = 0, most = 0; category < sums.length; category++) {
      if (sums[category] > most) most = sums[(this.column[folder] = category)];
      this.sumsAt[this.depth][category] += sums[category];
      sums[category] = 0;
    }
    this.weigh(folder, gravest);
    this.folder = this.inventory.tree.parent[folder];
    this.next = folder + 1;
  }

  private weigh(node: number, ofContents: number): void {
    const marks = this.inventory.classification.marks[node];
    const ofPlace = marks & Mark.Synced ? SYNCED : marks & Mark.Documents ? DOCUMENTS : 0;
    const own =
      this.gravity[node] || ofContents || (marks & (Mark.Kept | Mark.Sealed) ? IRREPLACEABLE : UNKNOWN);
    this.gravity[node] = Math.max(ofPlace, own);
    this.gravestAt[this.depth] = Math.max(this.gravestAt[this.depth], this.gravity[node]);
  }
}
