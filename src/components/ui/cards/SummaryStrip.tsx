import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import type { ForegroundColor } from '@/theme/foregroundColor';
import { FittedText } from '../basics/FittedText';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

interface SummaryCell {
  label: string;
  value: string;
  color?: ForegroundColor;
  onPress?: () => void;
}

interface SummaryStripProps {
  cells: readonly SummaryCell[];
}

export function SummaryStrip({ cells }: SummaryStripProps) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {cells.map(({ label, value, color, onPress }, index) => {
        const cellProps = {
          'aria-label': `${label}: ${value}`,
          style: [styles.cell, index > 0 && styles.dividedCell],
        };
        const content = (
          <>
            <Text variant="caption" color="textSecondary" align="center">
              {label}
            </Text>
            <FittedText variant="cardTitle" color={color} align="center">
              {value}
            </FittedText>
          </>
        );
        return onPress ? (
          <Touchable key={label} {...cellProps} onPress={onPress}>
            {content}
          </Touchable>
        ) : (
          <View key={label} {...cellProps} accessible role="group">
            {content}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, borders }) => ({
  strip: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.card },
  cell: {
    flex: 1,
    justifyContent: 'space-between',
    paddingVertical: spacing.panelVertical,
    paddingHorizontal: spacing.xs,
  },
  dividedCell: { borderLeftWidth: borders.hairline, borderLeftColor: colors.border },
}));
