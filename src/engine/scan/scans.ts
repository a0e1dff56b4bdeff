import { Subject } from 'rxjs';
import * as v from 'valibot';
import { dateTime } from '../../model/basics';
import type { RawPath } from '../../model/path';
import { rulesOfKind } from '../../model/path-rule';
import { FileProblem, Problem } from '../../model/problem';
import { advanced, NO_PROGRESS, type ScanProgress } from '../../model/scan-progress';
import { scanTimeOf, type Snapshot } from '../../model/snapshot';
import { rememberApps } from '../apps/seen-apps';
import type { Core } from '../core';
import type { Root } from '../inventory/details';
import type { Inventory } from '../inventory/inventory';
import type { Snapshots } from '../inventory/snapshots';
import type { Locations } from '../locations/locations';
import { ProgressThrottle } from '../progress-throttle';
import { withStaleTools } from '../tools/stale-tools';
import { finishedStatus } from './blocked';
import { rewalk } from './rewalk';
import { rootsOf } from './roots';
import { newSnapshot, scan, type ScanRequest } from './scan';

type Refresh = Pick<ScanRequest, 'readTree' | 'reread'>;

/** A refresh that is stopped before it has read its paths is dropped, so that a whole snapshot stays whole. */
class GivenUp extends Error {}

/** Runs one scan at a time, and makes its result the current snapshot. */
export class Scans {
  /** Set while a scan runs. */
  progress?: ScanProgress;
  /** Tells of each scan of all the locations that has ended with a result. */
  readonly finished = new Subject<Inventory>();
  /** Tells when the current snapshot has got its own duplicates. */
  readonly compared = new Subject<void>();
  /** Tells of each error that made a scan fail. */
  readonly failed = new Subject<unknown>();
  private stopper = new AbortController();
  private running: Promise<void> = Promise.resolve();
  private readonly throttle = new ProgressThrottle();

  constructor(
    private readonly core: Core,
    private readonly locations: Locations,
    private readonly snapshots: Snapshots,
  ) {}

  /** Starts a scan of the enabled locations, and resolves once it is under way. */
  async start(): Promise<void> {
    const roots = await rootsOf(await this.locations.targets(), this.core.ports, this.excluded());
    if (roots.length === 0) throw new Problem('no_locations');
    this.launch(roots);
  }

  /** Makes a new snapshot from the current one, reading only `paths` from the disk again. */
  async refresh(paths: readonly RawPath[]): Promise<void> {
    const inventory = this.snapshots.require();
    const blocked = this.core.store.blockedPaths
      .all()
      .filter(({ snapshotId }) => snapshotId === inventory.snapshot.id);
    const { roots, stale } = withStaleTools(inventory, [...paths, ...blocked.map(({ path }) => path)]);
    this.launch(roots, {
      reread: stale,
      readTree: (options) => rewalk(inventory.tree, stale, this.core.ports, options),
    });
    await this.running;
  }

  async stop(): Promise<void> {
    this.stopper.abort();
    this.advance({ isStopped: true });
    await this.running;
  }

  /** Resolves when no scan runs. */
  idle(): Promise<void> {
    return this.running;
  }

  private granted(): RawPath[] {
    return this.locations.all().flatMap(({ enabled, path }) => (enabled ? [path] : []));
  }

  /** Making a folder a location that can be read outweighs having excluded it. */
  private excluded(): Set<RawPath> {
    const paths = new Set(rulesOfKind(this.core.store.pathRules, 'exclude').map(({ path }) => path));
    for (const { enabled, accessState, path } of this.locations.all())
      if (enabled && accessState === 'granted') paths.delete(path);
    return paths;
  }

  private launch(roots: Root[], refresh?: Refresh): void {
    if (this.progress) throw new Problem('scan_running');
    this.progress = NO_PROGRESS;
    this.stopper = new AbortController();
    this.running = this.run(roots, refresh).finally(() => {
      this.progress = undefined;
      this.core.changes.next('all');
    });
    this.core.changes.next('all');
  }

  private async run(roots: Root[], refresh?: Refresh): Promise<void> {
    const { ports, store, settings } = this.core;
    // Snapshots are ordered by their start, which must hold when the clock has been set back.
    const startedAt = Math.max(
      ports.clock.now(),
      ...this.snapshots
        .all()
        .slice(0, 1)
        .map((last) => Date.parse(last.startedAt) + 1),
    );
    const snapshot = newSnapshot(ports.device.newId(), startedAt, roots);
    const { signal } = this.stopper;
    const refreshed = refresh && this.snapshots.current?.snapshot;
    if (refreshed) snapshot.basedOnScanAt = scanTimeOf(refreshed);
    try {
      await store.snapshots.put(snapshot);
      const { inventory, blocked } = await scan(
        {
          snapshot,
          roots,
          ...refresh,
          earlier: this.snapshots.current,
          granted: this.granted(),
          excluded: this.excluded(),
          seenApps: store.seenApps.all().map(({ app }) => app),
          largeThresholdBytes: settings.value.largeThresholdBytes,
          findDuplicates: true,
          signal,
          onProgress: (change) => this.advance(change),
          onClassified: async (result) => {
            if (refresh && signal.aborted) throw new GivenUp();
            await store.blockedPaths.put(result.blocked);
            await rememberApps(this.core, result.inventory.classification.apps);
            await this.snapshots.show(result.inventory);
          },
          onCompared: async (comparison) => {
            await this.snapshots.edit((current) => (current.comparison = comparison));
            this.compared.next();
            void this.snapshots.saveCurrent();
          },
        },
        ports,
      );
      // A blocked path can be excluded while duplicates are looked for.
      const status = finishedStatus(blocked.map((path) => store.blockedPaths.get(path.id) ?? path));
      await this.snapshots.update(inventory, endingOf(refreshed ?? inventory.snapshot) ?? { status });
      if (!refresh) this.finished.next(inventory);
    } catch (error) {
      if (error instanceof GivenUp) return store.snapshots.remove(snapshot.id);
      const finishedAt = dateTime(ports.clock.now());
      const ending = { status: 'failed', failure: failureOf(error), finishedAt } as const;
      const { current } = this.snapshots;
      await (current?.snapshot.id === snapshot.id
        ? this.snapshots.update(current, ending)
        : store.snapshots.put({ ...snapshot, ...ending }));
      this.failed.next(error);
    }
  }

  private advance(change: Partial<ScanProgress>): void {
    const before = this.progress;
    if (!before) return;
    const next = (this.progress = advanced(before, change));
    const isNews = next.stage !== before.stage || next.isStopped !== before.isStopped;
    if (this.throttle.admits(this.core.ports.clock.now(), isNews)) this.core.changes.next('scan');
  }
}

/** How a scan ended, if not at its end. Reading a few paths again does not change that. */
function endingOf({ status, failure }: Snapshot): Partial<Snapshot> | undefined {
  return status === 'stopped' || status === 'failed' ? { status, failure } : undefined;
}

function failureOf(error: unknown): Snapshot['failure'] {
  if (error instanceof Problem && v.is(FileProblem, error.code)) return { code: error.code };
  return { code: 'fault', message: error instanceof Error ? error.message : String(error) };
}
