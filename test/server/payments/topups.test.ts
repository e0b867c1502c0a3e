import { DAY_MS, MINUTE_MS } from '@domain/duration';
import { sendParallelRequests } from '@test/support/responses';
import { setUpPaymentTests } from '@test/support/setUpPaymentTests';
import { fetchTransaction, fetchWalletBalance, sendTopup } from '@test/support/testPayments';
import { beforeEach, expect, test } from 'vitest';

const { server, spyOnProvider, sendCallback, listNotificationKinds, findSupportReason } =
  setUpPaymentTests();
let account;
let topup;

beforeEach(async () => {
  account = await server.createAccount({ pin: null });
  topup = (await sendTopup(account, 500_00)).body.transaction;
});

const completeCheckout = (outcome) =>
  server.api.post(`/dev/checkout/${topup.reference}`, { outcome });
const completeCheckoutWithoutCallback = () =>
  server.paymentStandIns.providers.checkout.recordOutcome(topup.reference, 'success');
const returnFromCheckout = (method = 'GET') =>
  fetch(`${server.url}/checkout-return/${topup.reference}?status=success`, {
    method,
    redirect: 'manual',
  });

test('a paid checkout is credited once, however often the callback repeats', async () => {
  await sendParallelRequests(10, () => completeCheckout('success'));

  expect(await fetchWalletBalance(account)).toBe(500_00);
  expect(await listNotificationKinds(topup.id)).toEqual(['paymentSucceeded']);
});

test('a callback and a redirect credit nothing while the checkout is unpaid', async () => {
  await sendCallback('checkout', topup.reference);
  await returnFromCheckout();

  expect((await fetchTransaction(account, topup.id)).status).toBe('initiated');
  expect(await fetchWalletBalance(account)).toBe(0);
});

test.each(['GET', 'POST'])('a return by %s prompts the query and opens the app', async (method) => {
  completeCheckoutWithoutCallback();

  const response = await returnFromCheckout(method);

  expect(response.headers.get('Location')).toBe('doelkhata://checkout-return');
  expect(await fetchWalletBalance(account)).toBe(500_00);
});

test('P3: a refresh finds the payment when the browser was dismissed', async () => {
  completeCheckoutWithoutCallback();

  const { body } = await account.api.post(`/transactions/${topup.id}/refresh`);

  expect(body).toMatchObject({ transaction: { status: 'success' }, walletBalance: 500_00 });
});

test.each([
  ['failed', { status: 'failed', failureReason: 'declined' }],
  ['cancelled', { status: 'failed', failureReason: 'cancelled' }],
  ['pending', { status: 'pending', failureReason: null }],
])('a %s checkout moves no money', async (outcome, expectedState) => {
  await completeCheckout(outcome);

  expect(await fetchTransaction(account, topup.id)).toMatchObject(expectedState);
  expect(await fetchWalletBalance(account)).toBe(0);
});

test.each(['failed', 'cancelled', 'pending'])(
  'a late success after %s is credited',
  async (outcome) => {
    await completeCheckout(outcome);
    await completeCheckout('success');

    expect(await fetchTransaction(account, topup.id)).toMatchObject({
      status: 'success',
      failureReason: null,
    });
    expect(await fetchWalletBalance(account)).toBe(500_00);
  }
);

test('a late success whose callback is lost is credited by the last scheduled query', async () => {
  await completeCheckout('cancelled');
  completeCheckoutWithoutCallback();

  await server.advanceClock(DAY_MS);

  expect(await fetchWalletBalance(account)).toBe(500_00);
});

test('a checkout that nobody pays expires as failed and never reaches support', async () => {
  await server.advanceClock(30 * MINUTE_MS);
  await server.advanceClock(DAY_MS);

  expect(await fetchTransaction(account, topup.id)).toMatchObject({
    status: 'failed',
    failureReason: 'expired',
    sentToSupportAt: null,
  });
  expect(await listNotificationKinds(topup.id)).toEqual(['paymentFailed']);
});

test('a failed checkout is not queried after 24 hours', async () => {
  await completeCheckout('failed');
  await server.advanceClock(DAY_MS);
  const queryPayment = spyOnProvider('checkout', 'queryPayment');

  await server.advanceClock(DAY_MS);

  expect(queryPayment).not.toHaveBeenCalled();
});

test.each([{ grossAmount: 487_50 }, { currency: 'USD' }, { reference: 'DKOTHER' }])(
  'a payment with %j goes to support uncredited',
  async (mismatch) => {
    const paid = {
      status: 'paid',
      reference: topup.reference,
      currency: 'BDT',
      grossAmount: 500_00,
    };
    spyOnProvider('checkout', 'queryPayment').mockResolvedValue({ ...paid, ...mismatch });

    await sendCallback('checkout', topup.reference);
    await sendCallback('checkout', topup.reference);

    expect(await fetchWalletBalance(account)).toBe(0);
    expect(await findSupportReason(topup.reference)).toBe('topup_mismatch');
    expect(await listNotificationKinds(topup.id)).toEqual(['paymentSentToSupport']);
  }
);

test('a failure reported after the credit goes to support without a debit', async () => {
  await completeCheckout('success');
  spyOnProvider('checkout', 'queryPayment').mockResolvedValue({
    status: 'failed',
    reason: 'declined',
  });

  await sendCallback('checkout', topup.reference);

  expect(await fetchWalletBalance(account)).toBe(500_00);
  expect(await findSupportReason(topup.reference)).toBe('topup_reversed');
});

test('parallel sends of one key return one checkout', async () => {
  const responses = await sendParallelRequests(10, () => sendTopup(account, 100_00, 'topup-1'));

  expect(responses.map(({ body }) => body)).toEqual(Array(10).fill(responses[0].body));
  expect(responses[0].body.checkoutUrl).toContain(responses[0].body.transaction.reference);
});

test('an unreachable gateway leaves the key usable', async () => {
  spyOnProvider('checkout', 'createSession').mockRejectedValueOnce(new Error('503'));

  expect((await sendTopup(account, 100_00, 'topup-1')).errorCode).toBe('checkout_unavailable');
  expect((await sendTopup(account, 100_00, 'topup-1')).status).toBe(200);
});

test.each([
  [9_99, 400],
  [10_00, 200],
  [25_000_00, 200],
  [25_000_01, 400],
])('a top-up of %i poisha gets status %i', async (amount, expectedStatus) => {
  expect((await sendTopup(account, amount)).status).toBe(expectedStatus);
});
