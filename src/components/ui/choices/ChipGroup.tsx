import { View } from 'react-native';
import { FieldLabel } from '../fields/FieldLabel';
import { Chip, ChipRow } from './Chip';
import type { OptionValue, SingleChoiceProps } from './option';

interface ChipGroupProps<Value extends OptionValue> extends SingleChoiceProps<Value> {
  showLabel?: boolean;
  scrollable?: boolean;
  /** The chips fill the row, so that a few options fit on one line of a narrow phone. */
  stretched?: boolean;
}

export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  showLabel,
  scrollable,
  stretched,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {showLabel && <FieldLabel label={label} />}
      <ChipRow scrollable={scrollable}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            stretched={stretched}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
