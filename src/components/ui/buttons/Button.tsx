import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { type ForegroundColor, resolveForegroundColor } from '@/theme/foregroundColor';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { useGuardedPress } from './useGuardedPress';

const LABEL_COLORS = {
  main: 'onPrimary',
  outline: 'accent',
  neutral: 'text',
  destructive: 'red',
  amber: 'amber',
  text: 'accent',
  onHeader: 'header',
} satisfies Record<string, ForegroundColor>;

export interface Action {
  label: string;
  /** May return a promise, for which a button shows its spinner. */
  onPress: () => unknown;
  icon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
}

interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  busy?: boolean;
  /** Ignores the second tap of a double tap on whatever this button replaces. */
  lockedOnMount?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'main',
  size = 'regular',
  busy = false,
  lockedOnMount,
  disabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const { handlePress, isLocked, isPending } = useGuardedPress(onPress, lockedOnMount);
  const isBusy = busy || isPending;
  const isSmall = size === 'small';
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={disabled || busy || isLocked}
      onPress={handlePress}
      style={[styles.target, disabled && styles.disabled, style]}
    >
      <View style={[styles.surface, styles[size], styles[variant]]}>
        {isBusy && <ActivityIndicator aria-hidden color={resolveForegroundColor(theme, color)} />}
        {!isBusy && icon && <Icon name={icon} size={isSmall ? 16 : 20} color={color} />}
        <Text
          variant={isSmall ? 'label' : 'button'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii, borders, sizes, opacities }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: opacities.disabled },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
  regular: { minHeight: sizes.touchTarget, gap: spacing.sm, borderRadius: radii.button },
  small: { minHeight: sizes.chip, gap: spacing.xs, borderRadius: radii.input },
  main: { backgroundColor: colors.primary },
  outline: { borderWidth: borders.emphasis, borderColor: colors.accent },
  neutral: {
    backgroundColor: colors.card,
    borderWidth: borders.hairline,
    borderColor: colors.border,
  },
  destructive: { borderWidth: borders.emphasis, borderColor: tones.red.text },
  amber: {
    backgroundColor: tones.amber.tint,
    borderWidth: borders.emphasis,
    borderColor: tones.amber.solid,
  },
  text: { paddingHorizontal: spacing.sm },
  onHeader: { backgroundColor: colors.onHeader },
}));
