import { expect, test } from 'vitest';
import { expectConvergence } from '@test/support/ledger/convergence';
import {
  buildCustomer,
  buildEntry,
  pullLedger,
  pushChanges,
} from '@test/support/ledger/plainClient';
import { getBalance, openTestPhone, syncPhones } from '@test/support/ledger/testPhone';
import { setUpTestServer } from '@test/support/setUpTestServer';

const WRITER_COUNT = 4;
const ENTRIES_PER_WRITER = 50;

const server = setUpTestServer();

test('a phone that pulls during four concurrent writers misses no row', async () => {
  const account = await server.createAccount({ pin: null });
  const customer = buildCustomer();
  const { cursor } = await pushChanges(account.api, { customers: [customer] });
  const phone = await openTestPhone(account);

  async function writeEntries() {
    for (let index = 0; index < ENTRIES_PER_WRITER; index++) {
      const entries = [buildEntry(customer, { amount: 1 })];
      await pushChanges(account.api, { cursor, entries, pushOnly: true });
    }
  }
  let isWriting = true;
  const writers = Promise.all(Array.from({ length: WRITER_COUNT }, writeEntries)).finally(() => {
    isWriting = false;
  });
  while (isWriting) await syncPhones(phone);
  await writers;
  await syncPhones(phone);

  expect(await getBalance(phone, customer)).toBe(WRITER_COUNT * ENTRIES_PER_WRITER);
  await expectConvergence(account.api, [phone]);
});

test("parallel duplicates of an account's first request are applied once", async () => {
  const { api } = await server.createAccount({ pin: null });
  const customer = buildCustomer();
  const request = { customers: [customer], entries: [buildEntry(customer, { amount: 500 })] };

  await Promise.all(Array.from({ length: 12 }, () => pushChanges(api, request)));

  expect((await pullLedger(api)).customers).toMatchObject([{ balance: 500 }]);
});
