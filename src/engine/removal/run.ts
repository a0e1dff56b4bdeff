import { from, lastValueFrom, mergeMap } from 'rxjs';
import { dateTime } from '../../model/basics';
import { UNDO_MS, type CleanupRun } from '../../model/cleanup-run';
import type { Obstacle } from '../../model/obstacle';
import { fileProblemOf, Problem } from '../../model/problem';
import type { Ports } from '../ports';
import { Turns } from '../turns';
import { ItemSteps } from './item-steps';
import type { Journal } from './journal';
import { receiptOf } from './receipt';
import { inPurgeOrder, itemsOf, type Item, type Remover } from './remover';
import { freeBytesAt } from './sites';
import { atHome, batchesOf, objectionsTo, type Candidate, type Check } from './verdict';

/** A countdown that ends this much too late was slept through, and the user did not have their ten seconds. */
const SLEPT_MS = 5000;
const DISK_POLL_MS = 5000;
const ITEMS_AT_ONCE = 16;

interface RunTools {
  ports: Ports;
  remover: Remover;
  checks: readonly Check[];
  onProgress(): void;
  onFault(fault: unknown): void;
  /** The state has changed, or the run has come to rest. */
  onStep(run: CleanupRun): Promise<void>;
}

function inParallel(items: Item[], step: (item: Item) => Promise<unknown>): Promise<unknown> {
  const steps = from(items).pipe(mergeMap((item) => step(item), ITEMS_AT_ONCE));
  return lastValueFrom(steps, { defaultValue: undefined });
}

/**
 * One unfinished cleanup.
 *
 *     moving ──> waiting ──> purging ──> done or failed
 *        └──────────┴──> restoring ──> undone
 *
 * Two writes to the journal must succeed: one before the first move, and one before the first deletion.
 * All others may be lost, since recovery finds out from the disk what they would have said.
 */
export class Run {
  waitsForDisk = false;
  /** How far the purge of each item has come, by its index. */
  readonly filesDeleted = new Map<number, number>();
  private readonly undoing = new AbortController();
  /** It is due after the last move. A restart, sleep or absent disk breaks it, and it starts afresh. */
  private countdown: 'due' | 'over' | 'broken' = 'broken';
  private isClosed = false;
  private cancelTimer?: () => void;
  private readonly items: Item[];
  private readonly steps: ItemSteps;
  private readonly turns = new Turns();

  constructor(
    readonly record: CleanupRun,
    private readonly journal: Journal,
    private readonly tools: RunTools,
  ) {
    this.items = itemsOf(record);
    this.steps = new ItemSteps(tools.remover, journal);
  }

  get canUndo(): boolean {
    return this.record.state === 'moving' || this.record.state === 'waiting';
  }

  /** Carries the run on until it ends, or has to wait. A countdown that is under way starts afresh. */
  advance(): Promise<void> {
    return this.turns.take(async () => {
      this.cancelTimer?.();
      for (let before; before !== this.record.state && !this.record.finishedAt;) {
        before = this.record.state;
        await this.step().catch((fault) => this.survive(fault));
        await this.tools.onStep(this.record);
      }
    });
  }

  async undo(): Promise<void> {
    if (!this.canUndo && this.record.state !== 'restoring') throw new Problem('undo_too_late');
    this.undoing.abort();
    await this.advance();
  }

  /** Resolves when no step is under way. */
  idle(): Promise<void> {
    return this.turns.idle();
  }

  /** Leaves the rest to the next start. */
  close(): Promise<void> {
    this.isClosed = true;
    this.cancelTimer?.();
    return this.idle();
  }

  private get isUndoAsked(): boolean {
    return this.undoing.signal.aborted;
  }

  private get pending(): Item[] {
    return this.items.filter(({ outcome }) => !outcome.result);
  }

  private async step(): Promise<void> {
    const { state } = this.record;
    if (this.isUndoAsked && this.canUndo) return this.enter('restoring');
    if (state === 'moving') return this.move();
    for (const site of new Set(this.pending.map((item) => item.site))) {
      if (!(await this.tools.remover.canReach(site))) return this.awaitDisk();
    }
    this.waitsForDisk = false;
    return state === 'waiting' ? this.wait() : this.settle();
  }

