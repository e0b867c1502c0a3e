import { sql } from 'drizzle-orm';
import type { SyncedCustomer } from '@domain/contracts/ledger';
import { getSignedAmount } from '@domain/ledger/balance';
import type { LedgerChange } from '@/store/ledgerQueueSlice';
import { type LedgerExecutor, toJsonTable } from './executor';

/**
 * Appends a page of a restore. SQLite parses it, off the JavaScript thread, and the strict table
 * checks its types.
 */
export async function insertPackedEntries(
  executor: LedgerExecutor,
  packedEntries: string
): Promise<void> {
  // `offset` stops SQLite from inlining a subquery, which would repeat its JSON work for each use.
  await executor.run(sql`
    with packed_rows as (
      select customer.key as customer_id, entry.value as fields
      from json_each(${packedEntries}) as customer, json_each(customer.value) as entry
      limit -1 offset 0
    ), unpacked_rows as (
      select customer_id, fields->>0 as id, fields->>1 as signed_amount, fields->>2 as date,
        fields->>3 as created_at, fields->>4 as update_delay, fields->>5 as note,
        fields->>6 as transaction_id
      from packed_rows limit -1 offset 0
    )
    insert into entries
    select customer_id, date, created_at, id, iif(signed_amount > 0, 'credit', 'payment'),
      abs(signed_amount), note, transaction_id, created_at + update_delay
    from unpacked_rows
    where true on conflict do nothing`);
}

export async function storeServerSummaries(executor: LedgerExecutor, records: SyncedCustomer[]) {
  if (records.length === 0) return;
  const rows = records.map(({ id, balance, lastActivityAt }) => [
    id,
    balance,
    Date.parse(lastActivityAt),
  ]);
  await executor.run(sql`
    update customers set server_balance = value->>1, last_entry_at = value->>2
    from ${toJsonTable(rows)} where customers.id = value->>0`);
}

/** While entries are still arriving, a balance is the server's plus the unconfirmed changes. */
export async function estimateBalances(executor: LedgerExecutor, unconfirmed: LedgerChange[]) {
  const rows = unconfirmed.flatMap((change) => {
    if (change.kind !== 'entry') return [];
    const { record, replacedAmount = 0 } = change;
    const difference = (record.deleted ? 0 : getSignedAmount(record)) - replacedAmount;
    return [[record.customerId, difference, record.deleted ? null : Date.parse(record.createdAt)]];
  });
  await executor.run(
    'update customers set balance = server_balance where balance != server_balance'
  );
  if (rows.length === 0) return;
  await executor.run(sql`
    update customers
    set balance = balance + difference,
      last_entry_at = coalesce(max(last_entry_at, created_at), last_entry_at, created_at)
    from (
      select value->>0 as customer_id, sum(value->>1) as difference, max(value->>2) as created_at
      from ${toJsonTable(rows)} group by 1
    )
    where id = customer_id`);
}
