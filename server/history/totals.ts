import type { HistoryFilter, HistoryTotals } from '@domain/contracts/history';
import { sumPoisha } from '@domain/money';
import { CHARGED_STATUSES } from '@domain/payments/transactionRules';
import type { QueryExecutor } from '../db/database';
import { selectSubtotals } from './subtotals';

export async function getHistoryTotals(
  executor: QueryExecutor,
  userId: string,
  filter: HistoryFilter
): Promise<HistoryTotals> {
  const { subtotals, sums } = selectSubtotals(executor, userId, filter);
  const groups = await executor
    .select({ kind: subtotals.kind, status: subtotals.status, ...sums })
    .from(subtotals)
    .groupBy(subtotals.kind, subtotals.status);

  const sumAmounts = (predicate: (group: (typeof groups)[number]) => boolean) =>
    sumPoisha(groups.filter(predicate).map(({ amount }) => amount));
  return {
    transactionCount: groups.reduce((total, { count }) => total + count, 0),
    spent: sumAmounts(({ kind, status }) => kind !== 'topup' && CHARGED_STATUSES.includes(status)),
    added: sumAmounts(({ kind, status }) => kind === 'topup' && status === 'success'),
    refunded: sumAmounts(({ status }) => status === 'refunded'),
  };
}
