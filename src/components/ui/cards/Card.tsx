import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { Text } from '../basics/Text';

interface CardProps {
  title?: string;
  /** Shown at the right of the title. */
  trailing?: ReactNode;
  /** Removes the padding and gaps, for content that reaches the card's edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, trailing, flush, style, children }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !flush && styles.padded, style]}>
      {title !== undefined && (
        <View style={[styles.titleRow, flush && styles.flushTitleRow]}>
          <Text role="heading" variant="cardTitle" style={styles.title}>
            {title}
          </Text>
          {trailing}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, borders }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: borders.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flushTitleRow: { padding: spacing.lg, paddingBottom: spacing.xs },
  title: { flex: 1 },
}));
