import { useTranslation } from 'react-i18next';
import { RequestErrorBanner } from '@/components/app/RequestErrorBanner';
import { Button, FormPasswordField } from '@/components/ui';
import { useRequestForm } from '@/hooks/useRequestForm';
import { passwordFormSchema } from './formSchemas';

interface PasswordFormProps {
  submitLabel: string;
  /** A rejection is shown in the form. */
  onSubmit: (password: string) => Promise<unknown>;
  destructive?: boolean;
  disabled?: boolean;
}

/** Asks for the account's current password. */
export function PasswordForm({ submitLabel, onSubmit, destructive, disabled }: PasswordFormProps) {
  const { t } = useTranslation();
  const { form, submitForm, isPending, requestError } = useRequestForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    errorFields: { wrong_password: 'password' },
    sendRequest: ({ password }) => onSubmit(password),
  });

  return (
    <>
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.fields.password')}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={disabled ? undefined : submitForm}
      />
      <RequestErrorBanner error={requestError} onRetry={submitForm} />
      <Button
        label={submitLabel}
        variant={destructive ? 'destructive' : 'main'}
        busy={isPending}
        disabled={disabled}
        onPress={submitForm}
      />
    </>
  );
}
