import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KIND_APPEARANCE } from '@/components/transactions/transactionAppearance';
import { Tiles } from '@/components/ui';
import { usePaymentBlock } from '@/hooks/usePaymentBlock';

export function ShortcutTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const arePaymentsBlocked = usePaymentBlock() !== null;

  return (
    <Tiles
      tiles={[
        {
          ...KIND_APPEARANCE.recharge,
          disabled: arePaymentsBlocked,
          label: t('home.tiles.recharge'),
          onPress: () => navigation.navigate('Recharge'),
        },
        {
          ...KIND_APPEARANCE.bill,
          disabled: arePaymentsBlocked,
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
