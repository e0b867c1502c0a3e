import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseAmount, parseAmountSum, toAmountInput } from './amountInput';
import { LANGUAGES } from './language';
import { formatTaka } from './money';

const amountArbitrary = fc.integer({ min: 0, max: 1_000_000_000 });

describe('parseAmount', () => {
  test.each([
    ['১,২৫০.৫০', 125_050],
    ['1,00,000', 10_000_000],
    ['25,000', 2_500_000],
    ['৳ 19.99', 1999],
    ['500/-', 50_000],
    ['1,000,000', 100_000_000],
    ['1\u00A0000', 100_000],
    ['Tk. 500/=', 50_000],
    ['Tk.500', 50_000],
    ['500 TK', 50_000],
    ['৫০০/- টাকা', 50_000],
    ['\u200E500\u2069\n', 50_000],
    ['５００', 50_000],
    ['.5', 50],
    ['5.', 500],
    ['007', 700],
  ])('L12: parses %j as %i poisha', (input, amount) => {
    expect(parseAmount(input)).toEqual({ success: true, amount });
  });

  test.each([
    [',', 'amount_not_numeric'],
    ['1e3', 'amount_not_numeric'],
    ['12,50', 'amount_misplaced_separator'],
    ['1.005', 'amount_too_many_decimals'],
    ['-5', 'amount_negative'],
    ['৳ −5', 'amount_negative'],
    ['-৳5', 'amount_negative'],
    ['', 'amount_required'],
    ['৳', 'amount_required'],
    ['0,500', 'amount_misplaced_separator'],
    ['12 50', 'amount_misplaced_separator'],
    ['1.000', 'amount_too_many_decimals'],
    ['1.250,50', 'amount_not_numeric'],
    ['5²', 'amount_not_numeric'],
    ['0x10', 'amount_not_numeric'],
    ['9'.repeat(30), 'amount_too_large'],
  ])('L13: rejects %j with %s', (input, error) => {
    expect(parseAmount(input)).toEqual({ success: false, error });
  });

  test('parses every formatted amount, in both languages', () => {
    fc.assert(
      fc.property(amountArbitrary, fc.constantFrom(...LANGUAGES), (amount, language) => {
        expect(parseAmount(formatTaka(amount, language))).toEqual({ success: true, amount });
      })
    );
  });

  test('inverts toAmountInput', () => {
    fc.assert(
      fc.property(amountArbitrary, (amount) => {
        expect(parseAmount(toAmountInput(amount))).toEqual({ success: true, amount });
      })
    );
  });
});

describe('parseAmountSum', () => {
  test.each([
    ['120+45+30', 19_500],
    ['১২০ + ৪৫.৫০', 16_550],
    ['0.1+0.2', 30],
    ['120+', 12_000],
  ])('parses %j as %i poisha', (input, amount) => {
    expect(parseAmountSum(input)).toEqual({ success: true, amount });
  });

  test.each([
    ['+', 'amount_required'],
    ['120+12,50', 'amount_misplaced_separator'],
    ['120+-5', 'amount_negative'],
    ['120-5', 'amount_not_numeric'],
  ])('rejects %j with %s', (input, error) => {
    expect(parseAmountSum(input)).toEqual({ success: false, error });
  });
});
