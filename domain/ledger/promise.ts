import type { CalendarDate } from '../dates';

export type PromiseStatus = 'upcoming' | 'today' | 'overdue';

export function getPromiseStatus(promisedDate: CalendarDate, today: CalendarDate): PromiseStatus {
  if (promisedDate === today) return 'today';
  return promisedDate < today ? 'overdue' : 'upcoming';
}
