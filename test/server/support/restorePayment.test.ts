import { FIRST_CHECK_DELAY_MS } from '@server/payments/schedule';
import { pullLedger, pushChanges } from '@test/support/ledger/plainClient';
import { setUpPaymentTests } from '@test/support/setUpPaymentTests';
import {
  fetchTransaction,
  fetchWalletBalance,
  fundWallet,
  sendBillPayment,
  sendRecharge,
} from '@test/support/testPayments';
import { beforeEach, expect, test, vi } from 'vitest';
import { runSupportCommand } from './runSupportCommand';

const { server, createFundedAccount, createCustomer, spyOnProvider } = setUpPaymentTests();
let account;
let logInfo;

beforeEach(async () => {
  account = await createFundedAccount(500_00);
  logInfo = vi.spyOn(server.dependencies.logger, 'info');
});

function getLogLine({ id }) {
  return JSON.stringify(logInfo.mock.calls.find(([{ payment }]) => payment?.id === id)[0]);
}

/** Removes what the payment wrote, as a restore to an earlier time does. */
function deletePayment({ id }) {
  return server.queryRows(`
    alter table wallet_journal disable trigger user;
    with deleted as (delete from wallet_journal where transaction_id = '${id}' returning *)
    update wallets set balance = balance - amount from deleted where wallets.user_id = deleted.user_id;
    alter table wallet_journal enable trigger user;
    delete from ledger_entries where transaction_id = '${id}';
    delete from ledger_credit_sales where transaction_id = '${id}';
    delete from transactions where id = '${id}'`);
}

async function createLostPayment(request) {
  const { transaction } = (await request).body;
  await deletePayment(transaction);
  return transaction;
}

const restorePayment = (payment) =>
  runSupportCommand(server, 'restore-payment', getLogLine(payment), '--target', payment.target);

test('the log line of a recharge does not contain its number', async () => {
  const { transaction } = (await sendRecharge(account)).body;
  expect(getLogLine(transaction)).not.toContain(transaction.target.slice(-10));
});

test('a restored bill gets its tokens from a query and is not sent again', async () => {
  const payment = await createLostPayment(sendBillPayment(account, { biller: 'dpdc-prepaid' }));
  const sendPayment = spyOnProvider('bills', 'sendPayment');

  await restorePayment(payment);
  await server.advanceClock(FIRST_CHECK_DELAY_MS);

  const { timeline, updatedAt, ...receipt } = payment;
  expect(await fetchTransaction(account, payment.id)).toMatchObject(receipt);
  expect(sendPayment).not.toHaveBeenCalled();
});

test('a recharge that is restored twice is debited once', async () => {
  const payment = await createLostPayment(sendRecharge(account));
  await restorePayment(payment);
  await restorePayment(payment);
  expect(await fetchWalletBalance(account)).toBe(400_00);
});

test("a retry of a restored recharge's key returns it", async () => {
  const payment = await createLostPayment(sendRecharge(account, {}, 'key'));
  await restorePayment(payment);
  const { body } = await sendRecharge(account, { phone: payment.target }, 'key');
  expect(body.transaction.id).toBe(payment.id);
});

test('a restored top-up is credited when the gateway confirms it', async () => {
  const topup = await fundWallet(account, 200_00);
  await deletePayment(topup);

  await restorePayment(topup);
  expect(await fetchWalletBalance(account)).toBe(500_00);
  await server.advanceClock(FIRST_CHECK_DELAY_MS);
  expect(await fetchWalletBalance(account)).toBe(700_00);
});

test('the entry that a phone resends is linked to its restored credit sale', async () => {
  const customer = await createCustomer(account);
  const { transaction } = (await sendRecharge(account, { customerId: customer.id })).body;
  const { entries } = await pullLedger(account.api);
  await deletePayment(transaction);

  await restorePayment(transaction);
  await pushChanges(account.api, { entries });

  const { body } = await account.api.get(`/transactions/${transaction.id}`);
  expect(body.ledgerEntry.id).toBe(entries[0].id);
});
