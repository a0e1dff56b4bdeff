import { Worker } from 'node:worker_threads';
import { unframe } from './frames';
import { THREAD_LIMITS, workersScript, type StartThreads } from './threads';

/**
 * Threads in this process, which spares a second Node its start and its memory. One that is stuck on a dead
 * mount hangs an ordinary exit, so they suit only a process that ends by a signal once it is stopped.
 */
export const ownThreads: StartThreads = (count, events) => {
  const workers = Array.from({ length: count }, (_, thread) =>
    new Worker(workersScript(), { resourceLimits: THREAD_LIMITS })
      .on('message', (answer: Uint8Array) => events.answered(thread, unframe(answer)))
      .on('error', console.error)
      .on('exit', () => events.died()),
  );

  return {
    send: (thread, message) => workers[thread].postMessage(message),
    // A thread that is cut off inside koffi aborts the process. So each is asked to end, and is waited for.
    end() {
      for (const worker of workers)
        worker.removeAllListeners('message').removeAllListeners('exit').postMessage(undefined);
    },
  };
};
