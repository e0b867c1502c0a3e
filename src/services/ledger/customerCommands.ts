import { toDhakaDate } from '@domain/dates';
import { hasSameContent } from '@domain/ledger/conflicts';
import { MAX_CUSTOMERS_PER_ACCOUNT } from '@domain/ledger/limits';
import type { Poisha } from '@domain/money';
import { findCustomer, getTotals } from '@/storage/ledger/customerQueries';
import type { LedgerExecutor } from '@/storage/ledger/executor';
import { LedgerError } from '@/storage/ledger/LedgerError';
import { isRecordDeleted } from '@/storage/ledger/recordWrites';
import { getRecordIds, splitChangesByKind } from '@/store/ledgerQueueSlice';
import {
  buildCustomerChange,
  buildEntryChange,
  type CustomerInput,
  type EntryInput,
} from './changeBuilders';
import type { LocalLedger } from './LocalLedger';

export type OpeningBalance = Pick<EntryInput, 'type' | 'amount' | 'note'>;

async function assertCanAddCustomer(executor: LedgerExecutor, id: string): Promise<void> {
  if (await isRecordDeleted(executor, id)) throw new LedgerError('customer_deleted');
  const { customerCount } = await getTotals(executor);
  if (customerCount >= MAX_CUSTOMERS_PER_ACCOUNT) throw new LedgerError('customer_limit');
}

export function createCustomerCommands(local: LocalLedger, createId: () => string) {
  /** The opening balance, and the entries that were rejected only because the customer was. */
  function buildInitialEntries(customerId: string, openingBalance?: OpeningBalance | null) {
    const nowMs = local.getServerTime();
    const orphanedEntries = local.queue
      .getState()
      .rejected.filter(({ code }) => code === 'unknown_customer');
    const inputs: EntryInput[] = splitChangesByKind(orphanedEntries).entries.filter(
      (entry) => entry.customerId === customerId
    );
    if (openingBalance) {
      inputs.push({ ...openingBalance, id: createId(), customerId, date: toDhakaDate(nowMs) });
    }
    return inputs.map((input) => buildEntryChange(input, null, nowMs));
  }

  return {
    /** Adds or edits by `input.id`, so a repeated call saves once. An edit ignores the balance. */
    saveCustomer: (input: CustomerInput, openingBalance?: OpeningBalance | null) =>
      local.database.runTask(async (executor) => {
        const stored = await findCustomer(executor, input.id);
        const change = buildCustomerChange(input, stored, local.getServerTime());
        if (stored) {
          const changes = hasSameContent(change.record, stored) ? [] : [change];
          return local.commitChanges(executor, changes, [input.id]);
        }
        const wasRejected = getRecordIds(local.queue.getState().rejected).includes(input.id);
        // A rejected edit of a customer that has not been downloaded yet would get a balance of 0.
        if (wasRejected && !local.syncState.hasDownloadedCustomers) {
          throw new LedgerError('restore_incomplete');
        }
        await assertCanAddCustomer(executor, input.id);
        const entryChanges = buildInitialEntries(input.id, openingBalance);
        return local.commitChanges(executor, [change, ...entryChanges]);
      }),

    /** `seenBalance` is the balance that the confirmation showed. */
    deleteCustomer: (id: string, seenBalance: Poisha) =>
      local.database.runTask(async (executor) => {
        const stored = await findCustomer(executor, id);
        if (!stored) return;
        const deletion = { ...stored, deleted: true, seenBalance };
        const change = buildCustomerChange(deletion, stored, local.getServerTime());
        await local.commitChanges(executor, [change]);
      }),
  };
}
