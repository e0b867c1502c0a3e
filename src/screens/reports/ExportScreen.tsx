import { useTranslation } from 'react-i18next';
import { RestoreProgress } from '@/components/ledger/RestoreProgress';
import { ExportCard, type UnavailableReason } from '@/components/reports/ExportCard';
import { Banner, PushedHeader, ScrollScreen } from '@/components/ui';
import { useLedgerTotals } from '@/hooks/ledger/useCustomerQueries';
import { useLedgerStatus } from '@/hooks/ledger/useLedgerStatus';
import { useCsvExport, useTransactionCount } from '@/hooks/reports/useCsvExport';
import { useIsOnline } from '@/hooks/useIsOnline';

export function ExportScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isRestoring = useLedgerStatus((status) => status.isRestoring);
  const { data: totals } = useLedgerTotals();
  const transactionCount = useTransactionCount();
  const csvExport = useCsvExport();

  function getLedgerReason(): UnavailableReason | null {
    if (isRestoring) return 'restoring';
    return totals?.customerCount === 0 ? 'empty' : null;
  }

  function getTransactionsReason(): UnavailableReason | null {
    if (!isOnline) return 'offline';
    return transactionCount === 0 ? 'empty' : null;
  }

  return (
    <ScrollScreen
      header={
        <PushedHeader
          title={t('statements.export.title')}
          subtitle={t('statements.export.subtitle')}
        />
      }
    >
      <RestoreProgress />
      <ExportCard
        kind="entries"
        recordCount={totals?.entryCount}
        unavailableReason={getLedgerReason()}
        csvExport={csvExport}
      />
      <ExportCard
        kind="balances"
        recordCount={totals?.customerCount}
        unavailableReason={getLedgerReason()}
        csvExport={csvExport}
      />
      <ExportCard
        kind="transactions"
        recordCount={transactionCount}
        unavailableReason={getTransactionsReason()}
        csvExport={csvExport}
      />
      <Banner tone="blue" icon="lock-closed-outline" message={t('statements.export.privacy')} />
    </ScrollScreen>
  );
}
