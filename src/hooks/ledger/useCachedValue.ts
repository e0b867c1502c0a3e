import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../useDevice';
import { useLedger } from './useLedger';
import { LOCAL_QUERY_OPTIONS } from './useLedgerQuery';

const getQueryKey = (key: string) => ['ledgerCache', key];

/** A per-account value that never leaves this phone. Null if unset, undefined while loading. */
export function useCachedValue(key: string): string | null | undefined {
  const { cache } = useLedger();
  const { data, isError } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: getQueryKey(key),
    queryFn: () => cache.getItem(key),
  });
  return isError ? null : data;
}

export function useSetCachedValue() {
  const { cache } = useLedger();
  const queryClient = useQueryClient();
  const { reportError } = useDevice().crashReporter;

  return function setCachedValue(key: string, value: string) {
    const queryKey = getQueryKey(key);
    cache.setItem(key, value).catch(reportError);
    // A read that is still in flight would overwrite `value` with the older one.
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.setQueryData(queryKey, value));
  };
}
