import type { FolderReader } from '../../../engine/ports/folder-reader';
import { WorkerPool } from '../workers/pool';

/** Enough that a job costs far more than sending it, and few enough that the workers finish together. */
const ROWS_PER_JOB = 8192;

/** Reads on all cores. */
export function bulkReader(pool = new WorkerPool()): FolderReader {
  return {
    jobsAtOnce: pool.capacity,
    rowsPerJob: ROWS_PER_JOB,
    list: (job, signal) => pool.run('list', job, signal),
    size: (job, signal) => pool.run('size', job, signal),
  };
}
