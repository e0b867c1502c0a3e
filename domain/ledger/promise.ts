import type { CalendarDate } from '../dates';
import type { Poisha } from '../money';

export type PromiseStatus = 'upcoming' | 'today' | 'overdue';

interface PromiseFields {
  balance: Poisha;
  promisedDate: CalendarDate | null;
  oldestUnpaidDate: CalendarDate | null;
}

/** Null without a promise, or once all the credit given up to the promised date has been paid. */
export function getPromiseStatus(
  { balance, promisedDate, oldestUnpaidDate }: PromiseFields,
  today: CalendarDate
): PromiseStatus | null {
  if (promisedDate === null || balance <= 0) return null;
  if (oldestUnpaidDate !== null && oldestUnpaidDate > promisedDate) return null;
  if (promisedDate === today) return 'today';
  return promisedDate < today ? 'overdue' : 'upcoming';
}
