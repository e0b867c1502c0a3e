import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/i18n/useFormatters';
import { type PaymentBlockReason, usePaymentBlock } from '../usePaymentBlock';
import { useAbandonedPayment } from './useAbandonedPayment';

export interface NewPaymentBlock {
  reason: PaymentBlockReason | 'unresolvedPayment';
  message: string;
}

/** Also blocks while an earlier payment's outcome is unknown, since the user might repeat it. */
export function useNewPaymentBlock(): NewPaymentBlock | null {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const block = usePaymentBlock();
  const abandonedPayment = useAbandonedPayment();
  if (block || !abandonedPayment) return block;

  const amount = formatTaka(abandonedPayment.amount);
  return { reason: 'unresolvedPayment', message: t('payments.checkingEarlierPayment', { amount }) };
}
