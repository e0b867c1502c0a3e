import { readdirSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { pullLedger } from '@test/support/ledger/plainClient';
import { OFFLINE, ONLINE } from '@test/support/ledger/SimulatedPhone';
import { addEntry, getBalance, getTimeline, syncPhones } from '@test/support/ledger/testPhone';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { createTwoPhoneAccount } from './twoPhoneAccount';

const server = setUpTestServer();

async function queueThreeEntries() {
  const { account, customer, phoneA: phone } = await createTwoPhoneAccount(server);
  for (const amount of [100, 200, 400]) await addEntry(phone, customer, amount);
  return { account, customer, phone };
}

test('L7: changes that got a 401 are sent after signing in again', async () => {
  const { account, phone } = await queueThreeEntries();
  await server.api.post('/auth/logout', { token: account.token });
  await phone.ledger.syncNow();
  expect(phone.ledger.getStatus()).toMatchObject({
    syncErrorCode: 'unauthorized',
    pendingCount: 3,
  });
  await phone.signOut();

  const { api } = (phone.account = await server.signIn(account));
  await phone.restart();
  await syncPhones(phone);

  expect((await pullLedger(api)).customers).toMatchObject([{ balance: 700 }]);
});

test.each([
  [0, ONLINE],
  [3, OFFLINE],
])('flushChanges reports %i pending changes', async (expectedCount, network) => {
  const { phone } = await queueThreeEntries();
  phone.network = network;

  expect(await phone.ledger.flushChanges()).toBe(expectedCount);
});

test('sign-out leaves no file of the replica', async () => {
  const { phone } = await queueThreeEntries();

  await phone.signOut();

  expect(readdirSync(phone.directory)).toEqual([]);
});

test('the offline cache lasts across a restart and until sign-out', async () => {
  const { phone } = await queueThreeEntries();
  await phone.ledger.cache.setItem('home', 'balance');
  await phone.restart();
  expect(await phone.ledger.cache.getItem('home')).toBe('balance');

  await phone.signOut();
  await phone.restart();

  expect(await phone.ledger.cache.getItem('home')).toBeNull();
});

test("another account on the phone neither sees nor sends the first one's queue", async () => {
  const { account, customer, phone } = await queueThreeEntries();
  await phone.signOut();

  phone.account = await server.createAccount();
  await phone.restart();
  expect(await getTimeline(phone, customer)).toEqual([]);
  await syncPhones(phone);
  expect(phone.ledger.getStatus()).toMatchObject({ pendingCount: 0, rejectedChanges: [] });

  phone.account = account;
  await phone.restart();
  await syncPhones(phone);
  expect(await getBalance(phone, customer)).toBe(700);
});

test('no request starts after the ledger is closed', async () => {
  const { phone } = await queueThreeEntries();
  phone.network = vi.fn(ONLINE);

  await Promise.all([phone.ledger.syncNow(), phone.ledger.close()]);

  expect(phone.network).not.toHaveBeenCalled();
});
