import { expect, it } from 'vitest';
import { toPoisha } from '../money';
import { getPromiseStatus } from './promise';

const customer = {
  balance: toPoisha(70_000),
  promisedDate: '2026-03-10',
  oldestUnpaidDate: '2026-03-01',
};

it.each([
  ['2026-03-09', 'upcoming'],
  ['2026-03-10', 'today'],
  ['2026-03-11', 'overdue'],
])('on %s a promise for 10 March is %s', (today, expectedStatus) => {
  expect(getPromiseStatus(customer, today)).toBe(expectedStatus);
});

it('ignores the promise of a customer who owes nothing', () => {
  expect(getPromiseStatus({ ...customer, balance: toPoisha(0) }, '2026-03-11')).toBeNull();
});

it('ignores a kept promise when the customer takes new credit', () => {
  expect(
    getPromiseStatus({ ...customer, oldestUnpaidDate: '2026-04-02' }, '2026-04-03')
  ).toBeNull();
});
