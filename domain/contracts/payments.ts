import { z } from 'zod';
import { isWholeTaka, poishaSchema } from '../money';
import { MAX_SERVICE_CHARGE, RECHARGE_RANGE, TOPUP_RANGE } from '../payments/limits';
import { normalizeNumericInput } from '../text';
import { dateSchema, idSchema, mobileNumberSchema } from './common';
import { credentialSchema } from './credentials';
import { targetInputSchema } from './payees';
import { catalogCodeSchema } from './paymentCatalog';
import { transactionSchema } from './transactions';

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

/** Where the server redirects the browser after a checkout. */
export const CHECKOUT_RETURN_URL = 'doelkhata://checkout-return';

export const idempotencyKeySchema = z
  .string()
  .regex(/^[!-~]{1,128}$/, 'Expected 1 to 128 printable ASCII characters');

const billNumberSchema = targetInputSchema.overwrite(normalizeNumericInput);
const monthSchema = z
  .string()
  .overwrite(normalizeNumericInput)
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Expected a month as YYYY-MM');

const paymentRequestSchema = credentialSchema.safeExtend({
  /** The fee that the user confirmed. If the server's differs, the error is `fee_changed`. */
  expectedFee: poishaSchema.nonnegative().optional(),
  confirmDuplicate: z.boolean().optional(),
  /** Sells on credit to this ledger customer. */
  customerId: idSchema.nullish(),
  /** Added to the credit entry. Ignored without `customerId`. */
  serviceCharge: poishaSchema.nonnegative().max(MAX_SERVICE_CHARGE).optional(),
});

export const rechargeRequestSchema = paymentRequestSchema.safeExtend({
  phone: mobileNumberSchema,
  operator: catalogCodeSchema,
  amount: poishaSchema
    .min(RECHARGE_RANGE.minAmount)
    .max(RECHARGE_RANGE.maxAmount)
    .refine(isWholeTaka, 'Expected whole taka, a multiple of 100 poisha'),
});

export const billFetchRequestSchema = z.object({
  biller: catalogCodeSchema,
  account: targetInputSchema,
  month: monthSchema.nullish(),
});

export const billPaymentRequestSchema = paymentRequestSchema.safeExtend({
  ...billFetchRequestSchema.shape,
  amount: poishaSchema.positive(),
  billNumber: billNumberSchema.nullish(),
});

export const billSchema = z.object({
  number: billNumberSchema,
  /** The total to pay, `lateCharge` included. */
  amount: poishaSchema,
  lateCharge: poishaSchema.optional(),
  dueDate: dateSchema.optional(),
  month: monthSchema.optional(),
  /** The account holder's name. */
  name: z.string().optional(),
});

export const billFetchResponseSchema = z.object({ bill: billSchema });

export const paymentResponseSchema = z.object({
  transaction: transactionSchema,
  walletBalance: poishaSchema,
});

export const topupRequestSchema = z.object({
  amount: poishaSchema.min(TOPUP_RANGE.minAmount).max(TOPUP_RANGE.maxAmount),
});

export const topupResponseSchema = z.object({
  transaction: transactionSchema,
  checkoutUrl: z.string(),
});

export const resolveKeyRequestSchema = z.object({ idempotencyKey: idempotencyKeySchema });

export const resolveKeyResponseSchema = z.object({
  /** Null if no payment has the key. The key is then void, so a late request cannot use it. */
  transaction: transactionSchema.nullable(),
  walletBalance: poishaSchema,
});

export type PaymentRequest = z.output<typeof paymentRequestSchema>;
export type RechargeRequest = z.output<typeof rechargeRequestSchema>;
export type BillFetchRequest = z.output<typeof billFetchRequestSchema>;
export type BillPaymentRequest = z.output<typeof billPaymentRequestSchema>;
export type Bill = z.output<typeof billSchema>;
export type BillFetchResponse = z.output<typeof billFetchResponseSchema>;
export type PaymentResponse = z.output<typeof paymentResponseSchema>;
export type TopupRequest = z.output<typeof topupRequestSchema>;
export type TopupResponse = z.output<typeof topupResponseSchema>;
export type ResolveKeyResponse = z.output<typeof resolveKeyResponseSchema>;
