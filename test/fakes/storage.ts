import type { KeyValueStorage } from '@/device/storage';

/** Android writes a larger value but cannot read it. */
const MAX_READABLE_LENGTH = 2_000_000;

export function createFakeStorage(initialValues: Iterable<[string, string]> = []) {
  const storage = {
    values: new Map(initialValues),
    readKeys: [] as string[],
    writtenKeys: [] as string[],
    /** The number of writes that succeed before every further write rejects. */
    remainingWriteCount: Infinity,
    /** Whether a rejected write takes effect all the same, as a cached write can on iOS. */
    keepsFailedWrites: false,
    isReadFailing: false,

    async getItem(key: string) {
      storage.readKeys.push(key);
      const value = storage.values.get(key) ?? null;
      if (storage.isReadFailing || (value?.length ?? 0) > MAX_READABLE_LENGTH) {
        throw new Error(`Failed to read key "${key}"`);
      }
      return value;
    },
    async setItem(key: string, value: string) {
      const isFailing = consumeWrite();
      if (!isFailing || storage.keepsFailedWrites) storage.values.set(key, value);
      if (isFailing) throw new Error(`Failed to write key "${key}"`);
      storage.writtenKeys.push(key);
    },
    async removeItems(keys: readonly string[]) {
      if (consumeWrite()) throw new Error(`Failed to remove ${keys.length} keys`);
      for (const key of keys) storage.values.delete(key);
    },
    async getAllKeys() {
      return [...storage.values.keys()];
    },
  };

  /** Returns whether the write fails. */
  function consumeWrite(): boolean {
    storage.remainingWriteCount -= 1;
    return storage.remainingWriteCount < 0;
  }

  return storage satisfies KeyValueStorage;
}
