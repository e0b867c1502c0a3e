import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { radii, sizes } from '@/theme/metrics';
import { RowGroup } from '../rows/RowGroup';
import { Skeleton } from './Skeleton';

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
          <View key={index} style={styles.row}>
            <Skeleton width={sizes.iconTile} height={sizes.iconTile} radius={radii.input} />
            <View style={styles.lines}>
              <Skeleton width="70%" />
              <Skeleton width="45%" />
            </View>
            <Skeleton width={56} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
