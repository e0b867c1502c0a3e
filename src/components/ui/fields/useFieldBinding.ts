import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isTranslationKey } from '@/i18n/i18n';

export interface BindingProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Values for the placeholders in the field's error messages. */
  errorValues?: Record<string, string | number | undefined>;
}

/** Connects a field to react-hook-form. An error message that is a catalogue key is translated. */
export function useFieldBinding<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
}: BindingProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  const value: string = field.value ?? '';
  const error: string | undefined =
    message && isTranslationKey(message) ? t(message, { replace: errorValues }) : message;

  return { ref: field.ref, value, onChangeText: field.onChange, onBlur: field.onBlur, error };
}
