import { expect, it } from 'vitest';
import { findByTarget } from './paymentTarget';

const RECHARGE_TARGET = {
  kind: 'recharge',
  target: '+8801712345678',
  operatorOrBiller: 'skitto',
} as const;
const BILL_TARGET = { kind: 'bill', target: '123456', operatorOrBiller: 'link3' } as const;

it('matches a number on another operator', () => {
  expect(
    findByTarget([BILL_TARGET, RECHARGE_TARGET], { ...RECHARGE_TARGET, operatorOrBiller: 'robi' })
  ).toBe(RECHARGE_TARGET);
});

it('does not match the same identifier at another biller', () => {
  expect(findByTarget([BILL_TARGET], { ...BILL_TARGET, operatorOrBiller: 'btcl' })).toBeUndefined();
});
