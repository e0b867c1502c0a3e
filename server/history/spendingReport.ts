import type { Spending, SpendingReport } from '@domain/contracts/history';
import { PAYEE_KINDS, type PayeeKind } from '@domain/contracts/payees';
import type { DateRange } from '@domain/dates';
import { addPoisha, ZERO_POISHA } from '@domain/money';
import { CHARGED_STATUSES } from '@domain/payments/transactionRules';
import { gt, sql } from 'drizzle-orm';
import { loadCatalogNames } from '../catalog/catalogNames';
import type { QueryExecutor } from '../db/database';
import { selectSubtotals } from './subtotals';

const NO_SPENDING: Spending = { count: 0, amount: ZERO_POISHA };

function addSpending(left: Spending, right: Spending): Spending {
  return { count: left.count + right.count, amount: addPoisha(left.amount, right.amount) };
}

/** Sums the groups that share a key. Largest amount first. */
function sumByKey<Group extends Spending, Key>(groups: Group[], getKey: (group: Group) => Key) {
  const sums = new Map<Key, Spending>();
  for (const group of groups) {
    sums.set(getKey(group), addSpending(sums.get(getKey(group)) ?? NO_SPENDING, group));
  }
  return [...sums].sort(([, left], [, right]) => right.amount - left.amount);
}

function readSpendingGroups(executor: QueryExecutor, userId: string, range: DateRange) {
  const filter = { ...range, type: [...PAYEE_KINDS], status: [...CHARGED_STATUSES] };
  const { subtotals, sums } = selectSubtotals(executor, userId, filter);
  const dimensions = {
    kind: sql<PayeeKind>`${subtotals.kind}`,
    code: sql<string>`${subtotals.operatorOrBiller}`,
    month: sql<string>`to_char(${subtotals.date}::timestamp, 'YYYY-MM')`,
  };
  return executor
    .select({ ...dimensions, ...sums })
    .from(subtotals)
    .groupBy(...Object.values(dimensions))
    .having(gt(sums.count, 0));
}

export async function getSpendingReport(
  executor: QueryExecutor,
  userId: string,
  range: DateRange
): Promise<SpendingReport> {
  const [groups, getCatalogName] = await Promise.all([
    readSpendingGroups(executor, userId, range),
    loadCatalogNames(executor),
  ]);
  const sumByCode = (kind: PayeeKind) =>
    sumByKey(
      groups.filter((group) => group.kind === kind),
      ({ code }) => code
    ).map(([code, spending]) => ({
      code,
      name: getCatalogName(kind, code).name,
      ...spending,
    }));
  return {
    total: groups.reduce(addSpending, NO_SPENDING),
    byKind: sumByKey(groups, ({ kind }) => kind).map(([kind, spending]) => ({ kind, ...spending })),
    byOperator: sumByCode('recharge'),
    byBiller: sumByCode('bill'),
    byMonth: sumByKey(groups, ({ month }) => month)
      .map(([month, spending]) => ({ month, ...spending }))
      .sort((left, right) => left.month.localeCompare(right.month)),
  };
}
