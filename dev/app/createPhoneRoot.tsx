import { App } from '@/App';
import { createAppRuntime } from '@/services/appRuntime';
import { createNativeDevice } from '@/services/device/native/createNativeDevice';
import { devConfig } from './config';
import { phoneDisplay } from './push/phoneDisplay';
import { createPollingPushChannel } from './push/pollingPushChannel';

/** The app in a development build on a phone: the real adapters, against the dev server. */
export function createPhoneRoot() {
  const device = {
    ...createNativeDevice(devConfig.sentryDsn),
    pushChannel: createPollingPushChannel(phoneDisplay),
  };
  const runtime = createAppRuntime(device, devConfig.apiUrl);
  return () => <App runtime={runtime} />;
}
