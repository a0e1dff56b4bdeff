import { setTimeout as delay } from 'node:timers/promises';
import { resolveTyped } from '../../../engine/locations/typed-path';
import { rootsOf } from '../../../engine/scan/roots';
import { newSnapshot, scan, type ScanResult } from '../../../engine/scan/scan';
import { DEFAULT_SETTINGS } from '../../../model/settings';
import type { WorkerPool } from '../workers/pool';
import { commandPorts } from './ports';
import { progressLine } from './progress-line';

/** Ctrl+C arrives twice, from the terminal and through npm. Only a later one means "quit now". */
const INSIST_AFTER_MS = 1000;

/** Runs the engine's scan on folders as they were typed. Ctrl+C stops it, and keeps what was read. */
export async function scanFolders(
  typed: string[],
  findDuplicates: boolean,
  pool: WorkerPool,
): Promise<ScanResult> {
  const ports = await commandPorts(pool);
  const { files, clock, device } = ports;
  // npm runs a script in the project's folder, and tells where the command was typed.
  const workingFolder = (process.env.npm_lifecycle_event === 'scan' && process.env.INIT_CWD) || process.cwd();
  const locations = [];
  for (const folder of typed) {
    const { path } = await resolveTyped(folder, { files, home: device.home, workingFolder });
    locations.push({ id: device.newId(), path });
  }
  const roots = await rootsOf(locations, ports);

  const line = progressLine();
  const request = {
    snapshot: newSnapshot(device.newId(), clock.now(), roots),
    roots,
    granted: locations.map(({ path }) => path),
    largeThresholdBytes: DEFAULT_SETTINGS.largeThresholdBytes,
    findDuplicates,
    signal: interruption(),
    onProgress: line?.show,
  };
  return scan(request, ports).finally(line?.clear);
}

function interruption(): AbortSignal {
  const stopper = new AbortController();
  process.on('SIGINT', function stop() {
    stopper.abort();
    void delay(INSIST_AFTER_MS).then(() => process.off('SIGINT', stop));
  });
  return stopper.signal;
}
