import type { FieldValues } from 'react-hook-form';
import { useFormatters } from '@/i18n/useFormatters';
import type { Poisha } from '@domain/money';
import { AmountField, type AmountFieldProps } from './AmountField';
import { PasswordField } from './PasswordField';
import { PhoneField } from './PhoneField';
import { TextField, type TextFieldProps } from './TextField';
import { type BindingProps, useFieldBinding } from './useFieldBinding';

type FormFieldProps<Values extends FieldValues, Output, Props = TextFieldProps> = BindingProps<
  Values,
  Output
> &
  Omit<Props, 'ref' | 'value' | 'onChangeText' | 'onBlur' | 'error'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
  ...props
}: FormFieldProps<Values, Output>) {
  const binding = useFieldBinding({ control, name, errorValues });
  return <TextField {...props} {...binding} />;
}

export function FormPhoneField<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
  ...props
}: FormFieldProps<Values, Output>) {
  const binding = useFieldBinding({ control, name, errorValues });
  return <PhoneField {...props} {...binding} />;
}

export function FormPasswordField<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
  ...props
}: FormFieldProps<Values, Output>) {
  const binding = useFieldBinding({ control, name, errorValues });
  return <PasswordField {...props} {...binding} />;
}

/** The limits only fill the error messages. The form's resolver enforces them. */
interface AmountLimits {
  minimum?: Poisha;
  maximum?: Poisha;
}

export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
  minimum,
  maximum,
  ...props
}: FormFieldProps<Values, Output, AmountFieldProps> & AmountLimits) {
  const { formatTaka } = useFormatters();
  const limits = {
    minimum: minimum && formatTaka(minimum),
    maximum: maximum && formatTaka(maximum),
  };
  const binding = useFieldBinding({ control, name, errorValues: { ...limits, ...errorValues } });
  return <AmountField {...props} {...binding} />;
}
