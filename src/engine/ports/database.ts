export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. The store makes one call at a time, and opens its own transactions. */
export interface Database {
  /** Runs one statement, and gives its rows if it has any. */
  query<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
  /** Gives up a damaged file, and goes on with an empty one. */
  startOver(): Promise<void>;
  close(): Promise<void>;
}
