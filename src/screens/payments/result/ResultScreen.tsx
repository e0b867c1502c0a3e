import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MeterTokens } from '@/components/payments/MeterTokens';
import { SupportRows } from '@/components/settings/SupportRows';
import { Button, ErrorState, ScrollScreen, SkeletonRows } from '@/components/ui';
import { usePaymentPolling } from '@/hooks/payments/usePaymentPolling';
import { useTransaction } from '@/hooks/transactions/useTransaction';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { StackScreenProps } from '@/navigation/types';
import { isUnsettled } from '@domain/payments/transactionRules';
import { CreditSaleNotice } from './CreditSaleNotice';
import { ResultActions } from './ResultActions';
import { ResultDetails } from './ResultDetails';
import { ResultHeadline } from './ResultHeadline';
import { SavePayeeOffer } from './SavePayeeOffer';

export function ResultScreen({ navigation, route }: StackScreenProps<'Result'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { transactionId, checkoutUrl } = route.params;
  const { transaction, error, refetch } = useTransaction(transactionId);
  const isPolling = transaction !== undefined && isUnsettled(transaction.status);
  const { isStatusVerified } = usePaymentPolling(transactionId, isPolling);

  if (!transaction) {
    return (
      <ScrollScreen footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
        {error ? <ErrorState hint={getErrorMessage(error)} onRetry={refetch} /> : <SkeletonRows />}
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      contentStyle={styles.content}
      offlineMessage={isPolling ? t('payments.result.offline') : null}
      footer={
        <ResultActions
          transaction={transaction}
          isStatusVerified={isStatusVerified}
          checkoutUrl={checkoutUrl}
        />
      }
    >
      <ResultHeadline transaction={transaction} isStatusVerified={isStatusVerified} />
      <MeterTokens tokens={transaction.meterTokens} />
      <CreditSaleNotice transaction={transaction} />
      <ResultDetails transaction={transaction} />
      {transaction.sentToSupportAt !== null && <SupportRows />}
      <SavePayeeOffer transaction={transaction} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
