import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAppDispatch } from '@/store/hooks';
import { accountLoaded, walletBalanceLoaded } from '@/store/sessionSlice';
import type { User } from '@domain/contracts/accounts';
import type { Poisha } from '@domain/money';
import { useAccount } from './useAccount';

export const ACCOUNT_QUERY_KEY = ['account'];

/** Updates what `useAccount` returns. */
export function useAccountCache() {
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const accountId = useAccount().id;

  return useMemo(() => {
    const refreshAccount = () => queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });

    // A fetch that started before an update would overwrite it with older values.
    function restartPendingFetch() {
      if (queryClient.isFetching({ queryKey: ACCOUNT_QUERY_KEY }) === 0) return;
      void queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY }).then(refreshAccount);
    }

    return {
      refreshAccount,
      setAccount(account: User) {
        restartPendingFetch();
        dispatch(accountLoaded(account));
      },
      setWalletBalance(balance: Poisha) {
        restartPendingFetch();
        dispatch(walletBalanceLoaded({ accountId, balance }));
      },
    };
  }, [accountId, dispatch, queryClient]);
}
