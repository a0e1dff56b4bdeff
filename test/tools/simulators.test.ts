import { chmodSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'plist';
import { expect, it } from 'vitest';
import { rawPath } from '../../src/model/path';
import { simulators } from '../../src/platform/desktop/tools/simulators';
import { openApp, scratch } from '../support/app';
import { addToPlan } from '../support/cleanup';
import { bytesOnDisk, MB } from '../support/folder';
import { addTool, devRows, expectTotal, finish, startRemoving } from './tool-app';

const [OLD, BOOTED, IOS_17, IOS_18] = [1, 2, 3, 4].map(
  (last) => `0A1B2C3D-0000-4000-8000-00000000000${last}`,
);
const DEVICES = 'Library/Developer/CoreSimulator/Devices';
const [PHONE, TABLET, RUNTIME] = ['iPhone 15 · iOS 17.5', 'iPad Air · iOS 18.0', 'iOS 17.5 (21F79)'];

/** It notes each call, and prints the file that is named after it. */
const XCRUN = `#!/bin/sh
cd "$(dirname "$0")"
echo "$*" >> calls
case "$*" in *delete*) ;; *) cat "$*" ;; esac
`;

async function openWithXcode({
  selected = 'echo /Applications/Xcode.app/Contents/Developer',
  isOld = false,
} = {}) {
  const folder = scratch({ xcrun: XCRUN, 'xcode-select': `#!/bin/sh\n${selected}\n`, calls: '' });
  for (const program of ['xcrun', 'xcode-select']) chmodSync(join(folder, program), 0o755);
  const home = join(folder, 'home');
  const reply = (words, json) => writeFileSync(join(folder, `simctl ${words} -j`), JSON.stringify(json));
  const runtimeOf = (version) => `com.apple.CoreSimulator.SimRuntime.iOS-${version}`;
  const lastUsed = '2024-06-01T09:00:00Z';
  const device = (udid, name, state) => ({
    udid,
    name,
    state,
    ...(!isOld && { dataPath: join(home, DEVICES, udid, 'data'), dataPathSize: MB, lastBootedAt: lastUsed }),
  });
  const runtime = (identifier, version, build) => ({
    identifier,
    runtimeIdentifier: runtimeOf(version),
    build,
    deletable: true,
    sizeBytes: 7 * MB,
    lastUsedAt: lastUsed,
    path: join(folder, `${identifier}.dmg`),
  });
  const setState = (state) =>
    reply('list devices', {
      devices: {
        [runtimeOf('17-5')]: [device(OLD, 'iPhone 15', state), device('all', 'No id', 'Shutdown')],
        [runtimeOf('18-0')]: [device(BOOTED, 'iPad Air', 'Booted')],
      },
    });
  setState('Shutdown');
  if (!isOld)
    reply('runtime list', {
      [IOS_17]: runtime(IOS_17, '17-5', '21F79'),
      [IOS_18]: runtime(IOS_18, '18-0', '22A3351'),
    });

  const tool = simulators(home, folder);
  const files = {
    [`${DEVICES}/${OLD}/device.plist`]: build({ name: 'iPhone 15', state: 1 }),
    [`${DEVICES}/${OLD}/data/app.db`]: 200_000,
    [`${DEVICES}/${BOOTED}/data/app.db`]: 100_000,
  };
  const app = await openApp(files, { home, tools: { Simulator: tool } });
  const calls = () => readFileSync(join(folder, 'calls'), 'utf8').split('\n').slice(0, -1);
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
