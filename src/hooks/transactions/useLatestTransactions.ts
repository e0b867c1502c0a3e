import { useQuery } from '@tanstack/react-query';
import { TRANSACTION_LIST_QUERY_KEY } from '@/api/queryKeys';
import { fetchTransactionPage } from '@/api/transactions';
import { type HistoryFilter, transactionPageSchema } from '@domain/contracts/history';
import { useOfflinePersister } from '../useOfflinePersister';

const RECENT_TRANSACTION_COUNT = 5;
const MAX_PENDING_PAYMENT_COUNT = 100;

function useLatestTransactions(filter: HistoryFilter, limit: number) {
  return useQuery({
    queryKey: [...TRANSACTION_LIST_QUERY_KEY, filter, limit],
    queryFn: ({ signal }) => fetchTransactionPage(filter, { limit, signal }),
    persister: useOfflinePersister(transactionPageSchema),
  });
}

export const useRecentTransactions = () => useLatestTransactions({}, RECENT_TRANSACTION_COUNT);

/** Newest first. */
export function usePendingPayments() {
  const { data } = useLatestTransactions({ status: ['pending'] }, MAX_PENDING_PAYMENT_COUNT);
  return data?.items ?? [];
}
