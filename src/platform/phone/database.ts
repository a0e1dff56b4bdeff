import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '../../engine/ports/database';

/** The folder is a `file:` address: on iOS, expo-sqlite turns a space in a plain path into "%20". */
export async function openDatabase(folderUrl: string, name: string): Promise<Database> {
  const connection = await openDatabaseAsync(name, { useNewConnection: true }, folderUrl);
  return {
    query: (sql, values = []) => connection.getAllAsync(sql, values),
    close: () => connection.closeAsync(),
  };
}
