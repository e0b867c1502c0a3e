import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ApiError } from '@/api/errors/ApiError';
import { RequestErrorBanner } from '@/components/app/RequestErrorBanner';
import { PasswordForm } from '@/components/auth/PasswordForm';
import { Banner, Button, PinPad, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { createStyles } from '@/theme/createStyles';
import type { Credential } from '@domain/contracts/credentials';

interface CredentialEntryProps {
  submitLabel: string;
  isSending: boolean;
  /** Set if a retry was rejected while this component was not mounted. */
  initialRejection: ApiError | null;
  /** Resolves with the server's rejection of the credential, or null for any other outcome. */
  onSubmit: (credential: Credential) => Promise<ApiError | null>;
}

export function CredentialEntry({
  submitLabel,
  isSending,
  initialRejection,
  onSubmit,
}: CredentialEntryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { pinSet, pinDisabled } = useAccount();
  const [prefersPassword, setPrefersPassword] = useState(false);
  const [rejection, setRejection] = useState(initialRejection);
  // The rejection arrives before the refetched account does.
  const isPinDisabled = pinDisabled || rejection?.code === 'pin_disabled';
  const isPinUsable = pinSet && !isPinDisabled;

  async function submitPin(pin: string) {
    setRejection(null);
    setRejection(await onSubmit({ pin }));
  }

  async function submitPassword(password: string) {
    setRejection(null);
    const passwordRejection = await onSubmit({ password });
    // The form shows a rejection under its field.
    if (passwordRejection) throw passwordRejection;
  }

  function switchCredentialType() {
    setRejection(null);
    setPrefersPassword(!prefersPassword);
  }

  if (isPinUsable && !prefersPassword) {
    return (
      <View>
        <View style={styles.prompt}>
          <Text variant="row" style={styles.promptText}>
            {t('payments.confirm.enterPin')}
          </Text>
          <Button
            variant="text"
            size="small"
            label={t('payments.confirm.usePassword')}
            disabled={isSending}
            onPress={switchCredentialType}
            style={styles.promptButton}
          />
        </View>
        <PinPad
          compact
          busy={isSending}
          error={rejection && getErrorMessage(rejection)}
          onComplete={submitPin}
        />
      </View>
    );
  }

  return (
    <>
      {isPinDisabled && <Banner tone="amber" message={t('errors.codes.pin_disabled')} />}
      {!isPinDisabled && <RequestErrorBanner error={rejection} />}
      <PasswordForm submitLabel={submitLabel} onSubmit={submitPassword} />
      {isPinUsable && (
        <Button
          variant="text"
          size="small"
          label={t('payments.confirm.usePin')}
          disabled={isSending}
          onPress={switchCredentialType}
        />
      )}
      {!pinSet && (
        <Button
          variant="text"
          size="small"
          icon="keypad-outline"
          label={t('payments.confirm.setPin')}
          disabled={isSending}
          onPress={() => navigation.navigate('SetPin')}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, borders }) => ({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    // Stays above the pad, which overlaps the button's touch target.
    zIndex: 1,
    marginBottom: -spacing.md,
    borderTopWidth: borders.hairline,
    borderTopColor: colors.border,
  },
  promptText: { flex: 1 },
  promptButton: { marginRight: -spacing.sm },
}));
