import { eq, sql } from 'drizzle-orm';
import type { CustomerRecord, EntryRecord } from '@domain/contracts/ledger';
import { getRecordIds, type LedgerChange, splitChangesByKind } from '@/store/ledgerQueueSlice';
import { createSearchColumns } from './customerSearch';
import { type LedgerExecutor, matchAnyId, toJsonTable } from './executor';
import { customers, entries, tombstones } from './tables';

async function upsertCustomers(
  executor: LedgerExecutor,
  records: Omit<CustomerRecord, 'deleted'>[]
) {
  if (records.length === 0) return;
  const rows = records.map((record) => {
    const { id, name, phone, note, promisedDate, updatedAt } = record;
    const { nameKey, searchKey, soundKeys, looseSoundKeys } = createSearchColumns(record);
    return [
      id,
      name,
      phone,
      note,
      promisedDate,
      Date.parse(updatedAt),
      nameKey,
      searchKey,
      soundKeys,
      looseSoundKeys,
    ];
  });
  await executor.run(sql`
    insert into customers (id, name, phone, note, promised_date,
      updated_at, name_key, search_key, sound_keys, loose_sound_keys)
    select value->>0, value->>1, value->>2, value->>3, value->>4,
      value->>5, value->>6, value->>7, value->>8, value->>9
    from ${toJsonTable(rows)}
    where value->>0 not in (select id from tombstones)
    on conflict do update
    set name = excluded.name, phone = excluded.phone, note = excluded.note,
      promised_date = excluded.promised_date, updated_at = excluded.updated_at,
      name_key = excluded.name_key, search_key = excluded.search_key,
      sound_keys = excluded.sound_keys, loose_sound_keys = excluded.loose_sound_keys`);
}

/** Recomputes every customer's search columns with the current rules. */
export async function reindexCustomers(executor: LedgerExecutor): Promise<void> {
  await upsertCustomers(executor, await executor.select().from(customers));
}

async function upsertEntries(executor: LedgerExecutor, records: EntryRecord[]) {
  if (records.length === 0) return;
  const rows = toJsonTable(
    records.map((record) => ({
      ...record,
      createdAt: Date.parse(record.createdAt),
      updatedAt: Date.parse(record.updatedAt),
    }))
  );
  const rowKey = sql`value->>'customerId', value->>'date', value->>'createdAt', value->>'id'`;

  // An edit of the date or the customer changes the primary key, so the old row is removed.
  await executor.run(sql`
    delete from entries
    where id in (select value->>'id' from ${rows})
      and (customer_id, date, created_at, id) not in (select ${rowKey} from ${rows})`);
  await executor.run(sql`
    insert into entries
    select ${rowKey}, value->>'type', value->>'amount', value->>'note',
      value->>'transactionId', value->>'updatedAt'
    from ${rows}
    where not exists (select 1 from tombstones where id in (value->>'id', value->>'customerId'))
    on conflict do update
    set type = excluded.type, amount = excluded.amount, note = excluded.note,
      transaction_id = excluded.transaction_id, updated_at = excluded.updated_at
    where (type, amount, note, transaction_id, updated_at) is not
      (excluded.type, excluded.amount, excluded.note, excluded.transaction_id, excluded.updated_at)`);
}

async function deleteRows(executor: LedgerExecutor, ids: string[]) {
  await executor.delete(customers).where(matchAnyId(customers.id, ids));
  await executor.delete(entries).where(matchAnyId(entries.id, ids));
}

async function applyDeletions(executor: LedgerExecutor, deletions: LedgerChange[]) {
  if (deletions.length === 0) return;
  const ids = getRecordIds(deletions);
  await executor.run(sql`
    insert into tombstones
    select value->>'$.record.id', value from ${toJsonTable(deletions)} where true
    on conflict do update set change = excluded.change`);
  await deleteRows(executor, ids);
  await executor.delete(entries).where(matchAnyId(entries.customerId, ids));
}

/** Stores the last version of each record in `changes`, unless the record is already deleted. */
export async function storeChanges(executor: LedgerExecutor, changes: LedgerChange[]) {
  await applyDeletions(
    executor,
    changes.filter(({ record }) => record.deleted)
  );
  const latestChanges = [...new Map(changes.map((change) => [change.record.id, change])).values()];
  const records = splitChangesByKind(latestChanges.filter(({ record }) => !record.deleted));
  await upsertCustomers(executor, records.customers);
  await upsertEntries(executor, records.entries);
}

/** Removes these records and their tombstones, so that the server's versions can replace them. */
export async function discardRecords(executor: LedgerExecutor, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await deleteRows(executor, ids);
  await executor.delete(tombstones).where(matchAnyId(tombstones.id, ids));
}

export async function isRecordDeleted(executor: LedgerExecutor, id: string): Promise<boolean> {
  const rows = await executor
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(eq(tombstones.id, id));
  return rows.length > 0;
}
