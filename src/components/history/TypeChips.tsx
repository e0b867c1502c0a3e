import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui';
import { HISTORY_TYPES } from '@domain/contracts/history';
import { type HistorySelection, selectType } from './historySelection';

const TYPES = ['all', ...HISTORY_TYPES] as const;

interface TypeChipsProps {
  selection: HistorySelection;
  onChange: (selection: HistorySelection) => void;
}

export function TypeChips({ selection, onChange }: TypeChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup
      scrollable
      label={t('history.filters.type')}
      options={TYPES.map((value) => ({ value, label: t(`history.filters.types.${value}`) }))}
      value={selection.type}
      onChange={(type) => onChange(selectType(selection, type))}
    />
  );
}
