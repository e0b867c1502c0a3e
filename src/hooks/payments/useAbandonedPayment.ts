import { skipToken, useQuery } from '@tanstack/react-query';
import { resolvePaymentKey } from '@/api/payments';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { paymentResolved, selectAbandonedPayment } from '@/store/unresolvedPaymentsSlice';
import { SECOND_MS } from '@domain/duration';
import { useStorePayment } from '../transactions/useStorePayment';
import { useAccount } from '../useAccount';
import { useIsLocked } from '../useIsLocked';
import { useIsOnline } from '../useIsOnline';

const RESOLVE_RETRY_INTERVAL_MS = 3 * SECOND_MS;

/** The oldest payment whose outcome was unknown at a restart or when its sheet closed. */
export function useAbandonedPayment() {
  const accountId = useAccount().id;
  return useAppSelector((state) => selectAbandonedPayment(state, accountId));
}

/** The server's resolution of the abandoned payment, or null while there is none to report. */
export function useAbandonedPaymentResolution() {
  const payment = useAbandonedPayment();
  const dispatch = useAppDispatch();
  const storePayment = useStorePayment();
  const isOnline = useIsOnline();
  const isLocked = useIsLocked();

  async function resolvePayment(idempotencyKey: string) {
    const { transaction, walletBalance } = await resolvePaymentKey(idempotencyKey);
    if (transaction) storePayment({ transaction, walletBalance });
    return { transaction };
  }

  const { data } = useQuery({
    queryKey: ['paymentResolution', payment?.idempotencyKey],
    queryFn: payment ? () => resolvePayment(payment.idempotencyKey) : skipToken,
    enabled: payment !== undefined && isOnline && !isLocked,
    staleTime: Infinity,
    refetchInterval: (query) => !query.state.data && RESOLVE_RETRY_INTERVAL_MS,
  });
  if (!payment || !data) return null;

  return {
    payment,
    transaction: data.transaction,
    /** The key stays saved until the user has seen the resolution. */
    acknowledgeResolution: () => void dispatch(paymentResolved(payment.idempotencyKey)),
  };
}
