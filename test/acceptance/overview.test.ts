import { fireEvent } from '@testing-library/react-native';

import { buildEntry } from '@test/factories/records';

import {
  buildEmptyContent,
  buildPlanContent,
  getChartLabel,
  getHeading,
  getRadio,
  getWeeklyFreeText,
  launchWith,
  listGroupTexts,
  listRows,
  loadSamplePlan,
  loadSamplePlanWithoutIdeal,
  pressButton,
  pressElement,
  screen,
  selectOption,
  selectTab,
} from './harness';

test('an empty plan shows no figure and leads to the Day editor', async () => {
  await launchWith(buildEmptyContent());
  expect(screen.queryByText('Free per week')).toBeNull();

  await pressButton('Describe a typical day');

  expect(getHeading('Your day')).toBeOnTheScreen();
});

test('the sample shows 31.5 h and the distance to its goal', async () => {
  await launchWith(loadSamplePlan());

  expect(getWeeklyFreeText()).toBe('31.5 h');
  expect(listGroupTexts('Goal 35 h')).toEqual(['Goal 35 h', '3.5 h to go']);
});

test('3590 free minutes show as 60 h and meet a goal of 60 h', async () => {
  await launchWith(
    buildPlanContent({ Work: 1080 }, { Sleep: 545 }, { goal: { weeklyFreeHours: 60 } }),
  );

  expect(getWeeklyFreeText()).toBe('60 h');
  expect(screen.getByText('Goal met')).toBeOnTheScreen();
});

test('the sample offers to win back 9 h, which opens Compare', async () => {
  await launchWith(loadSamplePlan());

  await pressButton('Win back 9 h this week');

  expect(getHeading('Compare')).toBeOnTheScreen();
});

test('without an Ideal plan, the time to win back opens the suggested cuts', async () => {
  await launchWith(loadSamplePlanWithoutIdeal());

  await pressButton(/^Win back /);

  expect(getHeading('Suggested cuts')).toBeOnTheScreen();
});

test('a donut slice opens its activity', async () => {
  await launchWith(loadSamplePlan());
  const donut = screen.getByRole('img', { name: /^Weekday: / });

  // Work spans the middle third of the ring, so it contains the lowest point.
  fireEvent(donut, 'pressIn', { nativeEvent: { locationX: 71, locationY: 135 } });
  await pressElement(donut);

  expect(getHeading('Work')).toBeOnTheScreen();
});

test('the estimate is 168 h minus the time logged so far', async () => {
  await launchWith(loadSamplePlan({}, { logEntries: [buildEntry({ minutes: 90 })] }));

  expect(screen.getByText('166 h 30 min')).toBeOnTheScreen();
});

test('a day of this week opens its date in the Log', async () => {
  await launchWith(loadSamplePlan());

  await pressButton(/^Monday,? 4 January, not confirmed/);

  expect(getHeading('4 Jan')).toBeOnTheScreen();
});

describe('Compare', () => {
  test('shows the weekly total that the Ideal plan frees', async () => {
    await launchWith(loadSamplePlan(), '/compare');

    expect(listGroupTexts('Your ideal week frees')).toEqual([
      'Your ideal week frees',
      '+9 h',
      '31.5 h → 40.5 h',
    ]);
  });

  test('lists the differences per day and per week, largest first', async () => {
    await launchWith(loadSamplePlan(), '/compare');

    expect(listRows(/ a day$/).slice(0, 2)).toEqual([
      ['Social media', '1 h 45 min → 45 min', '−60 min a day', '−5 h a week'],
      ['Commute', '1 h → 40 min', '−20 min a day', '−1 h 40 min a week'],
    ]);
  });

  test('asks for a Current plan first', async () => {
    await launchWith(buildEmptyContent(), '/compare');

    expect(getHeading('No plan yet')).toBeOnTheScreen();
  });

  test('starts a missing Ideal plan as a copy of Current', async () => {
    await launchWith(buildPlanContent({ Work: 540 }), '/compare');

    await pressButton('Copy from Current');

    expect(getRadio('Ideal')).toBeChecked();
    expect(getChartLabel('Weekday')).toBe('Weekday: 15 h free, Work 9 h');
  });

  test('shows the Current day in place of an empty Ideal day', async () => {
    await launchWith(buildPlanContent({ Work: 540 }, { Sleep: 600 }), '/day-editor?schedule=ideal');
    await pressButton('Copy from Current');
    await pressButton('Back');

    await selectTab('Compare');
    await selectOption('Weekend');

    expect(getChartLabel('Ideal')).toBe('Ideal: 14 h free, Sleep 10 h');
    expect(screen.getByText(/^You have no Ideal version of this day yet/)).toBeOnTheScreen();
  });
});
