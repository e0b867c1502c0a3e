import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listDues, sumDuesByAge } from '@/storage/reports/dueQueries';
import { DUE_AGES } from '@domain/ledger/dueGroups';
import {
  type CustomerSpec,
  getDateDaysAgo,
  ledgerArbitrary,
  openLedgerWithCustomers,
  PROPERTY_OPTIONS,
  sumEntries,
  sumNumbers,
  TODAY,
} from './ledgerFixtures';

const NO_DUES = { upTo30: 0, upTo60: 0, upTo90: 0, over90: 0 };

async function getDuesByAge(customers: CustomerSpec[]) {
  const { ledger } = await openLedgerWithCustomers(customers);
  return ledger.runQuery((executor) => sumDuesByAge(executor, TODAY));
}

test('the age buckets sum to the total receivable', async () => {
  const property = fc.asyncProperty(ledgerArbitrary, async (customers) => {
    const expectedReceivable = sumNumbers(
      customers.map(({ entries }) => Math.max(sumEntries(entries), 0))
    );

    expect(sumNumbers(Object.values(await getDuesByAge(customers)))).toBe(expectedReceivable);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('the rows behind an age bucket sum to its figure', async () => {
  const property = fc.asyncProperty(
    ledgerArbitrary,
    fc.constantFrom(...DUE_AGES),
    async (customers, age) => {
      const { ledger } = await openLedgerWithCustomers(customers);

      const duesByAge = await ledger.runQuery((executor) => sumDuesByAge(executor, TODAY));
      const { items } = await ledger.runQuery((executor) =>
        listDues(executor, { today: TODAY, age, limit: 100 })
      );

      expect(sumNumbers(items.map(({ amount }) => amount))).toBe(duesByAge[age]);
    }
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [0, 'upTo30'],
  [30, 'upTo30'],
  [31, 'upTo60'],
  [60, 'upTo60'],
  [61, 'upTo90'],
  [90, 'upTo90'],
  [91, 'over90'],
])('a credit given %i days ago is in the %s bucket', async (dayCount, age) => {
  const duesByAge = await getDuesByAge([
    { entries: [{ poisha: 500, date: getDateDaysAgo(dayCount) }] },
  ]);

  expect(duesByAge).toEqual({ ...NO_DUES, [age]: 500 });
});

test('a payment clears the oldest credit first', async () => {
  const entries = [
    { poisha: 1000, date: getDateDaysAgo(100) },
    { poisha: 500, date: getDateDaysAgo(45) },
    { poisha: 200, date: getDateDaysAgo(5) },
    { poisha: -1200, date: getDateDaysAgo(1) },
  ];

  expect(await getDuesByAge([{ entries }])).toEqual({ ...NO_DUES, upTo60: 300, upTo30: 200 });
});

test('the largest dues leave out advances and settled customers', async () => {
  const { ledger } = await openLedgerWithCustomers([
    { name: 'Small', entries: [{ poisha: 100 }] },
    { name: 'Advance', entries: [{ poisha: -900 }] },
    { name: 'Settled' },
    { name: 'Large', entries: [{ poisha: 700 }] },
  ]);

  const { items } = await ledger.runQuery((executor) =>
    listDues(executor, { today: TODAY, limit: 5 })
  );

  expect(items.map(({ name }) => name)).toEqual(['Large', 'Small']);
});
