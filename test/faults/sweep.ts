// Fails every file and database operation of a cleanup in turn, in every way, on all cores.
// A pattern as its argument narrows it, as in: npm run test:faults -- '^Undo, kill -9 at 3$'
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { bundleForNode, bundleWorkers } from '../../apps/desktop/node-bundle.cjs';
import { allPoints } from './trial';

const [only = ''] = process.argv.slice(2);
await bundleWorkers();
const [victim, worker] = await Promise.all(
  ['victim', 'worker'].map((name) => bundleForNode(`test/faults/${name}.ts`, `dist/faults/${name}.cjs`)),
);

const points = (await allPoints()).filter(({ journey, kind, at }) =>
  `${journey}, ${kind} at ${at}`.match(only),
);
console.log(`${points.length} points to try`);

const tried = {};
let failures = 0;

async function work() {
  const child = fork(worker, { execArgv: [] });
  child.on('exit', (code) => code && process.exit(code));
  for (let point = points.shift(); point; point = points.shift()) {
    if (points.length % 100 === 0) console.log(`${points.length} to go`);
    child.send({ point, victim });
    const [{ wasReached, failure }] = await once(child, 'message');
    if (wasReached) tried[point.kind] = (tried[point.kind] ?? 0) + 1;
    if (!failure) continue;
    console.error(`Broken promise ${++failures}: ${failure}`);
    // A failed trial can leave its engine open.
    child.kill();
    return work();
  }
  child.kill();
}

await Promise.all(Array.from({ length: availableParallelism() }, work));
console.table(tried);
const held = Object.values(tried).reduce((total, count) => total + count, 0);
console.log(`Tried ${held + failures} points. The five promises held at ${held}.`);
process.exit(failures > 0 || held === 0 ? 1 : 0);
