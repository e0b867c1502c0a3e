import { expect, test } from 'vitest';
import { splitIntoBuckets } from '@/services/reports/periods';
import { createChartLabels } from './chartLabels';

const AUGUST_RANGE = { from: '2026-08-01', to: '2026-08-15' };

test.each([
  ['en', 0, '৳0'],
  ['en', 50_000_00, '৳50,000'],
  ['en', 1_50_000_00, '৳1.5 lakh'],
  ['bn', 2_500_00, '৳২,৫০০'],
  ['bn', 2_50_00_000_00, '৳২.৫ কোটি'],
] as const)('the %s tick for %i poisha is %s', (language, poisha, expected) => {
  expect(createChartLabels(language, AUGUST_RANGE).formatTick(poisha)).toBe(expected);
});

test.each([
  ['bn', '2026-08-13', ['১৩', '১৪', '১৫']],
  ['bn', '2026-08-01', ['১–৭', '৮–১৪', '১৫']],
  ['en', '2026-07-28', ['28 Jul', '4 Aug', '11 Aug']],
  ['en', '2026-05-01', ['May', 'Jun', 'Jul', 'Aug']],
  ['bn', '2024-12-01', ['২০২৪', '২০২৫', '২০২৬']],
] as const)('the %s bars from %s are labelled %j', (language, from, expected) => {
  const range = { ...AUGUST_RANGE, from };

  expect(splitIntoBuckets(range).map(createChartLabels(language, range).formatBucket)).toEqual(
    expected
  );
});
