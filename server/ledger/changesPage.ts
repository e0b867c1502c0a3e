import type { SyncResponse } from '@domain/contracts/ledger';
import { and, between, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import type { SyncCursor } from './cursor';
import { toEntryRecord, toSyncedCustomer } from './records';
import { type CounterRow, ledgerCustomers, ledgerEntries } from './tables';

/** No two rows share a version, so this also limits the rows in a page. */
const VERSIONS_PER_PAGE = 2000;

export interface SyncPage extends Omit<
  SyncResponse,
  'cursor' | 'predictedCursors' | 'serverTime' | 'rejected'
> {
  cursor: SyncCursor;
  predictedCursors?: SyncCursor[];
}

/** The records, deleted ones included, that changed in the next versions after `cursor`. */
export async function readChangesPage(
  executor: QueryExecutor,
  counter: CounterRow,
  cursor: SyncCursor
): Promise<SyncPage> {
  if (cursor.version === counter.version) {
    return { cursor, hasMore: false, customers: [], entries: [] };
  }

  const lastVersion = Math.min(cursor.version + VERSIONS_PER_PAGE, counter.version);
  const matchPage = (table: typeof ledgerCustomers | typeof ledgerEntries) =>
    and(
      eq(table.ownerId, counter.ownerId),
      between(table.version, cursor.version + 1, lastVersion)
    );
  const customers = await executor.select().from(ledgerCustomers).where(matchPage(ledgerCustomers));
  const entries = await executor.select().from(ledgerEntries).where(matchPage(ledgerEntries));

  return {
    cursor: { ...cursor, version: lastVersion },
    hasMore: lastVersion < counter.version,
    customers: customers.map(toSyncedCustomer),
    entries: entries.map(toEntryRecord),
  };
}
