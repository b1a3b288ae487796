import type { KeyValueStorage, SecureStorage } from "@/adapters/types";

import { createMemoryStorage } from "./memory-storage";

/** Android writes a longer value, but its cursor window cannot read the value back. */
const MAX_READABLE_VALUE_LENGTH = 2 * 1024 * 1024;

interface StorageFaults {
  /** Makes every read reject with `error` until it is set to null. */
  setReadError(error: Error | null): void;
  /** Makes every write reject with `error` until it is set to null. */
  setWriteError(error: Error | null): void;
}

export type FakeStorage = KeyValueStorage & StorageFaults;
export type FakeSecureStorage = SecureStorage & StorageFaults;

function assertReadable(key: string, value: string | null): void {
  if (value !== null && value.length > MAX_READABLE_VALUE_LENGTH) {
    throw new Error(`Row too big to fit into CursorWindow: key=${key}, length=${value.length}`);
  }
}

export function createFakeStorage(backend: KeyValueStorage = createMemoryStorage()): FakeStorage {
  let readError: Error | null = null;
  let writeError: Error | null = null;
  return {
    async getItem(key) {
      if (readError) throw readError;
      const value = await backend.getItem(key);
      assertReadable(key, value);
      return value;
    },
    async multiGet(keys) {
      if (readError) throw readError;
      const entries = await backend.multiGet(keys);
      entries.forEach(([key, value]) => assertReadable(key, value));
      return entries;
    },
    async getAllKeys() {
      if (readError) throw readError;
      return backend.getAllKeys();
    },
    async setItem(key, value) {
      if (writeError) throw writeError;
      await backend.setItem(key, value);
    },
    async multiRemove(keys) {
      if (writeError) throw writeError;
      await backend.multiRemove(keys);
    },
    setReadError: (error) => void (readError = error),
    setWriteError: (error) => void (writeError = error),
  };
}

/** expo-secure-store rejects every other key. */
function validateSecureKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

export function createFakeSecureStorage(backend?: KeyValueStorage): FakeSecureStorage {
  const storage = createFakeStorage(backend);
  return {
    getItem: async (key) => storage.getItem(validateSecureKey(key)),
    setItem: async (key, value) => storage.setItem(validateSecureKey(key), value),
    removeItem: async (key) => storage.multiRemove([validateSecureKey(key)]),
    setReadError: storage.setReadError,
    setWriteError: storage.setWriteError,
  };
}
