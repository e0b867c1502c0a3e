import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/ui';
import { useNewPaymentBlock } from '@/hooks/payments/useNewPaymentBlock';
import type { PaymentConfirmation } from '@/hooks/payments/usePaymentConfirmation';
import { usePendingPayments } from '@/hooks/transactions/useLatestTransactions';
import { useTransactionPresenter } from '@/hooks/transactions/useTransactionPresenter';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/i18n/useFormatters';
import { type ConfirmationState, getShortfall } from '@/services/payments/confirmationState';
import { findByTarget } from '@domain/payments/paymentTarget';
import { getTotalCharge } from '@domain/payments/transactionRules';
import { PaymentBlockBanner } from '../PaymentBlockBanner';
import { PendingPaymentWarning } from '../PendingPaymentWarning';
import { CredentialEntry } from './CredentialEntry';

interface ConfirmStepProps extends ConfirmationState {
  confirmation: PaymentConfirmation;
}

/** The lower half of the confirm sheet: what the user can do next. */
export function ConfirmStep({ order, step, confirmation }: ConfirmStepProps) {
  const { t } = useTranslation();
  const { formatTaka, formatTime } = useFormatters();
  const { formatTarget } = useTransactionPresenter();
  const getErrorMessage = useErrorMessage();
  const navigation = useNavigation();
  const block = useNewPaymentBlock();
  const { isSending, balanceBefore, submitPayment, closeSheet } = confirmation;
  const pendingPayment = findByTarget(usePendingPayments(), order);
  const shortfall = getShortfall(order, balanceBefore);

  if (step.name === 'outcomeUnknown') {
    return (
      <>
        <Banner
          tone="amber"
          icon="time-outline"
          title={t('payments.confirm.outcomeUnknownTitle')}
          message={t('payments.confirm.outcomeUnknownMessage')}
        />
        <Button
          label={t('common.retry')}
          busy={isSending}
          onPress={() => submitPayment(order, step.credential)}
        />
        <Button
          variant="neutral"
          label={t('payments.confirm.stopAndCheck')}
          disabled={isSending}
          onPress={closeSheet}
        />
      </>
    );
  }

  if (block && !isSending) return <PaymentBlockBanner block={block} />;

  if (step.name === 'rejected') {
    return (
      <>
        <Banner tone="red" message={getErrorMessage(step.error)} />
        <Button variant="neutral" label={t('payments.confirm.editPayment')} onPress={closeSheet} />
      </>
    );
  }

  if (step.name === 'duplicate') {
    const message = t('payments.confirm.duplicateMessage', {
      amount: formatTaka(order.amount),
      target: formatTarget(order),
      time: formatTime(step.previousPaymentAt),
    });
    return (
      <>
        <Banner tone="amber" title={t('payments.confirm.duplicateTitle')} message={message} />
        <Button
          variant="amber"
          label={t('payments.confirm.duplicateConfirm')}
          lockedOnMount
          busy={isSending}
          onPress={() => submitPayment({ ...order, confirmDuplicate: true }, step.credential)}
        />
        <Button
          variant="neutral"
          label={t('common.cancel')}
          disabled={isSending}
          onPress={closeSheet}
        />
      </>
    );
  }

  if (shortfall) {
    const message = t('payments.confirm.shortfall', {
      balance: formatTaka(balanceBefore),
      shortfall: formatTaka(shortfall.amount),
    });
    return (
      <>
        <Banner
          tone="red"
          icon="wallet-outline"
          title={t('errors.codes.insufficient_balance')}
          message={message}
        />
        <Button
          icon="add"
          label={t('payments.confirm.addShortfall', { amount: formatTaka(shortfall.topupAmount) })}
          onPress={() => navigation.navigate('AddMoney', { amount: shortfall.topupAmount })}
        />
      </>
    );
  }

  return (
    <>
      {/* During the request, the pending payment may be this one. */}
      {pendingPayment && !isSending && <PendingPaymentWarning payment={pendingPayment} />}
      {step.name === 'termsChanged' && (
        <Banner tone="amber" message={getErrorMessage(step.error)} />
      )}
      {step.name === 'unsent' && (
        <Banner tone="red" message={t(`payments.confirm.unsent.${step.reason}`)} />
      )}
      <CredentialEntry
        submitLabel={t('payments.bill.pay', { amount: formatTaka(getTotalCharge(order)) })}
        isSending={isSending}
        initialRejection={step.name === 'credentialRejected' ? step.error : null}
        onSubmit={(credential) => submitPayment(order, credential)}
      />
    </>
  );
}
