import { useState } from 'react';
import { App } from '@/App';
import { createNativeDevice } from '@/services/device/native/createNativeDevice';
import type { Device } from '@/services/device/types';
import { devConfig } from './config';
import { phoneDisplay } from './push/phoneDisplay';
import { createPollingPushChannel } from './push/pollingPushChannel';

function createPhoneDevice(): Device {
  return {
    ...createNativeDevice(devConfig.sentryDsn),
    pushChannel: createPollingPushChannel(phoneDisplay),
  };
}

/** The app in a development build on a phone: the real adapters, against the dev server. */
export function PhoneRoot() {
  const [device] = useState(createPhoneDevice);
  return <App device={device} apiUrl={devConfig.apiUrl} />;
}
