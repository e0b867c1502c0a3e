import { useTranslation } from 'react-i18next';
import { HomeHeader } from '@/components/home/HomeHeader';
import { KhataSummary } from '@/components/home/KhataSummary';
import { PendingPaymentCard } from '@/components/home/PendingPaymentCard';
import { RecentTransactions } from '@/components/home/RecentTransactions';
import { SetupSteps } from '@/components/home/SetupSteps';
import { ShortcutTiles } from '@/components/home/ShortcutTiles';
import { SavedPayeesSection } from '@/components/payees/SavedPayeesSection';
import { PaymentBlockBanner } from '@/components/payments/PaymentBlockBanner';
import { ScrollScreen } from '@/components/ui';
import { useRefreshAll } from '@/hooks/changes/useRefreshAll';
import { usePaymentBlock } from '@/hooks/usePaymentBlock';

/** There is no role switch: each section renders only if the account has data for it. */
export function HomeScreen() {
  const { t } = useTranslation();
  const refreshAll = useRefreshAll();
  const paymentBlock = usePaymentBlock();
  // The offline banner already explains that block.
  const needsBlockBanner = paymentBlock !== null && paymentBlock.reason !== 'offline';

  return (
    <ScrollScreen header={<HomeHeader />} offlineMessage={t('home.offline')} onRefresh={refreshAll}>
      {needsBlockBanner && <PaymentBlockBanner block={paymentBlock} />}
      <ShortcutTiles />
      <PendingPaymentCard />
      <SetupSteps />
      <KhataSummary />
      <SavedPayeesSection />
      <RecentTransactions />
    </ScrollScreen>
  );
}
