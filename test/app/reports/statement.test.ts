import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildStatement } from '@/services/statements/buildStatement';
import type { StatementRequest } from '@/services/statements/statementMarkup';
import { ROWS_PER_BATCH } from '@/storage/reports/entryBatches';
import { getAllTimeRange } from '@/storage/reports/statementQueries';
import {
  type CustomerSpec,
  entriesArbitrary,
  openLedgerWithCustomers,
  PROPERTY_OPTIONS,
  rangeArbitrary,
  sumEntries,
  sumNumbers,
  TODAY,
} from './ledgerFixtures';

const SENDER = {
  name: 'Kamal',
  phone: '+8801712345678',
  shopName: 'Kamal Store',
  paymentInstructions: 'Wallet 01712-345678',
};

async function renderStatement(
  customerSpec: CustomerSpec,
  overrides: Partial<StatementRequest> = {}
) {
  const { ledger, customerIds } = await openLedgerWithCustomers([customerSpec]);
  const request: StatementRequest = {
    customer: { id: customerIds[0], name: customerSpec.name ?? 'Rahim', phone: null },
    sender: SENDER,
    range: { from: '2026-08-01', to: TODAY },
    today: TODAY,
    language: 'en',
    ...overrides,
  };
  const { body } = await ledger.runQuery((executor) => buildStatement(executor, request));
  return String(body);
}

function parsePoisha(cellText: string) {
  const poisha = Number(cellText.replace(/\D/g, ''));
  return cellText.includes('advance') ? -poisha : poisha;
}

/** Reads the amounts back from the printed table. */
function parseTable(body: string) {
  const rows = body
    .split('<tr')
    .map((row) =>
      [...row.matchAll(/<td class="amount[^>]*>([^<]*)/g)].map(([, text]) => parsePoisha(text))
    )
    .filter((amounts) => amounts.length > 0);
  const [[closingBalance], [totalCredit, totalPayment]] = rows.slice(-2).reverse();
  const entries = rows
    .slice(1, -2)
    .map(([credit, payment, balance]) => ({ credit, payment, balance }));
  return { openingBalance: rows[0][0], entries, totalCredit, totalPayment, closingBalance };
}

test('the opening balance plus the rows is the closing balance', async () => {
  const property = fc.asyncProperty(entriesArbitrary, rangeArbitrary, async (entries, range) => {
    const table = parseTable(await renderStatement({ entries }, { range }));

    const rowSum = sumNumbers(table.entries.map(({ credit, payment }) => credit - payment));
    expect(table.openingBalance + rowSum).toBe(table.closingBalance);
    expect(table.openingBalance).toBe(sumEntries(entries.filter(({ date }) => date < range.from)));
    expect(table.closingBalance).toBe(sumEntries(entries.filter(({ date }) => date <= range.to)));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('prints each entry oldest first with its running balance, then the totals', async () => {
  const entries = [
    { poisha: -1800_00, date: '2026-08-09' },
    { poisha: 500_50, date: '2026-08-01' },
    { poisha: 1000_00, date: '2026-07-31' },
  ];

  expect(parseTable(await renderStatement({ entries }))).toEqual({
    openingBalance: 1000_00,
    entries: [
      { credit: 500_50, payment: 0, balance: 1500_50 },
      { credit: 0, payment: 1800_00, balance: -299_50 },
    ],
    totalCredit: 500_50,
    totalPayment: 1800_00,
    closingBalance: -299_50,
  });
});

test.each([ROWS_PER_BATCH, 2 * ROWS_PER_BATCH + 1])(
  'carries the running balance through %i entries of one day',
  async (entryCount) => {
    const entries = Array.from({ length: entryCount }, () => ({ poisha: 1 }));

    const table = parseTable(await renderStatement({ entries }));

    expect(table.entries.map(({ balance }) => balance)).toEqual(
      entries.map((_, index) => index + 1)
    );
  }
);

test('prints a name and a note as text', async () => {
  const body = await renderStatement({
    name: 'লক্ষ্মী <স্টোর>',
    entries: [{ poisha: 100, note: '</table><b>oil' }],
  });

  expect(body).toContain('লক্ষ্মী &lt;স্টোর&gt;');
  expect(body).toContain('&lt;/table&gt;&lt;b&gt;oil');
});

test('says how to pay only when something is due', async () => {
  expect(await renderStatement({ entries: [{ poisha: 100 }] })).toContain(
    SENDER.paymentInstructions
  );
  expect(await renderStatement({ entries: [{ poisha: -100 }] })).not.toContain(
    SENDER.paymentInstructions
  );
});

test('a Bangla statement has no Latin letter or digit of its own', async () => {
  const sender = { ...SENDER, shopName: 'কামাল স্টোর', paymentInstructions: null };

  const body = await renderStatement(
    { name: 'রহিম', entries: [{ poisha: 1_23_456_50 }, { poisha: -2_00_000_00 }] },
    { language: 'bn', sender }
  );

  expect(body).toContain('৳১,২৩,৪৫৬.৫০');
  expect(body.replace(/<[^>]*>/g, '')).not.toMatch(/[a-z\d]/i);
});

test("the all-time range covers an entry dated after the phone's today", async () => {
  const entries = [
    { poisha: 100, date: '2026-07-01' },
    { poisha: 100, date: TODAY },
  ];
  const { ledger, customerIds } = await openLedgerWithCustomers([{ entries }]);

  const range = await ledger.runQuery((executor) =>
    getAllTimeRange(executor, customerIds[0], '2026-08-01')
  );

  expect(range).toEqual({ from: '2026-07-01', to: TODAY });
});
