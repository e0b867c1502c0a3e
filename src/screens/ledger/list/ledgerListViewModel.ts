import type { LedgerStatus } from '@/services/ledger/ledgerStatus';
import type { CustomerSort } from '@/storage/ledger/customerQueries';
import type { BalanceStatus } from '@domain/ledger/balance';

export const CUSTOMER_SORTS = ['lastActivity', 'balance', 'name'] as const satisfies CustomerSort[];

export function parseCustomerSort(storedSort: string | null): CustomerSort {
  return CUSTOMER_SORTS.find((sort) => sort === storedSort) ?? 'lastActivity';
}

type SyncSummaryInput = Pick<
  LedgerStatus,
  'pendingCount' | 'isRestoring' | 'syncErrorCode' | 'rejectedChanges'
>;

/** `idle`: no change is pending, but the phone cannot claim to match the server. */
export function getSyncSummary(status: SyncSummaryInput, isOnline: boolean) {
  if (status.pendingCount > 0) return 'pending';
  if (status.isRestoring) return isOnline ? 'restoring' : 'restorePaused';
  if (status.rejectedChanges.length > 0) return 'rejected';
  return isOnline && !status.syncErrorCode ? 'synced' : 'idle';
}

interface EmptyListState {
  search: string;
  filter: BalanceStatus | undefined;
  hasDownloadedCustomers: boolean;
  hasSyncFailed: boolean;
}

export function getEmptyListCause(state: EmptyListState) {
  if (!state.hasDownloadedCustomers) return state.hasSyncFailed ? 'notDownloaded' : 'downloading';
  if (state.search.trim() !== '') return 'noMatch';
  return state.filter ?? 'noCustomers';
}
