import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KIND_APPEARANCE } from '@/components/transactions/transactionAppearance';
import { EmptyState, RowGroup, SettingsRow } from '@/components/ui';

interface FirstStepsStateProps {
  title: string;
}

/** For an account with nothing to report: a way into the khata and into payments. */
export function FirstStepsState({ title }: FirstStepsStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState icon="bar-chart-outline" title={title} hint={t('reports.firstSteps.hint')} />
      <RowGroup>
        <SettingsRow
          icon="person-add-outline"
          tone="amber"
          label={t('reports.firstSteps.addCustomer')}
          detail={t('reports.firstSteps.addCustomerDetail')}
          onPress={() => navigation.navigate('CustomerForm')}
        />
        <SettingsRow
          {...KIND_APPEARANCE.recharge}
          label={t('reports.firstSteps.recharge')}
          detail={t('reports.firstSteps.rechargeDetail')}
          onPress={() => navigation.navigate('Recharge')}
        />
      </RowGroup>
    </>
  );
}
