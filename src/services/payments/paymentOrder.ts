import { sendBillPayment, sendRecharge } from '@/api/payments';
import type { Credential } from '@domain/contracts/credentials';
import type { PayeeKind } from '@domain/contracts/payees';
import type { LocalizedText } from '@domain/contracts/paymentCatalog';
import type { PaymentResponse } from '@domain/contracts/payments';
import type { Poisha } from '@domain/money';

export interface CreditSale {
  customerId: string;
  customerName: string;
  serviceCharge: Poisha;
}

/** A recharge or bill payment as the confirm sheet shows it. */
export interface PaymentOrder {
  kind: PayeeKind;
  target: string;
  /** The account holder, nickname or contact name. */
  recipientName?: string;
  operatorOrBiller: string;
  operatorOrBillerName: LocalizedText;
  amount: Poisha;
  fee: Poisha;
  billAccountLabel?: LocalizedText;
  billMonth?: string;
  billNumber?: string;
  creditSale?: CreditSale;
  confirmDuplicate?: boolean;
}

export function sendPaymentOrder(
  order: PaymentOrder,
  credential: Credential,
  idempotencyKey: string
): Promise<PaymentResponse> {
  const { target, operatorOrBiller, billMonth: month, billNumber } = order;
  const request = {
    ...credential,
    amount: order.amount,
    expectedFee: order.fee,
    confirmDuplicate: order.confirmDuplicate,
    customerId: order.creditSale?.customerId,
    serviceCharge: order.creditSale?.serviceCharge,
  };
  if (order.kind === 'recharge') {
    return sendRecharge({ ...request, phone: target, operator: operatorOrBiller }, idempotencyKey);
  }
  return sendBillPayment(
    { ...request, account: target, biller: operatorOrBiller, month, billNumber },
    idempotencyKey
  );
}
