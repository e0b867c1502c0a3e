import type { Payee } from '@domain/contracts/payees';
import type { Transaction } from '@domain/contracts/transactions';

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

/** A number is the same payee on any operator. A bill identifier is unique only per biller. */
export function findPayee(
  payees: readonly Payee[],
  { kind, target, operatorOrBiller }: Pick<Transaction, 'kind' | 'target' | 'operatorOrBiller'>
): Payee | undefined {
  return payees.find(
    (payee) =>
      payee.kind === kind &&
      payee.target === target &&
      (kind === 'recharge' || payee.operatorOrBiller === operatorOrBiller)
  );
}
