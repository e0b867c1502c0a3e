import { useRef } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  TextInput,
  type View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Room below the input for its error message or the button that follows it. */
const CLEARANCE_BELOW_INPUT = 72;

/** Keeps the focused input in view when the keyboard shortens a scroll view. */
export function useScrollToFocusedInput() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    const viewportHeight = nativeEvent.layout.height;
    // The callback does not run when the focused input is outside this content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const requiredOffset = Math.min(top, top + height + CLEARANCE_BELOW_INPUT - viewportHeight);
        if (requiredOffset > scrollOffsetRef.current)
          scrollViewRef.current?.scrollTo({ y: requiredOffset, animated: !isMotionReduced });
      }
    );
  }

  return {
    contentRef,
    scrollViewProps: {
      ref: scrollViewRef,
      onScroll: handleScroll,
      onLayout: handleLayout,
      keyboardShouldPersistTaps: 'handled',
      // Lets a hardware keyboard scroll content that has no focusable element.
      tabIndex: 0,
    } as const,
  };
}
