import { spawn } from 'node:child_process';
import type { Socket } from 'node:net';
import { frameSplitter } from './frames';
import { workersScript, type StartThreads } from './threads';

const FIRST_PIPE = 3;

/** The children that are alive, so that the files they read are not taken for another program's. */
export const crewPids = new Set<number | undefined>();

/** Threads in a child process, each with its own pipe. One that is stuck on a dead mount ends in no other way. */
export const childThreads: StartThreads = (count, events) => {
  const descriptors = Array.from({ length: count }, (_, thread) => FIRST_PIPE + thread);
  const child = spawn(process.execPath, [workersScript(), ...descriptors.map(String)], {
    stdio: ['pipe', 'ignore', 'inherit', ...descriptors.map(() => 'pipe' as const)],
    // Loaders, debuggers and extra certificates would only slow its start.
    env: { ...process.env, NODE_OPTIONS: undefined, NODE_EXTRA_CA_CERTS: undefined },
  });
  crewPids.add(child.pid);
  child.on('close', () => crewPids.delete(child.pid));
  child.on('error', () => events.died()).on('exit', () => events.died());
  const pipes = descriptors.map((descriptor) => child.stdio[descriptor] as Socket);
  pipes.forEach((pipe, thread) => {
    const onChunk = frameSplitter((answer) => events.answered(thread, answer));
    // A broken pipe means that the child has ended, which its own event tells.
    pipe.on('data', onChunk).on('error', () => undefined);
    pipe.unref();
  });

  return {
    send(thread, message) {
      pipes[thread].write(message);
      child.ref();
    },
    rest: () => child.unref(),
    end() {
      child.removeAllListeners('exit').kill('SIGKILL');
      for (const pipe of pipes) pipe.destroy();
    },
  };
};
