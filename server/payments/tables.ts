import { BILL_CATEGORIES, type LocalizedText } from '@domain/contracts/paymentCatalog';
import {
  FAILURE_REASONS,
  type StatusChange,
  TRANSACTION_KINDS,
  TRANSACTION_STATUSES,
} from '@domain/contracts/transactions';
import { isNotNull, sql } from 'drizzle-orm';
import {
  check,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn, defineTakaColumn } from '../db/columns';
import { wallets } from '../wallet/tables';

const SUPPORT_REASONS = [
  'pending_too_long',
  'success_after_refund',
  'topup_mismatch',
  'topup_reversed',
  'wallet_closed',
] as const;

export const IS_CHARGED_BILL = sql`bill_number is not null and status in ('pending', 'success')`;

export const transactionKind = pgEnum('transaction_kind', TRANSACTION_KINDS);
export const transactionStatus = pgEnum('transaction_status', TRANSACTION_STATUSES);

export const transactions = pgTable(
  'transactions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => wallets.userId),
    idempotencyKey: text().notNull(),
    reference: text().notNull().unique(),
    kind: transactionKind().notNull(),
    target: text().notNull(),
    operatorOrBiller: text(),
    operatorOrBillerName: jsonb().$type<LocalizedText>(),
    amount: defineTakaColumn().notNull(),
    fee: defineTakaColumn()
      .notNull()
      .default(sql`0`),
    status: transactionStatus().notNull(),
    timeline: jsonb().$type<StatusChange[]>().notNull(),
    providerRef: text(),
    failureReason: text({ enum: FAILURE_REASONS }),

    billCategory: text({ enum: BILL_CATEGORIES }),
    billNumber: text(),
    billMonth: text(),
    billAccountName: text(),
    meterTokens: text().array().notNull().default([]),

    customerId: uuid(),
    serviceCharge: defineTakaColumn()
      .notNull()
      .default(sql`0`),

    checkoutSessionId: text(),
    checkoutUrl: text(),

    /** When the sweep next queries the provider. Null if it never will. */
    nextCheckAt: defineInstantColumn(),
    /** When a client last prompted a provider query. */
    refreshedAt: defineInstantColumn(),

    /** The reason of the latest support case. It is kept after support closes the case. */
    supportReason: text({ enum: SUPPORT_REASONS }),
    /** Set while the case is open. */
    sentToSupportAt: defineInstantColumn(),

    searchText: text().generatedAlwaysAs(
      sql`upper(regexp_replace(target || ' ' || reference || ' ' || coalesce(provider_ref, ''), '[^A-Za-z0-9 ]', '', 'g'))`
    ),
    createdAt: defineInstantColumn().notNull(),
    updatedAt: defineInstantColumn().notNull(),
  },
  // The trigram index for search needs extensions, so it is in `0001_triggers.sql`.
  (table) => [
    unique('transactions_idempotency_key').on(table.idempotencyKey, table.userId),
    uniqueIndex('transactions_bill_paid_once')
      .on(table.operatorOrBiller, table.target, table.billNumber)
      .where(IS_CHARGED_BILL),
    index('transactions_by_time').on(table.userId, table.createdAt, table.id),
    index('transactions_by_kind').on(table.userId, table.kind, table.createdAt, table.id),
    index('transactions_by_status').on(
      table.userId,
      table.status,
      table.createdAt,
      table.id,
      table.kind
    ),
    index('transactions_by_operator_or_biller').on(
      table.userId,
      table.operatorOrBiller,
      table.createdAt,
      table.id
    ),
    index('transactions_by_target').on(table.target, table.userId, table.createdAt),
    index('transactions_next_check').on(table.nextCheckAt).where(isNotNull(table.nextCheckAt)),
    index('transactions_with_support')
      .on(table.sentToSupportAt)
      .where(isNotNull(table.sentToSupportAt)),
    check('transactions_amounts', sql`${table.amount} > 0 and ${table.fee} >= 0`),
  ]
);

/** Keys that a client resolved before any payment used them. */
export const voidedIdempotencyKeys = pgTable(
  'voided_idempotency_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => wallets.userId),
    idempotencyKey: text().notNull(),
    voidedAt: defineInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.idempotencyKey] })]
);

export type TransactionRow = Omit<typeof transactions.$inferSelect, 'searchText'>;
export type SupportReason = (typeof SUPPORT_REASONS)[number];
