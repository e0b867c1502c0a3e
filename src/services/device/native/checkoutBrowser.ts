import { openAuthSessionAsync } from 'expo-web-browser';

import type { CheckoutBrowser } from '../types';

// The browser closes by itself when the server redirects to any URL with the app's scheme.
const RETURN_URL_PREFIX = 'doelkhata://';

export const checkoutBrowser: CheckoutBrowser = {
  async openCheckout(checkoutUrl) {
    // Unlike `openBrowserAsync`, this also waits for the user's return on Android.
    // An ephemeral session skips the iOS "wants to use … to sign in" alert.
    await openAuthSessionAsync(checkoutUrl, RETURN_URL_PREFIX, { preferEphemeralSession: true });
  },
};
