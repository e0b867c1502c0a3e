import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readKhataReport } from '@/services/reports/khataReport';
import { listDayBook } from '@/storage/reports/dayBookQueries';
import { getPeriodTotals } from '@/storage/reports/periodQueries';
import { ENTRY_TYPES } from '@domain/contracts/ledger';
import { toPoisha } from '@domain/money';
import {
  ledgerArbitrary,
  openLedgerWithCustomers,
  PROPERTY_OPTIONS,
  rangeArbitrary,
  sumNumbers,
  TODAY,
} from './ledgerFixtures';

const AUGUST_RANGE = { from: '2026-08-01', to: TODAY };

const CUSTOMERS = [
  {
    name: 'Rahim',
    entries: [
      { poisha: 9000, date: '2026-07-31' },
      { poisha: 1000, date: '2026-08-01' },
      { poisha: -300, date: TODAY },
    ],
  },
  { name: 'Karim', entries: [{ poisha: 250, date: '2026-08-07' }] },
];

test('totals and chart cover both ends of the range and nothing outside it', async () => {
  const { ledger } = await openLedgerWithCustomers(CUSTOMERS);

  const report = await ledger.runQuery((executor) =>
    readKhataReport(executor, AUGUST_RANGE, TODAY)
  );

  expect(report.periodTotals).toEqual({
    ...AUGUST_RANGE,
    credit: 1250,
    payment: 300,
    entryCount: 3,
  });
  expect(report.chartBuckets).toEqual([
    { from: '2026-08-01', to: '2026-08-07', credit: 1250, payment: 0, entryCount: 2 },
    { from: '2026-08-08', to: '2026-08-14', credit: 0, payment: 0, entryCount: 0 },
    { from: TODAY, to: TODAY, credit: 0, payment: 300, entryCount: 1 },
  ]);
});

test('a deleted customer leaves the report, before any sync', async () => {
  const { ledger, customerIds } = await openLedgerWithCustomers(CUSTOMERS);

  await ledger.deleteCustomer(customerIds[0], toPoisha(9700));

  expect(
    await ledger.runQuery((executor) => readKhataReport(executor, AUGUST_RANGE, TODAY))
  ).toMatchObject({
    periodTotals: { credit: 250, payment: 0, entryCount: 1 },
    duesByAge: { upTo30: 250 },
    largestDues: [{ name: 'Karim' }],
    latestEntries: [{ customerName: 'Karim' }],
  });
});

test('the day book pages through all customers, newest first', async () => {
  const { ledger } = await openLedgerWithCustomers(CUSTOMERS);

  const page = await ledger.runQuery((executor) =>
    listDayBook(executor, { range: AUGUST_RANGE, offset: 1, limit: 1 })
  );

  expect(page).toMatchObject({
    items: [{ customerName: 'Karim', amount: 250, dayTotals: { credit: 250, payment: 0 } }],
    nextOffset: 2,
  });
});

test('the rows behind a total sum to that total', async () => {
  const property = fc.asyncProperty(
    ledgerArbitrary,
    rangeArbitrary,
    fc.constantFrom(...ENTRY_TYPES),
    async (customers, range, type) => {
      const { ledger } = await openLedgerWithCustomers(customers);

      const totals = await ledger.runQuery((executor) => getPeriodTotals(executor, range));
      const { items } = await ledger.runQuery((executor) =>
        listDayBook(executor, { range, type, limit: 1000 })
      );

      expect(sumNumbers(items.map(({ amount }) => amount))).toBe(totals[type]);
    }
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});
