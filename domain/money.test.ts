import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseDecimalTaka, formatTaka, formatDecimalTaka, toPoisha } from './money';

describe('formatTaka', () => {
  test.each([
    [0, '৳0'],
    [5, '৳0.05'],
    [99_900, '৳999'],
    [100_000, '৳1,000'],
    [1_234_567_850, '৳1,23,45,678.50'],
    [-70_000, '−৳700'],
  ])('formats %i poisha as %s', (amount, expected) => {
    expect(formatTaka(amount, 'en')).toBe(expected);
  });

  test('uses Bangla digits in Bangla', () => {
    expect(formatTaka(1_234_567_850, 'bn')).toBe('৳১,২৩,৪৫,৬৭৮.৫০');
  });

  test('keeps .00 when alwaysShowPoisha is set', () => {
    expect(formatTaka(1_000_000_000, 'en', { alwaysShowPoisha: true })).toBe('৳1,00,00,000.00');
  });
});

describe('toPoisha', () => {
  test.each([0.5, NaN, Infinity, 2 ** 53])('throws for %d', (value) => {
    expect(() => toPoisha(value)).toThrow(RangeError);
  });

  test('converts negative zero to zero', () => {
    expect(toPoisha(-0)).toBe(0);
  });
});

describe('parseDecimalTaka', () => {
  test.each([
    ['19.99', 1999],
    ['0.1', 10],
    ['-1250.50', -125_050],
    ['7', 700],
  ])('parses %s as %i', (decimal, expected) => {
    expect(parseDecimalTaka(decimal)).toBe(expected);
  });

  test('inverts formatDecimalTaka for every safe integer', () => {
    fc.assert(
      fc.property(fc.maxSafeInteger(), (amount) => {
        expect(parseDecimalTaka(formatDecimalTaka(amount))).toBe(amount);
      })
    );
  });
});
