import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';
import { AppSwitcherCover } from '@/components/app/AppSwitcherCover';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { StartupGate } from '@/components/app/StartupGate';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AppRuntimeContext, createAppRuntime } from '@/services/appRuntime';
import { DeviceContext } from '@/services/device/DeviceContext';
import type { Device } from '@/services/device/types';

interface AppProps {
  device: Device;
  apiUrl: string;
}

export function App({ device, apiUrl }: AppProps) {
  const [runtime] = useState(() => createAppRuntime(device, apiUrl));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <DeviceContext value={device}>
          <AppRuntimeContext value={runtime}>
            <ReduxProvider store={runtime.store}>
              <QueryClientProvider client={runtime.queryClient}>
                <StartupGate>
                  <ErrorBoundary onError={device.crashReporter.reportError}>
                    <RootNavigator />
                  </ErrorBoundary>
                </StartupGate>
              </QueryClientProvider>
            </ReduxProvider>
          </AppRuntimeContext>
        </DeviceContext>
      </SafeAreaProvider>
      <AppSwitcherCover />
    </GestureHandlerRootView>
  );
}
