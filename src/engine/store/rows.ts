import { Problem } from '../../model/problem';
import type { Database } from '../ports/database';
import { Turns } from '../turns';

const FORMAT_VERSION = 1;

// SQLite's own words, which both drivers pass on.
const DAMAGED = /malformed|not a database|unsupported file format|no such (table|column)/;
const FULL = /disk is full/;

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
  /** Whether damage to the file has cost any records since it was opened. */
  hasLostRecords = false;
  private hasTable = false;
  private lastError?: unknown;
  private readonly unsaved = new Map<string, Row>();
  private readonly turns = new Turns();

  private constructor(private readonly database: Database) {}

  static async open(database: Database): Promise<Rows> {
    const rows = new Rows(database);
    await rows.mending(() => rows.connect());
    return rows;
  }

  /** Reads the named rows, or all of a collection. Their bytes come only on request. */
  read(collection: string, { ids, withBytes }: { ids?: string[]; withBytes?: boolean } = {}): Promise<Row[]> {
    return this.turns.take(async () => {
      const sql = `SELECT collection, id, json${withBytes ? ', bytes' : ''} FROM documents WHERE collection = ?`;
      const select = () =>
        ids
          ? this.database.query<Row>(`${sql} AND id IN (SELECT value FROM json_each(?))`, [
              collection,
              JSON.stringify(ids),
            ])
          : this.database.query<Row>(sql, [collection]);
      const saved = await this.mending(() => (this.hasTable ? select() : Promise.resolve([])));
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
        await this.mending(() => this.save());
      } catch (error) {
        this.lastError = error;
        await this.rollBack();
      }
      this.hasUnsaved = this.unsaved.size > 0;
    });
  }

  /** Rejects unless every small row is in the file. */
  async flush(): Promise<void> {
    await this.write([]);
    if ([...this.unsaved.values()].every((row) => row.bytes)) return;
    throw new Problem(FULL.test(String(this.lastError)) ? 'no_space' : 'io_error');
  }

  /** Deletes a row whose contents make no sense. */
  discard(row: Row): Promise<void> {
    this.hasLostRecords = true;
    return this.write([{ ...row, json: null, bytes: null }]);
  }

  async close(): Promise<void> {
    await this.write([]);
    await this.database.close();
  }

  private async connect(): Promise<void> {
    const { database } = this;
    // With an exclusive lock, the write-ahead log needs no shared-memory file, and so no space to be read.
    await database.query('PRAGMA locking_mode = EXCLUSIVE');
    await database.query('PRAGMA synchronous = NORMAL');
    const [{ user_version: version }] = await database.query<{ user_version: number }>('PRAGMA user_version');
    if (version > FORMAT_VERSION) throw new Problem('newer_data');
    this.hasTable = version > 0;
  }

  /** If `work` meets damage, the small rows move to a new file, and it runs again. A scan makes the others anew. */
  private async mending<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      return await work();
    } catch (error) {
      if (!DAMAGED.test(String(error))) throw error;
    }
    await this.rollBack();
    const rescued = await this.database
      .query<Row>('SELECT collection, id, json FROM documents WHERE bytes IS NULL')
      .catch(() => undefined);
    this.hasLostRecords ||= !rescued;
    for (const row of rescued ?? []) if (!this.unsaved.has(keyOf(row))) this.unsaved.set(keyOf(row), row);
    await this.database.startOver();
    await this.connect();
    await this.save().catch(() => this.rollBack());
    return work();
  }

  /** After some errors SQLite has rolled back already, and then refuses to do it again. */
  private async rollBack(): Promise<void> {
    await this.database.query('ROLLBACK').catch(() => undefined);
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
