import moment from 'moment';
import { DAY_MS, MINUTE_MS } from './duration';

/** `YYYY-MM-DD`, with no time zone. Two values compare correctly as strings. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

/** Asia/Dhaka has no daylight saving time. */
export const DHAKA_UTC_OFFSET_MINUTES = 360;
const DHAKA_UTC_OFFSET_MS = DHAKA_UTC_OFFSET_MINUTES * MINUTE_MS;

// `toISOString` always gives Latin digits; moment's `format` depends on its global locale.
function toUtcDate(epochMs: number): CalendarDate {
  return new Date(epochMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function toDhakaDate(instant: Date | number | string): CalendarDate {
  return toUtcDate(new Date(instant).getTime() + DHAKA_UTC_OFFSET_MS);
}

/** The instant at which `date` begins in Dhaka. */
export function getDhakaDayStart(date: CalendarDate): Date {
  return new Date(Date.parse(date) - DHAKA_UTC_OFFSET_MS);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toUtcDate(moment.utc(date).add(monthCount, 'months').valueOf());
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The trading week in Bangladesh begins on Saturday. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  const daysSinceSaturday = (moment.utc(date).day() + 1) % 7;
  return addDays(date, -daysSinceSaturday);
}

export function getYear(date: CalendarDate): string {
  return date.slice(0, 'YYYY'.length);
}

/** The `YYYY-MM` that contains `date`. */
export function getMonth(date: CalendarDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${getMonth(date)}-01`;
}
