import AsyncStorage from '@react-native-async-storage/async-storage';

import { createExpoStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createExpoStorage();

beforeEach(() => AsyncStorage.clear());

test('reads a written value', async () => {
  await storage.setItem('a', '1');

  expect(await storage.getItem('a')).toBe('1');
});

test('removes only the given keys', async () => {
  await storage.setItem('a', '1');
  await storage.setItem('b', '2');

  await storage.removeItems(['a']);

  expect(await storage.getAllKeys()).toEqual(['b']);
});

test('rejects a failed write', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(storage.setItem('a', '1')).rejects.toThrow('database or disk is full');
});
