import type { Removability } from '../../../engine/ports/removability';
import { WorkerPool } from '../workers/pool';

const FILES_PER_JOB = 2000;

/** One project's packages can be 100,000 clones, so they are asked about on all cores. */
export function macPrivateBytes(
  pool: Pick<WorkerPool, 'run'> = new WorkerPool(),
): Removability['privateBytes'] {
  return async (files) => {
    const jobs = [];
    for (let at = 0; at < files.length; at += FILES_PER_JOB)
      jobs.push(pool.run('privateSizes', files.slice(at, at + FILES_PER_JOB)));
    return (await Promise.all(jobs)).flat();
  };
}
