import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

interface SectionHeadingProps {
  title: string;
  onAction?: () => void;
}

export function SectionHeading({ title, onAction }: SectionHeadingProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('common.seeAll');

  return (
    <View style={styles.row}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {onAction && (
        <Touchable aria-label={`${label}: ${title}`} onPress={onAction} style={styles.action}>
          <Text variant="label" color="accent">
            {label}
          </Text>
          <Icon name="chevron-forward" size={16} color="accent" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  // The negative margins let the touch target overlap the page's gaps.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  title: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
  },
}));
