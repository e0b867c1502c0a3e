import { expect, test } from 'vitest';
import { getPromiseStatus } from './promise';

test.each([
  ['2026-03-09', 'upcoming'],
  ['2026-03-10', 'today'],
  ['2026-03-11', 'overdue'],
])('on %s a promise for 10 March is %s', (today, expectedStatus) => {
  expect(getPromiseStatus('2026-03-10', today)).toBe(expectedStatus);
});
