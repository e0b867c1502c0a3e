import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { getFirstRow } from '../db/rows';
import { wallets } from '../wallet/tables';
import type { PaymentState } from './serialization';
import { transactions } from './tables';

/** One statement, so that the status and the balance come from the same snapshot. */
export async function getPaymentState(
  executor: QueryExecutor,
  transactionId: string
): Promise<PaymentState> {
  const rows = await executor
    .select({ transaction: transactions, walletBalance: wallets.balance })
    .from(transactions)
    .innerJoin(wallets, eq(wallets.userId, transactions.userId))
    .where(eq(transactions.id, transactionId));
  return getFirstRow(rows);
}
