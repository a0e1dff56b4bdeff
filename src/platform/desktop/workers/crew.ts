import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import type { Socket } from 'node:net';
import { frameSplitter } from './frames';
import type { Answer } from './tasks';

const FIRST_PIPE = 3;

/** The children that are alive, so that the files they read are not taken for another program's. */
export const crewPids = new Set<number | undefined>();

export interface Call {
  message: Buffer;
  signal?: AbortSignal;
  settle(answer: Answer): void;
}

/** One child process with its worker threads. Each thread answers the calls on its own pipe, in order. */
export class Crew {
  private readonly child: ChildProcess;
  private readonly lanes: { pipe: Socket; calls: Call[] }[];

  constructor(size: number, events: { answered(): void; died(): void }) {
    const pipes = Array.from({ length: size }, (_, index) => FIRST_PIPE + index);
    const script = createRequire(import.meta.filename).resolve('#workers');
    this.child = spawn(process.execPath, [script, ...pipes.map(String)], {
      stdio: ['pipe', 'ignore', 'inherit', ...pipes.map(() => 'pipe' as const)],
      // Loaders, debuggers and extra certificates would only slow its start.
      env: { ...process.env, NODE_OPTIONS: undefined, NODE_EXTRA_CA_CERTS: undefined },
    });
    crewPids.add(this.child.pid);
    this.child.on('close', () => crewPids.delete(this.child.pid));
    this.child.on('error', () => events.died()).on('exit', () => events.died());
    this.lanes = pipes.map((descriptor) => {
      const lane = { pipe: this.child.stdio[descriptor] as Socket, calls: [] as Call[] };
      const onAnswer = (answer: unknown) => {
        lane.calls.shift()?.settle(answer as Answer);
        events.answered();
      };
      // A broken pipe means that the child has ended, which its own event tells.
      lane.pipe
        .on('data', frameSplitter(onAnswer))
        .on('error', () => undefined)
        .unref();
      return lane;
    });
  }

  get load(): number {
    return this.lanes.reduce((total, { calls }) => total + calls.length, 0);
  }

  isWorkingFor(signal: AbortSignal): boolean {
    return this.lanes.some(({ calls }) => calls.some((call) => call.signal === signal));
  }

  send(call: Call): void {
    const lane = this.lanes.reduce((best, other) => (other.calls.length < best.calls.length ? other : best));
    lane.calls.push(call);
    lane.pipe.write(call.message);
    this.child.ref();
  }

  /** Lets this process exit while the child is idle. */
  rest(): void {
    this.child.unref();
  }

  /** Kills the child, and gives back the calls that it had not answered. */
  dismiss(): Call[] {
    this.child.removeAllListeners('exit').kill('SIGKILL');
    this.rest();
    for (const { pipe } of this.lanes) pipe.destroy();
    return this.lanes.flatMap(({ calls }) => calls.splice(0));
  }
}
