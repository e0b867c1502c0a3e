import { between, sql } from 'drizzle-orm';
import type { DateRange } from '@domain/dates';
import type { Poisha } from '@domain/money';
import { type LedgerExecutor, toJsonTable } from '../ledger/executor';
import { dailyTotals } from '../ledger/tables';
import { getAggregateRow } from '../ledger/aggregates';

export interface PeriodTotals extends DateRange {
  credit: Poisha;
  payment: Poisha;
  entryCount: number;
}

/** One row per range, in the order of `ranges`. It reads the daily totals, never the entries. */
export function listPeriodTotals(
  executor: LedgerExecutor,
  ranges: DateRange[]
): Promise<PeriodTotals[]> {
  const from = sql<string>`value ->> 'from'`;
  const to = sql<string>`value ->> 'to'`;
  return executor
    .select({
      from,
      to,
      credit: sql<Poisha>`coalesce(sum(${dailyTotals.credit}), 0)`,
      payment: sql<Poisha>`coalesce(sum(${dailyTotals.payment}), 0)`,
      entryCount: sql<number>`coalesce(sum(${dailyTotals.entryCount}), 0)`,
    })
    .from(toJsonTable(ranges))
    .leftJoin(dailyTotals, between(dailyTotals.date, from, to))
    .groupBy(sql`key`)
    .orderBy(sql`key`);
}

export async function getPeriodTotals(executor: LedgerExecutor, range: DateRange) {
  return getAggregateRow(await listPeriodTotals(executor, [range]));
}
