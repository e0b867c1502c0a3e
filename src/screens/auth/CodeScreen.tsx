import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '@/api/errors/ApiError';
import { RequestErrorBanner } from '@/components/app/RequestErrorBanner';
import { ResendControl } from '@/components/auth/ResendControl';
import {
  CodeBoxes,
  EmptyState,
  PushedHeader,
  ScrollScreen,
  Spinner,
  Text,
  useAnnouncement,
  useToast,
} from '@/components/ui';
import { isFinalRejection, useChallenge } from '@/hooks/session/useChallenge';
import { useSignIn } from '@/hooks/session/useSignIn';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/i18n/useFormatters';
import type { SignInScreenProps } from '@/navigation/params/signIn';

const FLOW_STEPS = {
  register: { current: 2, total: 2 },
  reset: { current: 2, total: 3 },
  newDevice: undefined,
};

function isCodeRejection(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'wrong_code' || code === 'expired_code';
}

export function CodeScreen({ navigation, route: { params } }: SignInScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { formatCountdown, formatPhone } = useFormatters();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const { verifyResetCode, verifySignInCode } = useSignIn();
  const { resend, resendsLeft, expiresInMs, resendInMs } = useChallenge(params.challenge);
  const [enteredCode, setEnteredCode] = useState('');

  const verification = useMutation({
    async mutationFn(code: string) {
      const request = { challengeId: params.challenge.challengeId, code };
      if (params.purpose === 'reset')
        navigation.replace('NewPassword', await verifyResetCode(request));
      else await verifySignInCode(request, params.password);
    },
    onError(error) {
      if (isCodeRejection(error)) setEnteredCode('');
    },
  });

  function verifyCode(code: string) {
    if (!verification.isPending) verification.mutate(code);
  }

  function handleCodeResent() {
    verification.reset();
    setEnteredCode('');
    showToast({ message: t('auth.code.resent') });
  }

  const isExpired = expiresInMs === 0;
  const hasEnded = isFinalRejection(verification.error) || (isExpired && resendsLeft === 0);
  useAnnouncement(hasEnded ? t('auth.code.endedTitle') : null);
  const isCodeRejected = isCodeRejection(verification.error);

  return (
    <ScrollScreen
      background="card"
      offlineMessage={t('common.offlineSignIn')}
      header={<PushedHeader title={t('auth.code.title')} step={FLOW_STEPS[params.purpose]} />}
    >
      {hasEnded ? (
        <EmptyState
          icon="time-outline"
          tone="amber"
          title={t('auth.code.endedTitle')}
          hint={t('auth.code.endedHint')}
          action={{ label: t('auth.code.startAgain'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <>
          <Text role="heading" variant="heading">
            {t('auth.code.heading')}
          </Text>
          <Text color="textSecondary">
            {t(params.purpose === 'newDevice' ? 'auth.code.sentToNewDevice' : 'auth.code.sent', {
              phone: formatPhone(params.phone),
            })}
          </Text>
          <CodeBoxes
            label={t('auth.fields.code')}
            value={enteredCode}
            error={
              isCodeRejected && enteredCode === '' ? getErrorMessage(verification.error) : null
            }
            onChangeText={setEnteredCode}
            onComplete={verifyCode}
          />
          {verification.isPending ? (
            <Spinner />
          ) : (
            <Text variant="row" color={isExpired ? 'red' : 'accent'} align="center">
              {isExpired
                ? t('auth.code.expired')
                : t('auth.code.expiresIn', { time: formatCountdown(expiresInMs) })}
            </Text>
          )}
          <RequestErrorBanner
            error={isCodeRejected ? null : verification.error}
            onRetry={() => verifyCode(verification.variables ?? enteredCode)}
          />
          <RequestErrorBanner error={resend.error} />
          <ResendControl
            resendsLeft={resendsLeft}
            resendInMs={resendInMs}
            busy={resend.isPending}
            onResend={() => resend.mutate(undefined, { onSuccess: handleCodeResent })}
          />
        </>
      )}
    </ScrollScreen>
  );
}
