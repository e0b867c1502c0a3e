import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FittedText, Text, useAnnouncement } from '@/components/ui';
import { useTransactionPresenter } from '@/hooks/transactions/useTransactionPresenter';
import { useFormatters } from '@/i18n/useFormatters';
import { createStyles } from '@/theme/createStyles';
import type { Transaction } from '@domain/contracts/transactions';
import { getTotalCharge } from '@domain/payments/transactionRules';
import { ResultIcon } from './ResultIcon';
import { describeResult } from './resultViewModel';

interface ResultHeadlineProps {
  transaction: Transaction;
  isStatusVerified: boolean;
}

export function ResultHeadline({ transaction, isStatusVerified }: ResultHeadlineProps) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const styles = useStyles();
  const { getTarget, getProviderName, getFailureReason } = useTransactionPresenter();
  const { outcome, titleKey, messageKey } = describeResult({ ...transaction, isStatusVerified });
  const title = t(titleKey);
  const amount = formatTaka(transaction.amount);
  const recipient = [getTarget(transaction), getProviderName(transaction)]
    .filter(Boolean)
    .join(' · ');
  const message = [
    getFailureReason(transaction),
    messageKey && t(messageKey, { amount: formatTaka(getTotalCharge(transaction)) }),
  ]
    .filter(Boolean)
    .join(' ');
  useAnnouncement(`${title}, ${amount}. ${message}`);

  return (
    <View style={styles.headline}>
      <ResultIcon key={outcome} outcome={outcome} />
      <View>
        <Text role="heading" variant="tabTitle" align="center">
          {title}
        </Text>
        <FittedText color={outcome === 'success' ? 'accent' : 'text'} align="center">
          {amount}
        </FittedText>
        {recipient !== '' && (
          <Text variant="row" align="center">
            {recipient}
          </Text>
        )}
        {message !== '' && (
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  headline: { gap: spacing.lg, paddingVertical: spacing.sm },
  message: { marginTop: spacing.xs, paddingHorizontal: spacing.sm },
}));
