import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import type { Action } from '../buttons/Button';

interface ChipProps extends Action {
  /** Omit for a chip that acts as a button. */
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  /** Takes a share of the row's free width instead of fixed padding. */
  stretched?: boolean;
}

export function Chip({
  label,
  icon,
  selected,
  role = 'checkbox',
  stretched,
  disabled,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'green' : 'neutral';
  return (
    <Touchable
      {...props}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      disabled={disabled}
      style={[styles.target, stretched && styles.stretchedTarget, disabled && styles.disabled]}
    >
      <View
        style={[styles.pill, stretched && styles.stretchedPill, selected && styles.selectedPill]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  /** One line that scrolls into the page's gutters, instead of wrapping. */
  scrollable?: boolean;
  /** Lets a hardware keyboard scroll the row while all its children are disabled. */
  focusable?: boolean;
  children: ReactNode;
}

export function ChipRow({ scrollable, focusable, children }: ChipRowProps) {
  const styles = useStyles();
  if (!scrollable) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      tabIndex={focusable ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii, borders, sizes, opacities }) => ({
  target: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 280,
  },
  stretchedTarget: { flexGrow: 1, maxWidth: '100%' },
  disabled: { opacity: opacities.disabled },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.panelHorizontal,
    borderRadius: radii.pill,
    borderWidth: borders.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  stretchedPill: { paddingHorizontal: spacing.sm },
  selectedPill: { borderColor: colors.accent, backgroundColor: tones.green.tint },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.pageGutter },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.pageGutter },
}));
