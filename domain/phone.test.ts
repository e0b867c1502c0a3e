import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from './language';
import { formatPhone, parseAccountPhone, parseContactPhone, parseMobileNumber } from './phone';
import { localizeDigits } from './text';

describe('parseMobileNumber', () => {
  test.each([
    '01712345678',
    '1712345678',
    '+880 1712-345678',
    '+88 01712 345678',
    '+880 (0) 1712–345678',
    '008801712345678',
    '8801712345678',
    'tel:+8801712345678',
    '০১৭১২৩৪৫৬৭৮',
    '＋880 1712－345678',
    '\uFE0F01712345678',
  ])('parses %j', (input) => {
    expect(parseMobileNumber(input)).toBe('+8801712345678');
  });

  test('P5: ignores pasted bidirectional marks', () => {
    expect(parseMobileNumber('\u2068+880 1712-345678\u2069')).toBe('+8801712345678');
  });

  test.each(['', '0171234567', '017123456789', '+1712345678', '02712345678', '0171234567a'])(
    'rejects %j',
    (input) => {
      expect(parseMobileNumber(input)).toBeNull();
    }
  );

  test('parses every displayed number, in both languages', () => {
    const phoneArbitrary = fc.stringMatching(/^\+8801\d{9}$/);
    fc.assert(
      fc.property(phoneArbitrary, fc.constantFrom(...LANGUAGES), (phone, language) => {
        expect(parseMobileNumber(localizeDigits(formatPhone(phone), language))).toBe(phone);
      })
    );
  });
});

describe('parseAccountPhone', () => {
  test.each(['013', '019'])('accepts the prefix %s', (prefix) => {
    expect(parseAccountPhone(`${prefix}12345678`)).toBe(`+88${prefix}12345678`);
  });

  test.each(['010', '011', '012'])('rejects the prefix %s', (prefix) => {
    expect(parseAccountPhone(`${prefix}12345678`)).toBeNull();
  });
});

test.each([
  ['০১৭১২-৩৪৫৬৭৮', '+8801712345678'],
  ['02-9661900', '029661900'],
  ['00 966 50 123 4567', '+966501234567'],
  ['123', null],
  ['call me', null],
])('parseContactPhone maps %j to %j', (input, expected) => {
  expect(parseContactPhone(input)).toBe(expected);
});

test.each([
  ['+8801712345678', '01712-345678'],
  ['+966501234567', '+966501234567'],
])('formatPhone maps %s to %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
