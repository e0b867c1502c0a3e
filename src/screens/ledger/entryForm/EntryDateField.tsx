import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup, DateField } from '@/components/ui';
import { useToday } from '@/hooks/ledger/useToday';
import { addDays } from '@domain/dates';
import type { EntryFormControl } from './entryFormModel';

interface EntryDateFieldProps {
  control: EntryFormControl;
}

export function EntryDateField({ control }: EntryDateFieldProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { field } = useController({ control, name: 'date' });

  return (
    <View>
      <DateField
        label={t('ledger.entryForm.date')}
        value={field.value}
        onChange={field.onChange}
        maximumDate={today}
      />
      <ChipGroup
        label={t('ledger.entryForm.quickDates')}
        options={[
          { value: today, label: t('common.today') },
          { value: addDays(today, -1), label: t('common.yesterday') },
        ]}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}
