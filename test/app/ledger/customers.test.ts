import { expect, test } from 'vitest';
import { toPoisha } from '@domain/money';
import { addCustomer, addEntry, getTimeline, openTestPhone } from '@test/support/ledger/testPhone';

async function openSeededLedger() {
  const phone = await openTestPhone();
  await addCustomer(phone, { name: 'Chandra' });
  await addEntry(phone, await addCustomer(phone, { name: 'Dipu' }), 700);
  await addEntry(phone, await addCustomer(phone, { name: 'amina' }), -300);
  await addEntry(phone, await addCustomer(phone, { name: 'Babul' }), 200);
  return phone.ledger;
}

test('an advance does not reduce the total receivable', async () => {
  const ledger = await openSeededLedger();

  expect(await ledger.getTotals()).toEqual({
    hasDownloadedCustomers: true,
    receivable: 900,
    advance: 300,
    dueCount: 2,
    advanceCount: 1,
    settledCount: 1,
    customerCount: 4,
    entryCount: 3,
  });
});

test.each([
  [{ sort: 'name' }, ['amina', 'Babul', 'Chandra', 'Dipu']],
  [{ sort: 'balance' }, ['Dipu', 'Babul', 'Chandra', 'amina']],
  [{ sort: 'lastActivity' }, ['Babul', 'amina', 'Dipu', 'Chandra']],
  [{ filter: 'due' }, ['Babul', 'Dipu']],
  [{ filter: 'advance' }, ['amina']],
  [{ filter: 'settled' }, ['Chandra']],
  [{ offset: 1, limit: 2 }, ['Babul', 'Chandra']],
] as const)('the list for %j is %j', async (query, expectedNames) => {
  const ledger = await openSeededLedger();

  const { items } = await ledger.listCustomers({ limit: 10, ...query });

  expect(items.map(({ name }) => name)).toEqual(expectedNames);
});

test('an opening balance becomes one entry, also after a double tap', async () => {
  const phone = await openTestPhone();
  const customer = { id: phone.ledger.createId(), name: 'Rahim' };
  const openingBalance = { type: 'credit', amount: toPoisha(1200), note: 'জের' } as const;

  await phone.ledger.saveCustomer(customer, openingBalance);
  await phone.ledger.saveCustomer(customer, openingBalance);

  expect(await getTimeline(phone, customer)).toMatchObject([openingBalance]);
});

test('a deleted customer leaves the totals', async () => {
  const phone = await openTestPhone();
  const customer = await addCustomer(phone);
  await addEntry(phone, customer, 700);

  await phone.ledger.deleteCustomer(customer.id, toPoisha(700));
  await phone.restart();

  expect(await phone.ledger.getTotals()).toMatchObject({ receivable: 0, customerCount: 0 });
  expect(await getTimeline(phone, customer)).toEqual([]);
});

test.each([{ name: ' rahim  MIA' }, { name: 'Other', phone: '০১৭১২-৩৪৫৬৭৮' }])(
  '%j is a likely duplicate',
  async (query) => {
    const phone = await openTestPhone();
    const { id } = await addCustomer(phone, { name: 'Rahim Mia', phone: '01712345678' });
    await addCustomer(phone, { name: 'Rahim' });

    expect(await phone.ledger.findLikelyDuplicates(query)).toMatchObject([{ id }]);
  }
);

test('a customer that is being edited is not its own duplicate', async () => {
  const phone = await openTestPhone();
  const { id, name } = await addCustomer(phone);

  expect(await phone.ledger.findLikelyDuplicates({ name, excludedId: id })).toEqual([]);
});

test('a customer is found by a phone number in another format', async () => {
  const phone = await openTestPhone();
  const { id } = await addCustomer(phone, { phone: '01712345678' });

  expect(await phone.ledger.findCustomerByPhone('+880 1712-345678')).toMatchObject({ id });
});
