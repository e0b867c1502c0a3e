import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { RowGroup } from '../rows/RowGroup';
import { PulsingView } from './Skeleton';

interface SkeletonRowsProps {
  rowCount?: number;
}

/** The loading state of a card of list rows. */
export function SkeletonRows({ rowCount = 5 }: SkeletonRowsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <PulsingView key={index} style={styles.row}>
            <View style={[styles.block, styles.icon]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </View>
            <View style={[styles.block, styles.value]} />
          </PulsingView>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  block: { height: 12, borderRadius: radii.small, backgroundColor: colors.border },
  icon: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.input },
  title: { width: '70%' },
  subtitle: { width: '45%' },
  value: { width: 56 },
}));
