import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodFields } from '@/components/reports/PeriodFields';
import { RestoreNotice } from '@/components/reports/RestoreGate';
import { StatementSummaryCard } from '@/components/reports/StatementSummaryCard';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ErrorState,
  ProgressBar,
  PushedHeader,
  ScrollScreen,
  SkeletonRows,
} from '@/components/ui';
import { useLedgerStatus } from '@/hooks/ledger/useLedgerStatus';
import { useToday } from '@/hooks/ledger/useToday';
import {
  type StatementPeriod,
  useShareStatement,
  useStatementPreview,
} from '@/hooks/reports/useStatement';
import type { StackScreenProps } from '@/navigation/types';
import { MAX_STATEMENT_ENTRY_COUNT } from '@/services/statements/buildStatement';

const PRESETS: Extract<StatementPeriod, string>[] = ['thisMonth', 'lastMonth', 'allTime'];

export function StatementScreen({ route }: StackScreenProps<'Statement'>) {
  const { t } = useTranslation();
  const today = useToday();
  const isRestoring = useLedgerStatus((status) => status.isRestoring);
  const [period, setPeriod] = useState<StatementPeriod>('thisMonth');
  const {
    data: preview,
    isError,
    refetch,
  } = useStatementPreview(route.params.customerId, period, today);
  const { shareStatement, progress } = useShareStatement();
  const isTooLong = (preview?.summary.entryCount ?? 0) > MAX_STATEMENT_ENTRY_COUNT;

  function renderContent() {
    if (isRestoring) return <RestoreNotice />;
    if (isError) return <ErrorState onRetry={refetch} />;
    if (preview === undefined) return <SkeletonRows rowCount={4} />;
    if (preview === null)
      return <EmptyState icon="person-outline" title={t('ledger.customer.missing')} />;
    return (
      <>
        <Card title={t('reports.period')}>
          <PeriodFields
            presets={PRESETS}
            period={period}
            range={preview.range}
            today={today}
            onChange={setPeriod}
          />
        </Card>
        {isTooLong && (
          <Banner
            tone="amber"
            message={t('statements.tooLong', { limit: MAX_STATEMENT_ENTRY_COUNT })}
          />
        )}
        <StatementSummaryCard summary={preview.summary} />
      </>
    );
  }

  const footer = preview && !isRestoring && (
    <>
      {progress !== null && <ProgressBar label={t('statements.preparing')} progress={progress} />}
      <Button
        icon="share-social-outline"
        label={t('statements.share')}
        disabled={isTooLong}
        onPress={() => shareStatement(preview)}
      />
    </>
  );

  return (
    <ScrollScreen
      header={<PushedHeader title={t('statements.title')} subtitle={preview?.customer.name} />}
      footer={footer}
    >
      {renderContent()}
    </ScrollScreen>
  );
}
