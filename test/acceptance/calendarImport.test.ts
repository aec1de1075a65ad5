import { buildCalendarEvent, getLocalTime, TODAY } from '@test/factories/records';
import type { FakeCalendarEvent } from '@test/fakes/calendar';

import {
  answerDialog,
  buildPlanContent,
  device,
  getAlert,
  getButton,
  getChartLabel,
  getHeading,
  launchWith,
  listTimelineRows,
  loadSamplePlan,
  openLink,
  pressButton,
  queryButton,
  relaunchApp,
  screen,
  SECOND,
  selectOption,
  suspendApp,
  toggleCheckbox,
} from './harness';

function buildEvent(start: string, end: string, date = TODAY): FakeCalendarEvent {
  const times = { startTime: getLocalTime(start, date), endTime: getLocalTime(end, date) };
  return { ...buildCalendarEvent({ id: `${date} ${start}`, ...times }), calendarId: 'work' };
}

async function openImport() {
  await pressButton('More options');
  await pressButton('Import from calendar');
}

async function launchImport(events: FakeCalendarEvent[] = [buildEvent('10:00', '11:00')]) {
  device.calendar.events = events;
  await launchWith(loadSamplePlan(), '/log');
  await openImport();
}

describe('as log entries', () => {
  test('two overlapping events give one 90-minute entry, and a second import has nothing new', async () => {
    await launchImport([buildEvent('10:00', '11:00'), buildEvent('10:30', '11:30')]);

    await pressButton('Import to the Log');
    await openImport();

    expect(screen.getByText(/^Nothing new/)).toBeOnTheScreen();
    expect(getButton('Import to the Log')).toBeDisabled();
    await pressButton('Back');
    expect(listTimelineRows()).toEqual([
      ['Calendar busy', '10:00 – 11:30 · Calendar', '1 h 30 min'],
    ]);
  });

  test('a moved event replaces its entry after a preview of the removal', async () => {
    await launchImport();
    await pressButton('Import to the Log');
    device.calendar.events = [buildEvent('14:00', '15:00')];

    await openImport();
    expect(screen.getByText('Will be removed')).toBeOnTheScreen();
    await pressButton('Import to the Log');

    expect(listTimelineRows()).toEqual([['Calendar busy', '14:00 – 15:00 · Calendar', '1 h']]);
  });

  test('an imported entry can be deleted but not edited', async () => {
    await launchImport();
    await pressButton('Import to the Log');

    await pressButton('10:00 – 11:00 · Calendar');
    expect(queryButton('Save')).toBeNull();
    await pressButton('Delete');

    expect(getHeading('Nothing logged today')).toBeOnTheScreen();
  });

  test('the preview counts the skipped events', async () => {
    await launchImport([
      buildEvent('10:00', '11:00'),
      { ...buildEvent('12:00', '13:00'), isFree: true },
      { ...buildEvent('14:00', '15:00'), isDeclined: true },
    ]);

    expect(screen.getByText(/^2 events were skipped/)).toBeOnTheScreen();
  });

  test('a deselected calendar stays excluded after a restart', async () => {
    await launchImport();

    await toggleCheckbox('Work');
    await relaunchApp('/calendar-import');

    expect(screen.getByRole('checkbox', { name: 'Work' })).not.toBeChecked();
    expect(getHeading('No busy time this week')).toBeOnTheScreen();
  });
});

describe('as a planned block', () => {
  async function importBlock(answer: string) {
    await openLink('/calendar-import');
    await selectOption('Planned block');
    await pressButton('Add to my plan');
    await answerDialog(answer);
  }

  /** The event of 600 minutes averages 120 over five weekdays. */
  async function launchWorkPlan(workMinutes = 480) {
    device.calendar.events = [buildEvent('08:00', '18:00')];
    await launchWith(buildPlanContent({ Work: workMinutes }));
  }

  test('extra time is added beside Work', async () => {
    await launchWorkPlan();

    await importBlock('Extra time');

    expect(getChartLabel('Weekday')).toBe('Weekday: 14 h free, Work 8 h, Calendar busy 2 h');
  });

  test('time that is part of work is taken out of Work once, however often it is imported', async () => {
    await launchWorkPlan();

    await importBlock('Part of work');
    await importBlock('Part of work');

    expect(getChartLabel('Weekday')).toBe('Weekday: 16 h free, Work 6 h, Calendar busy 2 h');
  });

  test('cancelling the Work question writes nothing', async () => {
    await launchWorkPlan();

    await importBlock('Cancel');

    expect(device.storage.writtenKeys).toEqual([]);
  });

  test('a block that exceeds 24 hours is refused', async () => {
    await launchWorkPlan(1400);

    await importBlock('Extra time');

    expect(getAlert('Day exceeds 24 hours by 80 min')).toBeOnTheScreen();
    expect(device.storage.writtenKeys).toEqual([]);
  });
});

describe('states', () => {
  test('denied permission is explained with a link to the system settings', async () => {
    device.calendar.permission = 'denied';
    await launchImport();

    await pressButton('Open system settings');

    expect(getHeading('Calendar access is off')).toBeOnTheScreen();
    expect(device.application.openedSettingsCount).toBe(1);
  });

  test('a retry continues once permission is granted', async () => {
    device.calendar.permission = 'denied';
    await launchImport();

    device.calendar.permission = 'granted';
    await pressButton('Try again');

    expect(getButton('Import to the Log')).toBeEnabled();
  });

  test('a device without calendars says so', async () => {
    device.calendar.calendars = [];

    await launchImport();

    expect(getHeading('No calendars found')).toBeOnTheScreen();
  });

  test('a week without events has nothing to import', async () => {
    await launchImport([buildEvent('10:00', '11:00', '2027-01-11')]);

    expect(getHeading('No busy time this week')).toBeOnTheScreen();
    expect(getButton('Import to the Log')).toBeDisabled();
  });

  test('a failed read of the calendars can be retried', async () => {
    device.calendar.isReadFailing = true;
    await launchImport();
    expect(getHeading('Could not read your calendar')).toBeOnTheScreen();

    device.calendar.isReadFailing = false;
    await pressButton('Try again');

    expect(getButton('Import to the Log')).toBeEnabled();
  });

  test('a failed read of the events disables the import', async () => {
    await launchImport();

    device.calendar.isReadFailing = true;
    await suspendApp(SECOND);

    expect(getHeading('Could not read your calendar')).toBeOnTheScreen();
    expect(getButton('Import to the Log')).toBeDisabled();
  });
});
