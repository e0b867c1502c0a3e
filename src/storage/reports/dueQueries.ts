import { between, desc, eq, gt, gte, lt, min, type SQL, sql } from 'drizzle-orm';
import { addDays, type CalendarDate } from '@domain/dates';
import type { DueAge } from '@domain/ledger/dueGroups';
import { type Poisha, ZERO_POISHA } from '@domain/money';
import type { LedgerExecutor } from '../ledger/executor';
import { toPage } from '../ledger/page';
import { customers, unpaidCredits } from '../ledger/tables';
import { getAggregateRow, sumMatchingRows } from '../ledger/aggregates';

interface DuePageQuery {
  today: CalendarDate;
  age?: DueAge;
  offset?: number;
  limit: number;
}

export interface CustomerDue {
  id: string;
  name: string;
  balance: Poisha;
  /** The part of `balance` that has the requested age, or all of it. */
  amount: Poisha;
  /** The date of the oldest credit in `amount`. */
  oldestDate: CalendarDate | null;
}

const CUSTOMER_COLUMNS = { id: customers.id, name: customers.name, balance: customers.balance };

function buildAgeConditions(today: CalendarDate): Record<DueAge, SQL> {
  const { date } = unpaidCredits;
  return {
    upTo30: gte(date, addDays(today, -30)),
    upTo60: between(date, addDays(today, -60), addDays(today, -31)),
    upTo90: between(date, addDays(today, -90), addDays(today, -61)),
    over90: lt(date, addDays(today, -90)),
  };
}

export async function sumDuesByAge(
  executor: LedgerExecutor,
  today: CalendarDate
): Promise<Record<DueAge, Poisha>> {
  const conditions = buildAgeConditions(today);
  const rows = await executor
    .select({
      upTo30: sumMatchingRows(unpaidCredits.amount, conditions.upTo30),
      upTo60: sumMatchingRows(unpaidCredits.amount, conditions.upTo60),
      upTo90: sumMatchingRows(unpaidCredits.amount, conditions.upTo90),
      over90: sumMatchingRows(unpaidCredits.amount, conditions.over90),
    })
    .from(unpaidCredits);
  return getAggregateRow(rows);
}

function selectTotalDues(executor: LedgerExecutor) {
  return executor
    .select({
      ...CUSTOMER_COLUMNS,
      amount: customers.balance,
      oldestDate: customers.oldestUnpaidDate,
    })
    .from(customers)
    .where(gt(customers.balance, ZERO_POISHA))
    .orderBy(desc(customers.balance), customers.id);
}

function selectPartialDues(executor: LedgerExecutor, ageCondition: SQL) {
  const amount = sql<Poisha>`sum(${unpaidCredits.amount})`;
  return executor
    .select({ ...CUSTOMER_COLUMNS, amount, oldestDate: min(unpaidCredits.date) })
    .from(unpaidCredits)
    .innerJoin(customers, eq(customers.id, unpaidCredits.customerId))
    .where(ageCondition)
    .groupBy(unpaidCredits.customerId)
    .orderBy(desc(amount), customers.id);
}

/** Largest first. */
export async function listDues(
  executor: LedgerExecutor,
  { today, age, offset = 0, limit }: DuePageQuery
) {
  const query = age
    ? selectPartialDues(executor, buildAgeConditions(today)[age])
    : selectTotalDues(executor);
  return toPage<CustomerDue>(await query.limit(limit + 1).offset(offset), offset, limit);
}
