import fs from 'node:fs';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/model/basics';
import { rowIn } from '../../src/model/node-id';
import { expectProblem, openApp } from '../support/app';
import { addToPlan, clean, confirmAll, moveToTrash, pass, runPlan, undo } from '../support/cleanup';
import { readDisk } from '../support/disk';
import { bytesOnDisk, MB, writeFiles } from '../support/folder';
import { CACHE, exists } from './fixtures';

const current = (app) => app.api.plan.current();

describe('a plan', () => {
  test('is empty before the first scan', async () => {
    expect(await current(await openApp())).toMatchObject({ itemCount: 0, groups: [], stepCount: 0 });
  });

  test.each([
    ['box', 'box/a.bin'],
    ['box/a.bin', 'box'],
  ])('counts a folder and its child once: %s, then %s', async (first, second) => {
    const app = await openApp({ 'box/a.bin': MB, 'box/b.bin': 5000 });
    await app.scan();
    await addToPlan(app, first);
    await addToPlan(app, second);
    expect(await current(app)).toMatchObject({
      rows: [rowIn(app.id('box'))],
      totalBytes: bytesOnDisk(app.path('box')),
    });
  });

  test('has groups and pages that add up to its summary', async () => {
    const app = await openApp({
      [`${CACHE}/x`]: 9000,
      'a.bin': 5000,
      'b.bin': 20_000,
      'Documents/c.txt': 'c',
    });
    await app.scan();
    await addToPlan(app, CACHE, 'a.bin', 'b.bin', 'Documents/c.txt');
    const plan = await current(app);
    expect(plan).toMatchObject({
      itemCount: 4,
      mediumCount: 2,
      highCount: 1,
      maxRisk: 'high',
      stepsToReview: 3,
    });
    expect(plan.groups.reduce((total, group) => total + group.totalBytes, 0)).toBe(plan.totalBytes);
    const page = await app.api.plan.items({ category: 'other', limit: 1 });
    expect(page).toMatchObject({ total: 3, nextCursor: 1, items: [{ name: 'b.bin', needsReview: true }] });
  });

  test('says what it refused and why, and takes the rest', async () => {
    const app = await openApp({ 'a.bin': 1, 'Library/Closed/x': 1, 'half/closed/x': 1 });
    for (const name of ['Library/Closed', 'half/closed']) fs.chmodSync(app.path(name), 0);
    await app.scan();
    const { addedCount, refused } = await addToPlan(app, app.home, 'Library', 'half', 'a.bin');
    expect(addedCount).toBe(1);
    expect(refused.map(({ path }) => path)).toEqual([app.home, app.path('Library'), app.path('half')]);
    expect(refused[2].refusal.code).toBe('not_seen_whole');
  });

  test('refuses the live state of a sync service, and marks a synced file as high risk', async () => {
    const live = ['Library/Caches/CloudKit', 'Library/Caches/com.apple.bird'];
    const caches = Object.fromEntries([...live, CACHE].map((folder) => [`${folder}/x`, 1]));
    const app = await openApp({ ...caches, 'TeamSync/.stfolder/': '', 'TeamSync/plan.mov': 1 });
    await app.scan();
    const { refused } = await addToPlan(app, ...live, CACHE, 'TeamSync/plan.mov');
    expect(refused.map(({ path }) => path)).toEqual(live.map(app.path));
    expect((await app.api.plan.nextStep()).step.items).toMatchObject([
      { risk: 'high', riskReason: 'synced' },
    ]);
  });

  test('takes no id of an earlier snapshot', async () => {
    const app = await openApp({ 'a.bin': 1 });
    await app.scan();
    const nodeIds = [app.id('a.bin')];
    await app.scan();
    await expectProblem(app.api.plan.add({ nodeIds }), 'unknown_item');
  });

  test('goes through every state', async () => {
    const app = await openApp({ 'a.bin': 1, 'b.bin': 1, 'locked/c.bin': 1 });
    fs.chmodSync(app.path('locked'), 0o555);
    await app.scan();
    await addToPlan(app, 'a.bin');
    const { id } = await current(app);
    const stateOf = (planId) => app.engine.store.plans.get(planId).state;
    const states = [stateOf(id)];
    for (const step of [
      () => app.api.plan.dryRun(),
      () => app.api.plan.preview(),
      confirmAll,
      runPlan,
      pass,
    ]) {
      await step(app);
      states.push(stateOf(id));
    }
    expect(states).toEqual(['draft', 'dry_run', 'previewed', 'preflighted', 'running', 'done']);
    expect(stateOf((await undo(app, await moveToTrash(app, 'b.bin'))).planId)).toBe('undone');
    expect(stateOf((await clean(app, 'locked/c.bin')).planId)).toBe('failed');
  });

  test('starts empty after a run, so that nothing is removed twice or unseen', async () => {
    const app = await openApp({ 'one/a.bin': 1, 'one/keep.txt': 1, 'two/b.bin': 1 });
    await app.scan();
    await clean(app, 'one/a.bin');
    const { outcomes } = await clean(app, 'two/b.bin');
    expect(outcomes).toMatchObject([{ path: app.path('two/b.bin'), result: 'removed' }]);
    expect(Object.keys(readDisk(app.home))).toEqual(['', 'one', 'one/keep.txt', 'two']);
  });

  test('outlasts a restart, with its confirmations', async () => {
    const app = await openApp({ 'a.bin': 1, 'b.bin': 1 });
    await app.scan();
    await addToPlan(app, 'a.bin');
    await confirmAll(app);
    await addToPlan(app, 'b.bin');
    const before = await current(app);
    await app.restart();
    expect(await current(app)).toEqual(before);
    expect(before.stepsToReview).toBe(1);
  });
});

