import type { AuthenticationResult } from '@/device/authentication';
import { getBuiltInName } from '@test/factories/records';
import { buildContent, launchAppWith } from '@test/factories/store';
import type { FakeDevice } from '@test/fakes/device';

import { actions } from './actions';
import { createAppStore } from './appStore';
import { createLockStore } from './lockStore';

const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel' };

async function launchWithLock(biometricLock = true) {
  const { device } = await launchAppWith(buildContent({ settings: { biometricLock } }));
  const appStore = createAppStore(device, getBuiltInName);
  const lockStore = createLockStore(device, appStore);
  const stopLockStore = lockStore.start();
  await appStore.launch();
  return { device, appStore, lockStore, stopLockStore };
}

async function launchUnlocked() {
  const app = await launchWithLock();
  app.lockStore.unlock();
  return app;
}

function stayInBackground({ application, clock }: FakeDevice, durationMs: number): void {
  application.setStatus('background');
  clock.advanceBy(durationMs);
  application.setStatus('active');
}

/** Keeps the next prompt open until the returned function is called. */
function deferPromptResult(device: FakeDevice): (result: AuthenticationResult) => void {
  let resolveResult: (result: AuthenticationResult) => void;
  const promise = new Promise<AuthenticationResult>((resolve) => (resolveResult = resolve));
  device.authentication.authenticate = () => promise;
  return (result) => resolveResult(result);
}

test.each([true, false])('at launch, isLocked equals the setting %s', async (isEnabled) => {
  const { lockStore } = await launchWithLock(isEnabled);

  expect(lockStore.getState().isLocked).toBe(isEnabled);
});

test('locks if it starts after the data is ready', async () => {
  const { device, store } = await launchAppWith(
    buildContent({ settings: { biometricLock: true } }),
  );
  const lockStore = createLockStore(device, store);

  lockStore.start();

  expect(lockStore.getState().isLocked).toBe(true);
});

test('turning the lock on does not lock', async () => {
  const { appStore, lockStore } = await launchWithLock(false);

  await appStore.dispatch(actions.updateSettings({ biometricLock: true }));

  expect(lockStore.getState().isLocked).toBe(false);
});

test.each([
  [30_000, false],
  [31_000, true],
])('after %i ms in the background, isLocked is %s', async (durationMs, expected) => {
  const { device, lockStore } = await launchUnlocked();

  stayInBackground(device, durationMs);

  expect(lockStore.getState().isLocked).toBe(expected);
});

test('two short periods in the background do not add up', async () => {
  const { device, lockStore } = await launchUnlocked();

  stayInBackground(device, 20_000);
  stayInBackground(device, 20_000);

  expect(lockStore.getState().isLocked).toBe(false);
});

test('a short period in the background does not unlock', async () => {
  const { device, lockStore } = await launchWithLock();

  stayInBackground(device, 1000);

  expect(lockStore.getState().isLocked).toBe(true);
});

test('never locks while the setting is off', async () => {
  const { device, lockStore } = await launchWithLock(false);

  stayInBackground(device, 31_000);

  expect(lockStore.getState().isLocked).toBe(false);
});

test('locks if the clock went backwards', async () => {
  const { device, lockStore } = await launchUnlocked();
  device.application.setStatus('background');
  device.clock.setTime(device.clock.getTime() - 1000);

  device.application.setStatus('active');

  expect(lockStore.getState().isLocked).toBe(true);
});

test('time in the inactive status does not count', async () => {
  const { device, lockStore } = await launchUnlocked();
  device.application.setStatus('inactive');
  device.clock.advanceBy(31_000);

  device.application.setStatus('active');

  expect(lockStore.getState().isLocked).toBe(false);
});

test('a prompt that sends the app to the background does not count', async () => {
  const { device, lockStore } = await launchUnlocked();
  const closePrompt = deferPromptResult(device);
  const authentication = lockStore.authenticate(PROMPT);

  stayInBackground(device, 31_000);
  closePrompt('success');
  await authentication;

  expect(lockStore.getState().isLocked).toBe(false);
});

test('the timeout starts when leaving the app cancels the prompt', async () => {
  const { device, lockStore } = await launchUnlocked();
  const closePrompt = deferPromptResult(device);
  const authentication = lockStore.authenticate(PROMPT);
  device.application.setStatus('background');
  closePrompt('cancelled');
  await authentication;

  device.clock.advanceBy(31_000);
  device.application.setStatus('active');

  expect(lockStore.getState().isLocked).toBe(true);
});

test('a second request opens no second prompt', async () => {
  const { device, lockStore } = await launchWithLock();

  await Promise.all([lockStore.authenticate(PROMPT), lockStore.authenticate(PROMPT)]);

  expect(device.authentication.promptCount).toBe(1);
});

test('ignores the app status once it is stopped', async () => {
  const { device, lockStore, stopLockStore } = await launchUnlocked();
  stopLockStore();

  stayInBackground(device, 31_000);

  expect(lockStore.getState().isLocked).toBe(false);
});
