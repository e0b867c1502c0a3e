import type { KeyValueStorage } from '@/storage/guardedStorage';

const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/** AsyncStorage over `values`. As on Android, a value of over 2 MB can be written but not read. */
export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    async getItem(key) {
      const value = values.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
