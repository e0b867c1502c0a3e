import { useState } from 'react';
import { View } from 'react-native';

const skipAnimation = (target: unknown) => target;

function createSharedValue(value: unknown) {
  return { get: () => value, set: (nextValue: unknown) => (value = nextValue) };
}

export const useSharedValue = (value: unknown) => useState(() => createSharedValue(value))[0];
export const useAnimatedStyle = (getStyle: () => object) => getStyle();
export const useReducedMotion = () => false;
export const withRepeat = skipAnimation;
export const withSequence = skipAnimation;
export const withSpring = skipAnimation;
export const withTiming = skipAnimation;
export const FadeInDown = { duration: () => undefined };

export default { View };
