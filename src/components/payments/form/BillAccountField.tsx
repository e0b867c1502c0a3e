import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { FormTextField } from '@/components/ui';
import { useLanguage } from '@/i18n/useLanguage';
import type { Biller } from '@domain/contracts/paymentCatalog';

const KEYBOARD_PROPS: Record<
  Biller['accountFormat'],
  Pick<TextInputProps, 'inputMode' | 'autoCapitalize'>
> = {
  digits: { inputMode: 'numeric' },
  alphanumeric: { autoCapitalize: 'characters' },
  username: { inputMode: 'email', autoCapitalize: 'none' },
};

interface BillAccountFieldProps<Values extends FieldValues, Output> extends Pick<
  TextInputProps,
  'autoFocus' | 'returnKeyType' | 'onSubmitEditing'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  biller: Biller;
}

export function BillAccountField<Values extends FieldValues, Output>({
  biller,
  ...props
}: BillAccountFieldProps<Values, Output>) {
  const language = useLanguage();
  const format = biller.accountHint[language];
  return (
    <FormTextField
      {...props}
      {...KEYBOARD_PROPS[biller.accountFormat]}
      label={biller.accountLabel[language]}
      hint={format}
      errorValues={{ format }}
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
