import { useEffect } from 'react';
import type { DimensionValue, ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

const PULSE_DURATION_MS = 800;

export function PulsingView({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // Reanimated skips the animation when the system asks for reduced motion.
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return <Animated.View style={[style, pulseStyle]}>{children}</Animated.View>;
}

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  onHeader?: boolean;
}

export function Skeleton({ width = '100%', height = 12, onHeader }: SkeletonProps) {
  const { colors } = useTheme();
  const backgroundColor = onHeader ? colors.headerButton : colors.border;
  return <PulsingView style={{ width, height, borderRadius: radii.small, backgroundColor }} />;
}
