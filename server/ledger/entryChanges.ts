import type { EntryChange, EntryRecord, RejectionCode } from '@domain/contracts/ledger';
import { winsConflict } from '@domain/ledger/conflicts';
import { isFutureDate, matchesSaleAmount } from '@domain/ledger/entryRules';
import { MAX_ENTRIES_PER_ACCOUNT } from '@domain/ledger/limits';
import type { CreditSale } from './creditSales';
import type { LedgerWriter } from './LedgerWriter';
import { toEntryRecord } from './records';
import type { TimestampCorrector } from './timestampCorrections';

interface EntryChangeContext {
  writer: LedgerWriter;
  corrector: TimestampCorrector;
  /** The account's sales that the request refers to, by transaction id. */
  creditSales: Map<string, CreditSale>;
  now: Date;
}

function checkNewEntry({ writer }: EntryChangeContext, entry: EntryRecord, sale?: CreditSale) {
  if (writer.counter.entryCount >= MAX_ENTRIES_PER_ACCOUNT) return 'entry_limit';
  if (!sale) return null;
  if (sale.refunded) return 'sale_refunded';
  if (writer.findLinkedEntry(sale.transactionId)) return 'sale_already_booked';
  return matchesSaleAmount(entry, sale.amount) ? null : 'sale_amount_fixed';
}

function checkEdit(entry: EntryRecord, stored: EntryRecord) {
  const changesSale = stored.transactionId !== null && !matchesSaleAmount(entry, stored.amount);
  return changesSale ? 'sale_amount_fixed' : null;
}

/** Returns null if the change was applied or lost its conflict. */
export function applyEntryChange(
  context: EntryChangeContext,
  change: EntryChange
): RejectionCode | null {
  const { writer, corrector, creditSales, now } = context;
  const storedRow = writer.findEntry(change.id);
  const stored = storedRow && toEntryRecord(storedRow);
  // If the sale is unknown, as after a database restore, the entry is stored without its link.
  const sale = change.transactionId ? creditSales.get(change.transactionId) : undefined;
  const incoming: EntryRecord = {
    ...change,
    note: change.note || null,
    transactionId: (stored ?? sale)?.transactionId ?? null,
    createdAt: stored?.createdAt ?? corrector.correctCreatedAt(change.createdAt),
    updatedAt: corrector.correctUpdatedAt(change, stored),
  };

  // This comes first so that the resend of an applied change is never rejected.
  if (stored && !winsConflict(incoming, stored)) return null;
  if (stored && incoming.deleted) {
    writer.putEntry({ ...stored, deleted: true, updatedAt: incoming.updatedAt });
    return null;
  }

  const customer = writer.findCustomer(incoming.customerId);
  if (!customer) return 'unknown_customer';
  if (!incoming.deleted) {
    if (customer.deleted) return 'customer_deleted';
    if (isFutureDate(incoming.date, now)) return 'future_date';
    const code = stored ? checkEdit(incoming, stored) : checkNewEntry(context, incoming, sale);
    if (code) return code;
  }
  writer.putEntry(incoming);
  return null;
}
