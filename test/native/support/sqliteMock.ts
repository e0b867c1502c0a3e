import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SqliteValue } from '@/storage/ledger/sqliteDriver';
import { createLibsqlDriver } from '@test/support/ledger/libsqlDriver';

const directory = mkdtempSync(join(tmpdir(), 'doel-khata-sqlite-'));
const driver = createLibsqlDriver(directory);

export async function openDatabaseAsync(fileName: string) {
  const connection = await driver.openDatabase(fileName);
  return {
    prepareAsync: async (source: string) => ({
      async executeForRawResultAsync(parameters: SqliteValue[]) {
        const rows = await connection.runQuery(source, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => undefined,
    }),
    closeAsync: connection.close,
  };
}

export const deleteDatabaseAsync = driver.deleteDatabase;

export function removeDatabaseDirectory() {
  rmSync(directory, { recursive: true });
}
