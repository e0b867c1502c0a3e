import { expect, test } from 'vitest';
import { toPoisha, ZERO_POISHA } from '@domain/money';
import { startSyncEpoch } from '@server/ledger/maintenance';
import { expectConvergence } from '@test/support/ledger/convergence';
import { pullLedger } from '@test/support/ledger/plainClient';
import { OFFLINE, ONLINE } from '@test/support/ledger/SimulatedPhone';
import {
  addCustomer,
  addEntry,
  getBalance,
  openTestPhone,
  syncPhones,
} from '@test/support/ledger/testPhone';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { createTwoPhoneAccount } from './twoPhoneAccount';

const TABLES = [
  'ledger_counters',
  'ledger_customers',
  'ledger_entries',
  'ledger_timestamp_corrections',
];

const server = setUpTestServer();

/** Copies the ledger tables and returns the function that restores them. */
async function createBackup() {
  for (const table of TABLES) {
    await server.queryRows(`drop table if exists backup_${table}`);
    await server.queryRows(`create table backup_${table} as table ${table}`);
  }
  return async () => {
    await server.queryRows('truncate ledger_counters cascade');
    for (const table of TABLES)
      await server.queryRows(`insert into ${table} table backup_${table}`);
  };
}

test('a phone sends back what the server lost, with its timestamps', async () => {
  const { account, customer, phoneA } = await createTwoPhoneAccount(server);
  const editedEntry = await addEntry(phoneA, customer, 100);
  const deleted = await addEntry(phoneA, customer, 200);
  const deletedCustomer = await addCustomer(phoneA);
  await syncPhones(phoneA);
  const restoreBackup = await createBackup();
  await phoneA.ledger.saveEntry({ ...editedEntry, amount: toPoisha(150) });
  await phoneA.ledger.deleteEntry(deleted.id);
  await phoneA.ledger.deleteCustomer(deletedCustomer.id, ZERO_POISHA);
  await addEntry(phoneA, await addCustomer(phoneA), 400);
  await syncPhones(phoneA);
  const { customers, entries } = await pullLedger(account.api);

  await restoreBackup();
  await syncPhones(phoneA);

  expect(await pullLedger(account.api)).toMatchObject({ customers, entries });
});

test('a queued entry for a customer that the server lost is not rejected', async () => {
  const { phoneA, phoneB } = await createTwoPhoneAccount(server);
  const restoreBackup = await createBackup();
  const customer = await addCustomer(phoneA);
  await addEntry(phoneA, customer, 100);
  await syncPhones(phoneA);
  await addEntry(phoneA, customer, 20);

  await restoreBackup();
  await syncPhones(phoneA, phoneB);

  expect(phoneA.ledger.getStatus().rejectedChanges).toEqual([]);
  expect(await getBalance(phoneB, customer)).toBe(120);
});

test('a phone detects the restore even after another has raised the counter past its cursor', async () => {
  const { account, customer, phoneA, phoneB } = await createTwoPhoneAccount(server);
  const restoreBackup = await createBackup();
  await addEntry(phoneA, customer, 100);
  await addEntry(phoneB, customer, 20);
  await syncPhones(phoneA, phoneB);

  await restoreBackup();
  for (const amount of [1, 1, 1]) await addEntry(phoneA, customer, amount);
  await syncPhones(phoneA, phoneB, phoneA);

  expect(await getBalance(phoneA, customer)).toBe(123);
  await expectConvergence(account.api, [phoneA, phoneB]);
});

test('a new epoch triggers a resend from a phone whose cursor is not ahead', async () => {
  const { account, customer, phoneA } = await createTwoPhoneAccount(server);
  const restoreBackup = await createBackup();
  await addEntry(phoneA, customer, 100);
  await syncPhones(phoneA);

  await restoreBackup();
  await startSyncEpoch(server.dependencies.database.executor);
  const newPhone = await openTestPhone(account);
  for (const amount of [1, 1, 1]) await addEntry(newPhone, customer, amount);
  await syncPhones(newPhone, phoneA, newPhone);

  expect(await getBalance(newPhone, customer)).toBe(103);
});

test('a resend of several requests continues after an interruption and a restart', async () => {
  const { customer, phoneA, phoneB } = await createTwoPhoneAccount(server);
  const restoreBackup = await createBackup();
  await phoneA.duplicateQueuedChange((await addEntry(phoneA, customer, 1)).id, 449);
  await syncPhones(phoneA);
  await restoreBackup();
  phoneA.network = (request, deliverRequest) => {
    if (request.entries.length > 0) phoneA.network = OFFLINE;
    return deliverRequest(request);
  };
  expect(await phoneA.ledger.syncNow()).toBe(false);

  phoneA.network = ONLINE;
  await phoneA.restart();
  await syncPhones(phoneA, phoneB);

  expect(await getBalance(phoneB, customer)).toBe(450);
});

test('sign-out sends back what the server lost, although the queue is empty', async () => {
  const { account, customer, phoneA } = await createTwoPhoneAccount(server);
  const restoreBackup = await createBackup();
  await addEntry(phoneA, customer, 100);
  await syncPhones(phoneA);
  await restoreBackup();

  await phoneA.ledger.flushChanges();

  expect((await pullLedger(account.api)).entries).toMatchObject([{ amount: 100 }]);
});

test('a lost entry whose customer was deleted since needs attention', async () => {
  const { customer, phoneA, phoneB } = await createTwoPhoneAccount(server);
  const restoreBackup = await createBackup();
  const entry = await addEntry(phoneA, customer, 100);
  await syncPhones(phoneA);

  await restoreBackup();
  await phoneB.ledger.deleteCustomer(customer.id, ZERO_POISHA);
  await syncPhones(phoneB, phoneA);

  expect(phoneA.ledger.getStatus().rejectedChanges).toMatchObject([{ record: entry }]);
});

/** The server has lost an entry of 100. The phone goes offline as soon as it detects that. */
async function createInterruptedResend() {
  const { account, customer, phoneA: phone } = await createTwoPhoneAccount(server);
  const restoreBackup = await createBackup();
  await addEntry(phone, customer, 100);
  await syncPhones(phone);
  await restoreBackup();
  phone.network = (request, deliverRequest) => {
    phone.network = OFFLINE;
    return deliverRequest(request);
  };
  await phone.ledger.syncNow();
  return { account, phone };
}

test('flushChanges counts the records that are left to resend', async () => {
  const { phone } = await createInterruptedResend();

  expect(await phone.ledger.flushChanges()).toBe(2);
});

test('a resend that sign-out interrupts resumes at the next sign-in', async () => {
  const { account, phone } = await createInterruptedResend();
  await phone.signOut();

  phone.network = ONLINE;
  await phone.restart();
  await syncPhones(phone);

  expect((await pullLedger(account.api)).entries).toMatchObject([{ amount: 100 }]);
});

test('sign-out deletes the offline cache during a resend too', async () => {
  const { phone } = await createInterruptedResend();
  await phone.ledger.cache.setItem('home', 'balance');

  await phone.signOut();
  await phone.restart();

  expect(await phone.ledger.cache.getItem('home')).toBeNull();
});
