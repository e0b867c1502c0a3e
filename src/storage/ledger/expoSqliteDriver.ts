import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteDriver } from './sqliteDriver';
import { createCachingConnection } from './statementCache';

/** Uses only the asynchronous API, so that no query blocks the JavaScript thread. */
export const expoSqliteDriver: SqliteDriver = {
  openDatabase: async (fileName) => createCachingConnection(await openDatabaseAsync(fileName)),
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
