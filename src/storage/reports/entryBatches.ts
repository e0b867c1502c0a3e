import { and, eq, lte, type SQL, sql } from 'drizzle-orm';
import type { DateRange } from '@domain/dates';
import { getSignedAmount } from '@domain/ledger/balance';
import { addPoisha, type Poisha, ZERO_POISHA } from '@domain/money';
import type { StoredEntry } from '../ledger/entryQueries';
import type { LedgerExecutor } from '../ledger/executor';
import { entries } from '../ledger/tables';

/** Small enough to format between two frames. Each read lets the event loop run. */
export const ROWS_PER_BATCH = 250;

interface EntryBatchQuery {
  customerId: string;
  range?: DateRange;
  /** The balance before `range.from`. */
  openingBalance?: Poisha;
}

export interface EntryWithBalance extends Pick<StoredEntry, 'date' | 'type' | 'amount' | 'note'> {
  runningBalance: Poisha;
}

/** A customer's entries, oldest first. Each batch is reduced by `mapBatch` and then released. */
export async function mapEntryBatches<Result>(
  executor: LedgerExecutor,
  { customerId, range, openingBalance = ZERO_POISHA }: EntryBatchQuery,
  mapBatch: (batch: EntryWithBalance[], offset: number) => Result
): Promise<Result[]> {
  const { date, createdAt, id, type, amount, note } = entries;
  const results: Result[] = [];
  let runningBalance = openingBalance;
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
    const batch = rows.map((entry) => {
      runningBalance = addPoisha(runningBalance, getSignedAmount(entry));
      return { ...entry, runningBalance };
    });
    results.push(mapBatch(batch, results.length * ROWS_PER_BATCH));
    cursor = rows[ROWS_PER_BATCH - 1];
  }
  return results;
}
