import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup, type Option } from '@/components/ui';
import { createStyles } from '@/theme/createStyles';

const NO_FILTER = 'all';

interface FilterChipsProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  /** Undefined selects the "All" chip. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ChipGroup<string>
        scrollable
        label={label}
        options={[{ value: NO_FILTER, label: t('common.all') }, ...options]}
        value={value ?? NO_FILTER}
        onChange={(chosenValue) =>
          onChange(options.find((option) => option.value === chosenValue)?.value)
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { marginTop: -spacing.sm, marginBottom: spacing.xs },
}));
