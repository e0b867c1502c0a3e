import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { ProfileScreen } from '@/screens/settings/ProfileScreen';
import { SetPinScreen } from '@/screens/settings/SetPinScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ShopDetailsScreen } from '@/screens/settings/ShopDetailsScreen';
import { TrustedDevicesScreen } from '@/screens/settings/TrustedDevicesScreen';
import { Stack, Tab } from '../navigators';
import type { FeatureGroup } from '../types';

export const settingsGroup: FeatureGroup = {
  tabs: { Settings: <Tab.Screen name="Settings" component={SettingsScreen} /> },
  screens: (
    <>
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="ShopDetails" component={ShopDetailsScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="SetPin" component={SetPinScreen} />
      <Stack.Screen name="TrustedDevices" component={TrustedDevicesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </>
  ),
};
