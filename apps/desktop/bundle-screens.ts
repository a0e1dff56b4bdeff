import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { run } from '../../src/platform/desktop/device/run';

const { resolve } = createRequire(import.meta.url);
const ROOT = path.resolve(import.meta.dirname, '../..');

/** All that the screens are made from. The import rules keep them from reaching anything else. */
const SOURCES = [
  'apps/desktop',
  'src/ui',
  'src/model',
  'src/platform/desktop/window',
  'src/platform/desktop/protocol.ts',
  'babel.config.cjs',
  'lingui.config.js',
  'metro.shared.cjs',
  'package-lock.json',
];

/** Exports the screens to `screens` in the folder, unless they are up to date. Every entry has the same. */
export async function bundleScreens(folder: string): Promise<void> {
  const screens = path.resolve(folder, 'screens');
  const stampFile = `${screens}.inputs`;
  const stamp = SOURCES.flatMap((source) => stampsOf(path.join(ROOT, source))).join('\n');
  if ([screens, stampFile].every(fs.existsSync) && fs.readFileSync(stampFile, 'utf8') === stamp) return;

  // A running host keeps its screens until the new ones are whole.
  const next = `${screens}.${process.pid}`;
  await run(process.execPath, [resolve('expo/bin/cli'), 'export', '--platform=web', `--output-dir=${next}`], {
    cwd: import.meta.dirname,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const skia = createRequire(resolve('@shopify/react-native-skia/package.json'));
  fs.copyFileSync(skia.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), path.join(next, 'canvaskit.wasm'));
  fs.rmSync(screens, { recursive: true, force: true });
  fs.renameSync(next, screens);
  fs.writeFileSync(stampFile, stamp);
}

function stampsOf(source: string): string[] {
  const stats = fs.statSync(source);
  if (!stats.isDirectory()) return [`${stats.mtimeMs} ${source}`];
  const names = fs.readdirSync(source).filter((name) => !name.startsWith('.'));
  return names.flatMap((name) => stampsOf(path.join(source, name)));
}
