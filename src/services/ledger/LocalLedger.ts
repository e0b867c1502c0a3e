import { type LedgerExecutor, runTransaction } from '@/storage/ledger/executor';
import { LedgerDatabase } from '@/storage/ledger/LedgerDatabase';
import { storeChanges } from '@/storage/ledger/recordWrites';
import { RESEND_START } from '@/storage/ledger/resendQueries';
import { estimateBalances } from '@/storage/ledger/restoreWrites';
import type { SqliteDriver } from '@/storage/ledger/sqliteDriver';
import { buildSummaries, refreshStaleDues } from '@/storage/ledger/summaries';
import { readSyncState, type SyncState, writeSyncState } from '@/storage/ledger/syncState';
import { type AccountQueue, getRecordIds, type LedgerChange } from '@/store/ledgerQueueSlice';
import { createEmitter } from '@/utils/createEmitter';
import { type ChangeQueue, createChangeQueue, type QueuePersistence } from './changeQueue';

export interface LocalLedgerOptions {
  accountId: string;
  persistence: QueuePersistence;
  driver: SqliteDriver;
  /** The phone's clock, in epoch milliseconds. */
  getDeviceTime: () => number;
}

export function getChangeKey({ record }: LedgerChange): string {
  return `${record.id}/${record.updatedAt}`;
}

/**
 * Omits the edits of customers that the queue did not create. Stored before the server's version,
 * such a customer would have the balance of its queued entries alone.
 */
function omitEditsAwaitingDownload(pending: LedgerChange[]): LedgerChange[] {
  const isCustomerEdit = (change: LedgerChange) =>
    change.kind === 'customer' && change.isEdit && !change.record.deleted;
  const keptIds = new Set(getRecordIds(pending.filter((change) => !isCustomerEdit(change))));
  return pending.filter(({ record }) => keptIds.has(record.id));
}

/** The queue and the SQLite replica of one account, and the order in which they are written. */
export class LocalLedger {
  readonly queue: ChangeQueue;
  readonly database: LedgerDatabase;
  readonly getDeviceTime: () => number;
  /** Emits after the records or the queue changed. */
  readonly changes = createEmitter();
  readonly statusChanges = createEmitter();
  /** Emits after a write, and after a corrupt replica was replaced. */
  readonly syncRequests = createEmitter();
  private committedState: SyncState | null = null;

  constructor({ accountId, persistence, driver, getDeviceTime }: LocalLedgerOptions) {
    this.getDeviceTime = getDeviceTime;
    this.queue = createChangeQueue(persistence, accountId);
    this.database = new LedgerDatabase(driver, accountId, (executor) => this.replayQueue(executor));
  }

  get syncState(): SyncState {
    if (!this.committedState) throw new Error('The ledger database has not been opened');
    return this.committedState;
  }

  /** The server's time in epoch milliseconds, estimated from the last response. */
  getServerTime(): number {
    return this.getDeviceTime() + this.syncState.clockOffsetMs;
  }

  /**
   * Writes `changes` to the queue and then to the replica, or to neither. It removes the rejected
   * changes of the same records and of `resolvedIds`. Call it inside a database task.
   */
  async commitChanges(
    executor: LedgerExecutor,
    changes: LedgerChange[],
    resolvedIds: string[] = []
  ) {
    const previousQueue = this.queue.getState();
    await this.queue.appendChanges(changes, [...resolvedIds, ...getRecordIds(changes)]);
    try {
      await this.updateReplica(executor, {}, this.queue.getState(), () =>
        storeChanges(executor, changes)
      );
    } catch (error) {
      await this.queue.rollBack(previousQueue);
      throw error;
    }
    this.changes.emit();
    this.syncRequests.emit();
  }

  /** Commits `writeRecords`, the summaries that it affects and the sync state together. */
  async updateReplica(
    executor: LedgerExecutor,
    stateUpdate: Partial<SyncState>,
    { pending, rejected }: AccountQueue,
    writeRecords: () => Promise<void>
  ): Promise<void> {
    const state = {
      ...this.syncState,
      ...stateUpdate,
      hasUnconfirmedRows: pending.length > 0,
      rejectedChanges: rejected,
    };
    await runTransaction(executor, async () => {
      await writeRecords();
      if (state.isRestoring) {
        // After a kill, the queue can still hold changes that the server's balances include.
        const acknowledgedCount =
          pending.map(getChangeKey).indexOf(state.lastAcknowledgedChangeKey ?? '') + 1;
        await estimateBalances(executor, pending.slice(acknowledgedCount));
      } else if (this.syncState.isRestoring) {
        await buildSummaries(executor);
      } else {
        await refreshStaleDues(executor);
      }
      await writeSyncState(executor, state);
    });
    this.committedState = state;
  }

  /** Repairs a kill between the two writes of `commitChanges`, and fills a new replica. */
  private async replayQueue(executor: LedgerExecutor): Promise<void> {
    this.committedState = await readSyncState(executor);
    const queue = this.queue.getState();
    if (queue.pending.length > 0) {
      const changes = this.syncState.hasDownloadedCustomers
        ? queue.pending
        : omitEditsAwaitingDownload(queue.pending);
      await this.updateReplica(executor, {}, queue, () => storeChanges(executor, changes));
    } else {
      await this.recoverLostQueue(executor);
    }
    this.changes.emit();
    this.syncRequests.emit();
  }

  /** A corrupt queue loads as empty, and the replica then holds the only version of its changes. */
  private async recoverLostQueue(executor: LedgerExecutor): Promise<void> {
    const { hasUnconfirmedRows, rejectedChanges } = this.syncState;
    if (this.queue.getState().rejected.length === 0) {
      await this.queue.acknowledgeChanges(0, rejectedChanges);
    }
    if (!hasUnconfirmedRows) return;
    const state = { ...this.syncState, hasUnconfirmedRows: false, resendPosition: RESEND_START };
    await writeSyncState(executor, state);
    this.committedState = state;
  }
}
