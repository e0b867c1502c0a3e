import { expect, it } from 'vitest';
import { buildPayee } from '@test/support/paymentBuilders';
import { findPayee, getSavedBillStatus, groupPayees } from './payeeViewModel';

const NUMBER = buildPayee();
const BILL = buildPayee({ kind: 'bill', target: '123456', operatorOrBiller: 'link3' });

it.each([
  ['unpaid', {}, false],
  ['paid', { paidThisMonth: true }, false],
  ['pending', { hasPendingPayment: true }, true],
  [null, {}, true],
])('reports the status %s for %o with isPrepaid %s', (expectedStatus, fields, isPrepaid) => {
  expect(getSavedBillStatus({ ...BILL, ...fields }, isPrepaid)).toBe(expectedStatus);
});

it('lists unpaid bills before paid ones', () => {
  const paidBill = { ...BILL, paidThisMonth: true };
  expect(groupPayees([paidBill, NUMBER, BILL])).toEqual({
    numbers: [NUMBER],
    bills: [BILL, paidBill],
  });
});

it('finds a saved number on another operator', () => {
  expect(findPayee([NUMBER], { ...NUMBER, operatorOrBiller: 'robi' })).toBe(NUMBER);
});

it('does not match the same identifier at another biller', () => {
  expect(findPayee([BILL], { ...BILL, operatorOrBiller: 'btcl' })).toBeUndefined();
});
