import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getTransactionQueryKey, NOTIFICATIONS_QUERY_KEY, WALLET_QUERY_KEY } from '@/api/queryKeys';
import { refreshQueries } from '@/api/refreshQueries';
import type { Transaction } from '@domain/contracts/transactions';
import type { Poisha } from '@domain/money';
import { useAccountCache } from '../useAccountCache';
import { useAppRuntime } from '../useAppRuntime';

interface PaymentUpdate {
  transaction: Transaction;
  walletBalance?: Poisha;
}

/** Applies a payment call's reply to the cache, without waiting for the long poll. */
export function useStorePayment() {
  const queryClient = useQueryClient();
  const { store } = useAppRuntime();
  const { setWalletBalance, refreshAccount } = useAccountCache();

  return useCallback(
    ({ transaction, walletBalance }: PaymentUpdate) => {
      const queryKey = getTransactionQueryKey(transaction.id);
      const previous = queryClient.getQueryData<Transaction>(queryKey);
      // A slow reply can arrive after the long poll has delivered a later status.
      if (previous && previous.timeline.length > transaction.timeline.length) return;

      queryClient.setQueryData(queryKey, transaction);
      const cachedBalance = store.getState().session.account?.walletBalance;
      if (walletBalance !== undefined && walletBalance !== cachedBalance) {
        setWalletBalance(walletBalance);
        // The response may predate another transaction that the long poll has already reported.
        void refreshAccount();
      }
      if (previous?.status === transaction.status) return;
      void refreshQueries(queryClient, WALLET_QUERY_KEY);
      void refreshQueries(queryClient, NOTIFICATIONS_QUERY_KEY);
    },
    [queryClient, store, setWalletBalance, refreshAccount]
  );
}
