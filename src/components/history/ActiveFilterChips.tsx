import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { CalendarDate } from '@domain/dates';
import { getSelectedRange, type HistorySelection } from './historySelection';

interface ActiveFilterChipsProps {
  selection: HistorySelection;
  today: CalendarDate;
  onChange: (selection: HistorySelection) => void;
}

/** The filters that only the sheet sets. A tap removes one. */
export function ActiveFilterChips({ selection, today, onChange }: ActiveFilterChipsProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const range = getSelectedRange(selection, today);
  const { status } = selection;

  const renderChip = (field: 'period' | 'status', label: string) => (
    <Chip
      icon="close"
      label={label}
      aria-label={t('history.filters.remove', { label })}
      onPress={() => onChange({ ...selection, [field]: 'all' })}
    />
  );

  return (
    <ChipRow scrollable>
      {range && renderChip('period', formatDateRange(range, today))}
      {status !== 'all' && renderChip('status', t(`history.statuses.${status}`))}
    </ChipRow>
  );
}
