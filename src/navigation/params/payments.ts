import type { CreditSale } from '@/services/payments/paymentOrder';
import type { Poisha } from '@domain/money';

interface PaymentPrefill {
  amount?: Poisha;
  /** Suggested for a sale on credit, which stays off until the user turns it on. */
  customerId?: string;
  /** Turned on from the start. Only for the retry of a failed sale on credit. */
  creditSale?: CreditSale;
  /** Opens the confirm sheet at once if the form is complete. */
  openConfirm?: boolean;
}

export interface RechargePrefill extends PaymentPrefill {
  phone?: string;
  operator?: string;
}

export interface BillPrefill extends PaymentPrefill {
  biller: string;
  account?: string;
  month?: string;
}

interface ResultParams {
  transactionId: string;
  /** Lets the user return to a checkout that they closed without paying. */
  checkoutUrl?: string;
}

export type PaymentsStackParams = {
  AddMoney: { amount?: Poisha } | undefined;
  Recharge: RechargePrefill | undefined;
  BillPay: undefined;
  BillForm: BillPrefill;
  Result: ResultParams;
  SavedPayees: undefined;
};
