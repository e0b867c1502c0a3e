import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitFooter } from '@/components/app/SubmitFooter';
import { newPasswordFormSchema, pinFieldSchema } from '@/components/auth/formSchemas';
import { NewPasswordFields } from '@/components/auth/NewPasswordFields';
import { SupportRows } from '@/components/settings/SupportRows';
import { getErrorCode } from '@/api/errors/ApiError';
import { Banner, FormPasswordField, PushedHeader, ScrollScreen } from '@/components/ui';
import { useSignIn } from '@/hooks/session/useSignIn';
import { useRequestForm } from '@/hooks/useRequestForm';
import type { SignInScreenProps } from '@/navigation/params/signIn';

export function NewPasswordScreen({ route }: SignInScreenProps<'NewPassword'>) {
  const { resetToken, pinRequired } = route.params;
  const { t } = useTranslation();
  const { completePasswordReset } = useSignIn();
  const { form, submitForm, isPending, requestError } = useRequestForm({
    schema: newPasswordFormSchema.safeExtend({ pin: pinRequired ? pinFieldSchema : z.string() }),
    defaultValues: { newPassword: '', confirmation: '', pin: '' },
    errorFields: { wrong_pin: 'pin' },
    sendRequest: ({ newPassword, pin }) =>
      completePasswordReset({ resetToken, newPassword, pin: pinRequired ? pin : undefined }),
  });
  const header = (
    <PushedHeader title={t('auth.reset.newPasswordTitle')} step={{ current: 3, total: 3 }} />
  );

  if (getErrorCode(requestError) === 'pin_disabled') {
    return (
      <ScrollScreen header={header} offlineMessage={null}>
        <Banner tone="red" message={t('auth.reset.pinDisabled')} />
        <SupportRows />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      background="card"
      offlineMessage={t('common.offlineSignIn')}
      header={header}
      footer={
        <SubmitFooter
          label={t('auth.reset.submit')}
          busy={isPending}
          error={requestError}
          onSubmit={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        <NewPasswordFields
          label={t('auth.fields.newPassword')}
          autoFocus
          onSubmitEditing={pinRequired ? () => form.setFocus('pin') : submitForm}
        />
      </FormProvider>
      {pinRequired ? (
        <FormPasswordField
          control={form.control}
          name="pin"
          label={t('auth.fields.pin')}
          hint={t('auth.reset.pinHint')}
          autoComplete="off"
          inputMode="numeric"
          onSubmitEditing={submitForm}
        />
      ) : (
        <Banner tone="blue" message={t('auth.reset.paymentHold')} />
      )}
    </ScrollScreen>
  );
}
