import type { RecentNumber } from '@domain/contracts/payees';
import { desc, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { matchSearch, matchTransactions } from '../history/transactionFilter';
import { transactions } from '../payments/tables';

const RECENT_NUMBER_COUNT = 20;

/** Bounds the work on a busy account. The limit applies after `search`. */
const SCANNED_RECHARGE_COUNT = 60;

export async function listRecentNumbers(
  executor: QueryExecutor,
  userId: string,
  search: string | undefined
): Promise<RecentNumber[]> {
  const recharges = executor
    .select({
      phone: transactions.target,
      operator: sql<string>`${transactions.operatorOrBiller}`.as('operator'),
      amount: transactions.amount,
      at: transactions.createdAt,
    })
    .from(transactions)
    .where(matchTransactions(userId, { type: ['recharge'], status: ['success'], search }))
    .orderBy(desc(transactions.createdAt))
    .limit(SCANNED_RECHARGE_COUNT)
    .as('recharges');
  const latestRecharges = executor
    .selectDistinctOn([recharges.phone])
    .from(recharges)
    // The indexed search also matches references.
    .where(matchSearch(recharges.phone, search))
    .orderBy(recharges.phone, desc(recharges.at))
    .as('latest_recharges');

  const rows = await executor
    .select()
    .from(latestRecharges)
    .orderBy(desc(latestRecharges.at))
    .limit(RECENT_NUMBER_COUNT);
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}
