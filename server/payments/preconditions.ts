import { addMilliseconds } from '@domain/duration';
import { formatDecimalTaka } from '@domain/money';
import { DUPLICATE_WINDOW_MS } from '@domain/payments/limits';
import { and, desc, eq, gt, ne, sql } from 'drizzle-orm';
import { assertPaymentsAllowed } from '../accounts/paymentBlock';
import { users } from '../accounts/tables';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import { getFirstRow } from '../db/rows';
import { RequestError } from '../http/errors';
import { assertSameIdentity, type PaymentIdentity, type PaymentKey } from './idempotency';
import { type TransactionRow, transactions, voidedIdempotencyKeys } from './tables';
import { getTransaction } from './transactionStore';

export type DuplicatePayment = Pick<TransactionRow, 'id' | 'createdAt'>;

interface EarlierPayments {
  /** The payment that already has the request's idempotency key. */
  replayed: TransactionRow | null;
  /** The latest payment with the same target and amount within `DUPLICATE_WINDOW_MS`. */
  duplicate: DuplicatePayment | null;
}

const getPreconditionsQuery = definePreparedQuery((executor) => {
  const userId = sql.placeholder('userId');
  const matchKey = (table: typeof transactions | typeof voidedIdempotencyKeys) =>
    and(eq(table.userId, users.id), eq(table.idempotencyKey, sql.placeholder('idempotencyKey')));
  const duplicate = executor
    .select({ id: transactions.id, createdAt: transactions.createdAt })
    .from(transactions)
    .where(
      and(
        eq(transactions.userId, userId),
        eq(transactions.target, sql.placeholder('target')),
        eq(transactions.amount, sql.placeholder('amount')),
        gt(transactions.createdAt, sql.placeholder('windowStart')),
        ne(transactions.status, 'refunded')
      )
    )
    .orderBy(desc(transactions.createdAt))
    .limit(1)
    .as('duplicate');
  return executor
    .select({
      user: { status: users.status, paymentsHeldUntil: users.paymentsHeldUntil },
      replayedId: transactions.id,
      voidedAt: voidedIdempotencyKeys.voidedAt,
      duplicate: { id: duplicate.id, createdAt: duplicate.createdAt },
    })
    .from(users)
    .leftJoin(transactions, matchKey(transactions))
    .leftJoin(voidedIdempotencyKeys, matchKey(voidedIdempotencyKeys))
    .leftJoin(duplicate, sql`true`)
    .where(eq(users.id, userId))
    .prepare('get_payment_preconditions');
});

/**
 * Throws if `key` is void or belongs to another payment, or if the payment is new and the account's
 * payments are blocked. The result stays valid only while the caller holds the wallet's lock.
 */
export async function checkPreconditions(
  executor: QueryExecutor,
  { userId, idempotencyKey }: PaymentKey,
  identity: PaymentIdentity,
  now: Date
): Promise<EarlierPayments> {
  const rows = await getPreconditionsQuery(executor).execute({
    userId,
    idempotencyKey,
    target: identity.target,
    amount: formatDecimalTaka(identity.amount),
    windowStart: addMilliseconds(now, -DUPLICATE_WINDOW_MS),
  });
  const { user, replayedId, voidedAt, duplicate } = getFirstRow(rows);
  if (voidedAt !== null) {
    throw new RequestError('idempotency_key_voided', 'This Idempotency-Key was voided');
  }
  if (replayedId === null) {
    assertPaymentsAllowed(user, now);
    return { replayed: null, duplicate };
  }
  const replayed = await getTransaction(executor, { id: replayedId, userId });
  assertSameIdentity(replayed, identity);
  return { replayed, duplicate: null };
}
