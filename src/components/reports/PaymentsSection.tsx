import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState } from '@/components/ui';
import { useOpenPayments } from '@/hooks/reports/useOpenPayments';
import { usePaymentsReport } from '@/hooks/reports/usePaymentsReport';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useFormatters } from '@/i18n/useFormatters';
import { PAYEE_KINDS } from '@domain/contracts/payees';
import type { DateRange } from '@domain/dates';
import { ZERO_POISHA } from '@domain/money';
import type { Figure } from './FigureGrid';
import { NoPaymentsState } from './NoPaymentsState';
import { PaymentsReportCards } from './PaymentsReportCards';
import { ReportPage } from './ReportPage';
import { ReportSkeleton } from './ReportSkeleton';

interface PaymentsSectionProps {
  range: DateRange;
  periodChips: ReactElement;
}

export function PaymentsSection({ range, periodChips }: PaymentsSectionProps) {
  const { t } = useTranslation();
  const { formatTaka, formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const openPayments = useOpenPayments();
  const { data: report, error, refetch } = usePaymentsReport(range);
  const spending = report?.spending;

  const figures: Figure[] = [
    {
      label: t('reports.payments.spent'),
      value: spending && formatTaka(spending.total.amount),
      onPress: () => openPayments(t('reports.payments.spent'), range),
    },
    {
      label: t('reports.payments.count'),
      value: spending && formatNumber(spending.total.count),
      onPress: () => openPayments(t('reports.payments.count'), range),
    },
    ...PAYEE_KINDS.map((kind) => {
      const label = t(`reports.payments.kinds.${kind}`);
      const amount = spending?.byKind.find((group) => group.kind === kind)?.amount ?? ZERO_POISHA;
      return {
        label,
        value: spending && formatTaka(amount),
        onPress: () => openPayments(label, { ...range, type: [kind] }),
      };
    }),
  ];

  const isEmpty = report?.chartBuckets.every(({ spent }) => spent === 0);
  const hasFigures = report ? !isEmpty : isOnline && !error;

  function renderContent() {
    if (isEmpty) return <NoPaymentsState />;
    if (report) return <PaymentsReportCards report={report} />;
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="amber"
          title={t('reports.payments.offline')}
          hint={t('reports.payments.offlineHint')}
        />
      );
    }
    return error ? (
      <ErrorState hint={getErrorMessage(error)} onRetry={refetch} />
    ) : (
      <ReportSkeleton />
    );
  }

  return (
    <ReportPage figures={hasFigures ? figures : null} onRefresh={refetch}>
      {periodChips}
      {renderContent()}
    </ReportPage>
  );
}
