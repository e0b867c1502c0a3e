import type { ResolveKeyResponse } from '@domain/contracts/payments';
import { and, eq } from 'drizzle-orm';
import type { ServerDependencies } from '../dependencies';
import { RequestError } from '../http/errors';
import { lockWallet } from '../wallet/wallets';
import { serializeTransaction } from './serialization';
import { type TransactionRow, transactions, voidedIdempotencyKeys } from './tables';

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

export function assertSameIdentity(transaction: TransactionRow, identity: PaymentIdentity): void {
  const differingField = IDENTITY_FIELDS.find(
    (field) => identity[field] !== undefined && identity[field] !== transaction[field]
  );
  if (differingField === undefined) return;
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
    const [transaction] = await executor
      .select()
      .from(transactions)
      .where(
        and(
          eq(transactions.userId, key.userId),
          eq(transactions.idempotencyKey, key.idempotencyKey)
        )
      );
    if (transaction) return { transaction: serializeTransaction(transaction), walletBalance };

    await executor
      .insert(voidedIdempotencyKeys)
      .values({ ...key, voidedAt: clock.now() })
      .onConflictDoNothing();
    return { transaction: null, walletBalance };
  });
}
