import { setUpPaymentTests } from '@test/support/setUpPaymentTests';
import { fetchBill, fetchWalletBalance, sendRecharge, sendTopup } from '@test/support/testPayments';
import { beforeEach, expect, test } from 'vitest';

const { createFundedAccount, spyOnProvider, sendCallback } = setUpPaymentTests();
let account;

beforeEach(async () => {
  account = await createFundedAccount(500_00);
});

function fetchAdapterBill(bill) {
  spyOnProvider('bills', 'fetchBill').mockResolvedValue({ status: 'due', bill });
  return fetchBill(account);
}

test.each([
  undefined,
  { status: 'SUCCESS' },
  { status: 'not_found' },
  { status: 'success', providerRef: 8842113 },
  { status: 'failed', reason: 'LOW_FLOAT' },
])('the invalid send result %j leaves the payment pending', async (result) => {
  spyOnProvider('airtime', 'sendPayment').mockResolvedValue(result);
  expect((await sendRecharge(account)).body.transaction.status).toBe('pending');
});

test.each([null, ''])('the providerRef %j means that there is none', async (providerRef) => {
  spyOnProvider('airtime', 'sendPayment').mockResolvedValue({ status: 'success', providerRef });
  expect((await sendRecharge(account)).body.transaction).toMatchObject({
    status: 'success',
    providerRef: null,
  });
});

test('a checkout result without the paid amount credits nothing', async () => {
  const { transaction } = (await sendTopup(account, 100_00)).body;
  spyOnProvider('checkout', 'queryPayment').mockResolvedValue({ status: 'success' });
  await sendCallback('checkout', transaction.reference);
  expect(await fetchWalletBalance(account)).toBe(500_00);
});

test('a checkout session without a URL is checkout_unavailable', async () => {
  spyOnProvider('checkout', 'createSession').mockResolvedValue({ sessionId: 'S1' });
  expect((await sendTopup(account, 100_00)).errorCode).toBe('checkout_unavailable');
});

test('a bill whose amount is not integer poisha is biller_unavailable', async () => {
  expect((await fetchAdapterBill({ number: 'B1', amount: 1250.5 })).errorCode).toBe(
    'biller_unavailable'
  );
});

test("a bill's null and empty fields are omitted", async () => {
  const { body } = await fetchAdapterBill({
    number: 'B1',
    amount: 100_00,
    dueDate: '',
    name: null,
  });
  expect(body.bill).toEqual({ number: 'B1', amount: 100_00 });
});

test('a callback is rejected if verifyCallback returns nothing', async () => {
  const { transaction } = (await sendRecharge(account)).body;
  spyOnProvider('airtime', 'verifyCallback').mockResolvedValue(undefined);
  expect((await sendCallback('airtime', transaction.reference)).status).toBe(403);
});
