import type { CleanupRun, Outcome, Site } from '../../model/cleanup-run';
import { rowIn } from '../../model/node-id';
import type { Objection } from '../../model/obstacle';
import type { RawPath } from '../../model/path';
import { itemTag } from './trash/names';

/** One item of a run. */
export interface Item {
  readonly index: number;
  readonly tag: string;
  readonly outcome: Readonly<Outcome>;
  readonly site: Site;
}

/** In a snapshot, a tool's object comes before those that can only go after it. */
export function inPurgeOrder(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => rowIn(a.outcome.nodeId) - rowIn(b.outcome.nodeId));
}

export function itemsOf({ id, outcomes, sites }: CleanupRun): Item[] {
  return outcomes.map((outcome, index) => ({
    index,
    tag: itemTag(id, index),
    outcome,
    site: sites[outcome.site],
  }));
}

/**
 * How items are taken away. A run decides when, and knows nothing of how. Any call may fail with a `Problem`
 * before or after it took effect, so the run asks `locate` rather than remembering.
 */
export interface Remover {
  /** While this is false, nothing can be known of the site's items, and their run waits. */
  canReach(site: Site): Promise<boolean>;
  /** Takes the item away, in a manner that `restore` undoes, or leaves it and says why. */
  stage(item: Item): Promise<Objection | undefined>;
  /** Where the item waits, if it is staged. */
  locate(item: Item): Promise<RawPath | undefined>;
  /** `announce` is awaited before the item goes anywhere but its own path. */
  restore(item: Item, from: RawPath, announce: (to: RawPath) => Promise<void>): Promise<void>;
  purge(item: Item, at: RawPath, onProgress: (filesDeleted: number) => void): Promise<void>;
  /** What purging these staged items together would free. */
  measure(places: RawPath[]): Promise<number>;
  exists(item: Item, path: RawPath): Promise<boolean>;
  /** What is at `path`, if anything, and whether that is the item as it was reviewed. */
  examine(item: Item, path: RawPath): Promise<{ isWhole: boolean; sizeBytes: number } | undefined>;
  /** Clears away what was made to hold the items of a run that has ended. */
  tidy(site: Site): Promise<void>;
}
