import { z } from 'zod';
import { poishaSchema } from '../money';
import { createTextSchema, idSchema, instantSchema, nameSchema } from './common';
import { BILL_CATEGORIES, catalogCodeSchema, localizedTextSchema } from './paymentCatalog';

export const PAYEE_KINDS = ['recharge', 'bill'] as const;

export const MAX_TARGET_INPUT_LENGTH = 100;

/** A number or bill identifier as typed. The server normalises it. */
export const targetInputSchema = createTextSchema(MAX_TARGET_INPUT_LENGTH);

export const savePayeeRequestSchema = z.object({
  kind: z.enum(PAYEE_KINDS),
  target: targetInputSchema,
  operatorOrBiller: catalogCodeSchema,
  nickname: nameSchema,
});

const payeeSchema = z
  .object({
    id: idSchema,
    kind: z.enum(PAYEE_KINDS),
    nickname: z.string(),
    target: z.string(),
    /** For a number: the saved operator, or that of a successful recharge made since. */
    operatorOrBiller: z.string(),
    operatorOrBillerName: localizedTextSchema,
    billCategory: z.enum(BILL_CATEGORIES).nullable(),
    /** The latest successful payment. */
    lastPayment: z
      .object({ transactionId: idSchema, amount: poishaSchema, at: instantSchema })
      .nullable(),
    /** Whether `lastPayment` falls in the current month in Dhaka. */
    paidThisMonth: z.boolean(),
    hasPendingPayment: z.boolean(),
  })
  .meta({ id: 'Payee' });

export const payeeResponseSchema = z.object({ payee: payeeSchema });
export const payeeListSchema = z.object({ items: z.array(payeeSchema) });

export const recentNumberQuerySchema = z.object({ search: targetInputSchema.optional() });

/** A number's latest successful recharge. */
const recentNumberSchema = z.object({
  phone: z.string(),
  operator: z.string(),
  amount: poishaSchema,
  at: instantSchema,
});

export const recentNumberListSchema = z.object({ items: z.array(recentNumberSchema) });

export type PayeeKind = (typeof PAYEE_KINDS)[number];
export type SavePayeeRequest = z.output<typeof savePayeeRequestSchema>;
export type Payee = z.output<typeof payeeSchema>;
export type PayeeResponse = z.output<typeof payeeResponseSchema>;
export type PayeeList = z.output<typeof payeeListSchema>;
export type RecentNumber = z.output<typeof recentNumberSchema>;
export type RecentNumberList = z.output<typeof recentNumberListSchema>;
