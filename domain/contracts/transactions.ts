import { z } from 'zod';
import { poishaSchema } from '../money';
import { idSchema, instantSchema } from './common';
import { BILL_CATEGORIES, localizedTextSchema } from './paymentCatalog';

export const TRANSACTION_KINDS = ['recharge', 'bill', 'topup'] as const;

/** `failed` means that the wallet never moved. A debited payment that fails is `refunded`. */
export const TRANSACTION_STATUSES = [
  'initiated',
  'pending',
  'success',
  'failed',
  'refunded',
] as const;

export const FAILURE_REASONS = [
  'declined',
  'invalid_target',
  'provider_unavailable',
  'not_received',
  'reversed',
  'cancelled',
  'expired',
  'failed_by_support',
] as const;

const statusChangeSchema = z.object({ status: z.enum(TRANSACTION_STATUSES), at: instantSchema });

export const transactionSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    kind: z.enum(TRANSACTION_KINDS),
    /** An E.164 number, a normalised bill identifier, or `wallet` for a top-up. */
    target: z.string(),
    operatorOrBiller: z.string().nullable(),
    /** The name at the time of payment. */
    operatorOrBillerName: localizedTextSchema.nullable(),
    amount: poishaSchema,
    fee: poishaSchema,
    status: z.enum(TRANSACTION_STATUSES),
    /** Oldest first. */
    timeline: z.array(statusChangeSchema),
    reference: z.string(),
    providerRef: z.string().nullable(),
    failureReason: z.enum(FAILURE_REASONS).nullable(),
    /** Set while support has an open case for this transaction. */
    sentToSupportAt: instantSchema.nullable(),
    billCategory: z.enum(BILL_CATEGORIES).nullable(),
    billNumber: z.string().nullable(),
    billMonth: z.string().nullable(),
    billAccountName: z.string().nullable(),
    meterTokens: z.array(z.string()),
    /** The ledger customer that a sale on credit was booked to. */
    customerId: idSchema.nullable(),
    /** The shop's own charge on a credit sale. It is added to the entry, not to the debit. */
    serviceCharge: poishaSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'Transaction' });

const linkedEntrySchema = z.object({
  id: idSchema,
  customerId: idSchema,
  customerName: z.string(),
  amount: poishaSchema,
});

export const transactionDetailSchema = z.object({
  transaction: transactionSchema,
  /** The credit sale's current entry. Null after a refund or after the user deletes it. */
  ledgerEntry: linkedEntrySchema.nullable(),
});

export type TransactionKind = (typeof TRANSACTION_KINDS)[number];
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];
export type FailureReason = (typeof FAILURE_REASONS)[number];
export type StatusChange = z.output<typeof statusChangeSchema>;
export type Transaction = z.output<typeof transactionSchema>;
export type TransactionDetail = z.output<typeof transactionDetailSchema>;
