import type { StatusChange } from '@domain/contracts/transactions';
import { addMilliseconds } from '@domain/duration';
import { ZERO_POISHA } from '@domain/money';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import { getFirstRow } from '../db/rows';
import { RequestError } from '../http/errors';
import { wallets } from '../wallet/tables';
import { FIRST_CHECK_DELAY_MS } from './schedule';
import { IS_CHARGED_BILL, type TransactionRow, transactions } from './tables';

const OPTIONAL_FIELDS = {
  operatorOrBiller: null,
  operatorOrBillerName: null,
  fee: ZERO_POISHA,
  billCategory: null,
  billNumber: null,
  billMonth: null,
  billAccountName: null,
  customerId: null,
  serviceCharge: ZERO_POISHA,
  checkoutSessionId: null,
  checkoutUrl: null,
};

type NewTransaction = Pick<
  TransactionRow,
  'userId' | 'idempotencyKey' | 'reference' | 'kind' | 'target' | 'amount' | 'createdAt'
> &
  Partial<Pick<TransactionRow, keyof typeof OPTIONAL_FIELDS>> & { status: 'initiated' | 'pending' };

export type TransactionKey = Pick<TransactionRow, 'id' | 'userId'>;

/** Bypasses the column's encoder, which Drizzle applies even when a placeholder's value is null. */
function createRawPlaceholder(name: string) {
  return sql`${sql.placeholder(name)}`;
}

const getInsertQuery = definePreparedQuery((executor) =>
  executor
    .insert(transactions)
    .values({
      userId: sql.placeholder('userId'),
      idempotencyKey: sql.placeholder('idempotencyKey'),
      reference: sql.placeholder('reference'),
      kind: sql.placeholder('kind'),
      target: sql.placeholder('target'),
      operatorOrBiller: sql.placeholder('operatorOrBiller'),
      operatorOrBillerName: createRawPlaceholder('operatorOrBillerName'),
      amount: sql.placeholder('amount'),
      fee: sql.placeholder('fee'),
      status: sql.placeholder('status'),
      timeline: sql.placeholder('timeline'),
      billCategory: sql.placeholder('billCategory'),
      billNumber: sql.placeholder('billNumber'),
      billMonth: sql.placeholder('billMonth'),
      billAccountName: sql.placeholder('billAccountName'),
      customerId: sql.placeholder('customerId'),
      serviceCharge: sql.placeholder('serviceCharge'),
      checkoutSessionId: sql.placeholder('checkoutSessionId'),
      checkoutUrl: sql.placeholder('checkoutUrl'),
      nextCheckAt: sql.placeholder('nextCheckAt'),
      createdAt: sql.placeholder('createdAt'),
      updatedAt: sql.placeholder('createdAt'),
    })
    .onConflictDoNothing({
      target: [transactions.operatorOrBiller, transactions.target, transactions.billNumber],
      where: IS_CHARGED_BILL,
    })
    .returning()
    .prepare('insert_transaction')
);

const getSelectQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(transactions)
    .where(eq(transactions.id, sql.placeholder('id')))
    .prepare('get_transaction')
);

const getLockQuery = definePreparedQuery((executor) =>
  executor
    .select({ wallet: wallets, transaction: transactions })
    .from(wallets)
    .innerJoin(transactions, eq(transactions.userId, wallets.userId))
    .where(eq(transactions.id, sql.placeholder('id')))
    .for('no key update')
    .prepare('lock_transaction')
);

const getUpdateQuery = definePreparedQuery((executor) =>
  executor
    .update(transactions)
    .set({
      status: createRawPlaceholder('status'),
      timeline: sql`${sql.param(sql.placeholder('timeline'), transactions.timeline)}`,
      providerRef: createRawPlaceholder('providerRef'),
      failureReason: createRawPlaceholder('failureReason'),
      meterTokens: createRawPlaceholder('meterTokens'),
      nextCheckAt: createRawPlaceholder('nextCheckAt'),
      supportReason: createRawPlaceholder('supportReason'),
      sentToSupportAt: createRawPlaceholder('sentToSupportAt'),
      updatedAt: createRawPlaceholder('updatedAt'),
    })
    .where(eq(transactions.id, sql.placeholder('id')))
    .prepare('save_settlement')
);

export async function insertTransaction(
  executor: QueryExecutor,
  transaction: NewTransaction
): Promise<TransactionRow> {
  const at = transaction.createdAt.toISOString();
  const timeline: StatusChange[] = [{ status: 'initiated', at }];
  if (transaction.status === 'pending') timeline.push({ status: 'pending', at });

  const [row] = await getInsertQuery(executor).execute({
    ...OPTIONAL_FIELDS,
    ...transaction,
    timeline,
    nextCheckAt: addMilliseconds(transaction.createdAt, FIRST_CHECK_DELAY_MS),
  });
  // Wallet locks do not serialise two accounts that pay one bill. The unique index does.
  if (!row) throw new RequestError('bill_pending', 'Another account is paying this bill');
  return row;
}

/** Throws `not_found` also for another account's transaction. */
export async function getTransaction(
  executor: QueryExecutor,
  { id, userId }: TransactionKey
): Promise<TransactionRow> {
  const [row] = await getSelectQuery(executor).execute({ id });
  if (row?.userId !== userId)
    throw new RequestError('not_found', `No transaction has the id ${id}`);
  return row;
}

/** Locks the wallet, then the transaction. Both rows are locked, so both are read as they now are. */
export async function lockTransaction(executor: QueryExecutor, id: string) {
  return getFirstRow(await getLockQuery(executor).execute({ id }));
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

/** Writes the fields that settling can change. */
export async function saveSettlement(executor: QueryExecutor, row: TransactionRow): Promise<void> {
  await getUpdateQuery(executor).execute(row);
}
