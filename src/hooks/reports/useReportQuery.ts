import type { QueryKey } from '@tanstack/react-query';
import type { LedgerExecutor } from '@/storage/ledger/executor';
import type { DatabaseTask } from '@/storage/ledger/LedgerDatabase';
import type { Page } from '@/storage/ledger/page';
import type { RowRange } from '../ledger/rowWindow';
import { useLedgerQuery } from '../ledger/useLedgerQuery';
import { useLedgerStatus } from '../ledger/useLedgerStatus';
import { useRowWindow } from '../ledger/useRowWindow';

/** Sums are incomplete during a restore. */
function useCanReadReports(): boolean {
  return useLedgerStatus((status) => !status.isRestoring);
}

export function useReportQuery<Result>(queryKey: QueryKey, query: DatabaseTask<Result>) {
  return useLedgerQuery(queryKey, (ledger) => ledger.runQuery(query), {
    enabled: useCanReadReports(),
    keepsPreviousData: true,
  });
}

export function useReportRows<Item>(
  queryKey: QueryKey,
  listRows: (executor: LedgerExecutor, rowRange: RowRange) => Promise<Page<Item>>
) {
  return useRowWindow(
    queryKey,
    (ledger, rowRange) => ledger.runQuery((executor) => listRows(executor, rowRange)),
    { enabled: useCanReadReports() }
  );
}
