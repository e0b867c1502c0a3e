import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { useShareReceipt } from '@/hooks/documents/useShareReceipt';
import { useRepeatPayment } from '@/hooks/payments/useRepeatPayment';
import { createStyles } from '@/theme/createStyles';
import type { Transaction } from '@domain/contracts/transactions';
import { isUnsettled } from '@domain/payments/transactionRules';

interface TransactionActionsProps {
  transaction: Transaction;
}

export function TransactionActions({ transaction }: TransactionActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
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
    <View style={styles.row}>
      <Button {...secondaryAction} variant="outline" style={styles.button} />
      <Button label={t('receipts.share')} onPress={shareReceipt} style={styles.button} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
}));
