import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { type Transaction, transactionSchema } from '@domain/contracts/transactions';

/** By default, a successful ৳100 recharge made at 00:30 on 1 March 2026 in Dhaka. */
export function buildTransaction(
  fields: Partial<z.input<typeof transactionSchema>> = {}
): Transaction {
  const createdAt = '2026-02-28T18:30:00.000Z';
  return transactionSchema.parse({
    id: randomUUID(),
    userId: randomUUID(),
    kind: 'recharge',
    target: '+8801712345678',
    operatorOrBiller: 'grameenphone',
    operatorOrBillerName: { en: 'Grameenphone', bn: 'গ্রামীণফোন' },
    amount: 100_00,
    fee: 0,
    status: 'success',
    timeline: ['initiated', 'pending', 'success'].map((status) => ({ status, at: createdAt })),
    reference: 'DK7M2X9Q4RTW',
    providerRef: null,
    failureReason: null,
    sentToSupportAt: null,
    billCategory: null,
    billNumber: null,
    billMonth: null,
    billAccountName: null,
    meterTokens: [],
    customerId: null,
    serviceCharge: 0,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  });
}
