import moment from 'moment';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { toPoisha } from '@domain/money';
import { createFormatters } from './formatters';

const english = createFormatters('en');
const bangla = createFormatters('bn');
const TODAY = '2026-08-10';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

describe('dates', () => {
  it('L8: a date is the same day on a phone in Los Angeles', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    expect(new Date('2026-08-01').getDate()).toBe(31);

    expect(english.formatDate('2026-08-01')).toBe('1 August 2026');
    expect(bangla.formatDate('2026-08-01')).toBe('১ আগস্ট ২০২৬');
  });

  it('shows an instant in Dhaka time', () => {
    expect(english.formatDateTime('2026-02-28T18:30:00Z')).toBe('1 Mar 2026, 12:30 am');
    expect(bangla.formatDateTime('2026-02-28T18:30:00Z')).toBe('১ মার্চ ২০২৬, রাত ১২:৩০');
  });

  it("leaves moment's global locale in English", () => {
    bangla.formatDate(TODAY);
    bangla.formatRelativeDay('2024-01-01', TODAY);

    expect(moment.utc(TODAY).format('YYYY-MM-DD')).toBe(TODAY);
  });

  it("takes today from Dhaka's calendar", () => {
    vi.useFakeTimers({ now: new Date('2026-02-28T18:30:00Z') });

    expect(english.formatDayHeading('2026-03-01')).toBe('Today');
  });

  it.each([
    ['2026-08-10', 'Today', 'আজ'],
    ['2026-08-09', 'Yesterday', 'গতকাল'],
    ['2026-08-11', 'Tomorrow', 'আগামীকাল'],
    ['2026-08-01', '1 Aug', '১ আগস্ট'],
    ['2025-08-01', '1 Aug 2025', '১ আগস্ট ২০২৫'],
  ])('formats the day heading of %s as %s', (date, expectedEnglish, expectedBangla) => {
    expect(english.formatDayHeading(date, TODAY)).toBe(expectedEnglish);
    expect(bangla.formatDayHeading(date, TODAY)).toBe(expectedBangla);
  });

  it.each([
    ['2026-08-09', 'yesterday', 'গতকাল'],
    ['2026-07-01', '40 days ago', '৪০ দিন আগে'],
    ['2026-08-13', 'in 3 days', '৩ দিন পরে'],
    ['2026-03-10', '5 months ago', '৫ মাস আগে'],
  ])('formats the relative day of %s as %s', (date, expectedEnglish, expectedBangla) => {
    expect(english.formatRelativeDay(date, TODAY)).toBe(expectedEnglish);
    expect(bangla.formatRelativeDay(date, TODAY)).toBe(expectedBangla);
  });

  it('formats a month given without a day', () => {
    expect(bangla.formatMonth('2026-08')).toBe('আগস্ট ২০২৬');
  });

  it('formats a one-day range as a single date', () => {
    expect(english.formatDateRange({ from: TODAY, to: TODAY }, TODAY)).toBe('10 Aug');
  });

  it.each([
    ['2026-08-01', '2026-08-09', '1 Aug – 9 Aug'],
    ['2025-12-01', '2025-12-31', '1 Dec – 31 Dec 2025'],
    ['2025-12-01', '2026-08-09', '1 Dec 2025 – 9 Aug 2026'],
  ])('formats the range %s to %s as %s', (from, to, expected) => {
    expect(english.formatDateRange({ from, to }, TODAY)).toBe(expected);
  });
});

describe('numbers', () => {
  it.each([
    [900_000, '15:00'],
    [59_001, '1:00'],
    [1, '0:01'],
    [-5000, '0:00'],
  ])('formats a countdown of %i ms as %s', (remainingMs, expected) => {
    expect(english.formatCountdown(remainingMs)).toBe(expected);
  });

  it.each([
    [10_000, '+৳100'],
    [-10_000, '−৳100'],
    [0, '৳0'],
  ])('formats %i poisha with a sign as %s', (amount, expected) => {
    expect(english.formatSignedTaka(toPoisha(amount))).toBe(expected);
  });

  it("formats a phone number in the language's digits", () => {
    expect(bangla.formatPhone('+8801712345678')).toBe('০১৭১২-৩৪৫৬৭৮');
  });
});
