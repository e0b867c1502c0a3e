import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';
import { AppSwitcherCover } from '@/components/app/AppSwitcherCover';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { StartupGate } from '@/components/app/StartupGate';
import { RootNavigator } from '@/navigation/RootNavigator';
import { type AppRuntime, AppRuntimeContext } from '@/services/appRuntime';

interface AppProps {
  runtime: AppRuntime;
}

export function App({ runtime }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <AppRuntimeContext value={runtime}>
          <ReduxProvider store={runtime.store}>
            <QueryClientProvider client={runtime.queryClient}>
              <StartupGate>
                <ErrorBoundary onError={runtime.device.crashReporter.reportError}>
                  <RootNavigator />
                </ErrorBoundary>
              </StartupGate>
            </QueryClientProvider>
          </ReduxProvider>
        </AppRuntimeContext>
      </SafeAreaProvider>
      <AppSwitcherCover />
    </GestureHandlerRootView>
  );
}
