import type { SyncRequest } from '@domain/contracts/ledger';
import { readResendPage } from '@/storage/ledger/resendQueries';
import type { ResendPosition } from '@/storage/ledger/tables';
import { type LedgerChange, splitChangesByKind } from '@/store/ledgerQueueSlice';
import type { LocalLedger } from './LocalLedger';

/** About 60 KB for a slow uplink, and half the body limit if every note is at its maximum. */
const CHANGES_PER_REQUEST = 200;

/** The contents of one request. */
export interface SyncBatch {
  cursor: string | null;
  changes: LedgerChange[];
  /** Set if `changes` are records of the replica. Otherwise they are the oldest queued changes. */
  resend?: { nextPosition: ResendPosition | null };
}

/**
 * The server must see a record's queued versions in order, so a resend leaves them to the queue.
 * A queued customer is sent in its oldest version, because its entries need it.
 */
function omitQueuedVersions(changes: LedgerChange[], pending: LedgerChange[]): LedgerChange[] {
  const oldestVersions = new Map(
    [...pending].reverse().map((change) => [change.record.id, change])
  );
  return changes.flatMap((change) => {
    const queued = oldestVersions.get(change.record.id);
    if (!queued) return [change];
    return queued.kind === 'customer' && !queued.record.deleted ? [queued] : [];
  });
}

export function readNextBatch(local: LocalLedger): Promise<SyncBatch> {
  return local.database.runTask(async (executor) => {
    const { cursor, resendPosition } = local.syncState;
    const { pending } = local.queue.getState();
    if (!resendPosition) return { cursor, changes: pending.slice(0, CHANGES_PER_REQUEST) };

    const page = await readResendPage(executor, resendPosition, CHANGES_PER_REQUEST);
    const changes = omitQueuedVersions(page.changes, pending);
    return { cursor, changes, resend: { nextPosition: page.nextPosition } };
  });
}

export function toSyncRequest({ cursor, changes, resend }: SyncBatch): SyncRequest {
  return {
    cursor,
    ...splitChangesByKind(changes),
    compact: true,
    ...(resend && { pushOnly: true }),
  };
}
