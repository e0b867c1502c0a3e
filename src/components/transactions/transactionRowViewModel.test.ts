import { expect, test } from 'vitest';
import { buildTransaction } from '@test/support/buildTransaction';
import { buildTransactionRow } from './transactionRowViewModel';

test.each([
  ['recharge', 'success', '−৳100'],
  ['recharge', 'pending', '−৳100'],
  ['recharge', 'refunded', '৳100'],
  ['topup', 'success', '+৳100'],
  ['topup', 'pending', '৳100'],
  ['topup', 'failed', '৳100'],
])('a %s with status %s shows %s', (kind, status, expected) => {
  expect(buildTransactionRow(buildTransaction({ kind, status }), '', 'en').value).toBe(expected);
});

test('the amount includes the fee', () => {
  expect(buildTransactionRow(buildTransaction({ kind: 'bill', fee: 5_50 }), '', 'en').value).toBe(
    '−৳105.50'
  );
});

test('a successful recharge has its number as the title and no badge', () => {
  expect(buildTransactionRow(buildTransaction(), 'গতকাল', 'bn')).toMatchObject({
    title: '০১৭১২-৩৪৫৬৭৮',
    subtitle: 'গ্রামীণফোন',
    valueCaption: 'গতকাল',
    badge: undefined,
  });
});

test('a status badge moves the time, unbroken, into the subtitle', () => {
  expect(
    buildTransactionRow(buildTransaction({ status: 'pending' }), '9:05 am', 'en')
  ).toMatchObject({
    subtitle: 'Grameenphone · 9:05\u00a0am',
    valueCaption: undefined,
    badge: { label: 'Pending', tone: 'amber' },
  });
});
