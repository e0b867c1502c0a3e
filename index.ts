import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { requireHttpsUrl } from '@/config/apiUrl';
import { createAppRuntime } from '@/services/appRuntime';
import { createNativeDevice } from '@/services/device/native/createNativeDevice';

// To show system notifications, add a `pushChannel` to this device.
const device = createNativeDevice(process.env.EXPO_PUBLIC_SENTRY_DSN);
const runtime = createAppRuntime(device, requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { runtime }));
