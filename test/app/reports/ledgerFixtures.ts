import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import type { Ledger } from '@/services/ledger/openLedger';
import { addDays } from '@domain/dates';
import { syncResponseSchema } from '@domain/contracts/ledger';
import { buildCustomer, buildEntry } from '@test/support/ledger/plainClient';
import { OFFLINE } from '@test/support/ledger/SimulatedPhone';
import { startNewPhone, syncPhones } from '@test/support/ledger/testPhone';

export const TODAY = '2026-08-15';

/** A positive `poisha` is a credit, and a negative one a payment. */
export interface EntrySpec {
  poisha: number;
  date?: string;
  note?: string;
}

export interface CustomerSpec {
  name?: string;
  phone?: string;
  note?: string;
  promisedDate?: string | null;
  entries?: EntrySpec[];
}

export const getDateDaysAgo = (dayCount: number) => addDays(TODAY, -dayCount);
export const sumNumbers = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
export const sumEntries = (entries: EntrySpec[]) => sumNumbers(entries.map(({ poisha }) => poisha));

const dateArbitrary = fc.nat(130).map(getDateDaysAgo);

export const rangeArbitrary = fc.tuple(dateArbitrary, dateArbitrary).map((dates) => {
  const [from, to] = [...dates].sort();
  return { from, to };
});

// Small amounts make payments that clear a credit exactly, and balances of zero.
const poishaArbitrary = fc
  .oneof(fc.integer({ min: -3, max: 5 }), fc.integer({ min: -5_00_000_00, max: 1_00_00_000_00 }))
  .filter((poisha) => poisha !== 0);

export const entriesArbitrary = fc.array(
  fc.record({ poisha: poishaArbitrary, date: dateArbitrary }),
  { maxLength: 25 }
);

export const ledgerArbitrary = fc.array(
  fc.record({
    promisedDate: fc.option(
      fc.oneof(dateArbitrary, fc.integer({ min: -2, max: 2 }).map(getDateDaysAgo))
    ),
    entries: entriesArbitrary,
  }),
  { maxLength: 8 }
);

/** Each run restores a new SQLite replica. */
export const PROPERTY_OPTIONS = { numRuns: 40 };

/** A ledger restored from one sync response that holds these customers. */
export async function openLedgerWithCustomers(
  specs: CustomerSpec[]
): Promise<{ ledger: Ledger; customerIds: string[] }> {
  const phone = await startNewPhone();
  const ownerId = phone.account.userId;
  const customerIds = specs.map(() => randomUUID());
  const customers = specs.map(({ entries = [], ...fields }, index) =>
    buildCustomer({
      phone: null,
      note: null,
      promisedDate: null,
      ...fields,
      id: customerIds[index],
      ownerId,
      balance: sumEntries(entries),
      lastActivityAt: new Date().toISOString(),
    })
  );
  const entries = specs.flatMap(({ entries = [] }, index) =>
    entries.map(({ poisha, date = TODAY, note = null }, entryIndex) =>
      buildEntry(customers[index], {
        ownerId,
        type: poisha > 0 ? 'credit' : 'payment',
        amount: Math.abs(poisha),
        date,
        note,
        transactionId: null,
        createdAt: new Date(Date.parse(TODAY) + entryIndex).toISOString(),
      })
    )
  );

  const serverTime = new Date().toISOString();
  phone.network = async () =>
    syncResponseSchema.parse({
      cursor: 'end',
      hasMore: false,
      serverTime,
      customers,
      entries,
      rejected: [],
    });
  await syncPhones(phone);
  phone.network = OFFLINE;
  return { ledger: phone.ledger, customerIds };
}
