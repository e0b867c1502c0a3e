import { useTranslation } from 'react-i18next';
import { CatalogPlaceholder } from '@/components/payments/form/CatalogPlaceholder';
import { PaymentScreen } from '@/components/payments/form/PaymentScreen';
import { EmptyState } from '@/components/ui';
import { useBillers } from '@/hooks/payments/useCatalog';
import type { StackScreenProps } from '@/navigation/types';
import { BillForm } from './BillForm';

export function BillFormScreen({ navigation, route }: StackScreenProps<'BillForm'>) {
  const { t } = useTranslation();
  const { data: billers, error, refetch } = useBillers();
  const title = t('payments.billers.title');
  if (!billers) return <CatalogPlaceholder title={title} error={error} onRetry={refetch} />;

  const biller = billers.find(({ code }) => code === route.params.biller);
  if (biller) return <BillForm key={biller.code} biller={biller} prefill={route.params} />;

  return (
    <PaymentScreen title={title}>
      <EmptyState
        icon="receipt-outline"
        tone="amber"
        title={t('errors.codes.unknown_biller')}
        action={{
          label: t('payments.billers.showAll'),
          onPress: () => navigation.popTo('BillPay'),
        }}
      />
    </PaymentScreen>
  );
}
