import type { Transaction, TransactionStatus } from '../contracts/transactions';
import { addPoisha, type Poisha } from '../money';

export const UNSETTLED_STATUSES: readonly TransactionStatus[] = ['initiated', 'pending'];

/** A recharge or bill in one of these statuses is debited and not refunded. */
export const CHARGED_STATUSES: readonly TransactionStatus[] = ['pending', 'success'];

export function isUnsettled(status: TransactionStatus): boolean {
  return UNSETTLED_STATUSES.includes(status);
}

/** What the balance check, the debit and the refund cover. */
export function getTotalCharge({ amount, fee }: Pick<Transaction, 'amount' | 'fee'>): Poisha {
  return addPoisha(amount, fee);
}

/** What a sale on credit adds to the customer's balance. */
export function getCreditSaleAmount(
  payment: Pick<Transaction, 'amount' | 'fee' | 'serviceCharge'>
): Poisha {
  return addPoisha(getTotalCharge(payment), payment.serviceCharge);
}
