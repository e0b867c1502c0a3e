import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useDevice } from '@/hooks/useDevice';
import { useTheme } from '@/theme/useTheme';
import type { ResultOutcome } from './resultViewModel';

const DIAMETER = 100;
const GLYPH_SIZE = 56;
const RIPPLE_DURATION_MS = 1400;
const RIPPLE_GROWTH = 0.4;
const SPRING_CONFIG = { duration: 550, dampingRatio: 0.55 };
const INFINITE_REPEAT_COUNT = -1;

/** Each `glyph` is a stroked path on a 24-unit grid: a tick, a clock and a cross. */
const APPEARANCES = {
  success: { tone: 'green', feedback: 'success', glyph: 'M5 12.5l4.8 4.8L19 7.5' },
  pending: {
    tone: 'amber',
    feedback: 'warning',
    glyph: 'M12 3a9 9 0 100 18 9 9 0 000-18zM12 7.5V12l3 2',
  },
  failed: { tone: 'red', feedback: 'error', glyph: 'M6.5 6.5l11 11M17.5 6.5l-11 11' },
} as const;

interface ResultIconProps {
  outcome: ResultOutcome;
}

/** Animates on mount, so key it by `outcome`. Reanimated skips the motion if the user reduces it. */
export function ResultIcon({ outcome }: ResultIconProps) {
  const { haptics } = useDevice();
  const { tone, feedback, glyph } = APPEARANCES[outcome];
  const { solid, onSolid } = useTheme().tones[tone];
  const scale = useSharedValue(0.4);
  const rippleProgress = useSharedValue(0);

  useEffect(() => {
    const repeatCount = outcome === 'pending' ? INFINITE_REPEAT_COUNT : 1;
    scale.set(withSpring(1, SPRING_CONFIG));
    rippleProgress.set(withRepeat(withTiming(1, { duration: RIPPLE_DURATION_MS }), repeatCount));
    haptics.playFeedback(feedback);
  }, [outcome, feedback, haptics, scale, rippleProgress]);

  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: (1 - rippleProgress.get()) / 2,
    transform: [{ scale: scale.get() * (1 + RIPPLE_GROWTH * rippleProgress.get()) }],
  }));

  return (
    <View aria-hidden style={styles.container}>
      <Animated.View style={[styles.circle, { backgroundColor: solid }, rippleStyle]} />
      <Animated.View style={[styles.circle, { backgroundColor: solid }, iconStyle]}>
        <Svg width={GLYPH_SIZE} height={GLYPH_SIZE} viewBox="0 0 24 24">
          <Path
            d={glyph}
            fill="none"
            stroke={onSolid}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: DIAMETER, height: DIAMETER },
  circle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
  },
});
