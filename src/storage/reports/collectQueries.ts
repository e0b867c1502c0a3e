import { and, desc, gt, type SQL, sql } from 'drizzle-orm';
import type { CalendarDate } from '@domain/dates';
import type { CollectGroup } from '@domain/ledger/dueGroups';
import { ZERO_POISHA } from '@domain/money';
import { openPromiseDate, selectCustomers } from '../ledger/customerQueries';
import type { LedgerExecutor } from '../ledger/executor';
import { toPage } from '../ledger/page';
import { customers } from '../ledger/tables';
import { countMatchingRows, getAggregateRow, sumMatchingRows } from '../ledger/aggregates';

interface CollectPageQuery {
  today: CalendarDate;
  group?: CollectGroup;
  offset: number;
  limit: number;
}

const { balance, promisedDate, oldestUnpaidDate, lastPaymentDate } = customers;

const hasDue = gt(balance, ZERO_POISHA);

const unpaidSinceDate = sql`max(coalesce(${lastPaymentDate}, ''), ${oldestUnpaidDate})`;

function buildGroupConditions(today: CalendarDate): Record<CollectGroup, SQL> {
  return {
    overdue: sql`${openPromiseDate} < ${today}`,
    today: sql`${openPromiseDate} = ${today}`,
    unpaid: sql`coalesce(${openPromiseDate} > ${today}, true)`,
  };
}

export async function getCollectSummary(executor: LedgerExecutor, today: CalendarDate) {
  const conditions = buildGroupConditions(today);
  const selectTotals = (condition: SQL) => ({
    customerCount: countMatchingRows(condition),
    amount: sumMatchingRows(balance, condition),
  });
  const rows = await executor
    .select({
      all: selectTotals(hasDue),
      overdue: selectTotals(conditions.overdue),
      today: selectTotals(conditions.today),
      unpaid: selectTotals(conditions.unpaid),
    })
    .from(customers)
    .where(hasDue);
  return getAggregateRow(rows);
}

/** Promised dates up to `today`, oldest first, then the rest by the time without a payment. */
export async function listCustomersToCollect(
  executor: LedgerExecutor,
  { today, group, offset, limit }: CollectPageQuery
) {
  const conditions = buildGroupConditions(today);
  const rows = await selectCustomers(executor)
    .where(and(hasDue, group && conditions[group]))
    .orderBy(
      sql`iif(${conditions.unpaid}, null, ${promisedDate}) nulls last`,
      unpaidSinceDate,
      desc(balance),
      customers.id
    )
    .limit(limit + 1)
    .offset(offset);
  return toPage(rows, offset, limit);
}