  private async move(): Promise<void> {
    // An app's files are checked after the app has moved, or has failed to.
    const rounds = [false, true].map((follows) =>
      this.pending.filter(({ outcome }) => Boolean(outcome.belonging?.keptBy) === follows),
    );
    for (const batch of rounds.flatMap(batchesOf)) {
      const objections = await objectionsTo(batch.map(atHome), this.tools.checks, this.undoing.signal);
      await inParallel(batch, async (item) => {
        if (this.isUndoAsked) return;
        const objection = objections.get(item.index);
        if (objection) this.steps.leave(item, objection);
        else await this.steps.stage(item);
        this.tools.onProgress();
      });
      if (this.isUndoAsked) return this.enter('restoring');
    }
    this.countdown = 'due';
    return this.pending.length > 0 ? this.enter('waiting') : this.end();
  }

  private async wait(): Promise<void> {
    const { countdown } = this;
    this.countdown = 'broken';
    if (countdown === 'due') return this.countDown();
    const staged: Candidate[] = [];
    await inParallel(this.pending, async (item) => {
      const at = await this.steps.find(item);
      if (at) staged.push({ ...item, at });
    });
    if (staged.length < this.pending.filter(({ outcome }) => !outcome.error).length) return this.awaitDisk();
    if (countdown === 'over') return this.commit(staged);
    // An item that is back already may be the first of an Undo that the journal could not record.
    if (this.pending.some(({ outcome }) => outcome.error === 'interrupted')) return this.abort('interrupted');
    this.countDown();
  }

  private countDown(): void {
    const { clock } = this.tools.ports;
    const deadline = clock.now() + UNDO_MS;
    this.record.undoDeadline = dateTime(deadline);
    this.advanceIn(UNDO_MS, () => (this.countdown = clock.now() < deadline + SLEPT_MS ? 'over' : 'broken'));
  }

  /** The last check, and the point of no return. */
  private async commit(staged: Candidate[]): Promise<void> {
    const objections = await objectionsTo(staged, this.tools.checks, this.undoing.signal);
    await this.steps.discountHeldBytes(
      staged.filter(({ index, outcome }) => outcome.isShared && !objections.has(index)),
    );
    if (this.isUndoAsked) return this.enter('restoring');
    for (const [index, objection] of objections) this.journal.change(index, objection);
    this.record.state = 'purging';
    await this.journal.write().catch((error) => this.abort(fileProblemOf(error)));
  }

  private async settle(): Promise<void> {
    const { record, steps, tools } = this;
    const isPurging = record.state === 'purging';
    const returning = this.pending.filter(({ outcome }) => !isPurging || outcome.error);
    await inParallel(returning, (item) => steps.bringBack(item));
    if (isPurging) {
      const before = await freeBytesAt(tools.ports.files, record.sites);
      const doomed = this.pending.filter(({ outcome }) => !outcome.error);
      await inParallel(inPurgeOrder(doomed), async (item) => {
        await steps.purge(item, (count) => {
          this.filesDeleted.set(item.index, count);
          tools.onProgress();
        });
        tools.onProgress();
      });
      const after = await freeBytesAt(tools.ports.files, record.sites);
      if (before !== undefined && after !== undefined) record.freeSpaceChange = after - before;
    }
    return this.pending.length > 0 ? this.awaitDisk() : this.end();
  }

  private async end(): Promise<void> {
    const { record, tools } = this;
    for (const site of record.sites) await tools.remover.tidy(site).catch(fileProblemOf);
    const { freed, failed } = receiptOf(record.outcomes);
    record.freedBytes = freed.bytes;
    record.finishedAt = dateTime(tools.ports.clock.now());
    const hasFailed = freed.count === 0 && failed.count > 0;
    await this.enter(record.state === 'restoring' ? 'undone' : hasFailed ? 'failed' : 'done');
  }

  /** A fault of the program must not leave items hidden, or a quit waiting: they come back, or it is tried again. */
  private survive(fault: unknown): Promise<void> | void {
    this.tools.onFault(fault);
    return this.canUndo ? this.abort('interrupted') : this.awaitDisk();
  }

  private abort(error: Obstacle): Promise<void> {
    for (const { index } of this.pending) this.journal.change(index, { error });
    return this.enter('restoring');
  }

  private async enter(state: CleanupRun['state']): Promise<void> {
    this.record.state = state;
    await this.journal.write().catch(fileProblemOf);
  }

  private awaitDisk(): void {
    this.waitsForDisk = true;
    if (this.record.state === 'waiting') this.record.undoDeadline = undefined;
    this.advanceIn(DISK_POLL_MS);
  }

  private advanceIn(milliseconds: number, first?: () => void): void {
    if (this.isClosed) return;
    this.cancelTimer = this.tools.ports.clock.after(milliseconds, () => {
      first?.();
      void this.advance();
    });
  }
}
