import { lruMemoize } from '@reduxjs/toolkit';
import type { SyncState } from '@/storage/ledger/syncState';
import { type AccountQueue, getRecordIds, type RejectedChange } from '@/store/ledgerQueueSlice';
import type { SyncErrorCode } from './SyncScheduler';

export interface LedgerStatus {
  isSyncing: boolean;
  /** Why the last sync failed, or null if it succeeded. */
  syncErrorCode: SyncErrorCode | null;
  /** The number of records with a pending change. */
  pendingCount: number;
  /** "Needs attention", oldest first. */
  rejectedChanges: RejectedChange[];
  /** True until this phone has received the entire ledger once. */
  isRestoring: boolean;
  /** From 0 to 1. */
  restoreProgress: number;
}

function buildStatus(
  queue: AccountQueue,
  { isRestoring, restoredCount, totalCount }: SyncState,
  isSyncing: boolean,
  syncErrorCode: SyncErrorCode | null
): LedgerStatus {
  return {
    isSyncing,
    syncErrorCode,
    pendingCount: new Set(getRecordIds(queue.pending)).size,
    rejectedChanges: queue.rejected,
    isRestoring,
    restoreProgress: isRestoring ? restoredCount / Math.max(totalCount, 1) : 1,
  };
}

/** Returns the same object for the same inputs, as `useSyncExternalStore` requires. */
export function createStatusSelector() {
  return lruMemoize(buildStatus);
}
