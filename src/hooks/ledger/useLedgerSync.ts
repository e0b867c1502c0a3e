import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Ledger } from '@/services/ledger/openLedger';
import { useAppSelector } from '@/store/hooks';
import { useServerChange } from '../changes/useServerChange';

/** Syncs after each write, and on renewal, reconnection, foreground and a remote change. */
export function useLedgerSync(ledger: Ledger | null): void {
  const isSessionExpired = useAppSelector((state) => state.session.lockReason === 'expiry');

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
