import type { SecureStore } from '@/services/device/types';
import { switches } from '../switches';

/** Separates these entries from AsyncStorage's, which share localStorage in a browser. */
export const SECURE_STORE_KEY_PREFIX = 'dev.secureStore.';

export const secureStore: SecureStore = {
  async getItem(key) {
    if (switches.getValue().isSecureStoreUnreadable) {
      throw new Error(`Could not decrypt the value for key "${key}".`);
    }
    return localStorage.getItem(SECURE_STORE_KEY_PREFIX + key);
  },
  setItem: async (key, value) => localStorage.setItem(SECURE_STORE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_STORE_KEY_PREFIX + key),
};
