import type { CalendarDate } from '@domain/dates';
import { hasSameContent } from '@domain/ledger/conflicts';
import { isFutureDate, matchesSaleAmount } from '@domain/ledger/entryRules';
import { MAX_ENTRIES_PER_ACCOUNT } from '@domain/ledger/limits';
import { findCustomer, getTotals } from '@/storage/ledger/customerQueries';
import { findEntry, type StoredEntry } from '@/storage/ledger/entryQueries';
import type { LedgerExecutor } from '@/storage/ledger/executor';
import { LedgerError } from '@/storage/ledger/LedgerError';
import { isRecordDeleted } from '@/storage/ledger/recordWrites';
import { splitChangesByKind } from '@/store/ledgerQueueSlice';
import { buildEntryChange, type EntryInput } from './changeBuilders';
import type { LocalLedger } from './LocalLedger';
import { deriveReplacementId } from './replacementId';

/** A deletion is final, so Undo saves `replacement`: the same entry under a new id. */
export interface EntryDeletion {
  replacement: StoredEntry;
}

interface CommitOptions {
  /** The rejected change that the entry replaces. */
  resolvedId?: string;
  previousDate?: CalendarDate;
}

async function assertCanAddEntry(executor: LedgerExecutor, id: string): Promise<void> {
  if (await isRecordDeleted(executor, id)) throw new LedgerError('record_deleted');
  const { entryCount } = await getTotals(executor);
  if (entryCount >= MAX_ENTRIES_PER_ACCOUNT) throw new LedgerError('entry_limit');
}

async function assertCustomerExists(executor: LedgerExecutor, customerId: string): Promise<void> {
  if (await findCustomer(executor, customerId)) return;
  const isDeleted = await isRecordDeleted(executor, customerId);
  throw new LedgerError(isDeleted ? 'customer_deleted' : 'unknown_customer');
}

export function createEntryCommands(local: LocalLedger, createId: () => string) {
  async function commitEntry(
    executor: LedgerExecutor,
    input: EntryInput,
    { resolvedId = input.id, previousDate }: CommitOptions = {}
  ) {
    const nowMs = local.getServerTime();
    const stored = await findEntry(executor, input.id);
    const change = buildEntryChange(input, stored, nowMs);

    await assertCustomerExists(executor, input.customerId);
    if (!stored) await assertCanAddEntry(executor, input.id);
    // A slow clock must not block the edit or Undo of an entry that already had this date.
    if (input.date !== (stored?.date ?? previousDate) && isFutureDate(input.date, nowMs)) {
      throw new LedgerError('future_date');
    }
    if (stored?.transactionId && !matchesSaleAmount(input, stored.amount)) {
      throw new LedgerError('sale_amount_fixed');
    }

    const isUnchanged = stored !== null && hasSameContent(change.record, stored);
    await local.commitChanges(executor, isUnchanged ? [] : [change], [resolvedId]);
  }

  return {
    /** Adds or edits by `input.id`, so a repeated call saves once. */
    saveEntry: (input: EntryInput) =>
      local.database.runTask((executor) => commitEntry(executor, input)),

    deleteEntry: (id: string) =>
      local.database.runTask(async (executor): Promise<EntryDeletion> => {
        const stored = await findEntry(executor, id);
        if (!stored) throw new LedgerError('record_deleted');
        const change = buildEntryChange(
          { ...stored, deleted: true },
          stored,
          local.getServerTime()
        );
        await local.commitChanges(executor, [change]);
        return { replacement: { ...stored, id: deriveReplacementId(id) } };
      }),

    undoEntryDeletion: ({ replacement }: EntryDeletion) =>
      local.database.runTask((executor) =>
        commitEntry(executor, replacement, { previousDate: replacement.date })
      ),

    /** Saves a rejected entry again with `corrections`. A new `customerId` moves it. */
    resubmitRejectedEntry: (id: string, corrections: Partial<Omit<EntryInput, 'id'>>) =>
      local.database.runTask(async (executor) => {
        const rejectedEntries = splitChangesByKind(local.queue.getState().rejected).entries;
        const rejected = rejectedEntries.find((entry) => entry.id === id);
        if (!rejected) return;
        // A rejected edit of an entry that has not been downloaded yet would become a second entry.
        if (local.syncState.isRestoring) throw new LedgerError('restore_incomplete');
        // The server may hold the old id, and its link, under a customer that is deleted.
        const entryId = (await findEntry(executor, id)) ? id : createId();
        const input = { ...rejected, ...corrections, id: entryId, transactionId: null };
        await commitEntry(executor, input, { resolvedId: id });
      }),
  };
}
