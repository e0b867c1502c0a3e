import type { DatabaseTask } from '@/storage/ledger/LedgerDatabase';
import { LedgerError } from '@/storage/ledger/LedgerError';
import type { Ledger } from '../ledger/openLedger';

/**
 * Runs `query` only on a complete replica. The replica is emptied whenever a read finds it corrupt, and
 * an export that was in progress would otherwise end early without an error.
 */
export function runReportQuery<Result>(
  ledger: Ledger,
  query: DatabaseTask<Result>
): Promise<Result> {
  return ledger.runQuery((executor) => {
    if (ledger.getStatus().isRestoring) throw new LedgerError('restore_incomplete');
    return query(executor);
  });
}
