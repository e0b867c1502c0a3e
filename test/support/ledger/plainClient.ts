import { randomUUID } from 'node:crypto';
import type { EntryRecord, SyncedCustomer, SyncResponse } from '@domain/contracts/ledger';
import { toDhakaDate } from '@domain/dates';
import { MINUTE_MS } from '@domain/duration';
import { type ApiClient, getSuccessBody } from '../apiClient';

export function getTimeMinutesAgo(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * MINUTE_MS).toISOString();
}

export function buildCustomer<Fields extends object>(fields?: Fields) {
  const updatedAt = getTimeMinutesAgo(60);
  return { id: randomUUID(), name: 'Rahim', deleted: false, updatedAt, ...fields };
}

export function buildEntry<Fields extends object>(customer: { id: string }, fields?: Fields) {
  const createdAt = getTimeMinutesAgo(60);
  return {
    id: randomUUID(),
    customerId: customer.id,
    type: 'credit',
    amount: 10_000,
    date: toDhakaDate(Date.now()),
    deleted: false,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

/** Sends one sync request. The cursor is null and the lists are empty unless `body` has them. */
export function pushChanges(api: ApiClient, body: object = {}): Promise<SyncResponse> {
  return getSuccessBody(
    api.post('/sync/ledger', { cursor: null, customers: [], entries: [], ...body })
  );
}

/** Follows `hasMore` from `startCursor` and returns the last version received of each record. */
export async function pullLedger(api: ApiClient, startCursor: string | null = null) {
  const customers = new Map<string, SyncedCustomer>();
  const entries = new Map<string, EntryRecord>();
  let cursor = startCursor;
  for (let hasMore = true; hasMore;) {
    const page = await pushChanges(api, { cursor });
    page.customers.forEach((customer) => customers.set(customer.id, customer));
    page.entries.forEach((entry) => entries.set(entry.id, entry));
    ({ cursor, hasMore } = page);
  }
  return { cursor, customers: [...customers.values()], entries: [...entries.values()] };
}
