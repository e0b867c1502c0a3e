import { useSyncExternalStore } from 'react';
import type { LedgerStatus } from '@/services/ledger/ledgerStatus';
import { useLedger } from './useLedger';

/** Re-renders only when the selected value changes, so `selectValue` must not build an object. */
export function useLedgerStatus<Value>(selectValue: (status: LedgerStatus) => Value): Value {
  const { subscribeToStatus, getStatus } = useLedger();
  return useSyncExternalStore(subscribeToStatus, () => selectValue(getStatus()));
}
