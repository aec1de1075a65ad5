import type { AuthenticationResult } from '@/device/authentication';
import type { Settings } from '@/domain/schemas';

import {
  answerDialog,
  device,
  getAlert,
  getHeading,
  getSwitch,
  getWeeklyFreeText,
  launchWith,
  listTexts,
  loadSamplePlan,
  MINUTE,
  openLink,
  pressButton,
  screen,
  SECOND,
  setAppStatus,
  suspendApp,
  toggleSwitch,
  typeText,
} from './harness';

const LOCK_SCREEN_TEXTS = ['Locked', 'Unlock to see your week.', 'Unlock'];
const LOCK_LABEL = 'Lock with Face ID';

/** Launches with the lock on. The first prompt succeeds, and the user cancels each later one. */
async function launchUnlocked(url = '/', settings: Partial<Settings> = {}) {
  await launchWith(loadSamplePlan({ settings: { biometricLock: true, ...settings } }), url);
  device.authentication.result = 'cancelled';
}

function launchLocked(url = '/') {
  device.authentication.result = 'cancelled';
  return launchUnlocked(url);
}

function unlockApp() {
  device.authentication.result = 'success';
  return pressButton('Unlock');
}

/** Returns every text that a screen reader can reach. */
function listAccessibleTexts(): string[] {
  return screen.getAllByText(/./).flatMap(listTexts);
}

function isCovered(): boolean {
  return screen.queryByTestId('privacy-cover') !== null;
}

describe('at launch', () => {
  test('only the lock screen is accessible', async () => {
    await launchLocked();

    expect(listAccessibleTexts()).toEqual(LOCK_SCREEN_TEXTS);
  });

  test('a cancelled prompt is not repeated', async () => {
    await launchLocked();

    expect(device.authentication.promptCount).toBe(1);
  });

  test('authentication opens the Overview', async () => {
    await launchLocked();

    await unlockApp();

    expect(getWeeklyFreeText()).toBe('31.5 h');
  });

  test('a failed authentication says so and stays locked', async () => {
    await launchLocked();

    device.authentication.result = 'failed';
    await pressButton('Unlock');

    expect(getAlert(/^Could not confirm that it is you/)).toBeOnTheScreen();
    expect(getHeading('Locked')).toBeOnTheScreen();
  });

  test('a deep link continues after unlocking', async () => {
    await launchLocked('/review');
    expect(listAccessibleTexts()).toEqual(LOCK_SCREEN_TEXTS);

    await unlockApp();

    expect(getHeading('Weekly review')).toBeOnTheScreen();
  });

  test('a device without a passcode opens with a notice and turns the lock off', async () => {
    device.authentication.method = 'none';

    await launchLocked('/settings');

    expect(getAlert(/^This phone has no passcode/)).toBeOnTheScreen();
    expect(getSwitch('Biometric lock')).not.toBeChecked();
  });
});

describe('on return from the background', () => {
  test('40 seconds show the cover and then require authentication', async () => {
    await launchUnlocked('/', { privacyCover: true });

    await setAppStatus('background');
    expect(isCovered()).toBe(true);
    device.clock.advanceBy(40 * SECOND);
    await setAppStatus('active');

    expect(device.authentication.promptCount).toBe(2);
    expect(listAccessibleTexts()).toEqual(LOCK_SCREEN_TEXTS);
  });

  test('30 seconds do not lock', async () => {
    await launchUnlocked();

    await suspendApp(30 * SECOND);

    expect(getWeeklyFreeText()).toBe('31.5 h');
  });

  test('31 seconds lock', async () => {
    await launchUnlocked();

    await suspendApp(31 * SECOND);

    expect(listAccessibleTexts()).toEqual(LOCK_SCREEN_TEXTS);
  });

  test('an open sheet and a toast are hidden', async () => {
    await launchUnlocked('/log');
    await pressButton('Today went as planned');
    await pressButton('Add entry');
    expect(listAccessibleTexts()).toEqual(expect.arrayContaining(['Undo', 'Sleep']));

    await suspendApp(MINUTE);

    expect(listAccessibleTexts()).toEqual(LOCK_SCREEN_TEXTS);
  });

  test('a link that arrives while locked stays hidden until unlocking', async () => {
    await launchUnlocked();
    await suspendApp(MINUTE);

    await openLink('/goal');
    expect(listAccessibleTexts()).toEqual(LOCK_SCREEN_TEXTS);
    await unlockApp();

    expect(getHeading('Weekly goal')).toBeOnTheScreen();
  });

  test('a half-filled form survives', async () => {
    await launchUnlocked('/activity-form');
    await typeText('Name', 'Dog wa');

    await suspendApp(MINUTE);
    await unlockApp();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dog wa');
  });

  test('a dialog that is confirmed while locked has no effect', async () => {
    await launchUnlocked('/settings');
    await pressButton('Delete all data');
    await suspendApp(MINUTE);

    await answerDialog('Delete everything');

    expect(device.storage.writtenKeys).toEqual([]);
  });
});

describe('the lock setting', () => {
  test.each([
    { wasOn: false, result: 'success', isOn: true },
    { wasOn: false, result: 'cancelled', isOn: false },
    { wasOn: true, result: 'success', isOn: false },
    { wasOn: true, result: 'failed', isOn: true },
  ] as const)(
    'changes from $wasOn to $isOn after the authentication result "$result"',
    async ({ wasOn, result, isOn }) => {
      await launchUnlocked('/settings', { biometricLock: wasOn });

      device.authentication.result = result;
      await toggleSwitch(LOCK_LABEL);

      expect(screen.getByRole('switch', { name: LOCK_LABEL, checked: isOn })).toBeOnTheScreen();
    },
  );

  test('is disabled with a reason when biometrics are unavailable', async () => {
    device.authentication.method = 'passcode';

    await launchWith(loadSamplePlan(), '/settings');

    expect(getSwitch('Biometric lock')).toBeDisabled();
    expect(screen.getByText(/^Set up face or fingerprint unlock/)).toBeOnTheScreen();
  });
});

describe('the privacy cover', () => {
  async function enableCover() {
    await launchWith(loadSamplePlan(), '/settings');
    await toggleSwitch('Privacy cover');
  }

  test('covers the app while it is inactive', async () => {
    await enableCover();

    await setAppStatus('inactive');
    expect(isCovered()).toBe(true);

    await setAppStatus('active');
    expect(isCovered()).toBe(false);
  });

  test('enables the screen protection of the system', async () => {
    await enableCover();

    expect(device.screen.isProtected).toBe(true);
  });

  test('does not appear behind the authentication prompt', async () => {
    await enableCover();
    device.authentication.result = new Promise<AuthenticationResult>(() => {});

    await toggleSwitch(LOCK_LABEL);

    expect(device.application.getStatus()).toBe('inactive');
    expect(isCovered()).toBe(false);
  });

  test('does not appear while it is off', async () => {
    await launchWith(loadSamplePlan());

    await setAppStatus('background');

    expect(isCovered()).toBe(false);
  });
});
