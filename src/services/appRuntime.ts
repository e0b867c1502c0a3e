import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createContext } from 'react';
import { configureApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import { detectLanguage } from '@/i18n/detectLanguage';
import { i18n, resolveLanguage } from '@/i18n/i18n';
import { readClocks } from '@/security/lockTimeout';
import { createOfflineCredentials } from '@/security/offlineCredentials';
import { expoSqliteDriver } from '@/storage/ledger/expoSqliteDriver';
import { createReplicaFiles } from '@/storage/ledger/replicaFiles';
import { activityRecorded } from '@/store/sessionSlice';
import { createAppStore, waitForRehydration } from '@/store/store';
import { reachabilityMonitor } from './connectivity/watchConnectivity';
import type { Device } from './device/types';
import { createSessionManager } from './session/sessionManager';
import { createSignOutCleanup } from './session/signOutCleanup';

/**
 * Builds the objects that last as long as the process, and starts loading the saved state. Call it
 * once, outside React: Android remounts the root component when it recreates the activity.
 */
export function createAppRuntime(device: Device, apiUrl: string) {
  // Must precede the first render. `StartupGate` hides the splash screen.
  void preventAutoHideAsync();

  const persistedStore = createAppStore(AsyncStorage);
  const { store } = persistedStore;
  const queryClient = createQueryClient(device.crashReporter.reportError);
  const offlineCredentials = createOfflineCredentials(device.secureStore, randomUUID);
  const signOutCleanup = createSignOutCleanup({
    device,
    store,
    replicaFiles: createReplicaFiles(expoSqliteDriver),
  });
  const sessionManager = createSessionManager({
    device,
    store,
    queryClient,
    offlineCredentials,
    signOutCleanup,
  });

  configureApiClient({
    apiUrl,
    getToken: sessionManager.getToken,
    getLanguage: () => resolveLanguage(i18n.language),
    onServerReached: reachabilityMonitor.reportServerReached,
    onTransientError: reachabilityMonitor.reportRequestFailure,
    onUnauthorized: (error) => void sessionManager.handleUnauthorized(error),
  });

  async function loadSavedState(): Promise<void> {
    // The phone's language applies until the saved choice is read, and on the retry screen.
    await i18n.changeLanguage(detectLanguage());
    await waitForRehydration(persistedStore);
    await i18n.changeLanguage(store.getState().settings.language ?? detectLanguage());
    await sessionManager.restoreSession();
    // Decides the lock before the first screen renders.
    store.dispatch(activityRecorded(readClocks(device.bootClock)));
    onlineManager.subscribe((isOnline) => {
      if (isOnline) void signOutCleanup.runPendingTasks();
    });
  }

  return {
    ...persistedStore,
    device,
    queryClient,
    offlineCredentials,
    sessionManager,
    savedStateLoaded: loadSavedState(),
  };
}

export type AppRuntime = ReturnType<typeof createAppRuntime>;

export const AppRuntimeContext = createContext<AppRuntime | null>(null);
