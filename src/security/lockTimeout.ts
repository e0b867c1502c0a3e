import { MINUTE_MS, SECOND_MS } from '@domain/duration';

export const LOCK_TIMEOUT_MS = 15 * MINUTE_MS;
// Network time corrections move the clock back by a few seconds.
const CLOCK_CORRECTION_TOLERANCE_MS = 5 * SECOND_MS;

export interface ClockReading {
  wallMs: number;
  /** On a phone, time since boot. The user cannot set it, but it may pause during deep sleep. */
  monotonicMs: number;
}

export function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** True if either clock shows `LOCK_TIMEOUT_MS` since `lastActive`, or the clock was set back. */
export function hasLockTimedOut(lastActive: ClockReading, now: ClockReading): boolean {
  const wallElapsedMs = now.wallMs - lastActive.wallMs;
  // Negative after a reboot, when only the wall clock is meaningful.
  const monotonicElapsedMs = Math.max(now.monotonicMs - lastActive.monotonicMs, 0);

  return (
    wallElapsedMs < -CLOCK_CORRECTION_TOLERANCE_MS ||
    Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS
  );
}
