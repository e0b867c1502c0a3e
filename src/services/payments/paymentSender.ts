import { ApiError, isTransientError } from '@/api/errors/ApiError';
import type { PersistedStore } from '@/store/store';
import {
  paymentAbandoned,
  paymentResolved,
  paymentStarted,
  unresolvedPaymentsSlice,
} from '@/store/unresolvedPaymentsSlice';
import type { Credential } from '@domain/contracts/credentials';
import type { PaymentResponse, ResolveKeyResponse } from '@domain/contracts/payments';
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

interface PaymentSenderOptions {
  accountId: string;
  persistence: PersistedStore;
  createKey: () => string;
  ensureCustomerSynced: (customerId: string) => Promise<boolean>;
  sendOrder: typeof sendPaymentOrder;
  resolveKey: (idempotencyKey: string) => Promise<ResolveKeyResponse>;
}

/** A 4xx without one of our codes comes from a proxy, and proves nothing about the payment. */
function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTransientError(error) && error.code !== 'unknown_error';
}

/**
 * Sends one confirmed payment. Its idempotency key is on disk from before the first request until
 * the outcome is known, and every retry in between reuses it.
 */
export function createPaymentSender(options: PaymentSenderOptions) {
  const { store, persistor, storage } = options.persistence;
  let savedKey: string | null = null;
  let isAbandoned = false;

  async function persistKey(idempotencyKey: string, { kind, target, amount }: PaymentOrder) {
    savedKey = idempotencyKey;
    store.dispatch(
      paymentStarted({ idempotencyKey, accountId: options.accountId, kind, target, amount })
    );
    await persistor.flush();
    await storage.confirmWrite(unresolvedPaymentsSlice.name);
  }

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

    const key = options.createKey();
    try {
      await persistKey(key, order);
    } catch {
      return { status: 'unsent', reason: 'storageFailed' };
    }
    return postOrder(order, credential, key);
  }

  async function sendWithSavedKey(
    order: PaymentOrder,
    credential: Credential,
    key: string
  ): Promise<SendOutcome> {
    const outcome = await postOrder(order, credential, key);
    if (outcome.status !== 'rejected') return outcome;

    // A rejected retry says nothing about the earlier request, which may still be in flight.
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
      const outcome = await (savedKey === null
        ? sendWithNewKey(order, credential)
        : sendWithSavedKey(order, credential, savedKey));
      if (isAbandoned) return { status: 'abandoned' };

      if (savedKey !== null && outcome.status !== 'outcomeUnknown') {
        store.dispatch(paymentResolved(savedKey));
        savedKey = null;
      }
      return outcome;
    },

    /** Stops all sending. An unresolved key stays saved, for the server to resolve. */
    abandonPayment(): void {
      isAbandoned = true;
      if (savedKey !== null) store.dispatch(paymentAbandoned(savedKey));
    },
  };
}

export type PaymentSender = ReturnType<typeof createPaymentSender>;
