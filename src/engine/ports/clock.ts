export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** Calls `action` once, later. The result cancels the call. */
  after(milliseconds: number, action: () => void): () => void;
  /** On a phone, timers stand still while the app is out of sight. This tells when it is back. */
  onResume?(listener: () => void): void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(milliseconds, action) {
    const timer = setTimeout(action, milliseconds);
    return () => clearTimeout(timer);
  },
};

/** The result of `work`, or nothing if it takes longer than `milliseconds`. The work itself goes on. */
export function within<Result>(
  clock: Clock,
  milliseconds: number,
  work: Promise<Result>,
): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(milliseconds, () => resolve(undefined));
    void work.then(resolve, reject).finally(cancel);
  });
}
