import { Problem } from '../../model/problem';
import type { Database } from '../ports/database';
import { Turns } from '../turns';

const FORMAT_VERSION = 1;

/** A row with no `json` stands for its deletion. */
export interface Row {
  collection: string;
  id: string;
  json: string | null;
  bytes?: Uint8Array | null;
}

/**
 * The one SQLite table under RxDB. People open this app when their disk is full, so a write that fails is
 * kept in memory, where reads still see it, and is tried again with the next write and at closing.
 */
export class Rows {
  /** Whether the last write failed. */
  hasUnsaved = false;
  private readonly unsaved = new Map<string, Row>();
  private readonly turns = new Turns();

  private constructor(
    private readonly database: Database,
    private hasTable: boolean,
  ) {}

  static async open(database: Database): Promise<Rows> {
    // With an exclusive lock, the write-ahead log needs no shared-memory file, and so no space to be read.
    await database.query('PRAGMA locking_mode = EXCLUSIVE');
    await database.query('PRAGMA synchronous = NORMAL');
    const [{ user_version: version }] = await database.query<{ user_version: number }>('PRAGMA user_version');
    if (version > FORMAT_VERSION) throw new Problem('newer_data');
    return new Rows(database, version > 0);
  }

  /** Reads the named rows, or all of a collection. Their bytes come only on request. */
  read(collection: string, { ids, withBytes }: { ids?: string[]; withBytes?: boolean } = {}): Promise<Row[]> {
    return this.turns.take(async () => {
      const sql = `SELECT collection, id, json${withBytes ? ', bytes' : ''} FROM documents WHERE collection = ?`;
      const saved = !this.hasTable
        ? []
        : await (ids
            ? this.database.query<Row>(`${sql} AND id IN (SELECT value FROM json_each(?))`, [
                collection,
                JSON.stringify(ids),
              ])
            : this.database.query<Row>(sql, [collection]));
      const wanted = ids && new Set(ids);
      const unsaved = [...this.unsaved.values()].filter(
        (row) => row.collection === collection && (wanted?.has(row.id) ?? true),
      );
      return [
        ...saved.filter((row) => !this.unsaved.has(keyOf(row))),
        ...unsaved.map((row) => (withBytes ? row : { ...row, bytes: null })),
      ];
    });
  }

  write(rows: Row[]): Promise<void> {
    return this.turns.take(async () => {
      for (const row of rows) this.unsaved.set(keyOf(row), row);
      try {
        await this.save();
      } catch {
        // After some errors SQLite has rolled back already, and then refuses to do it again.
        await this.database.query('ROLLBACK').catch(() => undefined);
      }
      this.hasUnsaved = this.unsaved.size > 0;
    });
  }

  async close(): Promise<void> {
    await this.write([]);
    await this.database.close();
  }

  /** Small rows go first and together, so that a large one that does not fit cannot hold them back. */
  private async save(): Promise<void> {
    const rows = [...this.unsaved.values()];
    if (rows.length > 0 && !this.hasTable) await this.createTable();
    await this.commit(rows.filter((row) => !row.bytes));
    for (const row of rows) if (row.bytes) await this.commit([row]);
  }

  private async createTable(): Promise<void> {
    await this.database.query('PRAGMA auto_vacuum = FULL');
    await this.database.query('PRAGMA journal_mode = WAL');
    await this.database.query(
      'CREATE TABLE IF NOT EXISTS documents (collection TEXT, id TEXT, json TEXT NOT NULL, bytes BLOB, PRIMARY KEY (collection, id))',
    );
    await this.database.query(`PRAGMA user_version = ${FORMAT_VERSION}`);
    this.hasTable = true;
  }

  private async commit(rows: Row[]): Promise<void> {
    if (rows.length === 0) return;
    await this.database.query('BEGIN');
    for (const { collection, id, json, bytes = null } of rows) {
      await (json === null
        ? this.database.query('DELETE FROM documents WHERE collection = ? AND id = ?', [collection, id])
        : this.database.query('REPLACE INTO documents VALUES (?, ?, ?, ?)', [collection, id, json, bytes]));
    }
    await this.database.query('COMMIT');
    for (const row of rows) this.unsaved.delete(keyOf(row));
  }
}

function keyOf({ collection, id }: Row): string {
  return `${collection}/${id}`;
}
