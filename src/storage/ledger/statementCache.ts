import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqliteConnection } from './sqliteDriver';

/** Enough for every screen's queries. A search has its own SQL for each number of sound keys. */
export const MAX_IDLE_STATEMENT_COUNT = 64;

/** Finalising only fails after a failed execution, whose error is the more specific. */
function finalizeStatement(statement: SQLiteStatement): Promise<void> {
  return statement.finalizeAsync().catch(() => undefined);
}

/** Reuses prepared statements, which saves a compilation and two native calls per query. */
export function createCachingConnection(database: SQLiteDatabase): SqliteConnection {
  /** Least recently used first. A running statement is not here, since it has only one cursor. */
  const idleStatements: { source: string; statement: SQLiteStatement }[] = [];

  async function acquireStatement(source: string): Promise<SQLiteStatement> {
    const index = idleStatements.findIndex((idle) => idle.source === source);
    const [idle] = index < 0 ? [] : idleStatements.splice(index, 1);
    return idle?.statement ?? database.prepareAsync(source);
  }

  async function evictStatements(remainingCount: number): Promise<void> {
    const evicted = idleStatements.splice(0, Math.max(idleStatements.length - remainingCount, 0));
    for (const { statement } of evicted) await finalizeStatement(statement);
  }

  return {
    async runQuery(source, parameters) {
      const statement = await acquireStatement(source);
      try {
        const rows = await (await statement.executeForRawResultAsync(parameters)).getAllAsync();
        idleStatements.push({ source, statement });
        await evictStatements(MAX_IDLE_STATEMENT_COUNT);
        return rows;
      } catch (error) {
        await finalizeStatement(statement);
        throw error;
      }
    },
    async close() {
      await evictStatements(0);
      await database.closeAsync();
    },
  };
}
