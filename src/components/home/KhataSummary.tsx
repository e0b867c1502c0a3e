import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DuesToCollectCard } from '@/components/collect/DuesToCollectCard';
import { ENTRY_TONES } from '@/components/ledger/ledgerTones';
import { RestoreProgress } from '@/components/ledger/RestoreProgress';
import { Card, SectionHeading, SummaryStrip } from '@/components/ui';
import { useLedgerTotals } from '@/hooks/ledger/useCustomerQueries';
import { useToday } from '@/hooks/ledger/useToday';
import { usePeriodTotals } from '@/hooks/reports/useKhataReports';
import { useFormatters } from '@/i18n/useFormatters';
import { ENTRY_TYPES } from '@domain/contracts/ledger';

/** Renders nothing for an account that has no customers. */
export function KhataSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTaka } = useFormatters();
  const today = useToday();
  const range = { from: today, to: today };
  const { data: todayTotals } = usePeriodTotals(range);
  const customerCount = useLedgerTotals().data?.customerCount ?? 0;
  if (customerCount === 0) return null;

  return (
    <>
      <SectionHeading
        title={t('home.khata.title')}
        onAction={() => navigation.navigate('Tabs', { screen: 'Ledger' })}
      />
      <RestoreProgress />
      <DuesToCollectCard />
      {todayTotals && (
        <Card flush>
          <SummaryStrip
            cells={ENTRY_TYPES.map((type) => ({
              label: t(`home.khata.${type}Today`),
              value: formatTaka(todayTotals[type]),
              color: ENTRY_TONES[type],
              onPress: () => navigation.navigate('DayBook', { range, type }),
            }))}
          />
        </Card>
      )}
    </>
  );
}
