import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { clearInitialURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, type AppStateStatus, Linking, Platform } from 'react-native';

import type { Application, AppStatus } from '../application';

/** iOS reports `unknown` during launch, before the app becomes active. */
function toAppStatus(state: AppStateStatus): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

/** Call it before the first render: it keeps the splash screen visible until `hideSplashScreen`. */
export function createExpoApplication(): Application {
  void SplashScreen.preventAutoHideAsync();

  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    version: Constants.expoConfig?.version ?? '',
    getStatus: () => toAppStatus(AppState.currentState),
    subscribeToStatus(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(toAppStatus(state)),
      );
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
    openSystemSettings: () => Linking.openSettings(),
    reload() {
      // iOS keeps the last opened URL as the initial one, which the restarted app would open again.
      clearInitialURL();
      return reloadAppAsync();
    },
  };
}
