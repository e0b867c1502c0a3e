import fc from 'fast-check';
import { expect, test } from 'vitest';
import { exportBalances, exportEntries } from '@/services/exports/ledgerExports';
import { ROWS_PER_BATCH } from '@/storage/reports/entryBatches';
import { joinChunks, parseCsv, sumColumn } from '@test/support/csv';
import { startNewPhone } from '@test/support/ledger/testPhone';
import {
  ledgerArbitrary,
  openLedgerWithCustomers,
  PROPERTY_OPTIONS,
  sumEntries,
} from './ledgerFixtures';

test('exported rows sum to the balances', async () => {
  const property = fc.asyncProperty(ledgerArbitrary, async (specs) => {
    const customers = specs.map((spec, index) => ({ ...spec, name: `Customer ${index}` }));
    const { ledger } = await openLedgerWithCustomers(customers);

    const entryRows = parseCsv(await joinChunks(exportEntries(ledger, 'en')));
    const balanceRows = parseCsv(await joinChunks(exportBalances(ledger, 'en')));

    for (const { name, entries } of customers) {
      const ownEntryRows = entryRows.filter((row) => row.Customer === name);
      const ownBalanceRows = balanceRows.filter((row) => row.Customer === name);
      const expectedBalance = sumEntries(entries);
      expect(sumColumn(ownEntryRows, 'Gave credit') - sumColumn(ownEntryRows, 'Received')).toBe(
        expectedBalance
      );
      expect(sumColumn(ownEntryRows.slice(-1), 'Balance')).toBe(expectedBalance);
      expect(sumColumn(ownBalanceRows, 'Due') - sumColumn(ownBalanceRows, 'Advance')).toBe(
        expectedBalance
      );
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('R1: a Bangla name follows a byte order mark, and the note =1+1 stays text', async () => {
  const { ledger } = await openLedgerWithCustomers([
    { name: 'রহিম', note: '=1+1', entries: [{ poisha: 100, note: '=1+1' }] },
  ]);

  const text = await joinChunks(exportEntries(ledger, 'en'));

  expect([...Buffer.from(text).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parseCsv(text)).toMatchObject([
    { Customer: 'রহিম', 'Customer note': "'=1+1", Note: "'=1+1" },
  ]);
});

test('a customer with no entries is exported', async () => {
  const { ledger } = await openLedgerWithCustomers([
    { name: 'Karim', phone: '+8801712345678', note: 'Tailor' },
  ]);

  const rows = parseCsv(await joinChunks(exportEntries(ledger, 'en')));

  expect(rows).toMatchObject([
    { Customer: 'Karim', Phone: '01712-345678', Balance: '0.00', 'Customer note': 'Tailor' },
  ]);
});

test('a Bangla export keeps Latin digits in amounts and dates', async () => {
  const { ledger } = await openLedgerWithCustomers([
    { entries: [{ poisha: -1_23_456_50, date: '2026-08-01' }] },
  ]);

  const rows = parseCsv(await joinChunks(exportEntries(ledger, 'bn')));

  expect(rows).toMatchObject([{ তারিখ: '2026-08-01', পেলাম: '123456.50', জের: '-123456.50' }]);
});

test('customers with the same name get different numbers, across batches too', async () => {
  const customers = Array.from({ length: ROWS_PER_BATCH + 2 }, () => ({ name: 'Rahim' }));
  const { ledger } = await openLedgerWithCustomers(customers);

  const rows = parseCsv(await joinChunks(exportBalances(ledger, 'en')));

  expect(rows.map((row) => Number(row['Customer no.']))).toEqual(
    customers.map((_, index) => index + 1)
  );
});

test('a running balance continues across batches and restarts for the next customer', async () => {
  const entries = Array.from({ length: 2 * ROWS_PER_BATCH }, () => ({ poisha: 100 }));
  const { ledger } = await openLedgerWithCustomers([
    { name: 'Abul', entries },
    { name: 'Babul', entries: [{ poisha: 700 }] },
  ]);

  const rows = parseCsv(await joinChunks(exportEntries(ledger, 'en')));

  expect(rows.map((row) => Number(row.Balance))).toEqual([
    ...entries.map((_, index) => index + 1),
    7,
  ]);
});

test('a customer renamed during the export appears once', async () => {
  const { ledger, customerIds } = await openLedgerWithCustomers([
    { name: 'Abul', entries: [{ poisha: 100 }] },
    { name: 'Babul', entries: [{ poisha: 200 }] },
  ]);

  let text = '';
  for await (const chunk of exportEntries(ledger, 'en')) {
    text += chunk.text;
    if (chunk.text.includes('Abul'))
      await ledger.saveCustomer({ id: customerIds[0], name: 'Zakir' });
  }

  expect(parseCsv(text).map((row) => row.Customer)).toEqual(['Abul', 'Babul']);
});

test('an export fails while the ledger is being restored', async () => {
  const { ledger } = await startNewPhone();

  await expect(joinChunks(exportEntries(ledger, 'en'))).rejects.toMatchObject({
    code: 'restore_incomplete',
  });
});
