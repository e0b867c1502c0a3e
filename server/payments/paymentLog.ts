import { idSchema } from '@domain/contracts/common';
import { TRANSACTION_KINDS } from '@domain/contracts/transactions';
import { poishaSchema } from '@domain/money';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { TransactionRow } from './tables';

/** Logs outlive an account, so this has no name, phone number or bill identifier. */
export const loggedPaymentSchema = z.object({
  id: idSchema,
  userId: idSchema,
  idempotencyKey: z.string(),
  reference: z.string(),
  kind: z.enum(TRANSACTION_KINDS),
  operatorOrBiller: z.string().nullable(),
  amount: poishaSchema,
  fee: poishaSchema,
  billMonth: z.string().nullable(),
  customerId: idSchema.nullable(),
  serviceCharge: poishaSchema,
  checkoutSessionId: z.string().nullable(),
  createdAt: z.coerce.date(),
});

export type LoggedPayment = z.output<typeof loggedPaymentSchema>;

/** After a database restore, this line is the only record of which account made a lost payment. */
export function logPayment(logger: Logger, transaction: TransactionRow): void {
  logger.info({ payment: loggedPaymentSchema.parse(transaction) }, 'Payment created');
}
