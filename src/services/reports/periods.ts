import {
  addDays,
  addMonths,
  type CalendarDate,
  countDaysBetween,
  type DateRange,
  getMonthStart,
  getWeekStart,
  getYear,
} from '@domain/dates';

export type PresetPeriod =
  'today' | 'thisWeek' | 'thisMonth' | 'lastMonth' | 'lastSixMonths' | 'thisYear';

/** A preset follows the calendar; a chosen range is fixed. */
export type Period = PresetPeriod | DateRange;

export type BucketUnit = 'day' | 'week' | 'month' | 'year';

const SPENDING_CHART_MONTH_COUNT = 6;
const DAYS_PER_WEEK = 7;

/** Above these lengths a unit would give more bars than a phone can show. */
const MAX_DAY_COUNTS = { day: 14, week: 92, month: 550 };

const getYearStart = (date: CalendarDate) => `${getYear(date)}-01-01`;

function getLastSixMonths(to: CalendarDate): DateRange {
  return { from: addMonths(getMonthStart(to), 1 - SPENDING_CHART_MONTH_COUNT), to };
}

export function getPeriodRange(period: Period, today: CalendarDate): DateRange {
  if (typeof period !== 'string') return period;
  const monthStart = getMonthStart(today);
  const ranges: Record<PresetPeriod, DateRange> = {
    today: { from: today, to: today },
    thisWeek: { from: getWeekStart(today), to: today },
    thisMonth: { from: monthStart, to: today },
    lastMonth: { from: addMonths(monthStart, -1), to: addDays(monthStart, -1) },
    lastSixMonths: getLastSixMonths(today),
    thisYear: { from: getYearStart(today), to: today },
  };
  return ranges[period];
}

/** A single day has nothing to be compared with, so its chart shows the week that ends on it. */
export function getKhataChartRange({ from, to }: DateRange): DateRange {
  return { from: from === to ? addDays(to, 1 - DAYS_PER_WEEK) : from, to };
}

/** Spending is charted by month, so a short range is extended back to six months. */
export function getSpendingChartRange(range: DateRange): DateRange {
  const minimumRange = getLastSixMonths(range.to);
  return range.from < minimumRange.from ? range : minimumRange;
}

export function getBucketUnit({ from, to }: DateRange): BucketUnit {
  const dayCount = countDaysBetween(from, to) + 1;
  if (dayCount <= MAX_DAY_COUNTS.day) return 'day';
  if (dayCount <= MAX_DAY_COUNTS.week) return 'week';
  return dayCount <= MAX_DAY_COUNTS.month ? 'month' : 'year';
}

function getNextBucketStart(date: CalendarDate, unit: BucketUnit): CalendarDate {
  switch (unit) {
    case 'day':
      return addDays(date, 1);
    case 'week':
      return addDays(date, DAYS_PER_WEEK);
    case 'month':
      return addMonths(getMonthStart(date), 1);
    case 'year':
      return addMonths(getYearStart(date), 12);
  }
}

/** One range per bar of a chart. Together they cover `range` exactly. */
export function splitIntoBuckets(range: DateRange): DateRange[] {
  const unit = getBucketUnit(range);
  const buckets: DateRange[] = [];
  for (let from = range.from; from <= range.to; from = getNextBucketStart(from, unit)) {
    const lastDate = addDays(getNextBucketStart(from, unit), -1);
    buckets.push({ from, to: lastDate < range.to ? lastDate : range.to });
  }
  return buckets;
}
