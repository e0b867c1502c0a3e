import type { SyncRequest, SyncResponse } from '@domain/contracts/ledger';
import { toDhakaDate } from '@domain/dates';
import { SECOND_MS } from '@domain/duration';
import { ApiError } from '@/api/errors/ApiError';
import type { SyncRequestOptions } from '@/api/ledger';
import { createOfflineCache } from '@/storage/ledger/offlineCache';
import { countRecordsToResend } from '@/storage/ledger/resendQueries';
import { getRecordIds } from '@/store/ledgerQueueSlice';
import { createCustomerCommands } from './customerCommands';
import { createEntryCommands } from './entryCommands';
import { createLedgerReads } from './ledgerReads';
import { createStatusSelector } from './ledgerStatus';
import { LocalLedger, type LocalLedgerOptions } from './LocalLedger';
import { runSync } from './runSync';
import { SyncScheduler } from './SyncScheduler';

const FLUSH_TIMEOUT_MS = 15 * SECOND_MS;

export interface LedgerOptions extends LocalLedgerOptions {
  sendSyncRequest: (request: SyncRequest, options: SyncRequestOptions) => Promise<SyncResponse>;
  /** Returns a random UUID in lower case. */
  createId: () => string;
}

function createSyncControls(local: LocalLedger, { sendSyncRequest }: LedgerOptions) {
  const { statusChanges } = local;
  const scheduler = new SyncScheduler(
    (options) =>
      runSync(local, async (request) => {
        // After `close`, the API client may already hold another account's token.
        if (options.signal.aborted) throw new ApiError('cancelled');
        return sendSyncRequest(request, options);
      }),
    statusChanges.emit
  );
  local.changes.subscribe(statusChanges.emit);
  local.syncRequests.subscribe(() => scheduler.requestSync());

  const selectStatus = createStatusSelector();
  const getStatus = () =>
    selectStatus(local.queue.getState(), local.syncState, scheduler.isSyncing, scheduler.errorCode);

  // It syncs even with an empty queue: a restored server may need the replica before it is deleted.
  async function flushChanges(): Promise<number> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise((resolve) => (timer = setTimeout(resolve, FLUSH_TIMEOUT_MS)));
    await Promise.race([scheduler.syncNow(), timeout]);
    clearTimeout(timer);
    const { resendPosition } = local.syncState;
    if (!resendPosition) return getStatus().pendingCount;
    const resendCount = await local.database.runTask((executor) =>
      countRecordsToResend(executor, resendPosition)
    );
    // A pending record can also be among those to resend.
    return Math.max(resendCount, getStatus().pendingCount);
  }

  async function ensureCustomerSynced(customerId: string): Promise<boolean> {
    if (getRecordIds(local.queue.getState().pending).includes(customerId)) await flushChanges();
    const { pending, rejected } = local.queue.getState();
    return !getRecordIds([...pending, ...rejected]).includes(customerId);
  }

  return {
    getStatus,
    subscribeToStatus: statusChanges.subscribe,
    /** Syncs now, after each write, and with back-off after a failure. */
    startAutoSync: () => scheduler.start(),
    syncNow: () => scheduler.syncNow(),
    /** Tries for a limited time to send the queue. Resolves with the number of changes left. */
    flushChanges,
    /** Resolves with true if the server has the customer, so that a payment can refer to it. */
    ensureCustomerSynced,
    close(): Promise<void> {
      scheduler.stop();
      return local.database.close();
    },
  };
}

/** Opens an account's ledger, with its queued changes applied. It needs no network. */
export async function openLedger(options: LedgerOptions) {
  const { createId } = options;
  const local = new LocalLedger(options);
  await local.database.open();
  const syncControls = createSyncControls(local, options);

  return {
    ...createLedgerReads(local),
    ...createCustomerCommands(local, createId),
    ...createEntryCommands(local, createId),
    ...syncControls,
    createId,
    cache: createOfflineCache(local.database),
    /** Calls a listener when the result of any read may have changed. */
    subscribeToChanges: local.changes.subscribe,
    /** Today in Dhaka by the server's clock, so that a wrong phone clock gives no wrong date. */
    getToday: () => toDhakaDate(local.getServerTime()),
    discardRejectedChange: (id: string) =>
      local.database.runTask((executor) => local.commitChanges(executor, [], [id])),
  };
}

export type Ledger = Awaited<ReturnType<typeof openLedger>>;
