import { execFileSync } from 'node:child_process';
import { expect } from 'vitest';

function liveWorkers() {
  const table = execFileSync(
    'ps',
    ['-Aww', ...['pid=', 'ppid=', 'args='].flatMap((column) => ['-o', column])],
    { encoding: 'utf8' },
  );
  return [...table.matchAll(/^ *(\d+) +(\d+) .*workers\.cjs/gm)].map(([, pid, parent]) => ({
    pid: Number(pid),
    parent: Number(parent),
  }));
}

export const workersOf = (parent) =>
  liveWorkers().flatMap((worker) => (worker.parent === parent ? worker.pid : []));

/** On Linux, whether one of its threads waits for a disk. */
export const hasStuckThread = (pid) =>
  execFileSync('ps', ['-L', '-o', 'state=', '-p', String(pid)], { encoding: 'utf8' }).includes('D');

export async function untilEnded(pid) {
  expect(pid).toBeGreaterThan(0);
  await expect
    .poll(() => liveWorkers().some((worker) => worker.pid === pid), { timeout: 60_000 })
    .toBe(false);
}
