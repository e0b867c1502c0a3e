import type { SyncResponse } from '@domain/contracts/ledger';
import type { LedgerExecutor } from '@/storage/ledger/executor';
import { discardRecords, storeChanges } from '@/storage/ledger/recordWrites';
import { RESEND_START } from '@/storage/ledger/resendQueries';
import { insertPackedEntries, storeServerSummaries } from '@/storage/ledger/restoreWrites';
import type { SyncState } from '@/storage/ledger/syncState';
import {
  getRecordIds,
  type LedgerChange,
  mergeRejections,
  type RejectedChange,
} from '@/store/ledgerQueueSlice';
import { getChangeKey, type LocalLedger } from './LocalLedger';
import type { SyncBatch } from './syncBatch';

export interface SyncExchange {
  batch: SyncBatch;
  response: SyncResponse;
  /** By the phone's clock. */
  sentAtMs: number;
  receivedAtMs: number;
}

/**
 * The server read its clock between the send and the receipt, which bounds the offset. It moves
 * only if it is out of those bounds, so a slow response does not disturb a correct clock.
 */
function estimateClockOffset(offsetMs: number, { response, sentAtMs, receivedAtMs }: SyncExchange) {
  const serverTimeMs = Date.parse(response.serverTime);
  return Math.max(serverTimeMs - receivedAtMs, Math.min(offsetMs, serverTimeMs - sentAtMs));
}

function listServerVersions({ customers, entries }: SyncResponse): LedgerChange[] {
  return [
    ...customers.map((record) => ({ kind: 'customer' as const, record })),
    ...entries.map((record) => ({ kind: 'entry' as const, record })),
  ];
}

/** A rejection needs no attention if a newer version is queued, or if there was nothing to delete. */
function listRejectedChanges({ batch, response }: SyncExchange, unsentChanges: LedgerChange[]) {
  const lastSentVersions = new Map(batch.changes.map((change) => [change.record.id, change]));
  const unsentIds = new Set(getRecordIds(unsentChanges));
  return response.rejected.flatMap(({ id, code }): RejectedChange[] => {
    const change = lastSentVersions.get(id);
    if (!change || unsentIds.has(id)) return [];
    return change.record.deleted && code === 'unknown_customer' ? [] : [{ ...change, code }];
  });
}

/** Stores the server's versions, with `unsentChanges` on top of them. */
async function storeRecords(
  executor: LedgerExecutor,
  response: SyncResponse,
  unsentChanges: LedgerChange[]
) {
  const rejectedIds = response.rejected.map(({ id }) => id);
  const serverVersions = listServerVersions(response);
  const affectedIds = new Set([...rejectedIds, ...getRecordIds(serverVersions)]);
  const { packedEntries } = response;
  // The ids in a packed page are not known here, so it may affect any unsent version.
  const newerVersions = unsentChanges.filter(
    ({ record }) => packedEntries || affectedIds.has(record.id)
  );

  if (packedEntries) await insertPackedEntries(executor, packedEntries);
  await discardRecords(executor, rejectedIds);
  await storeChanges(executor, [...serverVersions, ...newerVersions]);
}

function getStateUpdate(state: SyncState, exchange: SyncExchange): Partial<SyncState> {
  const { batch, response } = exchange;
  const lastAcknowledged = batch.resend ? undefined : batch.changes.at(-1);
  const { hasMoreCustomers = response.hasMore, ...counts } = response.restoreProgress ?? {};
  return {
    ...counts,
    ...(lastAcknowledged && { lastAcknowledgedChangeKey: getChangeKey(lastAcknowledged) }),
    cursor: response.cursor,
    isRestoring: state.isRestoring && response.hasMore,
    hasDownloadedCustomers: state.hasDownloadedCustomers || !hasMoreCustomers,
    clockOffsetMs: estimateClockOffset(state.clockOffsetMs, exchange),
    resendPosition: response.resendRequired ? RESEND_START : (batch.resend?.nextPosition ?? null),
  };
}

/** Omits what is deferred until a restored server has received the entire replica. */
function omitDeferredParts(exchange: SyncExchange): SyncExchange {
  const { batch, response } = exchange;
  if (response.resendRequired) {
    // The server responded from incomplete data, so the changes stay in the queue.
    return {
      ...exchange,
      batch: { ...batch, changes: [] },
      response: { ...response, customers: [], entries: [], rejected: [] },
    };
  }
  if (!batch.resend) return exchange;
  // Storing a customer's deletion would remove its unsent entries. The next pull returns it again.
  const customers = response.customers.filter(({ deleted }) => !deleted);
  return { ...exchange, response: { ...response, customers } };
}

/** Commits a response's records and cursor together. Only then do the sent changes leave the queue. */
export function storeSyncResponse(local: LocalLedger, received: SyncExchange): Promise<void> {
  const exchange = omitDeferredParts(received);
  const { batch, response } = exchange;

  return local.database.runTask(async (executor) => {
    const state = local.syncState;
    // A corrupt replica was replaced while the request was in flight.
    if (state.cursor !== batch.cursor) return;

    const sentCount = batch.resend ? 0 : batch.changes.length;
    const queue = local.queue.getState();
    const unsentChanges = queue.pending.slice(sentCount);
    const rejected = listRejectedChanges(exchange, unsentChanges);
    const nextQueue = {
      pending: unsentChanges,
      rejected: mergeRejections(queue.rejected, rejected),
    };
    // A resent record is not in the queue, so it must get there before it leaves the replica.
    if (batch.resend) await local.queue.acknowledgeChanges(0, rejected);
    await local.updateReplica(executor, getStateUpdate(state, exchange), nextQueue, async () => {
      await storeRecords(executor, response, unsentChanges);
      if (state.isRestoring) await storeServerSummaries(executor, response.customers);
    });

    try {
      if (!batch.resend) await local.queue.acknowledgeChanges(sentCount, rejected);
    } finally {
      const recordCount =
        batch.changes.length + response.customers.length + response.entries.length;
      const completesPhase =
        state.isRestoring !== local.syncState.isRestoring ||
        state.hasDownloadedCustomers !== local.syncState.hasDownloadedCustomers;
      // Packed pages emit one change event, at the end: a read restarted for each would never finish.
      if (recordCount > 0 || completesPhase) local.changes.emit();
      else local.statusChanges.emit();
    }
  });
}
