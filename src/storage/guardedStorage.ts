import { createEmitter } from '@/utils/createEmitter';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface GuardedStorage extends KeyValueStorage {
  /** True while a failed read waits for `retryReads`. */
  hasFailedRead(): boolean;
  retryReads(): void;
  /** Calls `listener` when `hasFailedRead` changes. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Settles as the latest write of this persist key did. redux-persist hides that result. */
  confirmWrite(key: string): Promise<void>;
}

function isValidJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/**
 * redux-persist treats a failed read as empty storage and then overwrites the saved value. Here a
 * failed read stays pending until a retry succeeds, and a key is not written before it is read.
 */
export function createGuardedStorage(backend: KeyValueStorage): GuardedStorage {
  const loadedKeys = new Set<string>();
  const latestWrites = new Map<string, Promise<void>>();
  const { emit: notifyListeners, subscribe } = createEmitter();
  const retryCallbacks: (() => void)[] = [];

  async function getItem(key: string): Promise<string | null> {
    try {
      const value = await backend.getItem(key);
      loadedKeys.add(key);
      // No retry can repair a corrupt value, so it loads as empty.
      return value !== null && isValidJson(value) ? value : null;
    } catch {
      await new Promise<void>((resolve) => {
        retryCallbacks.push(resolve);
        notifyListeners();
      });
      return getItem(key);
    }
  }

  async function writeValue(key: string, value: string): Promise<void> {
    if (!loadedKeys.has(key)) throw new Error(`Storage key ${key} was written before it was read`);
    await backend.setItem(key, value);
  }

  return {
    getItem,
    setItem(key, value) {
      const write = writeValue(key, value);
      latestWrites.set(key, write);
      return write;
    },
    removeItem: (key) => backend.removeItem(key),
    hasFailedRead: () => retryCallbacks.length > 0,
    retryReads() {
      retryCallbacks.splice(0).forEach((retryRead) => retryRead());
      notifyListeners();
    },
    subscribe,
    confirmWrite: async (key) => latestWrites.get(key),
  };
}

/** `timeout: 0` disables the timer after which redux-persist treats a slow read as empty. */
export function createPersistConfig(key: string, storage: GuardedStorage) {
  return { key, keyPrefix: '', storage, timeout: 0, version: 1 };
}
