import { Subject } from 'rxjs';
import { MB } from '../../model/basics';
import { Problem } from '../../model/problem';
import type { Snapshot } from '../../model/snapshot';
import type { Core } from '../core';
import { pacer, takeSteps } from '../pace';
import { tally, tallySteps } from '../tree/tally';
import { Turns } from '../turns';
import { Inventory } from './inventory';
import { loadTree, savedBytes, saveTree } from './saved-tree';

const KEPT_TREES = 3;
/** A tree is saved only if this much stays free: the app must not be what fills the disk. */
const SPARE_BYTES = 20 * MB;

/** The snapshot that the screens show, and the saved ones behind it. */
export class Snapshots {
  current?: Inventory;
  /** The current tree is not saved, because the disk is too full. */
  lacksRoom = false;
  /** Tells when another snapshot has become the current one. */
  readonly replaced = new Subject<{ previous?: Inventory; current: Inventory }>();
  private readonly saving = new Turns();
  private readonly editing = new Turns();

  private constructor(private readonly core: Core) {}

  static async open(core: Core): Promise<Snapshots> {
    const snapshots = new Snapshots(core);
    const interrupted = snapshots.all().filter(({ status }) => status === 'running');
    await core.store.snapshots.put(interrupted.map((snapshot) => ({ ...snapshot, status: 'failed' })));
    for (const { id } of snapshots.all()) snapshots.current ??= await snapshots.load(id);
    core.settings.onChange(({ largeThresholdBytes }) => snapshots.applyThreshold(largeThresholdBytes));
    return snapshots;
  }

  /** Newest first. */
  all(): Snapshot[] {
    const byStart = (a: Snapshot, b: Snapshot) => Date.parse(a.startedAt) - Date.parse(b.startedAt);
    return this.core.store.snapshots.all().sort(byStart).reverse();
  }

  require(): Inventory {
    if (!this.current) throw new Problem('not_scanned');
    return this.current;
  }

  /** Opens a snapshot, if its tree is still kept. */
  async load(id: string): Promise<Inventory | undefined> {
    const { store, settings, ports } = this.core;
    const snapshot = store.snapshots.get(id);
    const removedNodes = store.savedTrees.get(id)?.removedNodes;
    const saved = removedNodes && (await loadTree(store.chunks, id));
    if (!snapshot || !saved) return undefined;
    await takeSteps(tallySteps(saved.tree, removedNodes), pacer(ports.clock));
    const inventory = await Inventory.of(
      snapshot,
      saved.tree,
      saved.details,
      settings.value.largeThresholdBytes,
      ports.clock,
    );
    for (const node of removedNodes) inventory.removed.add(node);
    return inventory;
  }

  /** Puts a scan's result on screen. Its tree is saved behind that. */
  async show(current: Inventory): Promise<void> {
    const previous = this.current;
    this.current = current;
    this.replaced.next({ previous, current });
    await this.applyThreshold(this.core.settings.value.largeThresholdBytes);
    await this.update(current);
    void this.saveCurrent();
  }

  /** Changes fields of a snapshot's record. */
  async update(inventory: Inventory, change: Partial<Snapshot> = {}): Promise<void> {
    inventory.snapshot = { ...inventory.snapshot, ...change };
    const saved = this.core.store.snapshots.put(inventory.snapshot);
    this.core.changes.next('all');
    await saved;
  }

  /** Makes a change to the current snapshot that its totals or categories must follow. */
  edit(change: (inventory: Inventory) => void): Promise<void> {
    return this.editing.take(async () => {
      const inventory = this.current;
      if (!inventory) return;
      change(inventory);
      tally(inventory.tree, inventory.removed);
      await inventory.recount();
      await this.update(inventory);
      if (this.isSaved(inventory)) await this.saveRemoved(inventory);
    });
  }

  private isSaved({ snapshot }: Inventory): boolean {
    return this.core.store.savedTrees.get(snapshot.id) !== undefined;
  }

  /** Saves the current tree, unless it is saved or there is no room. Worth calling when space has come back. */
  saveCurrent(): Promise<void> {
    const { store, ports } = this.core;
    return this.saving.take(async () => {
      const inventory = this.current;
      if (!inventory || this.isSaved(inventory)) return;
      const volume = await ports.files.volume(ports.device.dataFolder).catch(() => undefined);
      this.lacksRoom = !volume || volume.freeBytes < savedBytes(inventory.tree) + SPARE_BYTES;
      if (this.lacksRoom) return this.core.changes.next('all');
      await saveTree(store.chunks, inventory.snapshot.id, inventory.tree, inventory);
      await this.saveRemoved(inventory);
      await this.dropOldTrees();
    });
  }

  private async applyThreshold(bytes: number): Promise<void> {
    if (this.current?.largeThresholdBytes !== bytes)
      await this.edit((inventory) => (inventory.largeThresholdBytes = bytes));
  }

  private saveRemoved({ snapshot, removed }: Inventory): Promise<void> {
    return this.core.store.savedTrees.put({ id: snapshot.id, removedNodes: [...removed] });
  }

  private async dropOldTrees(): Promise<void> {
    const { store } = this.core;
    const saved = this.all().flatMap(({ id }) => (store.savedTrees.get(id) ? [id] : []));
    const dropped = saved.splice(KEPT_TREES);
    await store.savedTrees.remove(dropped);
    await store.blockedPaths.removeWhere(({ snapshotId }) => dropped.includes(snapshotId));
    await store.chunks.keepOnly(saved);
  }
}
