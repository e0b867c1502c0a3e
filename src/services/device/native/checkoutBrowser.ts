import { openAuthSessionAsync } from 'expo-web-browser';
import { CHECKOUT_RETURN_URL } from '@domain/contracts/payments';
import type { CheckoutBrowser } from '../types';

export const checkoutBrowser: CheckoutBrowser = {
  async openCheckout(checkoutUrl) {
    // Unlike `openBrowserAsync`, this also waits for the user's return on Android.
    // An ephemeral session skips the iOS "wants to use … to sign in" alert.
    await openAuthSessionAsync(checkoutUrl, CHECKOUT_RETURN_URL, { preferEphemeralSession: true });
  },
};
