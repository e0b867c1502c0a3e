import { and, between, desc, eq } from 'drizzle-orm';
import type { EntryType } from '@domain/contracts/ledger';
import type { DateRange } from '@domain/dates';
import type { LedgerExecutor } from '../ledger/executor';
import { NEWEST_ENTRY_FIRST } from '../ledger/entryQueries';
import { toPage } from '../ledger/page';
import { customers, dailyTotals, entries } from '../ledger/tables';

interface DayBookQuery {
  range: DateRange;
  type?: EntryType;
  offset?: number;
  limit: number;
}

export type DayBookEntry = Awaited<ReturnType<typeof listDayBook>>['items'][number];

/** The entries of all customers, newest first, each with the totals of its day. */
export async function listDayBook(
  executor: LedgerExecutor,
  { range, type, offset = 0, limit }: DayBookQuery
) {
  // Joining after the limit keeps the rows that `offset` skips inside the date index.
  const page = executor
    .select()
    .from(entries)
    .where(and(between(entries.date, range.from, range.to), type && eq(entries.type, type)))
    .orderBy(...NEWEST_ENTRY_FIRST)
    .limit(limit + 1)
    .offset(offset)
    .as('page');

  const rows = await executor
    .select({
      id: page.id,
      date: page.date,
      type: page.type,
      amount: page.amount,
      note: page.note,
      customerId: page.customerId,
      customerName: customers.name,
      dayTotals: { credit: dailyTotals.credit, payment: dailyTotals.payment },
    })
    .from(page)
    .innerJoin(customers, eq(customers.id, page.customerId))
    .innerJoin(dailyTotals, eq(dailyTotals.date, page.date))
    .orderBy(desc(page.date), desc(page.createdAt), desc(page.id));
  return toPage(rows, offset, limit);
}
