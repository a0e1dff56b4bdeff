import { endPrograms } from '../device/run';
import { exitWith } from './launch-error';

const QUIT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const ORPHAN_CHECK_MS = 500;
/** Ctrl+C arrives twice, from the terminal and through npm. Only a later one means "now". */
const INSIST_AFTER_MS = 1500;

const parent = process.ppid;

/** Runs `close` and exits: on Ctrl+C, `kill`, a closed terminal, or the death of what started this process. */
export function closeOnQuit(close: () => Promise<void>): void {
  let isQuitting = false;
  function quit(signal: NodeJS.Signals) {
    if (isQuitting) return;
    isQuitting = true;
    setTimeout(() => {
      console.log(
        'Finishing what is under way. Press Ctrl+C to quit now; the next launch will take it from there.',
      );
      process.once('SIGINT', endBy);
    }, INSIST_AFTER_MS);
    close().then(() => endBy(signal), exitWith);
  }
  for (const signal of QUIT_SIGNALS) process.on(signal, quit);
  // Writing to a closed terminal fails, which must not cut the run short.
  for (const output of [process.stdout, process.stderr]) output.on('error', () => {});
  // When npm or the dev runner is killed, no signal reaches what it started.
  const isSupervised = process.env.npm_lifecycle_event !== undefined || process.send !== undefined;
  if (isSupervised) setInterval(() => process.ppid !== parent && quit('SIGHUP'), ORPHAN_CHECK_MS);
}

/** `process.exit` would wait for ever on a thread that is stuck on a dead network mount. */
function endBy(signal: NodeJS.Signals) {
  endPrograms();
  process.removeAllListeners(signal).kill(process.pid, signal);
}
