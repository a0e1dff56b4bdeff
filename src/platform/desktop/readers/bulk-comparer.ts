import type { Comparer } from '../../../engine/ports/comparer';
import { WorkerPool } from '../workers/pool';

/** Compares byte for byte, on all cores. */
export function bulkComparer(pool = new WorkerPool()): Comparer {
  return { jobsAtOnce: pool.capacity, advance: (job, signal) => pool.run('compare', job, signal) };
}
