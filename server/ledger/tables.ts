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
import { userIdColumn } from '../accounts/tables';
import { instantColumn, takaColumn } from '../db/columns';

/** Holds the most entries that an account can have, each of the maximum amount. */
const BALANCE_PRECISION = 16;

/** The value of the account's counter when the row last changed. */
const versionColumn = () => bigint({ mode: 'number' }).notNull();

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
  ownerId: userIdColumn().primaryKey(),
  epoch: text()
    .notNull()
    .default(sql`left(gen_random_uuid()::text, 8)`),
  version: versionColumn().default(0),
  customerCount: integer().notNull().default(0),
  entryCount: integer().notNull().default(0),
  erased: boolean().notNull().default(false),
});

const ownerIdColumn = () =>
  uuid()
    .notNull()
    .references(() => ledgerCounters.ownerId);

// Phones choose the ids, so every key includes the owner: two accounts can use the same id.
export const ledgerCustomers = pgTable(
  'ledger_customers',
  {
    ownerId: ownerIdColumn(),
    id: uuid().notNull(),
    name: text().notNull(),
    phone: text(),
    note: text(),
    promisedDate: date(),
    balance: takaColumn({ precision: BALANCE_PRECISION }).notNull(),
    entryCount: integer().notNull(),
    lastEntryAt: instantColumn(),
    deleted: boolean().notNull(),
    updatedAt: instantColumn().notNull(),
    version: versionColumn(),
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
    amount: takaColumn().notNull(),
    date: date().notNull(),
    note: text(),
    transactionId: uuid(),
    deleted: boolean().notNull(),
    createdAt: instantColumn().notNull(),
    updatedAt: instantColumn().notNull(),
    version: versionColumn(),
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
    ownerId: ownerIdColumn(),
    transactionId: uuid().notNull(),
    amount: takaColumn().notNull(),
    refunded: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.transactionId] })]
);

/** The `updatedAt` that replaced a future one, so that a resend gets the same value. */
export const ledgerTimestampCorrections = pgTable(
  'ledger_timestamp_corrections',
  {
    ownerId: ownerIdColumn(),
    recordId: uuid().notNull(),
    sentAt: instantColumn().notNull(),
    correctedAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.recordId, table.sentAt] })]
);

export type CounterRow = typeof ledgerCounters.$inferSelect;
export type CustomerRow = typeof ledgerCustomers.$inferSelect;
export type EntryRow = typeof ledgerEntries.$inferSelect;
