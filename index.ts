import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { requireHttpsUrl } from '@/config/apiUrl';
import { createNativeDevice } from '@/services/device/native/createNativeDevice';

// To show system notifications, add a `pushChannel` to this device.
const device = createNativeDevice(process.env.EXPO_PUBLIC_SENTRY_DSN);
const apiUrl = requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { device, apiUrl }));
