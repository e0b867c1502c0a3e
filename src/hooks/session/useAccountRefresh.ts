import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchAccount } from '@/api/account';
import { accountLoaded } from '@/store/sessionSlice';
import { MINUTE_MS } from '@domain/duration';
import { useAccount } from '../useAccount';
import { ACCOUNT_QUERY_KEY } from '../useAccountCache';
import { useAppRuntime } from '../useAppRuntime';
import { useDevice } from '../useDevice';

/** Keeps the saved account current, and drops the offline hash of a secret that has changed. */
export function useAccountRefresh(): void {
  const { store, offlineCredentials } = useAppRuntime();
  const { crashReporter } = useDevice();
  const { paymentBlock, passwordChangedAt, pinChangedAt, pinDisabled } = useAccount();

  useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    async queryFn({ signal }) {
      const account = await fetchAccount(signal);
      store.dispatch(accountLoaded(account));
      return account;
    },
    // The server sends no event when a timed payment hold ends.
    refetchInterval: paymentBlock?.until ? MINUTE_MS : false,
    notifyOnChangeProps: [],
  });

  useEffect(() => {
    offlineCredentials
      .removeStaleHashes({ passwordChangedAt, pinChangedAt, pinDisabled })
      .catch(crashReporter.reportError);
  }, [crashReporter, offlineCredentials, passwordChangedAt, pinChangedAt, pinDisabled]);
}
