import { useState } from 'react';
import { View } from 'react-native';

const returnTarget = (target: unknown) => target;

function createSharedValue(value: unknown) {
  return { get: () => value, set: (nextValue: unknown) => (value = nextValue) };
}

export const useSharedValue = (value: unknown) => useState(() => createSharedValue(value))[0];
export const useAnimatedStyle = (getStyle: () => object) => getStyle();
export const useReducedMotion = () => false;
export const withRepeat = returnTarget;
export const withSequence = returnTarget;
export const withSpring = returnTarget;
export const withTiming = returnTarget;
export const FadeInDown = { duration: () => undefined };

export default { View };
