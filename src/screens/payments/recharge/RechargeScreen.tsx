import { useTranslation } from 'react-i18next';
import { CatalogPlaceholder } from '@/components/payments/form/CatalogPlaceholder';
import { useOperators } from '@/hooks/payments/useCatalog';
import type { StackScreenProps } from '@/navigation/types';
import { RechargeForm } from './RechargeForm';

export function RechargeScreen({ route }: StackScreenProps<'Recharge'>) {
  const { t } = useTranslation();
  const { data: operators, error, refetch } = useOperators();
  if (operators) return <RechargeForm operators={operators} prefill={route.params ?? {}} />;
  return (
    <CatalogPlaceholder title={t('payments.recharge.title')} error={error} onRetry={refetch} />
  );
}
