import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getTransactionQueryKey, NOTIFICATIONS_QUERY_KEY, WALLET_QUERY_KEY } from '@/api/queryKeys';
import { refreshQueries } from '@/api/refreshQueries';
import type { Transaction } from '@domain/contracts/transactions';
import type { Poisha } from '@domain/money';
import { useAccountCache } from '../useAccountCache';

interface PaymentUpdate {
  transaction: Transaction;
  walletBalance?: Poisha;
}

/** Applies a payment call's reply to the cache, without waiting for the long poll. */
export function useStorePayment() {
  const queryClient = useQueryClient();
  const { setWalletBalance } = useAccountCache();

  return useCallback(
    ({ transaction, walletBalance }: PaymentUpdate) => {
      const queryKey = getTransactionQueryKey(transaction.id);
      const previous = queryClient.getQueryData<Transaction>(queryKey);
      // A slow reply can arrive after the long poll has delivered a later status.
      if (previous && previous.timeline.length > transaction.timeline.length) return;

      queryClient.setQueryData(queryKey, transaction);
      if (walletBalance !== undefined) setWalletBalance(walletBalance);
      if (previous?.status === transaction.status) return;
      void refreshQueries(queryClient, WALLET_QUERY_KEY);
      void refreshQueries(queryClient, NOTIFICATIONS_QUERY_KEY);
    },
    [queryClient, setWalletBalance]
  );
}
