import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { CalendarDate } from '@domain/dates';
import { MINUTE_MS } from '@domain/duration';
import { useLedger } from './useLedger';

function subscribeToClock(listener: () => void) {
  const timer = setInterval(listener, MINUTE_MS);
  // Timers do not run while the app is in the background.
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** Today in Dhaka, for a screen that can stay mounted past midnight. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, useLedger().getToday);
}
