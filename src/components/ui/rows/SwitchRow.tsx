import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { createStyles } from '@/theme/createStyles';
import { Text } from '../basics/Text';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {/* The label extends the touch target; screen readers operate the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.description}
      >
        <Text variant="row">{label}</Text>
        {hint ? (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        ) : null}
      </Pressable>
      {/* The native switch ignores `aria-label`. */}
      <Switch accessibilityLabel={label} value={value} onValueChange={onChange} />
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  description: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingRight: spacing.md,
  },
}));
