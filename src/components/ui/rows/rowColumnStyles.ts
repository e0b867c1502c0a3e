import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/metrics';

/** A description beside its values. Values that would leave it less than its basis wrap below it. */
export const rowColumnStyles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  description: { flexGrow: 1, flexBasis: '45%' },
  values: { alignItems: 'flex-end', maxWidth: '100%' },
});
