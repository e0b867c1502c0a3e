import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchBill } from '@/api/payments';
import type { BillFetchRequest } from '@domain/contracts/payments';

export const BILL_QUERY_KEY = ['bill'];

/**
 * Fetches the bill of `request` when asked. The result is keyed by the request, so editing the
 * account or month hides it, and a bill is never paid to another account.
 */
export function useBillLookup(request: BillFetchRequest | null) {
  const queryKey = [...BILL_QUERY_KEY, request];
  // A request that is complete on mount was prefilled, and is fetched at once.
  const [submittedKeyHash, setSubmittedKeyHash] = useState(hashKey(queryKey));
  const isSubmitted = request !== null && submittedKeyHash === hashKey(queryKey);

  const { data, error, isLoading, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: isSubmitted ? () => fetchBill(request) : skipToken,
    gcTime: 0,
    staleTime: Infinity,
  });

  return {
    bill: error ? undefined : data,
    error: isFetching ? null : error,
    isLoading: isLoading || (isFetching && error !== null),
    submitLookup: () => (isSubmitted ? void refetch() : setSubmittedKeyHash(hashKey(queryKey))),
  };
}

export type BillLookup = ReturnType<typeof useBillLookup>;
