import { useTranslation } from 'react-i18next';
import { MeterTokens } from '@/components/payments/MeterTokens';
import { SupportRows } from '@/components/settings/SupportRows';
import { LedgerEntryLink } from '@/components/transactions/LedgerEntryLink';
import { ReceiptCard } from '@/components/transactions/ReceiptCard';
import { StatusTimeline } from '@/components/transactions/StatusTimeline';
import { TransactionActions } from '@/components/transactions/TransactionActions';
import { Banner, ErrorState, PushedHeader, ScrollScreen, SkeletonRows } from '@/components/ui';
import { useBuildReceipt } from '@/hooks/transactions/useBuildReceipt';
import { useTransaction } from '@/hooks/transactions/useTransaction';
import { useTransactionPresenter } from '@/hooks/transactions/useTransactionPresenter';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { StackScreenProps } from '@/navigation/types';

export function TransactionDetailScreen({ route }: StackScreenProps<'TransactionDetail'>) {
  const { t } = useTranslation();
  const buildReceipt = useBuildReceipt();
  const { getTitle, formatTarget } = useTransactionPresenter();
  const getErrorMessage = useErrorMessage();
  const { transaction, error, refetch } = useTransaction(route.params.transactionId);

  if (!transaction) {
    return (
      <ScrollScreen header={<PushedHeader title={t('history.detail.title')} />}>
        {error ? (
          <ErrorState hint={getErrorMessage(error)} onRetry={() => refetch()} />
        ) : (
          <SkeletonRows />
        )}
      </ScrollScreen>
    );
  }

  const receipt = buildReceipt(transaction);
  const isWithSupport = transaction.sentToSupportAt !== null;

  return (
    <ScrollScreen
      header={<PushedHeader title={getTitle(transaction)} subtitle={formatTarget(transaction)} />}
      footer={<TransactionActions transaction={transaction} />}
      offlineMessage={t('history.offline')}
      onRefresh={() => refetch()}
    >
      {receipt.notice !== null && <Banner tone={receipt.status.tone} message={receipt.notice} />}
      {isWithSupport && <SupportRows />}
      <MeterTokens tokens={transaction.meterTokens} />
      {transaction.customerId !== null && <LedgerEntryLink transactionId={transaction.id} />}
      <ReceiptCard receipt={receipt} status={transaction.status} />
      <StatusTimeline transaction={transaction} />
      {!isWithSupport && <SupportRows />}
    </ScrollScreen>
  );
}
