import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newPasswordFormSchema, passwordFormSchema } from '@/components/auth/formSchemas';
import { NewPasswordFields } from '@/components/auth/NewPasswordFields';
import { SettingsForm } from '@/components/settings/SettingsForm';
import { Banner, Card, FormPasswordField } from '@/components/ui';
import { useAccountChanges } from '@/hooks/settings/useAccountChanges';
import { useSettingsForm } from '@/hooks/settings/useSettingsForm';

const changePasswordFormSchema = newPasswordFormSchema.safeExtend(passwordFormSchema.shape);

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { changePassword } = useAccountChanges();
  const { form, controls } = useSettingsForm({
    schema: changePasswordFormSchema,
    defaultValues: { password: '', newPassword: '', confirmation: '' },
    errorFields: { wrong_password: 'password' },
    sendRequest: ({ password, newPassword }) => changePassword({ password, newPassword }),
    savedMessage: t('settings.password.changed'),
  });

  return (
    <SettingsForm title={t('settings.password.title')} controls={controls}>
      <Card>
        <FormPasswordField
          control={form.control}
          name="password"
          label={t('auth.fields.currentPassword')}
          autoFocus
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormProvider {...form}>
          <NewPasswordFields
            label={t('auth.fields.newPassword')}
            onSubmitEditing={controls.submitForm}
          />
        </FormProvider>
      </Card>
      <Banner tone="blue" message={t('settings.password.notice')} />
    </SettingsForm>
  );
}
