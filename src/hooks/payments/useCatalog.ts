import { useQuery } from '@tanstack/react-query';
import { fetchBillers, fetchOperators } from '@/api/payments';
import { billerListSchema, operatorListSchema } from '@domain/contracts/paymentCatalog';
import { MINUTE_MS } from '@domain/duration';
import { useOfflinePersister } from '../useOfflinePersister';

export const CATALOG_QUERY_KEY = ['catalog'];

// A stale fee or limit is harmless: the server rejects the payment and the catalog is refetched.
const CACHE_OPTIONS = { staleTime: 10 * MINUTE_MS, gcTime: Infinity };

export function useOperators() {
  return useQuery({
    queryKey: [...CATALOG_QUERY_KEY, 'operators'],
    queryFn: fetchOperators,
    persister: useOfflinePersister(operatorListSchema.shape.items),
    ...CACHE_OPTIONS,
  });
}

export function useBillers() {
  return useQuery({
    queryKey: [...CATALOG_QUERY_KEY, 'billers'],
    queryFn: fetchBillers,
    persister: useOfflinePersister(billerListSchema.shape.items),
    ...CACHE_OPTIONS,
  });
}
