import * as v from 'valibot';
import { Belonging } from './app';
import { Bytes, Count, DateTime, Id } from './basics';
import { Category } from './category';
import { Obstacle } from './obstacle';
import { RawPath } from './path';

export const UNDO_MS = 10_000;

/** The location that an item was scanned in, as it was when the plan ran. */
const Site = v.object({
  uri: v.string(),
  path: RawPath,
  volumeId: v.string(),
  /** Without one, items are renamed where they lie. */
  trashFolder: v.optional(RawPath),
});
export type Site = v.InferOutput<typeof Site>;

/** A copy that stays, and that the item, or a part of it, must be identical to. */
const Keeper = v.object({
  /** The part's path below the item: empty, or starting with a slash. */
  part: v.string(),
  path: RawPath,
});
export type Keeper = v.InferOutput<typeof Keeper>;

export const Outcome = v.object({
  nodeId: Id,
  path: RawPath,
  /** The name that a person knows it by, if its path does not give that. */
  alias: v.optional(v.string()),
  /** An index into the run's `sites`. */
  site: Count,
  category: Category,
  /** The command that brings it back. */
  restoreCommand: v.optional(v.string()),
  /** The names or bundle ids of the programs that must not run while it is removed. */
  owners: v.array(v.string()),
  /** Its share of what the plan frees. */
  sizeBytes: Bytes,
  fileCount: Count,
  /** It holds hard links or clones, so its share depends on what else goes. */
  isShared: v.optional(v.boolean()),
  /** The part of its share that is not freed after all, because another name of those files stayed. */
  heldBytes: v.optional(Bytes),
  /** The item's own stamp, and the fingerprint of all that it holds, as they were reviewed. */
  stamp: Count,
  print: v.string(),
  keepers: v.optional(v.array(Keeper)),
  belonging: v.optional(Belonging),
  /** Its apps that the same run removes. If one of them is put back, so is the item. */
  goesWith: v.optional(v.array(RawPath)),
  /** Missing until its fate is final. */
  result: v.optional(v.picklist(['removed', 'skipped', 'failed', 'restored'])),
  /** Without a result, this marks an item on its way back from the app trash. It is never purged. */
  error: v.optional(Obstacle),
  program: v.optional(v.string()),
  /** Where it came back, if not at `path`. */
  putAt: v.optional(RawPath),
  /** What remains of an item whose purge failed halfway. */
  leftBytes: v.optional(Bytes),
  /** It has left `path`, and is not back there. */
  isAway: v.optional(v.boolean()),
});
export type Outcome = v.InferOutput<typeof Outcome>;

export const CleanupRun = v.object({
  id: Id,
  planId: Id,
  state: v.picklist(['moving', 'waiting', 'purging', 'restoring', 'done', 'undone', 'failed']),
  startedAt: DateTime,
  /** Set once the last item has moved. */
  undoDeadline: v.optional(DateTime),
  finishedAt: v.optional(DateTime),
  freedBytes: Bytes,
  /** What the volumes' free space did during the purge. Other programs write too, so it can be negative. */
  freeSpaceChange: v.optional(v.pipe(v.number(), v.integer())),
  sites: v.array(Site),
  outcomes: v.array(Outcome),
});
export type CleanupRun = v.InferOutput<typeof CleanupRun>;
