import { expect, test, vi } from 'vitest';
import { toDhakaDate } from '@domain/dates';
import { DAY_MS, SECOND_MS } from '@domain/duration';
import { toPoisha } from '@domain/money';
import { pullLedger, pushChanges } from '@test/support/ledger/plainClient';
import { DROPS_RESPONSES, OFFLINE, ONLINE } from '@test/support/ledger/SimulatedPhone';
import {
  addCustomer,
  addEntry,
  getBalance,
  getTimeline,
  syncPhones,
} from '@test/support/ledger/testPhone';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { createTwoPhoneAccount } from './twoPhoneAccount';

const YEAR_MS = 365 * DAY_MS;
const PAST_DATE = '2020-01-01';

const server = setUpTestServer();

test('L4: an entry whose response is lost is stored once', async () => {
  const { account, customer, phoneA } = await createTwoPhoneAccount(server);
  await addEntry(phoneA, customer, 50_000);
  phoneA.network = DROPS_RESPONSES;
  expect(await phoneA.ledger.syncNow()).toBe(false);

  phoneA.network = ONLINE;
  await syncPhones(phoneA);

  expect((await pullLedger(account.api)).entries).toMatchObject([{ amount: 50_000 }]);
  expect(await getBalance(phoneA, customer)).toBe(50_000);
});

test('L5: an edit made before the response arrives reaches both phones', async () => {
  const { customer, phoneA, phoneB } = await createTwoPhoneAccount(server);
  const entry = await addEntry(phoneA, customer, 100);
  phoneA.network = async (request, deliverRequest) => {
    phoneA.network = OFFLINE;
    const response = await deliverRequest(request);
    await phoneA.ledger.saveEntry({ ...entry, amount: toPoisha(150) });
    return response;
  };
  await phoneA.ledger.syncNow();
  expect(await getBalance(phoneA, customer)).toBe(150);

  phoneA.network = ONLINE;
  await syncPhones(phoneA, phoneB);

  expect(await getBalance(phoneA, customer)).toBe(150);
  expect(await getBalance(phoneB, customer)).toBe(150);
});

test('L6: an edit wins against an entry from a phone whose clock is a year fast', async () => {
  const { customer, phoneA, phoneB } = await createTwoPhoneAccount(server);
  phoneA.getDeviceTime = () => Date.now() + YEAR_MS;
  const entry = await addEntry(phoneA, customer, 100, { date: PAST_DATE });
  phoneA.network = DROPS_RESPONSES;
  await phoneA.ledger.syncNow();
  await syncPhones(phoneB);

  await phoneB.ledger.saveEntry({ ...entry, amount: toPoisha(200) });
  phoneA.network = ONLINE;
  await syncPhones(phoneB, phoneA, phoneB);

  expect(await getBalance(phoneA, customer)).toBe(200);
  expect(await getBalance(phoneB, customer)).toBe(200);
});

test('an edit from a phone whose clock is a year slow replaces the version that it saw', async () => {
  const { customer, phoneA, phoneB } = await createTwoPhoneAccount(server);
  const entry = await addEntry(phoneA, customer, 100);
  await syncPhones(phoneA, phoneB);

  phoneB.getDeviceTime = () => Date.now() - YEAR_MS;
  await phoneB.ledger.saveEntry({ ...entry, amount: toPoisha(200) });
  await syncPhones(phoneB, phoneA);

  expect(await getBalance(phoneA, customer)).toBe(200);
});

test('a late request from a fast clock does not undo the edit that followed it', async () => {
  const { account, customer, phoneA } = await createTwoPhoneAccount(server);
  phoneA.getDeviceTime = () => Date.now() + YEAR_MS;
  const entry = await addEntry(phoneA, customer, 100, { date: PAST_DATE });
  const failingNetwork = (phoneA.network = vi.fn(OFFLINE));
  await phoneA.ledger.syncNow();
  await phoneA.ledger.saveEntry({ ...entry, amount: toPoisha(150) });
  phoneA.network = ONLINE;
  await syncPhones(phoneA);

  const [lateRequest] = failingNetwork.mock.calls[0];
  const { entries } = await pushChanges(account.api, lateRequest);

  expect(entries).toMatchObject([{ amount: 150 }]);
});

test("a phone with a wrong clock keeps the server's date across a restart", async () => {
  const { phoneA } = await createTwoPhoneAccount(server);
  phoneA.getDeviceTime = () => Date.now() + YEAR_MS;

  await syncPhones(phoneA);
  await phoneA.restart();

  expect(phoneA.ledger.getToday()).toBe(toDhakaDate(server.clock.now()));
});

test('an entry is marked as unsynced until the server confirms it', async () => {
  const { customer, phoneA } = await createTwoPhoneAccount(server);
  await addEntry(phoneA, customer, 100);
  await syncPhones(phoneA);

  await addEntry(phoneA, customer, 200);

  expect(await getTimeline(phoneA, customer)).toMatchObject([
    { isUnsynced: true },
    { isUnsynced: false },
  ]);
  expect(phoneA.ledger.getStatus().pendingCount).toBe(1);
});

test('a write is synced automatically', async () => {
  const { account, customer, phoneA } = await createTwoPhoneAccount(server);
  phoneA.ledger.startAutoSync();
  await syncPhones(phoneA);

  await addEntry(phoneA, customer, 100);

  await expect
    .poll(() => pullLedger(account.api), { timeout: 30 * SECOND_MS })
    .toMatchObject({ entries: [{ amount: 100 }] });
});

test('a queue of more than one request, with the longest notes, is sent in full', async () => {
  const { customer, phoneA, phoneB } = await createTwoPhoneAccount(server);
  const entry = await addEntry(phoneA, customer, 1, { note: '🌾'.repeat(500) });
  await phoneA.duplicateQueuedChange(entry.id, 599);

  await syncPhones(phoneA, phoneB);

  expect(await getBalance(phoneB, customer)).toBe(600);
});

test.each([
  [true, ONLINE],
  [false, OFFLINE],
])('ensureCustomerSynced resolves with %s according to the network', async (expected, network) => {
  const { phoneA } = await createTwoPhoneAccount(server);
  const { id } = await addCustomer(phoneA);
  phoneA.network = network;

  expect(await phoneA.ledger.ensureCustomerSynced(id)).toBe(expected);
});

test('an entry that two phones each delete and undo is stored once', async () => {
  const { customer, phoneA, phoneB } = await createTwoPhoneAccount(server);
  const entry = await addEntry(phoneA, customer, 100);
  await syncPhones(phoneA, phoneB);

  for (const { ledger } of [phoneA, phoneB]) {
    await ledger.undoEntryDeletion(await ledger.deleteEntry(entry.id));
  }
  await syncPhones(phoneA, phoneB);

  expect(await getBalance(phoneB, customer)).toBe(100);
});
