import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getCollectSummary, listCustomersToCollect } from '@/storage/reports/collectQueries';
import { COLLECT_GROUPS, getCollectGroup } from '@domain/ledger/dueGroups';
import {
  type CustomerSpec,
  getDateDaysAgo,
  ledgerArbitrary,
  openLedgerWithCustomers,
  PROPERTY_OPTIONS,
  sumNumbers,
  TODAY,
} from './ledgerFixtures';

const FIRST_PAGE = { today: TODAY, offset: 0, limit: 100 };

const createEntry = (poisha: number, dayCount: number) => ({
  poisha,
  date: getDateDaysAgo(dayCount),
});

async function listNames(customers: CustomerSpec[]) {
  const { ledger } = await openLedgerWithCustomers(customers);
  const { items } = await ledger.runQuery((executor) =>
    listCustomersToCollect(executor, FIRST_PAGE)
  );
  return items.map(({ name }) => name);
}

test('lists overdue promises, then those of today, then the longest without paying', async () => {
  const names = await listNames([
    { name: 'Paid yesterday', entries: [createEntry(900, 120), createEntry(-100, 1)] },
    { name: 'Due today', promisedDate: TODAY, entries: [createEntry(100, 20)] },
    { name: 'Unpaid for 50 days', entries: [createEntry(100, 50)] },
    { name: '2 days late', promisedDate: getDateDaysAgo(2), entries: [createEntry(100, 30)] },
    { name: '9 days late', promisedDate: getDateDaysAgo(9), entries: [createEntry(100, 10)] },
  ]);

  expect(names).toEqual([
    '9 days late',
    '2 days late',
    'Due today',
    'Unpaid for 50 days',
    'Paid yesterday',
  ]);
});

test('counts the time without paying from the due, not from a payment that preceded it', async () => {
  const names = await listNames([
    {
      name: 'New due',
      entries: [createEntry(100, 100), createEntry(-100, 99), createEntry(100, 2)],
    },
    { name: 'Older due', entries: [createEntry(100, 10)] },
  ]);

  expect(names).toEqual(['Older due', 'New due']);
});

test('leaves out a customer who has paid, whatever their promised date', async () => {
  const entries = [createEntry(100, 10), createEntry(-100, 1)];

  expect(await listNames([{ promisedDate: getDateDaysAgo(5), entries }])).toEqual([]);
});

test.each([
  ['open while its credit is partly paid', [createEntry(100, 10), createEntry(-60, 4)], true],
  ['kept once its credit is paid', [createEntry(100, 10), createEntry(-100, 4)], false],
  [
    'not reopened by later credit',
    [createEntry(100, 10), createEntry(-100, 4), createEntry(50, 1)],
    false,
  ],
  ['open if it precedes the opening balance', [createEntry(100, 2)], true],
  [
    'kept once that opening balance is paid',
    [createEntry(100, 2), createEntry(50, 1), createEntry(-100, 0)],
    false,
  ],
])('a promise is %s', async (_description, entries, isOpen) => {
  const promisedDate = getDateDaysAgo(5);
  const { ledger, customerIds } = await openLedgerWithCustomers([{ promisedDate, entries }]);

  const customer = await ledger.findCustomer(customerIds[0]);

  expect(customer.openPromiseDate).toBe(isOpen ? promisedDate : null);
});

test('the SQL groups agree with getCollectGroup', async () => {
  const property = fc.asyncProperty(ledgerArbitrary, async (customers) => {
    const { ledger } = await openLedgerWithCustomers(customers);
    const { items: dueCustomers } = await ledger.listCustomers({ filter: 'due', limit: 100 });
    const summary = await ledger.runQuery((executor) => getCollectSummary(executor, TODAY));

    for (const group of COLLECT_GROUPS) {
      const expected = dueCustomers.filter(
        (customer) => getCollectGroup(customer, TODAY) === group
      );
      const { items } = await ledger.runQuery((executor) =>
        listCustomersToCollect(executor, { ...FIRST_PAGE, group })
      );

      expect(new Set(items.map(({ id }) => id))).toEqual(new Set(expected.map(({ id }) => id)));
      expect(summary[group]).toEqual({
        customerCount: expected.length,
        amount: sumNumbers(expected.map(({ balance }) => balance)),
      });
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
