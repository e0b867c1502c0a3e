import { isDeepStrictEqual } from 'node:util';
import { idSchema } from '@domain/contracts/common';
import type { EntryChange, Rejection, SyncRequest, SyncResponse } from '@domain/contracts/ledger';
import type { QueryExecutor } from '../db/database';
import type { ServerDependencies } from '../dependencies';
import { applyChanges, type ChangeSource } from './applyChanges';
import { readChangesPage, type SyncPage } from './changesPage';
import { findCounter, lockCounter, replaceEpoch } from './counters';
import { decodeCursor, encodeCursor, type SyncCursor } from './cursor';
import { parseChanges } from './parseChanges';
import { findCustomerRows, findEntryRows, toEntryRecord, toSyncedCustomer } from './records';
import { readRestoreCustomers, readRestoreEntries } from './restorePage';
import type { CounterRow } from './tables';

/**
 * Creates the counter on first use. A cursor ahead of it means that the database was restored from
 * a backup. A new epoch then tells the other phones too, whose cursors the counter may overtake.
 */
async function prepareCounter(executor: QueryExecutor, ownerId: string, cursor: SyncCursor | null) {
  const counter = (await findCounter(executor, ownerId)) ?? (await lockCounter(executor, ownerId));
  if (cursor?.epoch === counter.epoch && cursor.version > counter.version) {
    await replaceEpoch(executor, counter);
  }
}

async function readPage(
  executor: QueryExecutor,
  counter: CounterRow,
  cursor: SyncCursor | null,
  { compact = false, pushOnly = false }: SyncRequest
): Promise<SyncPage> {
  const restore = { executor, counter, compact, pinnedVersion: (cursor ?? counter).version };
  if (!cursor) {
    const firstPage = await readRestoreCustomers(restore, 0);
    // A client that is resending its replica continues only while `hasMore` is true.
    return { ...firstPage, hasMore: firstPage.hasMore || pushOnly };
  }

  const emptyPage = { hasMore: true, customers: [], entries: [] };
  if (cursor.epoch !== counter.epoch) {
    const initialCursor: SyncCursor = { epoch: counter.epoch, version: 0, position: [] };
    return { ...emptyPage, cursor: initialCursor, resendRequired: true };
  }
  if (pushOnly) return { ...emptyPage, cursor };

  const { position } = cursor;
  if (position.length === 0) return readChangesPage(executor, counter, cursor);
  if (position[0] === 'customers') return readRestoreCustomers(restore, position[1], position[2]);
  const [, restoredCount, ...lastKey] = position;
  return readRestoreEntries(restore, restoredCount, lastKey.length === 0 ? undefined : lastKey);
}

function listMissingIds(ids: string[], records: { id: string }[]): string[] {
  const presentIds = new Set(records.map(({ id }) => id));
  return ids.filter((id) => !presentIds.has(id));
}

/** Adds the stored version of each record that was sent, and the customer of each entry. */
async function addRelatedRecords(
  executor: QueryExecutor,
  ownerId: string,
  page: SyncPage,
  sentIds: { customers: string[]; entries: string[] }
): Promise<SyncPage> {
  const entryIds = listMissingIds(sentIds.entries, page.entries);
  const entryRows = await findEntryRows(executor, ownerId, entryIds);
  const entries = [...page.entries, ...entryRows.map(toEntryRecord)];

  // A restore has already sent the customers of its own entries.
  const entriesNeedingCustomer = page.restoreProgress ? entryRows : entries;
  const customerIds = listMissingIds(
    [...sentIds.customers, ...entriesNeedingCustomer.map(({ customerId }) => customerId)],
    page.customers
  );
  const customerRows = await findCustomerRows(executor, ownerId, customerIds);
  return {
    ...page,
    entries,
    customers: [...page.customers, ...customerRows.map(toSyncedCustomer)],
  };
}

function listSentIds(rows: { changes: { id: string }[]; invalidIds: string[] }): string[] {
  const wellFormedIds = rows.invalidIds.flatMap((id) => idSchema.safeParse(id).data ?? []);
  return [...rows.changes.map(({ id }) => id), ...wellFormedIds];
}

/** A client discards a rejected entry, so it needs the stored version even if that is equal. */
function omitEchoedEntries(page: SyncPage, sent: EntryChange[], rejected: Rejection[]): SyncPage {
  const acceptedById = new Map(sent.map((entry) => [entry.id, entry]));
  for (const { id } of rejected) acceptedById.delete(id);
  const entries = page.entries.filter(
    (entry) => !isDeepStrictEqual(entry, acceptedById.get(entry.id))
  );
  return { ...page, entries };
}

/** Commits the request's changes, then reads the response from one snapshot. */
export async function syncLedger(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  source: ChangeSource,
  request: SyncRequest
): Promise<SyncResponse> {
  const cursor = request.cursor === null ? null : decodeCursor(request.cursor);
  const { customers, entries } = parseChanges(request);
  const rejected = [...customers.invalidIds, ...entries.invalidIds].map((id): Rejection => ({
    id,
    code: 'invalid_record',
  }));

  await prepareCounter(database.executor, source.userId, cursor);
  if (customers.changes.length + entries.changes.length > 0) {
    const changeSet = { customers: customers.changes, entries: entries.changes };
    const rejections = await database.runTransaction((executor) =>
      applyChanges(executor, source, changeSet, clock.now())
    );
    rejected.push(...rejections);
  }

  const sentIds = { customers: listSentIds(customers), entries: listSentIds(entries) };
  const fullPage = await database.runTransaction(async (executor) => {
    const counter = await findCounter(executor, source.userId);
    if (!counter) throw new Error('Expected the account to have a ledger counter');
    const basePage = await readPage(executor, counter, cursor, request);
    return addRelatedRecords(executor, source.userId, basePage, sentIds);
  }, 'readOnlySnapshot');

  const page = request.compact ? omitEchoedEntries(fullPage, entries.changes, rejected) : fullPage;
  const serverTime = clock.now().toISOString();
  return {
    ...page,
    cursor: encodeCursor(page.cursor),
    predictedCursors: page.predictedCursors?.map(encodeCursor),
    serverTime,
    rejected,
  };
}
