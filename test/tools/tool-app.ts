import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { docker } from '../../src/platform/desktop/tools/docker';
import { openApp, scratch } from '../support/app';
import { confirmAll, historyOf, pass, runPlan } from '../support/cleanup';
import { dockerEngine } from '../support/docker-engine';

export const DISK = '.docker/desktop/vms/0/data/Docker.raw';

/** An app whose only Docker is an engine of the test's own, which keeps `contents` in `DISK`. */
export async function openWithDocker(contents, { files = { 'notes.txt': 'x' }, version, ...options } = {}) {
  const folder = scratch();
  const [home, socket] = [join(folder, 'home'), join(folder, 'docker.sock')];
  const engine = await dockerEngine(socket, contents, { version });
  onTestFinished(engine.stop);
  const sockets = [{ socket, storedIn: [join(home, DISK)] }];
  const app = await openApp(files, {
    home,
    tools: { Docker: docker(home, async () => sockets) },
    ...options,
  });
  return { app, engine, sockets };
}

export async function addTool({ api }, name) {
  const place = (await api.locations.places()).find((one) => one.name === name);
  await api.locations.addPlace({ id: place.id });
}

export async function scanWithDocker(contents, options) {
  const scene = await openWithDocker(contents, options);
  await addTool(scene.app, 'Docker');
  await scene.app.scan();
  return scene;
}

/** The rows of Dev Cleanup, by their labels. */
export async function devRows({ api }) {
  const { items } = await api.findings.rows({ category: 'dev', limit: 1000 });
  return Object.fromEntries(items.map((row) => [row.label, row]));
}

export async function planRows(app, ...labels) {
  const rows = await devRows(app);
  const { refused } = await app.api.plan.add({ nodeIds: labels.map((label) => rows[label].parts[0].id) });
  expect(refused).toEqual([]);
}

/** Gives the run's id once its countdown has begun. */
export async function startRemoving(app, ...labels) {
  await planRows(app, ...labels);
  await confirmAll(app);
  const runId = await runPlan(app);
  await app.engine.removal.idle();
  return runId;
}

export async function finish(app, runId, milliseconds) {
  await pass(app, milliseconds);
  return historyOf(app, runId);
}

export const removeRows = async (app, ...labels) => finish(app, await startRemoving(app, ...labels));

/** Every figure that claims to be the whole scan is `bytes`. */
export async function expectTotal({ api }, bytes) {
  const { snapshot, categorySums } = await api.overview.current();
  const volumes = await api.overview.volumes();
  expect({
    snapshot: snapshot.totalBytes,
    categories: Object.values(categorySums).reduce((sum, part) => sum + part),
    bars: volumes.map(({ scannedBytes }) => scannedBytes),
  }).toEqual({ snapshot: bytes, categories: bytes, bars: [bytes] });
}
