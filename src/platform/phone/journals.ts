import type { Database } from '../../engine/ports/database';
import type { Files } from '../../engine/ports/files';
import type { Journals } from '../../engine/ports/journals';
import { Turns } from '../../engine/turns';
import { joinPath, type RawPath } from '../../model/path';
import { openDatabase } from './database';
import { problemAt } from './entries';

const SUFFIX = '.journal.sqlite';
/** With no room even for an empty file, expo-sqlite and SQLite say only that they could not open it. */
const FULL = /disk is full|(Could not|unable to) open database/;

/** No file library of a phone can sync a write to the disk. SQLite can, so each journal is a small database. */
export function sqliteJournals(files: Files, folder: RawPath, folderUrl: string): Journals {
  const turns = new Turns();

  function inJournal<Result>(name: string, work: (journal: Database) => Promise<Result>): Promise<Result> {
    const result = turns.take(async () => {
      const journal = await openDatabase(folderUrl, name + SUFFIX);
      try {
        await journal.query('PRAGMA synchronous = EXTRA');
        await journal.query('PRAGMA fullfsync = ON');
        return await work(journal);
      } finally {
        await journal.close();
      }
    });
    return result.catch((error: Error) => {
      throw problemAt(folder, FULL.test(error.message) ? 'no_space' : 'io_error', error);
    });
  }

  return {
    async names() {
      const entries = await files.list(folder);
      return entries.flatMap(({ name }) => (name.endsWith(SUFFIX) ? [name.slice(0, -SUFFIX.length)] : []));
    },
    read: (name) =>
      inJournal(name, async (journal) => {
        if ((await journal.query('SELECT name FROM sqlite_schema')).length === 0) return '';
        const pieces = await journal.query<{ text: string }>('SELECT text FROM pieces ORDER BY rowid');
        return pieces.map(({ text }) => text).join('');
      }),
    append: (name, text) =>
      inJournal(name, async (journal) => {
        await journal.query('CREATE TABLE IF NOT EXISTS pieces (text TEXT NOT NULL)');
        await journal.query('INSERT INTO pieces VALUES (?)', [text]);
      }),
    remove: (name) => turns.take(() => files.purge(joinPath(folder, name + SUFFIX))),
  };
}
