import { MINUTE_MS } from '@domain/duration';
import { localizeDigits } from '@domain/text';
import { setUpPaymentTests } from '@test/support/setUpPaymentTests';
import { WRONG_PIN } from '@test/support/testAccounts';
import {
  fetchBill,
  fetchTransaction,
  fetchWalletBalance,
  generateBillAccount,
  sendBillPayment,
} from '@test/support/testPayments';
import { beforeEach, describe, expect, test } from 'vitest';

const { server, createFundedAccount, spyOnProvider, sendCallback } = setUpPaymentTests();
const OPENING_BALANCE = 5000_00;
let account;

beforeEach(async () => {
  account = await createFundedAccount(OPENING_BALANCE);
});

describe('fetching', () => {
  test('an overdue bill has a name, a number, a due date and a late charge', async () => {
    const { bill } = (await fetchBill(account, { account: '12343333' })).body;

    expect(Object.keys(bill).sort()).toEqual([
      'amount',
      'dueDate',
      'lateCharge',
      'month',
      'name',
      'number',
    ]);
  });

  test.each([
    [{ account: '12340000' }, 'unknown_bill_account'],
    [{ account: '12341111' }, 'bill_already_paid'],
    [{ account: '12342222' }, 'no_bill_due'],
    [{ account: '12349999' }, 'biller_unavailable'],
    [{ account: '12AB5678' }, 'invalid_bill_account'],
    [{ biller: 'wzpdcl-postpaid', account: '12345678' }, 'invalid_bill_account'],
    [{ biller: 'unlisted' }, 'unknown_biller'],
    [{ biller: 'dhaka-wasa' }, 'invalid_request'],
    [{ biller: 'link3' }, 'invalid_request'],
  ])('%j returns %s', async (fields, expectedCode) => {
    expect((await fetchBill(account, fields)).errorCode).toBe(expectedCode);
  });

  test('the biller receives the normalised account with its leading zeros, and the month', async () => {
    const providerFetch = spyOnProvider('bills', 'fetchBill');

    await fetchBill(account, { biller: 'dhaka-wasa', account: ' ০০৭২-৮৪৬ ১৯৩ ', month: '2026-11' });

    expect(providerFetch.mock.calls[0][0]).toEqual({
      biller: 'dhaka-wasa',
      account: '0072846193',
      month: '2026-11',
    });
  });
});

