import { eq } from 'drizzle-orm';
import type { KeyValueStorage } from '../guardedStorage';
import type { LedgerDatabase } from './LedgerDatabase';
import { cachedValues } from './tables';

/** Text values in the account's replica, which are deleted with it and use no AsyncStorage quota. */
export function createOfflineCache(database: LedgerDatabase): KeyValueStorage {
  return {
    getItem: (key) =>
      database.runTask(async (executor) => {
        const [row] = await executor.select().from(cachedValues).where(eq(cachedValues.key, key));
        return row?.value ?? null;
      }),
    setItem: (key, value) =>
      database.runTask(async (executor) => {
        await executor
          .insert(cachedValues)
          .values({ key, value })
          .onConflictDoUpdate({ target: cachedValues.key, set: { value } });
      }),
    removeItem: (key) =>
      database.runTask(async (executor) => {
        await executor.delete(cachedValues).where(eq(cachedValues.key, key));
      }),
  };
}
