import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

// A different id lets the development and release builds be installed on one phone.
const APP_ID = 'app.doelkhata.dev';

const config: ExpoConfig = {
  name: 'Doel Khata',
  slug: 'doel-khata-dev',
  scheme: 'doelkhata',
  version,
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../assets/images/icon.png',
  web: { favicon: '../assets/images/favicon.png' },
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID, permissions: ['android.permission.POST_NOTIFICATIONS'] },
  plugins: [
    'expo-contacts',
    '@react-native-vector-icons/ionicons',
    '../plugins/withLocalCodegenPod',
    './plugins/withLocalNotifications',
  ],
};

export default config;
