import { eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import {
  ledgerCounters,
  ledgerCreditSales,
  ledgerCustomers,
  ledgerEntries,
  ledgerTimestampCorrections,
} from './tables';

const TABLES_IN_DELETION_ORDER = [
  ledgerTimestampCorrections,
  ledgerCreditSales,
  ledgerEntries,
  ledgerCustomers,
];

/** After a database restore: makes every phone send its entire replica again. */
export async function startSyncEpoch(executor: QueryExecutor): Promise<void> {
  await executor.update(ledgerCounters).set({ epoch: sql`default` });
}

/** Removes an account's ledger and rejects later writes to it. Call it in a transaction. */
export async function eraseLedger(executor: QueryExecutor, ownerId: string): Promise<void> {
  const erasedCounter = { erased: true, customerCount: 0, entryCount: 0 };
  await executor
    .insert(ledgerCounters)
    .values({ ownerId, ...erasedCounter })
    .onConflictDoUpdate({ target: ledgerCounters.ownerId, set: erasedCounter });
  for (const table of TABLES_IN_DELETION_ORDER) {
    await executor.delete(table).where(eq(table.ownerId, ownerId));
  }
}
