import type { CustomerRecord, EntryRecord } from '@domain/contracts/ledger';
import { MAX_CHANGES_PER_SYNC } from '@domain/ledger/limits';
import type { ServerDependencies } from '@server/dependencies';
import { applyChanges } from '@server/ledger/applyChanges';
import { parseChanges } from '@server/ledger/parseChanges';

export interface LedgerRecords {
  customers: CustomerRecord[];
  entries: EntryRecord[];
}

/** Stores `records` through the validation and the write path of a sync request. */
export async function uploadLedger(
  { database, clock }: ServerDependencies,
  userId: string,
  records: LedgerRecords
): Promise<void> {
  // In time order, as a shop writes them, so that one customer's rows are not adjacent on disk.
  const timeOrderedEntries = [...records.entries].sort((left, right) =>
    left.createdAt.localeCompare(right.createdAt)
  );
  const rowsByKind = { customers: records.customers, entries: timeOrderedEntries };

  for (const [kind, rows] of Object.entries(rowsByKind)) {
    for (let offset = 0; offset < rows.length; offset += MAX_CHANGES_PER_SYNC) {
      const batch = rows.slice(offset, offset + MAX_CHANGES_PER_SYNC);
      const { customers, entries } = parseChanges({ customers: [], entries: [], [kind]: batch });
      const changeSet = { customers: customers.changes, entries: entries.changes };
      const rejections = await database.runTransaction((executor) =>
        applyChanges(executor, { userId }, changeSet, clock.now())
      );
      const failures = [...customers.invalidIds, ...entries.invalidIds, ...rejections];
      if (failures.length > 0) throw new Error(`Rejected seed rows: ${JSON.stringify(failures)}`);
    }
  }
}