describe('a fetched bill', () => {
  let bill;
  let payment;

  beforeEach(async () => {
    const query = { biller: 'desco-postpaid', account: generateBillAccount() };
    ({ bill } = (await fetchBill(account, query)).body);
    payment = { ...query, amount: bill.amount, billNumber: bill.number, confirmDuplicate: true };
  });

  test('is paid with its number, month and name on the transaction', async () => {
    const { body } = await sendBillPayment(account, payment);

    expect(body.walletBalance).toBe(OPENING_BALANCE - bill.amount);
    expect(body.transaction).toMatchObject({
      status: 'success',
      billNumber: bill.number,
      billMonth: bill.month,
      billAccountName: bill.name,
      billCategory: 'electricity',
    });
  });

  test('is paid with its number in Bangla digits', async () => {
    const billNumber = localizeDigits(bill.number, 'bn');
    const { body } = await sendBillPayment(account, { ...payment, billNumber });

    expect(body.transaction.billNumber).toBe(bill.number);
  });

  test('cannot be paid in part, even without its number', async () => {
    const response = await sendBillPayment(account, {
      ...payment,
      amount: 100_00,
      billNumber: undefined,
    });

    expect(response.errorCode).toBe('bill_changed');
  });

  test('is rejected with the new total if that rose after the fetch', async () => {
    const amount = bill.amount + 50_00;
    spyOnProvider('bills', 'fetchBill').mockResolvedValue({
      status: 'due',
      bill: { ...bill, amount },
    });

    expect((await sendBillPayment(account, payment)).body.error).toMatchObject({
      code: 'bill_changed',
      details: { amount },
    });
  });

  test('is not debited while the biller is down', async () => {
    spyOnProvider('bills', 'fetchBill').mockRejectedValue(new Error('503'));

    expect((await sendBillPayment(account, payment)).errorCode).toBe('biller_unavailable');
    expect(await fetchWalletBalance(account)).toBe(OPENING_BALANCE);
  });

  test('is rejected once paid, even if the biller still reports it due', async () => {
    await sendBillPayment(account, payment);
    spyOnProvider('bills', 'fetchBill').mockResolvedValue({ status: 'due', bill });

    expect((await sendBillPayment(account, payment)).errorCode).toBe('bill_already_paid');
  });

  test('is rejected while a payment of it is pending', async () => {
    server.paymentStandIns.setOutcome('pending');
    await sendBillPayment(account, payment);

    expect((await fetchBill(account, payment)).errorCode).toBe('bill_pending');
    expect((await sendBillPayment(account, payment)).errorCode).toBe('bill_pending');
  });

  test('can be paid again after a refund', async () => {
    server.paymentStandIns.setOutcome('failed');
    await sendBillPayment(account, payment);
    server.paymentStandIns.setOutcome('success');

    expect((await sendBillPayment(account, payment)).body.transaction.status).toBe('success');
  });

  test('is paid by only one of several accounts that try concurrently', async () => {
    const payers = await Promise.all(
      Array.from({ length: 6 }, () => createFundedAccount(OPENING_BALANCE))
    );
    const resolvers = [];
    spyOnProvider('bills', 'fetchBill').mockImplementation(async () => {
      const barrier = new Promise((resolve) => resolvers.push(resolve));
      if (resolvers.length === payers.length) resolvers.forEach((resolve) => resolve());
      await barrier;
      return { status: 'due', bill };
    });

    const responses = await Promise.all(payers.map((payer) => sendBillPayment(payer, payment)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
  });

  test('is replayed although it is now paid', async () => {
    const firstResponse = await sendBillPayment(account, payment, 'bill-1');

    expect((await sendBillPayment(account, payment, 'bill-1')).body).toEqual(firstResponse.body);
  });
});

describe('a typed bill', () => {
  test("is debited with its poisha and the biller's fee", async () => {
    await server.queryRows('update billers set fee = 5');

    expect((await sendBillPayment(account, { amount: 840_50 })).body.walletBalance).toBe(4154_50);
  });

  test.each([9_99, 100_000_01, Number.MAX_SAFE_INTEGER])(
    'of %i poisha is out of range',
    async (amount) => {
      expect((await sendBillPayment(account, { amount })).errorCode).toBe('amount_out_of_range');
    }
  );

  test('needs the right PIN', async () => {
    expect((await sendBillPayment(account, { pin: WRONG_PIN })).errorCode).toBe('wrong_pin');
  });
});

describe('meter tokens', () => {
  const payPrepaidMeter = async () =>
    (await sendBillPayment(account, { biller: 'desco-prepaid' })).body.transaction;

  test('are stored when the sweep settles the payment', async () => {
    server.paymentStandIns.setOutcome('pending');
    const { id } = await payPrepaidMeter();
    server.paymentStandIns.setOutcome('success');

    await server.advanceClock(10 * MINUTE_MS);

    expect((await fetchTransaction(account, id)).meterTokens).toEqual([
      expect.stringMatching(/^\d{20}$/),
    ]);
  });

  test('survive a later response that has none', async () => {
    const { id, reference, meterTokens } = await payPrepaidMeter();
    spyOnProvider('bills', 'queryPayment').mockResolvedValue({ status: 'success' });

    await sendCallback('bills', reference);

    expect(meterTokens).toHaveLength(1);
    expect((await fetchTransaction(account, id)).meterTokens).toEqual(meterTokens);
  });

  test('are stored when they arrive after the success', async () => {
    const meterTokens = ['0'.repeat(360)];
    spyOnProvider('bills', 'sendPayment').mockResolvedValue({ status: 'success' });
    spyOnProvider('bills', 'queryPayment').mockResolvedValue({ status: 'success', meterTokens });
    const { id, reference } = await payPrepaidMeter();

    await sendCallback('bills', reference);

    expect((await fetchTransaction(account, id)).meterTokens).toEqual(meterTokens);
  });
});
