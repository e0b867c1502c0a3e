import { randomUUID } from 'node:crypto';
import { addMilliseconds } from '@domain/duration';
import { ZERO_POISHA } from '@domain/money';
import { getTotalCharge } from '@domain/payments/transactionRules';
import { sql } from 'drizzle-orm';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import { RequestError } from '../http/errors';
import { buildJournalInsert, createJournalEntry, type Wallet } from '../wallet/wallets';
import { FIRST_CHECK_DELAY_MS } from './schedule';
import type { PaymentState } from './serialization';
import { IS_CHARGED_BILL, type TransactionRow, transactions } from './tables';
import { applyOutcome } from './transitions';

type CommonFields = Pick<
  TransactionRow,
  'userId' | 'idempotencyKey' | 'reference' | 'kind' | 'target' | 'amount' | 'createdAt'
>;
type CheckoutFields = Pick<TransactionRow, 'checkoutSessionId' | 'checkoutUrl'>;
type DeliveryFields = Pick<
  TransactionRow,
  | 'operatorOrBiller'
  | 'operatorOrBillerName'
  | 'fee'
  | 'billCategory'
  | 'billNumber'
  | 'billMonth'
  | 'billAccountName'
  | 'customerId'
  | 'serviceCharge'
>;

function createInitiatedRow(fields: CommonFields): TransactionRow {
  const { createdAt } = fields;
  return {
    id: randomUUID(),
    status: 'initiated',
    timeline: [{ status: 'initiated', at: createdAt.toISOString() }],
    operatorOrBiller: null,
    operatorOrBillerName: null,
    fee: ZERO_POISHA,
    providerRef: null,
    failureReason: null,
    billCategory: null,
    billNumber: null,
    billMonth: null,
    billAccountName: null,
    meterTokens: [],
    customerId: null,
    serviceCharge: ZERO_POISHA,
    checkoutSessionId: null,
    checkoutUrl: null,
    nextCheckAt: addMilliseconds(createdAt, FIRST_CHECK_DELAY_MS),
    refreshedAt: null,
    supportReason: null,
    sentToSupportAt: null,
    updatedAt: createdAt,
    ...fields,
  };
}

const getInsertAndDebitQuery = definePreparedQuery((executor) =>
  executor
    .with(executor.$with('debit').as(buildJournalInsert(executor)))
    .insert(transactions)
    .values({
      id: sql.placeholder('id'),
      userId: sql.placeholder('userId'),
      idempotencyKey: sql.placeholder('idempotencyKey'),
      reference: sql.placeholder('reference'),
      kind: sql.placeholder('kind'),
      target: sql.placeholder('target'),
      operatorOrBiller: sql.placeholder('operatorOrBiller'),
      operatorOrBillerName: sql.placeholder('operatorOrBillerName'),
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
      nextCheckAt: sql.placeholder('nextCheckAt'),
      createdAt: sql.placeholder('createdAt'),
      updatedAt: sql.placeholder('updatedAt'),
    })
    .onConflictDoNothing({
      target: [transactions.operatorOrBiller, transactions.target, transactions.billNumber],
      where: IS_CHARGED_BILL,
    })
    .prepare('insert_and_debit_payment')
);

export async function insertTopup(
  executor: QueryExecutor,
  topup: CommonFields & CheckoutFields
): Promise<TransactionRow> {
  const row = createInitiatedRow(topup);
  await executor.insert(transactions).values(row);
  return row;
}

/** Stores a recharge or bill as pending, with its debit. Throwing rolls the debit back. */
export async function insertAndDebitPayment(
  executor: QueryExecutor,
  lockedWallet: Wallet,
  payment: CommonFields & Partial<DeliveryFields>
): Promise<PaymentState> {
  const { createdAt } = payment;
  const transaction = applyOutcome(createInitiatedRow(payment), { status: 'pending' }, createdAt);
  const debit = createJournalEntry(lockedWallet, {
    type: 'debit',
    transactionId: transaction.id,
    amount: getTotalCharge(transaction),
    at: createdAt,
  });
  const query = getInsertAndDebitQuery(executor);
  const { rowCount } = await query.execute({ ...transaction, ...debit.values });
  // Wallet locks do not serialise two accounts that pay one bill. The unique index does.
  if (rowCount === 0) throw new RequestError('bill_pending', 'Another account is paying this bill');
  return { transaction, walletBalance: debit.newBalance };
}
