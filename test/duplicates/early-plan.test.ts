import fs from 'node:fs';
import { describe, expect, it } from 'vitest';
import { expectProblem, openApp } from '../support/app';
import { addToPlan, clean, confirmAll, historyOf, pass, runPlan, undo } from '../support/cleanup';
import { MB } from '../support/folder';
import { comparer, comparerWith, content, fatesOf, groupsOf, PAIR } from './fixtures';

describe('a plan that does not wait for the comparison', () => {
  const CACHE = 'Library/Caches/org.example.viewer';

  /** The scan reads one set at a time, and is held up at the films before it has come to `PAIR`. */
  async function whileComparing() {
    let reach, release;
    const reached = new Promise((resolve) => (reach = resolve));
    const released = new Promise((resolve) => (release = resolve));
    const reads = [];
    const hold = ({ length, offset }) => (length > MB ? (reach(), released) : void reads.push(offset));
    const film = content('film', 3 * MB);
    const app = await openApp(
      { ...PAIR, 'films/a': film, 'films/b': film, [`${CACHE}/tile`]: MB },
      { comparer: { ...comparerWith(hold), jobsAtOnce: 1 } },
    );
    const scanning = app.scan();
    await reached;
    return { app, reads, finish: () => (release(), scanning) };
  }

  async function afterStop() {
    const { app } = await whileComparing();
    await app.api.scan.stop();
    await app.restart({ comparer });
    await app.api.plan.confirmScan({ snapshotId: app.inventory().snapshot.id });
    return app;
  }

  async function runNow(app, ...names) {
    await addToPlan(app, ...names);
    await confirmAll(app);
    const runId = await runPlan(app);
    await app.engine.removal.runs.idle();
    return runId;
  }

  it('leaves one copy while it runs', async () => {
    const { app, finish } = await whileComparing();
    const runId = await runNow(app, 'old', 'new/a');
    await finish();
    await pass(app);
    expect(fatesOf(app, await historyOf(app, runId))).toEqual(['new/a removed', 'old last_copy']);
  });

  it('leaves one copy after it was stopped, as Dry Run says', async () => {
    const app = await afterStop();
    await addToPlan(app, 'old/a', 'new/a');
    expect((await app.api.plan.dryRun()).removableCount).toBe(1);
    expect(await groupsOf(app)).toEqual([['old/a', 'new/a']]);
    expect(fatesOf(app, await clean(app))).toEqual(['new/a removed', 'old/a last_copy']);
  });

  it('leaves one copy of a file that Dry Run could not read', async () => {
    const app = await afterStop();
    await addToPlan(app, 'old/a', 'new/a');
    fs.renameSync(app.path('old'), app.path('away'));
    await app.api.plan.dryRun();
    fs.renameSync(app.path('away'), app.path('old'));
    expect(fatesOf(app, await clean(app))).toEqual(['new/a removed', 'old/a last_copy']);
  });

  it('does not run an item that was shown as not reviewed, though it turns out to be a copy', async () => {
    const app = await afterStop();
    await addToPlan(app, 'new/a');
    expect(await app.api.plan.current()).toMatchObject({ stepsToReview: 1 });
    await expectProblem(runPlan(app), 'preflight_required');
  });

  it('can still be changed while Run compares, and then does not run', async () => {
    const app = await afterStop();
    const advance = async (...values) => (await app.api.plan.clear(), comparer.advance(...values));
    await app.restart({ comparer: { ...comparer, advance } });
    await addToPlan(app, 'new/a');
    await confirmAll(app);
    await expectProblem(runPlan(app), 'plan_changed');
  });

  it('leaves one copy of a file that came back by Undo after the comparison had missed it', async () => {
    const { app, finish } = await whileComparing();
    const runId = await runNow(app, 'new/a');
    await finish();
    await undo(app, runId);
    expect(fatesOf(app, await clean(app, 'old/a', 'new/a'))).toEqual(['new/a removed', 'old/a last_copy']);
  });

  it('reads nothing for a cache', async () => {
    const { app, reads, finish } = await whileComparing();
    await runNow(app, CACHE);
    expect([reads, fs.existsSync(app.path(CACHE))]).toEqual([[], false]);
    await finish();
  });
});
