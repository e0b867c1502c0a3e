import type { CreditSale } from '@/services/payments/paymentOrder';
import type { Payee } from '@domain/contracts/payees';
import type { Transaction } from '@domain/contracts/transactions';
import type { PaymentsStackParams } from './params/payments';

export type PaymentRoute =
  | { name: 'AddMoney'; params: PaymentsStackParams['AddMoney'] }
  | { name: 'Recharge'; params: PaymentsStackParams['Recharge'] }
  | { name: 'BillForm'; params: PaymentsStackParams['BillForm'] };

type RepeatedPayment = Pick<
  Transaction,
  'kind' | 'target' | 'operatorOrBiller' | 'amount' | 'status' | 'customerId' | 'billMonth'
>;

export function isPaymentFormRoute({ name }: { name: string }): boolean {
  return ['Recharge', 'BillPay', 'BillForm'].includes(name);
}

export function getRepeatRoute(payment: RepeatedPayment, creditSale?: CreditSale): PaymentRoute {
  const { kind, target, operatorOrBiller, amount, status, customerId, billMonth } = payment;
  if (kind === 'topup' || operatorOrBiller === null)
    return { name: 'AddMoney', params: { amount } };

  const hasSucceeded = status === 'success';
  const prefill = {
    amount,
    customerId: customerId ?? undefined,
    creditSale,
    // A failed payment may need correcting, and a new sale on credit must be chosen.
    openConfirm: hasSucceeded && customerId === null,
  };
  if (kind === 'bill') {
    const month = hasSucceeded ? undefined : (billMonth ?? undefined);
    return {
      name: 'BillForm',
      params: { ...prefill, biller: operatorOrBiller, account: target, month },
    };
  }
  // The number may have been ported since, so the form looks up its latest successful operator.
  const operator = hasSucceeded ? undefined : operatorOrBiller;
  return { name: 'Recharge', params: { ...prefill, phone: target, operator } };
}

export function getPayeeRoute(payee: Payee): PaymentRoute {
  const { kind, target, operatorOrBiller, lastPayment, hasPendingPayment } = payee;
  const prefill = {
    amount: lastPayment?.amount,
    openConfirm: lastPayment !== null && !hasPendingPayment,
  };
  return kind === 'bill'
    ? { name: 'BillForm', params: { ...prefill, biller: operatorOrBiller, account: target } }
    : { name: 'Recharge', params: { ...prefill, phone: target, operator: operatorOrBiller } };
}
