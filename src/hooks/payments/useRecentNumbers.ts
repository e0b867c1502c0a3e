import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchRecentNumbers } from '@/api/payees';
import { WALLET_QUERY_KEY } from '@/api/queryKeys';
import { getSubscriberDigits, parseMobileNumber } from '@domain/phone';

/** One request serves every keystroke from this many digits until the number is complete. */
const SEARCH_DIGIT_COUNT = 4;

function getSearchText(phoneInput: string): string | undefined {
  const digits = getSubscriberDigits(phoneInput);
  if (digits.length < SEARCH_DIGIT_COUNT) return undefined;
  return parseMobileNumber(phoneInput) ?? digits.slice(0, SEARCH_DIGIT_COUNT);
}

/** Recharged numbers that may match `phoneInput`. The caller narrows them down. */
export function useRecentNumbers(phoneInput: string) {
  const search = getSearchText(phoneInput);
  const {
    data = [],
    isPending,
    isPlaceholderData,
  } = useQuery({
    queryKey: [...WALLET_QUERY_KEY, 'recentNumbers', search],
    queryFn: () => fetchRecentNumbers(search),
    placeholderData: keepPreviousData,
    // A cached result could predate the recharge that changed this number's operator.
    gcTime: search === undefined ? Infinity : 0,
  });
  return { recentNumbers: data, isLookupPending: isPending || isPlaceholderData };
}
