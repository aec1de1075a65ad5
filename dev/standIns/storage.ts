import { clear, delMany, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/device/storage';

/** Uses IndexedDB, because ten years of history exceed the quota of `localStorage`. */
export function createBrowserStorage() {
  const storage = {
    isWriteFailing: false,
    getItem: async (key: string) => (await get<string>(key)) ?? null,
    async setItem(key: string, value: string) {
      if (storage.isWriteFailing) throw new Error(`Failed to write key "${key}"`);
      await set(key, value);
    },
    removeItems: (removedKeys: readonly string[]) => delMany([...removedKeys]),
    getAllKeys: () => keys<string>(),
    removeAllItems: () => clear(),
  };
  return storage satisfies KeyValueStorage;
}
