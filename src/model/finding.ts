import * as v from 'valibot';
import { Belonging } from './app';
import { Count, Id } from './basics';
import { Consequence, Ecosystem, ProfileKind } from './cleanup-profile';
import { RiskReason } from './risk';

/** What a person is told about an item that a profile matched. */
export const About = v.object({
  profileId: Id,
  ecosystem: Ecosystem,
  /** The tool's own name. With `kind` it makes the title, and with `consequence` the sentence. */
  name: v.string(),
  kind: ProfileKind,
  consequence: Consequence,
  /** The name that a person knows the item by: its project, its model, its version or its app. */
  label: v.string(),
  /** The command that brings it back. */
  restoreCommand: v.optional(v.string()),
  /** Only the tool itself should clean it. */
  isReportOnly: v.optional(v.boolean()),
  /** The tool's own command for that. */
  cleanCommand: v.optional(v.string()),
});
export type About = v.InferOutput<typeof About>;

/** A profile's match or a leftover: what the Clean section lists. None lies inside another. */
export const Finding = v.object({
  /** Its row in the snapshot's tree. */
  node: Count,
  /** Personal files that a profile lists are `media`, and each keeps the category that it has anyway. */
  category: v.picklist(['dev', 'leftover', 'cache', 'media']),
  /** The reason for its own risk, whatever its age and wherever it lies. */
  reason: RiskReason,
  /** The path, inside it, of a file that cannot be made again. */
  precious: v.optional(v.string()),
  /** Findings with the same key are one row, and one step of Guided Preflight. */
  groupKey: v.optional(v.string()),
  /** Its group cannot go in part, and so has one age: that of its newest member. */
  whole: v.optional(v.object({ modifiedSeconds: Count })),
  /** The folder of the project whose output it is, and when that project's sources last changed. */
  project: v.optional(v.object({ node: Count, modifiedSeconds: Count })),
  /** The names or bundle ids of the programs that must not run while it is removed. */
  programs: v.array(v.string()),
  /** A tool's object that runs, or that something running uses. */
  isRunning: v.optional(v.boolean()),
  /** The rows of the tool's objects that have to go before it can. */
  neededBy: v.optional(v.array(Count)),
  /** Nothing but its place says what it is, so no suggestion takes it. */
  isUnproven: v.optional(v.boolean()),
  about: v.optional(About),
  /** What it calls itself, where its folder's name does not say so: a simulator's or a backup's is only an id. */
  alias: v.optional(v.string()),
  /** A leftover's suspected app. */
  belonging: v.optional(Belonging),
});
export type Finding = v.InferOutput<typeof Finding>;
