import type { Objection } from '../../model/obstacle';
import type { RawPath } from '../../model/path';
import { fileProblemOf } from '../../model/problem';
import { toolAt } from '../../model/tool';
import type { Item } from './remover';

const BATCH_ITEMS = 500;
const BATCH_FILES = 50_000;
/** Comparing this much of a duplicate takes about as long as checking one file. */
const BYTES_PER_FILE = 20_000;

export interface Candidate extends Item {
  /** Where it is now: at its own path before the move, and in the app trash before the purge. */
  readonly at: RawPath;
}

type Objections = (Objection | undefined)[];

/**
 * Looks at several items and changes nothing. The answers are in the order of the candidates. A long check
 * ends early once `signal` is aborted, and objects to what it has not verified.
 */
export type Check = (
  candidates: readonly Candidate[],
  signal?: AbortSignal,
) => Objections | Promise<Objections>;

/**
 * The one verdict that Dry Run, Preview Removal, the move and the purge all go by: the first objection to
 * each item, by its index. A check that cannot be made objects to everything.
 */
export async function objectionsTo(
  candidates: readonly Candidate[],
  checks: readonly Check[],
  signal?: AbortSignal,
): Promise<Map<number, Objection>> {
  const objections = new Map<number, Objection>();
  for (const check of checks) {
    const passing = candidates.filter(({ index }) => !objections.has(index));
    if (passing.length === 0) break;
    try {
      (await check(passing, signal)).forEach(
        (found, at) => found && objections.set(passing[at].index, found),
      );
    } catch (error) {
      for (const { index } of passing) objections.set(index, { error: fileProblemOf(error) });
    }
  }
  return objections;
}

export const atHome = (item: Item): Candidate => ({ ...item, at: item.outcome.path });

/** Few enough items that a check is still fresh when the last of them moves, and enough to share its cost. */
export function batchesOf(items: readonly Item[]): Item[][] {
  const batches: Item[][] = [];
  let files = Infinity;
  for (const item of items.filter(({ site }) => !toolAt(site.path))) {
    const { fileCount, keepers, sizeBytes } = item.outcome;
    const cost = fileCount + (keepers ? sizeBytes / BYTES_PER_FILE : 0);
    files += cost;
    if (files > BATCH_FILES || batches[batches.length - 1].length === BATCH_ITEMS) {
      batches.push([]);
      files = cost;
    }
    batches[batches.length - 1].push(item);
  }
  // A tool's objects depend on each other, and one listing covers them all.
  return [...batches, items.filter(({ site }) => toolAt(site.path))];
}
