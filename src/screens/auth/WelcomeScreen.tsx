import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { RequestErrorBanner } from '@/components/app/RequestErrorBanner';
import { phoneFieldSchema } from '@/components/auth/formSchemas';
import { LanguagePill } from '@/components/auth/LanguagePill';
import { Banner, Button, FormPhoneField, SignInLayout } from '@/components/ui';
import { useSignIn } from '@/hooks/session/useSignIn';
import { useRequestForm } from '@/hooks/useRequestForm';
import type { SignInScreenProps } from '@/navigation/params/signIn';
import { useAppSelector } from '@/store/hooks';

const welcomeFormSchema = z.object({ phone: phoneFieldSchema });

export function WelcomeScreen({ navigation }: SignInScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { checkPhone } = useSignIn();
  const wasRevoked = useAppSelector((state) => state.session.wasRevoked);
  const { form, submitForm, isPending, requestError } = useRequestForm({
    schema: welcomeFormSchema,
    defaultValues: { phone: '' },
    async sendRequest({ phone }) {
      const { known } = await checkPhone(phone);
      navigation.navigate(known ? 'Password' : 'Register', { phone });
    },
  });

  return (
    <SignInLayout
      title={t('auth.welcome.title')}
      subtitle={t('auth.welcome.subtitle')}
      footer={<LanguagePill />}
    >
      {wasRevoked && <Banner tone="blue" message={t('auth.welcome.sessionRevoked')} />}
      <FormPhoneField
        control={form.control}
        name="phone"
        label={t('auth.fields.phone')}
        autoComplete="tel"
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner error={requestError} onRetry={submitForm} />
      <Button label={t('common.continue')} busy={isPending} onPress={submitForm} />
    </SignInLayout>
  );
}
