import { Subject } from 'rxjs';
import { MB } from '../../model/basics';
import { Problem } from '../../model/problem';
import type { Snapshot } from '../../model/snapshot';
import type { Core } from '../core';
import { loadComparison, saveComparison } from '../duplicates/saved-comparison';
import { pacer, takeSteps } from '../pace';
import { tallySteps } from '../tree/tally';
import { Turns } from '../turns';
import { Inventory } from './inventory';
import { loadTree, savedBytes, saveTree, shapeChecks } from './saved-tree';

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
  /** An older snapshot that is open to be looked at. */
  older?: Inventory;
  /** The current snapshot, until its comparison is saved. That ends later than the rest of its scan. */
  private comparing?: Inventory;
  private readonly saving = new Turns();
  private readonly editing = new Turns();

  private constructor(private readonly core: Core) {}

  static async open(core: Core): Promise<Snapshots> {
    const snapshots = new Snapshots(core);
    const interrupted = snapshots.all().filter(({ status }) => status === 'running');
    await core.store.snapshots.put(
      interrupted.map((snapshot) => ({ ...snapshot, status: 'failed', failure: { code: 'interrupted' } })),
    );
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

  hasTree(id: string): boolean {
    return id === this.current?.snapshot.id || this.core.store.savedTrees.get(id) !== undefined;
  }

  /** Opens any snapshot whose tree is kept. No plan takes the nodes of an older one. */
  async view(id: string): Promise<Inventory> {
    if (id === this.current?.snapshot.id) return this.current;
    const older = id === this.older?.snapshot.id ? this.older : await this.load(id);
    if (!older) throw new Problem('unknown_item');
    return (this.older = older);
  }

  /** A tree that is damaged, or that names what this release no longer knows, counts as not saved. */
  private load(id: string): Promise<Inventory | undefined> {
    return this.read(id).catch(() => undefined);
  }

  private async read(id: string): Promise<Inventory | undefined> {
    const { store, settings, ports } = this.core;
    const snapshot = store.snapshots.get(id);
    const { removedNodes, keeperChoice } = store.savedTrees.get(id) ?? {};
    const saved = removedNodes && (await loadTree(store.chunks, id));
    if (!snapshot || !saved) return undefined;
    await takeSteps(shapeChecks(saved.tree), pacer(ports.clock));
    await takeSteps(tallySteps(saved.tree, removedNodes), pacer(ports.clock));
    return Inventory.of(
      snapshot,
      saved.tree,
      { ...saved.details, keeperChoice, comparison: await loadComparison(store.chunks, id) },
      settings.value.largeThresholdBytes,
      ports.clock,
    );
  }

  /** Puts a scan's result on screen. Its tree is saved behind that. */
  async show(current: Inventory): Promise<void> {
    const previous = this.current;
    this.current = this.comparing = current;
    this.older = undefined;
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
      await inventory.recount();
      await this.update(inventory);
      if (this.isSaved(inventory)) await this.saveEdits(inventory);
    });
  }

  private isSaved({ snapshot }: Inventory): boolean {
    return this.core.store.savedTrees.get(snapshot.id) !== undefined;
  }

  /** Saves the current tree, unless it is saved or there is no room. Worth calling when space has come back. */
  saveCurrent(): Promise<void> {
    return this.saving.take(async () => {
      const inventory = this.current;
      if (!inventory) return;
      if (!this.isSaved(inventory)) await this.saveIfRoom(inventory);
      const { snapshot, comparison } = inventory;
      if (inventory !== this.comparing || comparison.status === 'running' || !this.isSaved(inventory)) return;
      this.comparing = undefined;
      await saveComparison(this.core.store.chunks, snapshot.id, comparison);
    });
  }

  private async saveIfRoom(inventory: Inventory): Promise<void> {
    const { store, ports } = this.core;
    const volume = await ports.files.volume(ports.device.dataFolder).catch(() => undefined);
    this.lacksRoom = !volume || volume.freeBytes < savedBytes(inventory.tree) + SPARE_BYTES;
    if (this.lacksRoom) return this.core.changes.next('all');
    await saveTree(store.chunks, inventory.snapshot.id, inventory.tree, inventory);
    await this.saveEdits(inventory);
    await this.dropOld();
  }

  /** Frees what a deleted report held on to. */
  prune(): Promise<void> {
    return this.saving.take(() => this.dropOld());
  }

  private async applyThreshold(bytes: number): Promise<void> {
    if (this.current?.largeThresholdBytes !== bytes)
      await this.edit((inventory) => (inventory.largeThresholdBytes = bytes));
  }

  private saveEdits({ snapshot, removed, keeperChoice }: Inventory): Promise<void> {
    return this.core.store.savedTrees.put({ id: snapshot.id, removedNodes: [...removed], keeperChoice });
  }

  /** Keeps the newest saved tree, and the next few that a report leads to. */
  private async dropOld(): Promise<void> {
    const { store } = this.core;
    const reported = new Set(store.reports.all().map(({ snapshotId }) => snapshotId));
    const ids = this.all().map(({ id }) => id);
    const trees = ids
      .filter((id) => store.savedTrees.get(id))
      .filter((id, index) => index === 0 || reported.has(id))
      .slice(0, KEPT_TREES);
    const dropped = ids.filter(
      (id, index) => index > 0 && id !== this.current?.snapshot.id && !trees.includes(id),
    );
    if (this.older && dropped.includes(this.older.snapshot.id)) this.older = undefined;
    await store.savedTrees.remove(dropped);
    await store.blockedPaths.removeWhere(({ snapshotId }) => dropped.includes(snapshotId));
    await store.snapshots.remove(dropped);
    await store.chunks.keepOnly((id) => trees.includes(id) || store.reports.get(id) !== undefined);
  }
}
