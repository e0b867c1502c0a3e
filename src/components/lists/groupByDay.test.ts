import { expect, test } from 'vitest';
import { groupByDay } from './groupByDay';

test('a day ends at midnight in Dhaka', () => {
  const items = ['18:00:00', '17:59:59', '01:00:00'].map((time) => ({
    id: time,
    at: `2026-02-28T${time}Z`,
  }));
  expect(groupByDay(items)).toMatchObject([
    { date: '2026-03-01', isFirstOfDay: true, isLastOfDay: true },
    { date: '2026-02-28', isFirstOfDay: true, isLastOfDay: false },
    { date: '2026-02-28', isFirstOfDay: false, isLastOfDay: true },
  ]);
});
