import type { CleanupRun } from '../../model/cleanup-run';
import type { PaidTier } from '../../model/entitlement';
import type { RawPath } from '../../model/path';
import { Problem } from '../../model/problem';
import { hasLostItsApp } from '../apps/has-lost-its-app';
import type { Billing } from '../billing/billing';
import { tierOf } from '../classify/item';
import type { Core } from '../core';
import { comparePlanned } from '../duplicates/compare-planned';
import { hasKeepers } from '../duplicates/has-keepers';
import type { Snapshots } from '../inventory/snapshots';
import type { Scans } from '../scan/scans';
import { only, routed } from '../tools/routing';
import { ToolRemover } from '../tools/tool-remover';
import { nodeFinder } from '../tree/node-finder';
import { Turns } from '../turns';
import { canGoWhole, isInPlace, isNotKept, isUnused } from './checks';
import { dryRun, type DryRun } from './dry-run';
import { KeepList } from './keep-list';
import { MapFollower } from './map-follower';
import { Plan, type PlanEntry } from './plan';
import { prepareRun } from './prepare';
import { Reserve } from './reserve';
import { Runs } from './runs';
import { AppTrash } from './trash/app-trash';
import { Strays } from './trash/strays';
import type { Check } from './verdict';

/** The way from a plan to freed space: review, Run, and what follows a run. */
export class Removal {
  readonly keep: KeepList;
  readonly plan: Plan;
  readonly runs: Runs;
  readonly strays: Strays;
  private readonly checks: Check[];
  private readonly reserve: Reserve;
  private readonly map: MapFollower;
  private readonly turns = new Turns();
  private lastCheck?: { version: string; result: DryRun };

  constructor(
    private readonly core: Core,
    private readonly snapshots: Snapshots,
    private readonly scans: Scans,
    private readonly billing: Billing,
  ) {
    const { ports } = core;
    this.keep = new KeepList(core);
    this.plan = new Plan(core, snapshots);
    const tools = new ToolRemover(ports, this.keep);
    this.checks = [
      // A tool can be slow to answer, and the other checks must be fresh.
      only('objects', tools.check),
      ...[isInPlace, canGoWhole, hasKeepers, isUnused].map((check) => only('files', check(ports))),
      isNotKept(this.keep),
      hasLostItsApp(core),
    ];
    this.reserve = new Reserve(ports.journals);
    this.map = new MapFollower(core, snapshots, scans);
    this.runs = new Runs(core, {
      remover: routed(new AppTrash(ports, this.reserve), tools),
      checks: this.checks,
      reserve: this.reserve,
      follow: (run) => this.map.follow(run).then(() => this.edit((plan) => plan.revise())),
    });
    this.strays = new Strays(core, snapshots, this.runs);
  }

  async open(): Promise<void> {
    await this.reserve.fill();
    await this.edit(async (plan) => {
      await this.runs.recover();
      this.strays.noteSightings();
      await this.map.catchUp();
      await plan.load();
    });
    this.snapshots.replaced.subscribe(() => {
      this.strays.noteSightings();
      // The plan's rows must be the new snapshot's before anything else can look at them.
      void this.plan.revise();
      void this.edit((plan) => this.map.hideTrash().then(() => plan.revise()));
    });
    this.scans.compared.subscribe(() => void this.edit((plan) => plan.revise({ isByScan: true })));
  }

  /** Changes the plan. No change slips in between Run's look at the plan and its start. */
  edit<Result>(change: (plan: Plan) => Promise<Result>): Promise<Result> {
    return this.turns.take(() => change(this.plan));
  }

  /** The result of the last check, while the plan is still the one that was checked. */
  get checked(): DryRun | undefined {
    return this.lastCheck?.version === this.plan.record.version ? this.lastCheck.result : undefined;
  }

