import fs from 'node:fs';
import { join } from 'node:path';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { isAtOrBelow } from '../../support/disk';

const CONTAINERS = '/private/var/mobile/Containers';

/** Where things are, as each system names them. */
export const PLACES = {
  ios: {
    app: `${CONTAINERS}/Data/Application/6F1B0C52-A`,
    storage: `${CONTAINERS}/Shared/AppGroup/0D7E41AA-B/File Provider Storage`,
    card: '/private/var/mobile/Library/LiveFiles/com.apple.filesystems.userfsd/CARD',
    cloud: '/private/var/mobile/Library/Mobile Documents/com~apple~CloudDocs',
  },
  android: {
    app: '/data/user/0/app.macstoragecleaner',
    storage: '/storage/emulated/0',
    card: '/storage/1A2B-3C4D',
    cloud: '/cloud',
  },
};

/** What the fake native modules share: a phone whose disk is a real folder, and what its user does. */
export const phone = {
  reset(system, folder) {
    Object.assign(phone, {
      system,
      ...PLACES[system],
      /** Pairs of a path on the phone and the real folder behind it. The first that fits counts. */
      mounts: [['', folder]],
      /** The folders whose lasting access has not been revoked. */
      grants: new Set(),
      /** The folders that iOS has opened to this launch of the app. */
      scopes: new Set(),
      bookmarksOpenPlainPaths: true,
      /** The folders that the user will pick. With none left, they cancel. */
      picks: [],
      pickerOpenedAt: undefined,
      keychain: new Map(),
      isOnline: true,
      languages: ['en-US'],
      clipboard: '',
      shared: [],
      /** The files whose contents were read. */
      opened: [],
      /** How many of Android's next listings fail, and so look empty. */
      failingQueries: 0,
      /** There is no room for a new database, however small. */
      isFull: false,
      notBackedUp: undefined,
      /** Runs before each native call, and may hold it up or fail it. */
      beforeCall: undefined,
      databases: new Set(),
      /** Real listeners and connections, by their native ids. */
      servers: new Map(),
      connections: new Map(),
      appStateListeners: new Set(),
      process: {},
    });
    for (const place of [phone.app, phone.storage]) fs.mkdirSync(phone.real(place), { recursive: true });
  },

  real(path) {
    const [mount, folder] = phone.mounts.find(([mount]) => isAtOrBelow(path, mount));
    return join(folder, path.slice(mount.length));
  },

  revoke(folder) {
    phone.grants.delete(folder);
    phone.scopes.delete(folder);
  },

  setAppState(state) {
    // iOS may take a suspended app's listening sockets, and tells nobody.
    if (phone.system === 'ios' && state === 'background')
      for (const server of phone.servers.values()) server.close();
    for (const listener of phone.appStateListeners) listener(state);
  },

  /** Ends the app without warning: none of its calls returns, and none of its timers fires. */
  async kill() {
    phone.process = undefined;
    phone.setAppState('background');
    phone.appStateListeners.clear();
    phone.scopes.clear();
    for (const database of phone.databases) database.close();
    phone.databases.clear();
    for (const server of phone.servers.values()) server.close();
    phone.servers.clear();
    for (const connection of phone.connections.values()) connection.destroy();
    phone.connections.clear();
    // Work that only paused for a turn runs on until it makes a native call, and ends there.
    for (let turn = 0; turn < 10; turn++) await setTimeout(0);
    phone.process = {};
  },
};

/** Reads no more than was asked for, as native code does. Without a length it reads to the end. */
export function readRange(realPath, offset = 0, length = fs.statSync(realPath).size) {
  const file = fs.openSync(realPath);
  try {
    const bytes = Buffer.alloc(length);
    return bytes.subarray(0, fs.readSync(file, bytes, 0, length, offset));
  } finally {
    fs.closeSync(file);
  }
}

export const nativeError = (code, message = code) => Object.assign(new Error(message), { code });

/** A native method: it answers in a later turn, and only to the process that called it. */
export function nativeMethod(name, work) {
  return async function (...values) {
    const caller = phone.process;
    const ifAlive = () => (caller && caller === phone.process ? undefined : new Promise(() => {}));
    await setImmediate();
    await ifAlive();
    try {
      await phone.beforeCall?.(name, ...values);
      await ifAlive();
      return await work.apply(this, values);
    } finally {
      await ifAlive();
    }
  };
}

export function nativeMethods(methods) {
  return Object.fromEntries(Object.entries(methods).map(([name, work]) => [name, nativeMethod(name, work)]));
}

/** Native code has a thread of its own, so the work of a fake must not hold this one for long. */
export async function mapOffThread(items, work) {
  const results = [];
  for (const item of items) if (results.push(work(item)) % 100 === 0) await setImmediate();
  return results;
}
