import { copyFile, rename, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { build } from 'esbuild';
import { run } from '../../src/platform/desktop/device/run';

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
  await build({
    entryPoints: { host: entry },
    outdir: folder,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    define,
    // These load files from their own folders.
    external: ['better-sqlite3', 'koffi', '@node-rs/xxhash', 'open'],
    // For the packages that are CommonJS.
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
    logLevel: 'silent',
  });
}

export function bundleProductionHost(folder: string, purchaseServer = {}): Promise<void> {
  return bundleHost(path.join(import.meta.dirname, 'host.ts'), folder, {
    PURCHASE_SERVER: JSON.stringify(purchaseServer),
  });
}
