import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '@/hooks/useDevice';
import { useFormatters } from '@/i18n/useFormatters';
import { createStyles } from '@/theme/createStyles';
import { Icon } from '../basics/Icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

const DIGIT_ROWS = ['123', '456', '789'];

interface KeypadProps {
  onDigit: (digit: string) => unknown;
  onDelete: () => void;
  disabled: boolean;
  compact?: boolean;
}

export function Keypad({ onDigit, onDelete, disabled, compact }: KeypadProps) {
  const { t } = useTranslation();
  const { formatDigits } = useFormatters();
  const { haptics } = useDevice();
  const styles = useStyles();
  const rowStyle = [styles.row, compact && styles.compactRow];

  function pressDigit(digit: string) {
    haptics.playFeedback('selection');
    onDigit(digit);
  }

  function renderDigitKey(digit: string) {
    return (
      <Touchable
        key={digit}
        disabled={disabled}
        onPress={() => pressDigit(digit)}
        style={[styles.key, styles.digitKey]}
      >
        <Text variant="figure" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatDigits(digit)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, disabled && styles.disabled]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={rowStyle}>
          {Array.from(digits, renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        <View style={styles.key} />
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('common.fields.deleteDigit')}
          disabled={disabled}
          onPress={onDelete}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={26} color="text" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, borders, opacities }) => ({
  keypad: { gap: spacing.sm },
  disabled: { opacity: opacities.disabled },
  row: { flexDirection: 'row', gap: spacing.sm, height: 72 },
  compactRow: { height: 52 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: borders.hairline,
    borderColor: 'transparent',
  },
  digitKey: { borderColor: colors.border, backgroundColor: colors.page },
}));
