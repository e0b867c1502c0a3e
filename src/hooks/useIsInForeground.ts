import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);
const isAppFocused = () => focusManager.isFocused();

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, isAppFocused);
}
