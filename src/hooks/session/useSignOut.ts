import { useRef, useState } from 'react';
import { useLedger } from '../ledger/useLedger';
import { useAppRuntime } from '../useAppRuntime';

export function useSignOut() {
  const { signOut } = useAppRuntime().sessionManager;
  const ledger = useLedger();
  const activeFlushRef = useRef<Promise<number> | null>(null);
  const [unsyncedCount, setUnsyncedCount] = useState(0);

  /** Signs out unless changes remain unsynced, in which case it sets `unsyncedCount`. */
  async function syncAndSignOut() {
    const flush = ledger.flushChanges();
    activeFlushRef.current = flush;
    const remainingCount = await flush;
    if (activeFlushRef.current !== flush) return;

    if (remainingCount === 0) await signOut();
    else setUnsyncedCount(remainingCount);
  }

  function cancelSignOut() {
    activeFlushRef.current = null;
    setUnsyncedCount(0);
  }

  return { syncAndSignOut, forceSignOut: signOut, cancelSignOut, unsyncedCount };
}
