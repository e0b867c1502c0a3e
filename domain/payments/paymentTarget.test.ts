import { expect, it } from 'vitest';
import { findByTarget } from './paymentTarget';

const NUMBER = { kind: 'recharge', target: '+8801712345678', operatorOrBiller: 'skitto' } as const;
const BILL = { kind: 'bill', target: '123456', operatorOrBiller: 'link3' } as const;

it('matches a number on another operator', () => {
  expect(findByTarget([BILL, NUMBER], { ...NUMBER, operatorOrBiller: 'robi' })).toBe(NUMBER);
});

it('does not match the same identifier at another biller', () => {
  expect(findByTarget([BILL], { ...BILL, operatorOrBiller: 'btcl' })).toBeUndefined();
});
