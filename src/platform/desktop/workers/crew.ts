import type { Answer } from './tasks';
import type { StartThreads, Threads } from './threads';

export interface Call {
  message: Buffer;
  signal?: AbortSignal;
  settle(answer: Answer): void;
}

/** Worker threads, and the calls that each has yet to answer. */
export class Crew {
  private readonly threads: Threads;
  private readonly lanes: Call[][];

  constructor(start: StartThreads, size: number, events: { answered(): void; died(): void }) {
    this.lanes = Array.from({ length: size }, () => []);
    this.threads = start(size, {
      ...events,
      answered: (thread, answer) => {
        this.lanes[thread].shift()?.settle(answer as Answer);
        events.answered();
      },
    });
  }

  get load(): number {
    return this.lanes.reduce((total, calls) => total + calls.length, 0);
  }

  isWorkingFor(signal: AbortSignal): boolean {
    return this.lanes.some((calls) => calls.some((call) => call.signal === signal));
  }

  send(call: Call): void {
    const lane = this.lanes.reduce((best, other) => (other.length < best.length ? other : best));
    lane.push(call);
    this.threads.send(this.lanes.indexOf(lane), call.message);
  }

  rest(): void {
    this.threads.rest?.();
  }

  dismiss(): Call[] {
    this.threads.end();
    this.rest();
    return this.lanes.flatMap((calls) => calls.splice(0));
  }
}
