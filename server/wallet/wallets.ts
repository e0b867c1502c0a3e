import { addPoisha, type Poisha, toPoisha } from '@domain/money';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type QueryExecutor } from '../db/database';
import { RequestError } from '../http/errors';
import { walletJournal, wallets } from './tables';

export type Wallet = typeof wallets.$inferSelect;

interface JournalEntry {
  type: (typeof walletJournal.$inferInsert)['type'];
  transactionId: string | null;
  /** Positive. `type` determines the direction. */
  amount: Poisha;
  at: Date;
}

const SIGN_BY_ENTRY_TYPE = { topup: 1, refund: 1, debit: -1, payout: -1 };

function selectWallet(executor: QueryExecutor) {
  return executor
    .select()
    .from(wallets)
    .where(eq(wallets.userId, sql.placeholder('userId')));
}

const getWalletQuery = definePreparedQuery((executor) =>
  selectWallet(executor).prepare('get_wallet')
);

const getLockQuery = definePreparedQuery((executor) =>
  selectWallet(executor).for('no key update').prepare('lock_wallet')
);

/** Takes the placeholder values that `createJournalEntry` returns. */
export function buildJournalInsert(executor: QueryExecutor) {
  return executor.insert(walletJournal).values({
    userId: sql.placeholder('userId'),
    transactionId: sql.placeholder('transactionId'),
    type: sql.placeholder('type'),
    amount: sql.placeholder('signedAmount'),
    at: sql.placeholder('at'),
  });
}

const getAppendQuery = definePreparedQuery((executor) =>
  buildJournalInsert(executor).prepare('append_journal_entry')
);

function requireWallet([wallet]: Wallet[], userId: string): Wallet {
  if (!wallet) throw new Error(`No wallet exists for userId ${userId}`);
  return wallet;
}

export async function createWallet(executor: QueryExecutor, userId: string): Promise<void> {
  await executor.insert(wallets).values({ userId });
}

export async function getWalletBalance(executor: QueryExecutor, userId: string): Promise<Poisha> {
  return requireWallet(await getWalletQuery(executor).execute({ userId }), userId).balance;
}

/**
 * Serialises an account's money changes until the transaction ends. It must be a statement of its
 * own: only later statements see what the previous holder of the lock committed.
 */
export async function lockWallet(executor: QueryExecutor, userId: string): Promise<Wallet> {
  const wallet = requireWallet(await getLockQuery(executor).execute({ userId }), userId);
  // A request that was authenticated just before the account's deletion must not write after it.
  if (wallet.closedAt !== null) throw new RequestError('unauthorized', 'The account was deleted');
  return wallet;
}

/** An entry's values and the balance after its insert. `lockedWallet` comes from `lockWallet`. */
export function createJournalEntry(lockedWallet: Wallet, { amount, ...entry }: JournalEntry) {
  const signedAmount = toPoisha(SIGN_BY_ENTRY_TYPE[entry.type] * amount);
  return {
    values: { ...entry, userId: lockedWallet.userId, signedAmount },
    newBalance: addPoisha(lockedWallet.balance, signedAmount),
  };
}

/** Returns the new balance. */
export async function appendJournalEntry(
  executor: QueryExecutor,
  lockedWallet: Wallet,
  entry: JournalEntry
): Promise<Poisha> {
  const { values, newBalance } = createJournalEntry(lockedWallet, entry);
  await getAppendQuery(executor).execute(values);
  return newBalance;
}
