import { availableParallelism } from 'node:os';
import { Problem } from '../../../model/problem';
import { childThreads } from './child-threads';
import { Crew, type Call } from './crew';
import { frame } from './frames';
import type { JobOf, ResultOf, Task } from './tasks';

/** More threads than this only wait for the file system's locks. */
const MOST_THREADS = 16;
/** With a second job at hand, a thread never waits for this process. */
const JOBS_PER_THREAD = 2;
const IDLE_MS = 3000;

/** Runs tasks on all cores. The threads start when needed, and end when idle. */
export class WorkerPool {
  readonly capacity: number;
  private crew?: Crew;
  private readonly waiting = new Set<Call>();
  private readonly watched = new WeakSet<AbortSignal>();
  private idleTimer?: NodeJS.Timeout;

  constructor(
    readonly size = Math.min(availableParallelism(), MOST_THREADS),
    private readonly startThreads = childThreads,
  ) {
    this.capacity = size * JOBS_PER_THREAD;
  }

  /** Starts the threads ahead of the first task. */
  start(): Crew {
    return (this.crew ??= new Crew(this.startThreads, this.size, {
      answered: () => this.feed(),
      died: () => this.failSent(),
    }));
  }

  run<Name extends Task>(task: Name, job: JobOf<Name>, signal?: AbortSignal): Promise<ResultOf<Name>> {
    return new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      if (signal && !this.watched.has(signal)) {
        this.watched.add(signal);
        signal.addEventListener('abort', () => this.cancel(signal));
      }
      this.waiting.add({
        message: frame({ task, job }),
        signal,
        settle: (answer) =>
          'error' in answer ? reject(answer.error) : resolve(answer.result as ResultOf<Name>),
      });
      this.feed();
    });
  }

  private feed(): void {
    for (const call of this.waiting) {
      if (this.start().load >= this.capacity) break;
      this.start().send(call);
      this.waiting.delete(call);
    }
    clearTimeout(this.idleTimer);
    if (this.crew?.load !== 0) return;
    this.crew.rest();
    // React Native's types, which the project shares, make a timer a number.
    this.idleTimer = (setTimeout(() => this.dismiss(), IDLE_MS) as unknown as NodeJS.Timeout).unref();
  }

  /** A job that was sent may never answer, so the crew goes. Its other jobs start again in a new one. */
  private cancel(signal: AbortSignal): void {
    if (this.crew?.isWorkingFor(signal)) for (const call of this.dismiss()) this.waiting.add(call);
    for (const call of this.waiting) {
      if (call.signal === signal && this.waiting.delete(call)) call.settle({ error: signal.reason as Error });
    }
    this.feed();
  }

  private failSent(): void {
    for (const call of this.dismiss()) call.settle({ error: new Problem('io_error') });
    this.feed();
  }

  /** Ends the threads, and gives back the calls that they had not answered. */
  dismiss(): Call[] {
    const calls = this.crew?.dismiss() ?? [];
    this.crew = undefined;
    return calls;
  }
}
