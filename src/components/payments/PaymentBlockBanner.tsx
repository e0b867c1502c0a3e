import { Banner } from '@/components/ui';
import type { NewPaymentBlock } from '@/hooks/payments/useNewPaymentBlock';

interface PaymentBlockBannerProps {
  block: NewPaymentBlock;
}

export function PaymentBlockBanner({ block: { reason, message } }: PaymentBlockBannerProps) {
  if (reason === 'offline')
    return <Banner tone="amber" icon="cloud-offline-outline" message={message} />;
  if (reason === 'unresolvedPayment')
    return <Banner tone="amber" icon="time-outline" message={message} />;
  return <Banner tone="red" icon="lock-closed-outline" message={message} />;
}
