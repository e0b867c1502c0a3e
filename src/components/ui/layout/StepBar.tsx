import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { Text } from '../basics/Text';

export interface StepBarProps {
  /** One-based. */
  current: number;
  total: number;
}

export function StepBar({ current, total }: StepBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.segments}>
        {Array.from({ length: total }, (_, index) => (
          <View key={index} style={[styles.segment, index < current && styles.reachedSegment]} />
        ))}
      </View>
      <Text variant="caption" color="onHeaderSecondary">
        {t('common.step', { current, total })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  container: { gap: spacing.sm },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.headerButton },
  reachedSegment: { backgroundColor: colors.onHeader },
}));
