import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BALANCE_TONES } from '@/components/ledger/ledgerTones';
import { Badge, FittedText, HeaderButton, HeaderPanel, PushedHeader, Text } from '@/components/ui';
import { useCustomerMessaging } from '@/hooks/ledger/useCustomerMessaging';
import { useFormatters } from '@/i18n/useFormatters';
import type { StoredCustomer } from '@/storage/ledger/customerQueries';
import { createStyles } from '@/theme/createStyles';
import { getBalanceStatus } from '@domain/ledger/balance';
import { toAbsolutePoisha } from '@domain/money';

interface CustomerHeaderProps {
  customer: StoredCustomer;
}

export function CustomerHeader({ customer }: CustomerHeaderProps) {
  const { t } = useTranslation();
  const { formatTaka, formatPhone } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const { callCustomer } = useCustomerMessaging();
  const status = getBalanceStatus(customer.balance);

  return (
    <PushedHeader
      title={customer.name}
      subtitle={formatPhone(customer.phone ?? '')}
      actions={
        <>
          {customer.phone !== null && (
            <HeaderButton
              icon="call-outline"
              label={t('ledger.customer.call')}
              onPress={() => callCustomer(customer)}
            />
          )}
          <HeaderButton
            icon="create-outline"
            label={t('ledger.customerForm.editTitle')}
            onPress={() => navigation.navigate('EditCustomer', { customerId: customer.id })}
          />
        </>
      }
    >
      <HeaderPanel aria-label={t('ledger.customer.balance')} style={styles.panel}>
        <View style={styles.balance}>
          <Text variant="caption" color="onHeader">
            {t(`ledger.customer.balanceCaption.${status}`)}
          </Text>
          <FittedText color="onHeader">{formatTaka(toAbsolutePoisha(customer.balance))}</FittedText>
        </View>
        <Badge label={t(`ledger.balanceStatus.${status}`)} tone={BALANCE_TONES[status]} />
      </HeaderPanel>
    </PushedHeader>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
  balance: { flex: 1 },
}));
