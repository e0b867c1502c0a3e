import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { createAppStore, waitForRehydration } from '@/store/store';
import { selectAbandonedPayment } from '@/store/unresolvedPaymentsSlice';
import { createMemoryStorage } from '@test/support/ledger/memoryStorage';

const ACCOUNT_ID = 'account';

/** The persisted store in which a sender saves its idempotency key. */
export async function setUpKeyStorage() {
  const storedValues = new Map<string, string>();
  const backend = createMemoryStorage(storedValues);
  const persistence = createAppStore(backend);
  await waitForRehydration(persistence);

  return {
    keyStoreOptions: { accountId: ACCOUNT_ID, persistence, createKey: randomUUID },
    storedValues,
    flushWrites: () => persistence.persistor.flush(),
    failWrites() {
      // redux-persist logs each failed write.
      vi.spyOn(console, 'error').mockReturnValue();
      vi.spyOn(backend, 'setItem').mockRejectedValue(new Error('database or disk is full'));
    },
    findAbandonedPayment: () => selectAbandonedPayment(persistence.store.getState(), ACCOUNT_ID),
    async findPaymentAfterRestart(accountId = ACCOUNT_ID) {
      const restartedStore = createAppStore(createMemoryStorage(new Map(storedValues)));
      await waitForRehydration(restartedStore);
      return selectAbandonedPayment(restartedStore.store.getState(), accountId);
    },
  };
}
