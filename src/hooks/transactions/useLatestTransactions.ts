import { useQuery } from '@tanstack/react-query';
import { TRANSACTION_LIST_QUERY_KEY } from '@/api/queryKeys';
import { fetchTransactionPage } from '@/api/transactions';
import { type HistoryFilter, transactionPageSchema } from '@domain/contracts/history';
import { useOfflinePersister } from '../useOfflinePersister';

const RECENT_TRANSACTION_COUNT = 5;

function useLatestTransactions(filter: HistoryFilter, limit: number) {
  return useQuery({
    queryKey: [...TRANSACTION_LIST_QUERY_KEY, filter, limit],
    queryFn: ({ signal }) => fetchTransactionPage(filter, { limit, signal }),
    persister: useOfflinePersister(transactionPageSchema),
  });
}

export const useRecentTransactions = () => useLatestTransactions({}, RECENT_TRANSACTION_COUNT);

/** The page has a `nextCursor` if more than one payment is pending. */
export const useLatestPendingPayment = () => useLatestTransactions({ status: ['pending'] }, 1);
