import { MINUTE_MS } from '@domain/duration';
import { countOutcomes, sendParallelRequests } from '@test/support/responses';
import { setUpPaymentTests } from '@test/support/setUpPaymentTests';
import { requestDeletion } from '@test/support/testAccounts';
import {
  createRecharge,
  fetchWalletBalance,
  sendBillPayment,
  sendRecharge,
  sendTopup,
} from '@test/support/testPayments';
import { beforeEach, describe, expect, test } from 'vitest';

const { server, createFundedAccount, spyOnProvider } = setUpPaymentTests();
const phone = '+8801712345678';
const key = 'payment-1';
let account;

beforeEach(async () => {
  account = await createFundedAccount(700_00);
});

const resolveKey = (idempotencyKey = key) =>
  account.api.post('/payments/resolve', { idempotencyKey });

test('of 20 parallel ৳100 recharges on ৳700, 7 pass', async () => {
  const responses = await sendParallelRequests(20, () => sendRecharge(account));

  expect(countOutcomes(responses)).toEqual({ ok: 7, insufficient_balance: 13 });
  expect(await fetchWalletBalance(account)).toBe(0);
});

describe('replay', () => {
  test('20 parallel sends of one key debit and send once', async () => {
    const sendPayment = spyOnProvider('airtime', 'sendPayment');

    const responses = await sendParallelRequests(20, () => sendRecharge(account, { phone }, key));

    expect(new Set(responses.map(({ body }) => body.transaction.id)).size).toBe(1);
    expect(sendPayment).toHaveBeenCalledOnce();
    expect(await fetchWalletBalance(account)).toBe(600_00);
  });

  test('P1: a retry after a lost response returns the same response with one provider call', async () => {
    const sendPayment = spyOnProvider('airtime', 'sendPayment');
    const firstResponse = await sendRecharge(account, { phone }, key);

    expect((await sendRecharge(account, { phone }, key)).body).toEqual(firstResponse.body);
    expect(sendPayment).toHaveBeenCalledOnce();
  });

  test('the credential, confirmDuplicate and the number format are not compared', async () => {
    const firstResponse = await sendRecharge(account, { phone }, key);
    const fields = {
      phone: '01712-345678',
      pin: undefined,
      password: account.password,
      confirmDuplicate: true,
    };

    expect((await sendRecharge(account, fields, key)).body).toEqual(firstResponse.body);
  });

  test('it is replayed before the balance, fee, operator and account checks', async () => {
    const fields = { phone, amount: 700_00, expectedFee: 0 };
    const firstResponse = await sendRecharge(account, fields, key);
    await server.queryRows('update operators set fee = 1, active = false');
    await requestDeletion(account);

    expect((await sendRecharge(account, fields, key)).body).toEqual(firstResponse.body);
  });

  test('it returns the transaction as it now stands', async () => {
    server.paymentStandIns.setOutcome('pending');
    await sendRecharge(account, { phone }, key);
    server.paymentStandIns.setOutcome('failed');
    await server.advanceClock(10 * MINUTE_MS);

    expect((await sendRecharge(account, { phone }, key)).body).toMatchObject({
      transaction: { status: 'refunded' },
      walletBalance: 700_00,
    });
  });

  test.each([{ amount: 50_00 }, { phone: '01712345679' }, { operator: 'robi' }])(
    'the same key with %j is a conflict',
    async (change) => {
      await sendRecharge(account, { phone }, key);

      expect((await sendRecharge(account, { phone, ...change }, key)).errorCode).toBe(
        'idempotency_conflict'
      );
    }
  );

  test("a recharge's key cannot start a top-up", async () => {
    await sendRecharge(account, { phone }, key);

    expect((await sendTopup(account, 100_00, key)).errorCode).toBe('idempotency_conflict');
  });

  test("another account's key does not match", async () => {
    await sendRecharge(await createFundedAccount(), { phone }, key);

    expect((await sendRecharge(account, { phone }, key)).body.transaction.userId).toBe(
      account.userId
    );
  });

  test('a payment without a key is rejected', async () => {
    const request = { phone, operator: 'robi', amount: 100_00, pin: account.pin };

    expect((await account.api.post('/recharges', request)).errorCode).toBe('invalid_request');
  });
});

describe('resolving a key', () => {
  test('returns its payment', async () => {
    const payment = await sendRecharge(account, { phone }, key);

    expect((await resolveKey()).body).toEqual(payment.body);
  });

  test('voids an unused key, so that a late request is rejected', async () => {
    expect((await resolveKey()).body).toEqual({ transaction: null, walletBalance: 700_00 });
    expect((await sendRecharge(account, { phone }, key)).errorCode).toBe('idempotency_key_voided');
  });

  test('can be repeated', async () => {
    await resolveKey();

    expect((await resolveKey()).body.transaction).toBeNull();
  });

  test('stops a request that is already past the PIN check', async () => {
    spyOnProvider('bills', 'fetchBill').mockImplementation(async () => {
      await resolveKey();
      return { status: 'due', bill: { number: '1', amount: 100_00 } };
    });

    const response = await sendBillPayment(account, { biller: 'desco-postpaid' }, key);

    expect(response.errorCode).toBe('idempotency_key_voided');
  });
});

describe('duplicate guard', () => {
  test('of 12 parallel payments to one number, one passes', async () => {
    const responses = await sendParallelRequests(12, () => sendRecharge(account, { phone }));

    expect(countOutcomes(responses)).toEqual({ ok: 1, duplicate_payment: 11 });
  });

  test('it compares normalised numbers', async () => {
    await sendRecharge(account, { phone });

    expect((await sendRecharge(account, { phone: '০১৭১২ ৩৪৫৬৭৮' })).errorCode).toBe(
      'duplicate_payment'
    );
  });

  test('it compares normalised bill accounts', async () => {
    await sendBillPayment(account, { account: '00482716' });

    expect((await sendBillPayment(account, { account: '০০৪৮-২৭১৬' })).errorCode).toBe(
      'duplicate_payment'
    );
  });

  test('a rejected duplicate can be confirmed with the same key', async () => {
    await sendRecharge(account, { phone });
    await sendRecharge(account, { phone }, key);

    expect(
      (await sendRecharge(account, { phone, confirmDuplicate: true }, key)).body.walletBalance
    ).toBe(500_00);
  });

  test('a pending payment counts', async () => {
    const { target } = await createRecharge(account, 'pending');

    expect((await sendRecharge(account, { phone: target })).errorCode).toBe('duplicate_payment');
  });

  test('a refunded payment does not count', async () => {
    const { target } = await createRecharge(account, 'failed');

    expect((await sendRecharge(account, { phone: target })).status).toBe(200);
  });

  test('another amount does not count', async () => {
    await sendRecharge(account, { phone, amount: 99_00 });

    expect((await sendRecharge(account, { phone })).status).toBe(200);
  });

  test("another account's payment does not count", async () => {
    await sendRecharge(await createFundedAccount(), { phone });

    expect((await sendRecharge(account, { phone })).status).toBe(200);
  });

  test('it ends after 2 minutes', async () => {
    await sendRecharge(account, { phone });
    await server.advanceClock(2 * MINUTE_MS);

    expect((await sendRecharge(account, { phone })).status).toBe(200);
  });
});
