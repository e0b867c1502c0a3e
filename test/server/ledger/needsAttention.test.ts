import { expect, test } from 'vitest';
import { DAY_MS } from '@domain/duration';
import { toPoisha, ZERO_POISHA } from '@domain/money';
import { addCustomer, addEntry, getBalance, syncPhones } from '@test/support/ledger/testPhone';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { createTwoPhoneAccount } from './twoPhoneAccount';

const server = setUpTestServer();

/** Phone A adds two entries offline. Phone B deletes the first one's customer meanwhile. */
async function createRejectedEntry() {
  const { customer, phoneA, phoneB } = await createTwoPhoneAccount(server);
  const entry = await addEntry(phoneA, customer, 500);
  const otherCustomer = await addCustomer(phoneA, { name: 'Karim' });
  await addEntry(phoneA, otherCustomer, 30);
  await phoneB.ledger.deleteCustomer(customer.id, ZERO_POISHA);
  await syncPhones(phoneB, phoneA, phoneB);
  return { phoneA, phoneB, entry, otherCustomer };
}

test('an entry for a customer deleted elsewhere needs attention, also after a restart', async () => {
  const { phoneA, entry } = await createRejectedEntry();

  await phoneA.restart();

  expect(phoneA.ledger.getStatus()).toMatchObject({
    pendingCount: 0,
    rejectedChanges: [{ code: 'customer_deleted', record: entry }],
  });
});

test('a rejected entry does not block the changes after it', async () => {
  const { phoneB, otherCustomer } = await createRejectedEntry();

  expect(await getBalance(phoneB, otherCustomer)).toBe(30);
});

test('a rejected entry can be moved to another customer', async () => {
  const { phoneA, phoneB, entry, otherCustomer } = await createRejectedEntry();

  await phoneA.ledger.resubmitRejectedEntry(entry.id, { customerId: otherCustomer.id });
  await syncPhones(phoneA, phoneB);

  expect(phoneA.ledger.getStatus().rejectedChanges).toEqual([]);
  expect(await getBalance(phoneB, otherCustomer)).toBe(530);
});

test('a rejected entry can be discarded', async () => {
  const { phoneA, entry } = await createRejectedEntry();

  await phoneA.ledger.discardRejectedChange(entry.id);
  await phoneA.restart();

  expect(phoneA.ledger.getStatus().rejectedChanges).toEqual([]);
});

test('a rejected entry is recovered from the replica if the queue is corrupt', async () => {
  const { phoneA, entry } = await createRejectedEntry();

  await phoneA.restartWithCorruptQueue();

  expect(phoneA.ledger.getStatus().rejectedChanges).toMatchObject([{ record: entry }]);
});

/** An entry of 100 is edited to 250 and to a date that is in the server's future. */
async function createRejectedEdit() {
  const { customer, phoneA: phone } = await createTwoPhoneAccount(server);
  const entry = await addEntry(phone, customer, 100);
  phone.getDeviceTime = () => Date.now() + 3 * DAY_MS;
  await phone.ledger.saveEntry({ ...entry, amount: toPoisha(250), date: phone.ledger.getToday() });
  await syncPhones(phone);
  return { phone, customer, entry };
}

test('a rejected edit is reverted in the replica', async () => {
  const { phone, customer } = await createRejectedEdit();

  expect(await getBalance(phone, customer)).toBe(100);
});

test('correcting a rejected edit updates the same entry', async () => {
  const { phone, customer, entry } = await createRejectedEdit();

  await phone.ledger.resubmitRejectedEntry(entry.id, { date: entry.date });
  await syncPhones(phone);

  expect(await getBalance(phone, customer)).toBe(250);
});

test('a rejected edit cannot be resubmitted before its entry is restored', async () => {
  const { phone, customer, entry } = await createRejectedEdit();
  // The pending edit puts the customer in the next replica before any download.
  await phone.ledger.saveCustomer({ ...customer, note: 'Edited' });
  await phone.signOut();
  await phone.restart();

  await expect(
    phone.ledger.resubmitRejectedEntry(entry.id, { date: entry.date })
  ).rejects.toMatchObject({ code: 'restore_incomplete' });
});

test('saving a rejected customer again resubmits its entries', async () => {
  const { account, phoneA, phoneB } = await createTwoPhoneAccount(server);
  const setCustomerCount = (count: number) =>
    server.queryRows('update ledger_counters set customer_count = $2 where owner_id = $1', [
      account.userId,
      count,
    ]);
  await setCustomerCount(20_000);
  const customer = await addCustomer(phoneA);
  await addEntry(phoneA, customer, 500);
  await syncPhones(phoneA);
  expect(phoneA.ledger.getStatus().rejectedChanges).toHaveLength(2);

  await setCustomerCount(1);
  await phoneA.ledger.saveCustomer(customer);
  await syncPhones(phoneA, phoneB);

  expect(phoneA.ledger.getStatus().rejectedChanges).toEqual([]);
  expect(await getBalance(phoneB, customer)).toBe(500);
});
