import { getCollectSummary, listCustomersToCollect } from '@/storage/reports/collectQueries';
import type { CalendarDate } from '@domain/dates';
import type { CollectGroup } from '@domain/ledger/dueGroups';
import { useReportQuery, useReportRows } from './useReportQuery';

export function useCollectSummary(today: CalendarDate) {
  return useReportQuery(['collectSummary', today], (executor) =>
    getCollectSummary(executor, today)
  );
}

export function useCustomersToCollect(today: CalendarDate, group?: CollectGroup) {
  return useReportRows(['collect', today, group], (executor, rowRange) =>
    listCustomersToCollect(executor, { today, group, ...rowRange })
  );
}
