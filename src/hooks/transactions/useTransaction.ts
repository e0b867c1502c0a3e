import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  getTransactionQueryKey,
  HISTORY_FEED_QUERY_KEY,
  TRANSACTION_LIST_QUERY_KEY,
} from '@/api/queryKeys';
import { fetchTransaction } from '@/api/transactions';
import type { HistoryPage, TransactionPage } from '@domain/contracts/history';

function findListedVersions(queryClient: QueryClient, transactionId: string) {
  const listTransactions = queryClient
    .getQueriesData<TransactionPage>({ queryKey: TRANSACTION_LIST_QUERY_KEY })
    .flatMap(([, page]) => page?.items ?? []);
  const feedTransactions = queryClient
    .getQueriesData<InfiniteData<HistoryPage>>({ queryKey: HISTORY_FEED_QUERY_KEY })
    .flatMap(([, feed]) => feed?.pages ?? [])
    .flatMap((page) => page.items)
    .flatMap((item) => (item.itemType === 'transaction' ? [item.transaction] : []));

  return [...listTransactions, ...feedTransactions].filter(({ id }) => id === transactionId);
}

/** The newest version among its own query and the loaded lists, so a row also opens offline. */
export function useTransaction(transactionId: string) {
  const queryClient = useQueryClient();
  const listedVersions = useMemo(
    () => findListedVersions(queryClient, transactionId),
    [queryClient, transactionId]
  );
  const { data, error, refetch } = useQuery({
    queryKey: getTransactionQueryKey(transactionId),
    queryFn: ({ signal }) => fetchTransaction(transactionId, signal),
  });
  const [transaction] = [data, ...listedVersions]
    .filter((version) => version !== undefined)
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt));
  return { transaction, error, refetch };
}
