import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import { useAbandonedPaymentResolution } from '@/hooks/payments/useAbandonedPayment';
import { useOpenResult } from '@/hooks/payments/useOpenResult';
import { useTransactionPresenter } from '@/hooks/transactions/useTransactionPresenter';
import { useFormatters } from '@/i18n/useFormatters';
import type { Transaction, TransactionKind } from '@domain/contracts/transactions';

function getOutcomeName(kind: TransactionKind, transaction: Transaction | null) {
  if (kind === 'topup') return transaction ? 'topupStarted' : 'topupVoided';
  if (!transaction) return 'voided';
  return transaction.status === 'refunded' ? 'refunded' : 'received';
}

/** Reports, over any screen, the outcome of an abandoned payment. */
export function PaymentRecoveryDialog() {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const { formatTarget } = useTransactionPresenter();
  const openResult = useOpenResult();
  const resolution = useAbandonedPaymentResolution();
  if (!resolution) return null;

  const { payment, transaction, acknowledgeResolution } = resolution;
  const outcomeName = getOutcomeName(payment.kind, transaction);

  // Any dismissal opens Result, so that the filled form of a completed payment cannot be sent again.
  function closeDialog() {
    acknowledgeResolution();
    if (transaction) openResult(transaction);
  }

  return (
    <Dialog
      visible
      title={t(`payments.recovery.${outcomeName}Title`)}
      message={t(`payments.recovery.${outcomeName}Message`, {
        amount: formatTaka(payment.amount),
        target: formatTarget(payment),
      })}
      cancelLabel={t(transaction ? 'payments.recovery.viewResult' : 'common.ok')}
      onClose={closeDialog}
    />
  );
}
