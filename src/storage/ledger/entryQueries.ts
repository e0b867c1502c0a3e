import { desc, eq, sql } from 'drizzle-orm';
import { getSignedAmount } from '@domain/ledger/balance';
import { type Poisha, subtractPoisha, ZERO_POISHA } from '@domain/money';
import type { LedgerExecutor } from './executor';
import { toPage } from './page';
import { customers, entries, signedAmount } from './tables';

export const NEWEST_ENTRY_FIRST = [desc(entries.date), desc(entries.createdAt), desc(entries.id)];

export type StoredEntry = typeof entries.$inferSelect;

export interface TimelineQuery {
  customerId: string;
  offset?: number;
  limit: number;
}

export async function findEntry(executor: LedgerExecutor, id: string) {
  const [entry] = await executor.select().from(entries).where(eq(entries.id, id));
  return entry ?? null;
}

export async function findEntryByTransaction(executor: LedgerExecutor, transactionId: string) {
  const [entry] = await executor
    .select()
    .from(entries)
    .where(eq(entries.transactionId, transactionId));
  return entry ?? null;
}

/** The customer's balance without its `offset` newest entries. */
function selectBalanceAtOffset(executor: LedgerExecutor, customerId: string, offset: number) {
  const newerEntries = executor
    .select({ amount: signedAmount.as('signed_amount') })
    .from(entries)
    .where(eq(entries.customerId, customerId))
    .orderBy(...NEWEST_ENTRY_FIRST)
    .limit(offset);
  const newerSum = sql`(select coalesce(sum(signed_amount), 0) from ${newerEntries})`;
  return executor
    .select({ balance: sql`${customers.balance} - ${newerSum}` })
    .from(customers)
    .where(eq(customers.id, customerId));
}

/** A customer's entries, newest first, each with the balance after it. */
export async function listTimeline(
  executor: LedgerExecutor,
  { customerId, offset = 0, limit }: TimelineQuery
) {
  const firstBalance = sql<Poisha | null>`${selectBalanceAtOffset(executor, customerId, offset)}`;
  const storedRows = await executor
    .select({ entry: entries, firstBalance })
    .from(entries)
    .where(eq(entries.customerId, customerId))
    .orderBy(...NEWEST_ENTRY_FIRST)
    .limit(limit + 1)
    .offset(offset);

  let balance = storedRows[0]?.firstBalance ?? ZERO_POISHA;
  const rows = storedRows.map(({ entry }) => {
    const runningBalance = balance;
    balance = subtractPoisha(balance, getSignedAmount(entry));
    return { ...entry, runningBalance };
  });
  return toPage(rows, offset, limit);
}
