import { addMilliseconds } from '@domain/duration';
import { type Poisha, poishaToDecimal, subtractPoisha } from '@domain/money';
import { type AmountRange, DUPLICATE_WINDOW_MS, isAmountInRange } from '@domain/payments/limits';
import { and, desc, eq, gt, ne, sql } from 'drizzle-orm';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import { RequestError } from '../http/errors';
import type { PaymentIdentity } from './idempotency';
import { transactions } from './tables';

const getDuplicateQuery = definePreparedQuery((executor) =>
  executor
    .select({ id: transactions.id, createdAt: transactions.createdAt })
    .from(transactions)
    .where(
      and(
        eq(transactions.userId, sql.placeholder('userId')),
        eq(transactions.target, sql.placeholder('target')),
        eq(transactions.amount, sql.placeholder('amount')),
        gt(transactions.createdAt, sql.placeholder('windowStart')),
        ne(transactions.status, 'refunded')
      )
    )
    .orderBy(desc(transactions.createdAt))
    .limit(1)
    .prepare('find_duplicate_payment')
);

/** Call it while holding the wallet's lock. */
export async function assertNotDuplicate(
  executor: QueryExecutor,
  userId: string,
  { target, amount }: PaymentIdentity,
  now: Date
): Promise<void> {
  const [duplicate] = await getDuplicateQuery(executor).execute({
    userId,
    target,
    amount: poishaToDecimal(amount),
    windowStart: addMilliseconds(now, -DUPLICATE_WINDOW_MS),
  });
  if (!duplicate) return;
  throw new RequestError(
    'duplicate_payment',
    'A recent payment has the same target and amount. Set confirmDuplicate to repeat it',
    { transactionId: duplicate.id, createdAt: duplicate.createdAt.toISOString() }
  );
}

export function assertAmountInRange(amount: Poisha, { minAmount, maxAmount }: AmountRange): void {
  if (isAmountInRange(amount, { minAmount, maxAmount })) return;
  throw new RequestError('amount_out_of_range', `amount: expected ${minAmount} to ${maxAmount}`, {
    minAmount,
    maxAmount,
  });
}

export function assertFeeUnchanged(fee: Poisha, expectedFee: Poisha = fee): void {
  if (fee === expectedFee) return;
  throw new RequestError('fee_changed', `The fee is ${fee}, not ${expectedFee}`, { fee });
}

export function assertSufficientBalance(walletBalance: Poisha, totalCharge: Poisha): void {
  if (totalCharge <= walletBalance) return;
  throw new RequestError('insufficient_balance', 'Amount plus fee exceeds the wallet balance', {
    walletBalance,
    shortfall: subtractPoisha(totalCharge, walletBalance),
  });
}
