import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import { useAbandonedPaymentResolution } from '@/hooks/payments/useAbandonedPayment';
import { useFormatTarget } from '@/hooks/payments/useFormatTarget';
import { useOpenResult } from '@/hooks/payments/useOpenResult';
import { useFormatters } from '@/i18n/useFormatters';
import type { Transaction } from '@domain/contracts/transactions';

function getVerdict(transaction: Transaction | null) {
  if (!transaction) return 'voided';
  return transaction.status === 'refunded' ? 'refunded' : 'received';
}

/** Reports, over any screen, what became of a payment that was left without an answer. */
export function PaymentRecoveryDialog() {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const formatTarget = useFormatTarget();
  const openResult = useOpenResult();
  const resolution = useAbandonedPaymentResolution();
  if (!resolution) return null;

  const { payment, transaction, acknowledgeResolution } = resolution;
  const verdict = getVerdict(transaction);

  function showResult(transactionId: string) {
    acknowledgeResolution();
    openResult(transactionId);
  }

  return (
    <Dialog
      visible
      title={t(`payments.recovery.${verdict}Title`)}
      message={t(`payments.recovery.${verdict}Message`, {
        amount: formatTaka(payment.amount),
        target: formatTarget(payment),
      })}
      cancelLabel={t('common.ok')}
      confirm={
        transaction
          ? { label: t('payments.recovery.viewResult'), onPress: () => showResult(transaction.id) }
          : undefined
      }
      onClose={acknowledgeResolution}
    />
  );
}
