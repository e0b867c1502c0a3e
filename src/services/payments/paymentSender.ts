import type { ApiError } from '@/api/errors/ApiError';
import type { Credential } from '@domain/contracts/credentials';
import type { PaymentResponse, ResolveKeyResponse } from '@domain/contracts/payments';
import { createPaymentKeyStore, isRejection, type PaymentKeyStoreOptions } from './paymentKeyStore';
import type { PaymentOrder, sendPaymentOrder } from './paymentOrder';

export type UnsentReason = 'storageFailed' | 'customerNotSynced';

export type SendOutcome =
  | { status: 'accepted'; response: PaymentResponse }
  /** The server charged nothing. */
  | { status: 'rejected'; error: ApiError }
  /** No request left the phone. */
  | { status: 'unsent'; reason: UnsentReason }
  /** The server may or may not have charged the wallet. */
  | { status: 'outcomeUnknown' }
  /** `abandonPayment` was called first. Resolving the saved key reports the result. */
  | { status: 'abandoned' };

interface PaymentSenderOptions extends PaymentKeyStoreOptions {
  ensureCustomerSynced: (customerId: string) => Promise<boolean>;
  sendOrder: typeof sendPaymentOrder;
  resolveKey: (idempotencyKey: string) => Promise<ResolveKeyResponse>;
}

/** Sends one confirmed payment. Every retry reuses its saved key until the outcome is known. */
export function createPaymentSender(options: PaymentSenderOptions) {
  const keyStore = createPaymentKeyStore(options);
  let isAbandoned = false;

  async function postOrder(
    order: PaymentOrder,
    credential: Credential,
    key: string
  ): Promise<SendOutcome> {
    if (isAbandoned) return { status: 'abandoned' };
    try {
      return { status: 'accepted', response: await options.sendOrder(order, credential, key) };
    } catch (error) {
      return isRejection(error) ? { status: 'rejected', error } : { status: 'outcomeUnknown' };
    }
  }

  async function sendWithNewKey(order: PaymentOrder, credential: Credential): Promise<SendOutcome> {
    if (order.creditSale && !(await options.ensureCustomerSynced(order.creditSale.customerId))) {
      return { status: 'unsent', reason: 'customerNotSynced' };
    }
    if (isAbandoned) return { status: 'abandoned' };

    const key = await keyStore.saveNewKey(order);
    if (key === null) return { status: 'unsent', reason: 'storageFailed' };
    return postOrder(order, credential, key);
  }

  async function sendWithSavedKey(
    order: PaymentOrder,
    credential: Credential,
    key: string
  ): Promise<SendOutcome> {
    const outcome = await postOrder(order, credential, key);
    if (outcome.status !== 'rejected') return outcome;

    // A rejected retry does not resolve the earlier request, which may still be in flight.
    try {
      const { transaction, walletBalance } = await options.resolveKey(key);
      return transaction
        ? { status: 'accepted', response: { transaction, walletBalance } }
        : outcome;
    } catch {
      return { status: 'outcomeUnknown' };
    }
  }

  return {
    async sendPayment(order: PaymentOrder, credential: Credential): Promise<SendOutcome> {
      const savedPayment = keyStore.getSavedPayment();
      const outcome = await (savedPayment
        ? sendWithSavedKey(order, credential, savedPayment.idempotencyKey)
        : sendWithNewKey(order, credential));
      if (isAbandoned) return { status: 'abandoned' };

      if (outcome.status !== 'outcomeUnknown') keyStore.deleteKey();
      return outcome;
    },

    /** Stops all sending. An unresolved key stays saved, for the server to resolve. */
    abandonPayment(): void {
      isAbandoned = true;
      keyStore.abandonKey();
    },
  };
}

export type PaymentSender = ReturnType<typeof createPaymentSender>;
