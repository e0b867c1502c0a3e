import type { Poisha } from '@domain/money';

interface PaymentPrefill {
  amount?: Poisha;
  openConfirm?: boolean;
}

export type PaymentsStackParams = {
  AddMoney: { amount?: Poisha } | undefined;
  Recharge:
    (PaymentPrefill & { phone?: string; operator?: string; customerId?: string }) | undefined;
  BillPay: undefined;
  BillForm: PaymentPrefill & { biller: string; account?: string };
  Result: { transactionId: string };
  SavedPayees: undefined;
};
