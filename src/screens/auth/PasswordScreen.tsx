import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/errors/ApiError';
import { PasswordForm } from '@/components/auth/PasswordForm';
import { Banner, Button, SignInLayout } from '@/components/ui';
import { useSignIn } from '@/hooks/session/useSignIn';
import { useCountdown } from '@/hooks/useCountdown';
import { useFormatters } from '@/i18n/useFormatters';
import type { SignInScreenProps } from '@/navigation/params/signIn';
import { SECOND_MS } from '@domain/duration';

export function PasswordScreen({ navigation, route }: SignInScreenProps<'Password'>) {
  const { phone } = route.params;
  const { t } = useTranslation();
  const { formatCountdown, formatPhone } = useFormatters();
  const { submitPassword } = useSignIn();
  const [lockoutEndTimeMs, setLockoutEndTimeMs] = useState(0);
  const lockoutRemainingMs = useCountdown(lockoutEndTimeMs);

  async function handleSubmit(password: string) {
    try {
      const challenge = await submitPassword(phone, password);
      if (challenge)
        navigation.navigate('Code', { purpose: 'newDevice', phone, password, challenge });
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'locked') throw error;
      setLockoutEndTimeMs(Date.now() + Number(error.details.retryAfterSeconds) * SECOND_MS);
    }
  }

  return (
    <SignInLayout
      title={t('auth.password.title')}
      subtitle={t('auth.password.subtitle', { phone: formatPhone(phone) })}
      onBack={() => navigation.goBack()}
    >
      {lockoutRemainingMs > 0 && (
        <Banner
          tone="red"
          icon="lock-closed-outline"
          title={t('auth.password.lockedTitle')}
          announcement={t('auth.password.lockedTitle')}
          message={t('auth.password.lockedMessage', { time: formatCountdown(lockoutRemainingMs) })}
        />
      )}
      <PasswordForm
        submitLabel={t('auth.password.submit')}
        disabled={lockoutRemainingMs > 0}
        onSubmit={handleSubmit}
      />
      <Button
        variant="text"
        label={t('auth.password.forgot')}
        onPress={() => navigation.navigate('ForgotPassword', { phone })}
      />
    </SignInLayout>
  );
}
