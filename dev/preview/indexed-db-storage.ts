import { createStore, delMany, get, getMany, keys, set } from "idb-keyval";

import type { KeyValueStorage } from "@/adapters/types";

/** localStorage holds 5 MB, which is less than a large client list. */
export function openIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, "values");
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
    },
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
    getAllKeys: () => keys<string>(store),
  };
}
