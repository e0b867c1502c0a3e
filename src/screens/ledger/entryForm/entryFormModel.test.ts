import { expect, it } from 'vitest';
import { convertTakaToPoisha } from '@domain/money';
import { getBalanceAfter, getBalanceBefore } from './entryFormModel';

const customer = { id: 'rahim', balance: convertTakaToPoisha(700) };
const payment = { customerId: 'rahim', type: 'payment' as const, amount: convertTakaToPoisha(300) };

it('excludes the edited entry from the balance before', () => {
  expect(getBalanceBefore(customer, payment)).toBe(convertTakaToPoisha(1000));
});

it("does not exclude another customer's entry", () => {
  expect(getBalanceBefore(customer, { ...payment, customerId: 'karim' })).toBe(customer.balance);
});

it.each([
  ['credit', '120+45+30', 895],
  ['credit', '১২০+', 820],
  ['payment', '750', -50],
  ['payment', '', 700],
  ['credit', '12,50', 700],
] as const)('a %s of "%s" on 700 taka gives %i', (type, amountText, expectedTaka) => {
  expect(getBalanceAfter(customer.balance, type, amountText)).toBe(
    convertTakaToPoisha(expectedTaka)
  );
});
