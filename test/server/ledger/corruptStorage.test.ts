import { readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { expectConvergence } from '@test/support/ledger/convergence';
import { pullLedger } from '@test/support/ledger/plainClient';
import {
  addCustomer,
  addEntry,
  getBalance,
  startNewPhone,
  syncPhones,
} from '@test/support/ledger/testPhone';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { createPartlySyncedAccount } from './twoPhoneAccount';

const PAGE_BYTES = 16_384;
const USER_VERSION_OFFSET = 63;

const server = setUpTestServer();

const createLedger = () =>
  createPartlySyncedAccount(server, { syncedPoisha: 100, queuedPoisha: 20 });

test.each([
  ['a corrupt header', (file: Buffer) => file.fill(0xff, 0, 100)],
  ['corrupt tables', (file: Buffer) => file.fill(0xff, PAGE_BYTES)],
  ['a missing end', (file: Buffer) => file.subarray(0, 3 * PAGE_BYTES)],
  [
    'the schema of a newer release',
    (file: Buffer) => file.fill(99, USER_VERSION_OFFSET, USER_VERSION_OFFSET + 1),
  ],
])(
  'a replica with %s is rebuilt from the server and the queue',
  async (_description, corruptFile) => {
    const { account, customer, phoneA } = await createLedger();
    await phoneA.ledger.close();
    writeFileSync(phoneA.replicaPath, corruptFile(readFileSync(phoneA.replicaPath)));

    await phoneA.restart();
    await syncPhones(phoneA);

    expect(await getBalance(phoneA, customer)).toBe(120);
    await expectConvergence(account.api, [phoneA]);
  }
);

test('corruption that is found while a response is stored restarts the restore', async () => {
  const { customer, phoneA } = await createLedger();
  phoneA.beforeWrite = () => {
    phoneA.beforeWrite = null;
    throw new Error('database disk image is malformed');
  };

  await syncPhones(phoneA);

  expect(await getBalance(phoneA, customer)).toBe(120);
  expect(phoneA.ledger.getStatus().isRestoring).toBe(false);
});

test('if the queue is corrupt, its changes are recovered from the replica', async () => {
  const { customer, phoneA, phoneB } = await createLedger();

  await phoneA.restartWithCorruptQueue();
  await syncPhones(phoneA, phoneB);

  expect(await getBalance(phoneB, customer)).toBe(120);
});

test('a queue that is corrupt before the first sync is recovered in that sync', async () => {
  const account = await server.createAccount();
  const phone = await startNewPhone(account);
  await addEntry(phone, await addCustomer(phone), 20);

  await phone.restartWithCorruptQueue();
  await syncPhones(phone);

  expect((await pullLedger(account.api)).entries).toMatchObject([{ amount: 20 }]);
});
