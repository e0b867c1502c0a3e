import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type Appearance, KIND_APPEARANCE } from '@/components/transactions/transactionAppearance';
import { Tiles } from '@/components/ui';
import { usePaymentBlock } from '@/hooks/usePaymentBlock';

/** A blocked tile still opens its screen, which explains the block. */
const BLOCKED_APPEARANCE: Appearance = { icon: 'lock-closed-outline', tone: 'neutral' };

export function ShortcutTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blockedAppearance = usePaymentBlock() && BLOCKED_APPEARANCE;

  return (
    <Tiles
      tiles={[
        {
          ...(blockedAppearance ?? KIND_APPEARANCE.recharge),
          label: t('home.tiles.recharge'),
          onPress: () => navigation.navigate('Recharge'),
        },
        {
          ...(blockedAppearance ?? KIND_APPEARANCE.bill),
          label: t('home.tiles.billPay'),
          onPress: () => navigation.navigate('BillPay'),
        },
        {
          icon: 'book-outline',
          tone: 'blue',
          label: t('home.tiles.ledger'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Ledger' }),
        },
        {
          icon: 'time-outline',
          tone: 'neutral',
          label: t('home.tiles.history'),
          onPress: () => navigation.navigate('Tabs', { screen: 'History' }),
        },
      ]}
    />
  );
}
