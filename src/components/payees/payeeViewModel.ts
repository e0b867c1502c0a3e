import type { Payee } from '@domain/contracts/payees';
import type { Transaction } from '@domain/contracts/transactions';
import { findByTarget } from '@domain/payments/paymentTarget';

export type SavedBillStatus = 'pending' | 'paid' | 'unpaid';

/** A prepaid meter has no monthly bill, so it is never `paid` or `unpaid`. */
export function getSavedBillStatus(payee: Payee, isPrepaid: boolean): SavedBillStatus | null {
  if (payee.hasPendingPayment) return 'pending';
  if (isPrepaid) return null;
  return payee.paidThisMonth ? 'paid' : 'unpaid';
}

/** Bills not yet paid this month come first. */
export function groupPayees(payees: readonly Payee[]) {
  return {
    numbers: payees.filter(({ kind }) => kind === 'recharge'),
    bills: payees
      .filter(({ kind }) => kind === 'bill')
      .sort((left, right) => Number(left.paidThisMonth) - Number(right.paidThisMonth)),
  };
}

/**
 * The latest successful recharge of each unsaved number or prepaid meter. A bill is paid once, and
 * a sale on credit is a customer's, so neither is offered. `transactions` are newest first.
 */
export function listRepeatablePayments(
  transactions: readonly Transaction[],
  payees: readonly Payee[]
): Transaction[] {
  return transactions
    .filter(({ status, customerId }) => status === 'success' && customerId === null)
    .filter(({ kind, meterTokens }) => kind === 'recharge' || meterTokens.length > 0)
    .filter((payment) => !findByTarget(payees, payment))
    .filter(
      (payment, _, payments) => payments.find(({ target }) => target === payment.target) === payment
    );
}
