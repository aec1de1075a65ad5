import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppStatus } from '@/device/application';
import type { Authentication, AuthenticationResult } from '@/device/authentication';
import type { Device } from '@/device/device';
import { type ClockReading, shouldLock } from '@/domain/lock';

import type { AppStore } from './appStore';

type Prompt = Parameters<Authentication['authenticate']>[0];

export interface LockState {
  isLocked: boolean;
  isAuthenticating: boolean;
  appStatus: AppStatus;
}

export interface LockStore extends Pick<
  StoreApi<LockState>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Follows the app status and the stored data until the returned function is called. */
  start(): () => void;
  /** Shows the system prompt, unless it is open already. */
  authenticate(prompt: Prompt): Promise<AuthenticationResult>;
  unlock(): void;
}

export function createLockStore(
  { application, authentication, clock }: Pick<Device, 'application' | 'authentication' | 'clock'>,
  appStore: AppStore,
): LockStore {
  const { getState, getInitialState, setState, subscribe } = createStore<LockState>(() => ({
    isLocked: false,
    isAuthenticating: false,
    appStatus: application.getStatus(),
  }));
  let backgroundReading: ClockReading | null = null;

  const readClocks = () => ({ time: clock.getTime(), monotonicTime: clock.getMonotonicTime() });
  const isLockEnabled = () => appStore.getState().data.settings.biometricLock;

  function handleStatusChange(appStatus: AppStatus): void {
    // The prompt itself makes iOS inactive, and can send Android to the background.
    if (appStatus === 'background' && !getState().isAuthenticating) {
      backgroundReading ??= readClocks();
    }
    if (appStatus !== 'active') return setState({ appStatus });

    const hasTimedOut = backgroundReading !== null && shouldLock(backgroundReading, readClocks());
    backgroundReading = null;
    setState({ appStatus, isLocked: getState().isLocked || (hasTimedOut && isLockEnabled()) });
  }

  return {
    getState,
    getInitialState,
    subscribe,

    start() {
      // The data can be ready already, in which case the subscription below misses the launch.
      setState({ appStatus: application.getStatus(), isLocked: isLockEnabled() });
      const unsubscribeFromStatus = application.subscribeToStatus(handleStatusChange);
      const unsubscribeFromData = appStore.subscribe((state, previousState) => {
        const hasLaunched = state.status === 'ready' && previousState.status !== 'ready';
        if (hasLaunched) setState({ isLocked: isLockEnabled() });
      });
      return () => {
        unsubscribeFromStatus();
        unsubscribeFromData();
      };
    },

    async authenticate(prompt) {
      if (getState().isAuthenticating) return 'cancelled';
      setState({ isAuthenticating: true });
      const result = await authentication.authenticate(prompt);
      // A user who leaves the app during the prompt cancels it, and the timeout starts then.
      if (result !== 'success' && getState().appStatus === 'background') {
        backgroundReading ??= readClocks();
      }
      setState({ isAuthenticating: false });
      return result;
    },

    unlock: () => setState({ isLocked: false }),
  };
}
