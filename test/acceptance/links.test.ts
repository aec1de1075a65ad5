import { buildSession } from '@test/factories/records';
import { getSampleActivityId } from '@test/factories/sample';

import { device, getHeading, getRadio, launchWith, loadSamplePlan, screen } from './harness';

describe('a link that launches the app', () => {
  test.each([
    ['/no-such-screen', 'Overview'],
    ['/onboarding/sleep', 'Overview'],
    ['/recovery', 'Overview'],
    ['/entry?entryId=missing', 'Not found'],
    ['/activity?activityId=missing', 'Not found'],
    ['/scenario?scenarioId=missing', 'Not found'],
    ['/focus-end', 'Not found'],
    ['/block?dayType=invalid', 'Add to weekday'],
  ])('opens %s as "%s"', async (url, expectedHeading) => {
    await launchWith(loadSamplePlan(), url);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });

  test('opens the Log when its focus session has ended', async () => {
    await launchWith(loadSamplePlan(), '/focus');

    expect(getHeading('Today')).toBeOnTheScreen();
  });

  test('opens the active session in place of the focus setup', async () => {
    const focusSession = buildSession({ activityId: getSampleActivityId('Work') });

    await launchWith(loadSamplePlan({ focusSession }), '/focus-setup');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('selects its activity in What-if', async () => {
    await launchWith(loadSamplePlan(), `/what-if?activityId=${getSampleActivityId('Commute')}`);

    expect(getRadio('Commute')).toBeChecked();
  });
});

test('a tap on the notification of an ended focus session launches the Log', async () => {
  device.notifications.simulateTap('/focus');

  await launchWith(loadSamplePlan());

  expect(getHeading('Today')).toBeOnTheScreen();
});
