import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import type { Ledger } from '@/services/ledger/openLedger';
import { LEDGER_QUERY_KEY } from './useLedgerQuery';

/** Reruns the focused screen's ledger queries after a change, and other screens' on their focus. */
export function useLedgerQueryRefresh(ledger: Ledger | null): void {
  const queryClient = useQueryClient();
  const navigationContainer = use(NavigationContainerRefContext);

  useEffect(() => {
    async function invalidateQueries() {
      // Invalidation alone does not restart a first fetch, which may have read the older state.
      await queryClient.cancelQueries({ queryKey: LEDGER_QUERY_KEY });
      await queryClient.invalidateQueries({ queryKey: LEDGER_QUERY_KEY });
    }
    return ledger?.subscribeToChanges(invalidateQueries);
  }, [ledger, queryClient]);

  useEffect(() => {
    function refetchInvalidatedQueries() {
      void queryClient.refetchQueries(
        {
          queryKey: LEDGER_QUERY_KEY,
          type: 'active',
          predicate: ({ state }) => state.isInvalidated,
        },
        { cancelRefetch: false }
      );
    }
    return navigationContainer?.addListener('state', refetchInvalidatedQueries);
  }, [navigationContainer, queryClient]);
}
