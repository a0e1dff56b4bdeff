import { Socket } from 'node:net';
import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { purchases } from './migrations/001-purchases';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const MIGRATIONS = { '001-purchases': purchases };

/** Shorter than the 10 seconds that the app waits, so that it gets an answer. */
const SILENCE_MS = 8000;

export function connect(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: SILENCE_MS,
    idleTimeoutMillis: SILENCE_MS / 2,
    // Frees the locks of a copy of the server that vanished in mid-transaction.
    idle_in_transaction_session_timeout: SILENCE_MS,
    // pg's own `query_timeout` would hand the stuck connection back to the pool, transaction and all.
    stream: () => {
      const socket = new Socket();
      return socket.setTimeout(SILENCE_MS, () => socket.destroy());
    },
  });
  // A lost connection fails its query. The same error as an unheard event would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

/** Kysely migrates in one transaction under an advisory lock, so copies may start at the same time. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('The database at DATABASE_URL cannot be used.', { cause: error });
}

/** Times come from the database's clock, on which all copies agree. */
export function fromNow(milliseconds: number) {
  return sql<Date>`now() + ${milliseconds}::float8 * interval '1 millisecond'`;
}

export const NOW = sql<Date>`now()`;

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505';
}
