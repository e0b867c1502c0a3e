import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={12} color={tone} />}
        <Text variant="badge" color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  // The row keeps the pill at its content's width under any parent alignment.
  container: { flexDirection: 'row' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 20,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
}));
