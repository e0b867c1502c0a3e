import { useTranslation } from 'react-i18next';
import { KIND_APPEARANCE } from '@/components/transactions/transactionAppearance';
import { Text } from '@/components/ui';
import { useOpenPayments } from '@/hooks/reports/useOpenPayments';
import type { PaymentsReport } from '@/hooks/reports/usePaymentsReport';
import { useFormatters } from '@/i18n/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import { PAYEE_KINDS } from '@domain/contracts/payees';
import { BreakdownCard } from './BreakdownCard';
import { ChartCard } from './ChartCard';

interface PaymentsReportCardsProps {
  report: PaymentsReport;
}

export function PaymentsReportCards({ report }: PaymentsReportCardsProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const language = useLanguage();
  const openPayments = useOpenPayments();
  const { range, spending, chartRange, chartBuckets } = report;
  const providersByKind = { recharge: spending.byOperator, bill: spending.byBiller };

  return (
    <>
      <ChartCard
        title={t('reports.payments.trend')}
        range={chartRange}
        buckets={chartBuckets}
        series={[{ key: 'spent', label: t('reports.payments.spent'), tone: 'green' }]}
        onPressBar={(barRange) => openPayments(t('reports.payments.spent'), barRange)}
      />
      {PAYEE_KINDS.map((kind) => (
        <BreakdownCard
          key={kind}
          title={t(`reports.payments.breakdowns.${kind}`)}
          caption={formatDateRange(range)}
          rows={providersByKind[kind].map(({ code, name, count, amount }) => ({
            key: code,
            label: name[language],
            detail: t(`reports.payments.${kind}Count`, { count }),
            amount,
            tone: KIND_APPEARANCE[kind].tone,
            onPress: () =>
              openPayments(name[language], { ...range, type: [kind], operatorOrBiller: code }),
          }))}
        />
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        {t('reports.payments.footnote')}
      </Text>
    </>
  );
}
