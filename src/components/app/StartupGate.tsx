import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, useEffect, useState, useSyncExternalStore } from 'react';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { watchConnectivity } from '@/services/connectivity/watchConnectivity';
import { textFontAssets } from '@/theme/fonts';
import { RecoveryScreen } from './RecoveryScreen';

/** Hides the splash screen once the fonts and the saved state are loaded. */
export function StartupGate({ children }: PropsWithChildren) {
  const { storage, savedStateLoaded } = useAppRuntime();
  const [areFontsLoaded, fontError] = useFonts(textFontAssets);
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const hasFailedRead = useSyncExternalStore(storage.subscribe, storage.hasFailedRead);
  // After a font error the app still works, in the system font.
  const canRender = (areFontsLoaded || fontError !== null) && (isStateLoaded || hasFailedRead);

  useEffect(() => watchConnectivity(), []);

  useEffect(() => {
    void savedStateLoaded.then(() => setIsStateLoaded(true));
  }, [savedStateLoaded]);

  useEffect(() => {
    if (canRender) SplashScreen.hide();
  }, [canRender]);

  if (!canRender) return null;
  if (hasFailedRead)
    return <RecoveryScreen cause="unreadableStorage" onRetry={storage.retryReads} />;
  return children;
}
