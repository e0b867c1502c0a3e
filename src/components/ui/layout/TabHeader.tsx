import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { Text } from '../basics/Text';

export interface TabHeaderProps {
  title: string;
  /** A small line above the title, such as a greeting. */
  overline?: string;
  subtitle?: string;
  leading?: ReactNode;
  /** `HeaderButton` elements. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function TabHeader({
  title,
  overline,
  subtitle,
  leading,
  actions,
  children,
}: TabHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {leading}
        <View style={styles.titles}>
          {overline ? (
            <Text variant="caption" color="onHeaderSecondary">
              {overline}
            </Text>
          ) : null}
          <Text
            role="heading"
            variant={leading ? 'pushedTitle' : 'tabTitle'}
            color="onHeader"
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onHeaderSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
      {Children.toArray(children).length > 0 && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  header: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.headerGutter,
    backgroundColor: colors.header,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  titles: { flex: 1 },
  // Aligns the visible circle, not its larger touch target, with the gutter.
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: (sizes.roundButton - sizes.touchTarget) / 2,
  },
  content: { gap: spacing.sm, paddingVertical: spacing.sm },
}));
