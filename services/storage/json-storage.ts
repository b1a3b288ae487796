import type { Adapters } from "@/adapters/types";
import { StorageError } from "@/services/api/errors";

export type StorageAdapters = Pick<Adapters, "storage" | "crashReporter">;

/** Ends the key under which a value that is not valid JSON is kept. */
const CORRUPT_KEY_SUFFIX = ".corrupt";

export function isCorruptKey(key: string): boolean {
  return key.endsWith(CORRUPT_KEY_SUFFIX);
}

export async function writeText(
  { storage }: StorageAdapters,
  key: string,
  text: string,
): Promise<void> {
  try {
    await storage.setItem(key, text);
  } catch (cause) {
    throw new StorageError(`Cannot write ${text.length} characters to storage`, { cause });
  }
}

export async function removeKeys({ storage }: StorageAdapters, keys: string[]): Promise<void> {
  try {
    await storage.multiRemove(keys);
  } catch (cause) {
    throw new StorageError(`Cannot remove ${keys.length} keys from storage`, { cause });
  }
}

export function writeJson(adapters: StorageAdapters, key: string, value: unknown): Promise<void> {
  return writeText(adapters, key, JSON.stringify(value));
}

/** Parses the value stored at `key`. Invalid JSON moves to a `.corrupt` key and reads as null. */
export async function parseStoredJson<T>(
  adapters: StorageAdapters,
  key: string,
  text: string,
): Promise<T | null> {
  try {
    return JSON.parse(text) as T;
  } catch {
    // The SyntaxError is not reported, because its message quotes the stored text.
    adapters.crashReporter.reportError(new Error("Stored value is not valid JSON"));
    await writeText(adapters, `${key}.${Date.now()}${CORRUPT_KEY_SUFFIX}`, text);
    await removeKeys(adapters, [key]);
    return null;
  }
}

/** Resolves with null when `key` is absent, and rejects when storage cannot be read. */
export async function readJson<T>(adapters: StorageAdapters, key: string): Promise<T | null> {
  const text = await adapters.storage.getItem(key);
  return text === null ? null : parseStoredJson<T>(adapters, key, text);
}
