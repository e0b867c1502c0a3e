import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/i18n/useFormatters';
import type { PaymentBlock } from '@domain/contracts/accounts';
import { useAccount } from './useAccount';
import { useDevice } from './useDevice';
import { useIsOnline } from './useIsOnline';

export type PaymentBlockReason = PaymentBlock['reason'] | 'rooted' | 'offline';

export interface PaymentBlockNotice {
  reason: PaymentBlockReason;
  message: string;
}

/** Why Recharge, Bill Pay and Add Money are unavailable, or null. Lasting reasons come first. */
export function usePaymentBlock(): PaymentBlockNotice | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { paymentBlock } = useAccount();
  const { rootCheck } = useDevice();
  const isOnline = useIsOnline();

  function createNotice(reason: PaymentBlockReason): PaymentBlockNotice {
    const until = paymentBlock?.until ? formatDateTime(paymentBlock.until) : '';
    return { reason, message: t(`errors.paymentBlock.${reason}`, { until }) };
  }

  if (rootCheck.isRooted()) return createNotice('rooted');
  if (paymentBlock) return createNotice(paymentBlock.reason);
  return isOnline ? null : createNotice('offline');
}
