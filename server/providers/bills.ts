import { billSchema } from '@domain/contracts/payments';
import type { Poisha } from '@domain/money';
import { z } from 'zod';
import type { DeliveryProvider } from './delivery';
import { defineOptionalField, providerTextSchema } from './resultFields';

export interface BillQuery {
  /** A `code` of the `billers` table. */
  biller: string;
  account: string;
  /** `YYYY-MM`, for billers that ask for the month. */
  month: string | null;
}

export const billFetchResultSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('due'),
    bill: z.object({
      number: billSchema.shape.number,
      /** The total to pay, `lateCharge` included. */
      amount: billSchema.shape.amount,
      lateCharge: defineOptionalField(billSchema.shape.lateCharge),
      dueDate: defineOptionalField(billSchema.shape.dueDate),
      month: defineOptionalField(billSchema.shape.month),
      name: defineOptionalField(providerTextSchema),
    }),
  }),
  z.object({ status: z.enum(['already_paid', 'no_bill', 'unknown_account', 'unavailable']) }),
]);

export type BillFetchResult = z.output<typeof billFetchResultSchema>;

export interface BillOrder extends BillQuery {
  reference: string;
  billNumber: string | null;
  amount: Poisha;
}

export interface BillProvider extends DeliveryProvider<BillOrder> {
  /** A thrown error or a timeout is treated as `unavailable`. */
  fetchBill(query: BillQuery, signal: AbortSignal): Promise<BillFetchResult>;
}
