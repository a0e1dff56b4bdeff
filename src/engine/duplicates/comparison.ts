import * as v from 'valibot';
import { Count } from '../../model/basics';
import { LeftOutReason } from '../../model/duplicate-group';
import { Flag } from '../tree/flags';
import type { Tree } from '../tree/tree';

/** Files, or folders, that were identical when they were read. */
const Match = v.object({
  hash: v.string(),
  nodes: v.array(Count),
  /** In each of them. */
  fileCount: Count,
});
export type Match = v.InferOutput<typeof Match>;

/** What a scan's duplicates stage found. Removals and the choice of keepers do not change it. */
export const Comparison = v.object({
  status: v.picklist(['running', 'stopped', 'completed']),
  /** A match of folders comes before the matches of what is in them. */
  matches: v.array(Match),
  leftOut: v.array(v.object({ node: Count, reason: LeftOutReason })),
  /** The files that were compared out of turn, because a plan could not wait for them. */
  readForPlan: v.optional(v.array(Count)),
});
export type Comparison = v.InferOutput<typeof Comparison>;

export const NOT_COMPARED: Comparison = { status: 'stopped', matches: [], leftOut: [] };

/** Adds matches of files. They take the place of what was known about those files. */
export function withMatches(comparison: Comparison, found: readonly Match[]): Comparison {
  const matched = new Set(found.flatMap(({ nodes }) => nodes));
  const others = comparison.matches.filter(({ nodes }) => !nodes.some((node) => matched.has(node)));
  const leftOut = comparison.leftOut.filter(({ node }) => !matched.has(node));
  return { ...comparison, matches: [...others, ...found], leftOut };
}

/** The nodes of a match that are still there, whole. */
export function membersOf(tree: Tree, { nodes, fileCount }: Match): number[] {
  return nodes.filter((node) => !tree.has(node, Flag.Removed) && tree.fileCount[node] === fileCount);
}
