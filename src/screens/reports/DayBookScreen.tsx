import { useTranslation } from 'react-i18next';
import { ENTRY_TONES } from '@/components/ledger/ledgerTones';
import { type RowContext, WindowedList } from '@/components/ledger/WindowedList';
import { DayBookRow } from '@/components/reports/DayBookRow';
import { FilterChips } from '@/components/reports/FilterChips';
import { RestoreGate } from '@/components/reports/RestoreGate';
import {
  EmptyState,
  GroupedRow,
  ListHeading,
  PushedHeader,
  Screen,
  SummaryStrip,
} from '@/components/ui';
import { useToday } from '@/hooks/ledger/useToday';
import { useDayBook, usePeriodTotals } from '@/hooks/reports/useKhataReports';
import { useFormatters } from '@/i18n/useFormatters';
import type { StackScreenProps } from '@/navigation/types';
import type { DayBookEntry } from '@/storage/reports/dayBookQueries';
import { ENTRY_TYPES } from '@domain/contracts/ledger';

export function DayBookScreen({ navigation, route }: StackScreenProps<'DayBook'>) {
  const { range, type: typeFilter } = route.params;
  const { t } = useTranslation();
  const { formatTaka, formatDateRange, formatDayHeading } = useFormatters();
  const today = useToday();
  const { data: totals } = usePeriodTotals(range);
  const rowWindow = useDayBook(range, typeFilter);

  function describeDay({ dayTotals }: DayBookEntry): string {
    return (typeFilter ? [typeFilter] : ENTRY_TYPES)
      .filter((type) => dayTotals[type] > 0)
      .map((type) => t(`reports.dayBook.${type}`, { amount: formatTaka(dayTotals[type]) }))
      .join(' · ');
  }

  function renderRow(entry: DayBookEntry, { previousItem, nextItem }: RowContext<DayBookEntry>) {
    const startsDay = previousItem?.date !== entry.date;
    return (
      <>
        {startsDay && (
          <ListHeading title={formatDayHeading(entry.date, today)} trailing={describeDay(entry)} />
        )}
        <GroupedRow isFirst={startsDay} isLast={nextItem?.date !== entry.date}>
          <DayBookRow entry={entry} />
        </GroupedRow>
      </>
    );
  }

  const header = (
    <PushedHeader title={t('reports.dayBook.title')} subtitle={formatDateRange(range, today)}>
      {totals && (
        <SummaryStrip
          cells={ENTRY_TYPES.map((type) => ({
            label: t(`reports.khata.${type}`),
            value: formatTaka(totals[type]),
            color: ENTRY_TONES[type],
            onPress: () => navigation.setParams({ type }),
          }))}
        />
      )}
    </PushedHeader>
  );

  return (
    <Screen header={header}>
      <RestoreGate>
        <WindowedList
          testID="day-book"
          rowWindow={rowWindow}
          renderRow={renderRow}
          header={
            <FilterChips
              label={t('reports.dayBook.filter')}
              options={ENTRY_TYPES.map((value) => ({ value, label: t(`reports.khata.${value}`) }))}
              value={typeFilter}
              onChange={(type) => navigation.setParams({ type })}
            />
          }
          emptyState={
            <EmptyState
              icon="calendar-clear-outline"
              title={t('reports.dayBook.empty')}
              hint={t('reports.dayBook.emptyHint')}
            />
          }
        />
      </RestoreGate>
    </Screen>
  );
}
