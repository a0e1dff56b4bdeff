// The process that the phone benchmark runs: LAUNCH TREE SCRATCH. It prints its figures as JSON.
import { Platform } from './runtime';
import { monitorEventLoopDelay } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';
import { localServices } from '../../../dev/stand-ins/local-services';
import { apiRouter } from '../../../src/engine/api/router';
import { openEngine } from '../../../src/engine/engine';
import { TOP } from '../../../src/engine/tree/tree';
import { phonePorts, thisSystem } from '../../../src/platform/phone/phone-ports';
import { phone } from '../native/phone';

const [launch, tree, scratch] = process.argv.slice(2);
const steps = [];

async function measured(name, work) {
  const holds = monitorEventLoopDelay({ resolution: 1 });
  holds.enable();
  await setTimeout(5);
  const start = performance.now();
  const result = await work();
  const seconds = (performance.now() - start) / 1000;
  await setTimeout(5);
  holds.disable();
  steps.push({
    name,
    seconds,
    longestHoldMs: holds.max / 1e6,
    peakBytes: process.resourceUsage().maxRSS * 1024,
  });
  return result;
}

async function main() {
  phone.reset(Platform.OS, scratch);
  const folder = `${phone.storage}/Work`;
  phone.mounts.unshift([folder, tree]);
  phone.picks.push(folder);
  phone.grants.add(folder);

  const open = () => phonePorts(thisSystem(), localServices).then(openEngine);
  const engine = await (launch === 'first' ? open() : measured('Reopen', open));
  const api = apiRouter.createCaller(engine);
  if (launch === 'first') {
    await api.locations.pick();
    await measured('Scan and save', async () => {
      await api.scan.start();
      await engine.scans.idle();
      await engine.close();
    });
  }
  const { fileCount } = engine.snapshots.require().snapshot;
  if (launch === 'second') {
    await measured('Open each page', async () => {
      const pages = [
        () => api.overview.current(),
        () => api.findings.reclaimable(),
        () => api.explore.map({}),
        () => api.explore.largeFiles({}),
        () => api.findings.list({ category: 'dev' }),
      ];
      for (const page of pages) await setTimeout(5).then(page);
    });
    await measured('Follow a removal and its Undo', async () => {
      const { tree } = engine.snapshots.require();
      const [location] = tree.children(TOP);
      await engine.snapshots.edit(({ removed }) =>
        tree.children(location).forEach((item) => removed.add(item)),
      );
      await engine.snapshots.edit(({ removed }) => removed.clear());
    });
    await api.scan.start();
    await setTimeout(500);
    await measured('Stop a scan', api.scan.stop);
    await engine.close();
  }
  console.log(JSON.stringify({ fileCount, steps }));
}

void main();
