import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { SECOND_MS } from '@domain/duration';
import { truncatePages } from './pagedQuery';

const FALLBACK_REFRESH_DELAY_MS = SECOND_MS;

/** Refetches the queries under `queryKey` that are in use, and marks the others stale. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation alone reuses a query's first fetch, which may have started before the change.
  await queryClient.cancelQueries({ queryKey });
  // A refetch requests every loaded page in turn, so a list that is not on screen keeps only one.
  queryClient.setQueriesData<InfiniteData<unknown>>(
    { queryKey, type: 'inactive', predicate: (query) => query.queryType === 'infinite' },
    (data) => data && truncatePages(data, 1)
  );
  await queryClient.invalidateQueries({ queryKey });
}

/**
 * For a change that the long poll also reports. Marks the queries under `queryKey` stale, and
 * after a delay refetches only those that nothing else has refetched.
 */
export function scheduleFallbackRefresh(queryClient: QueryClient, queryKey: QueryKey): void {
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  setTimeout(() => {
    void queryClient.refetchQueries({ queryKey, type: 'active', stale: true, fetchStatus: 'idle' });
  }, FALLBACK_REFRESH_DELAY_MS);
}
