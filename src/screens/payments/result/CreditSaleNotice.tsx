import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, ListRow } from '@/components/ui';
import { useCustomer } from '@/hooks/ledger/useCustomerQueries';
import { useFormatters } from '@/i18n/useFormatters';
import type { Transaction } from '@domain/contracts/transactions';
import { getCreditSaleAmount } from '@domain/payments/transactionRules';

interface CreditSaleNoticeProps {
  transaction: Transaction;
}

export function CreditSaleNotice({ transaction }: CreditSaleNoticeProps) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const navigation = useNavigation();
  const { data: customer } = useCustomer(transaction.customerId);
  if (!customer) return null;

  const amount = formatTaka(getCreditSaleAmount(transaction));
  return (
    <Card flush>
      <ListRow
        leading={<Avatar name={customer.name} seed={customer.id} />}
        title={customer.name}
        subtitle={
          transaction.status === 'refunded'
            ? t('payments.credit.reversed')
            : t('payments.credit.booked', { amount })
        }
        hasChevron
        onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
      />
    </Card>
  );
}
