import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '@/components/app/SubmitFooter';
import { nameFieldSchema, newPasswordFormSchema } from '@/components/auth/formSchemas';
import { NewPasswordFields } from '@/components/auth/NewPasswordFields';
import { FormTextField, PushedHeader, ScrollScreen, Text } from '@/components/ui';
import { useSignIn } from '@/hooks/session/useSignIn';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useFormatters } from '@/i18n/useFormatters';
import type { SignInScreenProps } from '@/navigation/params/signIn';
import { MAX_NAME_LENGTH } from '@domain/contracts/common';

const registerFormSchema = newPasswordFormSchema.safeExtend({ name: nameFieldSchema });

export function RegisterScreen({ navigation, route }: SignInScreenProps<'Register'>) {
  const { phone } = route.params;
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const { registerAccount } = useSignIn();
  const { form, submitForm, isPending, requestError } = useRequestForm({
    schema: registerFormSchema,
    defaultValues: { name: '', newPassword: '', confirmation: '' },
    async sendRequest({ name, newPassword: password }) {
      const challenge = await registerAccount({ phone, name, password });
      navigation.navigate('Code', { purpose: 'register', phone, password, challenge });
    },
  });
  const { discardDialog } = useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <ScrollScreen
      background="card"
      offlineMessage={t('common.offlineSignIn')}
      header={
        <PushedHeader
          title={t('auth.register.title')}
          subtitle={formatPhone(phone)}
          step={{ current: 1, total: 2 }}
        />
      }
      footer={
        <SubmitFooter
          label={t('auth.sendCode')}
          busy={isPending}
          error={requestError}
          onSubmit={submitForm}
        />
      }
    >
      <Text color="textSecondary">{t('auth.register.introduction')}</Text>
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.fields.name')}
        errorValues={{ maximum: MAX_NAME_LENGTH }}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormProvider {...form}>
        <NewPasswordFields label={t('auth.fields.password')} onSubmitEditing={submitForm} />
      </FormProvider>
      {discardDialog}
    </ScrollScreen>
  );
}
