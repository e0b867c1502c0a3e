import { type Poisha, subtractPoisha } from '@domain/money';
import { type AmountRange, isAmountInRange } from '@domain/payments/limits';
import { RequestError } from '../http/errors';
import type { DuplicatePayment } from './preconditions';

export function assertNoDuplicate(duplicate: DuplicatePayment | null): void {
  if (duplicate === null) return;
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
