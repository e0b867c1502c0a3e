import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import type { OptionValue, SingleChoiceProps } from '../choices/option';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value extends OptionValue> extends Omit<
  SingleChoiceProps<Value>,
  'label'
> {
  visible: boolean;
  title: string;
  onClose: () => void;
}

/** A single choice. Choosing an option also closes the sheet. */
export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const styles = useStyles();

  function selectOption(optionValue: Value) {
    sheetProps.onClose();
    onChange(optionValue);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'green' : 'text';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(option.value)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              {option.icon && <Icon name={option.icon} color={color} />}
              <View style={styles.description}>
                <Text variant="section" color={color}>
                  {option.label}
                </Text>
                {option.detail ? (
                  <Text variant="caption" color="textSecondary">
                    {option.detail}
                  </Text>
                ) : null}
              </View>
              {isSelected && <Icon name="checkmark-circle" color="accent" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ tones, spacing, radii }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  selectedOption: { backgroundColor: tones.green.tint },
  description: { flex: 1 },
}));
