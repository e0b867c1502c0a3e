import type { Clock } from '@server/dependencies';

/** Runs at the speed of the system clock, at an adjustable offset from it. */
export interface MovableClock extends Clock {
  advance(durationMs: number): void;
  setTime(instant: Date): void;
}

export function createMovableClock(): MovableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
    setTime(instant) {
      offsetMs = instant.getTime() - Date.now();
    },
  };
}
