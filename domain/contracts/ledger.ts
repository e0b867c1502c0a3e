import { z } from 'zod';
import { MAX_ENTRY_AMOUNT, MIN_ENTRY_AMOUNT } from '../ledger/limits';
import { poishaSchema } from '../money';
import {
  contactPhoneSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
} from './common';

export const ENTRY_TYPES = ['credit', 'payment'] as const;

const REJECTION_CODES = [
  'invalid_record',
  'future_date',
  'unknown_customer',
  'customer_deleted',
  'customer_limit',
  'entry_limit',
  'sale_amount_fixed',
  'sale_refunded',
  'sale_already_booked',
] as const;

const blankTextSchema = z.string().trim().length(0);

export const customerChangeSchema = z.object({
  id: idSchema,
  name: nameSchema,
  phone: contactPhoneSchema.or(blankTextSchema).nullish(),
  note: noteSchema.nullish(),
  promisedDate: dateSchema.nullish().describe('If omitted, the stored date is kept.'),
  deleted: z.boolean(),
  seenBalance: poishaSchema.optional().describe('For a deletion, the balance that its user saw.'),
  updatedAt: instantSchema,
});

export const entryChangeSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  type: z.enum(ENTRY_TYPES),
  amount: poishaSchema.min(MIN_ENTRY_AMOUNT).max(MAX_ENTRY_AMOUNT),
  date: dateSchema,
  note: noteSchema.nullish(),
  transactionId: idSchema
    .nullish()
    .describe(
      'Links a new entry to a credit sale whose entry was deleted. An edit keeps its link.'
    ),
  deleted: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

// Stored records are already normalised, so their schemas check only the types.
const customerRecordSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  note: z.string().nullable(),
  promisedDate: z.string().nullable(),
  deleted: z.boolean(),
  updatedAt: z.string(),
});

const syncedCustomerSchema = customerRecordSchema
  .extend({ balance: poishaSchema, lastActivityAt: z.string() })
  .meta({ id: 'LedgerCustomer' });

const entryRecordSchema = z
  .object({
    id: z.string(),
    customerId: z.string(),
    type: z.enum(ENTRY_TYPES),
    amount: poishaSchema,
    date: z.string(),
    note: z.string().nullable(),
    transactionId: z.string().nullable(),
    deleted: z.boolean(),
    createdAt: z.string(),
    updatedAt: z.string(),
  })
  .meta({ id: 'LedgerEntry' });

/** An invalid row passes here and is rejected by itself, so that it does not fail the request. */
function createRowListSchema(rowSchema: z.ZodType) {
  return z.array(rowSchema.or(z.unknown())).default([]);
}

export const syncRequestSchema = z.object({
  cursor: z.string().max(400).nullable(),
  customers: createRowListSchema(customerChangeSchema),
  entries: createRowListSchema(entryChangeSchema),
  compact: z
    .boolean()
    .optional()
    .describe(
      "Returns a restore's entries in `packedEntries`, and omits entries stored exactly as sent."
    ),
  pushOnly: z.boolean().optional().describe('Applies the changes without advancing the cursor.'),
});

const rejectionSchema = z.object({ id: z.string(), code: z.enum(REJECTION_CODES) });

export const syncResponseSchema = z.object({
  cursor: z.string(),
  predictedCursors: z
    .array(z.string())
    .optional()
    .describe(
      'The `cursor` that each of the next restore pages is expected to return. A page requested early with one is valid only if its preceding page does return it.'
    ),
  hasMore: z.boolean(),
  serverTime: instantSchema,
  customers: z.array(syncedCustomerSchema),
  entries: z.array(entryRecordSchema),
  rejected: z.array(rejectionSchema),
  packedEntries: z
    .string()
    .optional()
    .describe(
      'JSON text: `{ [customerId]: [id, signedAmount, date, createdAtMs, ' +
        'updatedAtMs - createdAtMs, note, transactionId][] }`. A payment is negative.'
    ),
  restoreProgress: z
    .object({ restoredCount: z.int(), totalCount: z.int(), hasMoreCustomers: z.boolean() })
    .optional(),
  resendRequired: z
    .boolean()
    .optional()
    .describe('The server was restored from a backup: send every record again, then pull.'),
});

export type EntryType = (typeof ENTRY_TYPES)[number];
export type RejectionCode = (typeof REJECTION_CODES)[number];
export type Rejection = z.output<typeof rejectionSchema>;
export type CustomerChange = z.output<typeof customerChangeSchema>;
export type EntryChange = z.output<typeof entryChangeSchema>;
export type CustomerRecord = z.output<typeof customerRecordSchema>;
export type SyncedCustomer = z.output<typeof syncedCustomerSchema>;
export type EntryRecord = z.output<typeof entryRecordSchema>;
export type SyncRequest = z.output<typeof syncRequestSchema>;
export type SyncResponse = z.output<typeof syncResponseSchema>;
