import type { EntryRecord } from '@domain/contracts/ledger';
import { poishaSchema, toAbsolutePoisha } from '@domain/money';
import { and, count, eq, lte, not, notInArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../db/database';
import { toEntryRecord } from './records';
import { ledgerCustomers, ledgerEntries } from './tables';

const packedRowsSchema = z.array(
  z.tuple([
    z.string(),
    poishaSchema,
    z.string(),
    z.int(),
    z.int(),
    z.string().nullable(),
    z.string().nullable(),
  ])
);

export type TimelineKey = [customerId: string, date: string, createdAt: string, id: string];

/** One customer's entries, as JSON text in the row format of `packedEntries`. */
interface EntryGroup {
  customerId: string;
  rowCount: number;
  rowsJson: string;
}

interface EntryPageQuery {
  ownerId: string;
  maxVersion: number;
  after?: TimelineKey;
  limit: number;
}

function selectEntryPage(
  executor: QueryExecutor,
  { ownerId, maxVersion, after, limit }: EntryPageQuery
) {
  const { customerId, date, createdAt, id } = ledgerEntries;
  const keyColumns = [customerId, date, createdAt, id];
  const deletedCustomerIds = executor
    .select({ id: ledgerCustomers.id })
    .from(ledgerCustomers)
    .where(and(eq(ledgerCustomers.ownerId, ownerId), eq(ledgerCustomers.deleted, true)));
  return executor
    .select()
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.ownerId, ownerId),
        not(ledgerEntries.deleted),
        after && sql`${keyColumns} > ${after}`,
        lte(ledgerEntries.version, maxVersion),
        notInArray(customerId, deletedCustomerIds)
      )
    )
    .orderBy(...keyColumns)
    .limit(limit);
}

/** Undefined if fewer than `query.limit` entries remain. */
export async function findLastPageEntry(executor: QueryExecutor, query: EntryPageQuery) {
  const [row] = await selectEntryPage(executor, { ...query, limit: 1 }).offset(query.limit - 1);
  return row && toEntryRecord(row);
}

/** PostgreSQL builds the JSON, so that a restore creates no object per entry in this process. */
export async function readEntryGroups(
  executor: QueryExecutor,
  query: EntryPageQuery
): Promise<EntryGroup[]> {
  const page = selectEntryPage(executor, query).as('page');

  // Concatenation is faster than `json_build_array`. Only the note needs escaping.
  const rowJson = sql`concat(
    '["', ${page.id},
    '",', (${page.amount} * case ${page.type} when 'credit' then 100 else -100 end)::bigint,
    ',"', ${page.date},
    '",', (date_part('epoch', ${page.createdAt}) * 1000)::bigint,
    ',', (date_part('epoch', ${page.updatedAt} - ${page.createdAt}) * 1000)::bigint,
    ',', coalesce(to_json(${page.note}), 'null'),
    ',', coalesce(to_json(${page.transactionId}), 'null'),
    ']'
  )`;
  const rowsJson = sql<string>`'[' || string_agg(${rowJson}, ',') || ']'`;
  return executor
    .select({ customerId: page.customerId, rowCount: count(), rowsJson })
    .from(page)
    .groupBy(page.customerId)
    .orderBy(page.customerId);
}

export function joinEntryGroups(groups: EntryGroup[]): string {
  return `{${groups.map(({ customerId, rowsJson }) => `"${customerId}":${rowsJson}`).join()}}`;
}

export function unpackEntryGroup({ customerId, rowsJson }: EntryGroup): EntryRecord[] {
  const rows = packedRowsSchema.parse(JSON.parse(rowsJson));
  return rows.map(([id, signedAmount, date, createdAtMs, updateDelayMs, note, transactionId]) => ({
    id,
    customerId,
    type: signedAmount > 0 ? 'credit' : 'payment',
    amount: toAbsolutePoisha(signedAmount),
    date,
    note,
    transactionId,
    deleted: false,
    createdAt: new Date(createdAtMs).toISOString(),
    updatedAt: new Date(createdAtMs + updateDelayMs).toISOString(),
  }));
}
