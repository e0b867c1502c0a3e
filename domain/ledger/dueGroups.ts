import type { CalendarDate } from '../dates';
import { getPromiseStatus } from './promise';

/** Days since the unpaid credit was given: 0 to 30, 31 to 60, 61 to 90, and more. */
export const DUE_AGES = ['upTo30', 'upTo60', 'upTo90', 'over90'] as const;
export type DueAge = (typeof DUE_AGES)[number];

/** Most urgent first. Every customer with a due is in exactly one group. */
export const COLLECT_GROUPS = ['overdue', 'today', 'unpaid'] as const;
export type CollectGroup = (typeof COLLECT_GROUPS)[number];

export function getCollectGroup(
  { openPromiseDate }: { openPromiseDate: CalendarDate | null },
  today: CalendarDate
): CollectGroup {
  const status = openPromiseDate && getPromiseStatus(openPromiseDate, today);
  return status === 'overdue' || status === 'today' ? status : 'unpaid';
}
