import { sql } from 'drizzle-orm';
import { customType, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ENTRY_TYPES } from '@domain/contracts/ledger';
import type { Poisha } from '@domain/money';
import type { LedgerChange, RejectedChange } from '@/store/ledgerQueueSlice';

// The tables are created in migrations.ts, and their indexes and triggers in summaries.ts.

const definePoishaColumn = () => integer().$type<Poisha>().notNull();
const defineBooleanColumn = () => integer({ mode: 'boolean' }).notNull();

/** ISO 8601 in code, epoch milliseconds in SQLite. */
const defineInstantColumn = customType<{ data: string; driverData: number }>({
  dataType: () => 'integer',
  toDriver: Date.parse,
  fromDriver: (epochMs) => new Date(epochMs).toISOString(),
});

/** Holds no deleted customer. */
export const customers = sqliteTable('customers', {
  id: text().notNull(),
  name: text().notNull(),
  phone: text(),
  note: text(),
  promisedDate: text(),
  updatedAt: defineInstantColumn().notNull(),
  nameKey: text().notNull(),
  searchKey: text().notNull(),
  soundKeys: text().notNull(),
  looseSoundKeys: text().notNull(),
  serverBalance: definePoishaColumn(),
  balance: definePoishaColumn(),
  entryCount: integer().notNull(),
  lastEntryAt: defineInstantColumn(),
  lastPaymentDate: text(),
  oldestUnpaidDate: text(),
});

/** Holds no deleted entry, and no entry of a deleted customer. */
export const entries = sqliteTable('entries', {
  customerId: text().notNull(),
  date: text().notNull(),
  createdAt: defineInstantColumn().notNull(),
  id: text().notNull(),
  type: text({ enum: ENTRY_TYPES }).notNull(),
  amount: definePoishaColumn(),
  note: text(),
  transactionId: text(),
  updatedAt: defineInstantColumn().notNull(),
});

/** What an entry adds to its customer's balance. */
export const signedAmount = sql<Poisha>`iif(${entries.type} = 'credit', 1, -1) * ${entries.amount}`;

/** One row per date that has entries. */
export const dailyTotals = sqliteTable('daily_totals', {
  date: text().notNull(),
  credit: definePoishaColumn(),
  payment: definePoishaColumn(),
  entryCount: integer().notNull(),
});

/** Each due balance, split by the date of its credit. Payments clear the oldest credit first. */
export const unpaidCredits = sqliteTable('unpaid_credits', {
  customerId: text().notNull(),
  date: text().notNull(),
  amount: definePoishaColumn(),
});

/** Deletions, kept because they are final and because a restored server may need them again. */
export const tombstones = sqliteTable('tombstones', {
  id: text().notNull(),
  change: text({ mode: 'json' }).$type<LedgerChange>().notNull(),
});

export interface ResendPosition {
  sourceIndex: number;
  afterId: string;
}

/** Has exactly one row. */
export const syncState = sqliteTable('sync_state', {
  cursor: text(),
  isRestoring: defineBooleanColumn(),
  /** Until then the list and its totals are incomplete. */
  hasDownloadedCustomers: defineBooleanColumn(),
  restoredCount: integer().notNull(),
  totalCount: integer().notNull(),
  /** The server's clock minus the phone's. */
  clockOffsetMs: integer().notNull(),
  /** Set while the entire replica is being sent to the server. */
  resendPosition: text({ mode: 'json' }).$type<ResendPosition>(),
  hasUnconfirmedRows: defineBooleanColumn(),
  /** A backup of the queue's list, because no other table holds these records. */
  rejectedChanges: text({ mode: 'json' }).$type<RejectedChange[]>().notNull(),
  /** Identifies the last queued change that `serverBalance` includes. */
  lastAcknowledgedChangeKey: text(),
});

export const cachedValues = sqliteTable('cached_values', {
  key: text().notNull(),
  value: text().notNull(),
});
