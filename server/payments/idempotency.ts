import type { ResolveKeyResponse } from '@domain/contracts/payments';
import { and, eq, sql } from 'drizzle-orm';
import { assertPaymentsAllowed } from '../accounts/paymentBlock';
import { users } from '../accounts/tables';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import { getFirstRow } from '../db/rows';
import type { ServerDependencies } from '../dependencies';
import { RequestError } from '../http/errors';
import { lockWallet } from '../wallet/wallets';
import { serializeTransaction } from './serialization';
import { type TransactionRow, transactions, voidedIdempotencyKeys } from './tables';
import { getTransaction } from './transactionStore';

const IDENTITY_FIELDS = [
  'kind',
  'target',
  'amount',
  'operatorOrBiller',
  'billMonth',
  'billNumber',
  'customerId',
  'serviceCharge',
] as const;

/** What makes two requests the same payment. An omitted field is not compared. */
export type PaymentIdentity = Pick<TransactionRow, 'kind' | 'target' | 'amount'> &
  Partial<Pick<TransactionRow, (typeof IDENTITY_FIELDS)[number]>>;

/** Idempotency keys are scoped to an account. */
export type PaymentKey = Pick<TransactionRow, 'userId' | 'idempotencyKey'>;

const getKeyStateQuery = definePreparedQuery((executor) => {
  const matchKey = (table: typeof transactions | typeof voidedIdempotencyKeys) =>
    and(eq(table.userId, users.id), eq(table.idempotencyKey, sql.placeholder('idempotencyKey')));
  return executor
    .select({
      transactionId: transactions.id,
      voidedAt: voidedIdempotencyKeys.voidedAt,
      user: { status: users.status, paymentsHeldUntil: users.paymentsHeldUntil },
    })
    .from(users)
    .leftJoin(transactions, matchKey(transactions))
    .leftJoin(voidedIdempotencyKeys, matchKey(voidedIdempotencyKeys))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('get_idempotency_key_state');
});

async function getKeyState(executor: QueryExecutor, { userId, idempotencyKey }: PaymentKey) {
  const { transactionId: id, ...state } = getFirstRow(
    await getKeyStateQuery(executor).execute({ userId, idempotencyKey })
  );
  const transaction = id === null ? null : await getTransaction(executor, { id, userId });
  return { ...state, transaction };
}

/**
 * Returns the payment that already has this key, or null if a new one may be made. Throws if the
 * key is void or used by another payment, or if the account's payments are blocked.
 */
export async function checkPaymentKey(
  executor: QueryExecutor,
  key: PaymentKey,
  identity: PaymentIdentity,
  now: Date
): Promise<TransactionRow | null> {
  const { transaction, voidedAt, user } = await getKeyState(executor, key);
  if (voidedAt !== null) {
    throw new RequestError('idempotency_key_voided', 'This Idempotency-Key was voided');
  }
  if (transaction === null) {
    assertPaymentsAllowed(user, now);
    return null;
  }
  const differingField = IDENTITY_FIELDS.find(
    (field) => identity[field] !== undefined && identity[field] !== transaction[field]
  );
  if (differingField === undefined) return transaction;
  throw new RequestError(
    'idempotency_conflict',
    `This Idempotency-Key was used with a different ${differingField}`
  );
}

/** Returns the key's payment, or voids the key so that a request still in flight cannot use it. */
export function resolvePaymentKey(
  { database, clock }: ServerDependencies,
  key: PaymentKey
): Promise<ResolveKeyResponse> {
  return database.runTransaction(async (executor) => {
    const { balance: walletBalance } = await lockWallet(executor, key.userId);
    const { transaction } = await getKeyState(executor, key);
    if (transaction) return { transaction: serializeTransaction(transaction), walletBalance };

    await executor
      .insert(voidedIdempotencyKeys)
      .values({ ...key, voidedAt: clock.now() })
      .onConflictDoNothing();
    return { transaction: null, walletBalance };
  });
}
