import { setUpPaymentTests } from '@test/support/setUpPaymentTests';
import { requestDeletion, WRONG_PIN } from '@test/support/testAccounts';
import {
  createRecharge,
  fetchWalletBalance,
  sendBillPayment,
  sendRecharge,
  sendTopup,
} from '@test/support/testPayments';
import { beforeEach, describe, expect, test } from 'vitest';

const { server, createFundedAccount, spyOnProvider, listNotificationKinds } = setUpPaymentTests();
let account;

beforeEach(async () => {
  account = await createFundedAccount(500_00);
});

describe('outcomes', () => {
  test('a successful recharge debits the wallet and notifies', async () => {
    const { body } = await sendRecharge(account);

    expect(body).toMatchObject({
      walletBalance: 400_00,
      transaction: { kind: 'recharge', status: 'success', fee: 0 },
    });
    expect(await listNotificationKinds(body.transaction.id)).toEqual(['paymentSucceeded']);
  });

  test('a successful recharge has each status in its timeline', async () => {
    const { body } = await sendRecharge(account);

    expect(body.transaction.timeline.map(({ status }) => status)).toEqual([
      'initiated',
      'pending',
      'success',
    ]);
  });

  test('a failed recharge is refunded and notifies', async () => {
    const transaction = await createRecharge(account, 'failed');

    expect(transaction).toMatchObject({ status: 'refunded', failureReason: 'declined' });
    expect(await fetchWalletBalance(account)).toBe(500_00);
    expect(await listNotificationKinds(transaction.id)).toEqual(['paymentRefunded']);
  });

  test.each([
    ['throws', () => Promise.reject(new Error('503'))],
    ['never responds and ignores its signal', () => new Promise(() => {})],
  ])('a recharge stays pending and debited if the provider %s', async (_name, sendPayment) => {
    spyOnProvider('airtime', 'sendPayment').mockImplementation(sendPayment);

    const { body } = await sendRecharge(account);

    expect(body).toMatchObject({ walletBalance: 400_00, transaction: { status: 'pending' } });
  });

  test('a recharge that stays pending publishes a wallet change', async () => {
    const { cursor } = (await account.api.get('/changes')).body;
    await createRecharge(account, 'pending');

    const { body } = await account.api.get(`/changes?cursor=${encodeURIComponent(cursor)}`);

    expect(body.topics).toContain('wallet');
  });

  test('the debit is committed and the wallet unlocked before the provider is called', async () => {
    let rowsDuringSend;
    spyOnProvider('airtime', 'sendPayment').mockImplementation(async () => {
      rowsDuringSend = await server.queryRows(
        'select balance from wallets where user_id = $1 for update nowait',
        [account.userId]
      );
      return { status: 'success' };
    });

    await sendRecharge(account);

    expect(rowsDuringSend).toEqual([{ balance: '400.00' }]);
  });

  test('a success needs no operator reference', async () => {
    spyOnProvider('airtime', 'sendPayment').mockResolvedValue({ status: 'success' });

    const { body } = await sendRecharge(account);

    expect(body.transaction).toMatchObject({
      status: 'success',
      providerRef: null,
      reference: expect.stringMatching(/^[A-Z2-9]{12}$/),
    });
  });

  test('a NUL in the operator reference does not prevent settling', async () => {
    spyOnProvider('airtime', 'sendPayment').mockResolvedValue({
      status: 'success',
      providerRef: 'R17\0\0',
    });

    expect((await sendRecharge(account)).body.transaction.providerRef).toBe('R17');
  });
});

describe('input', () => {
  test.each([
    ['P5: a pasted number', '\u2068+880 1712-345678\u2069', '+8801712345678'],
    ['a number in Bangla digits', '০১৭১২৩৪৫৬৭৮', '+8801712345678'],
    ['a number with an unallocated prefix', '01112345678', '+8801112345678'],
    ["a ported number with another operator's prefix", '01812345678', '+8801812345678'],
  ])('%s is recharged in E.164', async (_name, phone, target) => {
    expect((await sendRecharge(account, { phone })).body.transaction).toMatchObject({
      target,
      status: 'success',
    });
  });

  test('the full balance can be spent', async () => {
    expect((await sendRecharge(account, { amount: 500_00 })).body.walletBalance).toBe(0);
  });

  test.each([
    [{ amount: 9_00 }, 'invalid_request'],
    [{ amount: 1001_00 }, 'invalid_request'],
    [{ amount: 20_50 }, 'invalid_request'],
    [{ amount: 501_00 }, 'insufficient_balance'],
    [{ phone: '0171234567' }, 'invalid_request'],
    [{ operator: 'citycell' }, 'unknown_operator'],
    [{ pin: WRONG_PIN }, 'wrong_pin'],
    [{ pin: undefined }, 'invalid_request'],
  ])('%j is rejected with %s, with no debit and no send', async (fields, expectedCode) => {
    const sendPayment = spyOnProvider('airtime', 'sendPayment');

    expect((await sendRecharge(account, fields)).errorCode).toBe(expectedCode);
    expect(await fetchWalletBalance(account)).toBe(500_00);
    expect(sendPayment).not.toHaveBeenCalled();
  });

  test("an operator's own minimum applies", async () => {
    await server.queryRows('update operators set min_amount = 20');

    const { body } = await sendRecharge(account, { amount: 19_00 });

    expect(body.error).toMatchObject({
      code: 'amount_out_of_range',
      details: { minAmount: 20_00, maxAmount: 1000_00 },
    });
  });

  test('a deletion request blocks all three payments', async () => {
    await requestDeletion(account);

    const responses = [
      await sendRecharge(account),
      await sendBillPayment(account),
      await sendTopup(account, 100_00),
    ];

    expect(responses.map(({ errorCode }) => errorCode)).toEqual(Array(3).fill('payments_blocked'));
  });
});

describe('with a fee of ৳2.50', () => {
  beforeEach(async () => {
    await server.queryRows('update operators set fee = 2.50');
  });

  test('the debit includes the fee', async () => {
    expect((await sendRecharge(account, { expectedFee: 2_50 })).body.walletBalance).toBe(397_50);
  });

  test('the provider is sent the amount without the fee', async () => {
    const sendPayment = spyOnProvider('airtime', 'sendPayment');
    await sendRecharge(account);

    expect(sendPayment.mock.calls[0][0].amount).toBe(100_00);
  });

  test('the refund includes the fee', async () => {
    await createRecharge(account, 'failed');

    expect(await fetchWalletBalance(account)).toBe(500_00);
  });

  test('the balance check includes the fee', async () => {
    const { body } = await sendRecharge(account, { amount: 500_00 });

    expect(body.error).toMatchObject({
      code: 'insufficient_balance',
      details: { shortfall: 2_50 },
    });
  });

  test('a payment confirmed with another fee is rejected', async () => {
    const { body } = await sendRecharge(account, { expectedFee: 0 });

    expect(body.error).toMatchObject({ code: 'fee_changed', details: { fee: 2_50 } });
  });
});
