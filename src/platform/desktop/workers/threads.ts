import { createRequire } from 'node:module';

/** Worker threads, wherever they live. Each answers its own messages, in order. */
export interface Threads {
  send(thread: number, message: Buffer): void;
  /** Lets this process exit while they are idle. */
  rest?(): void;
  /** Does not wait for them. No event comes after it. */
  end(): void;
}

export type StartThreads = (
  count: number,
  events: { answered(thread: number, answer: unknown): void; died(): void },
) => Threads;

export const workersScript = () => createRequire(import.meta.filename).resolve('#workers');

/** A job leaves little garbage, and a larger young generation would only fill up with it. */
export const THREAD_LIMITS = { maxYoungGenerationSizeMb: 3 };
