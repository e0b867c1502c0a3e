import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ChipGroup, DateRangeFields } from '@/components/ui';
import type { CalendarDate } from '@domain/dates';
import {
  DEFAULT_SELECTION,
  getSelectedRange,
  type HistorySelection,
  PERIODS,
} from './historySelection';

const STATUSES = ['all', 'success', 'pending', 'refunded', 'failed', 'initiated'] as const;

interface FilterFormProps {
  initialSelection: HistorySelection;
  today: CalendarDate;
  onApply: (selection: HistorySelection) => void;
}

export function FilterForm({ initialSelection, today, onApply }: FilterFormProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(initialSelection);
  const range = getSelectedRange(draft, today);

  return (
    <>
      <ChipGroup
        showLabel
        label={t('history.filters.period')}
        options={PERIODS.map((value) => ({ value, label: t(`history.filters.periods.${value}`) }))}
        value={draft.period}
        onChange={(period) => setDraft({ ...draft, period })}
      />
      {draft.period === 'custom' && range && (
        <DateRangeFields
          value={range}
          maximumDate={today}
          onChange={(customRange) => setDraft({ ...draft, customRange })}
        />
      )}
      {draft.type !== 'event' && (
        <ChipGroup
          showLabel
          label={t('history.filters.status')}
          options={STATUSES.map((value) => ({
            value,
            label: t(value === 'all' ? 'common.all' : `history.statuses.${value}`),
          }))}
          value={draft.status}
          onChange={(status) => setDraft({ ...draft, status })}
        />
      )}
      <ButtonRow>
        <Button
          variant="neutral"
          label={t('history.filters.clear')}
          onPress={() => onApply(DEFAULT_SELECTION)}
        />
        <Button label={t('common.apply')} onPress={() => onApply(draft)} />
      </ButtonRow>
    </>
  );
}
