import type { Belonging } from '../../model/app';
import { sum } from '../../model/basics';
import { pathText, type RawPath } from '../../model/path';
import { Problem } from '../../model/problem';
import type { Refusal } from '../../model/refusal';
import type { PlanItem, RemovalPlan } from '../../model/removal-plan';
import { higherRisk, type Risk } from '../../model/risk';
import { riskOf } from '../classify/risk';
import type { Core } from '../core';
import { digest } from '../digest';
import { isExtraCopy } from '../duplicates/groups';
import type { Snapshots } from '../inventory/snapshots';
import { refusalsOf } from '../refusals/refusals';
import { nearestIn } from '../tree/ancestry';
import { fingerprint } from '../tree/fingerprint';
import { nodeFinder } from '../tree/node-finder';
import { bytesFreed } from '../tree/shared';

export interface PlanEntry {
  node: number;
  risk: Risk;
  /** Its share of what the plan frees. */
  sizeBytes: number;
  /** It is of medium or high risk, and the user has not confirmed it as it is now. */
  needsReview: boolean;
  /** It is in the plan as an extra copy. */
  isCopy?: boolean;
  belonging?: Belonging;
  restOf?: RawPath;
}

const OPEN_STATES: RemovalPlan['state'][] = ['draft', 'dry_run', 'previewed', 'preflighted'];

/** The one plan that is being put together. No item of it lies inside another, or is refused. */
export class Plan {
  record: RemovalPlan;
  /** How many items a later scan took out, because they are gone or may no longer be removed. */
  droppedCount = 0;
  private items = new Map<number, PlanItem>();
  private sizes: number[] = [];

  constructor(
    private readonly core: Core,
    private readonly snapshots: Snapshots,
  ) {
    this.record = this.blank();
  }

  /** Takes up the draft that was saved. A crash can leave one that has in fact been run. */
  load(): Promise<void> {
    const { plans, runs } = this.core.store;
    const ran = new Set(runs.all().map(({ planId }) => planId));
    this.record =
      plans.all().find(({ id, state }) => OPEN_STATES.includes(state) && !ran.has(id)) ?? this.record;
    return this.revise();
  }

  has(node: number): boolean {
    return this.items.has(node);
  }

  /** Risk is asked anew each time, since it can rise while the plan stands. */
  entries(): PlanEntry[] {
    return [...this.items].map(([node, { confirmation, isCopy, belonging, restOf }], index) => {
      const { risk } = riskOf(this.snapshots.require(), node);
      const accepted = confirmation?.risk ?? 'low';
      return {
        node,
        risk,
        sizeBytes: this.sizes[index],
        needsReview: higherRisk(accepted, risk) !== accepted,
        isCopy,
        belonging,
        restOf,
      };
    });
  }

  /** The status of the scan, if it did not reach its end and the user has yet to accept that. */
  get unconfirmedScan(): 'stopped' | 'failed' | undefined {
    const status = this.snapshots.current?.snapshot.status;
    return (status === 'stopped' || status === 'failed') && !this.record.isScanConfirmed ? status : undefined;
  }

  requireConfirmedScan(): void {
    const status = this.unconfirmedScan;
    if (status) throw new Problem('scan_unconfirmed', { status, snapshotId: this.record.snapshotId });
  }

  confirmScan(snapshotId: string): Promise<void> {
    if (snapshotId !== this.record.snapshotId) throw new Problem('plan_changed');
    return this.save({ isScanConfirmed: true });
  }

  /** `belongings` ties items, by their paths, to the app that they go with. */
  async add(nodeIds: readonly string[], belongings = new Map<RawPath, Belonging | undefined>()) {
    const inventory = this.snapshots.require();
    const nodes = new Set(nodeIds.map((id) => inventory.nodeOf(id)));
    this.requireConfirmedScan();
    const refusalOf = refusalsOf(inventory, this.core);
    const refused: { nodeId: string; path: string; refusal: Refusal }[] = [];
    const items = new Map(this.items);
    for (const node of nodes) {
      const path = inventory.tree.path(node);
      const refusal = refusalOf(node);
      if (refusal) refused.push({ nodeId: inventory.idOf(node), path: pathText(path), refusal });
      else if (belongings.has(path))
        items.set(node, { ...items.get(node), path, belonging: belongings.get(path) });
      else if (!items.has(node)) items.set(node, { path });
    }
    for (const node of items.keys()) {
      if (nearestIn(inventory.tree, items, inventory.tree.parent[node])) items.delete(node);
    }
    const addedCount = [...items.keys()].filter((node) => !this.items.has(node)).length;
    if (addedCount + belongings.size > 0) await this.replace(items);
    return { addedCount, refused };
  }

  async remove(nodeIds: readonly string[]): Promise<void> {
    const inventory = this.snapshots.require();
    const items = new Map(this.items);
    const staying = new Set(nodeIds.map((id) => items.get(inventory.nodeOf(id))?.path));
    // An app that stays keeps its files.
    for (const [node, { path, belonging }] of items)
      if ([path, ...(belonging?.keptBy?.paths ?? [])].some((one) => staying.has(one))) items.delete(node);
    if (items.size < this.items.size) await this.replace(items);
  }

