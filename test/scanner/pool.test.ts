import { afterEach, expect, it, vi } from 'vitest';
import { rawPath } from '../../src/model/path';
import { bulkReader } from '../../src/platform/desktop/readers/bulk-reader';
import { frame, frameSplitter } from '../../src/platform/desktop/workers/frames';
import { WorkerPool } from '../../src/platform/desktop/workers/pool';
import { scratch } from '../support/app';
import { canMountDead, mountDead } from '../support/mounts';
import { untilEnded, workersOf } from './processes';
import { walkFolder } from './trees';

const listJob = (folder) => ({
  folders: [rawPath(folder)],
  fence: { paths: new Set(), endings: [] },
  budget: 9,
});

afterEach(() => vi.useRealTimers());

/** Starts a pool, and gives it with the id of its process. */
function startPool(size) {
  const before = workersOf(process.pid);
  const pool = new WorkerPool(size);
  pool.start();
  return { pool, pid: workersOf(process.pid).find((pid) => !before.includes(pid)) };
}

it('passes messages whole, wherever the pipe cuts them', () => {
  const messages = [{ sizes: Float64Array.of(1.5, 2 ** 40) }, '\xe9\n', new Map([[1, 'missing']])];
  const bytes = Buffer.concat(messages.map(frame));
  for (let size = 1; size <= bytes.length; size++) {
    const received = [];
    const onChunk = frameSplitter((message) => received.push(message));
    for (let at = 0; at < bytes.length; at += size) onChunk(bytes.subarray(at, at + size));
    expect(received).toEqual(messages);
  }
});

it('ends its process when idle, and starts another when needed', async () => {
  const root = scratch({ a: 1 });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const { pool, pid } = startPool(1);
  await pool.run('list', listJob(root));
  vi.runAllTimers();
  vi.useRealTimers();
  await untilEnded(pid);
  expect((await walkFolder(root, { folderReader: bulkReader(pool) })).nodes[''].files).toBe(1);
});

it('fails the jobs of a process that dies, and goes on with the next', async () => {
  const root = scratch({ a: 1 });
  const { pool, pid } = startPool(1);
  process.kill(pid, 'SIGKILL');
  await expect(pool.run('list', listJob(root))).rejects.toMatchObject({ code: 'io_error' });
  expect((await pool.run('list', listJob(root))).rows.count).toBe(2);
});

it.runIf(canMountDead)(
  'ends a stuck thread at a stop, and finishes the job that waited behind it',
  async () => {
    const root = scratch({ 'fine/a': 1 });
    mountDead(`${root}/remote`);
    const { pool, pid } = startPool(1);
    const stopper = new AbortController();
    const [first, stuck, behind] = ['fine', 'remote', 'fine'].map((name) =>
      pool.run('list', listJob(`${root}/${name}`), name === 'remote' ? stopper.signal : undefined),
    );
    await first;
    stopper.abort();
    await expect(stuck).rejects.toMatchObject({ name: 'AbortError' });
    expect((await behind).rows.count).toBe(2);
    await untilEnded(pid);
  },
);
