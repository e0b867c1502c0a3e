import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { refreshPayment, startTopup } from '@/api/payments';
import type { Poisha } from '@domain/money';
import { useStorePayment } from '../transactions/useStorePayment';
import { useDevice } from '../useDevice';

export interface Checkout {
  transactionId: string;
  checkoutUrl: string;
}

export function useTopup() {
  const { checkoutBrowser } = useDevice();
  const storePayment = useStorePayment();
  // Not saved to disk: a top-up whose response is lost has no known checkout URL, so nobody can pay it.
  const lastRequestRef = useRef<{ amount: Poisha; idempotencyKey: string } | null>(null);

  async function createCheckout(amount: Poisha): Promise<Checkout> {
    const previousRequest = lastRequestRef.current;
    const idempotencyKey =
      previousRequest?.amount === amount ? previousRequest.idempotencyKey : randomUUID();
    lastRequestRef.current = { amount, idempotencyKey };

    const { transaction, checkoutUrl } = await startTopup({ amount }, idempotencyKey);
    lastRequestRef.current = null;
    storePayment({ transaction });
    return { transactionId: transaction.id, checkoutUrl };
  }

  /** However the browser closes, the outcome is read from the server. */
  async function openCheckout({ transactionId, checkoutUrl }: Checkout): Promise<void> {
    await checkoutBrowser.openCheckout(checkoutUrl);
    // Result repeats this request until the top-up is settled.
    await refreshPayment(transactionId).then(storePayment, () => undefined);
  }

  return { createCheckout, openCheckout };
}
