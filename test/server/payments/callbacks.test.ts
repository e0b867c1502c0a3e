import { DAY_MS } from '@domain/duration';
import { CHECK_INTERVAL_MS } from '@server/payments/schedule';
import { DECLINED_RESULT, setUpPaymentTests } from '@test/support/setUpPaymentTests';
import {
  createRecharge,
  fetchTransaction,
  fetchWalletBalance,
  sendTopup,
} from '@test/support/testPayments';
import { beforeEach, describe, expect, test } from 'vitest';

const { server, createFundedAccount, spyOnProvider, sendCallback, findSupportReason } =
  setUpPaymentTests();
const NETWORK_ERROR = new Error('ECONNRESET');
let account;

beforeEach(async () => {
  account = await createFundedAccount(500_00);
});

test('a reversal after success refunds once', async () => {
  const { id, reference } = await createRecharge(account, 'success');
  spyOnProvider('airtime', 'queryPayment').mockResolvedValue(DECLINED_RESULT);

  await Promise.all([sendCallback('airtime', reference), sendCallback('airtime', reference)]);

  expect(await fetchTransaction(account, id)).toMatchObject({
    status: 'refunded',
    failureReason: 'reversed',
  });
  expect(await fetchWalletBalance(account)).toBe(500_00);
});

test('a success after a refund goes to support without a debit', async () => {
  const { reference } = await createRecharge(account, 'failed');
  spyOnProvider('airtime', 'queryPayment').mockResolvedValue({ status: 'success' });

  await sendCallback('airtime', reference);

  expect(await findSupportReason(reference)).toBe('success_after_refund');
  expect(await fetchWalletBalance(account)).toBe(500_00);
});

test('a late response settles a payment that is with support', async () => {
  const { id, target, reference } = await createRecharge(account, 'pending');
  await server.advanceClock(DAY_MS);
  server.paymentStandIns.setOutcome('success', target);

  await sendCallback('airtime', reference);

  expect(await fetchTransaction(account, id)).toMatchObject({
    status: 'success',
    sentToSupportAt: null,
  });
});

test('a body that differs from the signed one prompts no query', async () => {
  const { reference } = await createRecharge(account, 'pending');
  const queryPayment = spyOnProvider('airtime', 'queryPayment');
  const signedRequest = server.paymentStandIns.createCallbackRequest('DKOTHER');

  const response = await fetch(`${server.url}/callbacks/airtime`, {
    ...signedRequest,
    body: `reference=${reference}`,
  });

  expect(response.status).toBe(403);
  expect(queryPayment).not.toHaveBeenCalled();
});

test("a provider cannot call back about another provider's payment", async () => {
  const { reference } = await createRecharge(account, 'pending');

  expect((await sendCallback('checkout', reference)).status).toBe(404);
});

describe('a failed query about a settled payment', () => {
  async function sendCallbackDuringOutage() {
    const { reference } = await createRecharge(account, 'success');
    const queryPayment = spyOnProvider('airtime', 'queryPayment').mockRejectedValue(NETWORK_ERROR);
    await sendCallback('airtime', reference);
    return queryPayment;
  }

  test('is repeated until it finds the reversal', async () => {
    const queryPayment = await sendCallbackDuringOutage();
    await server.advanceClock(2 * DAY_MS);
    queryPayment.mockResolvedValue(DECLINED_RESULT);

    await server.advanceClock(CHECK_INTERVAL_MS);

    expect(await fetchWalletBalance(account)).toBe(500_00);
  });

  test('is not repeated after a response', async () => {
    const queryPayment = await sendCallbackDuringOutage();
    queryPayment.mockClear().mockResolvedValue({ status: 'success' });

    await server.advanceClock(CHECK_INTERVAL_MS);
    await server.advanceClock(CHECK_INTERVAL_MS);

    expect(queryPayment).toHaveBeenCalledOnce();
  });

  test('is not repeated after 7 days', async () => {
    const queryPayment = await sendCallbackDuringOutage();
    await server.advanceClock(7 * DAY_MS);
    queryPayment.mockClear();

    await server.advanceClock(CHECK_INTERVAL_MS);

    expect(queryPayment).not.toHaveBeenCalled();
  });

  test('is repeated until it finds the late success of a failed top-up', async () => {
    const { reference } = (await sendTopup(account, 100_00)).body.transaction;
    await account.api.post(`/dev/checkout/${reference}`, { outcome: 'failed' });
    server.paymentStandIns.providers.checkout.recordOutcome(reference, 'success');
    spyOnProvider('checkout', 'queryPayment').mockRejectedValueOnce(NETWORK_ERROR);

    await server.advanceClock(DAY_MS);
    await server.advanceClock(CHECK_INTERVAL_MS);

    expect(await fetchWalletBalance(account)).toBe(600_00);
  });
});
