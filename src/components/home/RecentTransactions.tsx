import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import {
  Card,
  EmptyState,
  ErrorState,
  RowGroup,
  SectionHeading,
  SkeletonRows,
} from '@/components/ui';
import { useToday } from '@/hooks/ledger/useToday';
import { useRecentTransactions } from '@/hooks/transactions/useLatestTransactions';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/i18n/useFormatters';
import type { Transaction } from '@domain/contracts/transactions';
import { toDhakaDate } from '@domain/dates';

export function RecentTransactions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayHeading } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const today = useToday();
  const { data, error, refetch } = useRecentTransactions();
  const hasTransactions = data !== undefined && data.items.length > 0;

  function renderRow(transaction: Transaction) {
    const date = toDhakaDate(transaction.createdAt);
    const dateLabel = date === today ? undefined : formatDayHeading(date, today);
    return <TransactionRow key={transaction.id} transaction={transaction} dateLabel={dateLabel} />;
  }

  function renderContent() {
    if (hasTransactions) return <RowGroup>{data.items.map(renderRow)}</RowGroup>;
    if (!data && !error) return <SkeletonRows rowCount={3} />;
    return (
      <Card flush>
        {data ? (
          <EmptyState
            icon="receipt-outline"
            title={t('history.empty.title')}
            hint={t('history.empty.hint')}
          />
        ) : (
          <ErrorState hint={getErrorMessage(error)} onRetry={() => refetch()} />
        )}
      </Card>
    );
  }

  return (
    <>
      <SectionHeading
        title={t('home.recent')}
        onAction={
          hasTransactions ? () => navigation.navigate('Tabs', { screen: 'History' }) : undefined
        }
      />
      {renderContent()}
    </>
  );
}
