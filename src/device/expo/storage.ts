import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../storage';

export function createExpoStorage(): KeyValueStorage {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItems: (keys) => AsyncStorage.multiRemove(keys),
    getAllKeys: () => AsyncStorage.getAllKeys(),
  };
}
