import Sqlite from 'better-sqlite3';
import fs from 'node:fs';
import { dirname } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { nativeMethods, phone } from './phone';

/** iOS decodes a `file:` address, but escapes a plain path. */
export function realPathOf(address) {
  const path = address.startsWith('file://') ? decodeURIComponent(address.slice(7)) : encodeURI(address);
  return phone.real(path.replace(/^\/var\//, '/private/var/'));
}

// The connection of a killed app stores nothing, but still answers, so that RxDB can be closed.
class NativeDatabase {
  constructor(address) {
    if (phone.isFull && !fs.existsSync(realPathOf(address))) throw new Error('Could not open database');
    this.connection = new Sqlite(realPathOf(address), { timeout: 0 });
    try {
      // SQLite's own default, which better-sqlite3 raises.
      this.connection.pragma('cache_size = -2000');
    } catch {
      // Opening reads nothing, so a phone meets a damaged file only at its first statement.
    }
    phone.databases.add(this.connection);
  }

  async initAsync() {}

  async closeAsync() {
    phone.databases.delete(this.connection.close());
  }

  async prepareAsync(statement, sql) {
    // No test cuts the power, so none has to wait for the disk.
    statement.sql = sql.replace(/synchronous = \w+/, 'synchronous = OFF');
  }
}

class NativeStatement {
  async runAsync({ connection }, primitives, blobs) {
    await setImmediate();
    const values = Object.assign([], primitives, blobs);
    const column = (value) => (Buffer.isBuffer(value) ? new Uint8Array(value).buffer : value);
    const prepared = (this.prepared = connection.open ? connection.prepare(this.sql) : undefined);
    if (prepared?.reader)
      this.rows = prepared
        .raw()
        .all(...values)
        .map((row) => row.map(column));
    else prepared?.run(...values);
    return { firstRowValues: this.rows?.shift() ?? [] };
  }

  async getAllAsync() {
    return this.rows;
  }

  async getColumnNamesAsync() {
    return this.prepared.columns().map(({ name }) => name);
  }

  async finalizeAsync() {}
}

/** expo-sqlite's native side, on real SQLite. */
export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  ...nativeMethods({
    deleteDatabaseAsync: (address) => fs.rmSync(realPathOf(address)),
    ensureDatabasePathExistsAsync: (address) =>
      void fs.mkdirSync(dirname(realPathOf(address)), { recursive: true }),
  }),
};
