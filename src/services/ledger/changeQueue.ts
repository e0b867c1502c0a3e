import type { UnknownAction } from '@reduxjs/toolkit';
import type { GuardedStorage } from '@/storage/guardedStorage';
import { LedgerError, toLedgerError } from '@/storage/ledger/LedgerError';
import {
  type AccountQueue,
  EMPTY_QUEUE,
  type LedgerChange,
  ledgerQueueSlice,
  type LedgerQueueState,
  type RejectedChange,
} from '@/store/ledgerQueueSlice';

/** For all accounts together. Android cannot read back an AsyncStorage value of over 2 MB. */
const MAX_QUEUE_BYTES = 1.5 * 1024 * 1024;

const { changesQueued, changesAcknowledged, queueRolledBack } = ledgerQueueSlice.actions;

/** The app's Redux store, after redux-persist has rehydrated it. */
export interface QueuePersistence {
  store: {
    getState(): { ledgerQueue: LedgerQueueState };
    dispatch(action: UnknownAction): unknown;
  };
  persistor: { flush(): Promise<unknown> };
  storage: Pick<GuardedStorage, 'confirmWrite'>;
}

/** redux-persist encodes the state as JSON twice. */
function measureStoredBytes({ accounts }: LedgerQueueState): number {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify(accounts))).length;
}

/** One account's queue. Each update resolves once it is on disk, or rejects and changes nothing. */
export function createChangeQueue(
  { store, persistor, storage }: QueuePersistence,
  accountId: string
) {
  const getState = (): AccountQueue =>
    store.getState().ledgerQueue.accounts[accountId] ?? EMPTY_QUEUE;

  async function rollBackQueue(queue: AccountQueue): Promise<void> {
    store.dispatch(queueRolledBack({ accountId, queue }));
    await persistor.flush();
  }

  async function persistAction(action: UnknownAction): Promise<void> {
    const previousQueue = getState();
    store.dispatch(action);
    try {
      await persistor.flush();
      await storage.confirmWrite(ledgerQueueSlice.name);
    } catch (error) {
      await rollBackQueue(previousQueue);
      // Never `storage_corrupt`, which would discard the replica for a fault of AsyncStorage's file.
      const isFull = toLedgerError(error).code === 'storage_full';
      throw new LedgerError(isFull ? 'storage_full' : 'storage_failed', error);
    }
  }

  function assertCapacity(action: UnknownAction): void {
    const state = store.getState().ledgerQueue;
    const byteCount = measureStoredBytes(ledgerQueueSlice.reducer(state, action));
    if (byteCount > MAX_QUEUE_BYTES && byteCount > measureStoredBytes(state)) {
      throw new LedgerError('queue_full');
    }
  }

  return {
    getState,
    rollBack: rollBackQueue,

    async appendChanges(changes: LedgerChange[], resolvedIds: string[]): Promise<void> {
      const action = changesQueued({ accountId, changes, resolvedIds });
      assertCapacity(action);
      await persistAction(action);
    },

    async acknowledgeChanges(sentCount: number, rejected: RejectedChange[]): Promise<void> {
      if (sentCount === 0 && rejected.length === 0) return;
      const action = changesAcknowledged({ accountId, sentCount, rejected });
      // Only a resend of the replica can add changes that were not in the queue.
      if (rejected.length > sentCount) assertCapacity(action);
      await persistAction(action);
    },
  };
}

export type ChangeQueue = ReturnType<typeof createChangeQueue>;
