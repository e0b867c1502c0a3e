import { type CalendarDate, getMonth } from '@domain/dates';

interface DatedEntry {
  date: CalendarDate;
}

export interface MonthBoundaries {
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

/** Whether `entry` opens or closes its month's card, given the rows above and below it. */
export function getMonthBoundaries(
  entry: DatedEntry,
  previousEntry: DatedEntry | null,
  nextEntry: DatedEntry | null
): MonthBoundaries {
  const isInSameMonth = (other: DatedEntry | null) =>
    other !== null && getMonth(other.date) === getMonth(entry.date);
  return {
    isFirstOfMonth: !isInSameMonth(previousEntry),
    isLastOfMonth: !isInSameMonth(nextEntry),
  };
}
