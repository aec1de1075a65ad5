import { reloadAppAsync } from 'expo';
import { clearInitialURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { createExpoApplication } from './application';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-linking', () => ({ clearInitialURL: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('keeps the splash screen visible after creation', () => {
  createExpoApplication();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('hides the splash screen on request', () => {
  createExpoApplication().hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('reads the version from the app config', () => {
  expect(createExpoApplication().version).toBe('1.2.3');
});

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports the app state %s as %s', (state, expectedStatus) => {
  const listener = jest.fn();
  createExpoApplication().subscribeToStatus(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(expectedStatus);
});

test('removes the native listener on unsubscribe', () => {
  const unsubscribe = createExpoApplication().subscribeToStatus(jest.fn());

  unsubscribe();

  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
});

test('reloads the JavaScript runtime', async () => {
  await createExpoApplication().reload();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('clears the initial URL for the reload, so that no earlier link opens again', async () => {
  await createExpoApplication().reload();

  expect(clearInitialURL).toHaveBeenCalledTimes(1);
});
