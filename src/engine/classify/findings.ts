import { remembered } from '../../model/basics';
import type { Finding } from '../../model/finding';
import { nearestIn } from '../tree/ancestry';
import { Flag } from '../tree/flags';
import { TOP, type Tree } from '../tree/tree';

/** A snapshot's findings, by where they lie. Removed ones are left out. */
export class Findings {
  private readonly byNode: Map<number, Finding>;
  private byHolder?: Map<number, Finding[]>;

  constructor(
    private readonly tree: Tree,
    private readonly findings: readonly Finding[],
  ) {
    this.byNode = new Map(findings.map((finding) => [finding.node, finding]));
  }

  all(): Finding[] {
    return this.findings.filter(this.isPresent);
  }

  /** The finding that a node is, or lies in. */
  at(node: number): Finding | undefined {
    return nearestIn(this.tree, this.byNode, node);
  }

  /** The findings below a folder. */
  within(folder: number): Finding[] {
    if (!this.byHolder) {
      this.byHolder = new Map();
      for (const finding of this.findings) {
        for (const holder of [TOP, ...this.tree.lineage(this.tree.parent[finding.node])])
          remembered(this.byHolder, holder, () => []).push(finding);
      }
    }
    return this.byHolder.get(folder)?.filter(this.isPresent) ?? [];
  }

  private readonly isPresent = ({ node }: Finding) =>
    !this.tree.has(node, Flag.Removed) && this.tree.fileCount[node] > 0;
}
