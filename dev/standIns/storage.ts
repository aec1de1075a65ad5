import { clear, delMany, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/device/storage';

/** Uses IndexedDB, because ten years of history exceed the quota of `localStorage`. */
export function createBrowserStorage() {
  const storage = {
    isWriteFailing: false,
    /** An operation on a matching key never completes, which holds a loading or progress state. */
    stalledKeyPattern: null as RegExp | null,
    async getItem(key: string) {
      await stallIfMatching(key);
      return (await get<string>(key)) ?? null;
    },
    async setItem(key: string, value: string) {
      await stallIfMatching(key);
      if (storage.isWriteFailing) throw new Error(`Failed to write key "${key}"`);
      await set(key, value);
    },
    removeItems: (removedKeys: readonly string[]) => delMany([...removedKeys]),
    getAllKeys: () => keys<string>(),
    removeAllItems: () => clear(),
  };

  function stallIfMatching(key: string): Promise<void> {
    return storage.stalledKeyPattern?.test(key) ? new Promise(() => {}) : Promise.resolve();
  }

  return storage satisfies KeyValueStorage;
}
