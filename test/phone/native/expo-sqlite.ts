import Sqlite from 'better-sqlite3';
import fs from 'node:fs';
import { dirname } from 'node:path';
import { nativeMethods, phone } from './phone';

/** iOS decodes a `file:` address, but escapes a plain path. */
export function realPathOf(address) {
  const path = address.startsWith('file://') ? decodeURIComponent(address.slice(7)) : encodeURI(address);
  return phone.real(path.replace(/^\/var\//, '/private/var/'));
}

class NativeDatabase {
  constructor(address) {
    this.path = realPathOf(address);
  }
}

class NativeStatement {}

Object.assign(
  NativeDatabase.prototype,
  nativeMethods({
    initAsync() {
      this.connection = new Sqlite(this.path, { timeout: 0 });
      // SQLite's own default, which better-sqlite3 raises.
      this.connection.pragma('cache_size = -2000');
      phone.databases.add(this.connection);
    },
    closeAsync() {
      phone.databases.delete(this.connection.close());
    },
    prepareAsync(statement, sql) {
      statement.prepared = this.connection.prepare(sql);
    },
  }),
);

Object.assign(
  NativeStatement.prototype,
  nativeMethods({
    runAsync(_database, primitives, blobs) {
      const values = Object.assign([], primitives, blobs);
      if (!this.prepared.reader) return { ...this.prepared.run(...values), firstRowValues: [] };
      const column = (value) => (Buffer.isBuffer(value) ? new Uint8Array(value).buffer : value);
      const [firstRowValues = [], ...rest] = this.prepared
        .raw()
        .all(...values)
        .map((row) => row.map(column));
      this.rest = rest;
      return { firstRowValues };
    },
    getAllAsync() {
      return this.rest;
    },
    getColumnNamesAsync() {
      return this.prepared.columns().map(({ name }) => name);
    },
    finalizeAsync() {},
  }),
);

/** expo-sqlite's native side, on real SQLite. */
export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  ...nativeMethods({
    ensureDatabasePathExistsAsync: (address) =>
      void fs.mkdirSync(dirname(realPathOf(address)), { recursive: true }),
  }),
};
