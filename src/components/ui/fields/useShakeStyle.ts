import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useDevice } from '@/hooks/useDevice';

const SHAKE_OFFSETS = [-8, 8, -6, 6, 0];
const STEP_DURATION_MS = 55;

/** Shakes a view and plays the error haptic each time `isInvalid` becomes true. */
export function useShakeStyle(isInvalid: boolean) {
  const { haptics } = useDevice();
  const translateX = useSharedValue(0);

  useEffect(() => {
    if (!isInvalid) return;
    haptics.playFeedback('error');
    const steps = SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: STEP_DURATION_MS }));
    translateX.set(withSequence(...steps));
  }, [isInvalid, haptics, translateX]);

  return useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
}
