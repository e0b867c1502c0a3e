import { DAY_MS, MINUTE_MS } from '@domain/duration';
import { REFRESH_THROTTLE_MS } from '@domain/payments/limits';
import { sweepPayments } from '@server/payments/sweep';
import { sendParallelRequests } from '@test/support/responses';
import { DECLINED_RESULT, setUpPaymentTests } from '@test/support/setUpPaymentTests';
import {
  createRecharge,
  fetchTransaction,
  fetchWalletBalance,
  sendBillPayment,
  sendRecharge,
  sendTopup,
} from '@test/support/testPayments';
import { beforeEach, describe, expect, test, vi } from 'vitest';

const {
  server,
  createFundedAccount,
  spyOnProvider,
  sendCallback,
  listNotificationKinds,
  findSupportReason,
} = setUpPaymentTests();
let account;

beforeEach(async () => {
  account = await createFundedAccount(500_00);
});

const refreshPayment = ({ id }) => account.api.post(`/transactions/${id}/refresh`);

/** Stops the clock. The returned function sets the time elapsed since then. */
function freezeClock() {
  const startTimeMs = server.clock.now().getTime();
  const now = vi.spyOn(server.clock, 'now').mockReturnValue(new Date(startTimeMs));
  return (elapsedMs) => now.mockReturnValue(new Date(startTimeMs + elapsedMs));
}

test.each([
  [{ status: 'success' }, 400_00, 'paymentSucceeded'],
  [DECLINED_RESULT, 500_00, 'paymentRefunded'],
])(
  'response, callback, refresh and sweep racing with %j settle once',
  async (result, expectedBalance, expectedKind) => {
    const resolvers = [];
    const waitForRelease = () => new Promise((resolve) => resolvers.push(resolve));
    spyOnProvider('airtime', 'sendPayment').mockImplementation(waitForRelease);
    spyOnProvider('airtime', 'queryPayment').mockImplementation(waitForRelease);
    const response = sendRecharge(account);
    await vi.waitUntil(() => resolvers.length === 1, { timeout: 10_000 });
    const [payment] = (await account.api.get('/transactions')).body.items;
    const queries = [
      sendCallback('airtime', payment.reference),
      refreshPayment(payment),
      server.advanceClock(10 * MINUTE_MS),
    ];
    await vi.waitUntil(() => resolvers.length === 4, { timeout: 10_000 });

    for (const resolve of resolvers) resolve(result);
    await Promise.all(queries);

    expect((await response).status).toBe(200);
    expect(await fetchWalletBalance(account)).toBe(expectedBalance);
    expect(await listNotificationKinds(payment.id)).toEqual([expectedKind]);
  }
);

test('a success response that follows a refund goes to support and keeps the refund', async () => {
  spyOnProvider('airtime', 'queryPayment').mockResolvedValue(DECLINED_RESULT);
  spyOnProvider('airtime', 'sendPayment').mockImplementation(async ({ reference }) => {
    await sendCallback('airtime', reference);
    return { status: 'success' };
  });

  const { transaction, walletBalance } = (await sendRecharge(account)).body;

  expect([transaction.status, walletBalance]).toEqual(['refunded', 500_00]);
  expect(await findSupportReason(transaction.reference)).toBe('success_after_refund');
  expect(await listNotificationKinds(transaction.id)).toEqual(['paymentRefunded']);
});

