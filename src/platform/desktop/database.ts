import Sqlite, { type Statement } from 'better-sqlite3';
import { existsSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import type { Database, SqlValue } from '../../engine/ports/database';

export const DATABASE_FILE = 'cleaner.sqlite';

export function openDatabase(dataFolder: string): Database {
  const file = join(dataFolder, DATABASE_FILE);
  let connection = new Sqlite(file);
  const statements = new Map<string, Statement<SqlValue[]>>();
  return {
    async query<Row>(sql: string, values: SqlValue[] = []) {
      const statement = statements.get(sql) ?? connection.prepare<SqlValue[]>(sql);
      statements.set(sql, statement);
      // The driver is synchronous: let the windows' requests in between the chunks of a tree.
      if (values.some((value) => value instanceof Uint8Array)) await setImmediate();
      if (statement.reader) return statement.all(...values) as Row[];
      statement.run(...values);
      return [];
    },
    startOver() {
      connection.close();
      statements.clear();
      for (const ending of ['-wal', ''])
        if (existsSync(file + ending)) renameSync(file + ending, `${file}.damaged${ending}`);
      connection = new Sqlite(file);
      return Promise.resolve();
    },
    close: () => Promise.resolve(void connection.close()),
  };
}
