import { expect, test } from 'vitest';
import type { SimulatedPhone } from '@test/support/ledger/SimulatedPhone';
import { addCustomer, addEntry, syncPhones } from '@test/support/ledger/testPhone';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { createPartlySyncedAccount } from './twoPhoneAccount';

const server = setUpTestServer();

const createLedger = () =>
  createPartlySyncedAccount(server, { syncedPoisha: 700, queuedPoisha: 20 });

async function rebuildReplica(phone: SimulatedPhone) {
  await phone.signOut();
  await phone.restart();
}

async function listCustomers({ ledger }: SimulatedPhone) {
  return (await ledger.listCustomers({ limit: 10 })).items;
}

test('a customer with a queued edit is listed only once its balance is known', async () => {
  const { customer, phoneA: phone } = await createLedger();
  await phone.ledger.saveCustomer({ ...customer, name: 'Abdur Rahim' });

  await rebuildReplica(phone);
  expect(await listCustomers(phone)).toEqual([]);
  await syncPhones(phone);
  expect(await listCustomers(phone)).toMatchObject([{ name: 'Abdur Rahim', balance: 720 }]);
});

test('a customer that was added and edited offline is listed before the first page', async () => {
  const { phoneA: phone } = await createLedger();
  const newCustomer = await addCustomer(phone, { name: 'Karim' });
  await addEntry(phone, newCustomer, 50);
  await phone.ledger.saveCustomer({ ...newCustomer, name: 'Karim Mia' });

  await rebuildReplica(phone);

  expect(await listCustomers(phone)).toMatchObject([{ name: 'Karim Mia', balance: 50 }]);
});

test('a rejected customer cannot be saved again before its balance is known', async () => {
  const { customer, phoneA: phone } = await createLedger();
  await phone.ledger.saveCustomer({ ...customer, name: 'Abdur Rahim' });
  phone.network = (request, deliverRequest) =>
    deliverRequest({ ...request, customers: [{ id: customer.id }] });
  await syncPhones(phone);

  await rebuildReplica(phone);

  await expect(phone.ledger.saveCustomer(customer)).rejects.toMatchObject({
    code: 'restore_incomplete',
  });
});
