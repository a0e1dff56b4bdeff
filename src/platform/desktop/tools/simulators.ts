import { stat } from 'node:fs/promises';
import * as v from 'valibot';
import type { LiveObject, Tool } from '../../../engine/ports/tool';
import { rawPath } from '../../../model/path';
import { Problem } from '../../../model/problem';
import { runtimeName } from '../../../model/tool';
import { run } from '../device/run';
import { Amount, listOf, readReply, Seconds, TOOL_TIMEOUT_MS } from './replies';

type Simctl = (...words: string[]) => Promise<string>;

/** In place of an id, simctl also takes words such as `all`. */
const Uuid = v.pipe(v.string(), v.uuid());

const Device = v.object({
  udid: Uuid,
  name: v.string(),
  state: v.string(),
  dataPath: v.optional(v.string()),
  dataPathSize: Amount,
  lastBootedAt: Seconds,
});
const Devices = v.object({ devices: v.record(v.string(), listOf(Device)) });

const Runtime = v.object({
  identifier: Uuid,
  runtimeIdentifier: v.string(),
  build: v.string(),
  deletable: v.literal(true),
  sizeBytes: Amount,
  lastUsedAt: Seconds,
  path: v.pipe(v.string(), v.startsWith('/')),
});
const Runtimes = v.pipe(
  v.record(v.string(), v.unknown()),
  v.transform((byId) => v.parse(listOf(Runtime), Object.values(byId))),
);

async function readDevices(simctl: Simctl) {
  const { devices } = readReply(Devices, await simctl('list', 'devices', '-j'));
  return Object.entries(devices).flatMap(([runtime, own]) =>
    own.map((device) => ({ ...device, runtime, isRunning: device.state !== 'Shutdown' })),
  );
}

/** What was never started has no time in simctl's list. */
const madeAt = (path: string) =>
  stat(path).then(
    ({ mtimeMs }) => Math.floor(mtimeMs / 1000),
    () => 0,
  );

async function listObjects(simctl: Simctl, home: string): Promise<LiveObject[]> {
  const devices = await readDevices(simctl);
  // Before Xcode 14 there is no such command.
  const runtimes = readReply(Runtimes, await simctl('runtime', 'list', '-j').catch(() => '{}'));

  /** simctl would shut a device down to delete it or its runtime, so this looks once more. */
  function unlessBooted(isUser: (device: (typeof devices)[number]) => boolean, ...words: string[]) {
    const isRunningIn = (all: typeof devices) => all.some((device) => device.isRunning && isUser(device));
    return {
      isRunning: isRunningIn(devices),
      remove: async () => {
        if (isRunningIn(await readDevices(simctl))) throw new Problem('busy');
        await simctl(...words);
      },
    };
  }

  const ofDevices = devices.map(async (device): Promise<LiveObject> => {
    const { udid, name, runtime, dataPath, dataPathSize, lastBootedAt } = device;
    const folder = dataPath?.endsWith(`/${udid}/data`)
      ? dataPath.slice(0, -'/data'.length)
      : `${home}/Library/Developer/CoreSimulator/Devices/${udid}`;
    return {
      kind: 'devices',
      id: udid,
      label: `${name} · ${runtimeName(runtime)}`,
      sizeBytes: dataPathSize,
      modifiedSeconds: lastBootedAt || (await madeAt(folder)),
      version: `${udid} ${lastBootedAt}`,
      storedAs: rawPath(folder),
      ...unlessBooted((other) => other.udid === udid, 'delete', udid),
    };
  });
  const ofRuntimes = runtimes.map(async (runtime): Promise<LiveObject> => {
    const { identifier, runtimeIdentifier, build, sizeBytes, lastUsedAt, path } = runtime;
    return {
      kind: 'runtimes',
      id: identifier,
      label: `${runtimeName(runtimeIdentifier)} (${build})`,
      sizeBytes,
      modifiedSeconds: lastUsedAt || (await madeAt(path)),
      version: `${identifier} ${lastUsedAt}`,
      storedAs: rawPath(path),
      ...unlessBooted((device) => device.runtime === runtimeIdentifier, 'runtime', 'delete', identifier),
    };
  });
  return Promise.all([...ofDevices, ...ofRuntimes]);
}

/** Xcode's simulators and their runtimes. `programs` is the folder that has xcode-select and xcrun. */
export function simulators(home: string, programs: string): Tool {
  const call = (program: string, words: string[]) =>
    run(`${programs}/${program}`, words, { timeout: TOOL_TIMEOUT_MS, maxBuffer: 2 ** 26 });
  const simctl: Simctl = (...words) =>
    call('xcrun', ['simctl', ...words]).catch((cause: unknown) => {
      throw new Problem('tool_error', {}, { cause });
    });
  // Without Xcode, xcrun would open an installer's dialog. The Command Line Tools have no simctl.
  const hasXcode = () =>
    call('xcode-select', ['-p']).then(
      (folder) => !folder.includes('/CommandLineTools'),
      () => false,
    );
  return {
    find: async () => ((await hasXcode()) ? rawPath(home) : undefined),
    async list() {
      if (!(await hasXcode())) throw new Problem('missing');
      return { objects: await listObjects(simctl, home), storedIn: [], address: programs };
    },
  };
}
