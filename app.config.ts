// Lets this file import TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { banglaCatalogue } from './src/i18n/banglaCatalogue';
import { englishCatalogue } from './src/i18n/englishCatalogue';
import { darkColors, lightColors } from './src/theme/colors';

const APP_ID = 'app.doelkhata';

/** jail-monkey calls `canOpenURL` for these, which returns false for an undeclared scheme. */
const JAILBREAK_URL_SCHEMES = ['activator', 'cydia', 'filza', 'sileo', 'undecimus', 'zbra'];

function getNativeStrings({ common, settings }: typeof englishCatalogue) {
  return {
    ios: {
      CFBundleDisplayName: common.appName,
      NSContactsUsageDescription: settings.contactsPermission,
    },
    android: { app_name: common.appName },
  };
}

const config: ExpoConfig = {
  name: englishCatalogue.common.appName,
  slug: 'doel-khata',
  scheme: 'doelkhata',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: lightColors.primary,
  icon: './assets/images/icon.png',
  locales: { en: getNativeStrings(englishCatalogue), bn: getNativeStrings(banglaCatalogue) },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      LSApplicationQueriesSchemes: JAILBREAK_URL_SCHEMES,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: lightColors.header,
    },
    blockedPermissions: [
      'android.permission.WRITE_CONTACTS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      // Declared by androidx.biometric, which expo-secure-store depends on.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-contacts', { contactsPermission: englishCatalogue.settings.contactsPermission }],
    ['expo-localization', { supportedLocales: ['en', 'bn'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 144,
        backgroundColor: lightColors.header,
        dark: { backgroundColor: darkColors.header },
      },
    ],
    '@react-native-vector-icons/ionicons',
    '@sentry/react-native/expo',
    ['./plugins/withAccentColor', { light: lightColors.accent, dark: darkColors.accent }],
    './plugins/withBackupExclusion',
    './plugins/withCleartextDisabled',
    './plugins/withLocalCodegenPod',
    './plugins/withRecentsScreenshotDisabled',
  ],
};

export default config;
