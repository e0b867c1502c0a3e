import type { CustomerRecord, EntryRecord } from '@domain/contracts/ledger';
import { getSignedAmount } from '@domain/ledger/balance';
import { addPoisha, subtractPoisha, ZERO_POISHA } from '@domain/money';
import { and, eq, max, not, sql } from 'drizzle-orm';
import { publishChange } from '../changes/publishChange';
import type { QueryExecutor } from '../db/database';
import { lockCounter } from './counters';
import { findCustomerRows, findEntryRows, findLinkedEntryRows, matchAnyId } from './records';
import {
  type CounterRow,
  type CustomerRow,
  type EntryRow,
  ledgerCounters,
  ledgerCustomers,
  ledgerEntries,
} from './tables';
import { upsertRows } from './upsertRows';

interface RecordSelection {
  customerIds?: string[];
  entryIds?: string[];
  transactionIds?: string[];
}

/**
 * The unit of work for every ledger write. It holds the account's lock, keeps balances, counts and
 * versions consistent in memory, and stores all modified rows in `save`.
 */
export class LedgerWriter {
  private readonly savedVersion: number;
  private readonly customers: Map<string, CustomerRow>;
  private readonly entries: Map<string, EntryRow>;
  /** Customers that lost their latest entry, so `lastEntryAt` must be queried. */
  private readonly staleActivityIds: string[] = [];

  private constructor(
    private readonly executor: QueryExecutor,
    readonly counter: CounterRow,
    customerRows: CustomerRow[],
    entryRows: EntryRow[]
  ) {
    this.savedVersion = counter.version;
    this.customers = new Map(customerRows.map((row) => [row.id, row]));
    this.entries = new Map(entryRows.map((row) => [row.id, row]));
  }

  /** Locks the account's counter, then loads the selected records and the entries' customers. */
  static async open(
    executor: QueryExecutor,
    ownerId: string,
    { customerIds = [], entryIds = [], transactionIds = [] }: RecordSelection
  ): Promise<LedgerWriter> {
    const counter = await lockCounter(executor, ownerId);
    const entryRows = [
      ...(await findEntryRows(executor, ownerId, entryIds)),
      ...(await findLinkedEntryRows(executor, ownerId, transactionIds)),
    ];
    const customerRows = await findCustomerRows(executor, ownerId, [
      ...customerIds,
      ...entryRows.map((row) => row.customerId),
    ]);
    return new LedgerWriter(executor, counter, customerRows, entryRows);
  }

  findCustomer(id: string): CustomerRow | undefined {
    return this.customers.get(id);
  }

  findEntry(id: string): EntryRow | undefined {
    return this.entries.get(id);
  }

  findLinkedEntry(transactionId: string): EntryRow | undefined {
    return [...this.entries.values()].find(
      (entry) => entry.transactionId === transactionId && !entry.deleted
    );
  }

  putCustomer(record: CustomerRecord): void {
    const previousRow = this.customers.get(record.id);
    if (!previousRow && !record.deleted) this.counter.customerCount += 1;
    if (previousRow && record.deleted) {
      this.counter.customerCount -= 1;
      this.counter.entryCount -= previousRow.entryCount;
    }
    this.customers.set(record.id, {
      ...record,
      ownerId: this.counter.ownerId,
      balance: previousRow?.balance ?? ZERO_POISHA,
      entryCount: previousRow?.entryCount ?? 0,
      lastEntryAt: previousRow?.lastEntryAt ?? null,
      updatedAt: new Date(record.updatedAt),
      version: this.incrementVersion(),
    });
  }

  putEntry(record: EntryRecord): void {
    const previousRow = this.entries.get(record.id);
    const entry: EntryRow = {
      ...record,
      ownerId: this.counter.ownerId,
      createdAt: new Date(record.createdAt),
      updatedAt: new Date(record.updatedAt),
      version: this.incrementVersion(),
    };
    this.entries.set(entry.id, entry);

    if (previousRow) {
      this.subtractFromCustomer(previousRow);
      const isRemovedFromCustomer = entry.deleted || entry.customerId !== previousRow.customerId;
      if (isRemovedFromCustomer) this.staleActivityIds.push(previousRow.customerId);
    }
    if (!entry.deleted) this.addToCustomer(entry);
  }

  /** `sourceDeviceId` is not woken by the long poll: it gets the result in its own response. */
  async save(sourceDeviceId?: string): Promise<void> {
    if (this.counter.version === this.savedVersion) return;
    const { ownerId, version, customerCount, entryCount } = this.counter;

    const isModified = (row: { version: number }) => row.version > this.savedVersion;
    await upsertRows(
      this.executor,
      ledgerCustomers,
      [...this.customers.values()].filter(isModified)
    );
    await upsertRows(this.executor, ledgerEntries, [...this.entries.values()].filter(isModified));
    await this.refreshStaleActivity();
    await this.executor
      .update(ledgerCounters)
      .set({ version, customerCount, entryCount })
      .where(eq(ledgerCounters.ownerId, ownerId));
    await publishChange(this.executor, ownerId, 'ledger', sourceDeviceId);
  }

  private incrementVersion(): number {
    this.counter.version += 1;
    return this.counter.version;
  }

  /** Gives the customer a new version, so that phones receive its new balance. */
  private changeEntryCount(customerId: string, difference: number): CustomerRow {
    const customer = this.customers.get(customerId);
    if (!customer) throw new Error("The entry's customer was not loaded");
    customer.entryCount += difference;
    customer.version = this.incrementVersion();
    if (!customer.deleted) this.counter.entryCount += difference;
    return customer;
  }

  private addToCustomer(entry: EntryRow): void {
    const customer = this.changeEntryCount(entry.customerId, 1);
    customer.balance = addPoisha(customer.balance, getSignedAmount(entry));
    if (!customer.lastEntryAt || customer.lastEntryAt < entry.createdAt) {
      customer.lastEntryAt = entry.createdAt;
    }
  }

  private subtractFromCustomer(entry: EntryRow): void {
    const customer = this.changeEntryCount(entry.customerId, -1);
    customer.balance = subtractPoisha(customer.balance, getSignedAmount(entry));
  }

  private async refreshStaleActivity(): Promise<void> {
    if (this.staleActivityIds.length === 0) return;
    const latestCreation = this.executor
      .select({ createdAt: max(ledgerEntries.createdAt) })
      .from(ledgerEntries)
      .where(
        and(
          eq(ledgerEntries.ownerId, ledgerCustomers.ownerId),
          eq(ledgerEntries.customerId, ledgerCustomers.id),
          not(ledgerEntries.deleted)
        )
      );
    await this.executor
      .update(ledgerCustomers)
      .set({ lastEntryAt: sql`${latestCreation}` })
      .where(
        and(
          eq(ledgerCustomers.ownerId, this.counter.ownerId),
          matchAnyId(ledgerCustomers.id, this.staleActivityIds)
        )
      );
  }
}
