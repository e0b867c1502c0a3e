import { useEffect, useReducer } from 'react';
import { SECOND_MS } from '@domain/duration';

/** Milliseconds until `endTimeMs`, never negative. Re-renders at each whole second. */
export function useCountdown(endTimeMs: number): number {
  const [tickCount, advanceTick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const remainingMs = endTimeMs - Date.now();
    // One tick past the end covers an end that falls between a render and this effect.
    if (remainingMs <= -SECOND_MS) return;
    const timer = setTimeout(
      advanceTick,
      remainingMs > 0 ? (remainingMs % SECOND_MS) + 1 : SECOND_MS
    );
    return () => clearTimeout(timer);
  }, [endTimeMs, tickCount]);

  return Math.max(endTimeMs - Date.now(), 0);
}
