import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { toPoisha } from '@domain/money';
import { recordCreditSale, refundCreditSale } from '@server/ledger/creditSales';
import { buildEntry, getTimeMinutesAgo, pushChanges } from '@test/support/ledger/plainClient';
import { getBalance, getTimeline, syncPhones } from '@test/support/ledger/testPhone';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { createTwoPhoneAccount } from './twoPhoneAccount';

const server = setUpTestServer();

async function createCreditSale() {
  const fixture = await createTwoPhoneAccount(server);
  const { database } = server.dependencies;
  const sale = { ownerId: fixture.account.userId, transactionId: randomUUID(), now: new Date() };
  await database.runTransaction((executor) =>
    recordCreditSale(executor, {
      ...sale,
      customerId: fixture.customer.id,
      amount: toPoisha(500),
      note: null,
    })
  );
  await syncPhones(fixture.phoneA, fixture.phoneB);
  const [entry] = await getTimeline(fixture.phoneA, fixture.customer);
  const refundSale = () => database.runTransaction((executor) => refundCreditSale(executor, sale));
  return { ...fixture, entry, transactionId: sale.transactionId, refundSale };
}

test("the phone rejects a change to a sale's amount", async () => {
  const { phoneA, entry } = await createCreditSale();

  await expect(phoneA.ledger.saveEntry({ ...entry, amount: toPoisha(1) })).rejects.toMatchObject({
    code: 'sale_amount_fixed',
  });
});

test.each([{ amount: 1 }, { type: 'payment' }])(
  'the server rejects %j for a sale',
  async (fields) => {
    const { account, customer, entry } = await createCreditSale();
    const edit = buildEntry(customer, { ...entry, ...fields, updatedAt: getTimeMinutesAgo(0) });

    const { rejected } = await pushChanges(account.api, { entries: [edit] });

    expect(rejected).toEqual([{ id: entry.id, code: 'sale_amount_fixed' }]);
  }
);

test('an edit that omits the link keeps it', async () => {
  const { account, customer, entry, transactionId } = await createCreditSale();
  const edit = buildEntry(customer, {
    id: entry.id,
    amount: 500,
    note: 'Edited',
    updatedAt: getTimeMinutesAgo(0),
  });

  const { entries } = await pushChanges(account.api, { entries: [edit] });

  expect(entries).toMatchObject([{ note: 'Edited', transactionId }]);
});

test('an entry cannot link itself to a transaction that the account did not sell', async () => {
  const { account, customer } = await createTwoPhoneAccount(server);
  const { transactionId } = await createCreditSale();

  const { entries } = await pushChanges(account.api, {
    entries: [buildEntry(customer, { transactionId })],
  });

  expect(entries).toMatchObject([{ transactionId: null }]);
});

test('the link survives Undo, so a refund deletes the new entry', async () => {
  const { customer, phoneA, phoneB, entry, transactionId, refundSale } = await createCreditSale();
  const deletion = await phoneA.ledger.deleteEntry(entry.id);
  await phoneA.ledger.undoEntryDeletion(deletion);
  await syncPhones(phoneA, phoneB);
  expect(await phoneB.ledger.findEntryByTransaction(transactionId)).toMatchObject({
    id: deletion.replacement.id,
  });

  await refundSale();
  await syncPhones(phoneA);

  expect(await getBalance(phoneA, customer)).toBe(0);
});

test('Undo of a sale that was refunded meanwhile needs attention', async () => {
  const { customer, phoneA, entry, refundSale } = await createCreditSale();
  await phoneA.ledger.undoEntryDeletion(await phoneA.ledger.deleteEntry(entry.id));

  await refundSale();
  await syncPhones(phoneA);

  expect(phoneA.ledger.getStatus().rejectedChanges).toMatchObject([{ code: 'sale_refunded' }]);
  expect(await getBalance(phoneA, customer)).toBe(0);
});

test('a second entry for a sale is rejected', async () => {
  const { account, customer, transactionId } = await createCreditSale();

  const { rejected } = await pushChanges(account.api, {
    entries: [buildEntry(customer, { amount: 500, transactionId })],
  });

  expect(rejected).toMatchObject([{ code: 'sale_already_booked' }]);
});
