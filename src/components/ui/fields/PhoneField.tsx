import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/i18n/useFormatters';
import { Badge } from '../basics/Badge';
import { TextField, type TextFieldProps } from './TextField';

/** Has no `maxLength`, which would truncate a pasted number with a country code or separators. */
export function PhoneField(props: TextFieldProps) {
  const { t } = useTranslation();
  const { formatDigits } = useFormatters();
  return (
    <TextField
      inputMode="tel"
      autoComplete="off"
      placeholder={t('common.fields.phonePlaceholder')}
      prefix={<Badge tone="green" label={formatDigits('+880')} />}
      {...props}
    />
  );
}
