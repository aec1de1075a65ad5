import type { IsoDate } from '@/domain/dates';
import { generateHistory } from '@test/factories/history';
import { buildCheckIn, TODAY } from '@test/factories/records';
import { getSampleActivityId, loadSample } from '@test/factories/sample';
import { listValueNames, setDate } from '@test/factories/store';

import {
  buildEmptyContent,
  buildPlanContent,
  deleteActivity,
  device,
  getAlert,
  getButton,
  getChartLabel,
  getRadio,
  launchWith,
  listGroupTexts,
  loadSamplePlan,
  pressButton,
  queryButton,
  readStoredContent,
  screen,
  selectOption,
  selectTab,
} from './harness';

/** Returns a check-in that equals the sample's weekday except for Commute. */
function buildCommuteCheckIn(date: IsoDate, commuteMinutes: number) {
  return buildCheckIn(date, {
    [getSampleActivityId('Sleep')]: 480,
    [getSampleActivityId('Work')]: 480,
    [getSampleActivityId('Commute')]: commuteMinutes,
    [getSampleActivityId('Meals & chores')]: 75,
    [getSampleActivityId('Social media')]: 105,
    [getSampleActivityId('Exercise')]: 30,
  });
}

/** Confirms one weekday per value of `commuteMinutes`, from Monday. */
function loadConfirmedWeekdays(commuteMinutes: number[]) {
  const checkIns = commuteMinutes.map((minutes, index) =>
    buildCommuteCheckIn(`2027-01-0${4 + index}`, minutes),
  );
  return loadSamplePlan({}, { checkIns });
}

async function confirmToday() {
  await launchWith(loadSamplePlan(), '/log');
  await pressButton('Today went as planned');
}

describe('day check-in', () => {
  test('one tap confirms a weekday with 3 h 30 min free', async () => {
    await confirmToday();

    expect(listGroupTexts('Day confirmed')).toContain('3 h 30 min free');
    expect(getRadio(/6 January, confirmed$/)).toBeOnTheScreen();
  });

  test('confirming a day creates no log entry', async () => {
    await confirmToday();

    const { history } = await readStoredContent();
    expect(history.checkIns).toHaveLength(1);
    expect(history.logEntries).toEqual([]);
  });

  test('Undo reopens the day', async () => {
    await confirmToday();

    await pressButton('Undo');

    expect(getButton('Today went as planned')).toBeOnTheScreen();
  });

  test('raising Commute to 120 leaves 2 h 30 min free, on track for 30.5 h', async () => {
    await confirmToday();

    await pressButton('Day confirmed');
    await pressButton('Increase Commute', 12);
    await pressButton('Save');

    expect(listGroupTexts('Day confirmed')).toContain('2 h 30 min free');
    await selectTab('Overview');
    expect(listGroupTexts('On track for')).toEqual(['On track for', '30.5 h']);
  });

  test('clearing a check-in reopens the day', async () => {
    await confirmToday();

    await pressButton('Day confirmed');
    await pressButton('Clear');

    expect(getButton('Today went as planned')).toBeOnTheScreen();
  });

  test('an unplanned activity reduces the free time before saving', async () => {
    await launchWith(loadSamplePlan(), '/log');
    await pressButton('It went differently');

    await pressButton('Add something unplanned');
    await selectOption('Study');

    expect(screen.getByText('3 h free')).toBeOnTheScreen();
  });

  test('a total over the length of the day cannot be confirmed', async () => {
    await launchWith(buildPlanContent({ Work: 1410, Lunch: 30 }), '/check-in');

    await pressButton('Increase Lunch');

    expect(getAlert('Day exceeds 24 h by 5 min')).toBeOnTheScreen();
    expect(getButton('Confirm day')).toBeDisabled();
  });

  test('a stepper stops at the logged minutes', async () => {
    await launchWith(loadSample(), '/log');

    await pressButton('Confirm day');

    expect(listGroupTexts('1 h 20 min logged')).toContain('Commute');
    expect(getButton('Decrease Commute')).toBeDisabled();
  });

  test.each(['/log', '/check-in'])('a future date cannot be confirmed at %s', async (path) => {
    await launchWith(loadSamplePlan(), `${path}?date=2027-01-07`);

    expect(screen.getByText(/^This day is still ahead/)).toBeOnTheScreen();
    expect(queryButton(/went as planned|Confirm day/)).toBeNull();
  });
});

describe('weekly review', () => {
  const CORRECTION_LABEL = 'Update plan to 1 h 20 min';

  test('three weekdays with Commute at 75, 80 and 85 offer 80', async () => {
    await launchWith(loadConfirmedWeekdays([75, 80, 85]), '/review');

    expect(
      screen.getByText('Commute took 1 h 20 min on 3 weekdays; you planned 1 h'),
    ).toBeOnTheScreen();
  });

  test('two weekdays offer no correction', async () => {
    await launchWith(loadConfirmedWeekdays([75, 85]), '/review');

    expect(listGroupTexts('2 h 40 min of 2 h')).toContain('Commute');
    expect(queryButton(/^Update plan/)).toBeNull();
  });

  test('one tap applies a correction to the plan', async () => {
    await launchWith(loadConfirmedWeekdays([75, 80, 85]), '/review');

    await pressButton(CORRECTION_LABEL);
    await pressButton('Back');

    expect(getChartLabel('Weekday')).toContain('Commute 1 h 20 min');
  });

  test('Undo offers the correction again', async () => {
    await launchWith(loadConfirmedWeekdays([75, 80, 85]), '/review');
    await pressButton(CORRECTION_LABEL);
    expect(queryButton(CORRECTION_LABEL)).toBeNull();

    await pressButton('Undo');

    expect(getButton(CORRECTION_LABEL)).toBeOnTheScreen();
  });

  test('without a confirmed day it leads to the Log', async () => {
    await launchWith(loadSamplePlan(), '/review');

    await pressButton('Confirm a day');

    expect(getButton('Today went as planned')).toBeOnTheScreen();
  });

  test('without a plan it asks for one', async () => {
    await launchWith(buildEmptyContent(), '/review');

    expect(screen.getByText(/^Describe your week first/)).toBeOnTheScreen();
  });

  test('changing the plan and the goal today changes no earlier week', async () => {
    setDate(device, '2027-01-13');
    await launchWith(loadConfirmedWeekdays([120]));
    await deleteActivity('Exercise');
    await pressButton('Goal 35 h');
    await pressButton('Increase Weekly goal');
    await pressButton('Save');

    await pressButton('Weekly review');
    expect(listGroupTexts('Goal 35.5 h')).toEqual(['35 h', '35 h planned', 'Goal 35.5 h']);
    await pressButton('Previous week');

    expect(listGroupTexts('Goal 35 h')).toEqual(['30.5 h', '31.5 h planned', 'Goal 35 h']);
  });

  test('reads only the months that it shows', async () => {
    const { data } = await loadSample();

    await launchWith({ data, history: generateHistory(data, TODAY, 200) }, '/review');

    expect(
      listValueNames(device.storage.readKeys).filter((name) => name.startsWith('checkIns/')),
    ).toEqual(['checkIns/2026-10', 'checkIns/2026-11', 'checkIns/2026-12', 'checkIns/2027-01']);
  });
});
