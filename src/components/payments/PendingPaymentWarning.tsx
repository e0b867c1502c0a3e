import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { Transaction } from '@domain/contracts/transactions';

interface PendingPaymentWarningProps {
  payment: Transaction;
}

/** The server's duplicate guard covers 2 minutes, and a payment can stay pending for much longer. */
export function PendingPaymentWarning({ payment }: PendingPaymentWarningProps) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const amount = formatTaka(payment.amount);
  return (
    <Banner tone="amber" message={t(`payments.pendingWarnings.${payment.kind}`, { amount })} />
  );
}
