import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { IconTile, ListRow } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import type { Transaction } from '@domain/contracts/transactions';
import { getTransactionAppearance } from './transactionAppearance';
import { buildTransactionRow } from './transactionRowViewModel';

interface TransactionRowProps {
  transaction: Transaction;
  /** Replaces the time of day, in a list that has no day headings. */
  dateLabel?: string;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  dateLabel,
}: TransactionRowProps) {
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatTime } = useFormatters();

  return (
    <ListRow
      {...buildTransactionRow(
        transaction,
        dateLabel ?? formatTime(transaction.createdAt),
        language
      )}
      leading={<IconTile {...getTransactionAppearance(transaction)} />}
      onPress={() => navigation.navigate('TransactionDetail', { transactionId: transaction.id })}
    />
  );
});
