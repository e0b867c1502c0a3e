import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { Text } from '../basics/Text';

interface ListHeadingProps {
  title: string;
  trailing?: string;
}

/** The day or month above a group of rows. */
export function ListHeading({ title, trailing }: ListHeadingProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {trailing ? (
        <Text variant="caption" color="textSecondary">
          {trailing}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
}));
