import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import type { ForegroundColor } from '@/theme/foregroundColor';
import { Icon, type IconName } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

const ICON_COLORS = {
  plain: 'textSecondary',
  accent: 'accent',
  tinted: 'green',
  neutral: 'text',
  header: 'onHeader',
} satisfies Record<string, ForegroundColor>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof ICON_COLORS;
  hasDot?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  hasDot,
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.circle, styles[variant]]}>
        <Icon name={icon} color={ICON_COLORS[variant]} />
        {hasDot && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

export function HeaderButton(props: Omit<IconButtonProps, 'variant'>) {
  return <IconButton {...props} variant="header" />;
}

const useStyles = createStyles(({ colors, tones, radii, sizes, opacities }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
  circle: {
    width: sizes.roundButton,
    height: sizes.roundButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  accent: {},
  tinted: { backgroundColor: tones.green.tint },
  neutral: { backgroundColor: tones.neutral.tint },
  header: { backgroundColor: colors.headerButton },
  dot: {
    position: 'absolute',
    top: 6,
    right: 7,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: tones.amber.solid,
  },
}));
