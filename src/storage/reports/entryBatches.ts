import { and, eq, lte, type SQL, sql } from 'drizzle-orm';
import type { DateRange } from '@domain/dates';
import { getSignedAmount } from '@domain/ledger/balance';
import { addPoisha, type Poisha, ZERO_POISHA } from '@domain/money';
import type { StoredEntry } from '../ledger/entryQueries';
import type { LedgerExecutor } from '../ledger/executor';
import { entries } from '../ledger/tables';

/** Small enough to format between two frames. Each read lets the event loop run. */
export const ROWS_PER_BATCH = 500;

interface EntryBatchQuery {
  customerId: string;
  range?: DateRange;
  /** The balance before `range.from`. */
  openingBalance?: Poisha;
}

type DocumentEntry = Pick<StoredEntry, 'date' | 'type' | 'amount' | 'note'>;

export interface EntryWithBalance extends DocumentEntry {
  runningBalance: Poisha;
}

/** `rows` are one customer's, oldest first. */
export function addRunningBalances(
  rows: DocumentEntry[],
  openingBalance: Poisha
): EntryWithBalance[] {
  let runningBalance = openingBalance;
  return rows.map(({ date, type, amount, note }) => {
    runningBalance = addPoisha(runningBalance, getSignedAmount({ type, amount }));
    return { date, type, amount, note, runningBalance };
  });
}

/** A customer's entries, oldest first. Each batch is reduced by `mapBatch` and then released. */
export async function mapEntryBatches<Result>(
  executor: LedgerExecutor,
  { customerId, range, openingBalance = ZERO_POISHA }: EntryBatchQuery,
  mapBatch: (batch: EntryWithBalance[], offset: number) => Result
): Promise<Result[]> {
  const { date, createdAt, id, type, amount, note } = entries;
  const results: Result[] = [];
  let carriedBalance = openingBalance;
  let cursor: { date: string; createdAtMs: number; id: string } | undefined = {
    date: range?.from ?? '',
    createdAtMs: Number.MIN_SAFE_INTEGER,
    id: '',
  };

  while (cursor) {
    const isAfterCursor: SQL = sql`(${date}, ${createdAt}, ${id}) > (${cursor.date}, ${cursor.createdAtMs}, ${cursor.id})`;
    const rows = await executor
      .select({ date, createdAtMs: sql<number>`${createdAt}`, id, type, amount, note })
      .from(entries)
      .where(and(eq(entries.customerId, customerId), isAfterCursor, range && lte(date, range.to)))
      .orderBy(date, createdAt, id)
      .limit(ROWS_PER_BATCH);
    const batch = addRunningBalances(rows, carriedBalance);
    carriedBalance = batch.at(-1)?.runningBalance ?? carriedBalance;
    results.push(mapBatch(batch, results.length * ROWS_PER_BATCH));
    cursor = rows[ROWS_PER_BATCH - 1];
  }
  return results;
}
