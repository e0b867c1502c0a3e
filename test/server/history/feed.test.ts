import { historyPageSchema } from '@domain/contracts/history';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { createRecharge, fundWallet, sendBillPayment, sendTopup } from '@test/support/testPayments';
import { beforeAll, expect, test, vi } from 'vitest';

const server = setUpTestServer();
let account;
let recharge;

// Dhaka is 6 hours ahead, so 1 March begins there at 18:00 UTC on 28 February.
beforeAll(async () => {
  server.clock.setTime(new Date('2026-02-28T17:00Z'));
  account = await server.createAccount();
  await fundWallet(account, 1000_00);
  recharge = await createRecharge(account, 'success', { phone: '01712345678' });
  server.clock.setTime(new Date('2026-02-28T18:00Z'));
  await createRecharge(account, 'failed', {
    phone: '01899999999',
    operator: 'robi',
    amount: 50_00,
  });
  await server.queryRows('update billers set fee = 5');
  await sendBillPayment(account, { biller: 'amber-it', account: 'Rahim.Mia', amount: 200_00 });
  await createRecharge(account, 'pending', {
    phone: '01888888888',
    operator: 'robi',
    amount: 20_00,
  });
  await fundWallet(await server.createAccount(), 77_00);
});

const fetchBody = async (path, query, { api } = account) =>
  (await api.get(`${path}?${new URLSearchParams(query)}`)).body;
const listTakaAmounts = async (query) =>
  (await fetchBody('/transactions', query)).items.map(({ amount }) => amount / 100);

test('the feed merges transactions and account events, newest first', async () => {
  const { items } = historyPageSchema.parse(await fetchBody('/history', {}));

  const labels = items.map((item) => item.transaction?.kind ?? item.event.type);

  expect(labels).toEqual([
    'recharge',
    'bill',
    'recharge',
    'recharge',
    'topup',
    'pinChanged',
    'signIn',
  ]);
});

test.each([
  [{ type: 'event' }, ['event', 'event']],
  [{ type: 'bill,event' }, ['transaction', 'event', 'event']],
  [{ type: 'event', from: '2026-03-01' }, []],
  [{ type: 'event', status: 'success' }, []],
  [{ status: 'pending' }, ['transaction']],
])('the feed under %j holds %j', async (query, expectedTypes) => {
  expect((await fetchBody('/history', query)).items.map(({ itemType }) => itemType)).toEqual(
    expectedTypes
  );
});

test.each([
  [{ type: 'recharge' }, [20, 50, 100]],
  [{ type: 'bill,topup,bill' }, [200, 1000]],
  [{ status: 'failed,refunded' }, [50]],
  [{ type: 'recharge,bill', status: 'pending,success' }, [20, 200, 100]],
  [{ operatorOrBiller: 'robi' }, [20, 50]],
  [{ from: '2026-03-01' }, [20, 200, 50]],
  [{ from: '2026-02-28', to: '2026-02-28' }, [100, 1000]],
  [{ from: '1900-01-01', to: '9998-12-31' }, [20, 200, 50, 100, 1000]],
  [{ search: '\u2068+880 1712-345678\u2069' }, [100]],
  [{ search: '০১৭১২-৩৪৫' }, [100]],
  [{ search: '2345678' }, [100]],
  [{ search: 'RAHIM.m' }, [200]],
  [{ search: 'ra' }, [200]],
  [{ search: 'dk' }, [20, 200, 50, 100, 1000]],
  [{ search: 'hi' }, []],
  [{ search: 'him' }, [200]],
  [{ search: '%' }, []],
  [{ search: 'রহিম' }, []],
  [{ search: ' ' }, [20, 200, 50, 100, 1000]],
])('the filter %j lists and counts %j', async (query, expectedAmounts) => {
  expect(await listTakaAmounts(query)).toEqual(expectedAmounts);
  expect((await fetchBody('/history/totals', query)).transactionCount).toBe(expectedAmounts.length);
});

test.each(['reference', 'providerRef'])(
  'search finds a payment by its %s in any letter case',
  async (field) => {
    expect(await listTakaAmounts({ search: recharge[field].toLowerCase() })).toEqual([100]);
  }
);

test('totals separate what was spent, added and refunded', async () => {
  expect(await fetchBody('/history/totals', {})).toEqual({
    transactionCount: 5,
    spent: 325_00,
    added: 1000_00,
    refunded: 50_00,
  });
});

test('the spending report includes fees and leaves out refunds and top-ups', async () => {
  expect(
    await fetchBody('/reports/spending', { from: '2026-02-10', to: '2026-03-31' })
  ).toMatchObject({
    total: { count: 3, amount: 325_00 },
    byKind: [
      { kind: 'bill', amount: 205_00 },
      { kind: 'recharge', amount: 120_00 },
    ],
    byOperator: [
      { code: 'grameenphone', amount: 100_00 },
      { code: 'robi', name: { bn: 'রবি' }, amount: 20_00 },
    ],
    byBiller: [{ code: 'amber-it', amount: 205_00 }],
    byMonth: [
      { month: '2026-02', amount: 100_00 },
      { month: '2026-03', amount: 225_00 },
    ],
  });
});

test('paging returns every item once when all share one millisecond', async () => {
  const now = vi.spyOn(server.clock, 'now').mockReturnValue(new Date('2026-03-02T00:00Z'));
  const otherAccount = await server.createAccount();
  for (let index = 0; index < 7; index++) await sendTopup(otherAccount, 10_00);
  now.mockRestore();

  const ids = [];
  let cursor = null;
  do {
    const page = await fetchBody('/history', { limit: 2, ...(cursor && { cursor }) }, otherAccount);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor !== null);

  expect([ids.length, new Set(ids).size]).toEqual([9, 9]);
});

test.each(['/history', '/transactions', '/notifications'])(
  'an empty cursor selects the first page of %s',
  async (path) => {
    expect(await fetchBody(path, { cursor: '' })).toEqual(await fetchBody(path, {}));
  }
);

test.each([{ cursor: 'x' }, { status: 'paid' }, { from: '2026-02-30' }, { limit: 1001 }])(
  '%j is rejected',
  async (query) => {
    expect((await fetchBody('/history', query)).error.code).toBe('invalid_request');
  }
);
