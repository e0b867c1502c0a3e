import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildTransaction } from '@test/support/buildTransaction';
import { buildReceipt } from './receipt';

const getReceipt = (fields) => buildReceipt(buildTransaction(fields), 'en');

test('the date is in Dhaka time', () => {
  expect(getReceipt({}).details).toContainEqual({ label: 'Date', value: '1 Mar 2026, 12:30 am' });
});

test('a missing operator reference has no row', () => {
  expect(getReceipt({}).references).toEqual([{ label: 'Reference', value: 'DK7M2X9Q4RTW' }]);
});

test.each([
  ['success', 'Total paid'],
  ['pending', 'Total'],
  ['refunded', 'Total refunded'],
])('status %s labels the amount plus fee "%s"', (status, label) => {
  expect(getReceipt({ status, fee: 5_00 }).total).toEqual({ label, value: '৳105.00' });
});

test('a refund states its reason and that the money is back', () => {
  expect(getReceipt({ status: 'refunded', failureReason: 'declined' }).notice).toBe(
    'The payment was declined. The money is back in the wallet.'
  );
});

test('a sale on credit adds the service charge to what the customer owes', () => {
  const { creditSale } = getReceipt({ customerId: randomUUID(), fee: 5_00, serviceCharge: 2_00 });
  expect(creditSale.map(({ value }) => value)).toEqual(['৳2.00', '৳107.00']);
});

test('a refunded sale on credit claims no due', () => {
  expect(getReceipt({ customerId: randomUUID(), status: 'refunded' }).creditSale).toEqual([]);
});
