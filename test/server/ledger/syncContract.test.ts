import { expect, test } from 'vitest';
import { addDays, toDhakaDate } from '@domain/dates';
import { MAX_ENTRY_AMOUNT } from '@domain/ledger/limits';
import {
  buildCustomer,
  buildEntry,
  getTimeMinutesAgo,
  pullLedger,
  pushChanges,
} from '@test/support/ledger/plainClient';
import { setUpTestServer } from '@test/support/setUpTestServer';

const server = setUpTestServer();

async function createLedger() {
  const { api, userId } = await server.createAccount({ pin: null });
  const customer = buildCustomer();
  const { cursor } = await pushChanges(api, { customers: [customer] });
  return { api, userId, customer, cursor };
}

test('an entry changes the balance and last activity of its customer, and not updatedAt', async () => {
  const { api, customer, cursor } = await createLedger();
  const credit = buildEntry(customer, { amount: 100_000 });
  const payment = buildEntry(customer, {
    type: 'payment',
    amount: 30_000,
    createdAt: getTimeMinutesAgo(5),
  });

  const { customers } = await pushChanges(api, { cursor, entries: [payment, credit] });

  expect(customers).toMatchObject([
    { ...customer, balance: 70_000, lastActivityAt: payment.createdAt },
  ]);
});

test('deleting the latest entry moves the last activity back', async () => {
  const { api, customer } = await createLedger();
  const earlierEntry = buildEntry(customer, { createdAt: getTimeMinutesAgo(30) });
  const latestEntry = buildEntry(customer, { createdAt: getTimeMinutesAgo(5) });
  const { cursor } = await pushChanges(api, { entries: [earlierEntry, latestEntry] });

  const { customers } = await pushChanges(api, {
    cursor,
    entries: [{ ...latestEntry, deleted: true }],
  });

  expect(customers).toMatchObject([
    { balance: earlierEntry.amount, lastActivityAt: earlierEntry.createdAt },
  ]);
});

test('an entry that moves to another customer changes both balances', async () => {
  const { api, customer } = await createLedger();
  const otherCustomer = buildCustomer({ name: 'Karim' });
  const entry = buildEntry(customer);
  await pushChanges(api, { customers: [otherCustomer], entries: [entry] });

  const movedEntry = { ...entry, customerId: otherCustomer.id, updatedAt: getTimeMinutesAgo(1) };
  const { customers } = await pushChanges(api, { entries: [movedEntry] });

  expect(Object.fromEntries(customers.map(({ name, balance }) => [name, balance]))).toEqual({
    Rahim: 0,
    Karim: entry.amount,
  });
});

test('a current cursor returns nothing', async () => {
  const { api, cursor } = await createLedger();

  expect(await pushChanges(api, { cursor })).toMatchObject({
    cursor,
    hasMore: false,
    customers: [],
    entries: [],
  });
});

test('text is normalised as it is in the app', async () => {
  const { api, cursor } = await createLedger();
  const typed = buildCustomer({ name: ' Karim\u0000  Mia ', phone: '০১৭১২-৩৪৫৬৭৮', note: ' ' });

  const { customers } = await pushChanges(api, { cursor, customers: [typed] });

  expect(customers).toMatchObject([{ name: 'Karim Mia', phone: '+8801712345678', note: null }]);
});

test('a client that omits the promised date does not clear it', async () => {
  const { api, customer } = await createLedger();
  const promisedDate = '2030-01-15';
  await pushChanges(api, {
    customers: [{ ...customer, promisedDate, updatedAt: getTimeMinutesAgo(2) }],
  });

  const renamedCustomer = { ...customer, name: 'Rahim Mia', updatedAt: getTimeMinutesAgo(1) };
  const { customers } = await pushChanges(api, { customers: [renamedCustomer] });

  expect(customers).toMatchObject([{ name: 'Rahim Mia', promisedDate }]);
});

