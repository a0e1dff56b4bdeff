import path from 'node:path';
import Sqlite from 'better-sqlite3';

export const LOCK_FILE = 'mac-storage-cleaner.lock';

/**
 * Takes the data folder for this process, and gives the way to let go of it. Nothing if another has it.
 * SQLite's lock is the kernel's: of two launches only one gets it, and it ends with its process.
 */
export function lockDataFolder(folder: string): (() => void) | undefined {
  const file = new Sqlite(path.join(folder, LOCK_FILE), { timeout: 100 });
  try {
    // With its journal in memory it writes nothing, so it works on a full disk.
    file.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    return () => file.close();
  } catch (error) {
    file.close();
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return undefined;
    throw error;
  }
}
