import { useTranslation } from 'react-i18next';
import { ChipGroup, DateRangeFields } from '@/components/ui';
import type { PresetPeriod } from '@/services/reports/periods';
import type { CalendarDate, DateRange } from '@domain/dates';

interface PeriodFieldsProps<Preset> {
  presets: readonly Preset[];
  period: Preset | DateRange;
  /** The dates that `period` stands for. */
  range: DateRange;
  today: CalendarDate;
  onChange: (period: Preset | DateRange) => void;
}

export function PeriodFields<Preset extends PresetPeriod | 'allTime'>({
  presets,
  period,
  range,
  today,
  onChange,
}: PeriodFieldsProps<Preset>) {
  const { t } = useTranslation();
  const getLabel = (preset: PresetPeriod | 'allTime') => t(`reports.periods.${preset}`);
  return (
    <>
      <ChipGroup
        stretched
        label={t('reports.period')}
        options={presets.map((value) => ({ value, label: getLabel(value) }))}
        value={presets.find((preset) => preset === period) ?? null}
        onChange={onChange}
      />
      <DateRangeFields value={range} onChange={onChange} maximumDate={today} />
    </>
  );
}
