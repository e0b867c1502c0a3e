import { and, eq, gte, lt, lte, max, min, sql } from 'drizzle-orm';
import type { CalendarDate, DateRange } from '@domain/dates';
import type { LedgerExecutor } from '../ledger/executor';
import { entries, signedAmount } from '../ledger/tables';
import { countMatchingRows, getAggregateRow, sumMatchingRows } from '../ledger/aggregates';

export interface StatementQuery {
  customerId: string;
  range: DateRange;
}

export type StatementSummary = Awaited<ReturnType<typeof getStatementSummary>>;

export async function getStatementSummary(
  executor: LedgerExecutor,
  { customerId, range }: StatementQuery
) {
  const isInRange = gte(entries.date, range.from);
  const isNotAfterRange = lte(entries.date, range.to);
  const rows = await executor
    .select({
      openingBalance: sumMatchingRows(signedAmount, lt(entries.date, range.from)),
      credit: sumMatchingRows(entries.amount, sql`${isInRange} and ${entries.type} = 'credit'`),
      payment: sumMatchingRows(entries.amount, sql`${isInRange} and ${entries.type} = 'payment'`),
      closingBalance: sumMatchingRows(signedAmount, isNotAfterRange),
      entryCount: countMatchingRows(isInRange),
    })
    .from(entries)
    .where(and(eq(entries.customerId, customerId), isNotAfterRange));
  return getAggregateRow(rows);
}

/** Covers `today` and every entry. On a phone whose clock is slow, an entry can be after `today`. */
export async function getAllTimeRange(
  executor: LedgerExecutor,
  customerId: string,
  today: CalendarDate
): Promise<DateRange> {
  const { firstDate, lastDate } = getAggregateRow(
    await executor
      .select({ firstDate: min(entries.date), lastDate: max(entries.date) })
      .from(entries)
      .where(eq(entries.customerId, customerId))
  );
  return { from: firstDate ?? today, to: lastDate && lastDate > today ? lastDate : today };
}
