import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isServerReachable } from '@/api/health';
import { createReachabilityMonitor } from './reachabilityMonitor';

/** react-query's `onlineManager` holds the result, so queries refetch when the server is back. */
export const reachabilityMonitor = createReachabilityMonitor({
  probeServer: isServerReachable,
  onChange: (isReachable) => onlineManager.setOnline(isReachable),
});

/** Probes the server on each network change and return to the foreground. Returns its cleanup. */
export function watchConnectivity(): () => void {
  // NetInfo's own probe would contact a Google address. The monitor probes our server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Replaces react-query's default listener, so that only the monitor sets the online state.
  onlineManager.setEventListener(() => undefined);
  // A recreated Android activity can become active before this subscribes again.
  focusManager.setFocused(AppState.currentState !== 'background');

  const unsubscribeFromNetwork = NetInfo.addEventListener(reachabilityMonitor.reportNetworkChange);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') reachabilityMonitor.reportNetworkChange();
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    reachabilityMonitor.stop();
  };
}
