import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteDriver } from './sqliteDriver';

/** Uses only the asynchronous API, so that no query blocks the JavaScript thread. */
export const expoSqliteDriver: SqliteDriver = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      async runQuery(source, parameters) {
        const statement = await database.prepareAsync(source);
        try {
          const result = await statement.executeForRawResultAsync(parameters);
          return await result.getAllAsync();
        } finally {
          // Finalising only fails after a failed execution, whose error is the more specific.
          await statement.finalizeAsync().catch(() => undefined);
        }
      },
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
