import { manufacturer, modelName } from 'expo-device';
import { Platform } from 'react-native';
import type { Device } from '../types';
import { bootClock } from './bootClock';
import { checkoutBrowser } from './checkoutBrowser';
import { clipboard } from './clipboard';
import { contacts } from './contacts';
import { createCrashReporter } from './crashReporter';
import { datePicker } from './datePicker';
import { documents } from './documents';
import { haptics } from './haptics';
import { rootCheck } from './rootCheck';
import { secureStore } from './secureStore';
import { telephony } from './telephony';
import { textShare } from './textShare';

export function createNativeDevice(sentryDsn: string | undefined): Device {
  return {
    label: [manufacturer, modelName].filter(Boolean).join(' ') || Platform.OS,
    secureStore,
    contacts,
    rootCheck,
    bootClock,
    documents,
    textShare,
    checkoutBrowser,
    datePicker,
    telephony,
    clipboard,
    haptics,
    crashReporter: createCrashReporter(sentryDsn),
  };
}
