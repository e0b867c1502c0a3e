import { z } from 'zod';
import { poishaSchema } from '../money';
import { ACTIVITY_EVENT_TYPES } from './accounts';
import { dateSchema, idSchema, instantSchema } from './common';
import { PAYEE_KINDS, targetInputSchema } from './payees';
import { catalogCodeSchema, localizedTextSchema } from './paymentCatalog';
import { TRANSACTION_KINDS, TRANSACTION_STATUSES, transactionSchema } from './transactions';

export const HISTORY_TYPES = [...TRANSACTION_KINDS, 'event'] as const;
const MAX_HISTORY_PAGE_SIZE = 1000;
const DEFAULT_HISTORY_PAGE_SIZE = 30;

/** A query parameter with one value or several separated by commas. */
function createListSchema<const Value extends string>(values: readonly Value[]) {
  return z
    .string()
    .transform((text) => [...new Set(text.split(','))])
    .pipe(z.array(z.enum(values)));
}

/** Account events have no status, operator or number, so those filters exclude them. */
export const historyFilterSchema = z.object({
  type: createListSchema(HISTORY_TYPES).optional(),
  status: createListSchema(TRANSACTION_STATUSES).optional(),
  operatorOrBiller: catalogCodeSchema.optional(),
  /** Dhaka dates, both inclusive. */
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  /** Part of a number, a bill identifier or either reference. */
  search: targetInputSchema.optional(),
});

export const historyQuerySchema = historyFilterSchema.extend({
  cursor: z.string().optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_HISTORY_PAGE_SIZE)
    .default(DEFAULT_HISTORY_PAGE_SIZE),
});

const activityEventSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(ACTIVITY_EVENT_TYPES),
  deviceId: idSchema.nullable(),
  deviceLabel: z.string().nullable(),
  at: instantSchema,
});

const historyItemSchema = z.discriminatedUnion('itemType', [
  z.object({
    itemType: z.literal('transaction'),
    id: idSchema,
    at: instantSchema,
    transaction: transactionSchema,
  }),
  z.object({
    itemType: z.literal('event'),
    id: idSchema,
    at: instantSchema,
    event: activityEventSchema,
  }),
]);

export const historyPageSchema = z.object({
  items: z.array(historyItemSchema),
  nextCursor: z.string().nullable(),
});

export const transactionPageSchema = z.object({
  items: z.array(transactionSchema),
  nextCursor: z.string().nullable(),
});

export const historyTotalsSchema = z.object({
  transactionCount: z.int(),
  /** Successful and pending recharges and bills, with their fees. */
  spent: poishaSchema,
  /** Successful top-ups. */
  added: poishaSchema,
  refunded: poishaSchema,
});

export const spendingQuerySchema = z.object({ from: dateSchema, to: dateSchema });

const spendingSchema = z.object({ count: z.int(), amount: poishaSchema });
const namedSpendingSchema = spendingSchema.extend({ code: z.string(), name: localizedTextSchema });

/** Successful and pending recharges and bills, with their fees. Empty groups are omitted. */
export const spendingReportSchema = z.object({
  total: spendingSchema,
  /** These three are sorted by amount, largest first. */
  byKind: z.array(spendingSchema.extend({ kind: z.enum(PAYEE_KINDS) })),
  byOperator: z.array(namedSpendingSchema),
  byBiller: z.array(namedSpendingSchema),
  /** Oldest first. `month` is `YYYY-MM`. */
  byMonth: z.array(spendingSchema.extend({ month: z.string() })),
});

export type HistoryType = (typeof HISTORY_TYPES)[number];
export type HistoryFilter = z.output<typeof historyFilterSchema>;
export type ActivityEvent = z.output<typeof activityEventSchema>;
export type HistoryItem = z.output<typeof historyItemSchema>;
export type HistoryPage = z.output<typeof historyPageSchema>;
export type TransactionPage = z.output<typeof transactionPageSchema>;
export type HistoryTotals = z.output<typeof historyTotalsSchema>;
export type Spending = z.output<typeof spendingSchema>;
export type SpendingReport = z.output<typeof spendingReportSchema>;
