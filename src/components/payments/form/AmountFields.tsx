import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceGrid, FormAmountField } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import { toAmountFieldText } from '@/utils/amountFieldText';
import { type Poisha, convertTakaToPoisha } from '@domain/money';
import { type AmountRange, isAmountInRange } from '@domain/payments/limits';
import { parseOptionalAmount } from './paymentFields';

interface AmountFieldsProps {
  range: AmountRange;
  presetsInTaka: readonly number[];
  /** Defaults to a single row. */
  presetColumnCount?: number;
  autoFocus?: boolean;
  onSubmit: () => unknown;
}

/** The `amount` field of the surrounding form, with its presets. */
export function AmountFields({
  range,
  presetsInTaka,
  presetColumnCount = presetsInTaka.length,
  autoFocus,
  onSubmit,
}: AmountFieldsProps) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const language = useLanguage();
  const { control, setValue } = useFormContext<{ amount: string }>();
  const amountInput = useWatch({ control, name: 'amount' });
  const { minAmount, maxAmount } = range;
  const presets = presetsInTaka
    .map(convertTakaToPoisha)
    .filter((amount) => isAmountInRange(amount, range));

  function selectPreset(amount: Poisha) {
    setValue('amount', toAmountFieldText(amount, language), { shouldValidate: true });
  }

  return (
    <>
      <FormAmountField
        control={control}
        name="amount"
        label={t('payments.amount')}
        hint={t('payments.amountRange', {
          minimum: formatTaka(minAmount),
          maximum: formatTaka(maxAmount),
        })}
        minimum={minAmount}
        maximum={maxAmount}
        autoFocus={autoFocus}
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
      <ChoiceGrid
        label={t('payments.presetAmounts')}
        columnCount={presetColumnCount}
        options={presets.map((amount) => ({ value: amount, label: formatTaka(amount) }))}
        value={parseOptionalAmount(amountInput)}
        onChange={selectPreset}
      />
    </>
  );
}
