import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NextStepCard } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { Poisha } from '@domain/money';

interface CreditSaleCardProps {
  amount: Poisha;
  transactionId: string;
}

export function CreditSaleCard({ amount, transactionId }: CreditSaleCardProps) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const navigation = useNavigation();

  return (
    <NextStepCard
      icon="receipt-outline"
      tone="amber"
      title={t('ledger.entryForm.soldOnCredit')}
      detail={t('ledger.errors.sale_amount_fixed')}
      amount={formatTaka(amount)}
      footerActions={[
        {
          label: t('ledger.entryForm.viewTransaction'),
          onPress: () => navigation.navigate('TransactionDetail', { transactionId }),
        },
      ]}
    />
  );
}
