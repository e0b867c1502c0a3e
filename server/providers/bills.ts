import type { Bill } from '@domain/contracts/payments';
import type { Poisha } from '@domain/money';
import type { DeliveryProvider } from './delivery';

export interface BillQuery {
  /** A `code` of the `billers` table. */
  biller: string;
  account: string;
  /** `YYYY-MM`, for billers that ask for the month. */
  month: string | null;
}

export type BillFetchResult =
  | { status: 'due'; bill: Bill }
  | { status: 'already_paid' | 'no_bill' | 'unknown_account' | 'unavailable' };

export interface BillOrder extends BillQuery {
  reference: string;
  billNumber: string | null;
  amount: Poisha;
}

export interface BillProvider extends DeliveryProvider<BillOrder> {
  /** A thrown error or a timeout is treated as `unavailable`. */
  fetchBill(query: BillQuery, signal: AbortSignal): Promise<BillFetchResult>;
}
