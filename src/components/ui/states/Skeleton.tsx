import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  onHeader?: boolean;
}

export function Skeleton({
  width = '100%',
  height = 12,
  radius = radii.small,
  onHeader,
}: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const backgroundColor = onHeader ? colors.headerButton : colors.border;

  // Reanimated skips the animation when the system asks for reduced motion.
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor }, pulseStyle]} />
  );
}
