import fc from 'fast-check';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { TOP } from '../../src/engine/tree/tree';
import { openApp } from '../support/app';
import { pass, runPlan } from '../support/cleanup';
import { isAtOrBelow } from '../support/disk';
import { writeFiles } from '../support/folder';
import { expectMapToMatchDisk } from './fixtures';

const FILES = ['a/one', 'a/two', 'a/deep/three', 'a/deep/four', 'b/five', 'b/six', 'c/seven', 'eight'];
const PATHS = [...FILES, 'a', 'a/deep', 'b', 'c'];

/** Every file ever written has its own number as its length. Gives the path of each, by that number. */
function numbersIn(folder) {
  const names = fs.existsSync(folder) ? fs.readdirSync(folder, { recursive: true }) : [];
  const entries = names.map((name) => [fs.lstatSync(join(folder, name)), join(folder, name)]);
  return entries.flatMap(([stats, path]) => (stats.isFile() ? [[stats.size, path]] : []));
}

/**
 * The model knows only which files exist, and which of them the user has seen on the map and given up.
 * It lets a file vanish when a run that it was confirmed for has had its ten seconds, and at no other time.
 */
class Session {
  next = 1;
  alive = new Set();
  confirmed = new Map();
  runs = [];
  isMapStale = false;

  constructor(app, reached) {
    this.app = app;
    this.reached = reached;
  }

  visible = () => numbersIn(this.app.home).filter(([, path]) => !path.includes('/.msc-trash-'));

  write(name) {
    this.delete(name);
    writeFiles(this.app.home, { [name]: this.next });
    this.alive.add(this.next++);
  }

  delete(name) {
    const path = this.app.path(name);
    for (const [number, file] of numbersIn(this.app.home))
      if (isAtOrBelow(file, path)) this.alive.delete(number);
    fs.rmSync(path, { recursive: true, force: true });
    this.isMapStale = true;
  }

  moveInto(name, neighbour) {
    const [from, folder] = [this.app.path(name), dirname(this.app.path(neighbour))];
    if (fs.existsSync(from) && fs.existsSync(folder))
      fs.renameSync(from, join(folder, `moved-${this.next++}`));
    this.isMapStale = true;
  }

  async scan() {
    await this.app.scan();
    this.isMapStale = false;
  }

  async edit(action, name) {
    if (this.app.node(name) !== undefined) await this.app.api.plan[action]({ nodeIds: [this.app.id(name)] });
  }

  async confirm() {
    const { app } = this;
    for (let { step } = await app.api.plan.nextStep(); step; { step } = await app.api.plan.nextStep()) {
      for (const { path } of step.items) this.confirmed.set(path, this.shownBelow(app.node(path)));
      await app.api.plan.confirmStep({ stepId: step.id });
    }
  }

  shownBelow(folder) {
    const { tree } = this.app.inventory();
    const numbers = [];
    tree.visit(folder, (node) => void (tree.isFolder(node) || numbers.push(tree.length[node])));
    return numbers;
  }

  async run() {
    const { items } = await this.app.api.plan.items({});
    const id = await runPlan(this.app).catch(({ cause }) => {
      expect(['plan_empty', 'preflight_required']).toContain(cause.code);
    });
    if (id)
      this.runs.push({ id, waited: 0, numbers: items.flatMap(({ path }) => this.confirmed.get(path) ?? []) });
  }

  async clean(name) {
    await this.edit('add', name);
    await this.confirm();
    await this.run();
  }

  async wait(seconds) {
    await pass(this.app, seconds * 1000);
    const left = new Set(this.everywhere().map(([number]) => number));
    for (const run of this.runs) run.waited += seconds;
    for (const { numbers } of this.runs.filter(({ waited }) => waited >= 10)) {
      for (const number of numbers) if (!left.has(number)) this.alive.delete(number);
    }
    await this.forgetEnded();
  }

  async undo(choice) {
    const [run] = this.runs.splice(choice % this.runs.length, 1);
    if (run) await this.app.api.runs.undo({ runId: run.id });
  }

  restart() {
    for (const run of this.runs) run.waited = 0;
    return this.app.restart();
  }

  everywhere = () => [...numbersIn(this.app.home), ...numbersIn(join(this.app.data, 'trash'))];

  async forgetEnded() {
    const active = (await this.app.api.runs.active()).map(({ id }) => id);
    this.runs = this.runs.filter(({ id }) => active.includes(id));
  }

  async verify() {
    const { app } = this;
    await app.engine.removal.idle();
    await this.forgetEnded();
    expect(new Set(this.everywhere().map(([number]) => number))).toEqual(this.alive);
    for (const { state, receipt, obstacles } of (await app.api.runs.history({})).items) {
      const { planned, ...parts } = receipt;
      expect(Object.values(parts).reduce((total, { bytes }) => total + bytes, 0)).toBe(planned.bytes);
      for (const fact of [state, ...obstacles.map(({ error }) => error)]) this.reached.add(fact);
    }
    expect(app.inventory().snapshot.fileCount).toBe(this.shownBelow(TOP).length);
    if (this.runs.length > 0) return;
    expect(this.visible()).toHaveLength(this.alive.size);
    if (!this.isMapStale) expectMapToMatchDisk(app);
  }
}

const step = (weight, name, ...values) => ({ weight, arbitrary: fc.tuple(fc.constant(name), ...values) });
const [file, path] = [fc.constantFrom(...FILES), fc.constantFrom(...PATHS)];
const STEP = fc.oneof(
  step(3, 'write', file),
  step(1, 'delete', path),
  step(1, 'moveInto', file, file),
  step(3, 'scan'),
  step(3, 'edit', fc.constantFrom('add', 'add', 'remove'), path),
  step(2, 'confirm'),
  step(2, 'run'),
  step(5, 'clean', path),
  step(4, 'wait', fc.constantFrom(4, 7, 10, 600)),
  step(3, 'undo', fc.nat(3)),
  step(1, 'restart'),
);

test('whatever the order of scans, edits, outside changes, runs, undos and restarts, only confirmed files go', async () => {
  const reached = new Set();
  const sessions = fc.asyncProperty(
    fc.constantFrom('linux', 'android'),
    fc.array(STEP, { maxLength: 50, size: 'max' }),
    async (platform, steps) => {
      const session = new Session(await openApp({}, { device: { platform } }), reached);
      for (const name of FILES) session.write(name);
      for (const [action, ...values] of [['scan'], ...steps, ['wait', 10], ['wait', 10]]) {
        await session[action](...values);
        await session.verify();
      }
      await session.app.close();
    },
  );
  await fc.assert(sessions, { numRuns: Number(process.env.SESSIONS ?? 25) });
  expect([...reached]).toEqual(expect.arrayContaining(['done', 'undone', 'changed']));
}, 600_000);
