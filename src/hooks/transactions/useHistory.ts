import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { createPagedQueryOptions, createSavedPagesSchema } from '@/api/pagedQuery';
import { HISTORY_FEED_QUERY_KEY, WALLET_QUERY_KEY } from '@/api/queryKeys';
import { refreshQueries } from '@/api/refreshQueries';
import { fetchHistoryPage, fetchHistoryTotals } from '@/api/transactions';
import {
  type HistoryFilter,
  historyPageSchema,
  historyTotalsSchema,
} from '@domain/contracts/history';
import { MINUTE_MS, SECOND_MS } from '@domain/duration';
import { useServerChange } from '../changes/useServerChange';
import { useOfflinePersister } from '../useOfflinePersister';

/** The long poll reports changes, so returning from a detail screen need not refetch every page. */
const STALE_TIME_MS = 10 * MINUTE_MS;
/** Lets a payment's debit and its outcome share one prefetch. */
const PREFETCH_DELAY_MS = 2 * SECOND_MS;

const savedPagesSchema = createSavedPagesSchema(historyPageSchema);

function useHistoryQueryOptions(filter: HistoryFilter) {
  const feedPersister = useOfflinePersister(savedPagesSchema);
  const totalsPersister = useOfflinePersister(historyTotalsSchema);
  // Filters and searches are unbounded in number, so only the unfiltered feed is saved.
  const isUnfiltered = Object.values(filter).every((value) => value === undefined);

  const feedOptions = createPagedQueryOptions(
    [...HISTORY_FEED_QUERY_KEY, filter],
    (cursor, signal) => fetchHistoryPage(filter, { cursor, signal }),
    isUnfiltered ? feedPersister : undefined
  );

  return {
    feedOptions: { ...feedOptions, staleTime: STALE_TIME_MS },
    totalsOptions: queryOptions({
      queryKey: [...WALLET_QUERY_KEY, 'historyTotals', filter],
      queryFn: ({ signal }) => fetchHistoryTotals(filter, signal),
      persister: isUnfiltered ? totalsPersister : undefined,
      staleTime: STALE_TIME_MS,
    }),
  };
}

export type HistoryQueries = ReturnType<typeof useHistory>;

export function useHistory(filter: HistoryFilter) {
  const queryClient = useQueryClient();
  const subscribed = useIsFocused();
  const { feedOptions, totalsOptions } = useHistoryQueryOptions(filter);
  return {
    feed: useInfiniteQuery({ ...feedOptions, subscribed }),
    totals: useQuery({ ...totalsOptions, subscribed }).data,
    refreshHistory: () => refreshQueries(queryClient, WALLET_QUERY_KEY),
  };
}

/** Keeps History's offline cache as current as Home's, even if its tab is never opened. */
export function useHistoryPrefetch(): void {
  const queryClient = useQueryClient();
  const { feedOptions, totalsOptions } = useHistoryQueryOptions({});
  const prefetchHistory = useDebouncedCallback(() => {
    void queryClient.prefetchInfiniteQuery(feedOptions);
    void queryClient.prefetchQuery(totalsOptions);
  }, PREFETCH_DELAY_MS);
  useServerChange('wallet', prefetchHistory);
  useEffect(() => prefetchHistory.cancel, [prefetchHistory]);
}
