import { expect, test } from 'vitest';
import { hasLockTimedOut } from './lockTimeout';

const lastActive = { wallMs: 1_800_000_000_000, monotonicMs: 5_000_000 };

test.each([
  ['stays open 1 ms before 15 minutes', 899_999, 899_999, false],
  ['locks at 15 minutes', 900_000, 900_000, true],
  ['locks when the clock was set an hour ahead', 3_600_000, 1000, true],
  ['locks when the clock was set back to hide 20 minutes', 60_000, 1_200_000, true],
  ['locks when the clock is earlier than the last activity', -60_000, 1000, true],
  ['locks when the clock shows less time than has passed', 60_000, 300_000, true],
  ['locks when the clock was set back after a reboot', 60_000, -1_000_000, true],
  ['stays open after a 2 s clock correction', -2000, 1000, false],
  ['locks after a quick reboot', 120_000, -4_900_000, true],
  ['locks after a reboot an hour later', 3_600_000, -4_900_000, true],
])('%s', (_title, wallElapsedMs, monotonicElapsedMs, expected) => {
  const now = {
    wallMs: lastActive.wallMs + wallElapsedMs,
    monotonicMs: lastActive.monotonicMs + monotonicElapsedMs,
  };
  expect(hasLockTimedOut(lastActive, now)).toBe(expected);
});
