import { useTranslation } from 'react-i18next';
import { BALANCE_TONES, ENTRY_TONES } from '@/components/ledger/ledgerTones';
import { Badge, Card, DetailRow, Divider } from '@/components/ui';
import { useFormatBalance } from '@/hooks/ledger/useFormatBalance';
import { useFormatters } from '@/i18n/useFormatters';
import type { StatementSummary } from '@/storage/reports/statementQueries';
import { ENTRY_TYPES } from '@domain/contracts/ledger';
import { getBalanceStatus } from '@domain/ledger/balance';

interface StatementSummaryCardProps {
  summary: StatementSummary;
}

export function StatementSummaryCard({ summary }: StatementSummaryCardProps) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const formatBalance = useFormatBalance();
  const { openingBalance, closingBalance, entryCount } = summary;

  return (
    <Card
      title={t('statements.summary')}
      trailing={<Badge tone="neutral" label={t('statements.entryCount', { count: entryCount })} />}
    >
      <DetailRow
        label={t('statements.openingBalance')}
        value={openingBalance === 0 ? formatTaka(openingBalance) : formatBalance(openingBalance)}
      />
      {ENTRY_TYPES.map((type) => (
        <DetailRow
          key={type}
          label={t(`reports.khata.${type}`)}
          value={formatTaka(summary[type])}
          valueColor={ENTRY_TONES[type]}
        />
      ))}
      <Divider />
      <DetailRow
        emphasized
        label={t('statements.closingBalance')}
        value={formatBalance(closingBalance)}
        valueColor={BALANCE_TONES[getBalanceStatus(closingBalance)]}
      />
    </Card>
  );
}
