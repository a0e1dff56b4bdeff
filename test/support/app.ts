import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { apiRouter } from '../../src/engine/api/router';
import { openEngine } from '../../src/engine/engine';
import { rawPath } from '../../src/model/path';
import { manualClock } from './clock';
import { makeScratch, removeScratch, writeFiles } from './folder';
import { emptyReserve, memorySecrets, testPorts } from './ports';

/** A folder that goes when the test ends. */
export function scratch(files = {}) {
  const folder = makeScratch();
  onTestFinished(() => removeScratch(folder));
  writeFiles(folder, files);
  return folder;
}

/** A real engine on a scratch home that holds `files`. `options` are those of `testPorts`. */
export async function openApp(files = {}, options = {}) {
  const folder = scratch();
  const settings = {
    home: join(folder, 'home'),
    data: join(folder, 'data'),
    tier: 'developer',
    clock: manualClock(),
    secrets: memorySecrets(),
    ...options,
  };
  const { home, data, clock } = settings;
  for (const path of [home, data]) mkdirSync(path, { recursive: true });
  writeFiles(home, files);
  if (!options.data) writeFiles(data, emptyReserve());

  const app = {
    home,
    data,
    clock,
    engine: undefined,
    api: undefined,
    /** The errors that made scans fail. */
    scanErrors: [],
    path: (name) => (name.startsWith('/') ? name : join(home, name)),
    inventory: () => app.engine.snapshots.require(),
    /** The row of the node at a path in the home, if the snapshot has one. */
    node: (name) => app.inventory().tree.find(rawPath(app.path(name))),
    id: (name) => app.inventory().idOf(app.node(name)),
    record: (name) => app.inventory().record(app.inventory().nodeOf(app.id(name))),
    /** Adds the named folders, or the home, as locations, and scans to the end. */
    async scan(...names) {
      for (const name of names.length > 0 ? names : ['.']) await app.engine.locations.add(app.path(name));
      await app.api.scan.start();
      await app.engine.scans.idle();
      if (app.scanErrors.length > 0) throw app.scanErrors.pop();
      return app.inventory().snapshot;
    },
    async close() {
      await app.engine?.close();
      app.engine = undefined;
    },
    async restart(changes = {}) {
      await app.close();
      app.engine = await openEngine(await testPorts({ ...settings, tier: undefined, ...changes }));
      app.engine.scans.failed.subscribe((error) => app.scanErrors.push(error));
      app.api = apiRouter.createCaller(app.engine);
    },
  };
  onTestFinished(app.close);
  await app.restart({ tier: settings.tier });
  return app;
}

/** Expects a call of the API to be refused with this code. */
export function expectProblem(call, code, details = {}) {
  return expect(call).rejects.toMatchObject({ cause: { code, details } });
}
