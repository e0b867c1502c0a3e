import type { EntryRecord } from '../contracts/ledger';
import { type CalendarDate, toDhakaDate } from '../dates';
import type { Poisha } from '../money';

export function isFutureDate(date: CalendarDate, now: Date | number): boolean {
  return date > toDhakaDate(now);
}

/** An entry that is linked to a transaction remains a credit of the amount that was sold. */
export function matchesSaleAmount(
  entry: Pick<EntryRecord, 'type' | 'amount'>,
  saleAmount: Poisha
): boolean {
  return entry.type === 'credit' && entry.amount === saleAmount;
}
