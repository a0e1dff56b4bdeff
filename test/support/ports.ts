import { randomUUID } from 'node:crypto';
import net from 'node:net';
import { localServices } from '../../dev/stand-ins/local-services';
import { rawPath } from '../../src/model/path';
import { openDatabase } from '../../src/platform/desktop/database';
import { nodeFiles } from '../../src/platform/desktop/files/node-files';
import { nodeRemovalPorts } from '../../src/platform/desktop/removal';
import { manualClock } from './clock';

const disk = nodeFiles();
const MAC_APP_FOLDER = /^\/(Volumes$|(Applications|Library|opt\/homebrew|usr\/local)(\/|$))/;

/** One for all tests, so that its purge workers start once. The apps of a Mac that runs them are left out. */
export const realFiles = {
  ...disk,
  list: (folder) => (MAC_APP_FOLDER.test(folder) ? Promise.resolve([]) : disk.list(folder)),
};

/** Files that are spent like a real reserve, and save each start of the engine syncing megabytes. */
export const emptyReserve = (fileOf = (name) => `journals/${name}`) =>
  Object.fromEntries([...Array(8).keys()].map((at) => [fileOf(`reserve-${at}`), '']));

export function memorySecrets() {
  const values = new Map();
  return {
    get: async (key) => values.get(key),
    set: async (key, value) => void values.set(key, value),
    delete: async (key) => void values.delete(key),
  };
}

/** The real disk and SQLite, in the given folders. `device` and the other ports replace the defaults. */
export async function testPorts({ home, data, tier, device, secrets = memorySecrets(), ...others }) {
  return {
    files: { ...realFiles },
    ...nodeRemovalPorts(data),
    // What else runs on this machine must not decide a test.
    programs: { running: async () => [], openPaths: async () => [] },
    clock: manualClock(),
    database: others.database ?? openDatabase(data),
    secrets,
    tcp: net,
    ...(await localServices(secrets, tier)),
    device: {
      platform: process.platform === 'darwin' ? 'macos' : 'linux',
      home: rawPath(home),
      dataFolder: rawPath(data),
      variables: {},
      newId: randomUUID,
      isOnline: async () => true,
      places: async () => [],
      ...device,
    },
    ...others,
  };
}
