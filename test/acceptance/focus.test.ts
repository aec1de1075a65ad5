import type { DataOverrides } from '@test/factories/records';

import {
  advanceTime,
  answerDialog,
  deleteActivity,
  device,
  getAlert,
  getHeading,
  HOUR,
  launchWith,
  listTexts,
  listTimelineRows,
  loadSamplePlan,
  MINUTE,
  openLink,
  pickTime,
  pressButton,
  recordRenders,
  relaunchApp,
  screen,
  SECOND,
  selectOption,
  selectTab,
  suspendApp,
  toggleSwitch,
} from './harness';

/** Starts a session on Study at noon. */
async function startSession({ hasTarget = false, overrides = {} as DataOverrides } = {}) {
  await launchWith(loadSamplePlan(overrides), '/log');
  await pressButton('Start focus');
  await selectOption('Study');
  if (hasTarget) {
    await toggleSwitch('Target');
    await pressButton('15 min');
  }
  await pressButton('Start');
}

function listTimerTexts(): string[] {
  return listTexts(screen.getByRole('timer'));
}

/** Resumes after `durationMs` and waits for the next tick. */
async function returnAfter(durationMs: number) {
  await suspendApp(durationMs - SECOND);
  await advanceTime(SECOND);
}

describe('the timer', () => {
  test('starts with one tap from the Log', async () => {
    await launchWith(loadSamplePlan(), '/log');

    await pressButton('Start focus on Work');
    await advanceTime(3 * SECOND);

    expect(listTimerTexts()).toEqual(['0:03', 'No target']);
  });

  test('stopping after 2 minutes logs them for today and ends the live activity', async () => {
    await startSession();
    await advanceTime(2 * MINUTE);
    expect(device.liveActivity.content).toMatchObject({ activityName: 'Study', state: 'running' });

    await pressButton('Stop');

    expect(getHeading('Today')).toBeOnTheScreen();
    expect(listTimelineRows()).toEqual([['Study', '12:00 – 12:02 · Focus', '2 min']]);
    expect(device.liveActivity.content).toBeNull();
  });

  test('shows 6 minutes after 5 minutes, a kill and a minute of downtime', async () => {
    await startSession();
    await returnAfter(5 * MINUTE);

    await relaunchApp('/focus', MINUTE);

    expect(listTimerTexts()).toEqual(['6:00', 'No target']);
  });

  test('stays paused across a kill', async () => {
    await startSession();
    await returnAfter(5 * MINUTE);
    await pressButton('Pause');

    await relaunchApp('/focus', 15 * MINUTE);

    expect(listTimerTexts()).toEqual(['5:00', 'Paused']);
  });

  test('excludes a pause after resuming', async () => {
    await startSession();
    await pressButton('Pause');
    await returnAfter(10 * MINUTE);

    await pressButton('Resume');
    await advanceTime(4 * SECOND);

    expect(listTimerTexts()).toEqual(['0:04', 'No target']);
  });

  test('discards 59 seconds with a notice', async () => {
    await startSession();
    await returnAfter(59 * SECOND);

    await pressButton('Stop');

    expect(getAlert('Under a minute, so nothing was logged')).toBeOnTheScreen();
    expect(getHeading('Nothing logged today')).toBeOnTheScreen();
  });

  test('logs nothing after a confirmed Discard', async () => {
    await startSession();
    await returnAfter(5 * MINUTE);

    await pressButton('Discard');
    await answerDialog('Discard');

    expect(getHeading('Nothing logged today')).toBeOnTheScreen();
  });

  test('offers to correct the end time after more than 8 hours', async () => {
    await startSession();
    await returnAfter(9 * HOUR);

    await pressButton('Stop');
    await pickTime('Finished at', '13:30');
    await pressButton('Log 1 h 30 min');

    expect(listTimelineRows()).toEqual([['Study', '12:00 – 13:30 · Focus', '1 h 30 min']]);
  });

  test('can keep all the time of a session long past its target', async () => {
    await startSession({ hasTarget: true });
    await returnAfter(2 * HOUR);

    await pressButton('Stop');
    await pressButton('Keep all 2 h');

    expect(listTimelineRows()).toEqual([['Study', '12:00 – 14:00 · Focus', '2 h']]);
  });

  test('a tick renders only the timers', async () => {
    await startSession();
    await advanceTime(SECOND);

    const { rootRenderCounts } = await recordRenders(() => advanceTime(5 * SECOND));

    expect(rootRenderCounts).toEqual({ FocusTimer: 5, CompactTimer: 5 });
  });

  test('a tick writes nothing to storage', async () => {
    await startSession();
    device.storage.writtenKeys = [];

    await advanceTime(MINUTE);

    expect(device.storage.writtenKeys).toEqual([]);
  });

  test('keeps the screen on while it runs, and not while it is paused', async () => {
    await startSession();

    await toggleSwitch('Keep the screen on');
    expect(device.screen.isKeptAwake).toBe(true);

    await pressButton('Pause');
    expect(device.screen.isKeptAwake).toBe(false);
  });
});

