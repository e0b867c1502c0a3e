import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getTransactionAppearance } from '@/components/transactions/transactionAppearance';
import { Avatar, ChipRow, IconTile, RowGroup, SectionHeading } from '@/components/ui';
import { useOperators } from '@/hooks/payments/useCatalog';
import { usePayees } from '@/hooks/payments/usePayees';
import { usePayPayee, useRepeatPayment } from '@/hooks/payments/useRepeatPayment';
import { useRecentTransactions } from '@/hooks/transactions/useLatestTransactions';
import { useTransactionPresenter } from '@/hooks/transactions/useTransactionPresenter';
import { usePaymentBlock } from '@/hooks/usePaymentBlock';
import { useFormatters } from '@/i18n/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import { groupPayees, listRepeatablePayments } from './payeeViewModel';
import { RepeatTile } from './RepeatTile';
import { SavedBillRow } from './SavedBillRow';

const MAX_NUMBER_COUNT = 10;
const MAX_BILL_COUNT = 3;

/** Home's shortcuts to saved payees and recent recharges. Renders nothing while there are none. */
export function SavedPayeesSection() {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const language = useLanguage();
  const { formatTarget } = useTransactionPresenter();
  const navigation = useNavigation();
  const arePaymentsBlocked = usePaymentBlock() !== null;
  const payPayee = usePayPayee();
  const repeatPayment = useRepeatPayment();
  const { data: payees } = usePayees();
  const { data: recentPage } = useRecentTransactions();
  // Loaded ahead, so that Recharge and its confirm sheet open without waiting for the network.
  useOperators();
  if (!payees) return null;

  const { numbers, bills } = groupPayees(payees);
  const recentPayments = listRepeatablePayments(recentPage?.items ?? [], payees);
  if (payees.length + recentPayments.length === 0) return null;

  return (
    <>
      <SectionHeading
        title={t('payees.homeTitle')}
        onAction={payees.length > 0 ? () => navigation.navigate('SavedPayees') : undefined}
      />
      {numbers.length + recentPayments.length > 0 && (
        <ChipRow scrollable focusable={arePaymentsBlocked}>
          {numbers.slice(0, MAX_NUMBER_COUNT).map((payee) => (
            <RepeatTile
              key={payee.id}
              leading={<Avatar name={payee.nickname} seed={payee.id} />}
              name={payee.nickname}
              detail={
                payee.lastPayment
                  ? formatTaka(payee.lastPayment.amount)
                  : payee.operatorOrBillerName[language]
              }
              disabled={arePaymentsBlocked}
              onPress={() => payPayee(payee)}
            />
          ))}
          {recentPayments.map((payment) => (
            <RepeatTile
              key={payment.id}
              leading={<IconTile round {...getTransactionAppearance(payment)} />}
              name={formatTarget(payment)}
              detail={formatTaka(payment.amount)}
              disabled={arePaymentsBlocked}
              onPress={() => repeatPayment(payment)}
            />
          ))}
        </ChipRow>
      )}
      {bills.length > 0 && (
        <RowGroup>
          {bills.slice(0, MAX_BILL_COUNT).map((payee) => (
            <SavedBillRow key={payee.id} payee={payee} disabled={arePaymentsBlocked} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
