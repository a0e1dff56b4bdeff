import { pathBelow } from '../tree/ancestry';
import { TOP, type Tree } from '../tree/tree';
import type { Match } from './comparison';

/** Where a node lies in a match. Nodes at the same place in one match are identical. */
export interface Place {
  match: Match;
  /** The path from the match's member down to the node: empty, or starting with a slash. */
  below: string;
}

/** A comparison's matches, by where they lie. */
export class Matches {
  private readonly byNode = new Map<number, Match>();
  private readonly holders = new Set<number>();

  constructor(
    private readonly tree: Tree,
    matches: readonly Match[],
  ) {
    for (const match of matches) for (const node of match.nodes) this.byNode.set(node, match);
    for (const node of this.byNode.keys())
      for (let at = tree.parent[node]; !this.holders.has(at); at = tree.parent[at]) this.holders.add(at);
  }

  of(node: number): Match | undefined {
    return this.byNode.get(node);
  }

  areInside(folder: number): boolean {
    return this.holders.has(folder);
  }

  /** A node's place in the nearest match at or above it. */
  placeOf(node: number): Place | undefined {
    const { tree } = this;
    for (let member = node; member !== TOP; member = tree.parent[member]) {
      const match = this.of(member);
      if (match) return { match, below: pathBelow(tree, member, node) };
    }
    return undefined;
  }
}