test.each([
  ['a zero amount', { amount: 0 }, 'invalid_record'],
  ['a fractional amount', { amount: 10.5 }, 'invalid_record'],
  ['an amount over the limit', { amount: MAX_ENTRY_AMOUNT + 1 }, 'invalid_record'],
  ['a note over the limit', { note: 'ক'.repeat(501) }, 'invalid_record'],
  ['a date that does not exist', { date: '2025-02-30' }, 'invalid_record'],
  ['the year 0000', { updatedAt: '0000-01-01T00:00:00Z' }, 'invalid_record'],
  ['a future date', { date: addDays(toDhakaDate(Date.now()), 2) }, 'future_date'],
  ['an unknown customer', { customerId: buildCustomer().id }, 'unknown_customer'],
])('an entry with %s is rejected without blocking the rest', async (_description, fields, code) => {
  const { api, customer } = await createLedger();
  const [invalid, valid] = [buildEntry(customer, fields), buildEntry(customer)];

  const response = await pushChanges(api, { entries: [invalid, valid] });

  expect(response).toMatchObject({ rejected: [{ id: invalid.id, code }], entries: [valid] });
});

test('rows that are not records are rejected one by one', async () => {
  const { api } = await createLedger();

  const { rejected } = await pushChanges(api, { customers: [null, 7], entries: [{ id: 'abc' }] });

  expect(rejected.map(({ id }) => id)).toEqual(['', '', 'abc']);
});

test('a rejected edit returns the stored version', async () => {
  const { api, customer, cursor } = await createLedger();

  const response = await pushChanges(api, { cursor, customers: [{ ...customer, name: '' }] });

  expect(response).toMatchObject({ rejected: [{ id: customer.id }], customers: [customer] });
});

test('a request of 501 changes is rejected entirely', async () => {
  const { api, customer } = await createLedger();
  const entries = Array.from({ length: 501 }, () => buildEntry(customer));

  const { errorCode } = await api.post('/sync/ledger', { cursor: null, customers: [], entries });

  expect(errorCode).toBe('too_many_changes');
  expect((await pullLedger(api)).entries).toEqual([]);
});

test('a malformed cursor is rejected', async () => {
  const { api, cursor } = await createLedger();

  const { errorCode } = await api.post('/sync/ledger', { cursor: `${cursor}_entries_1_'` });

  expect(errorCode).toBe('invalid_request');
});

test('records past the limits of an account are rejected', async () => {
  const { api, userId, customer, cursor } = await createLedger();
  await server.queryRows(
    'update ledger_counters set customer_count = 19999, entry_count = 999999 where owner_id = $1',
    [userId]
  );
  const customers = [buildCustomer(), buildCustomer()];
  const entries = [buildEntry(customer), buildEntry(customer)];

  const { rejected } = await pushChanges(api, { cursor, customers, entries });

  expect(rejected).toEqual([
    { id: customers[1].id, code: 'customer_limit' },
    { id: entries[1].id, code: 'entry_limit' },
  ]);
});

test('the largest possible balance is stored exactly', async () => {
  const { api, userId, customer } = await createLedger();
  await server.queryRows(
    'update ledger_customers set balance = 9999990000000 where owner_id = $1',
    [userId]
  );

  const { customers } = await pushChanges(api, {
    entries: [buildEntry(customer, { amount: MAX_ENTRY_AMOUNT })],
  });

  expect(customers).toMatchObject([{ balance: 1_000_000 * MAX_ENTRY_AMOUNT }]);
});

test('a compact response omits an entry that was stored exactly as sent', async () => {
  const { api, customer, cursor } = await createLedger();
  const entry = buildEntry(customer, { note: null, transactionId: null });

  const response = await pushChanges(api, { cursor, entries: [entry], compact: true });

  expect(response).toMatchObject({ entries: [], customers: [{ balance: entry.amount }] });
});

test('a compact response returns an entry whose timestamp the server corrected', async () => {
  const { api, customer, cursor } = await createLedger();
  const updatedAt = getTimeMinutesAgo(-600);
  const entry = buildEntry(customer, { note: null, transactionId: null, updatedAt });

  const { entries } = await pushChanges(api, { cursor, entries: [entry], compact: true });

  expect(entries).toMatchObject([{ id: entry.id }]);
});

test('a restore keeps a note that contains JSON syntax', async () => {
  const { api, customer } = await createLedger();
  const note = 'চাল "৫"\\],\n[null';
  await pushChanges(api, { entries: [buildEntry(customer, { note })] });

  expect((await pullLedger(api)).entries).toMatchObject([{ note }]);
});