  get neededTier(): PaidTier {
    // Whatever goes with its app is part of an uninstall.
    const tiers = this.plan
      .entries()
      .filter(({ belonging }) => !belonging)
      .map(({ node }) => tierOf(this.snapshots.require(), node));
    return tiers.includes('developer') ? 'developer' : 'core';
  }

  /** Dry Run and Preview Removal are this one check. It changes no file. */
  async check(state?: 'dry_run' | 'previewed'): Promise<DryRun['summary']> {
    const inventory = this.snapshots.require();
    const { id, version } = this.plan.record;
    const entries = this.plan.entries();
    await this.learnOfDuplicates();
    const run = await prepareRun(this.core, inventory, id, entries);
    const result = await dryRun(run, entries, inventory, this.checks, this.core.ports);
    if (version !== this.plan.record.version) throw new Problem('plan_changed');
    this.lastCheck = { version, result };
    await this.plan.mark(state ?? this.plan.record.state);
    return result.summary;
  }

  async run(version: string): Promise<CleanupRun> {
    // The comparison can change risks. The plan must be reviewed by those that were on screen, and by the new.
    this.requireRunnable(version);
    // It can also take minutes, for which no edit and no earlier run should wait.
    await this.learnOfDuplicates();
    return this.edit(async (plan) => {
      const entries = this.requireRunnable(version);
      const run = await prepareRun(this.core, this.snapshots.require(), plan.record.id, entries);
      await this.runs.start(run);
      await plan.handOver();
      return run;
    });
  }

  private requireRunnable(version: string): PlanEntry[] {
    const { plan } = this;
    this.billing.requireTier(this.neededTier);
    if (version !== plan.record.version) throw new Problem('plan_changed');
    const entries = plan.entries();
    if (entries.length === 0) throw new Problem('plan_empty');
    plan.requireConfirmedScan();
    if (entries.some(({ needsReview }) => needsReview)) throw new Problem('preflight_required');
    return entries;
  }

  private async learnOfDuplicates(): Promise<void> {
    const items = this.plan.entries().map(({ node }) => node);
    if (items.length > 0) await comparePlanned(this.snapshots, items, this.core.ports);
  }

  async alwaysKeep(path: RawPath): Promise<void> {
    await this.keep.add(path);
    await this.edit((plan) => plan.revise());
    // Other records can wait in memory for room. Without this one, a start after a crash would purge the item.
    await this.reserve.spendOn(this.core.store.flush).catch((cause: unknown) => {
      throw new Problem('keep_unsaved', {}, { cause });
    });
  }

  /** Reads the items that a run did not remove again, and puts those that are still there into the plan. */
  async reviewAgain(runId: string) {
    const left = this.runs.require(runId).outcomes.filter(({ result }) => result && result !== 'removed');
    const paths = left.map(({ path, putAt = path }) => putAt);
    const lostKeepers = left.flatMap(({ error, keepers = [] }) => (error === 'no_keeper' ? keepers : []));
    await this.map.idle();
    await this.scans.refresh([...paths, ...lostKeepers.map(({ path }) => path)]);
    return this.edit((plan) => {
      const inventory = this.snapshots.require();
      const nodes = paths.map(nodeFinder(inventory.tree)).filter((node) => node !== undefined);
      const belongings = new Map(left.map(({ belonging }, index) => [paths[index], belonging]));
      return plan.add(
        nodes.map((node) => inventory.idOf(node)),
        belongings,
      );
    });
  }

  async putStrayBack(id: string): Promise<RawPath> {
    const path = await this.strays.putBack(id);
    this.map.rereadLater(() => [path]);
    this.core.changes.next('all');
    return path;
  }

  /** Resolves when the runs rest, and the map and the plan show it. */
  async idle(): Promise<void> {
    await this.runs.idle();
    await this.map.idle();
    await this.turns.idle();
  }

  async close(): Promise<void> {
    await this.turns.idle();
    await this.runs.close();
    await this.map.close();
    await this.turns.idle();
  }
}
