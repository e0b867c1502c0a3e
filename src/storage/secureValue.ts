import type { z } from 'zod';
import type { SecureStore } from '@/services/device/types';

export interface SecureValue<Value> {
  /** Null if missing, malformed or undecryptable, as every value is after some reinstalls. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** One JSON value in the secure store. */
export function createSecureValue<Value>(
  secureStore: SecureStore,
  key: string,
  schema: z.ZodType<Value>
): SecureValue<Value> {
  return {
    async read() {
      try {
        const json = await secureStore.getItem(key);
        return json === null ? null : schema.parse(JSON.parse(json));
      } catch {
        return null;
      }
    },
    write: (value) => secureStore.setItem(key, JSON.stringify(value)),
    remove: () => secureStore.removeItem(key),
  };
}
