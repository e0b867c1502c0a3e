import { readKhataReport } from '@/services/reports/khataReport';
import { listDayBook } from '@/storage/reports/dayBookQueries';
import { listDues, sumDuesByAge } from '@/storage/reports/dueQueries';
import { getPeriodTotals } from '@/storage/reports/periodQueries';
import type { EntryType } from '@domain/contracts/ledger';
import type { CalendarDate, DateRange } from '@domain/dates';
import type { DueAge } from '@domain/ledger/dueGroups';
import { useReportQuery, useReportRows } from './useReportQuery';

export function useKhataReport(range: DateRange, today: CalendarDate) {
  return useReportQuery(['khataReport', range, today], (executor) =>
    readKhataReport(executor, range, today)
  );
}

export function usePeriodTotals(range: DateRange) {
  return useReportQuery(['periodTotals', range], (executor) => getPeriodTotals(executor, range));
}

export function useDayBook(range: DateRange, type?: EntryType) {
  return useReportRows(['dayBook', range, type], (executor, rowRange) =>
    listDayBook(executor, { range, type, ...rowRange })
  );
}

export function useDuesByAge(today: CalendarDate) {
  return useReportQuery(['duesByAge', today], (executor) => sumDuesByAge(executor, today));
}

export function useDues(today: CalendarDate, age?: DueAge) {
  return useReportRows(['dues', today, age], (executor, rowRange) =>
    listDues(executor, { today, age, ...rowRange })
  );
}
