import type { CleanupRun } from '../../model/cleanup-run';
import { isOfSnapshot, rowIn } from '../../model/node-id';
import type { RawPath } from '../../model/path';
import type { Core } from '../core';
import type { Inventory } from '../inventory/inventory';
import type { Snapshots } from '../inventory/snapshots';
import type { Scans } from '../scan/scans';
import { fingerprint } from '../tree/fingerprint';
import { nodeFinder } from '../tree/node-finder';
import { Turns } from '../turns';
import { trashNodes } from './trash/nodes';

const isFrom = ({ snapshot }: Inventory, { outcomes }: CleanupRun) =>
  isOfSnapshot(outcomes[0].nodeId, snapshot.id);

/** Keeps the current snapshot in line with what the runs do to the disk. */
export class MapFollower {
  private readonly turns = new Turns();
  private isClosed = false;

  constructor(
    private readonly core: Core,
    private readonly snapshots: Snapshots,
    private readonly scans: Scans,
  ) {}

  /** After a restart, the saved snapshot can be older than the last runs. */
  async catchUp(): Promise<void> {
    const since = this.snapshots.current?.snapshot.startedAt;
    if (!since) return;
    await this.hideTrash();
    const later = this.core.store.runs.all().filter(({ finishedAt }) => finishedAt && finishedAt >= since);
    this.rereadLater((inventory) => stalePaths(inventory, later));
  }

  async follow(run: CleanupRun): Promise<void> {
    await this.applyRuns();
    if (run.finishedAt) this.rereadLater((inventory) => stalePaths(inventory, [run]));
  }

  /** What waits in the app trash is never offered, and never counted. */
  async hideTrash(): Promise<void> {
    const inventory = this.snapshots.require();
    const nodes = trashNodes(inventory, this.core.ports.device.dataFolder);
    await this.setRemoved(inventory, new Map(nodes.map((node) => [node, true])));
    await this.applyRuns();
  }

  /** Reads paths from the disk again, once no scan runs: one that is running may have seen them half done. */
  rereadLater(pathsIn: (inventory: Inventory) => RawPath[]): void {
    void this.turns.take(async () => {
      while (this.scans.progress) await this.scans.idle();
      if (!this.snapshots.current || this.isClosed) return;
      const paths = pathsIn(this.snapshots.current);
      // A snapshot that a full disk had no room for may fit now.
      await (paths.length > 0 ? this.scans.refresh(paths) : this.snapshots.saveCurrent());
    });
  }

  idle(): Promise<void> {
    return this.turns.idle();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.scans.stop();
    await this.idle();
  }

  private async applyRuns(): Promise<void> {
    const inventory = this.snapshots.current;
    if (!inventory) return;
    const isRemoved = new Map<number, boolean>();
    const runs = this.core.store.runs.all();
    for (const run of runs.filter((one) => isFrom(inventory, one))) {
      for (const outcome of run.outcomes) {
        const node = rowIn(outcome.nodeId);
        isRemoved.set(node, Boolean(outcome.isAway || isRemoved.get(node)));
      }
    }
    // A scan that began before another snapshot's run has seen that run's items at home.
    const find = nodeFinder(inventory.tree);
    for (const run of runs.filter((one) => !one.finishedAt && !isFrom(inventory, one))) {
      for (const { path, print, isAway } of run.outcomes) {
        const node = isAway ? find(path) : undefined;
        if (node !== undefined && fingerprint(inventory.tree, node) === print) isRemoved.set(node, true);
      }
    }
    await this.setRemoved(inventory, isRemoved);
  }

  private async setRemoved(inventory: Inventory, isRemoved: Map<number, boolean>): Promise<void> {
    const { removed } = inventory;
    const changed = [...isRemoved].filter(([node, isGone]) => removed.has(node) !== isGone);
    for (const [node, isGone] of changed) removed[isGone ? 'add' : 'delete'](node);
    if (changed.length > 0) await this.snapshots.edit(() => undefined);
  }
}

/** Where the snapshot and the outcomes of `runs` disagree. */
function stalePaths(inventory: Inventory, runs: CleanupRun[]): RawPath[] {
  const find = nodeFinder(inventory.tree);
  return runs.flatMap((run) =>
    run.outcomes.flatMap(({ path, putAt, isAway, print, error }) => {
      if (isAway === undefined) return [];
      if (putAt && find(putAt) === undefined) return [putAt];
      const node = find(path);
      if (node === undefined) return isAway ? [] : [path];
      const wasEditedInTrash = error === 'changed' && isFrom(inventory, run);
      return isAway || wasEditedInTrash || fingerprint(inventory.tree, node) !== print ? [path] : [];
    }),
  );
}
