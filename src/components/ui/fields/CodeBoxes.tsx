import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useFormatters } from '@/i18n/useFormatters';
import { createStyles } from '@/theme/createStyles';
import { CODE_LENGTH } from '@domain/credentials';
import { MAX_COMPACT_FONT_SCALE, Text } from '../basics/Text';
import { getNextCode } from './codeInput';
import { FieldError } from './FieldError';
import { useShakeStyle } from './useShakeStyle';

interface CodeBoxesProps {
  /** Read by screen readers. */
  label: string;
  /** Latin digits. */
  value: string;
  onChangeText: (code: string) => void;
  onComplete?: (code: string) => unknown;
  error?: string | null;
}

/** One transparent input covers the boxes, so paste and SMS autofill work as in any field. */
export function CodeBoxes({ label, value, onChangeText, onComplete, error }: CodeBoxesProps) {
  const { formatDigits } = useFormatters();
  const styles = useStyles();
  const isInvalid = Boolean(error);
  const shakeStyle = useShakeStyle(isInvalid);
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string) {
    const code = getNextCode(value, text);
    if (code === value) return;
    onChangeText(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  }

  return (
    <View style={styles.container}>
      <Animated.View style={shakeStyle}>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index < value.length && styles.filledBox,
                isFocused && index === value.length && styles.activeBox,
                isInvalid && styles.invalidBox,
              ]}
            >
              <Text variant="figure" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {formatDigits(value.charAt(index))}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </Animated.View>
      <FieldError message={error} align="center" />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii, borders }) => ({
  container: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 56,
    borderRadius: radii.input,
    borderWidth: borders.hairline,
    borderColor: colors.inputOutline,
    backgroundColor: colors.page,
  },
  filledBox: { borderColor: colors.accent, backgroundColor: tones.green.tint },
  activeBox: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.card },
  invalidBox: { borderColor: tones.red.text, backgroundColor: tones.red.tint },
  // iOS does not deliver touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
