import {
  impactAsync,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import { createExpoHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockResolvedValue(),
  notificationAsync: jest.fn().mockResolvedValue(),
  performAndroidHapticsAsync: jest.fn().mockResolvedValue(),
  selectionAsync: jest.fn().mockResolvedValue(),
}));

function playPattern(platform, pattern) {
  jest.replaceProperty(Platform, 'OS', platform);
  createExpoHaptics().play(pattern);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['tick', selectionAsync, []],
  ['impact', impactAsync, ['medium']],
  ['success', notificationAsync, ['success']],
  ['warning', notificationAsync, ['warning']],
])('plays %s with a feedback generator on iOS', (pattern, expectedFunction, expectedArguments) => {
  playPattern('ios', pattern);

  expect(expectedFunction.mock.calls).toEqual([expectedArguments]);
});

test.each([
  ['tick', 'clock-tick'],
  ['impact', 'long-press'],
  ['success', 'confirm'],
  ['warning', 'reject'],
])('plays %s as %s on Android', (pattern, expectedType) => {
  playPattern('android', pattern);

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith(expectedType);
});

test('handles the rejection of an unsupported pattern', () => {
  const playback = Promise.reject(new Error('Haptics are not supported'));
  jest.spyOn(playback, 'catch');
  performAndroidHapticsAsync.mockReturnValueOnce(playback);

  playPattern('android', 'success');

  expect(playback.catch).toHaveBeenCalledTimes(1);
});
