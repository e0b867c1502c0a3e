import { MINUTE_MS, SECOND_MS } from '@domain/duration';

export const LOCK_TIMEOUT_MS = 15 * MINUTE_MS;
// Network time corrections move the clock back by seconds.
const CLOCK_CORRECTION_TOLERANCE_MS = 30 * SECOND_MS;

export interface ClockReading {
  wallMs: number;
  /** On a phone, time since boot. The user cannot set it, but it may pause during deep sleep. */
  monotonicMs: number;
}

export function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** True if `LOCK_TIMEOUT_MS` has passed since `lastActive`, or the wall clock was set back. */
export function hasLockTimedOut(lastActive: ClockReading, now: ClockReading): boolean {
  const wallElapsedMs = now.wallMs - lastActive.wallMs;
  const hasRebooted = now.monotonicMs < lastActive.monotonicMs;
  const minElapsedMs = hasRebooted ? now.monotonicMs : now.monotonicMs - lastActive.monotonicMs;
  const wasClockSetBack = wallElapsedMs < minElapsedMs - CLOCK_CORRECTION_TOLERANCE_MS;
  return wasClockSetBack || wallElapsedMs >= LOCK_TIMEOUT_MS;
}
