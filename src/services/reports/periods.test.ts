import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@domain/dates';
import {
  getKhataChartRange,
  getPeriodRange,
  getSpendingChartRange,
  splitIntoBuckets,
} from './periods';

const REFERENCE_WEDNESDAY = '2028-03-08';

test.each([
  ['today', '2028-03-08', '2028-03-08'],
  ['thisWeek', '2028-03-04', '2028-03-08'],
  ['thisMonth', '2028-03-01', '2028-03-08'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['lastSixMonths', '2027-10-01', '2028-03-08'],
  ['thisYear', '2028-01-01', '2028-03-08'],
] as const)('%s is %s to %s', (period, from, to) => {
  expect(getPeriodRange(period, REFERENCE_WEDNESDAY)).toEqual({ from, to });
});

test('the chart of a single day covers the seven days that end on it', () => {
  expect(getKhataChartRange({ from: REFERENCE_WEDNESDAY, to: REFERENCE_WEDNESDAY })).toEqual({
    from: '2028-03-02',
    to: REFERENCE_WEDNESDAY,
  });
});

test('the spending chart of a short range has six monthly bars', () => {
  const buckets = splitIntoBuckets(getSpendingChartRange({ from: '2028-03-01', to: '2028-03-01' }));

  expect(buckets.map(({ from }) => from)).toEqual([
    '2027-10-01',
    '2027-11-01',
    '2027-12-01',
    '2028-01-01',
    '2028-02-01',
    '2028-03-01',
  ]);
});

test('buckets cover a range with no gap or overlap', () => {
  fc.assert(
    fc.property(fc.nat(800), fc.oneof(fc.nat(100), fc.nat(4000)), (startOffset, dayCount) => {
      const from = addDays('2023-01-01', startOffset);
      const to = addDays(from, dayCount);

      const buckets = splitIntoBuckets({ from, to });

      const starts = buckets.map((bucket) => bucket.from);
      const nextStarts = buckets.map((bucket) => addDays(bucket.to, 1));
      expect([...starts, addDays(to, 1)]).toEqual([from, ...nextStarts]);
    })
  );
});
