import { expect, it } from 'vitest';
import { getMonthBoundaries } from './timelineViewModel';

const entry = { date: '2026-03-15' };

it('continues a month between two entries of that month', () => {
  expect(getMonthBoundaries(entry, { date: '2026-03-31' }, { date: '2026-03-01' })).toEqual({
    isFirstOfMonth: false,
    isLastOfMonth: false,
  });
});

it('opens a month at the top of the timeline', () => {
  expect(getMonthBoundaries(entry, null, entry).isFirstOfMonth).toBe(true);
});

it('closes a month above the same month of an earlier year', () => {
  expect(getMonthBoundaries(entry, entry, { date: '2025-03-15' }).isLastOfMonth).toBe(true);
});
