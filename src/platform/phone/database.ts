import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '../../engine/ports/database';

/** The folder is a `file:` address: on iOS, expo-sqlite turns a space in a plain path into "%20". */
export async function openDatabase(folderUrl: string, name: string): Promise<Database> {
  const connect = () => openDatabaseAsync(name, { useNewConnection: true }, folderUrl);
  let connection = await connect();
  return {
    query: (sql, values = []) => connection.getAllAsync(sql, values),
    async startOver() {
      await connection.closeAsync();
      await deleteDatabaseAsync(name, folderUrl);
      connection = await connect();
    },
    close: () => connection.closeAsync(),
  };
}
