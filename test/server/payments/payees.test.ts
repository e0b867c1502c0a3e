import { addMonths, getDhakaDayStart, getMonthStart, toDhakaDate } from '@domain/dates';
import { MAX_SAVED_PAYEE_COUNT } from '@domain/payments/limits';
import { countOutcomes, sendParallelRequests } from '@test/support/responses';
import { setUpPaymentTests } from '@test/support/setUpPaymentTests';
import { generatePhone } from '@test/support/testAccounts';
import { createRecharge, sendBillPayment } from '@test/support/testPayments';
import { beforeEach, describe, expect, test } from 'vitest';

const { server, createFundedAccount } = setUpPaymentTests();
const phone = '+8801712345678';
const SAVED_NUMBER = {
  kind: 'recharge',
  target: phone,
  operatorOrBiller: 'grameenphone',
  nickname: 'আম্মু',
};
const SAVED_BILL = {
  kind: 'bill',
  target: '0048-2716',
  operatorOrBiller: 'link3',
  nickname: 'Internet',
};
let account;

beforeEach(async () => {
  account = await createFundedAccount();
});

const savePayee = async (fields) => (await account.api.post('/payees', fields)).body.payee;
const listPayees = async () => (await account.api.get('/payees')).body.items;
const listRecentNumbers = async (search = '') =>
  (await account.api.get(`/recent-numbers?${new URLSearchParams({ search })}`)).body.items;

describe('saved payees', () => {
  test('saving a number again, in another format, updates it', async () => {
    const { id } = await savePayee(SAVED_NUMBER);
    await savePayee({ ...SAVED_NUMBER, target: '০১৭১২-৩৪৫৬৭৮', nickname: 'Ma' });

    expect(await listPayees()).toMatchObject([
      { id, target: phone, nickname: 'Ma', lastPayment: null },
    ]);
  });

  test('an edit changes the payee in place', async () => {
    const { id } = await savePayee(SAVED_BILL);
    await account.api.put(`/payees/${id}`, { ...SAVED_BILL, target: '5555 12' });

    expect(await listPayees()).toMatchObject([{ id, target: '555512', billCategory: 'internet' }]);
  });

  test("an edit to another payee's target is rejected", async () => {
    await savePayee(SAVED_NUMBER);
    const { id } = await savePayee(SAVED_BILL);

    expect((await account.api.put(`/payees/${id}`, SAVED_NUMBER)).errorCode).toBe(
      'duplicate_payee'
    );
  });

  test('a deleted payee leaves the list', async () => {
    await account.api.delete(`/payees/${(await savePayee(SAVED_NUMBER)).id}`);

    expect(await listPayees()).toEqual([]);
  });

  test.each([
    ['an edit', (id) => account.api.put(`/payees/${id}`, SAVED_BILL)],
    ['a deletion', (id) => account.api.delete(`/payees/${id}`)],
  ])('the long poll reports %s', async (_, changePayee) => {
    const { id } = await savePayee(SAVED_NUMBER);
    const { cursor } = (await account.api.get('/changes')).body;
    await changePayee(id);

    const { body } = await account.api.get(`/changes?${new URLSearchParams({ cursor })}`);
    expect(body.topics).toContain('wallet');
  });

  test('another account can neither edit nor delete a payee', async () => {
    const payee = await savePayee(SAVED_NUMBER);
    const { api } = await server.createAccount();

    await api.put(`/payees/${payee.id}`, SAVED_BILL);
    await api.delete(`/payees/${payee.id}`);

    expect(await listPayees()).toEqual([payee]);
  });

  test('the limit holds under parallel saves', async () => {
    const responses = await sendParallelRequests(MAX_SAVED_PAYEE_COUNT + 5, () =>
      account.api.post('/payees', { ...SAVED_NUMBER, target: generatePhone() })
    );

    expect(countOutcomes(responses)).toEqual({ ok: MAX_SAVED_PAYEE_COUNT, too_many_payees: 5 });
  });

  test('a number takes the operator of a later successful recharge', async () => {
    await savePayee(SAVED_NUMBER);
    await createRecharge(account, 'success', { phone, operator: 'robi', amount: 59_00 });

    expect(await listPayees()).toMatchObject([
      { operatorOrBiller: 'robi', lastPayment: { amount: 59_00 } },
    ]);
  });
});

describe('paid this month', () => {
  test.each([
    ['success', { paidThisMonth: true, hasPendingPayment: false }],
    ['pending', { paidThisMonth: false, hasPendingPayment: true }],
    ['failed', { paidThisMonth: false, hasPendingPayment: false }],
  ])('after the outcome %s is %j', async (outcome, expectedState) => {
    server.paymentStandIns.setOutcome(outcome);
    await sendBillPayment(account, { account: '00482716' });

    expect(await savePayee(SAVED_BILL)).toMatchObject(expectedState);
  });

  test('ignores the same identifier at another biller', async () => {
    await sendBillPayment(account, { biller: 'carnival', account: '00482716' });

    expect((await savePayee(SAVED_BILL)).paidThisMonth).toBe(false);
  });

  test('resets when the month begins in Dhaka', async () => {
    await sendBillPayment(account, { account: '00482716' });
    server.clock.setTime(
      getDhakaDayStart(addMonths(getMonthStart(toDhakaDate(server.clock.now())), 1))
    );
    account = await server.signIn(account);

    expect(await savePayee(SAVED_BILL)).toMatchObject({
      paidThisMonth: false,
      lastPayment: { amount: 100_00 },
    });
  });
});

describe('recent numbers', () => {
  test('each number is listed once, newest first, with its last successful recharge', async () => {
    await createRecharge(account, 'success', { phone });
    const { target: otherPhone } = await createRecharge(account, 'success');
    await createRecharge(account, 'success', { phone, operator: 'robi', amount: 20_00 });
    await createRecharge(account, 'failed', { phone, operator: 'airtel', amount: 30_00 });

    expect(await listRecentNumbers()).toMatchObject([
      { phone, operator: 'robi', amount: 20_00 },
      { phone: otherPhone },
    ]);
  });

  test.each(['০১৭১', '01712-345', '+880 1712-345678'])(
    'the search %s finds the number',
    async (search) => {
      await createRecharge(account, 'success', { phone });
      await createRecharge(account, 'success', { phone: '01899999999' });

      expect(await listRecentNumbers(search)).toMatchObject([{ phone }]);
    }
  );
});
