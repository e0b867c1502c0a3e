import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RestoreProgress } from '@/components/ledger/RestoreProgress';
import { Tiles } from '@/components/ui';
import { useCustomerMessaging } from '@/hooks/ledger/useCustomerMessaging';
import { usePaymentBlock } from '@/hooks/usePaymentBlock';
import type { StoredCustomer } from '@/storage/ledger/customerQueries';
import { createStyles } from '@/theme/createStyles';
import { NeedsAttentionLink } from '../attention/NeedsAttentionLink';
import { CustomerInfoCard } from './CustomerInfoCard';

type Tile = ComponentProps<typeof Tiles>['tiles'][number];

interface CustomerSummaryProps {
  customer: StoredCustomer;
}

/** Everything above the timeline. */
export const CustomerSummary = memo(function CustomerSummary({ customer }: CustomerSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { shareReminder, draftSmsReminder } = useCustomerMessaging();
  const arePaymentsBlocked = usePaymentBlock() !== null;
  const { id: customerId, phone } = customer;
  const hasDue = customer.balance > 0;

  const shareTile: Tile = {
    label: t(hasDue ? 'ledger.customer.remind' : 'common.share'),
    icon: hasDue ? 'notifications-outline' : 'share-social-outline',
    tone: hasDue ? 'amber' : 'green',
    onPress: () => shareReminder(customerId),
  };
  const smsTile: Tile = {
    label: t('ledger.customer.sms'),
    icon: 'chatbubble-outline',
    tone: shareTile.tone,
    onPress: () => draftSmsReminder(customerId),
  };
  const rechargeTile: Tile = {
    label: t('ledger.customer.recharge'),
    icon: 'phone-portrait-outline',
    disabled: arePaymentsBlocked,
    onPress: () => navigation.navigate('Recharge', { customerId, phone: phone ?? undefined }),
  };
  const statementTile: Tile = {
    label: t('ledger.customer.statement'),
    icon: 'document-text-outline',
    tone: 'blue',
    onPress: () => navigation.navigate('Statement', { customerId }),
  };

  return (
    <View style={styles.summary}>
      <NeedsAttentionLink customerId={customerId} />
      <Tiles tiles={[shareTile, ...(phone ? [smsTile] : []), rechargeTile, statementTile]} />
      <CustomerInfoCard customer={customer} />
      <RestoreProgress />
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  summary: { gap: spacing.md, paddingBottom: spacing.xs },
}));
