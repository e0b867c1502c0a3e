import { getTotals } from '@/storage/ledger/customerQueries';
import type { LedgerExecutor } from '@/storage/ledger/executor';
import { listDayBook } from '@/storage/reports/dayBookQueries';
import { listDues, sumDuesByAge } from '@/storage/reports/dueQueries';
import { getPeriodTotals, listPeriodTotals } from '@/storage/reports/periodQueries';
import type { CalendarDate, DateRange } from '@domain/dates';
import { getKhataChartRange, splitIntoBuckets } from './periods';

const PREVIEW_ROW_COUNT = 5;

export type KhataReport = Awaited<ReturnType<typeof readKhataReport>>;

/** Entries are those of `range`. Dues are those of `today`, whatever the range. */
export async function readKhataReport(
  executor: LedgerExecutor,
  range: DateRange,
  today: CalendarDate
) {
  const chartRange = getKhataChartRange(range);
  const [ledgerTotals, periodTotals, chartBuckets, duesByAge, largestDues, latestEntries] =
    await Promise.all([
      getTotals(executor),
      getPeriodTotals(executor, range),
      listPeriodTotals(executor, splitIntoBuckets(chartRange)),
      sumDuesByAge(executor, today),
      listDues(executor, { today, limit: PREVIEW_ROW_COUNT }),
      listDayBook(executor, { range, limit: PREVIEW_ROW_COUNT }),
    ]);
  return {
    range,
    today,
    ledgerTotals,
    periodTotals,
    chartRange,
    chartBuckets,
    duesByAge,
    largestDues: largestDues.items,
    latestEntries: latestEntries.items,
  };
}
