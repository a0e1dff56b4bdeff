import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** As Linux installs it, PostgreSQL knows a local user on this socket, but wants a password over TCP. */
const SOCKET_FOLDER = '/var/run/postgresql';
const route = existsSync(`${SOCKET_FOLDER}/.s.PGSQL.5432`) ? `?host=${SOCKET_FOLDER}` : '';
const ADMIN_URL = process.env.DATABASE_URL || `postgres://${userInfo().username}@localhost/postgres${route}`;

async function query(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect().catch((cause: unknown) => {
    throw new Error(
      'PostgreSQL is needed: start it, or set DATABASE_URL to a role that can create databases.',
      { cause },
    );
  });
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** An empty database on the server at DATABASE_URL. */
export async function makeDatabase() {
  const name = `msc_test_${randomUUID().replaceAll('-', '')}`;
  await query(ADMIN_URL, `create database ${name} template template0`);
  const url = Object.assign(new URL(ADMIN_URL), { pathname: `/${name}` }).href;
  return {
    url,
    query: (text: string, values?: unknown[]) => query(url, text, values),
    close: () => query(ADMIN_URL, `drop database ${name} with (force)`),
  };
}
