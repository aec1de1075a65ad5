import {
  answerDialog,
  device,
  importBackup,
  launchWith,
  loadSamplePlan,
  pressButton,
  readStoredContent,
  SAMPLE_JSON,
} from './harness';

async function launchSettingsWithLock() {
  await launchWith(loadSamplePlan({ settings: { biometricLock: true } }), '/settings');
}

async function readIsLockEnabled() {
  return (await readStoredContent()).data.settings.biometricLock;
}

test('an import that turns the lock off is refused without authentication', async () => {
  await launchSettingsWithLock();
  device.authentication.result = 'cancelled';

  await importBackup(SAMPLE_JSON);

  expect(await readIsLockEnabled()).toBe(true);
});

test('an import turns the lock off after authentication', async () => {
  await launchSettingsWithLock();

  await importBackup(SAMPLE_JSON);

  expect(await readIsLockEnabled()).toBe(false);
});

test('an import that keeps the lock off shows no prompt', async () => {
  await launchWith(loadSamplePlan(), '/settings');

  await importBackup(SAMPLE_JSON);

  expect(device.authentication.promptCount).toBe(0);
});

test('deleting all data with the lock on is refused without authentication', async () => {
  await launchSettingsWithLock();
  device.authentication.result = 'cancelled';

  await pressButton('Delete all data');
  await answerDialog('Delete everything');

  expect(await readIsLockEnabled()).toBe(true);
});

test('on Android the lock alone hides the app in the app switcher', async () => {
  device.application.platform = 'android';

  await launchSettingsWithLock();

  expect(device.screen.isProtected).toBe(true);
});
