import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import type { OptionValue, SingleChoiceProps } from './option';

interface ChoiceGridProps<Value extends OptionValue> extends SingleChoiceProps<Value> {
  columnCount?: number;
}

export function ChoiceGrid<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  columnCount = 2,
}: ChoiceGridProps<Value>) {
  const styles = useStyles();
  // Rounded down so that floating-point error cannot wrap the last column.
  const cellWidth = `${Math.floor(10_000 / columnCount) / 100}%` as const;

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'green' : 'text';
        return (
          <View key={option.value} style={[styles.cell, { width: cellWidth }]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.choice, isSelected && styles.selectedChoice]}
            >
              {option.icon && <Icon name={option.icon} color={color} />}
              <Text variant="label" color={color} align="center" style={styles.label}>
                {option.label}
              </Text>
              {option.detail ? (
                <Text variant="caption" color="textSecondary" align="center">
                  {option.detail}
                </Text>
              ) : null}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii, borders, sizes }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { flexDirection: 'row', padding: spacing.xs },
  choice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    borderWidth: borders.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { alignSelf: 'stretch' },
  selectedChoice: { borderColor: colors.accent, backgroundColor: tones.green.tint },
}));
