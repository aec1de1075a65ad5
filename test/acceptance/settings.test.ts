import de from '@/i18n/locales/de.json';
import sampleFile from '@test/fixtures/sample-backup.json';

import {
  buildEmptyContent,
  deleteActivity,
  device,
  getAlert,
  getButton,
  getHeading,
  getRadio,
  getSwitch,
  importBackup,
  launchWith,
  listTexts,
  loadSamplePlan,
  openLink,
  pickTime,
  pressButton,
  relaunchApp,
  runEvent,
  screen,
  SECOND,
  selectOption,
  selectTab,
  suspendApp,
  toggleSwitch,
  typeText,
} from './harness';

async function enableReminder() {
  await launchWith(loadSamplePlan(), '/settings');
  await pressButton('Reminder');
  await toggleSwitch('Remind me every week');
}

async function selectGerman() {
  await openLink('/settings/language');
  await selectOption('Deutsch');
}

describe('the reminder', () => {
  test('is scheduled when switched on', async () => {
    await enableReminder();

    expect(getSwitch('Remind me every week')).toBeChecked();
    expect(device.notifications.reminder).toMatchObject({
      isoWeekday: 7,
      hour: 18,
      minute: 0,
      title: 'Your week in free time',
    });
  });

  test('is cancelled when switched off', async () => {
    await enableReminder();

    await toggleSwitch('Remind me every week');

    expect(device.notifications.reminder).toBeNull();
  });

  test('stays off with an explanation when permission is denied', async () => {
    device.notifications.promptAnswer = 'denied';

    await enableReminder();

    expect(getSwitch('Remind me every week')).not.toBeChecked();
    expect(screen.getByText(/^Notifications are off for this app/)).toBeOnTheScreen();
    expect(device.notifications.reminder).toBeNull();
  });

  test('shows as off after its permission is revoked', async () => {
    await enableReminder();

    device.notifications.permission = 'denied';
    await suspendApp(SECOND);

    expect(getSwitch('Remind me every week')).not.toBeChecked();
  });

  test('is rescheduled after a change of day and time', async () => {
    await enableReminder();

    await selectOption('Monday');
    await pickTime('Time', '08:30');

    expect(device.notifications.reminder).toMatchObject({ isoWeekday: 1, hour: 8, minute: 30 });
  });

  test('is rescheduled after a change of language', async () => {
    await enableReminder();

    await selectGerman();

    expect(device.notifications.reminder?.title).toBe(de.reminder.notificationTitle);
  });

  test('is rescheduled after an import', async () => {
    const goal = { ...sampleFile.goal, reminderEnabled: true, reminderTime: '07:45' };
    await enableReminder();
    await pressButton('Close');

    await importBackup(JSON.stringify({ ...sampleFile, goal }));

    expect(device.notifications.reminder).toMatchObject({ isoWeekday: 7, hour: 7, minute: 45 });
  });

  test('opens the weekly review when tapped', async () => {
    await enableReminder();

    await runEvent(() =>
      device.notifications.simulateTap(device.notifications.reminder?.path ?? ''),
    );

    expect(getHeading('Weekly review')).toBeOnTheScreen();
  });

  test('opens the weekly review when its tap launches the app', async () => {
    device.notifications.simulateTap('/review');

    await launchWith(loadSamplePlan());

    expect(getHeading('Weekly review')).toBeOnTheScreen();
  });
});

describe('the widget snapshot', () => {
  test('has the free hours and the goal after launch', async () => {
    await launchWith(loadSamplePlan());

    expect(device.widgets.snapshot).toMatchObject({
      weekdayFreeH: 3.5,
      weekendFreeH: 7,
      weekFreeH: 31.5,
      goalH: 35,
      goalProgress: 0.9,
      updatedAt: '2027-01-06T11:00:00.000Z',
      text: { weekValue: '31.5 h', goalLabel: 'Goal 35 h', goalStatus: '3.5 h to go' },
    });
  });

  test('has no free hours without a plan', async () => {
    await launchWith(buildEmptyContent());

    expect(device.widgets.snapshot).toMatchObject({ hasPlan: false, weekFreeH: 0 });
  });

  test('has no goal after the goal is removed', async () => {
    await launchWith(loadSamplePlan(), '/goal');

    await pressButton('Remove');

    expect(device.widgets.snapshot).toMatchObject({
      goalH: 0,
      text: { goalLabel: 'No weekly goal', goalStatus: '' },
    });
  });

  test('follows a change of the plan', async () => {
    await launchWith(loadSamplePlan());

    await deleteActivity('Commute');

    expect(device.widgets.snapshot).toMatchObject({ weekdayFreeH: 4.5, weekFreeH: 36.5 });
  });

  test('follows a change of language', async () => {
    await launchWith(loadSamplePlan());

    await selectGerman();

    expect(device.widgets.snapshot?.text).toMatchObject({
      title: de.overview.freePerWeek,
      weekNumber: '31,5',
    });
  });
});

describe('preferences', () => {
  test('a language applies at once', async () => {
    await launchWith(loadSamplePlan());

    await selectGerman();

    expect(getHeading('Sprache')).toBeOnTheScreen();
  });

  test('a language stays after a restart', async () => {
    await launchWith(loadSamplePlan());
    await selectGerman();

    await relaunchApp('/settings');

    expect(getHeading('Einstellungen')).toBeOnTheScreen();
  });

  test('Slovak is listed with the flag of Slovakia', async () => {
    await launchWith(loadSamplePlan(), '/settings/language');

    expect(listTexts(getRadio('Slovenčina'))).toEqual(['🇸🇰', 'Slovenčina']);
  });

  test('a goal that is not a multiple of half an hour cannot be saved', async () => {
    await launchWith(loadSamplePlan(), '/goal');

    await pressButton(/^Weekly goal: /);
    await typeText('Hours', '38.3');

    expect(getAlert('Enter 0 to 112 hours, in whole or half hours')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('a week that starts on Sunday shifts the days of the Log', async () => {
    await launchWith(loadSamplePlan(), '/week-start');

    await selectOption('Sunday');
    await selectTab('Log');

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/^Sunday,? 3 January$/);
  });

  test.each([
    ['ios', 'Tap Edit, then Add Widget'],
    ['android', 'Tap Widgets'],
  ] as const)('widget help shows the steps for %s', async (platform, expectedStep) => {
    device.application.platform = platform;

    await launchWith(loadSamplePlan(), '/settings/widgets');

    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });
});
