import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KhataSection } from '@/components/reports/KhataSection';
import { PaymentsSection } from '@/components/reports/PaymentsSection';
import { PeriodChips } from '@/components/reports/PeriodChips';
import { PeriodSheet } from '@/components/reports/PeriodSheet';
import { HeaderButton, Screen, SegmentedControl, TabHeader } from '@/components/ui';
import { useLedgerTotals } from '@/hooks/ledger/useCustomerQueries';
import { useToday } from '@/hooks/ledger/useToday';
import { useFormatters } from '@/i18n/useFormatters';
import type { TabScreenProps } from '@/navigation/types';
import { getPeriodRange, type Period } from '@/services/reports/periods';

const SECTIONS = ['khata', 'payments'] as const;
type Section = (typeof SECTIONS)[number];

export function ReportsScreen({ navigation }: TabScreenProps<'Reports'>) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const { data: ledgerTotals } = useLedgerTotals();
  const [chosenSection, setChosenSection] = useState<Section | null>(null);
  const [period, setPeriod] = useState<Period>('thisMonth');
  const [isChoosingDates, setIsChoosingDates] = useState(false);

  const section = chosenSection ?? (ledgerTotals?.customerCount === 0 ? 'payments' : 'khata');
  const range = getPeriodRange(period, today);
  const periodName = t(`reports.periods.${typeof period === 'string' ? period : 'custom'}`);
  const chooseDates = () => setIsChoosingDates(true);
  const periodChips = (
    <PeriodChips period={period} onChange={setPeriod} onChooseDates={chooseDates} />
  );

  function applyPeriod(chosenPeriod: Period) {
    setPeriod(chosenPeriod);
    setIsChoosingDates(false);
  }

  const header = (
    <TabHeader
      title={t('reports.title')}
      subtitle={`${periodName} · ${formatDateRange(range, today)}`}
      actions={
        <>
          <HeaderButton
            icon="calendar-outline"
            label={t('reports.chooseDates')}
            onPress={chooseDates}
          />
          <HeaderButton
            icon="download-outline"
            label={t('statements.export.title')}
            onPress={() => navigation.navigate('Export')}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('reports.section')}
        options={SECTIONS.map((value) => ({ value, label: t(`reports.sections.${value}`) }))}
        value={section}
        onChange={setChosenSection}
      />
    </TabHeader>
  );

  return (
    // Each section shows the offline banner below its figures.
    <Screen header={header} offlineMessage={null}>
      {section === 'khata' ? (
        <KhataSection range={range} today={today} periodChips={periodChips} />
      ) : (
        <PaymentsSection range={range} periodChips={periodChips} />
      )}
      <PeriodSheet
        visible={isChoosingDates}
        period={period}
        today={today}
        onApply={applyPeriod}
        onClose={() => setIsChoosingDates(false)}
      />
    </Screen>
  );
}
