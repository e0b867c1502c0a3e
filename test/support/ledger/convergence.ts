import { expect } from 'vitest';
import { dailyTotals, entries, unpaidCredits } from '@/storage/ledger/tables';
import type { ApiClient } from '../apiClient';
import { pullLedger } from './plainClient';
import type { SimulatedPhone } from './SimulatedPhone';

interface EntryAmount {
  type: string;
  amount: number;
}

const indexById = (records: { id: string }[]) =>
  Object.fromEntries(records.map((record) => [record.id, record]));

const getSignedPoisha = ({ type, amount }: EntryAmount) => (type === 'credit' ? amount : -amount);

/** The non-zero sums of `getValue` by `key`. */
function sumByKey<Row>(rows: Row[], key: keyof Row, getValue: (row: Row) => number) {
  const sums = new Map<unknown, number>();
  for (const row of rows) sums.set(row[key], (sums.get(row[key]) ?? 0) + getValue(row));
  return Object.fromEntries([...sums].filter(([, sum]) => sum !== 0));
}

/** Checks that each phone holds the server's records, and each stored sum against its own. */
export async function expectConvergence(api: ApiClient, phones: SimulatedPhone[]): Promise<void> {
  const server = await pullLedger(api);
  expect(sumByKey(server.customers, 'id', ({ balance }) => balance)).toEqual(
    sumByKey(server.entries, 'customerId', getSignedPoisha)
  );

  for (const { ledger } of phones) {
    const { items } = await ledger.listCustomers({ limit: server.customers.length + 1 });
    const phoneCustomers = items.map(
      ({
        entryCount,
        lastPaymentDate,
        oldestUnpaidDate,
        openPromiseDate,
        isUnsynced,
        ...fields
      }) => ({
        ...fields,
        deleted: false,
      })
    );
    const entryRows = await ledger.runQuery((executor) => executor.select().from(entries));
    const dayRows = await ledger.runQuery((executor) => executor.select().from(dailyTotals));
    const unpaidRows = await ledger.runQuery((executor) => executor.select().from(unpaidCredits));

    expect(ledger.getStatus()).toMatchObject({ pendingCount: 0, isRestoring: false });
    expect(indexById(phoneCustomers)).toEqual(indexById(server.customers));
    expect(indexById(entryRows.map((row) => ({ ...row, deleted: false })))).toEqual(
      indexById(server.entries)
    );
    expect(sumByKey(dayRows, 'date', ({ credit, payment }) => credit - payment)).toEqual(
      sumByKey(server.entries, 'date', getSignedPoisha)
    );
    expect(sumByKey(unpaidRows, 'customerId', ({ amount }) => amount)).toEqual(
      sumByKey(server.customers, 'id', ({ balance }) => Math.max(balance, 0))
    );
  }
}
