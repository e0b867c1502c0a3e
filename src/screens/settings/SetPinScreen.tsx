import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PasswordForm } from '@/components/auth/PasswordForm';
import { PinPad, PushedHeader, ScrollScreen, Text, useToast } from '@/components/ui';
import { useAccountChanges } from '@/hooks/settings/useAccountChanges';
import { useAccount } from '@/hooks/useAccount';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { StackScreenProps } from '@/navigation/types';

const STEP_NAMES = ['password', 'choose', 'confirm'] as const;

type PinStep =
  | { name: 'choose'; password: string; error?: string }
  | { name: 'confirm'; password: string; chosenPin: string; error?: string };

export function SetPinScreen({ navigation }: StackScreenProps<'SetPin'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const { verifyPassword, setPin } = useAccountChanges();
  // Fixed at mount, so that the title does not change while the screen closes.
  const [hadPin] = useState(useAccount().pinSet);
  const [step, setStep] = useState<PinStep | { name: 'password' }>({ name: 'password' });

  async function submitPassword(password: string) {
    await verifyPassword(password);
    setStep({ name: 'choose', password });
  }

  async function submitPin(pinStep: PinStep, pin: string) {
    const { password } = pinStep;
    if (pinStep.name === 'choose') return setStep({ name: 'confirm', password, chosenPin: pin });
    if (pin !== pinStep.chosenPin) {
      return setStep({ name: 'choose', password, error: t('settings.pin.mismatch') });
    }

    try {
      await setPin({ password, pin });
      showToast({ message: t('settings.pin.saved') });
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setStep({ ...pinStep, error: getErrorMessage(error) });
    }
  }

  return (
    <ScrollScreen
      background="card"
      offlineMessage={t('settings.offline')}
      contentStyle={step.name !== 'password' && styles.centered}
      header={
        <PushedHeader
          title={t(hadPin ? 'settings.pin.changeTitle' : 'settings.pin.setTitle')}
          step={{ current: STEP_NAMES.indexOf(step.name) + 1, total: STEP_NAMES.length }}
        />
      }
    >
      <View>
        <Text role="heading" variant="heading" align={step.name === 'password' ? 'left' : 'center'}>
          {t(`settings.pin.${step.name}Heading`)}
        </Text>
        {step.name !== 'password' && (
          <Text color="textSecondary" align="center">
            {t('settings.pin.hint')}
          </Text>
        )}
      </View>
      {step.name === 'password' ? (
        <PasswordForm submitLabel={t('common.continue')} onSubmit={submitPassword} />
      ) : (
        <PinPad error={step.error} onComplete={(pin) => submitPin(step, pin)} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
