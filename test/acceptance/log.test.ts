import { fireEvent } from '@testing-library/react-native';

import { getLocalTime } from '@test/factories/records';
import { loadSample } from '@test/factories/sample';

import {
  advanceTime,
  deleteActivity,
  device,
  getHeading,
  getRadio,
  HOUR,
  launchWith,
  listGroupTexts,
  listTimelineRows,
  loadSamplePlan,
  openLink,
  pickTime,
  pressButton,
  queryButton,
  runEvent,
  screen,
  SECOND,
  selectOption,
  selectTab,
  suspendApp,
  typeDuration,
} from './harness';

/** The entries are Sleep 0:00 to 7:15, Commute 8:00 to 9:20 and Work 9:20 to 14:20. */
function openSampleLog() {
  return launchWith(loadSample(), '/log');
}

async function fillNewEntry(activityName: string, startTime: string, hours: number) {
  await pressButton('Add entry');
  await selectOption(activityName);
  await pickTime('Start', startTime);
  await typeDuration(hours, 0);
}

describe('entries', () => {
  test('a day without entries shows the empty state', async () => {
    await launchWith(loadSamplePlan(), '/log');

    expect(getHeading('Nothing logged today')).toBeOnTheScreen();
  });

  test('the timeline lists the entries and the gap between them, latest first', async () => {
    await openSampleLog();

    expect(listTimelineRows()).toEqual([
      ['Work', '9:20 – 14:20 · Focus', '5 h'],
      ['Commute', '8:00 – 9:20', '1 h 20 min'],
      ['Unlogged', '7:15 – 8:00', '45 min'],
      ['Sleep', '0:00 – 7:15', '7 h 15 min'],
    ]);
  });

  test('actual time shows against the plan, and the rest as unlogged', async () => {
    await openSampleLog();

    expect(listGroupTexts('1 h 20 min of 1 h')).toContain('Commute');
    expect(screen.getByText('10 h 25 min unlogged')).toBeOnTheScreen();
  });

  test('three taps fill a gap', async () => {
    await openSampleLog();

    await pressButton('Unlogged');
    await selectOption('Exercise');
    await pressButton('Save');

    expect(listTimelineRows()).toContainEqual(['Exercise', '7:15 – 8:00', '45 min']);
  });

  test('an overlap is mentioned and allowed', async () => {
    await openSampleLog();

    await fillNewEntry('Study', '14:00', 1);
    expect(screen.getByText(/^This overlaps with Work/)).toBeOnTheScreen();
    await pressButton('Save');

    expect(listTimelineRows()).toContainEqual(['Study', '14:00 – 15:00', '1 h']);
  });

  test('an entry across midnight is split between the two dates', async () => {
    await launchWith(loadSamplePlan(), '/log?date=2027-01-05');

    await fillNewEntry('Sleep', '22:00', 8);
    await pressButton('Save');

    expect(listTimelineRows()).toEqual([['Sleep', '22:00 – 0:00', '2 h']]);
    await pressButton('Back to today');
    expect(listTimelineRows()).toEqual([['Sleep', '0:00 – 6:00', '6 h']]);
  });

  test('an edited entry replaces its previous values', async () => {
    await openSampleLog();

    await pressButton('8:00 – 9:20');
    await pickTime('Start', '07:15');
    await typeDuration(2, 5);
    await pressButton('Save');

    expect(listTimelineRows().slice(1, -1)).toEqual([['Commute', '7:15 – 9:20', '2 h 5 min']]);
  });

  test('an edited entry does not overlap with itself', async () => {
    await openSampleLog();

    await pressButton('8:00 – 9:20');

    expect(getHeading('Edit entry')).toBeOnTheScreen();
    expect(screen.queryByText(/^This overlaps/)).toBeNull();
  });

  test('Undo restores a deleted entry', async () => {
    await openSampleLog();
    await pressButton('8:00 – 9:20');
    await pressButton('Delete');
    expect(queryButton('8:00 – 9:20')).toBeNull();

    await pressButton('Undo');

    expect(listTimelineRows()).toContainEqual(['Commute', '8:00 – 9:20', '1 h 20 min']);
  });

  test('the entry of a deleted activity stays as "Deleted activity"', async () => {
    await launchWith(loadSample());

    await deleteActivity('Commute');
    await selectTab('Log');

    expect(listTimelineRows()).toContainEqual(['Deleted activity', '8:00 – 9:20', '1 h 20 min']);
  });

  test('times follow the 12-hour setting of the device', async () => {
    device.locale.preferences.uses24HourClock = false;

    await openSampleLog();

    expect(screen.getByText('9:20 am – 2:20 pm · Focus')).toBeOnTheScreen();
  });
});

describe('dates', () => {
  test('the date picker opens a date in another month', async () => {
    await openSampleLog();

    await pressButton('Choose a date');
    await runEvent(() =>
      fireEvent(screen.getByTestId('date-picker'), 'change', new Date(2026, 10, 20)),
    );

    expect(getHeading('20 Nov 2026')).toBeOnTheScreen();
    expect(getHeading('Nothing logged on this day')).toBeOnTheScreen();
  });

  test('an invalid date in a link opens today', async () => {
    await launchWith(loadSample(), '/log?date=2027-02-30');

    expect(getHeading('Today')).toBeOnTheScreen();
  });

  test('changing the plan today leaves the plan of yesterday', async () => {
    device.clock.setTime(getLocalTime('12:00', '2027-01-07'));
    await launchWith(loadSample(), '/day-editor');

    await pressButton('Work');
    await typeDuration(6, 0);
    await pressButton('Save');
    await openLink('/log?date=2027-01-06');

    expect(listGroupTexts('5 h of 8 h')).toContain('Work');
  });

  test('a date that is switched to a weekend day is compared with the weekend plan', async () => {
    await openSampleLog();

    await pressButton('More options');
    await pressButton('Treat as a weekend day');

    expect(screen.getByText('This date counts as a weekend day.')).toBeOnTheScreen();
    expect(listGroupTexts('7 h 15 min of 9 h')).toContain('Sleep');
  });

  test('today moves on when the app stays open past midnight', async () => {
    device.clock.setTime(getLocalTime('23:59:50'));
    await openSampleLog();

    await advanceTime(10 * SECOND);

    expect(getRadio(/^Thursday,? 7 January/)).toBeChecked();
    expect(getHeading('Nothing logged today')).toBeOnTheScreen();
  });

  test('today moves on when the app resumes after midnight', async () => {
    await openSampleLog();

    await suspendApp(13 * HOUR);

    expect(getRadio(/^Thursday,? 7 January/)).toBeChecked();
  });

  test.each([
    ['Asia/Tokyo', 1],
    ['Europe/Berlin', 0],
  ])('leaving in Berlin and resuming in %s causes %i reloads', async (timeZone, reloadCount) => {
    await openSampleLog();

    device.locale.preferences.timeZone = timeZone;
    await suspendApp(HOUR);

    expect(device.application.reloadCount).toBe(reloadCount);
  });
});
