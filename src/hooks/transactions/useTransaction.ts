import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  getTransactionQueryKey,
  HISTORY_FEED_QUERY_KEY,
  TRANSACTION_LIST_QUERY_KEY,
} from '@/api/queryKeys';
import { fetchTransaction } from '@/api/transactions';
import type { HistoryPage, TransactionPage } from '@domain/contracts/history';

/** The newest version of the transaction that any loaded list holds. */
function findListedTransaction(queryClient: QueryClient, transactionId: string) {
  const listTransactions = queryClient
    .getQueriesData<TransactionPage>({ queryKey: TRANSACTION_LIST_QUERY_KEY })
    .flatMap(([, page]) => page?.items ?? []);
  const feedTransactions = queryClient
    .getQueriesData<InfiniteData<HistoryPage>>({ queryKey: HISTORY_FEED_QUERY_KEY })
    .flatMap(([, feed]) => feed?.pages ?? [])
    .flatMap((page) => page.items)
    .flatMap((item) => (item.itemType === 'transaction' ? [item.transaction] : []));

  return [...listTransactions, ...feedTransactions]
    .filter(({ id }) => id === transactionId)
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt))[0];
}

/** Starts from a list's copy, so a row opens at once and offline. */
export function useTransaction(transactionId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getTransactionQueryKey(transactionId),
    queryFn: ({ signal }) => fetchTransaction(transactionId, signal),
    initialData: () => findListedTransaction(queryClient, transactionId),
    initialDataUpdatedAt: 0,
  });
}
