import type { Transaction } from '../contracts/transactions';

export type PaymentTarget = Pick<Transaction, 'kind' | 'target' | 'operatorOrBiller'>;

/** A number is the same target on any operator. A bill identifier is unique only per biller. */
export function findByTarget<Item extends PaymentTarget>(
  items: readonly Item[],
  { kind, target, operatorOrBiller }: PaymentTarget
): Item | undefined {
  return items.find(
    (item) =>
      item.kind === kind &&
      item.target === target &&
      (kind === 'recharge' || item.operatorOrBiller === operatorOrBiller)
  );
}
