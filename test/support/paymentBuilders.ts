import type { PaymentOrder } from '@/services/payments/paymentOrder';
import type { Payee } from '@domain/contracts/payees';
import type { Biller } from '@domain/contracts/paymentCatalog';
import { convertTakaToPoisha, ZERO_POISHA } from '@domain/money';

const RECHARGE_TARGET = {
  kind: 'recharge',
  target: '+8801712345678',
  operatorOrBiller: 'grameenphone',
  operatorOrBillerName: { en: 'Grameenphone', bn: 'গ্রামীণফোন' },
} as const;

export const LAST_PAYMENT = {
  transactionId: 'transaction',
  amount: convertTakaToPoisha(200),
  at: '2026-08-03T04:00:00Z',
};

export function buildOrder(fields: Partial<PaymentOrder> = {}): PaymentOrder {
  return { ...RECHARGE_TARGET, amount: convertTakaToPoisha(100), fee: ZERO_POISHA, ...fields };
}

export function buildPayee(fields: Partial<Payee> = {}): Payee {
  return {
    ...RECHARGE_TARGET,
    id: 'payee',
    nickname: 'Amma',
    billCategory: null,
    lastPayment: null,
    paidThisMonth: false,
    hasPendingPayment: false,
    ...fields,
  };
}

export function buildBiller(fields: Partial<Biller> = {}): Biller {
  return {
    code: 'link3',
    name: 'Link3',
    localizedName: { en: 'Link3', bn: 'লিংক৩' },
    category: 'internet',
    minAmount: convertTakaToPoisha(10),
    maxAmount: convertTakaToPoisha(100_000),
    fee: ZERO_POISHA,
    active: true,
    fetchSupported: false,
    prepaid: false,
    monthRequired: false,
    accountLabel: { en: 'Customer ID', bn: 'গ্রাহক আইডি' },
    accountHint: { en: '6 digits', bn: '৬ অঙ্ক' },
    accountFormat: 'digits',
    accountPattern: '^\\d{6}$',
    ...fields,
  };
}
