import { NavigationContainer } from '@react-navigation/native';
import { UiProvider } from '@/components/ui';
import { AccountContext } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppSelector } from '@/store/hooks';
import { useNavigationTheme } from '@/theme/useNavigationTheme';
import { SignedInApp } from './SignedInApp';
import { SignInNavigator } from './SignInNavigator';

export function RootNavigator() {
  const account = useAppSelector((state) => state.session.account);
  const navigationTheme = useNavigationTheme();
  const isOnline = useIsOnline();

  return (
    // The key discards all navigation and screen state when the account changes.
    <NavigationContainer
      key={account?.id}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {account ? (
        <AccountContext value={account}>
          <SignedInApp />
        </AccountContext>
      ) : (
        <UiProvider isOffline={!isOnline}>
          <SignInNavigator />
        </UiProvider>
      )}
    </NavigationContainer>
  );
}
