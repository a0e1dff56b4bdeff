// Loaded into a host, this freezes its worker process, as a disk that does not answer would. A scan then
// lasts until it is stopped, on a machine of any speed.
import { spawn } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';

subscribe('child_process', ({ process: child }) =>
  child.once('spawn', () => {
    if (child.spawnfile !== process.execPath) return;
    child.kill('SIGSTOP');
    // However the host ends, this then wakes the worker, which sees that and ends too.
    const waker = spawn('sh', ['-c', `read _; kill -CONT ${child.pid}`]);
    child.once('exit', () => waker.kill());
  }),
);
