import type { Query } from '@tanstack/react-query';
import type { ZodType } from 'zod';
import type { KeyValueStorage } from '@/storage/guardedStorage';

export type OfflinePersister = ReturnType<typeof createOfflinePersister>;

/**
 * A react-query `persister`. A query without data shows its saved value while it fetches, and
 * keeps that value if the fetch fails. Values pass through `schema` in both directions.
 */
export function createOfflinePersister(storage: KeyValueStorage, schema: ZodType) {
  async function restoreValue(query: Query): Promise<void> {
    if (query.state.data !== undefined) return;
    const savedText = await storage.getItem(query.queryHash);
    // The fetch may have finished during the read.
    if (savedText === null || query.state.data !== undefined) return;
    // `manual` leaves the fetch running, and `updatedAt` marks the value as stale.
    query.setData(schema.parse(JSON.parse(savedText)), { manual: true, updatedAt: 0 });
  }

  async function saveValue(query: Query, value: unknown): Promise<void> {
    await storage.setItem(query.queryHash, JSON.stringify(schema.parse(value)));
  }

  // The server has the same data, so an unreadable row or a full disk must not fail the query.
  const ignoreCacheError = () => undefined;

  return async function persistQuery<Value>(
    fetchValue: (context: never) => Value | Promise<Value>,
    context: unknown,
    query: Query
  ): Promise<Value> {
    const restoration = restoreValue(query).catch(ignoreCacheError);
    try {
      // For an infinite query, react-query types these two arguments inconsistently.
      const value = await fetchValue(context as never);
      saveValue(query, value).catch(ignoreCacheError);
      return value;
    } catch (error) {
      // Otherwise the error state would show until the saved value is read.
      await restoration;
      throw error;
    }
  };
}
