import { expect, test } from 'vitest';
import { addDays } from '@domain/dates';
import { requiresConfirmationWord } from '@domain/ledger/customerDeletion';
import { formatTaka, toPoisha } from '@domain/money';
import {
  addCustomer,
  addEntry,
  getBalance,
  getTimeline,
  openTestPhone,
} from '@test/support/ledger/testPhone';

async function openPhoneWithCustomer() {
  const phone = await openTestPhone();
  return { phone, ledger: phone.ledger, customer: await addCustomer(phone) };
}

test('L10: credits of 0.10 and 0.20 and a payment of 0.30 leave the customer settled', async () => {
  const { phone, customer } = await openPhoneWithCustomer();
  for (const amount of [10, 20, -30]) await addEntry(phone, customer, amount);

  const balance = toPoisha((await getBalance(phone, customer)) ?? NaN);

  expect(formatTaka(balance, 'en')).toBe('৳0');
  expect(requiresConfirmationWord(balance)).toBe(false);
});

test('L11: moving an entry to a later date recalculates the running balances', async () => {
  const { phone, ledger, customer } = await openPhoneWithCustomer();
  await addEntry(phone, customer, 100, { date: '2025-03-01' });
  const movedEntry = await addEntry(phone, customer, -10, { date: '2025-03-02' });
  await addEntry(phone, customer, -50, { date: '2025-03-03' });

  await ledger.saveEntry({ ...movedEntry, date: '2025-03-04' });

  const timeline = await getTimeline(phone, customer);
  expect(timeline.map(({ runningBalance }) => runningBalance).reverse()).toEqual([100, 50, 40]);
});

test('entries of one date are ordered by creation time, also after an edit', async () => {
  const { phone, ledger, customer } = await openPhoneWithCustomer();
  const firstEntry = await addEntry(phone, customer, 1);
  await addEntry(phone, customer, 2);
  await addEntry(phone, customer, 3);

  await ledger.saveEntry({ ...firstEntry, note: 'Edited' });

  expect((await getTimeline(phone, customer)).map(({ amount }) => amount)).toEqual([3, 2, 1]);
});

test('a later page of the timeline continues the running balance', async () => {
  const { phone, ledger, customer } = await openPhoneWithCustomer();
  for (const amount of [100, 200, -50, 400, -25]) await addEntry(phone, customer, amount);

  const page = await ledger.listTimeline({ customerId: customer.id, offset: 2, limit: 2 });

  expect(page).toMatchObject({
    items: [{ runningBalance: 250 }, { runningBalance: 300 }],
    nextOffset: 4,
  });
});

test('a double tap saves once', async () => {
  const { phone, ledger, customer } = await openPhoneWithCustomer();
  const id = ledger.createId();

  await Promise.all([
    addEntry(phone, customer, 500, { id }),
    addEntry(phone, customer, 500, { id }),
  ]);

  expect(await getBalance(phone, customer)).toBe(500);
});

test('Undo restores an entry at its position, once, under a new id', async () => {
  const { phone, ledger, customer } = await openPhoneWithCustomer();
  const entry = await addEntry(phone, customer, 100);
  await addEntry(phone, customer, 200);
  const deletion = await ledger.deleteEntry(entry.id);

  await ledger.undoEntryDeletion(deletion);
  await ledger.undoEntryDeletion(deletion);

  expect((await getTimeline(phone, customer)).map(({ amount }) => amount)).toEqual([200, 100]);
  expect(await ledger.findEntry(entry.id)).toBeNull();
});

test("Undo works when the phone's clock is behind the entry's date", async () => {
  const { phone, ledger, customer } = await openPhoneWithCustomer();
  const entry = await addEntry(phone, customer, 100);
  phone.getDeviceTime = () => Date.parse('2020-01-01');

  await ledger.undoEntryDeletion(await ledger.deleteEntry(entry.id));

  expect(await getBalance(phone, customer)).toBe(100);
});

test('a deleted entry cannot be saved again', async () => {
  const { phone, ledger, customer } = await openPhoneWithCustomer();
  const entry = await addEntry(phone, customer, 100);
  await ledger.deleteEntry(entry.id);

  await expect(ledger.saveEntry(entry)).rejects.toMatchObject({ code: 'record_deleted' });
});

test('an entry dated tomorrow is rejected', async () => {
  const { phone, ledger, customer } = await openPhoneWithCustomer();
  const date = addDays(ledger.getToday(), 1);

  await expect(addEntry(phone, customer, 100, { date })).rejects.toMatchObject({
    code: 'future_date',
  });
});

test.each([0, 1_000_000_001])('an amount of %i poisha is rejected', async (amount) => {
  const { phone, customer } = await openPhoneWithCustomer();

  await expect(addEntry(phone, customer, amount)).rejects.toMatchObject({ code: 'invalid_record' });
});

test('a note that looks like JSON or SQL is stored as text', async () => {
  const { phone, ledger, customer } = await openPhoneWithCustomer();
  const note = `["1"] \\u0041 '); drop table entries; --\n🌾 চাল`;

  const { id } = await addEntry(phone, customer, 100, { note });

  expect(await ledger.findEntry(id)).toMatchObject({ note });
});
