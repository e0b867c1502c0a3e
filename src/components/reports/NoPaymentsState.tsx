import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KIND_APPEARANCE } from '@/components/transactions/transactionAppearance';
import { EmptyState, RowGroup, SettingsRow } from '@/components/ui';
import { useLedgerTotals } from '@/hooks/ledger/useCustomerQueries';

/** An empty payments report. A new account opens on it, so it also offers a way into the khata. */
export function NoPaymentsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: ledgerTotals } = useLedgerTotals();
  return (
    <>
      <EmptyState icon="bar-chart-outline" title={t('reports.payments.empty')} />
      <RowGroup>
        <SettingsRow
          {...KIND_APPEARANCE.recharge}
          label={t('reports.firstSteps.recharge')}
          detail={t('reports.firstSteps.rechargeDetail')}
          onPress={() => navigation.navigate('Recharge')}
        />
        {ledgerTotals?.customerCount === 0 && (
          <SettingsRow
            icon="person-add-outline"
            tone="blue"
            label={t('reports.firstSteps.addCustomer')}
            detail={t('reports.firstSteps.addCustomerDetail')}
            onPress={() => navigation.navigate('CustomerForm')}
          />
        )}
      </RowGroup>
    </>
  );
}
