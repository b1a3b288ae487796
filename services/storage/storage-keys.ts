import type { KeyValueStorage } from "@/adapters/types";

/** Every key starts with the format version. A format change raises it and migrates the old keys. */
const FORMAT_PREFIX = "v1/";

export const SESSION_KEY = `${FORMAT_PREFIX}session`;
export const CLOCK_KEY = `${FORMAT_PREFIX}clock`;

/** The prefix of everything that one member stores on this phone. */
export function getMemberPrefix(memberId: string): string {
  return `${FORMAT_PREFIX}members/${memberId}/`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
