import { createNativeDevice } from '@/services/device/native/createNativeDevice';
import type { Device } from '@/services/device/types';
import { devConfig } from '../config';
import { browserDisplay } from '../push/browserDisplay';
import { createPollingPushChannel } from '../push/pollingPushChannel';
import { switches } from '../switches';
import { checkoutBrowser } from './checkoutBrowser';
import { contacts } from './contacts';
import { datePicker } from './datePicker';
import { documents } from './documents';
import { telephony, textShare } from './messaging';
import { secureStore } from './secureStore';

/** The real clipboard, haptics and crash reporter, with stand-ins for what a browser lacks. */
export function createBrowserDevice(): Device {
  return {
    ...createNativeDevice(devConfig.sentryDsn),
    label: 'Web browser',
    rootCheck: { isRooted: () => switches.getValue().isRooted },
    bootClock: { getElapsedMs: () => Date.now() },
    secureStore,
    contacts,
    documents,
    textShare,
    checkoutBrowser,
    datePicker,
    telephony,
    pushChannel: devConfig.hasPushChannel ? createPollingPushChannel(browserDisplay) : undefined,
  };
}
