import { eq, ne, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { QueryExecutor } from '../db/database';
import { walletJournal, wallets } from './tables';

/** Wallets whose balance differs from their journal's sum. One statement, so safe under load. */
export function findWalletMismatches(executor: QueryExecutor) {
  const journalSum = sql`coalesce(sum(${walletJournal.amount}), 0)`.mapWith(walletJournal.amount);
  return executor
    .select({ userId: wallets.userId, phone: users.phone, balance: wallets.balance, journalSum })
    .from(wallets)
    .innerJoin(users, eq(users.id, wallets.userId))
    .leftJoin(walletJournal, eq(walletJournal.userId, wallets.userId))
    .groupBy(wallets.userId, users.id)
    .having(ne(wallets.balance, journalSum));
}
