import { ENTRY_TYPES } from '@domain/contracts/ledger';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  type ExtraConfigColumn,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineUserIdColumn } from '../accounts/tables';
import { defineInstantColumn, defineTakaColumn } from '../db/columns';

/** Holds the most entries that an account can have, each of the maximum amount. */
const BALANCE_PRECISION = 16;

/** The value of the account's counter when the row last changed. */
const defineVersionColumn = () => bigint({ mode: 'number' }).notNull();

/**
 * The condition holds for every row. It keeps the planner from using this index for a look-up by
 * id, which scans the entire account, while its statistics say that the account is empty.
 */
function defineVersionIndex(name: string, table: Record<'ownerId' | 'version', ExtraConfigColumn>) {
  return index(name)
    .on(table.ownerId, table.version)
    .where(sql`${table.version} > 0`);
}

/** Every ledger write locks this row, so versions become visible in increasing order. */
export const ledgerCounters = pgTable('ledger_counters', {
  ownerId: defineUserIdColumn().primaryKey(),
  epoch: text()
    .notNull()
    .default(sql`left(gen_random_uuid()::text, 8)`),
  version: defineVersionColumn().default(0),
  customerCount: integer().notNull().default(0),
  entryCount: integer().notNull().default(0),
  erased: boolean().notNull().default(false),
});

const defineOwnerIdColumn = () =>
  uuid()
    .notNull()
    .references(() => ledgerCounters.ownerId);

// Phones choose the ids, so every key includes the owner: two accounts can use the same id.
export const ledgerCustomers = pgTable(
  'ledger_customers',
  {
    ownerId: defineOwnerIdColumn(),
    id: uuid().notNull(),
    name: text().notNull(),
    phone: text(),
    note: text(),
    promisedDate: date(),
    balance: defineTakaColumn({ precision: BALANCE_PRECISION }).notNull(),
    entryCount: integer().notNull(),
    lastEntryAt: defineInstantColumn(),
    deleted: boolean().notNull(),
    updatedAt: defineInstantColumn().notNull(),
    version: defineVersionColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    defineVersionIndex('ledger_customers_version_index', table),
  ]
);

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    ownerId: uuid().notNull(),
    id: uuid().notNull(),
    customerId: uuid().notNull(),
    type: text({ enum: ENTRY_TYPES }).notNull(),
    amount: defineTakaColumn().notNull(),
    date: date().notNull(),
    note: text(),
    transactionId: uuid(),
    deleted: boolean().notNull(),
    createdAt: defineInstantColumn().notNull(),
    updatedAt: defineInstantColumn().notNull(),
    version: defineVersionColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    foreignKey({
      name: 'ledger_entries_customer_fk',
      columns: [table.ownerId, table.customerId],
      foreignColumns: [ledgerCustomers.ownerId, ledgerCustomers.id],
    }),
    check('ledger_entries_amount_check', sql`${table.amount} > 0`),
    defineVersionIndex('ledger_entries_version_index', table),
    index('ledger_entries_timeline_index')
      .on(table.ownerId, table.customerId, table.date, table.createdAt, table.id)
      .where(sql`not ${table.deleted}`),
    uniqueIndex('ledger_entries_transaction_index')
      .on(table.transactionId, table.ownerId)
      .where(sql`${table.transactionId} is not null and not ${table.deleted}`),
  ]
);

/** A payment that was sold on credit. It outlives its entry, which Undo can create again. */
export const ledgerCreditSales = pgTable(
  'ledger_credit_sales',
  {
    ownerId: defineOwnerIdColumn(),
    transactionId: uuid().notNull(),
    amount: defineTakaColumn().notNull(),
    refunded: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.transactionId] })]
);

/** The `updatedAt` that replaced a future one, so that a resend gets the same value. */
export const ledgerTimestampCorrections = pgTable(
  'ledger_timestamp_corrections',
  {
    ownerId: defineOwnerIdColumn(),
    recordId: uuid().notNull(),
    sentAt: defineInstantColumn().notNull(),
    correctedAt: defineInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.recordId, table.sentAt] })]
);

export type CounterRow = typeof ledgerCounters.$inferSelect;
export type CustomerRow = typeof ledgerCustomers.$inferSelect;
export type EntryRow = typeof ledgerEntries.$inferSelect;
