import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow, FormAmountField } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import { toAmountFieldText } from '@/utils/amountFieldText';
import { MAX_ENTRY_AMOUNT, MIN_ENTRY_AMOUNT } from '@domain/ledger/limits';
import { type Poisha, ZERO_POISHA } from '@domain/money';
import { type EntryFormControl, parseEntryAmount } from './entryFormModel';

interface EntryAmountFieldProps {
  control: EntryFormControl;
  balanceBefore?: Poisha;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function EntryAmountField({
  control,
  balanceBefore = ZERO_POISHA,
  autoFocus,
  onSubmit,
}: EntryAmountFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatTaka } = useFormatters();
  const { field } = useController({ control, name: 'amount' });
  const type = useWatch({ control, name: 'type' });
  const amount = parseEntryAmount(field.value);
  const isSum = amount !== null && field.value.includes('+');

  return (
    <View>
      <FormAmountField
        allowSum
        control={control}
        name="amount"
        label={t('ledger.entryForm.amount')}
        hint={isSum ? t('ledger.entryForm.sum', { amount: formatTaka(amount) }) : undefined}
        minimum={MIN_ENTRY_AMOUNT}
        maximum={MAX_ENTRY_AMOUNT}
        autoFocus={autoFocus}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      {type === 'payment' && balanceBefore > 0 && (
        <ChipRow>
          <Chip
            icon="checkmark-done"
            label={t('ledger.entryForm.fullDue', { amount: formatTaka(balanceBefore) })}
            onPress={() => field.onChange(toAmountFieldText(balanceBefore, language))}
          />
        </ChipRow>
      )}
    </View>
  );
}
