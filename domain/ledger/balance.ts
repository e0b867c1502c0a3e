import type { EntryType } from '../contracts/ledger';
import { type Poisha, toPoisha } from '../money';

export type BalanceStatus = 'due' | 'advance' | 'settled';

/** What an entry adds to its customer's balance. */
export function getSignedAmount({ type, amount }: { type: EntryType; amount: Poisha }): Poisha {
  return type === 'credit' ? amount : toPoisha(-amount);
}

export function getBalanceStatus(balance: Poisha): BalanceStatus {
  if (balance === 0) return 'settled';
  return balance > 0 ? 'due' : 'advance';
}
