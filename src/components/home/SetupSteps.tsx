import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionHeading, SettingsRow } from '@/components/ui';
import { useLedgerTotals } from '@/hooks/ledger/useCustomerQueries';
import { useToday } from '@/hooks/ledger/useToday';
import { useRecentTransactions } from '@/hooks/transactions/useLatestTransactions';
import { useAccount } from '@/hooks/useAccount';
import { usePaymentBlock } from '@/hooks/usePaymentBlock';
import { getSetupSteps } from './homeViewModel';

const STEPS = {
  wallet: { icon: 'wallet-outline', tone: 'green', routeName: 'AddMoney' },
  ledger: { icon: 'person-add-outline', tone: 'blue', routeName: 'CustomerForm' },
  pin: { icon: 'keypad-outline', tone: 'amber', routeName: 'SetPin' },
} as const;

export function SetupSteps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const paymentBlock = usePaymentBlock();
  const today = useToday();
  const recentTransactions = useRecentTransactions().data?.items;
  const { data: totals } = useLedgerTotals();
  if (!recentTransactions || !totals?.hasDownloadedCustomers) return null;

  const steps = getSetupSteps({
    account,
    recentTransactions,
    customerCount: totals.customerCount,
    // Losing the connection disables a step but does not remove it.
    arePaymentsBlocked: paymentBlock !== null && paymentBlock.reason !== 'offline',
    today,
  });
  if (steps.length === 0) return null;

  return (
    <>
      {steps.length > 1 && <SectionHeading title={t('home.setup.title')} />}
      <RowGroup>
        {steps.map((step) => (
          <SettingsRow
            key={step}
            icon={STEPS[step].icon}
            tone={STEPS[step].tone}
            label={t(`home.setup.${step}.label`)}
            detail={t(`home.setup.${step}.detail`)}
            onPress={
              step === 'wallet' && paymentBlock
                ? undefined
                : () => navigation.navigate(STEPS[step].routeName)
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
