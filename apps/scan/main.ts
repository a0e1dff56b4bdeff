import { ownThreads } from '../../src/platform/desktop/workers/own-threads';
import { WorkerPool } from '../../src/platform/desktop/workers/pool';

// The workers start on the other cores while the rest loads on this one.
const pool = new WorkerPool(undefined, ownThreads);
pool.start();
void import('../../src/platform/desktop/cli/command').then(({ runCommand }) =>
  runCommand(process.argv.slice(2), pool),
);
