import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui';
import { createStyles } from '@/theme/createStyles';

const BADGE_SIZE = 20;

/** Overlaps the corner of its parent, so that appearing and disappearing moves nothing. */
export function UnsyncedBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="img" aria-label={t('ledger.sync.unsyncedRow')} style={styles.badge}>
      <Icon name="cloud-upload-outline" size={12} color="text" />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, borders }) => ({
  badge: {
    position: 'absolute',
    right: -BADGE_SIZE / 3,
    bottom: -BADGE_SIZE / 3,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: borders.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
