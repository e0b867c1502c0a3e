import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { sendSyncRequest } from '@/api/ledger';
import { type Ledger, openLedger } from '@/services/ledger/openLedger';
import { expoSqliteDriver } from '@/storage/ledger/expoSqliteDriver';
import { useAccount } from '../useAccount';
import { useAppRuntime } from '../useAppRuntime';
import { useDevice } from '../useDevice';

/** Keeps the account's ledger open while mounted. */
export function useLedgerConnection() {
  const accountId = useAccount().id;
  const runtime = useAppRuntime();
  const { reportError } = useDevice().crashReporter;
  const [ledger, setLedger] = useState<Ledger | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    let isCurrent = true;
    const ledgerPromise = openLedger({
      accountId,
      persistence: runtime,
      driver: expoSqliteDriver,
      sendSyncRequest,
      createId: randomUUID,
      getDeviceTime: () => Date.now(),
    }).catch((error: unknown) => {
      reportError(error);
      return null;
    });

    void ledgerPromise.then((openedLedger) => {
      if (!isCurrent) return;
      setLedger(openedLedger);
      setHasFailed(openedLedger === null);
    });

    return () => {
      isCurrent = false;
      setLedger(null);
      ledgerPromise.then((openedLedger) => openedLedger?.close()).catch(reportError);
    };
  }, [accountId, hasFailed, reportError, runtime]);

  return { ledger, hasFailed, retryOpen: () => setHasFailed(false) };
}
