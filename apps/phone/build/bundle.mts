import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { bundleFaults, type SourceMap } from './bundle-faults.mjs';

const HERMES_MAGIC = 0x1f1903c103bc1fc6n;
const project = path.join(import.meta.dirname, '..');
const exported = (name: string) => readFileSync(path.join(project, 'dist', name));

execFileSync(
  process.execPath,
  [
    createRequire(import.meta.url).resolve('expo/bin/cli'),
    'export',
    '--source-maps',
    ...process.argv.slice(2),
  ],
  {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  },
);

const { fileMetadata } = JSON.parse(exported('metadata.json').toString()) as {
  fileMetadata: Record<string, { bundle: string }>;
};
for (const system of ['ios', 'android']) {
  const { bundle } = fileMetadata[system];
  const map = JSON.parse(exported(`${bundle}.map`).toString()) as SourceMap;
  const faults = bundleFaults(map);
  if (exported(bundle).readBigUInt64LE() !== HERMES_MAGIC) faults.push('The bundle is not Hermes bytecode');
  for (const fault of faults) console.error(`${system}: ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
  else
    console.log(
      `${system}: ${map.sources.length} modules, with no stand-in, no Node built-in and nothing that Hermes lacks`,
    );
}
