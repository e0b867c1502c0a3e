import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws one row's part of a card, so that adjacent items of a virtualised list form one card. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createStyles(({ colors, radii, borders }) => ({
  row: {
    overflow: 'hidden',
    borderWidth: borders.hairline,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: borders.hairline,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
