import type { Poisha } from '@domain/money';
import { UNSETTLED_STATUSES } from '@domain/payments/transactionRules';
import { and, eq, inArray, isNotNull, or, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { RequestError } from '../http/errors';
import { payees } from '../payees/tables';
import { closeWallet } from '../wallet/closeWallet';
import { lockWallet } from '../wallet/wallets';
import { transactions, voidedIdempotencyKeys } from './tables';

async function assertNoOpenPayments(executor: QueryExecutor, userId: string): Promise<void> {
  const isOpen = or(
    inArray(transactions.status, UNSETTLED_STATUSES),
    isNotNull(transactions.sentToSupportAt)
  );
  const openPayments = await executor
    .select({ reference: transactions.reference })
    .from(transactions)
    .where(and(eq(transactions.userId, userId), isOpen));
  if (openPayments.length === 0) return;

  const references = openPayments.map(({ reference }) => reference).join(', ');
  throw new RequestError('invalid_request', `Settle these pending payments first: ${references}`);
}

async function erasePersonalData(executor: QueryExecutor, userId: string): Promise<void> {
  await executor
    .update(transactions)
    .set({
      target: '',
      billNumber: null,
      billAccountName: null,
      meterTokens: [],
      customerId: null,
      // A client or a provider chose these, so they could contain a number.
      idempotencyKey: sql`${transactions.id}`,
      providerRef: null,
      checkoutUrl: null,
    })
    .where(eq(transactions.userId, userId));
  await executor.delete(voidedIdempotencyKeys).where(eq(voidedIdempotencyKeys.userId, userId));
  await executor.delete(payees).where(eq(payees.userId, userId));
}

/** The payment side of an account's deletion. Amounts, dates and our references are kept. */
export async function closePaymentAccount(
  executor: QueryExecutor,
  userId: string,
  paidOutAmount: Poisha,
  now: Date
): Promise<void> {
  const wallet = await lockWallet(executor, userId);
  await assertNoOpenPayments(executor, userId);
  await closeWallet(executor, wallet, paidOutAmount, now);
  await erasePersonalData(executor, userId);
}
