import type { App } from '../../model/app';
import { dateTime, sum } from '../../model/basics';
import type { BlockedPath } from '../../model/blocked-path';
import type { RawPath } from '../../model/path';
import type { ScanProgress } from '../../model/scan-progress';
import type { Snapshot } from '../../model/snapshot';
import { classify } from '../classify/classify';
import { rulebookFor } from '../classify/rulebook';
import type { Comparison } from '../duplicates/comparison';
import { carryOver } from '../duplicates/earlier';
import { findDuplicates } from '../duplicates/find-duplicates';
import type { Root } from '../inventory/details';
import { Inventory } from '../inventory/inventory';
import type { ScanPorts } from '../ports';
import { Inquiry } from '../tools/inquiry';
import { blockedPathsOf, finishedStatus } from './blocked';
import { walk, type Walk, type WalkOptions } from './walk';

export interface ScanResult {
  inventory: Inventory;
  blocked: BlockedPath[];
}

export interface ScanRequest {
  /** From `newSnapshot`. */
  snapshot: Snapshot;
  roots: Root[];
  /** The paths of all locations, those that lie inside a root too. */
  granted?: readonly RawPath[];
  seenApps?: readonly App[];
  excluded?: ReadonlySet<RawPath>;
  largeThresholdBytes: number;
  findDuplicates: boolean;
  /** The snapshot before this one. Its duplicates and keepers stand until this one has its own. */
  earlier?: Inventory;
  /** Set if `readTree` takes all but these paths from `earlier`. */
  reread?: readonly RawPath[];
  signal?: AbortSignal;
  /** Another way to get the tree than walking all the roots. */
  readTree?: (options: WalkOptions) => Promise<Walk>;
  onProgress?: (change: Partial<ScanProgress>) => void;
  /** The result can be browsed from here on, while duplicates are still being looked for. */
  onClassified?: (result: ScanResult) => Promise<void>;
  /** Takes over putting the duplicates into a result that is being browsed and edited. */
  onCompared?: (comparison: Comparison) => Promise<void>;
}

export function newSnapshot(id: string, startedAt: number, roots: readonly Root[]): Snapshot {
  const volumes = [...new Map(roots.map(({ volume }) => [volume.spaceId ?? volume.id, volume])).values()];
  return {
    id,
    startedAt: dateTime(startedAt),
    status: 'running',
    totalBytes: 0,
    freeBytes: sum(volumes, (volume) => volume.freeBytes),
    deviceTotalBytes: sum(volumes, (volume) => volume.totalBytes),
    locationIds: roots.flatMap((root) => root.locationIds),
    fileCount: 0,
  };
}

/** A scan's stages, in order. It saves nothing. */
export async function scan(request: ScanRequest, ports: ScanPorts): Promise<ScanResult> {
  const { snapshot, roots, earlier, signal, onProgress } = request;
  const {
    readTree = (options) =>
      walk(
        roots.map((root) => root.path),
        ports,
        options,
      ),
  } = request;

  // The rules are compiled while the disk is read.
  void rulebookFor(ports);
  const inquiry = new Inquiry(request, ports);
  const walked = await readTree({
    skipped: request.excluded,
    signal,
    onProgress: (progress) =>
      onProgress?.({ ...progress, stage: progress.filesSized > 0 ? 'size' : 'enumerate' }),
  });

  onProgress?.({ stage: 'classify' });
  const details = await inquiry.addTo(walked.tree, await classify(walked.tree, ports, request));
  const comparison = await carryOver(earlier, walked.tree);
  // No file will be compared now, so the first count of the categories can be the last.
  const isStopped = signal?.aborted;
  if (isStopped) comparison.status = 'stopped';
  const inventory = await Inventory.of(
    isStopped ? { ...snapshot, status: 'stopped' } : snapshot,
    walked.tree,
    { ...details, comparison, keeperChoice: earlier?.keeperChoice },
    request.largeThresholdBytes,
    ports.clock,
  );
  const blocked = blockedPathsOf(walked, snapshot.id);
  await request.onClassified?.({ inventory, blocked });

  if (request.findDuplicates && !isStopped) await addDuplicates(inventory, request, ports);

  onProgress?.({ stage: 'finalize' });
  const status = signal?.aborted ? 'stopped' : finishedStatus(blocked);
  inventory.snapshot = { ...inventory.snapshot, status, finishedAt: dateTime(ports.clock.now()) };
  return { inventory, blocked };
}

async function addDuplicates(inventory: Inventory, request: ScanRequest, ports: ScanPorts): Promise<void> {
  const onProgress = (share: number) =>
    request.onProgress?.({ stage: 'duplicates', duplicatesPercent: Math.floor(100 * share) });
  onProgress(0);
  const comparison = await findDuplicates(inventory, ports, { ...request, onProgress });
  if (request.onCompared) return request.onCompared(comparison);
  inventory.comparison = comparison;
  await inventory.recount();
}
