import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';
import type { Ledger } from '@/services/ledger/openLedger';
import { useLedger } from './useLedger';

export const LEDGER_QUERY_KEY = ['ledger'];

/** SQLite is the cache, so a result is dropped with its last observer. */
export const LOCAL_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0, retry: false };

type LedgerRead<Result> = (ledger: Ledger) => Promise<Result>;

interface LedgerQueryOptions {
  enabled?: boolean;
  /** Returns the result of the previous `queryKey` until the new one is read. */
  keepsPreviousData?: boolean;
}

/** Reads the phone's copy of the ledger, and reads it again after every change. */
export function useLedgerQuery<Result>(
  queryKey: QueryKey,
  readLedger: LedgerRead<Result>,
  { enabled = true, keepsPreviousData = false }: LedgerQueryOptions = {}
) {
  const ledger = useLedger();
  return useQuery<Result>({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...LEDGER_QUERY_KEY, ...queryKey],
    queryFn: () => readLedger(ledger),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Reads once, so that a sync cannot replace or unmount the form that the result initialises. */
export function useLedgerSnapshot<Result>(queryKey: QueryKey, readLedger: LedgerRead<Result>) {
  const ledger = useLedger();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['ledgerSnapshot', ...queryKey],
    queryFn: () => readLedger(ledger),
  });
}