describe('Run is refused, and nothing moves,', () => {
  async function expectRefusal(app, code, details, run = runPlan) {
    const before = readDisk(app.home);
    await expectProblem(run(app), code, details);
    await pass(app);
    expect(readDisk(app.home)).toEqual(before);
  }

  test('on the Free tier, before any review is asked for', async () => {
    const app = await openApp({ 'a.bin': 1 }, { tier: 'free' });
    await app.scan();
    await addToPlan(app, 'a.bin');
    await expectRefusal(app, 'tier_required', { tier: 'core' });
  });

  test('on Core, for a part of a developer finding', async () => {
    const app = await openApp(
      { 'code/package.json': '{}', 'code/node_modules/a/index.js': 1 },
      { tier: 'core' },
    );
    await app.scan();
    await addToPlan(app, 'code/node_modules/a');
    await expectRefusal(app, 'tier_required', { tier: 'developer' });
  });

  test('when another window has changed the plan', async () => {
    const app = await openApp({ [`${CACHE}/x`]: 1, 'b.bin': 1 });
    await app.scan();
    await addToPlan(app, CACHE);
    const { version } = await current(app);
    await addToPlan(app, 'b.bin');
    await confirmAll(app);
    await expectRefusal(app, 'plan_changed', {}, () => app.api.plan.run({ version }));
  });

  test('while a medium risk item is not confirmed', async () => {
    const app = await openApp({ 'a.bin': 1 });
    await app.scan();
    await addToPlan(app, 'a.bin');
    await expectRefusal(app, 'preflight_required');
  });

  test('when a confirmed file has given way to its folder', async () => {
    const app = await openApp({ 'box/a.bin': 1, 'box/b.bin': 1 });
    await app.scan();
    await addToPlan(app, 'box/a.bin');
    await confirmAll(app);
    await addToPlan(app, 'box');
    await expectRefusal(app, 'preflight_required');
  });

  test('when the risk has risen since the confirmation', async () => {
    const app = await openApp({ 'a.bin': { content: 1, daysOld: 8 } });
    await app.scan();
    await addToPlan(app, 'a.bin');
    await confirmAll(app);
    app.clock.advance(-2 * DAY_MS);
    await app.scan();
    await expectRefusal(app, 'preflight_required');
  });

  test('when an Undo has put something back into a confirmed folder', async () => {
    const app = await openApp({ 'box/a.bin': 1, 'box/b.bin': 1 });
    await app.scan();
    const runId = await moveToTrash(app, 'box/a.bin');
    await addToPlan(app, 'box');
    await confirmAll(app);
    const { version } = await current(app);
    await undo(app, runId);
    await expectRefusal(app, 'plan_changed', {}, () => app.api.plan.run({ version }));
    await expectRefusal(app, 'preflight_required');
  });

  test.each(['stopped', 'failed'])(
    'from a %s scan, until the user has confirmed that very scan',
    async (status) => {
      const app = await openApp({ [`${CACHE}/x`]: 1 });
      const scanBadly = () => app.scan().then(() => app.engine.snapshots.update(app.inventory(), { status }));
      await scanBadly();
      await expectProblem(addToPlan(app, CACHE), 'scan_unconfirmed', { status });
      await app.api.plan.confirmScan(await current(app));
      await addToPlan(app, CACHE);
      await scanBadly();
      await expectRefusal(app, 'scan_unconfirmed', { status });
      await app.api.plan.confirmScan(await current(app));
      expect((await clean(app)).state).toBe('done');
    },
  );
});

test('Run pressed twice starts one run', async () => {
  const app = await openApp({ [`${CACHE}/x`]: 1 });
  await app.scan();
  await addToPlan(app, CACHE);
  const { version } = await current(app);
  const results = await Promise.allSettled([app.api.plan.run({ version }), app.api.plan.run({ version })]);
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

describe('Guided Preflight', () => {
  test('keeps an item by taking it out of the plan', async () => {
    const app = await openApp({ 'a.bin': 1, 'b.bin': 1 });
    await app.scan();
    await addToPlan(app, 'a.bin', 'b.bin');
    await app.api.plan.keepStep({ stepId: (await app.api.plan.nextStep()).step.id });
    await clean(app);
    expect([exists(app, 'a.bin'), exists(app, 'b.bin')]).toEqual([true, false]);
  });

  test('keeps a confirmation over a rescan only for what has not changed', async () => {
    const app = await openApp({ 'same/a': 1, 'grown/a': 1, 'gone/a': 1 });
    await app.scan();
    await addToPlan(app, 'same', 'grown', 'gone');
    await confirmAll(app);
    writeFiles(app.home, { 'grown/thesis.txt': 1 });
    fs.rmSync(app.path('gone'), { recursive: true });
    await app.scan();
    expect(await current(app)).toMatchObject({
      rows: ['same', 'grown'].map(app.id).map(rowIn),
      droppedCount: 1,
    });
    expect(await app.api.plan.nextStep()).toMatchObject({
      confirmedCount: 1,
      step: { items: [{ name: 'grown' }] },
    });
  });

  test('takes no answer to a step whose item has changed since it was shown', async () => {
    const app = await openApp({ 'box/a': 1, 'box/b': 1 });
    await app.scan();
    const runId = await moveToTrash(app, 'box/a');
    await addToPlan(app, 'box');
    const { step } = await app.api.plan.nextStep();
    await undo(app, runId);
    await expectProblem(app.api.plan.confirmStep({ stepId: step.id }), 'plan_changed');
  });
});
