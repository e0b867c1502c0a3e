import { sql } from 'drizzle-orm';
import { bigint, check, index, pgEnum, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { defineUserIdColumn } from '../accounts/tables';
import { defineInstantColumn, defineTakaColumn } from '../db/columns';

export const wallets = pgTable(
  'wallets',
  {
    userId: defineUserIdColumn().primaryKey(),
    /** The sum of the journal. Only the journal's insert trigger writes it. */
    balance: defineTakaColumn()
      .notNull()
      .default(sql`0`),
    /** Set when the account's deletion completes. */
    closedAt: defineInstantColumn(),
  },
  (table) => [check('wallets_balance_not_negative', sql`${table.balance} >= 0`)]
);

export const journalEntryType = pgEnum('journal_entry_type', [
  'topup',
  'debit',
  'refund',
  'payout',
]);

/** Append-only: a trigger rejects updates and deletions. */
export const walletJournal = pgTable(
  'wallet_journal',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => wallets.userId),
    /** Null only for a payout. */
    transactionId: uuid(),
    type: journalEntryType().notNull(),
    /** Negative for a debit or a payout. */
    amount: defineTakaColumn().notNull(),
    at: defineInstantColumn().notNull(),
  },
  (table) => [
    unique('wallet_journal_once_per_transaction').on(table.transactionId, table.type),
    index('wallet_journal_user').on(table.userId),
    check(
      'wallet_journal_sign',
      sql`case when ${table.type} in ('topup', 'refund') then ${table.amount} > 0 else ${table.amount} < 0 end`
    ),
    check(
      'wallet_journal_transaction_required',
      sql`(${table.type} = 'payout') = (${table.transactionId} is null)`
    ),
  ]
);
