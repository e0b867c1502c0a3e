import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/ui';
import { useShareReceipt } from '@/hooks/documents/useShareReceipt';
import { useRepeatPayment } from '@/hooks/payments/useRepeatPayment';
import type { Transaction } from '@domain/contracts/transactions';
import { isUnsettled } from '@domain/payments/transactionRules';

interface TransactionActionsProps {
  transaction: Transaction;
}

export function TransactionActions({ transaction }: TransactionActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareReceipt = useShareReceipt(transaction);
  const repeatPayment = useRepeatPayment();

  // Repeating a payment whose outcome is unknown could pay it twice.
  const secondaryAction = isUnsettled(transaction.status)
    ? {
        label: t('history.detail.checkStatus'),
        onPress: () => navigation.navigate('Result', { transactionId: transaction.id }),
      }
    : {
        label: t(`history.detail.repeat.${transaction.kind}`),
        onPress: () => repeatPayment(transaction),
      };

  return (
    <ButtonRow>
      <Button {...secondaryAction} variant="outline" />
      <Button label={t('receipts.share')} onPress={shareReceipt} />
    </ButtonRow>
  );
}
