import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener);
const getOnlineState = () => onlineManager.isOnline();

/** False while our server cannot be reached, whatever the phone says about its network. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, getOnlineState);
}
