import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Ledger } from '@/services/ledger/openLedger';
import { useAppSelector } from '@/store/hooks';
import { useServerChange } from '../changes/useServerChange';
import { LEDGER_QUERY_KEY } from './useLedgerQuery';

/** Keeps `ledger` in step with the server, and every ledger query in step with `ledger`. */
export function useLedgerSync(ledger: Ledger | null): void {
  const queryClient = useQueryClient();
  const isSessionExpired = useAppSelector((state) => state.session.lockReason === 'expiry');

  useEffect(() => {
    async function refetchQueries() {
      // Invalidation alone does not restart a first fetch, which may have read the older state.
      await queryClient.cancelQueries({ queryKey: LEDGER_QUERY_KEY });
      await queryClient.invalidateQueries({ queryKey: LEDGER_QUERY_KEY });
    }
    return ledger?.subscribeToChanges(refetchQueries);
  }, [ledger, queryClient]);

  useEffect(() => {
    if (!ledger || isSessionExpired) return;
    ledger.startAutoSync();
    const unsubscribers = [
      onlineManager.subscribe((isOnline) => isOnline && ledger.syncNow()),
      focusManager.subscribe((isForeground) => isForeground && ledger.syncNow()),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [isSessionExpired, ledger]);

  useServerChange('ledger', () => void ledger?.syncNow());
}
