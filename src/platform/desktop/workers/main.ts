// Each worker thread, and the child process. That one's arguments are the pipes, one for each thread.
import { isMainThread, Worker, workerData } from 'node:worker_threads';
import { THREAD_LIMITS } from './threads';

/** A thread that is stuck in a system call would hang an ordinary exit. */
const end = () => process.kill(process.pid, 'SIGKILL');

if (isMainThread) {
  for (const pipe of process.argv.slice(2)) {
    new Worker(import.meta.filename, { workerData: Number(pipe), resourceLimits: THREAD_LIMITS })
      .on('exit', end)
      .on('error', (error: NodeJS.ErrnoException) => {
        if (error.code !== 'EPIPE' && error.code !== 'ECONNRESET') console.error(error);
      });
  }
  // The system closes this when the parent ends, however it ends.
  process.stdin.on('close', end).resume();
  // A terminal sends these to the child too, but the parent may have a purge to finish.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => undefined);
} else {
  void import('./thread').then(({ work }) => work(workerData as number | undefined));
}
