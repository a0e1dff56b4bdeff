// Loaded into a host, this freezes its worker process, as a disk that does not answer would. A scan then
// lasts until it is stopped, on a machine of any speed.
import { subscribe } from 'node:diagnostics_channel';

subscribe('child_process', ({ process: child }) =>
  child.once('spawn', () => {
    if (child.spawnfile !== process.execPath) return;
    child.kill('SIGSTOP');
    // Frozen, it would not notice that the host has gone.
    process.once('exit', () => child.kill('SIGKILL'));
  }),
);
