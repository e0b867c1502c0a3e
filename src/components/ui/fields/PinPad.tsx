import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStyles } from '@/theme/createStyles';
import { PIN_LENGTH } from '@domain/credentials';
import { Spinner } from '../states/Spinner';
import { FieldError } from './FieldError';
import { Keypad } from './Keypad';
import { useShakeStyle } from './useShakeStyle';

interface PinPadProps {
  /** Called with Latin digits. The pad is busy until a returned promise settles, then clears. */
  onComplete: (pin: string) => unknown;
  error?: string | null;
  busy?: boolean;
  /** Shorter keys, for a sheet. */
  compact?: boolean;
}

export function PinPad({ onComplete, error, busy = false, compact }: PinPadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pin, setPin] = useState('');
  const isBusy = busy || pin.length === PIN_LENGTH;
  const isInvalid = Boolean(error) && pin === '' && !isBusy;
  const shakeStyle = useShakeStyle(isInvalid);

  async function appendDigit(digit: string) {
    const nextPin = pin + digit;
    setPin(nextPin);
    if (nextPin.length < PIN_LENGTH) return;
    try {
      await onComplete(nextPin);
    } finally {
      setPin('');
    }
  }

  return (
    <View style={styles.container}>
      <View style={styles.indicator}>
        {isBusy ? (
          <Spinner />
        ) : (
          <Animated.View
            accessible
            role="img"
            aria-label={t('common.fields.pinProgress', { entered: pin.length, total: PIN_LENGTH })}
            style={[styles.dots, shakeStyle]}
          >
            {Array.from({ length: PIN_LENGTH }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.dot,
                  index < pin.length && styles.filledDot,
                  isInvalid && styles.invalidDot,
                ]}
              />
            ))}
          </Animated.View>
        )}
      </View>
      <FieldError message={error} align="center" />
      <Keypad
        compact={compact}
        disabled={isBusy}
        onDigit={appendDigit}
        onDelete={() => setPin(pin.slice(0, -1))}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii, borders }) => ({
  container: { alignSelf: 'stretch', gap: spacing.sm },
  indicator: { alignItems: 'center', justifyContent: 'center', height: spacing.xxl },
  dots: { flexDirection: 'row', gap: spacing.lg },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    borderWidth: borders.emphasis,
    borderColor: colors.inputOutline,
  },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  invalidDot: { borderColor: tones.red.text },
}));
