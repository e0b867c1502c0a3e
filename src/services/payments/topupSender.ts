import type { resolvePaymentKey, startTopup } from '@/api/payments';
import type { TopupResponse } from '@domain/contracts/payments';
import type { Poisha } from '@domain/money';
import { createPaymentKeyStore, isRejection, type PaymentKeyStoreOptions } from './paymentKeyStore';

type TopupOutcome =
  { status: 'checkoutClosed'; response: TopupResponse } | { status: 'storageFailed' | 'abandoned' };

interface TopupSenderOptions extends PaymentKeyStoreOptions {
  startTopup: typeof startTopup;
  resolveKey: typeof resolvePaymentKey;
  /** Resolves when the user returns from the checkout. */
  showCheckout: (response: TopupResponse) => Promise<void>;
}

/**
 * Takes a top-up through its checkout. Its key stays saved until the user returns, because the
 * system may kill the app behind the browser, and the next start must then report the result.
 */
export function createTopupSender(options: TopupSenderOptions) {
  const keyStore = createPaymentKeyStore(options);
  let isAbandoned = false;

  async function acquireKey(amount: Poisha): Promise<string | null> {
    const previousTopup = keyStore.getSavedPayment();
    if (previousTopup?.amount === amount) return previousTopup.idempotencyKey;
    if (previousTopup) {
      // Its checkout never opened, so there is no result to report.
      await options.resolveKey(previousTopup.idempotencyKey);
      keyStore.deleteKey();
    }
    return isAbandoned ? null : keyStore.saveNewKey({ kind: 'topup', target: 'wallet', amount });
  }

  return {
    /** Rejects if a request fails. A second call with the same amount reuses the checkout. */
    async sendTopup(amount: Poisha): Promise<TopupOutcome> {
      const key = await acquireKey(amount);
      if (isAbandoned) return { status: 'abandoned' };
      if (key === null) return { status: 'storageFailed' };

      const response = await options.startTopup({ amount }, key).catch((error: unknown) => {
        if (isRejection(error)) keyStore.deleteKey();
        throw error;
      });
      if (isAbandoned) return { status: 'abandoned' };

      await options.showCheckout(response);
      keyStore.deleteKey();
      return { status: 'checkoutClosed', response };
    },

    /** Stops all sending. An unresolved key stays saved, for the server to resolve. */
    abandonTopup(): void {
      isAbandoned = true;
      keyStore.abandonKey();
    },
  };
}

export type TopupSender = ReturnType<typeof createTopupSender>;
