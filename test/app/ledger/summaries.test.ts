import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCustomer, addEntry, openTestPhone } from '@test/support/ledger/testPhone';
import { dailyTotals, unpaidCredits } from '@/storage/ledger/tables';

const DATES = ['2025-03-01', '2025-03-02', '2025-03-03', '2025-03-04'];

const entryArbitrary = fc.record({
  date: fc.constantFrom(...DATES),
  amount: fc.integer({ min: -6, max: 9 }).filter((amount) => amount !== 0),
});

/** Applies the sum of the payments to the credits, oldest first. */
function listUnpaidCredits(entries: { date: string; amount: number }[]) {
  let unusedPayment = entries.reduce((sum, { amount }) => sum + Math.max(-amount, 0), 0);
  return DATES.flatMap((date) => {
    const credit = entries
      .filter((entry) => entry.date === date)
      .reduce((sum, { amount }) => sum + Math.max(amount, 0), 0);
    const paid = Math.min(credit, unusedPayment);
    unusedPayment -= paid;
    return credit > paid ? [{ date, amount: credit - paid }] : [];
  });
}

test('payments clear the oldest credit first', async () => {
  const property = fc.asyncProperty(fc.array(entryArbitrary), async (entries) => {
    const phone = await openTestPhone();
    const customer = await addCustomer(phone);
    for (const { amount, date } of entries) await addEntry(phone, customer, amount, { date });

    const rows = await phone.ledger.runQuery((executor) => executor.select().from(unpaidCredits));

    expect(rows).toMatchObject(listUnpaidCredits(entries));
  });
  await fc.assert(property, { numRuns: 30 });
});

test('a customer has the dates of the last payment and of the oldest unpaid credit', async () => {
  const phone = await openTestPhone();
  const customer = await addCustomer(phone);
  await addEntry(phone, customer, 100, { date: '2025-03-01' });
  await addEntry(phone, customer, 100, { date: '2025-03-02' });
  await addEntry(phone, customer, -100, { date: '2025-03-03' });

  expect(await phone.ledger.findCustomer(customer.id)).toMatchObject({
    lastPaymentDate: '2025-03-03',
    oldestUnpaidDate: '2025-03-02',
  });
});

test('daily totals follow edits and deletions', async () => {
  const phone = await openTestPhone();
  const customer = await addCustomer(phone);
  const deleted = await addEntry(phone, customer, 100, { date: '2025-03-01' });
  const editedEntry = await addEntry(phone, customer, 40, { date: '2025-03-02' });
  await addEntry(phone, customer, 300, { date: '2025-03-02' });

  await phone.ledger.deleteEntry(deleted.id);
  await phone.ledger.saveEntry({ ...editedEntry, type: 'payment' });

  expect(await phone.ledger.runQuery((executor) => executor.select().from(dailyTotals))).toEqual([
    { date: '2025-03-02', credit: 300, payment: 40, entryCount: 2 },
  ]);
});
