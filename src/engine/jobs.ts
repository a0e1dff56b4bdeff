/** Keeps `atOnce` jobs going until `next` has none left and all have ended. A job may give it more. */
export function keepBusy(atOnce: number, next: () => Promise<unknown> | undefined): Promise<void> {
  return new Promise((resolve, reject) => {
    let running = 0;
    function startJobs() {
      for (let job; running < atOnce && (job = next()); running++) job.then(endJob).catch(reject);
      if (running === 0) resolve();
    }
    function endJob() {
      running--;
      startJobs();
    }
    startJobs();
  });
}

/** Does not wait for `work` once it is stopped, since a read may never answer. */
export async function untilStopped(
  signal: AbortSignal | undefined,
  work: (stopper: AbortController) => Promise<void>,
): Promise<void> {
  if (signal?.aborted) return;
  const stopper = new AbortController();
  const stop = () => stopper.abort();
  const stopped = new Promise((resolve) => stopper.signal.addEventListener('abort', resolve));
  signal?.addEventListener('abort', stop);
  try {
    await Promise.race([work(stopper), stopped]);
  } finally {
    signal?.removeEventListener('abort', stop);
    stop();
  }
}
