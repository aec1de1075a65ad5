import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { format } from 'node:util';

import type { AppStatus } from '@/device/application';
import { AppProviders } from '@/features/root/AppProviders';
import type { DataAndHistory } from '@/store/appStore';
import { createDevice, launchAppWith, readContentAfterRestart } from '@test/factories/store';
import type { FakeDevice } from '@test/fakes/device';

import { renderRouter } from './router';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

/** Covers the chain of zero-delay timers with which an import or export yields to the UI. */
const FLUSH_DURATION_MS = 50;

const MAX_MESSAGE_LENGTH = 1000;

/** The device of the running test. Its clock starts at noon on Wednesday, 6 January 2027. */
export let device: FakeDevice;

let consoleMessages: string[];

beforeEach(() => {
  device = createDevice();
  consoleMessages = [];
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...args) => {
      consoleMessages.push(format(...args).slice(0, MAX_MESSAGE_LENGTH));
    });
  }
});

afterEach(() => {
  jest.clearAllTimers();
  expect(takeConsoleMessages()).toEqual([]);
});

/** Returns and clears the console errors and warnings. Any that remain fail the test. */
export function takeConsoleMessages(): string[] {
  return consoleMessages.splice(0);
}

/** Runs `event`, then the writes, effects and renders that it causes. The clock does not move. */
export async function runEvent(event: () => unknown): Promise<void> {
  await act(async () => void event());
  await act(() => jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS));
}

/** Writes `content` to the storage of the device, as an earlier run of the app would have. */
export async function storeContent(content: DataAndHistory | Promise<DataAndHistory>) {
  const { storage, createId } = (await launchAppWith(await content)).device;
  device.storage.values = storage.values;
  // Storage keys contain IDs, so the sequence must continue.
  device.createId = createId;
}

/** Returns what a launch would read, and leaves the storage of the device untouched. */
export function readStoredContent(): Promise<DataAndHistory> {
  return readContentAfterRestart(createDevice(device.storage.values));
}

export async function launchApp(url = '/'): Promise<void> {
  renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders device={device}>{children}</AppProviders>,
  });
  await runEvent(() => {});
}

export async function launchWith(content: DataAndHistory | Promise<DataAndHistory>, url = '/') {
  await storeContent(content);
  await launchApp(url);
}

/** Kills the app and launches it on the same device after `downtimeMs`. */
export async function relaunchApp(url = '/', downtimeMs = 0): Promise<void> {
  screen.unmount();
  device.clock.advanceBy(downtimeMs);
  await launchApp(url);
}

export function openLink(url: string): Promise<void> {
  return runEvent(() => router.navigate(url));
}

/** Advances the clock and the timers together, and renders at least once a second. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= SECOND) {
    const stepMs = Math.min(remainingMs, SECOND);
    device.clock.advanceBy(stepMs);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
  }
}

export function setAppStatus(status: AppStatus): Promise<void> {
  return runEvent(() => device.application.setStatus(status));
}

/** Leaves the app and returns after `durationMs`. No timer runs in the background. */
export async function suspendApp(durationMs: number): Promise<void> {
  await setAppStatus('background');
  device.clock.advanceBy(durationMs);
  await setAppStatus('active');
}
