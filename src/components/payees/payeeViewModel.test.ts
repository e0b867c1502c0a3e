import { expect, it } from 'vitest';
import { buildTransaction } from '@test/support/buildTransaction';
import { buildPayee } from '@test/support/paymentBuilders';
import { getSavedBillStatus, groupPayees, listRepeatablePayments } from './payeeViewModel';

const SAVED_NUMBER = buildPayee();
const SAVED_BILL = buildPayee({ kind: 'bill', target: '123456', operatorOrBiller: 'link3' });

it.each([
  ['unpaid', {}, false],
  ['paid', { paidThisMonth: true }, false],
  ['pending', { hasPendingPayment: true }, true],
  [null, {}, true],
])('reports the status %s for %o with isPrepaid %s', (expectedStatus, fields, isPrepaid) => {
  expect(getSavedBillStatus({ ...SAVED_BILL, ...fields }, isPrepaid)).toBe(expectedStatus);
});

it('lists unpaid bills before paid ones', () => {
  const paidBill = { ...SAVED_BILL, paidThisMonth: true };
  expect(groupPayees([paidBill, SAVED_NUMBER, SAVED_BILL])).toEqual({
    numbers: [SAVED_NUMBER],
    bills: [SAVED_BILL, paidBill],
  });
});

it('offers to repeat only the latest recharge of a number', () => {
  const latestRecharge = buildTransaction();
  expect(listRepeatablePayments([latestRecharge, buildTransaction()], [])).toEqual([
    latestRecharge,
  ]);
});

it.each([
  ['a saved number', {}, [SAVED_NUMBER]],
  ['a pending recharge', { status: 'pending' }, []],
  ['a credit sale', { customerId: crypto.randomUUID() }, []],
  ['a postpaid bill', { kind: 'bill' }, []],
] as const)('does not offer to repeat %s', (_, fields, payees) => {
  expect(listRepeatablePayments([buildTransaction(fields)], payees)).toEqual([]);
});
