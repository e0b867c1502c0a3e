import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { refreshPayment } from '@/api/payments';
import { SECOND_MS } from '@domain/duration';
import { REFRESH_THROTTLE_MS } from '@domain/payments/limits';
import { useStorePayment } from '../transactions/useStorePayment';
import { useIsLocked } from '../useIsLocked';
import { useIsOnline } from '../useIsOnline';

/** Most payments settle within the first minute. */
const FAST_POLL_COUNT = 30;
const SLOW_POLL_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Prompts provider queries for an unsettled payment while its screen is in view. Unless
 * `isStatusVerified`, the payment may have settled without this phone knowing.
 */
export function usePaymentPolling(transactionId: string, isUnsettled: boolean) {
  const storePayment = useStorePayment();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isLocked = useIsLocked();

  const { isSuccess } = useQuery({
    queryKey: ['paymentPolling', transactionId],
    async queryFn() {
      const response = await refreshPayment(transactionId);
      storePayment(response);
      return response.transaction.status;
    },
    enabled: isUnsettled && isFocused && isOnline && !isLocked,
    gcTime: 0,
    staleTime: 0,
    retry: false,
    refetchInterval: ({ state }) =>
      state.dataUpdateCount < FAST_POLL_COUNT ? REFRESH_THROTTLE_MS : SLOW_POLL_INTERVAL_MS,
  });
  return { isStatusVerified: isOnline && isSuccess };
}
