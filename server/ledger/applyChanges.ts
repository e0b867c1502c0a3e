import type { CustomerChange, Rejection, RejectionCode } from '@domain/contracts/ledger';
import type { QueryExecutor } from '../db/database';
import { createNotification } from '../notifications/createNotification';
import { findCreditSales } from './creditSales';
import { applyCustomerChange } from './customerChanges';
import { applyEntryChange } from './entryChanges';
import { LedgerWriter } from './LedgerWriter';
import type { ChangeSet } from './parseChanges';
import { loadTimestampCorrector } from './timestampCorrections';

export interface ChangeSource {
  userId: string;
  deviceId?: string;
}

/** A request may hold several versions of a record. The result of the last one is reported. */
function listRejections(results: Map<string, RejectionCode | null>): Rejection[] {
  return [...results].flatMap(([id, code]) => (code ? [{ id, code }] : []));
}

/** Notifies the account if `deletion` removes a balance other than the one that its user saw. */
async function notifyOfBalanceMismatch(
  executor: QueryExecutor,
  writer: LedgerWriter,
  deletion: CustomerChange,
  now: Date
): Promise<void> {
  const stored = writer.findCustomer(deletion.id);
  if (!stored || stored.deleted) return;
  if (deletion.seenBalance === undefined || deletion.seenBalance === stored.balance) return;

  const { ownerId, id, name, phone, balance } = stored;
  await createNotification(executor, {
    userId: ownerId,
    at: now,
    content: {
      kind: 'customerDeletedWithBalance',
      params: { customerId: id, name, phone, balance },
    },
  });
}

/** Applies each change by itself, in the caller's transaction, and returns the rejected ones. */
export async function applyChanges(
  executor: QueryExecutor,
  { userId, deviceId }: ChangeSource,
  { customers, entries }: ChangeSet,
  now: Date
): Promise<Rejection[]> {
  const customerIds = customers.map(({ id }) => id);
  const entryIds = entries.map(({ id }) => id);
  const transactionIds = entries.flatMap(({ transactionId }) => transactionId ?? []);

  const writer = await LedgerWriter.open(executor, userId, {
    customerIds: [...customerIds, ...entries.map(({ customerId }) => customerId)],
    entryIds,
    transactionIds,
  });
  const recordIds = [...customerIds, ...entryIds];
  const corrector = await loadTimestampCorrector(executor, userId, recordIds, now);
  const creditSales = await findCreditSales(executor, userId, transactionIds);
  const context = { writer, corrector, creditSales, now };

  const customerResults = new Map<string, RejectionCode | null>();
  const entryResults = new Map<string, RejectionCode | null>();
  for (const change of customers.filter(({ deleted }) => !deleted)) {
    customerResults.set(change.id, applyCustomerChange(context, change));
  }
  for (const change of entries) {
    entryResults.set(change.id, applyEntryChange(context, change));
  }
  // Deletions come last: their user made the request's entries first and saw their balance.
  for (const deletion of customers.filter(({ deleted }) => deleted)) {
    await notifyOfBalanceMismatch(executor, writer, deletion, now);
    customerResults.set(deletion.id, applyCustomerChange(context, deletion));
  }

  await corrector.save();
  await writer.save(deviceId);
  return [...listRejections(customerResults), ...listRejections(entryResults)];
}
