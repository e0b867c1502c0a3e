import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatUnreadCount } from '@/components/notifications/formatUnreadCount';
import {
  Avatar,
  Button,
  FittedText,
  HeaderButton,
  HeaderPanel,
  TabHeader,
  Text,
} from '@/components/ui';
import { useUnreadCount } from '@/hooks/notifications/useNotifications';
import { useAccount } from '@/hooks/useAccount';
import { usePaymentBlock } from '@/hooks/usePaymentBlock';
import { useFormatters } from '@/i18n/useFormatters';
import { createStyles } from '@/theme/createStyles';
import { getTimeOfDay } from './homeViewModel';

export function HomeHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatTaka } = useFormatters();
  const { name, walletBalance } = useAccount();
  const paymentBlock = usePaymentBlock();
  const unreadCount = useUnreadCount();
  const bellLabelParts = [
    t('notifications.title'),
    unreadCount > 0 && formatUnreadCount(unreadCount, t),
  ];

  return (
    <TabHeader
      leading={<Avatar onHeader name={name} />}
      overline={t(`home.greetings.${getTimeOfDay(Date.now())}`)}
      title={name}
      actions={
        <HeaderButton
          icon="notifications-outline"
          label={bellLabelParts.filter(Boolean).join(', ')}
          hasDot={unreadCount > 0}
          onPress={() => navigation.navigate('Notifications')}
        />
      }
    >
      <HeaderPanel aria-label={t('home.walletBalance')} style={styles.panel}>
        <View accessible style={styles.balance}>
          <Text variant="caption" color="onHeader">
            {t('home.walletBalance')}
          </Text>
          <FittedText color="onHeader">{formatTaka(walletBalance)}</FittedText>
        </View>
        <Button
          variant="onHeader"
          size="small"
          icon="add"
          label={t('home.addMoney')}
          disabled={paymentBlock !== null}
          onPress={() => navigation.navigate('AddMoney')}
        />
      </HeaderPanel>
    </TabHeader>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  balance: { flex: 1 },
}));
