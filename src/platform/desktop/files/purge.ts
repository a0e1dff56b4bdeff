import { baseName, parentPath, pathText, type RawPath } from '../../../model/path';
import { Problem, type FileProblem } from '../../../model/problem';
import type { WorkerPool } from '../workers/pool';
import type { PurgeJob } from '../workers/purge-task';

const MOST_NAMES_PER_JOB = 1000;
/** No `.`, `..` or closing slash, by which a path could name a folder above the one that it seems to. */
const PLAIN_PATH = /^(\/(?!\.\.?(\/|$))[^/\0]+)+$/;

/** Deletes an item on all cores. After a failure it deletes all else that it can, and then rejects. */
export async function purge(
  pool: WorkerPool,
  item: RawPath,
  onProgress?: (filesDeleted: number) => void,
): Promise<void> {
  let filesDeleted = 0;

  async function run(job: PurgeJob): Promise<FileProblem | undefined> {
    const { deleted, problem, left, last } = await pool.run('purge', job);
    if (deleted > 0) onProgress?.((filesDeleted += deleted));
    // No part may still be at work when the caller hears of a failure.
    const parts = left.flatMap((rest) => split(rest, pool.size)).map(run);
    await Promise.allSettled(parts);
    return problem ?? (await Promise.all(parts)).find(Boolean) ?? (last && run(last));
  }

  const problem = PLAIN_PATH.test(item)
    ? await run({ base: parentPath(item), inside: [], names: [baseName(item)] })
    : 'io_error';
  if (problem) throw new Problem(problem, { path: pathText(item) });
}

function split({ names, ...folder }: PurgeJob, parts: number): PurgeJob[] {
  const each = Math.min(Math.ceil(names.length / parts), MOST_NAMES_PER_JOB);
  const jobs = [];
  for (let at = 0; at < names.length; at += each) jobs.push({ ...folder, names: names.slice(at, at + each) });
  return jobs;
}
