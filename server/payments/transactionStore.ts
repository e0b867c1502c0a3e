import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import { getFirstRow } from '../db/rows';
import { RequestError } from '../http/errors';
import { wallets } from '../wallet/tables';
import type { PaymentState } from './serialization';
import { type TransactionRow, transactions } from './tables';

const getSelectQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(transactions)
    .where(eq(transactions.id, sql.placeholder('id')))
    .prepare('get_transaction')
);

/** Throws `not_found` also for another account's transaction. */
export async function getTransaction(
  executor: QueryExecutor,
  { id, userId }: Pick<TransactionRow, 'id' | 'userId'>
): Promise<TransactionRow> {
  const [row] = await getSelectQuery(executor).execute({ id });
  if (row?.userId !== userId) {
    throw new RequestError('not_found', `No transaction has the id ${id}`);
  }
  return row;
}

export async function findTransactionByReference(
  executor: QueryExecutor,
  reference: string
): Promise<TransactionRow | undefined> {
  const [row] = await executor
    .select()
    .from(transactions)
    .where(eq(transactions.reference, reference));
  return row;
}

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
