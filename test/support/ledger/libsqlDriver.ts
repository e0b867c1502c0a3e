import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import Database from 'libsql';
import type { SqliteDriver } from '@/storage/ledger/sqliteDriver';

/** libsql keeps the connection, and so its lock, until every statement is garbage collected. */
function releaseFileLock(database: Database.Database): void {
  try {
    if (database.inTransaction) database.exec('rollback');
    database.exec('pragma locking_mode = normal; pragma user_version; pragma shrink_memory');
  } catch {
    // The file is corrupt, and the caller is about to delete it.
  }
}

/** SQLite for Node, with its files in `directory`. */
export function createLibsqlDriver(directory: string): SqliteDriver {
  return {
    async openDatabase(fileName) {
      const database = new Database(join(directory, fileName));
      return {
        async runQuery(source, parameters) {
          // expo-sqlite runs on another thread, so the event loop turns before each result.
          await setImmediate();
          const statement = database.prepare(source);
          if (statement.columns().length > 0) return statement.raw().all(parameters);
          statement.run(parameters);
          return [];
        },
        async close() {
          releaseFileLock(database);
          database.close();
        },
      };
    },
    deleteDatabase: (fileName) => rm(join(directory, fileName)),
  };
}
