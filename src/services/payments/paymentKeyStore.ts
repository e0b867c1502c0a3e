import { ApiError, isTransientError } from '@/api/errors/ApiError';
import type { PersistedStore } from '@/store/store';
import {
  paymentAbandoned,
  paymentResolved,
  paymentStarted,
  type UnresolvedPayment,
  unresolvedPaymentsSlice,
} from '@/store/unresolvedPaymentsSlice';

export interface PaymentKeyStoreOptions {
  accountId: string;
  persistence: PersistedStore;
  createKey: () => string;
}

type PaymentSummary = Pick<UnresolvedPayment, 'kind' | 'target' | 'amount'>;

/** A 4xx without one of our codes comes from a proxy, and proves nothing about the payment. */
export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTransientError(error) && error.code !== 'unknown_error';
}

/** Keeps one payment's idempotency key on disk, from before its first request until its outcome. */
export function createPaymentKeyStore({
  accountId,
  persistence,
  createKey,
}: PaymentKeyStoreOptions) {
  const { store, persistor, storage } = persistence;
  let savedPayment: UnresolvedPayment | null = null;

  function deleteKey(): void {
    if (savedPayment) store.dispatch(paymentResolved(savedPayment.idempotencyKey));
    savedPayment = null;
  }

  /** Null if the key could not be written. The payment must not be sent then. */
  async function saveNewKey({ kind, target, amount }: PaymentSummary): Promise<string | null> {
    const idempotencyKey = createKey();
    savedPayment = { idempotencyKey, accountId, kind, target, amount };
    store.dispatch(paymentStarted(savedPayment));
    try {
      await persistor.flush();
      await storage.confirmWrite(unresolvedPaymentsSlice.name);
      return idempotencyKey;
    } catch {
      deleteKey();
      return null;
    }
  }

  /** The key stays on disk until the server has resolved it, and `deleteKey` no longer removes it. */
  function abandonKey(): void {
    if (savedPayment) store.dispatch(paymentAbandoned(savedPayment.idempotencyKey));
    savedPayment = null;
  }

  return { getSavedPayment: () => savedPayment, saveNewKey, deleteKey, abandonKey };
}
