import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { takeFirstPages } from './pagedQuery';

/** Refetches the queries under `queryKey` that are in use, and marks the others stale. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation alone reuses a query's first fetch, which may have started before the change.
  await queryClient.cancelQueries({ queryKey });
  // A refetch requests every loaded page in turn, so a list that is not on screen keeps only one.
  queryClient.setQueriesData<InfiniteData<unknown>>(
    { queryKey, type: 'inactive', predicate: (query) => query.queryType === 'infinite' },
    (data) => data && takeFirstPages(data, 1)
  );
  await queryClient.invalidateQueries({ queryKey });
}
