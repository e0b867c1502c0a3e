import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';
import { use } from 'react';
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

/**
 * Reads the phone's replica of the ledger, and reads it again after every change. A covered screen
 * waits until it is focused, so that a save costs only the queries that are on screen.
 */
export function useLedgerQuery<Result>(
  queryKey: QueryKey,
  readLedger: LedgerRead<Result>,
  { enabled = true, keepsPreviousData = false }: LedgerQueryOptions = {}
) {
  const ledger = useLedger();
  const screenNavigation = use(NavigationContext);
  return useQuery<Result>({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...LEDGER_QUERY_KEY, ...queryKey],
    queryFn: () => readLedger(ledger),
    enabled: ({ state }) =>
      enabled && (state.data === undefined || (screenNavigation?.isFocused() ?? true)),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
