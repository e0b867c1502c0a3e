import type { Transaction } from '@domain/contracts/transactions';
import { type Poisha, subtractPoisha, ZERO_POISHA } from '@domain/money';
import { CHARGED_STATUSES, getTotalCharge } from '@domain/payments/transactionRules';

/** Net of any refund, so that an account's transactions sum to its wallet balance. */
export function getWalletChange(transaction: Transaction): Poisha {
  const { kind, status, amount } = transaction;
  if (kind === 'topup') return status === 'success' ? amount : ZERO_POISHA;
  return CHARGED_STATUSES.includes(status)
    ? subtractPoisha(ZERO_POISHA, getTotalCharge(transaction))
    : ZERO_POISHA;
}
