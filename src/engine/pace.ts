import type { Clock } from './ports/clock';

const SLICE_MS = 10;
const ROWS_PER_STEP = 1024;

/** Await it between the steps of long work. It waits only once the work has held the thread for a while. */
export type Pace = () => Promise<void> | undefined;

/** On a phone the engine shares its thread with the screens, so long work must let them in. */
export function pacer(clock: Clock): Pace {
  let since = clock.now();
  let pause: Promise<void> | undefined;
  return () => {
    if (clock.now() - since < SLICE_MS) return undefined;
    return (pause ??= new Promise((resolve) =>
      clock.after(0, () => {
        since = clock.now();
        pause = undefined;
        resolve();
      }),
    ));
  };
}

/** Splits work on `count` rows into steps. */
export function* inSteps(count: number, work: (from: number, to: number) => void): Generator<void> {
  for (let from = 0; from < count; from += ROWS_PER_STEP)
    yield work(from, Math.min(from + ROWS_PER_STEP, count));
}

export async function takeSteps(steps: Iterator<void>, pace: Pace): Promise<void> {
  while (!steps.next().done) {
    const pause = pace();
    if (pause) await pause;
  }
}
