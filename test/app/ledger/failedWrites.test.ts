import { inspect } from 'node:util';
import { beforeAll, expect, test, vi } from 'vitest';
import type { SimulatedPhone } from '@test/support/ledger/SimulatedPhone';
import { addCustomer, addEntry, getBalance, openTestPhone } from '@test/support/ledger/testPhone';

const LONGEST_NOTE = '🌾'.repeat(500);

beforeAll(() => {
  // redux-persist logs each failed write.
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
});

/** Adds entries of 1 poisha until one fails. */
async function addEntriesUntilFailure(phone: SimulatedPhone, customer: { id: string }) {
  for (let savedCount = 0; ; savedCount++) {
    try {
      await addEntry(phone, customer, 1, { note: LONGEST_NOTE });
    } catch (error) {
      return { savedCount, error };
    }
  }
}

test.each(['queue', 'replica'])(
  'a full disk under the %s rejects the entry and keeps no part of it',
  async (fullTarget) => {
    const phone = await openTestPhone();
    const customer = await addCustomer(phone);
    phone.beforeWrite = (target) => {
      if (target === fullTarget) throw new Error('database or disk is full (code 13)');
    };

    await expect(addEntry(phone, customer, 500)).rejects.toMatchObject({ code: 'storage_full' });

    phone.beforeWrite = null;
    await addEntry(phone, customer, 70);
    await phone.restart();
    expect(await getBalance(phone, customer)).toBe(70);
  }
);

test("SQLite's own full-disk error is reported as storage_full", async () => {
  const phone = await openTestPhone();
  const customer = await addCustomer(phone);
  await phone.ledger.runQuery((executor) => executor.run('pragma max_page_count = 1'));

  const { savedCount, error } = await addEntriesUntilFailure(phone, customer);

  expect(error).toMatchObject({ code: 'storage_full' });
  expect(await getBalance(phone, customer)).toBe(savedCount);
});

test('a storage error holds no ledger contents', async () => {
  const phone = await openTestPhone();
  const customer = await addCustomer(phone);
  await phone.ledger.runQuery((executor) => executor.run('pragma max_page_count = 1'));

  const { error } = await addEntriesUntilFailure(phone, customer);

  expect(inspect(error, { depth: null })).not.toContain('🌾');
});

test('a kill between the queue and the replica loses nothing', async () => {
  const phone = await openTestPhone();
  const customer = await addCustomer(phone);
  phone.beforeWrite = () => phone.kill();
  await expect(addEntry(phone, customer, 500)).rejects.toThrow();

  phone.beforeWrite = null;
  await phone.restart();

  expect(await getBalance(phone, customer)).toBe(500);
});

test('a full queue rejects the next entry and is still readable after a restart', async () => {
  const phone = await openTestPhone();
  const customer = await addCustomer(phone);
  const entry = await addEntry(phone, customer, 1);
  await phone.duplicateQueuedChange(entry.id, 4500);

  const { savedCount, error } = await addEntriesUntilFailure(phone, customer);
  await phone.restart();

  expect(error).toMatchObject({ code: 'queue_full' });
  expect(savedCount).toBeGreaterThan(0);
  expect(await getBalance(phone, customer)).toBe(1 + 4500 + savedCount);
});
