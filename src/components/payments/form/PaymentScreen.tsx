import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Action, Button, PushedHeader, ScrollScreen } from '@/components/ui';
import { useNewPaymentBlock } from '@/hooks/payments/useNewPaymentBlock';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/i18n/useFormatters';
import { PaymentBlockBanner } from '../PaymentBlockBanner';

interface PaymentScreenProps {
  title: string;
  headerActions?: ReactNode;
  /** The pinned button, disabled while payments are blocked. */
  submitAction?: Action & { busy?: boolean };
  children: ReactNode;
}

/** The frame of every payment form: the wallet balance, and the reason if payments are off. */
export function PaymentScreen({
  title,
  headerActions,
  submitAction,
  children,
}: PaymentScreenProps) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const { walletBalance } = useAccount();
  const block = useNewPaymentBlock();
  const subtitle = t('payments.walletBalance', { amount: formatTaka(walletBalance) });

  return (
    <ScrollScreen
      header={<PushedHeader title={title} subtitle={subtitle} actions={headerActions} />}
      offlineMessage={t('errors.paymentBlock.offline')}
      footer={submitAction && <Button {...submitAction} disabled={block !== null} />}
    >
      {block && block.reason !== 'offline' && <PaymentBlockBanner block={block} />}
      {children}
    </ScrollScreen>
  );
}
