import { loadSample } from '@test/factories/sample';

import {
  getButton,
  getHeading,
  getWeeklyFreeText,
  HOUR,
  launchApp,
  launchWith,
  loadSamplePlan,
  pressButton,
  queryButton,
  relaunchApp,
  screen,
  selectOption,
  toggleCheckbox,
  typeDuration,
} from './harness';

test('the shift work template takes the days off before it shows the week', async () => {
  await launchApp();
  await pressButton('Continue');
  await selectOption(/^Shift work/);

  await pressButton(/^Weekend days/);
  await toggleCheckbox('Friday');
  await pressButton('Save');
  await pressButton('See my week');

  expect(getWeeklyFreeText()).toBe('31 h');
});

test('a suggestion in onboarding opens the block sheet with its activity selected', async () => {
  await launchApp();
  await pressButton('Continue');
  await pressButton('Start from blank');
  await pressButton('Continue');

  await pressButton('Commute');

  expect(screen.getByRole('radio', { name: 'Commute' })).toBeChecked();
});

test('a check-in takes a typed duration', async () => {
  await launchWith(loadSamplePlan(), '/check-in');

  await typeDuration(2, 0, 'Commute');

  expect(screen.getByText('2 h 30 min free')).toBeOnTheScreen();
});

test('a check-in refuses a typed duration below the logged time', async () => {
  await launchWith(loadSample(), '/check-in');

  await typeDuration(0, 30, 'Commute');

  expect(getButton('Confirm day')).toBeDisabled();
});

test('a confirmed date shows no unlogged gap', async () => {
  await launchWith(loadSample(), '/log');
  expect(getButton(/^Unlogged/)).toBeOnTheScreen();

  await pressButton('Confirm day');
  await pressButton('Confirm day');

  expect(queryButton(/^Unlogged/)).toBeNull();
});

test('switching the day type of a confirmed date opens its check-in', async () => {
  await launchWith(loadSamplePlan(), '/log');
  await pressButton('Today went as planned');

  await pressButton('More options');
  await pressButton(/^Treat as a weekend day/);

  expect(getHeading('Day check-in')).toBeOnTheScreen();
});

describe('a timer without a target that ran for three days', () => {
  beforeEach(async () => {
    await launchWith(loadSamplePlan(), '/log');
    await pressButton('Start focus on Work');
    await relaunchApp('/focus', 72 * HOUR);
    await pressButton('Stop');
  });

  test('proposes the planned time of its activity', () => {
    expect(getButton('Log 8 h')).toBeEnabled();
  });

  test('opens the date of the logged entry', async () => {
    await pressButton('Log 8 h');

    expect(getHeading('6 Jan')).toBeOnTheScreen();
  });
});
