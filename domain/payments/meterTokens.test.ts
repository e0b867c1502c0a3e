import { expect, test } from 'vitest';
import { formatMeterTokenRows } from './meterTokens';

const TOKEN = '01234567890123456789';
const FORMATTED_ROW = '0123 4567 8901 2345 6789';

test.each([TOKEN, '0123-4567-8901-2345-6789', '০১২৩৪৫৬৭৮৯০১২৩৪৫৬৭৮৯'])(
  '%s is one row of Latin digits in groups of four',
  (token) => {
    expect(formatMeterTokenRows([token])).toEqual([FORMATTED_ROW]);
  }
);

test('a 360-digit token is 18 rows', () => {
  expect(formatMeterTokenRows([TOKEN.repeat(18)])).toEqual(Array(18).fill(FORMATTED_ROW));
});

test('a short token does not run into the next one', () => {
  expect(formatMeterTokenRows(['123456', TOKEN])).toEqual(['1234 56', FORMATTED_ROW]);
});
