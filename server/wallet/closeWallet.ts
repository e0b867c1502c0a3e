import { type Poisha, formatDecimalTaka } from '@domain/money';
import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { RequestError } from '../http/errors';
import { wallets } from './tables';
import { appendJournalEntry, type Wallet } from './wallets';

/** Records that support paid out the full balance. `paidOutAmount` must equal it. */
export async function closeWallet(
  executor: QueryExecutor,
  lockedWallet: Wallet,
  paidOutAmount: Poisha,
  now: Date
): Promise<void> {
  const { userId, balance } = lockedWallet;
  if (paidOutAmount !== balance) {
    throw new RequestError(
      'invalid_request',
      `The wallet balance is ${formatDecimalTaka(balance)}, but the amount paid out is ${formatDecimalTaka(paidOutAmount)}`
    );
  }
  if (balance > 0) {
    await appendJournalEntry(executor, lockedWallet, {
      type: 'payout',
      transactionId: null,
      amount: balance,
      at: now,
    });
  }
  await executor.update(wallets).set({ closedAt: now }).where(eq(wallets.userId, userId));
}
