import { afterEach, expect, test, vi } from 'vitest';
import { SECOND_MS } from '@domain/duration';
import { createMemoryStorage } from '@test/support/ledger/memoryStorage';
import { addCustomer, openTestPhone } from '@test/support/ledger/testPhone';
import { createAppStore, waitForRehydration } from '@/store/store';

afterEach(() => vi.useRealTimers());

/** Starts a store on a disk with one queued change. `beforeRead` precedes each read of the queue. */
async function startStoreWithQueuedChange(beforeRead: () => Promise<unknown>) {
  const phone = await openTestPhone();
  await addCustomer(phone);
  phone.kill();
  const savedQueue = phone.storedValues.get('ledgerQueue');
  const asyncStorage = createMemoryStorage(phone.storedValues);

  vi.useFakeTimers({ toFake: ['setTimeout', 'setInterval', 'clearInterval'] });
  const persistence = createAppStore({
    ...asyncStorage,
    async getItem(key) {
      if (key === 'ledgerQueue') await beforeRead();
      return asyncStorage.getItem(key);
    },
  });
  const getPending = () =>
    persistence.store.getState().ledgerQueue.accounts[phone.account.userId]?.pending;
  return { persistence, asyncStorage, savedQueue, getPending };
}

const createFlakyRead = () => vi.fn().mockRejectedValueOnce(new Error('I/O error'));

test('L2: a queued change survives a storage read that takes 6 s', async () => {
  const { asyncStorage, savedQueue, getPending } = await startStoreWithQueuedChange(
    () => new Promise((resolve) => setTimeout(resolve, 6 * SECOND_MS))
  );
  await vi.advanceTimersByTimeAsync(7 * SECOND_MS);

  expect(getPending()).toHaveLength(1);
  expect(await asyncStorage.getItem('ledgerQueue')).toBe(savedQueue);
});

test('L3: a failed read asks for a retry and leaves the disk untouched', async () => {
  const { persistence, asyncStorage, savedQueue } =
    await startStoreWithQueuedChange(createFlakyRead());
  await vi.advanceTimersByTimeAsync(60 * SECOND_MS);

  expect(persistence.storage.hasFailedRead()).toBe(true);
  expect(persistence.persistor.getState().bootstrapped).toBe(false);
  expect(await asyncStorage.getItem('ledgerQueue')).toBe(savedQueue);
});

test('L3: the retry loads the queue', async () => {
  const { persistence, getPending } = await startStoreWithQueuedChange(createFlakyRead());
  await vi.advanceTimersByTimeAsync(SECOND_MS);

  persistence.storage.retryReads();
  await waitForRehydration(persistence);

  expect(persistence.storage.hasFailedRead()).toBe(false);
  expect(getPending()).toHaveLength(1);
});
