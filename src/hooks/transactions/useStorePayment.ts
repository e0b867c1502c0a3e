import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getTransactionQueryKey, NOTIFICATIONS_QUERY_KEY, WALLET_QUERY_KEY } from '@/api/queryKeys';
import { scheduleFallbackRefresh } from '@/api/refreshQueries';
import type { Transaction } from '@domain/contracts/transactions';
import type { Poisha } from '@domain/money';
import { ACCOUNT_QUERY_KEY, useAccountCache } from '../useAccountCache';
import { useAppRuntime } from '../useAppRuntime';

interface PaymentUpdate {
  transaction: Transaction;
  walletBalance?: Poisha;
}

/** Applies a payment call's response to the cache, without waiting for the long poll. */
export function useStorePayment() {
  const queryClient = useQueryClient();
  const { store } = useAppRuntime();
  const { setWalletBalance } = useAccountCache();

  return useCallback(
    ({ transaction, walletBalance }: PaymentUpdate) => {
      const queryKey = getTransactionQueryKey(transaction.id);
      const cachedTransaction = queryClient.getQueryData<Transaction>(queryKey);
      // A slow response can arrive after the long poll has delivered a later status.
      if (cachedTransaction && cachedTransaction.timeline.length > transaction.timeline.length)
        return;

      if (cachedTransaction?.status !== transaction.status) {
        scheduleFallbackRefresh(queryClient, WALLET_QUERY_KEY);
        scheduleFallbackRefresh(queryClient, NOTIFICATIONS_QUERY_KEY);
      }
      queryClient.setQueryData(queryKey, transaction);

      const cachedBalance = store.getState().session.account?.walletBalance;
      if (walletBalance === undefined || walletBalance === cachedBalance) return;
      setWalletBalance(walletBalance);
      // The response may predate another transaction that the long poll has already reported.
      scheduleFallbackRefresh(queryClient, ACCOUNT_QUERY_KEY);
    },
    [queryClient, store, setWalletBalance]
  );
}
