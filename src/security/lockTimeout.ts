import { MINUTE_MS, SECOND_MS } from '@domain/duration';
import type { BootClock } from '@/services/device/types';

export const LOCK_TIMEOUT_MS = 15 * MINUTE_MS;
// Network time corrections move the wall clock by seconds.
const CLOCK_CORRECTION_TOLERANCE_MS = 30 * SECOND_MS;

export interface ClockReading {
  wallMs: number;
  /** Time since boot. */
  monotonicMs: number;
}

export function readClocks(bootClock: BootClock): ClockReading {
  return { wallMs: Date.now(), monotonicMs: bootClock.getElapsedMs() };
}

/** True if `LOCK_TIMEOUT_MS` has passed since `lastActive`, or that cannot be ruled out. */
export function hasLockTimedOut(lastActive: ClockReading, now: ClockReading): boolean {
  const wallElapsedMs = now.wallMs - lastActive.wallMs;
  const monotonicElapsedMs = now.monotonicMs - lastActive.monotonicMs;
  // The clocks diverge when the wall clock is set or the phone reboots.
  const haveClocksDiverged =
    monotonicElapsedMs < 0 ||
    Math.abs(wallElapsedMs - monotonicElapsedMs) > CLOCK_CORRECTION_TOLERANCE_MS;
  return haveClocksDiverged || monotonicElapsedMs >= LOCK_TIMEOUT_MS;
}
