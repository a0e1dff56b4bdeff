import fc from 'fast-check';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { TOP } from '../../src/engine/tree/tree';
import { openApp } from '../support/app';
import { pass, runPlan } from '../support/cleanup';
import { isAtOrBelow } from '../support/disk';
import { MB, writeFiles } from '../support/folder';
import { expectMapToMatchDisk } from './fixtures';

const TWINS = ['a/twin', 'b/twin', 'twin'];
const TWIN = Buffer.alloc(MB, 'twin');
const FILES = [
  ...TWINS,
  'a/one',
  'a/two',
  'a/deep/three',
  'a/deep/four',
  'b/five',
  'b/six',
  'c/seven',
  'eight',
];
const PATHS = [...FILES, 'a', 'a/deep', 'b', 'c'];

/** Every file ever written has its own number: as its length, or as its time if it is one of the duplicates. */
const numberOf = (length, modifiedSeconds) => (length === TWIN.length ? modifiedSeconds : length);

/** Gives the path of each file, by its number. */
function numbersIn(folder) {
  const names = fs.existsSync(folder) ? fs.readdirSync(folder, { recursive: true }) : [];
  const entries = names.map((name) => [fs.lstatSync(join(folder, name)), join(folder, name)]);
  return entries.flatMap(([stats, path]) =>
    stats.isFile() ? [[numberOf(stats.size, stats.mtimeMs / 1000), path]] : [],
  );
}

/**
 * The model knows only which files exist, and which of them the user has seen on the map and given up.
 * It lets a file vanish when a run that it was confirmed for has had its ten seconds, and at no other time.
 * One that was shown as a duplicate may vanish only while another copy stays.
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
    writeFiles(this.app.home, { [name]: TWINS.includes(name) ? TWIN : this.next });
    if (TWINS.includes(name)) fs.utimesSync(this.app.path(name), this.next, this.next);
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
    tree.visit(
      folder,
      (node) => void (tree.isFolder(node) || numbers.push(numberOf(tree.length[node], tree.modified[node]))),
    );
    return numbers;
  }

  async run() {
    const { items } = await this.app.api.plan.items({});
    const groups = (await this.app.api.duplicates.list({})).items;
    const copies = groups
      .flatMap(({ fileIds }) => fileIds)
      .flatMap((id) => this.shownBelow(this.app.inventory().nodeOf(id)));
    const shown = new Map(items.map(({ path }) => [path, this.shownBelow(this.app.node(path))]));
    const id = await runPlan(this.app).catch(({ cause }) => {
      expect(['plan_empty', 'preflight_required']).toContain(cause.code);
    });
    // Only an extra copy can be of low risk here, and that needs no confirmation.
    const givenUp = ({ path, risk }) =>
      risk === 'low'
        ? shown.get(path).filter((number) => copies.includes(number))
        : (this.confirmed.get(path) ?? []);
    if (id) this.runs.push({ id, waited: 0, copies, numbers: items.flatMap(givenUp) });
  }

  async clean(...names) {
    for (const name of names) await this.edit('add', name);
    await this.confirm();
    await this.run();
  }

  async wait(seconds) {
    await pass(this.app, seconds * 1000);
    const left = new Set(this.everywhere().map(([number]) => number));
    for (const run of this.runs) run.waited += seconds;
    for (const { numbers, copies } of this.runs.filter(({ waited }) => waited >= 10)) {
      const gone = numbers.filter((number) => !left.has(number) && this.alive.delete(number));
      if (!gone.some((number) => copies.includes(number))) continue;
      expect(this.visible().some(([, path]) => fs.statSync(path).size === TWIN.length)).toBe(true);
      this.reached.add('copy purged');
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
  step(2, 'clean', ...[['a', 'a/twin'], ['b', 'b/twin'], ['twin']].map((ways) => fc.constantFrom(...ways))),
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
  expect([...reached]).toEqual(
    expect.arrayContaining(['done', 'undone', 'changed', 'copy purged', 'last_copy']),
  );
}, 600_000);
