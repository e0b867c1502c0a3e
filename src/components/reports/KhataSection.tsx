import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState } from '@/components/ui';
import { useLedger } from '@/hooks/ledger/useLedger';
import { useLedgerStatus } from '@/hooks/ledger/useLedgerStatus';
import { useKhataReport } from '@/hooks/reports/useKhataReports';
import { useFormatters } from '@/i18n/useFormatters';
import { ENTRY_TYPES } from '@domain/contracts/ledger';
import type { CalendarDate, DateRange } from '@domain/dates';
import type { Figure } from './FigureGrid';
import { KhataReportCards } from './KhataReportCards';
import { ReportPage } from './ReportPage';
import { ReportSkeleton } from './ReportSkeleton';
import { RestoreNotice } from './RestoreGate';

interface KhataSectionProps {
  range: DateRange;
  today: CalendarDate;
  periodChips: ReactElement;
}

export function KhataSection({ range, today, periodChips }: KhataSectionProps) {
  const { t } = useTranslation();
  const { formatTaka, formatNumber } = useFormatters();
  const navigation = useNavigation();
  const { syncNow } = useLedger();
  const isRestoring = useLedgerStatus((status) => status.isRestoring);
  const { data: report, isError, refetch } = useKhataReport(range, today);

  const figures: Figure[] = [
    ...ENTRY_TYPES.map((type) => ({
      label: t(`reports.khata.${type}`),
      value: report && formatTaka(report.periodTotals[type]),
      onPress: () => navigation.navigate('DayBook', { range, type }),
    })),
    {
      label: t('reports.khata.entries'),
      value: report && formatNumber(report.periodTotals.entryCount),
      onPress: () => navigation.navigate('DayBook', { range }),
    },
    {
      label: t('reports.khata.receivable'),
      value: report && formatTaka(report.ledgerTotals.receivable),
      onPress: () => navigation.navigate('Dues'),
    },
  ];

  const isEmpty = report?.ledgerTotals.customerCount === 0;
  const hasFigures = !isRestoring && !isError && !isEmpty;

  function renderContent() {
    if (isRestoring) return <RestoreNotice />;
    if (isError) return <ErrorState onRetry={refetch} />;
    if (isEmpty) {
      return (
        <EmptyState
          icon="book-outline"
          title={t('reports.khata.empty')}
          hint={t('reports.khata.emptyHint')}
          action={{
            label: t('reports.firstSteps.addCustomer'),
            onPress: () => navigation.navigate('CustomerForm'),
          }}
        />
      );
    }
    return (
      <>
        {periodChips}
        {report ? <KhataReportCards report={report} /> : <ReportSkeleton />}
      </>
    );
  }

  return (
    <ReportPage figures={hasFigures ? figures : null} onRefresh={syncNow}>
      {renderContent()}
    </ReportPage>
  );
}
