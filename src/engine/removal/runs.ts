import { firstValueFrom, Subject } from 'rxjs';
import type { CleanupRun } from '../../model/cleanup-run';
import { fileProblemOf, Problem } from '../../model/problem';
import type { Core } from '../core';
import { ProgressThrottle } from '../progress-throttle';
import { Journal, journalName } from './journal';
import { recover } from './recovery';
import type { Remover } from './remover';
import type { Reserve } from './reserve';
import { Run } from './run';
import type { Check } from './verdict';

interface Parts {
  remover: Remover;
  checks: readonly Check[];
  reserve: Reserve;
  /** Brings the map in line with the run. */
  follow(run: CleanupRun): Promise<void>;
}

/** All cleanups: those under way, and History. */
export class Runs {
  /** Tells of each run as it ends. */
  readonly finished = new Subject<CleanupRun>();
  /** Tells of each fault of the program that a run has met. */
  readonly failed = new Subject<unknown>();
  readonly active = new Map<string, Run>();
  private readonly throttle = new ProgressThrottle();

  constructor(
    private readonly core: Core,
    private readonly parts: Parts,
  ) {
    core.ports.clock.onResume?.(() => this.active.forEach((run) => void run.advance()));
  }

  /** Newest first. */
  all(): CleanupRun[] {
    const runs = this.core.store.runs.all().map(({ id }) => this.require(id));
    return runs.sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt)).reverse();
  }

  require(id: string): CleanupRun {
    const run = this.active.get(id)?.record ?? this.core.store.runs.get(id);
    if (!run) throw new Problem('unknown_item');
    return run;
  }

  /** Picks up what an earlier start left. A long purge goes on behind the app. */
  async recover(): Promise<void> {
    for (const { record, journal } of await recover(this.core, this.parts.reserve)) {
      await this.mirror(record);
      if (!record.finishedAt) this.launch(record, journal);
    }
  }

  /** Resolves once the journal is safe and the items have begun to move. */
  async start(record: CleanupRun): Promise<void> {
    const { journals } = this.core.ports;
    const journal = new Journal(record, journals, this.parts.reserve, false);
    try {
      await journal.write();
    } catch (error) {
      await journals.remove(journalName(record.id)).catch(fileProblemOf);
      throw new Problem('journal_failed', { cause: fileProblemOf(error) }, { cause: error });
    }
    await this.mirror(record);
    this.launch(record, journal);
  }

  async undo(id: string): Promise<void> {
    await this.active.get(id)?.undo();
    if (!['restoring', 'undone'].includes(this.require(id).state)) throw new Problem('undo_too_late');
  }

  /** Resolves when each run has ended, or waits for its countdown or its disk. */
  async idle(): Promise<void> {
    await Promise.all([...this.active.values()].map((run) => run.idle()));
  }

  /** For a normal quit: resolves when every run has had its countdown and its purge, unless its disk is absent. */
  async finish(): Promise<void> {
    while ([...this.active.values()].some((run) => !run.waitsForDisk))
      await firstValueFrom(this.core.changes);
  }

  async close(): Promise<void> {
    await Promise.all([...this.active.values()].map((run) => run.close()));
  }

  private launch(record: CleanupRun, journal: Journal): void {
    const run = new Run(record, journal, {
      ...this.parts,
      ports: this.core.ports,
      onProgress: () => this.tellProgress(),
      onFault: (fault) => this.failed.next(fault),
      onStep: () => this.publish(record),
    });
    this.active.set(record.id, run);
    this.core.changes.next('runs');
    void run.advance();
  }

  private async publish(run: CleanupRun): Promise<void> {
    await Promise.all([this.mirror(run), this.parts.follow(run)]).catch((fault) => this.failed.next(fault));
    if (run.finishedAt) {
      await this.parts.reserve.fill();
      this.active.delete(run.id);
      this.finished.next(run);
    }
    this.core.changes.next(run.finishedAt ? 'all' : 'runs');
  }

  private async mirror(run: CleanupRun): Promise<void> {
    const { runs, plans } = this.core.store;
    await runs.put(run);
    const { state } = run;
    const plan = plans.get(run.planId);
    if (plan && (state === 'done' || state === 'undone' || state === 'failed'))
      await plans.put({ ...plan, state });
  }

  private tellProgress(): void {
    if (this.throttle.admits(this.core.ports.clock.now())) this.core.changes.next('runs');
  }
}
