import { type Column, sql } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqliteConnection } from './sqliteDriver';

export type LedgerExecutor = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export function createExecutor(connection: SqliteConnection): LedgerExecutor {
  return drizzle(
    async (statement, parameters, method) => {
      const rows = await connection.runQuery(statement, parameters);
      // For `get`, Drizzle expects the first row itself, or undefined, in `rows`.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // Drizzle reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' }
  );
}

export async function runStatements(executor: LedgerExecutor, statements: string[]) {
  for (const statement of statements) await executor.run(statement);
}

/**
 * Drizzle's own `transaction()` is not used: SQLite rolls back by itself on a full disk, and the
 * failure of Drizzle's `rollback` would then replace the original error.
 */
export async function runTransaction<Result>(
  executor: LedgerExecutor,
  callback: () => Promise<Result>
): Promise<Result> {
  await executor.run('begin');
  try {
    const result = await callback();
    await executor.run('commit');
    return result;
  } catch (error) {
    await runStatements(executor, ['rollback']).catch(() => undefined);
    throw error;
  }
}

/** A table with one `value` per item. It takes one bound parameter, however many items there are. */
export function toJsonTable(items: readonly unknown[]) {
  return sql`json_each(${JSON.stringify(items)})`;
}

export function matchAnyId(column: Column, ids: readonly string[]) {
  return sql`${column} in (select value from ${toJsonTable(ids)})`;
}
