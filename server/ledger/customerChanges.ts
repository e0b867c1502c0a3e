import type { CustomerChange, CustomerRecord, RejectionCode } from '@domain/contracts/ledger';
import { winsConflict } from '@domain/ledger/conflicts';
import { MAX_CUSTOMERS_PER_ACCOUNT } from '@domain/ledger/limits';
import type { LedgerWriter } from './LedgerWriter';
import { toSyncedCustomer } from './records';
import type { TimestampCorrector } from './timestampCorrections';

interface CustomerChangeContext {
  writer: LedgerWriter;
  corrector: TimestampCorrector;
}

/** Returns null if the change was applied or lost its conflict. */
export function applyCustomerChange(
  { writer, corrector }: CustomerChangeContext,
  change: CustomerChange
): RejectionCode | null {
  const storedRow = writer.findCustomer(change.id);
  const stored = storedRow && toSyncedCustomer(storedRow);
  const { promisedDate = stored?.promisedDate ?? null } = change;
  const incoming: CustomerRecord = {
    id: change.id,
    name: change.name,
    phone: change.phone || null,
    note: change.note || null,
    promisedDate,
    deleted: change.deleted,
    updatedAt: corrector.correctUpdatedAt(change, stored),
  };

  if (stored && !winsConflict(incoming, stored)) return null;
  const addsCustomer = !stored && !incoming.deleted;
  if (addsCustomer && writer.counter.customerCount >= MAX_CUSTOMERS_PER_ACCOUNT) {
    return 'customer_limit';
  }
  writer.putCustomer(incoming);
  return null;
}
