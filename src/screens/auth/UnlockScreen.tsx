import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { getErrorCode } from '@/api/errors/ApiError';
import { PasswordForm } from '@/components/auth/PasswordForm';
import { SignOutDialog } from '@/components/settings/SignOutDialog';
import {
  Banner,
  BrandMark,
  Button,
  PinPad,
  ScrollScreen,
  TabHeader,
  Text,
  useAndroidBack,
} from '@/components/ui';
import { useUnlock } from '@/hooks/session/useUnlock';
import { useAccount } from '@/hooks/useAccount';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useAppSelector } from '@/store/hooks';
import { createStyles } from '@/theme/createStyles';
import { sizes } from '@/theme/metrics';

function isPinUnavailable(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'pin_disabled' || code === 'pin_not_set' || code === 'offline_pin_unavailable';
}

export function UnlockScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const { pinSet, pinDisabled } = useAccount();
  const lockReason = useAppSelector((state) => state.session.lockReason) ?? 'inactivity';
  const { mutate, mutateAsync, reset, isPending, error } = useUnlock();
  const canUsePin = pinSet && !pinDisabled;
  const [method, setMethod] = useState<'pin' | 'password'>(canUsePin ? 'pin' : 'password');
  const [dialog, setDialog] = useState<'signOut' | 'forgotPassword' | null>(null);

  // Back must not reach the hidden navigator.
  useAndroidBack(dialog === null, () => BackHandler.exitApp());
  useLayoutEffect(() => {
    if (method === 'pin') Keyboard.dismiss();
  }, [method]);

  function submitPin(pin: string) {
    mutate(
      { pin },
      { onError: (failure) => setMethod(isPinUnavailable(failure) ? 'password' : 'pin') }
    );
  }

  function toggleUnlockMethod() {
    reset();
    setMethod(method === 'pin' ? 'password' : 'pin');
  }

  return (
    <ScrollScreen
      background="card"
      header={
        <TabHeader
          title={t('common.appName')}
          leading={<BrandMark size={sizes.avatar} />}
          actions={
            <Button
              variant="onHeader"
              size="small"
              label={t('settings.signOut.label')}
              onPress={() => setDialog('signOut')}
            />
          }
        />
      }
      contentStyle={method === 'pin' && styles.centered}
    >
      <View style={styles.heading}>
        <Text role="heading" variant="heading" align="center">
          {t(`auth.unlock.title.${method}`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`auth.unlock.reason.${lockReason}`)}
        </Text>
      </View>
      {method === 'pin' ? (
        <PinPad busy={isPending} error={error && getErrorMessage(error)} onComplete={submitPin} />
      ) : (
        <>
          {isPinUnavailable(error) && <Banner tone="amber" message={getErrorMessage(error)} />}
          <PasswordForm
            submitLabel={t('auth.unlock.submit')}
            onSubmit={(password) => mutateAsync({ password })}
          />
        </>
      )}
      {canUsePin && !isPinUnavailable(error) && (
        <Button
          variant="text"
          label={t(method === 'pin' ? 'auth.unlock.usePassword' : 'auth.unlock.usePin')}
          onPress={toggleUnlockMethod}
        />
      )}
      {method === 'password' && (
        <Button
          variant="text"
          label={t('auth.password.forgot')}
          onPress={() => setDialog('forgotPassword')}
        />
      )}
      <SignOutDialog
        visible={dialog !== null}
        message={dialog === 'forgotPassword' ? t('auth.unlock.forgotPassword') : undefined}
        onClose={() => setDialog(null)}
      />
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  centered: { justifyContent: 'center' },
  heading: { gap: spacing.xs, paddingTop: spacing.md },
}));
