import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/useTheme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. NaN, as from 0 / 0, is drawn as 0. */
  progress: number;
  tone?: Tone;
}

export function ProgressBar({ label, progress, tone = 'green' }: ProgressBarProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  const percentage = progress > 0 ? Math.min(100, Math.round(progress * 100)) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${percentage}%`, backgroundColor: tones[tone].solid }]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { borderRadius: radii.pill },
}));
