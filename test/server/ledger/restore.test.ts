import { beforeAll, expect, test, vi } from 'vitest';
import { seedGeneratedLedger } from '@dev/server/ledger/generatedLedger';
import type { LedgerRecords } from '@dev/server/ledger/uploadLedger';
import { toPoisha } from '@domain/money';
import { expectConvergence } from '@test/support/ledger/convergence';
import {
  buildCustomer,
  buildEntry,
  getTimeMinutesAgo,
  pushChanges,
} from '@test/support/ledger/plainClient';
import { OFFLINE, ONLINE, type SimulatedPhone } from '@test/support/ledger/SimulatedPhone';
import {
  addEntry,
  getBalance,
  getTimeline,
  openTestPhone,
  startNewPhone,
  syncPhones,
} from '@test/support/ledger/testPhone';
import { setUpTestServer } from '@test/support/setUpTestServer';
import type { TestAccount } from '@test/support/testAccounts';

const server = setUpTestServer();

// Seeding takes seconds, so the tests share one account and compare with its current state.
let account: TestAccount;
let records: LedgerRecords;

beforeAll(async () => {
  account = await server.createAccount();
  records = await seedGeneratedLedger(server.dependencies, account.userId, {
    customerCount: 50,
    entryCount: 10_500,
  });
  // The restore's own order: the first customer arrives in the first page and the last in the last.
  records.customers.sort((left, right) => (left.id < right.id ? -1 : 1));
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
});

const listCredits = (customer: { id: string }) =>
  records.entries.filter(({ customerId, type }) => customerId === customer.id && type === 'credit');

async function readServerTotals() {
  const [totals] = await server.queryRows(
    `select (sum(greatest(balance, 0)) * 100)::float8 as receivable, sum(entry_count)::int as "entryCount"
     from ledger_customers where owner_id = $1 and not deleted`,
    [account.userId]
  );
  return totals;
}

/** Syncs over a connection that fails after `requestCount` requests. */
async function syncUntilDisconnect(phone: SimulatedPhone, requestCount: number) {
  let remainingCount = requestCount;
  phone.network = (...args) => (remainingCount-- > 0 ? ONLINE : OFFLINE)(...args);
  await phone.ledger.syncNow();
  phone.network = ONLINE;
}

async function startRestore(requestCount: number) {
  const phone = await startNewPhone(account);
  await syncUntilDisconnect(phone, requestCount);
  return phone;
}

test('L1: over 10,000 entries are all there after a restart', async () => {
  const phone = await openTestPhone(account);

  await phone.restart();

  const totals = await phone.ledger.getTotals();
  expect(totals).toMatchObject(await readServerTotals());
  expect(totals.entryCount).toBeGreaterThan(10_000);
});

test('totals read before the first page are marked as not downloaded', async () => {
  const { ledger } = await startRestore(0);

  expect(await ledger.getTotals()).toMatchObject({ hasDownloadedCustomers: false });
});

test('the list is right after the first page', async () => {
  const { ledger } = await startRestore(1);

  expect(ledger.getStatus().isRestoring).toBe(true);
  expect((await ledger.getTotals()).receivable).toBe((await readServerTotals()).receivable);
});

test('each page reports progress, and only the first and the last restart reads', async () => {
  const { ledger } = await startNewPhone(account);
  const progressValues = new Set();
  const onChange = vi.fn();
  ledger.subscribeToStatus(() => progressValues.add(ledger.getStatus().restoreProgress));
  ledger.subscribeToChanges(onChange);

  await ledger.syncNow();

  expect(progressValues.size).toBe(5);
  expect(onChange).toHaveBeenCalledTimes(2);
});

test('running balances wait for the end of the restore', async () => {
  const phone = await startRestore(2);

  const [newestEntry] = await getTimeline(phone, records.customers[0]);

  expect(newestEntry.runningBalance).toBeNull();
});

test('an interrupted restore resumes after a restart', async () => {
  const phone = await startRestore(2);
  await phone.restart();
  expect(phone.ledger.getStatus().restoreProgress).toBeCloseTo(0.48, 1);

  phone.network = vi.fn(ONLINE);
  await syncPhones(phone);

  expect(phone.network).toHaveBeenCalledTimes(2);
  expect(await phone.ledger.getTotals()).toMatchObject(await readServerTotals());
});

test('writes during a restore give the right balance before, during and after their sync', async () => {
  const phone = await startRestore(2);
  const customer = records.customers[1];
  const [edited, deleted] = listCredits(customer);
  const expectedBalance = Number(await getBalance(phone, customer)) + 500 + 7 - deleted.amount;

  await addEntry(phone, customer, 500);
  await phone.ledger.saveEntry({ ...edited, amount: toPoisha(edited.amount + 7) });
  await phone.ledger.deleteEntry(deleted.id);
  expect(await getBalance(phone, customer)).toBe(expectedBalance);
  await syncUntilDisconnect(phone, 1);
  expect(await getBalance(phone, customer)).toBe(expectedBalance);
  await syncPhones(phone);
  expect(await getBalance(phone, customer)).toBe(expectedBalance);
});

test('a kill before an acknowledged entry leaves the queue does not count it twice', async () => {
  const phone = await startRestore(1);
  const customer = records.customers[2];
  await addEntry(phone, customer, 500);
  const expectedBalance = await getBalance(phone, customer);
  phone.beforeWrite = () => phone.kill();
  await syncUntilDisconnect(phone, 1);

  phone.beforeWrite = null;
  await phone.restart();

  expect(phone.ledger.getStatus().pendingCount).toBe(1);
  expect(await getBalance(phone, customer)).toBe(expectedBalance);
});

test('changes made elsewhere during a restore arrive, for stored and for unsent pages', async () => {
  const phone = await startRestore(2);
  const newCustomer = buildCustomer({ id: '00000000-0000-4000-8000-000000000000' });
  const entries = [records.customers[0], records.customers[49]].flatMap((customer) => {
    const [edited, deleted] = listCredits(customer);
    return [
      { ...edited, date: '2020-01-01', amount: 1, updatedAt: getTimeMinutesAgo(0) },
      { ...deleted, deleted: true },
      buildEntry(customer),
    ];
  });
  await pushChanges(account.api, {
    customers: [newCustomer],
    entries: [...entries, buildEntry(newCustomer)],
  });

  await syncPhones(phone);

  await expectConvergence(account.api, [phone]);
});

test('customers that fill two pages count as downloaded only after both', async () => {
  const wholesaler = await server.createAccount();
  const size = { customerCount: 2600, entryCount: 100 };
  await seedGeneratedLedger(server.dependencies, wholesaler.userId, size);
  const phone = await startNewPhone(wholesaler);

  await syncUntilDisconnect(phone, 1);
  expect(await phone.ledger.getTotals()).toMatchObject({ hasDownloadedCustomers: false });
  await syncUntilDisconnect(phone, 1);
  expect(await phone.ledger.getTotals()).toMatchObject({ ...size, hasDownloadedCustomers: true });
});
