import type { HistoryFilter } from '@domain/contracts/history';
import { addDays, addMonths, DHAKA_UTC_OFFSET_MINUTES, getMonthStart } from '@domain/dates';
import { UNSETTLED_STATUSES } from '@domain/payments/transactionRules';
import { and, eq, gte, inArray, lt, lte, or, type SQL, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { transactions } from '../payments/tables';
import { transactionTotals } from './tables';
import { matchDimensions, matchTransactions } from './transactionFilter';

const DHAKA_TIME_ZONE = sql.raw(`interval '${DHAKA_UTC_OFFSET_MINUTES} minutes'`);

/** Covers the range exactly once: the full months inside it, and single days at its two ends. */
function matchPeriods({ from, to }: HistoryFilter): SQL | undefined {
  const { period, periodStart } = transactionTotals;
  const fullMonthsStart = from && addMonths(getMonthStart(addDays(from, -1)), 1);
  const fullMonthsEnd = to && getMonthStart(addDays(to, 1));
  const isDayInRange = and(
    eq(period, 'day'),
    from ? gte(periodStart, from) : undefined,
    to ? lte(periodStart, to) : undefined
  );
  return or(
    and(
      eq(period, 'month'),
      fullMonthsStart ? gte(periodStart, fullMonthsStart) : undefined,
      fullMonthsEnd ? lt(periodStart, fullMonthsEnd) : undefined
    ),
    fullMonthsStart ? and(isDayInRange, lt(periodStart, fullMonthsStart)) : undefined,
    fullMonthsEnd ? and(isDayInRange, gte(periodStart, fullMonthsEnd)) : undefined
  );
}

function selectStoredTotals(executor: QueryExecutor, userId: string, filter: HistoryFilter) {
  return executor
    .select({
      kind: transactionTotals.kind,
      status: transactionTotals.status,
      operatorOrBiller: transactionTotals.operatorOrBiller,
      date: transactionTotals.periodStart,
      transactionCount: transactionTotals.transactionCount,
      totalCharge: sql`${transactionTotals.totalCharge}`,
    })
    .from(transactionTotals)
    .where(and(matchDimensions(transactionTotals, userId, filter), matchPeriods(filter)));
}

function selectSingleTransactions(executor: QueryExecutor, condition: SQL | undefined) {
  return executor
    .select({
      kind: transactions.kind,
      status: transactions.status,
      operatorOrBiller: transactions.operatorOrBiller,
      date: sql<string>`(${transactions.createdAt} at time zone ${DHAKA_TIME_ZONE})::date`.as(
        'date'
      ),
      transactionCount: sql<number>`1`.as('transaction_count'),
      totalCharge: sql`${transactions.amount} + ${transactions.fee}`.as('total_charge'),
    })
    .from(transactions)
    .where(condition);
}

/**
 * A subquery whose rows sum to the transactions that match `filter`. Settled transactions come
 * from the stored totals, so the cost does not grow with their number. A search cannot use those.
 */
export function selectSubtotals(executor: QueryExecutor, userId: string, filter: HistoryFilter) {
  const isMatch = matchTransactions(userId, filter);
  const isUnsettledMatch = and(isMatch, inArray(transactions.status, UNSETTLED_STATUSES));
  const subtotals = filter.search
    ? selectSingleTransactions(executor, isMatch).as('subtotals')
    : selectSingleTransactions(executor, isUnsettledMatch)
        .unionAll(selectStoredTotals(executor, userId, filter))
        .as('subtotals');
  const sums = {
    count: sql`sum(${subtotals.transactionCount})`.mapWith(Number),
    amount: sql`sum(${subtotals.totalCharge})`.mapWith(transactions.amount),
  };
  return { subtotals, sums };
}
