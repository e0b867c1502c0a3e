import { refreshPayment } from '@/api/payments';
import type { TopupResponse } from '@domain/contracts/payments';
import { useStorePayment } from '../transactions/useStorePayment';
import { useDevice } from '../useDevice';

export function useOpenCheckout() {
  const { checkoutBrowser } = useDevice();
  const storePayment = useStorePayment();

  /** However the browser closes, the outcome is read from the server. */
  return async function openCheckout({ transaction, checkoutUrl }: TopupResponse): Promise<void> {
    // Result needs the transaction even if the connection is gone when the browser closes.
    storePayment({ transaction });
    await checkoutBrowser.openCheckout(checkoutUrl);
    // Result repeats this request until the top-up is settled.
    await refreshPayment(transaction.id).then(storePayment, () => undefined);
  };
}
