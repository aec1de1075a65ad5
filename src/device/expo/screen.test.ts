import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createExpoScreen } from './screen';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let mockWindow;

// Only the native module is replaced, because the package's JavaScript skips repeated calls.
jest.mock('expo-screen-capture', () => {
  globalThis.expo.modules.ExpoScreenCapture = {
    preventScreenCapture: async () => (mockWindow.isSecure = true),
    allowScreenCapture: async () => (mockWindow.isSecure = false),
    enableAppSwitcherProtection: async (intensity) => (mockWindow.blurIntensity = intensity),
    disableAppSwitcherProtection: async () => (mockWindow.blurIntensity = 0),
  };
  return jest.requireActual('expo-screen-capture');
});

function createScreen(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createExpoScreen();
}

beforeEach(() => {
  mockWindow = {};
});

test('blurs the app switcher on iOS without blocking screenshots', async () => {
  await createScreen('ios').setProtection(true);

  expect(mockWindow).toEqual({ blurIntensity: 1 });
});

test('secures the window on Android', async () => {
  await createScreen('android').setProtection(true);

  expect(mockWindow).toEqual({ isSecure: true });
});

test('secures the new window of a recreated Android activity', async () => {
  const screen = createScreen('android');
  await screen.setProtection(true);
  mockWindow = {};

  await screen.setProtection(true);

  expect(mockWindow).toEqual({ isSecure: true });
});

test.each([
  ['ios', { blurIntensity: 0 }],
  ['android', { isSecure: false }],
])('applies the later of two overlapping calls on %s', async (platform, expectedWindow) => {
  const screen = createScreen(platform);

  await Promise.all([screen.setProtection(true), screen.setProtection(false)]);

  expect(mockWindow).toEqual(expectedWindow);
});

test('activates and deactivates keep-awake under one tag', async () => {
  const screen = createScreen('ios');

  await screen.setKeepAwake(true);
  await screen.setKeepAwake(false);

  expect(activateKeepAwakeAsync.mock.calls).toEqual([['focus']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['focus']]);
});