describe('the target', () => {
  test('plays haptic feedback when reached, and the timer keeps running', async () => {
    await startSession({ hasTarget: true });
    await relaunchApp('/focus', 15 * MINUTE - 2 * SECOND);
    device.haptics.playedPatterns.length = 0;

    await advanceTime(SECOND);
    expect(device.haptics.playedPatterns).toEqual([]);
    await advanceTime(2 * SECOND);

    expect(device.haptics.playedPatterns).toEqual(['success']);
    expect(listTimerTexts()).toEqual(['15:01', '15 min reached']);
  });

  test('schedules a notification', async () => {
    await startSession({ hasTarget: true });

    expect(device.notifications.focusTarget).toMatchObject({
      time: Date.parse('2027-01-06T12:15:00+01:00'),
      title: 'Study',
      body: 'You reached your target of 15 min.',
    });
  });

  test('has no notification while the session is paused', async () => {
    await startSession({ hasTarget: true });

    await pressButton('Pause');

    expect(device.notifications.focusTarget).toBeNull();
  });

  test('works without notification permission', async () => {
    device.notifications.promptAnswer = 'denied';

    await startSession({ hasTarget: true });

    expect(listTimerTexts()).toEqual(['0:00', 'of 15 min']);
    expect(device.notifications.focusTarget).toBeNull();
  });
});

describe('an active session', () => {
  test.each(['Overview', 'Compare', 'What-if', 'Log'])(
    'has a compact bar on the %s tab that leads to the timer',
    async (tabName) => {
      await startSession();
      await pressButton('Minimise');
      await selectTab(tabName);
      await advanceTime(2 * SECOND);

      await pressButton('0:02');

      expect(listTimerTexts()).toEqual(['0:02', 'No target']);
    },
  );

  test('opens in place of a second session', async () => {
    await startSession();
    await pressButton('Minimise');
    await returnAfter(MINUTE);

    await pressButton('Start focus on Work');

    expect(screen.getByText('Study')).toBeOnTheScreen();
    expect(listTimerTexts()).toEqual(['1:00', 'No target']);
  });

  test('is logged when its activity is deleted', async () => {
    await startSession();
    await returnAfter(5 * MINUTE);
    await openLink('/activities');

    await deleteActivity('Study');
    await openLink('/log');

    expect(listTimelineRows()).toEqual([['Deleted activity', '12:00 – 12:05 · Focus', '5 min']]);
  });
});

describe('the live activity', () => {
  test('updates on pause', async () => {
    await startSession();
    await returnAfter(5 * MINUTE);

    await pressButton('Pause');

    expect(device.liveActivity.content).toMatchObject({
      state: 'paused',
      notificationBody: 'Paused at 5:00',
    });
  });

  test('is shown again after a kill', async () => {
    await startSession();
    device.liveActivity.content = null;

    await relaunchApp('/', MINUTE);

    expect(device.liveActivity.content).toMatchObject({
      startedAt: Date.parse('2027-01-06T12:00:00+01:00'),
    });
  });

  test('can be refused without stopping the timer', async () => {
    device.liveActivity.isRefusing = true;

    await startSession();
    await advanceTime(2 * SECOND);

    expect(getAlert(/^The timer cannot appear on your Lock Screen/)).toBeOnTheScreen();
    expect(listTimerTexts()).toEqual(['0:02', 'No target']);
  });

  test('and the notification show "Focus" in place of the name while the lock is on', async () => {
    await startSession({ hasTarget: true, overrides: { settings: { biometricLock: true } } });

    expect(device.liveActivity.content).toMatchObject({ activityName: 'Focus', category: null });
    expect(device.notifications.focusTarget).toMatchObject({ title: 'Focus' });
  });
});
