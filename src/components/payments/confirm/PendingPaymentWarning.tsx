import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { usePendingPayments } from '@/hooks/transactions/useLatestTransactions';
import { useFormatters } from '@/i18n/useFormatters';
import type { PaymentOrder } from '@/services/payments/paymentOrder';
import { findByTarget } from '@domain/payments/paymentTarget';

interface PendingPaymentWarningProps {
  order: PaymentOrder;
}

/** The server's duplicate guard covers 2 minutes, and a payment can stay pending for much longer. */
export function PendingPaymentWarning({ order }: PendingPaymentWarningProps) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const pendingPayment = findByTarget(usePendingPayments(), order);
  if (!pendingPayment) return null;

  const amount = formatTaka(pendingPayment.amount);
  return <Banner tone="amber" message={t('payments.confirm.pendingWarning', { amount })} />;
}
