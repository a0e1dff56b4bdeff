import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'plist';
import { MB, writeFiles } from './folder';

export const [OLD, BOOTED, IOS_17, IOS_18] = [1, 2, 3, 4].map(
  (last) => `0A1B2C3D-0000-4000-8000-00000000000${last}`,
);
export const DEVICES = 'Library/Developer/CoreSimulator/Devices';
export const SIMULATOR_FILES = {
  [`${DEVICES}/${OLD}/device.plist`]: build({ name: 'iPhone 15', state: 1 }),
  [`${DEVICES}/${OLD}/data/app.db`]: 200_000,
  [`${DEVICES}/${BOOTED}/data/app.db`]: 100_000,
};

/** It notes each call, and prints the file that is named after it. */
const XCRUN = `#!/bin/sh
cd "$(dirname "$0")"
echo "$*" >> calls
case "$*" in *delete*) ;; *) cat "$*" ;; esac
`;

/** Writes an xcrun and an xcode-select to the folder, which tell of two simulators in the home. */
export function standInXcode(
  folder,
  home,
  { selected = 'echo /Applications/Xcode.app/Contents/Developer', isOld = false } = {},
) {
  writeFiles(folder, { xcrun: XCRUN, 'xcode-select': `#!/bin/sh\n${selected}\n`, calls: '' });
  for (const program of ['xcrun', 'xcode-select']) chmodSync(join(folder, program), 0o755);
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

  return { setState, calls: () => readFileSync(join(folder, 'calls'), 'utf8').split('\n').slice(0, -1) };
}
