import { dateTime, sum } from '../../model/basics';
import { CATEGORIES, perCategory, type Category, type CategorySums } from '../../model/category';
import type { Node } from '../../model/node';
import { isOfSnapshot, nodeIdOf, rowIn } from '../../model/node-id';
import { baseName, pathText } from '../../model/path';
import { Problem } from '../../model/problem';
import type { Snapshot } from '../../model/snapshot';
import { categorize, type Categories } from '../classify/categories';
import type { Classification } from '../classify/classify';
import { Findings } from '../classify/findings';
import { riskOf } from '../classify/risk';
import { NOT_COMPARED, type Comparison } from '../duplicates/comparison';
import { groupDuplicates, type Duplicates } from '../duplicates/groups';
import { KEEP_OLDEST, type KeeperChoice } from '../duplicates/keeper-choice';
import { pacer } from '../pace';
import type { Clock } from '../ports/clock';
import { Flag } from '../tree/flags';
import { talliedWithout } from '../tree/tally';
import { TOP, type Tree } from '../tree/tree';
import type { Details, Root } from './details';

type Contents = Details & { comparison?: Comparison; keeperChoice?: KeeperChoice };

/** One snapshot, opened: its tallied tree, and what is known about the nodes. */
export class Inventory {
  readonly roots: Root[];
  readonly classification: Classification;
  readonly findings: Findings;
  comparison: Comparison;
  keeperChoice: KeeperChoice;
  /** The items that went to the app trash after the scan. */
  readonly removed: Set<number>;
  duplicates!: Duplicates;
  categories!: Categories;

  private constructor(
    public snapshot: Snapshot,
    readonly tree: Tree,
    details: Contents,
    public largeThresholdBytes: number,
    readonly clock: Clock,
  ) {
    this.comparison = details.comparison ?? NOT_COMPARED;
    this.keeperChoice = details.keeperChoice ?? KEEP_OLDEST;
    this.removed = new Set(tree.leftOut);
    this.roots = details.roots;
    this.classification = details.classification;
    this.findings = new Findings(tree, details.classification.findings);
  }

  static async of(
    snapshot: Snapshot,
    tree: Tree,
    details: Contents,
    largeThresholdBytes: number,
    clock: Clock,
  ): Promise<Inventory> {
    const inventory = new Inventory(snapshot, tree, details, largeThresholdBytes, clock);
    await inventory.recount();
    return inventory;
  }

  /**
   * Brings the sizes, the duplicates and the categories in line with what was removed, and with the threshold.
   * Queries are answered meanwhile, so new sizes are worked out on a draft, and all the sums change at once.
   */
  async recount(): Promise<void> {
    const tree = await talliedWithout(this.tree, this.removed, pacer(this.clock));
    const draft =
      tree === this.tree
        ? this
        : new Inventory(this.snapshot, tree, this, this.largeThresholdBytes, this.clock);
    draft.duplicates = await groupDuplicates(draft);
    this.categories = await categorize(draft);
    this.duplicates = draft.duplicates;
    Object.assign(this.tree, tree);
    this.snapshot = {
      ...this.snapshot,
      totalBytes: this.tree.size[TOP],
      fileCount: this.tree.fileCount[TOP],
    };
  }

  get categorySums(): CategorySums {
    return perCategory((category) => sum(this.categories.rootSums, (sums) => sums[category]));
  }

  categoryOf(node: number): Category {
    return CATEGORIES[this.categories.column[node]];
  }

  rootOf(node: number): Root {
    return this.roots[this.tree.lineage(node)[0] - this.tree.firstChild[TOP]];
  }

  idOf(node: number): string {
    return nodeIdOf(this.snapshot.id, node);
  }

  /** The row that an id of this snapshot names, even if it was removed. */
  rowOf(id: string): number | undefined {
    const row = rowIn(id);
    return isOfSnapshot(id, this.snapshot.id) && row < this.tree.count ? row : undefined;
  }

  /** Refuses the id of a removed node, or of another snapshot's. */
  nodeOf(id: string): number {
    const node = this.rowOf(id);
    if (node === undefined || this.tree.has(node, Flag.Removed)) throw new Problem('unknown_item');
    return node;
  }

  record(node: number): Node {
    const { tree } = this;
    const path = tree.path(node);
    const finding = this.findings.at(node);
    return {
      id: this.idOf(node),
      snapshotId: this.snapshot.id,
      path: pathText(path),
      name: pathText(baseName(path)),
      parentId: node === TOP ? undefined : this.idOf(tree.parent[node]),
      isDir: tree.isFolder(node),
      sizeBytes: tree.bytes(node),
      lengthBytes: tree.length[node],
      itemCount: tree.fileCount[node],
      category: this.categoryOf(node),
      ecosystem: finding?.category === 'dev' ? finding.about?.ecosystem : undefined,
      ...riskOf(this, node),
      modifiedAt: dateTime(tree.modified[node] * 1000),
      hash: this.duplicates.matches.of(node)?.hash,
    };
  }
}
