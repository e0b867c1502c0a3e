import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { MAX_COMPACT_FONT_SCALE, Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import type { OptionValue, SingleChoiceProps } from './option';

/** Coloured for the green header. */
export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                color={isSelected ? 'header' : 'onHeader'}
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  track: { flexDirection: 'row', borderRadius: radii.input, backgroundColor: colors.headerTrack },
  target: { flex: 1, flexDirection: 'row', minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: { flex: 1, justifyContent: 'center', borderRadius: radii.small },
  selectedSegment: { backgroundColor: colors.onHeader },
}));
