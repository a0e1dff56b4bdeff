import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { rawPath } from '../../src/model/path';
import { simulators } from '../../src/platform/desktop/tools/simulators';
import { openApp, scratch } from '../support/app';
import { addToPlan } from '../support/cleanup';
import { bytesOnDisk, MB } from '../support/folder';
import { BOOTED, DEVICES, IOS_17, OLD, SIMULATOR_FILES, standInXcode } from '../support/xcode';
import { addTool, devRows, expectTotal, finish, startRemoving } from './tool-app';

const [PHONE, TABLET, RUNTIME] = ['iPhone 15 · iOS 17.5', 'iPad Air · iOS 18.0', 'iOS 17.5 (21F79)'];

async function openWithXcode(options) {
  const folder = scratch();
  const home = join(folder, 'home');
  const { setState, calls } = standInXcode(folder, home, options);
  const tool = simulators(home, folder);
  const app = await openApp(SIMULATOR_FILES, { home, tools: { Simulator: tool } });
  return { app, tool, setState, calls, deletions: () => calls().filter((call) => call.includes('delete')) };
}

async function scanWithXcode(options) {
  const scene = await openWithXcode(options);
  await addTool(scene.app, 'Simulator');
  expect(scene.calls()).toEqual([]);
  await scene.app.scan();
  return scene;
}

it.each([
  ['no developer tools', 'exit 2'],
  ['the Command Line Tools alone', 'echo /Library/Developer/CommandLineTools'],
])('never runs xcrun with %s', async (_, selected) => {
  const { app, calls } = await openWithXcode({ selected });
  expect(await app.api.locations.places()).toEqual([]);
  await app.engine.locations.add('Simulator');
  await app.scan();
  expect(await app.api.tools.silent()).toEqual([{ tool: 'Simulator', silence: 'stopped' }]);
  expect(calls()).toEqual([]);
});

it('lists each simulator and runtime once, and refuses what is booted', async () => {
  const { app } = await scanWithXcode();
  for (const reread of [[], [app.home], ['Simulator']]) {
    if (reread.length > 0) await app.engine.scans.refresh(reread.map(rawPath));
    const { items } = await app.api.findings.rows({ category: 'dev' });
    expect(items.map((row) => [row.label, row.sizeBytes, row.refusal?.code]).sort()).toEqual([
      [RUNTIME, 7 * MB, undefined],
      ['iOS 18.0 (22A3351)', 7 * MB, 'running'],
      [TABLET, bytesOnDisk(app.path(`${DEVICES}/${BOOTED}`)), 'running'],
      [PHONE, bytesOnDisk(app.path(`${DEVICES}/${OLD}`)), undefined],
    ]);
    await expectTotal(app, bytesOnDisk(app.home) + 14 * MB);
  }
  expect((await addToPlan(app, DEVICES)).refused).toMatchObject([{ refusal: { code: 'tool_managed' } }]);
});

it('takes sizes from the disk where an old simctl gives none, and has no runtimes', async () => {
  const { app } = await scanWithXcode({ isOld: true });
  expect(Object.keys(await devRows(app)).sort()).toEqual([TABLET, PHONE]);
  await expectTotal(app, bytesOnDisk(app.home));
});

it('removes through simctl, one id at a time, once the ten seconds are over', async () => {
  const { app, deletions } = await scanWithXcode();
  const runId = await startRemoving(app, RUNTIME, PHONE);
  expect(deletions()).toEqual([]);
  expect((await finish(app, runId)).receipt.freed.count).toBe(2);
  expect(deletions()).toEqual([`simctl delete ${OLD}`, `simctl runtime delete ${IOS_17}`]);
  expect(existsSync(app.path(`${DEVICES}/${OLD}/data/app.db`))).toBe(true);
});

it('skips a simulator that is booted during the countdown, and its runtime', async () => {
  const { app, setState, deletions } = await scanWithXcode();
  const runId = await startRemoving(app, RUNTIME, PHONE);
  setState('Booted');
  expect((await finish(app, runId)).obstacles).toMatchObject([{ error: 'in_use', count: 2 }]);
  expect(deletions()).toEqual([]);
});

it('looks once more just before it deletes', async () => {
  const { tool, setState, deletions } = await openWithXcode();
  const { objects } = await tool.list();
  setState('Booting');
  await expect(objects.find(({ id }) => id === OLD).remove()).rejects.toMatchObject({ code: 'busy' });
  expect(deletions()).toEqual([]);
});

it('refuses a simulator that holds a kept file', async () => {
  const { app } = await openWithXcode();
  await app.scan();
  await app.api.keep.add({ nodeId: app.id(`${DEVICES}/${OLD}/data/app.db`) });
  await addTool(app, 'Simulator');
  await app.scan();
  expect((await devRows(app))[PHONE].refusal).toEqual({ code: 'always_keep' });
});
