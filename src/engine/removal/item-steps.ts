import { sum } from '../../model/basics';
import type { Outcome } from '../../model/cleanup-run';
import { resultOf, type Objection } from '../../model/obstacle';
import type { RawPath } from '../../model/path';
import { fileProblemOf, Problem, type FileProblem } from '../../model/problem';
import type { Journal } from './journal';
import type { Item, Remover } from './remover';
import type { Candidate } from './verdict';

const TRIES = 3;

/**
 * What a run does to one item. Each step starts by looking where the item is, so it can be repeated after an
 * error or a crash at any point. An item on a disk that cannot be reached is left without a result.
 */
export class ItemSteps {
  constructor(
    private readonly remover: Remover,
    private readonly journal: Journal,
  ) {}

  /** Ends an item that has not moved. */
  leave(item: Item, objection: Objection): void {
    this.note(item, { ...objection, result: resultOf(objection.error) });
  }

  async stage(item: Item): Promise<void> {
    const error = await this.persist(item, async (isRetry) => {
      const hasMoved = isRetry && (await this.locate(item));
      const objection = hasMoved ? undefined : await this.remover.stage(item);
      if (objection) this.leave(item, objection);
      else this.note(item, { isAway: true });
    });
    if (error) this.leave(item, { error });
  }

  async bringBack(item: Item): Promise<void> {
    const { outcome } = item;
    const announce = async (putAt: RawPath) => {
      this.note(item, { putAt });
      await this.journal.write().catch(fileProblemOf);
    };
    const error = await this.persist(item, async () => {
      const at = await this.locate(item);
      if (at) await this.remover.restore(item, at, announce);
      else if (!(await this.remover.exists(item, outcome.putAt ?? outcome.path)))
        throw new Problem('missing');

      this.note(item, {
        result: outcome.error && outcome.error !== 'interrupted' ? resultOf(outcome.error) : 'restored',
        isAway: (outcome.putAt ?? outcome.path) !== outcome.path,
      });
    });
    // If it is still in the app trash, it is offered back as soon as the run has ended.
    if (error) this.note(item, { result: 'failed', error, isAway: true });
  }

  /** Where a staged item is. One that cannot be found is marked to come back, which settles what became of it. */
  async find(item: Item): Promise<RawPath | undefined> {
    let at: RawPath | undefined;
    const error = await this.persist(item, async () => {
      at = await this.locate(item);
      if (!at) this.note(item, { error: 'interrupted' });
    });
    if (error) this.note(item, { error });
    return at;
  }

  /** A file whose other name was skipped, or was made after the scan, frees less than the plan counted on. */
  async discountHeldBytes(sharing: readonly Candidate[]): Promise<void> {
    if (sharing.length === 0) return;
    const freed = await this.remover.measure(sharing.map(({ at }) => at)).catch(() => 0);
    let held = Math.max(0, sum(sharing, ({ outcome }) => outcome.sizeBytes) - freed);
    for (const item of sharing) {
      const heldBytes = Math.min(held, item.outcome.sizeBytes);
      this.note(item, { heldBytes });
      held -= heldBytes;
    }
  }

  async purge(item: Item, onProgress: (filesDeleted: number) => void): Promise<void> {
    const error = await this.persist(item, async () => {
      const at = await this.locate(item);
      if (at) await this.remover.purge(item, at, onProgress);
      // To a purge, an item on a disk that has just been unplugged is as good as deleted.
      if (at && (await this.locate(item))) throw new Problem('io_error');
      // A power cut can undo a rename that the journal has recorded.
      const isBack = !at && (await this.remover.examine(item, item.outcome.path))?.isWhole;
      this.note(item, isBack ? { result: 'restored', isAway: false } : { result: 'removed', isAway: true });
    });
    if (!error) return;
    let leftBytes: number | undefined = item.outcome.sizeBytes;
    await this.persist(item, async () => {
      const at = await this.locate(item);
      const left = at && (await this.remover.examine(item, at));
      if (left) leftBytes = left.isWhole ? undefined : Math.min(left.sizeBytes, item.outcome.sizeBytes);
    });
    this.note(item, { error, leftBytes });
    await this.bringBack(item);
  }

  private note({ index }: Item, change: Partial<Outcome>): void {
    this.journal.change(index, change);
  }

  /** "Not there" is believed only while the disk is. */
  private async locate(item: Item): Promise<RawPath | undefined> {
    const at = await this.remover.locate(item);
    if (!at && !(await this.remover.canReach(item.site))) throw new Problem('io_error');
    return at;
  }

  /** Gives the error, if `step` keeps failing although the item's disk is there. */
  private async persist(item: Item, step: (isRetry: boolean) => Promise<void>) {
    let problem: FileProblem | undefined;
    for (let tries = 0; tries < TRIES; tries++) {
      problem = await step(tries > 0).then(() => undefined, fileProblemOf);
      if (!problem || !(await this.remover.canReach(item.site))) return undefined;
    }
    return problem;
  }
}
