import type { EntryRecord, SyncedCustomer } from '@domain/contracts/ledger';
import { and, type Column, eq, not, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { type CustomerRow, type EntryRow, ledgerCustomers, ledgerEntries } from './tables';

/** Binds `ids` as one array parameter, however many there are. */
export function matchAnyId(column: Column, ids: readonly string[]) {
  return sql`${column} = any(${sql.param([...new Set(ids)])}::uuid[])`;
}

export async function findCustomerRows(executor: QueryExecutor, ownerId: string, ids: string[]) {
  if (ids.length === 0) return [];
  return executor
    .select()
    .from(ledgerCustomers)
    .where(and(eq(ledgerCustomers.ownerId, ownerId), matchAnyId(ledgerCustomers.id, ids)));
}

export async function findEntryRows(executor: QueryExecutor, ownerId: string, ids: string[]) {
  if (ids.length === 0) return [];
  return executor
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.ownerId, ownerId), matchAnyId(ledgerEntries.id, ids)));
}

/** The entries, other than deleted ones, that are linked to `transactionIds`. */
export async function findLinkedEntryRows(
  executor: QueryExecutor,
  ownerId: string,
  transactionIds: string[]
) {
  if (transactionIds.length === 0) return [];
  return executor
    .select()
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.ownerId, ownerId),
        matchAnyId(ledgerEntries.transactionId, transactionIds),
        not(ledgerEntries.deleted)
      )
    );
}

export function toSyncedCustomer(row: CustomerRow): SyncedCustomer {
  const { ownerId, version, entryCount, lastEntryAt, updatedAt, ...fields } = row;
  return {
    ...fields,
    updatedAt: updatedAt.toISOString(),
    lastActivityAt: (lastEntryAt ?? updatedAt).toISOString(),
  };
}

export function toEntryRecord(row: EntryRow): EntryRecord {
  const { ownerId, version, createdAt, updatedAt, ...fields } = row;
  return { ...fields, createdAt: createdAt.toISOString(), updatedAt: updatedAt.toISOString() };
}
