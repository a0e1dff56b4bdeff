import { copyFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { run } from '../../src/platform/desktop/device/run';
import { bundleForNode, bundleWorkers } from './node-bundle.cjs';

const require = createRequire(import.meta.url);

/** Exports the screens to `screens` in the folder. They are the same for every entry: only hosts differ. */
export async function bundleScreens(folder: string): Promise<void> {
  const screens = path.resolve(folder, 'screens');
  // A running host keeps its screens until the new ones are whole.
  const next = `${screens}.next`;
  await run(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform=web', `--output-dir=${next}`],
    {
      cwd: import.meta.dirname,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  await copyFile(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    path.join(next, 'canvaskit.wasm'),
  );
  await rm(screens, { recursive: true, force: true });
  await rename(next, screens);
}

/** Bundles an entry to `host.js` in the folder. It starts several times faster than its sources would. */
export async function bundleHost(
  entry: string,
  folder: string,
  define?: Record<string, string>,
): Promise<void> {
  const [workers] = await Promise.all([bundleWorkers(), bundleForNode(entry, path.resolve(folder, 'host.js'), define)]);
  // A host keeps the workers that it was built with, whatever is built later.
  await copyFile(workers, path.join(folder, 'workers.cjs'));
  await writeFile(path.join(folder, 'package.json'), JSON.stringify({ type: 'module', imports: { '#workers': './workers.cjs' } }));
}

export function bundleProductionHost(folder: string, purchaseServer = {}): Promise<void> {
  return bundleHost(path.join(import.meta.dirname, 'host.ts'), folder, {
    PURCHASE_SERVER: JSON.stringify(purchaseServer),
  });
}
