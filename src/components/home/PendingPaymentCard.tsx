import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NextStepCard } from '@/components/ui';
import { usePendingPayments } from '@/hooks/transactions/useLatestTransactions';
import { useTransactionPresenter } from '@/hooks/transactions/useTransactionPresenter';
import { useFormatters } from '@/i18n/useFormatters';
import { getTotalCharge } from '@domain/payments/transactionRules';

export function PendingPaymentCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTaka } = useFormatters();
  const { getTitle, formatTarget, getStatusLabel } = useTransactionPresenter();
  const [transaction, ...olderTransactions] = usePendingPayments();
  if (!transaction) return null;

  const isWithSupport = transaction.sentToSupportAt !== null;
  const seeAllAction = {
    label: t('home.pending.seeAll'),
    onPress: () =>
      navigation.navigate('FilteredHistory', {
        title: getStatusLabel('pending'),
        filter: { status: ['pending'] },
      }),
  };

  return (
    <NextStepCard
      icon={isWithSupport ? 'headset-outline' : 'time-outline'}
      status={t(isWithSupport ? 'home.pending.withSupport' : 'home.pending.status')}
      title={getTitle(transaction)}
      detail={formatTarget(transaction)}
      amount={formatTaka(getTotalCharge(transaction))}
      action={{
        label: t('home.pending.check'),
        'aria-label': t('home.pending.checkLabel'),
        onPress: () => navigation.navigate('Result', { transactionId: transaction.id }),
      }}
      footerActions={olderTransactions.length > 0 ? [seeAllAction] : []}
    />
  );
}