describe('sweep', () => {
  test('it queries each kind of payment after 10 minutes, then every 2, for 24 hours', async () => {
    const setElapsedTime = freezeClock();
    server.paymentStandIns.setOutcome('pending');
    await Promise.all([
      sendRecharge(account),
      sendBillPayment(account),
      sendTopup(account, 100_00),
    ]);
    const queryMinutes = { airtime: [], bills: [], checkout: [] };
    let minute;
    for (const [provider, minutes] of Object.entries(queryMinutes)) {
      spyOnProvider(provider, 'queryPayment').mockImplementation(async () => {
        minutes.push(minute);
        return { status: 'pending' };
      });
    }

    for (minute = 1; minute <= 24 * 60 + 10; minute++) {
      setElapsedTime(minute * MINUTE_MS);
      await sweepPayments(server.dependencies);
    }

    const expectedMinutes = Array.from({ length: 716 }, (_, index) => 10 + 2 * index);
    expect(queryMinutes).toEqual({
      airtime: expectedMinutes,
      bills: expectedMinutes,
      checkout: expectedMinutes,
    });
  });

  test.each(['pending', 'timeout'])(
    'after 24 hours of %s, the payment goes to support without a refund',
    async (outcome) => {
      const { id, target, reference } = await createRecharge(account, 'pending');
      server.paymentStandIns.setOutcome(outcome, target);

      await server.advanceClock(DAY_MS);
      await server.advanceClock(DAY_MS);

      expect(await fetchTransaction(account, id)).toMatchObject({
        status: 'pending',
        sentToSupportAt: expect.any(String),
      });
      expect(await findSupportReason(reference)).toBe('pending_too_long');
      expect(await listNotificationKinds(id)).toEqual(['paymentSentToSupport']);
      expect(await fetchWalletBalance(account)).toBe(400_00);
    }
  );

  test('it settles a pending payment without sending it again', async () => {
    const { id, target } = await createRecharge(account, 'pending');
    const sendPayment = spyOnProvider('airtime', 'sendPayment');
    server.paymentStandIns.setOutcome('success', target);

    await server.advanceClock(10 * MINUTE_MS);

    expect((await fetchTransaction(account, id)).status).toBe('success');
    expect(sendPayment).not.toHaveBeenCalled();
  });

  test('two instances query each of 120 due payments once', async () => {
    await sendParallelRequests(120, () => sendTopup(account, 10_00));
    const secondInstance = await server.addInstance();
    const queryPayment = spyOnProvider('checkout', 'queryPayment');
    server.clock.advance(10 * MINUTE_MS);

    await Promise.all([
      sweepPayments(server.dependencies),
      sweepPayments(secondInstance.dependencies),
    ]);

    const references = queryPayment.mock.calls.map(([{ reference }]) => reference);
    expect([references.length, new Set(references).size]).toEqual([120, 120]);
  });
});

describe('"not found"', () => {
  test("refunds nothing before the adapter's window ends", async () => {
    spyOnProvider('airtime', 'sendPayment').mockRejectedValue(new Error('ECONNRESET'));
    const { transaction } = (await sendRecharge(account)).body;
    await server.advanceClock(9 * MINUTE_MS);

    expect((await refreshPayment(transaction)).body.transaction.status).toBe('pending');
  });

  test("refunds after the adapter's window", async () => {
    spyOnProvider('airtime', 'sendPayment').mockRejectedValue(new Error('ECONNRESET'));
    const { transaction } = (await sendRecharge(account)).body;
    await server.advanceClock(10 * MINUTE_MS);

    expect(await fetchTransaction(account, transaction.id)).toMatchObject({
      status: 'refunded',
      failureReason: 'not_received',
    });
  });

  test('does not reverse a success that the provider has since purged', async () => {
    const { id, reference } = await createRecharge(account, 'success');
    spyOnProvider('airtime', 'queryPayment').mockResolvedValue({ status: 'not_found' });
    await server.advanceClock(DAY_MS);

    await sendCallback('airtime', reference);

    expect((await fetchTransaction(account, id)).status).toBe('success');
  });
});

describe('refresh', () => {
  test('it settles a pending payment before the schedule starts', async () => {
    const payment = await createRecharge(account, 'pending');
    server.paymentStandIns.setOutcome('failed', payment.target);

    expect((await refreshPayment(payment)).body).toMatchObject({
      transaction: { status: 'refunded' },
      walletBalance: 500_00,
    });
  });

  test('it queries the provider once per throttle interval', async () => {
    const payment = await createRecharge(account, 'pending');
    const queryPayment = spyOnProvider('airtime', 'queryPayment');
    const setElapsedTime = freezeClock();

    await sendParallelRequests(5, () => refreshPayment(payment));
    setElapsedTime(REFRESH_THROTTLE_MS);
    await sendParallelRequests(5, () => refreshPayment(payment));

    expect(queryPayment).toHaveBeenCalledTimes(2);
  });
});
