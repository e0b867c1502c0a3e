import type { Poisha } from '@domain/money';
import {
  type CustomerPageQuery,
  type DuplicateQuery,
  findCustomer,
  findCustomerByPhone,
  findLikelyDuplicates,
  getTotals,
  listCustomers,
  type StoredCustomer,
} from '@/storage/ledger/customerQueries';
import {
  findEntry,
  findEntryByTransaction,
  listTimeline,
  type StoredEntry,
  type TimelineQuery,
} from '@/storage/ledger/entryQueries';
import type { DatabaseTask } from '@/storage/ledger/LedgerDatabase';
import type { Page } from '@/storage/ledger/page';
import { getRecordIds, splitChangesByKind } from '@/store/ledgerQueueSlice';
import type { LocalLedger } from './LocalLedger';

export interface CustomerListItem extends StoredCustomer {
  /** A change to the customer, or to one of its entries, is pending. */
  isUnsynced: boolean;
}

export interface TimelineEntry extends StoredEntry {
  /** The balance after this entry. Null while the ledger is being restored. */
  runningBalance: Poisha | null;
  isUnsynced: boolean;
}

export function createLedgerReads(local: LocalLedger) {
  const runQuery = <Result>(query: DatabaseTask<Result>) => local.database.runTask(query);

  function getUnsyncedIds(): Set<string> {
    const { pending } = local.queue.getState();
    const customerIds = splitChangesByKind(pending).entries.map(({ customerId }) => customerId);
    return new Set([...getRecordIds(pending), ...customerIds]);
  }

  return {
    /** Runs read-only queries on one consistent state. `query` must not call the ledger itself. */
    runQuery,
    getTotals: () =>
      runQuery(async (executor) => ({
        ...(await getTotals(executor)),
        // Read with the totals: the status changes earlier, and would present stale zeros as final.
        hasDownloadedCustomers: local.syncState.hasDownloadedCustomers,
      })),
    findCustomer: (id: string) => runQuery((executor) => findCustomer(executor, id)),
    findCustomerByPhone: (phone: string) =>
      runQuery((executor) => findCustomerByPhone(executor, phone)),
    findLikelyDuplicates: (query: DuplicateQuery) =>
      runQuery((executor) => findLikelyDuplicates(executor, query)),
    findEntry: (id: string) => runQuery((executor) => findEntry(executor, id)),
    findEntryByTransaction: (transactionId: string) =>
      runQuery((executor) => findEntryByTransaction(executor, transactionId)),

    listCustomers: (query: CustomerPageQuery) =>
      runQuery(async (executor): Promise<Page<CustomerListItem>> => {
        const page = await listCustomers(executor, query);
        const unsyncedIds = getUnsyncedIds();
        const items = page.items.map((item) => ({ ...item, isUnsynced: unsyncedIds.has(item.id) }));
        return { ...page, items };
      }),

    listTimeline: (query: TimelineQuery) =>
      runQuery(async (executor): Promise<Page<TimelineEntry>> => {
        const page = await listTimeline(executor, query);
        const unsyncedIds = getUnsyncedIds();
        const items = page.items.map((item) => ({
          ...item,
          runningBalance: local.syncState.isRestoring ? null : item.runningBalance,
          isUnsynced: unsyncedIds.has(item.id),
        }));
        return { ...page, items };
      }),
  };
}