  /** Replaces a planned folder by all that it holds, except `staying` and the folders on the way to them. */
  async narrow(folder: number, staying: readonly number[]): Promise<void> {
    const inventory = this.snapshots.require();
    const { tree } = inventory;
    const refusalOf = refusalsOf(inventory, this.core);
    const [kept, onTheWay] = [new Set(staying), new Set(staying.flatMap((node) => tree.lineage(node)))];
    const restOf = tree.path(folder);
    const items = new Map(this.items);
    items.delete(folder);
    tree.visit(folder, (node) => {
      if (onTheWay.has(node)) return !kept.has(node);
      if (!refusalOf(node)) items.set(node, { path: tree.path(node), restOf });
      return false;
    });
    await this.replace(items);
  }

  async clear(): Promise<void> {
    if (this.snapshots.current) await this.replace(new Map());
  }

  confirm(entries: readonly PlanEntry[]): Promise<void> {
    const { tree } = this.snapshots.require();
    for (const { node, risk } of entries) {
      const confirmation = { risk, print: fingerprint(tree, node) };
      this.items.set(node, { ...this.items.get(node), path: tree.path(node), confirmation });
    }
    const isReviewed = !this.entries().some(({ needsReview }) => needsReview);
    return this.save({
      items: [...this.items.values()],
      state: isReviewed ? 'preflighted' : this.record.state,
    });
  }

  /** Finds the items again, after the snapshot or the rules have changed. */
  async revise({ isByScan = false } = {}): Promise<void> {
    const inventory = this.snapshots.current;
    if (!inventory) return;
    const find = nodeFinder(inventory.tree);
    const refusalOf = refusalsOf(inventory, this.core);
    const items = new Map<number, PlanItem>();
    for (const { confirmation, isCopy, ...item } of this.record.items) {
      const node = find(item.path);
      if (node === undefined || refusalOf(node) || (isCopy && !isExtraCopy(inventory, node))) continue;
      const isAsSeen = confirmation && confirmation.print === fingerprint(inventory.tree, node);
      items.set(node, isAsSeen ? { ...item, confirmation } : item);
    }
    const isRescan = inventory.snapshot.id !== this.record.snapshotId;
    const dropped = this.record.items.length - items.size;
    await this.replace(items, isRescan ? dropped : this.droppedCount + (isByScan ? dropped : 0));
  }

  mark(state: RemovalPlan['state']): Promise<void> {
    return this.save({ state });
  }

  /** Hands the plan over to a run, and begins an empty one. */
  async handOver(): Promise<void> {
    const saved = this.save({ state: 'running', items: [] });
    this.record = this.blank();
    await Promise.all([saved, this.clear()]);
  }

  private replace(items: Map<number, PlanItem>, droppedCount = 0): Promise<void> {
    const inventory = this.snapshots.require();
    const { tree, snapshot } = inventory;
    const nodes = [...items.keys()];
    for (const [node, item] of items) {
      const { path, confirmation, restOf, belonging = inventory.findings.at(node)?.belonging } = item;
      const isCopy = isExtraCopy(inventory, node) || item.isCopy;
      // Spread, each item would get a shape of its own, and be many times slower to read.
      items.set(node, { path, confirmation, restOf, belonging, isCopy });
    }
    this.items = items;
    this.droppedCount = droppedCount;
    this.sizes = bytesFreed(tree, nodes);
    const itemIds = nodes.map((node) => inventory.idOf(node));
    // An Undo can put something back into a planned folder, which leaves its id as it was.
    const goneFromInside = tree.leftOut.filter((node) => nearestIn(tree, items, node)).sort((a, b) => a - b);
    const version = digest([this.record.id, snapshot.id, nodes, goneFromInside]);
    return this.save({
      snapshotId: snapshot.id,
      itemIds,
      items: [...items.values()],
      totalBytes: sum(this.sizes, (bytes) => bytes),
      maxRisk: highestRisk(this.entries()),
      version,
      state: version === this.record.version ? this.record.state : 'draft',
      isScanConfirmed: this.record.isScanConfirmed && snapshot.id === this.record.snapshotId,
    });
  }

  private save(change: Partial<RemovalPlan>): Promise<void> {
    this.record = { ...this.record, ...change };
    this.core.changes.next('plan');
    return this.core.store.plans.put(this.record);
  }

  private blank(): RemovalPlan {
    const id = this.core.ports.device.newId();
    const contents = { itemIds: [], items: [], totalBytes: 0, isScanConfirmed: false };
    return { id, snapshotId: 'none', version: id, state: 'draft', maxRisk: 'low', ...contents };
  }
}

export function highestRisk(entries: readonly PlanEntry[]): Risk {
  return entries.reduce<Risk>((highest, { risk }) => higherRisk(highest, risk), 'low');
}
