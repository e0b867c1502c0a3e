import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@domain/duration';
import { setUpPaymentTests } from '@test/support/setUpPaymentTests';
import {
  createRecharge,
  fetchWalletBalance,
  sendBillPayment,
  sendRecharge,
} from '@test/support/testPayments';
import { beforeEach, expect, test } from 'vitest';

const { server, createFundedAccount, createCustomer, spyOnProvider } = setUpPaymentTests();
let account;
let customer;
let customerId;

beforeEach(async () => {
  account = await createFundedAccount(500_00);
  customer = await createCustomer(account);
  customerId = customer.id;
});

const syncLedger = async (changes = {}) =>
  (await account.api.post('/sync/ledger', { cursor: null, ...changes })).body;
const fetchCustomerBalance = async () => (await syncLedger()).customers[0].balance;
const fetchLinkedEntry = async ({ id }) =>
  (await account.api.get(`/transactions/${id}`)).body.ledgerEntry;

async function deleteAndUndoEntry() {
  const [entry] = (await syncLedger()).entries;
  const restoredEntry = { ...entry, id: randomUUID() };
  await syncLedger({ entries: [{ ...entry, deleted: true, updatedAt: server.clock.now() }] });
  await syncLedger({ entries: [restoredEntry] });
  return restoredEntry;
}

test('the entry includes the fee and the service charge; the debit only the fee', async () => {
  await server.queryRows('update billers set fee = 5');

  const { body } = await sendBillPayment(account, { customerId, serviceCharge: 10_00 });

  expect(body.walletBalance).toBe(395_00);
  expect(await fetchCustomerBalance()).toBe(115_00);
});

test('the entry and the transaction link to each other', async () => {
  const sale = await createRecharge(account, 'pending', { customerId });

  const [entry] = (await syncLedger()).entries;

  expect(entry.transactionId).toBe(sale.id);
  expect(await fetchLinkedEntry(sale)).toEqual({
    id: entry.id,
    customerId,
    customerName: 'রহিম',
    amount: 100_00,
  });
});

test("the entry's note is in the account's language", async () => {
  await account.api.patch('/account', { language: 'bn' });
  await sendRecharge(account, { customerId, phone: '01712345678' });

  expect((await syncLedger()).entries[0].note).toBe('রিচার্জ ০১৭১২-৩৪৫৬৭৮');
});

test('a failed sale leaves the ledger as it was', async () => {
  const sale = await createRecharge(account, 'failed', { customerId });

  expect(await fetchCustomerBalance()).toBe(0);
  expect(await fetchLinkedEntry(sale)).toBeNull();
});

test('the link follows an Undo', async () => {
  const sale = await createRecharge(account, 'success', { customerId });

  const restoredEntry = await deleteAndUndoEntry();

  expect((await fetchLinkedEntry(sale)).id).toBe(restoredEntry.id);
});

test('a refund deletes an entry that Undo restored', async () => {
  const sale = await createRecharge(account, 'pending', { customerId });
  await deleteAndUndoEntry();
  server.paymentStandIns.setOutcome('failed', sale.target);

  await server.advanceClock(10 * MINUTE_MS);

  expect(await fetchCustomerBalance()).toBe(0);
});

test('a sale is refunded after its customer is deleted', async () => {
  const sale = await createRecharge(account, 'pending', { customerId });
  await syncLedger({ customers: [{ ...customer, deleted: true }] });
  server.paymentStandIns.setOutcome('failed', sale.target);

  await server.advanceClock(10 * MINUTE_MS);

  expect(await fetchWalletBalance(account)).toBe(500_00);
});

test('a replay books no second entry', async () => {
  await sendRecharge(account, { customerId, phone: '01712345678' }, 'sale-1');
  await sendRecharge(account, { customerId, phone: '01712345678' }, 'sale-1');

  expect(await fetchCustomerBalance()).toBe(100_00);
});

test("another account's customer is rejected before any debit", async () => {
  const otherCustomer = await createCustomer(await server.createAccount());
  const sendPayment = spyOnProvider('airtime', 'sendPayment');

  expect((await sendRecharge(account, { customerId: otherCustomer.id })).errorCode).toBe(
    'unknown_customer'
  );
  expect(await fetchWalletBalance(account)).toBe(500_00);
  expect(sendPayment).not.toHaveBeenCalled();
});
