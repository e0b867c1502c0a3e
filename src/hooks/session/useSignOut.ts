import { useState } from 'react';
import { EMPTY_QUEUE } from '@/store/ledgerQueueSlice';
import { useAccount } from '../useAccount';
import { useAppRuntime } from '../useAppRuntime';

export function useSignOut() {
  const { store, sessionManager } = useAppRuntime();
  const accountId = useAccount().id;
  const [unsyncedCount, setUnsyncedCount] = useState(0);

  /** Signs out unless changes remain unsynced, in which case it sets `unsyncedCount`. */
  async function syncAndSignOut() {
    const { pending } = store.getState().ledgerQueue.accounts[accountId] ?? EMPTY_QUEUE;
    if (pending.length === 0) await sessionManager.signOut();
    else setUnsyncedCount(pending.length);
  }

  return {
    syncAndSignOut,
    forceSignOut: sessionManager.signOut,
    cancelSignOut: () => setUnsyncedCount(0),
    unsyncedCount,
  };
}
