import { useQuery } from '@tanstack/react-query';
import { fetchBillers, fetchOperators } from '@/api/payments';
import { MINUTE_MS } from '@domain/duration';

export const CATALOG_QUERY_KEY = ['catalog'];

// A stale fee or limit is harmless: the server refuses the payment and the catalog is refetched.
const CACHE_OPTIONS = { staleTime: 10 * MINUTE_MS, gcTime: Infinity };

export function useOperators() {
  return useQuery({
    queryKey: [...CATALOG_QUERY_KEY, 'operators'],
    queryFn: fetchOperators,
    ...CACHE_OPTIONS,
  });
}

export function useBillers() {
  return useQuery({
    queryKey: [...CATALOG_QUERY_KEY, 'billers'],
    queryFn: fetchBillers,
    ...CACHE_OPTIONS,
  });
}
