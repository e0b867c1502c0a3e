import { View } from 'react-native';
import { FittedText, HeaderPanel, Icon, Skeleton, Text } from '@/components/ui';
import { createStyles } from '@/theme/createStyles';

export interface Figure {
  label: string;
  /** Undefined while loading. */
  value: string | undefined;
  onPress: () => void;
}

interface FigureGridProps {
  figures: Figure[];
}

export function FigureGrid({ figures }: FigureGridProps) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, onPress }) => (
        <HeaderPanel
          key={label}
          aria-label={value ? `${label}: ${value}` : label}
          onPress={onPress}
          style={styles.panel}
        >
          <View style={styles.labelRow}>
            <Text variant="caption" color="onHeader" style={styles.label}>
              {label}
            </Text>
            <Icon name="chevron-forward" size={14} color="onHeaderSecondary" />
          </View>
          <View style={styles.value}>
            {value ? (
              <FittedText variant="tabTitle" color="onHeader">
                {value}
              </FittedText>
            ) : (
              <Skeleton onHeader width="60%" height={18} />
            )}
          </View>
        </HeaderPanel>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, typography }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.headerGutter,
    backgroundColor: colors.header,
  },
  panel: { flexGrow: 1, flexBasis: '40%', justifyContent: 'space-between' },
  labelRow: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  value: { justifyContent: 'center', minHeight: typography.tabTitle.lineHeight },
}));
