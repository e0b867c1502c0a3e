import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getDhakaDayStart,
  getWeekStart,
  toDhakaDate,
} from './dates';

test.each([
  ['2026-02-28T17:59:59.999Z', '2026-02-28'],
  ['2026-02-28T18:30:00.000Z', '2026-03-01'],
])('L9: the Dhaka date at %s is %s', (instant, expected) => {
  expect(toDhakaDate(instant)).toBe(expected);
});

test('toDhakaDate agrees with the time zone database', () => {
  const formatter = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Dhaka' });
  const epochMsArbitrary = fc.integer({ min: Date.UTC(2010, 1), max: Date.UTC(2100, 0) });
  fc.assert(
    fc.property(epochMsArbitrary, (epochMs) => {
      expect(toDhakaDate(epochMs)).toBe(formatter.format(epochMs));
    })
  );
});

test('a Dhaka day starts at 18:00 UTC on the previous date', () => {
  expect(getDhakaDayStart('2026-03-01').toISOString()).toBe('2026-02-28T18:00:00.000Z');
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
      expect(countDaysBetween('2024-02-29', addDays('2024-02-29', dayCount))).toBe(dayCount);
    })
  );
});

test('addMonths clamps to the last day of a shorter month', () => {
  expect(addMonths('2026-03-31', -1)).toBe('2026-02-28');
});

test.each([
  ['2026-08-01', '2026-08-01'],
  ['2026-08-07', '2026-08-01'],
  ['2026-08-08', '2026-08-08'],
])('the week of %s starts on Saturday %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});
