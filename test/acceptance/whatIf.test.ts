import { fireEvent } from '@testing-library/react-native';

import {
  advanceTime,
  buildPlanContent,
  device,
  getButton,
  getChartLabel,
  getHeading,
  getRadio,
  getWeeklyFreeText,
  launchWith,
  listGroupTexts,
  listRows,
  listTexts,
  loadSamplePlan,
  pressButton,
  queryButton,
  recordRenders,
  runEvent,
  screen,
  SECOND,
  selectOption,
  selectTab,
  toggleCheckbox,
  toggleSwitch,
  typeText,
} from './harness';

const DECREASE_LABEL = 'Decrease change per day';

/** The week has 138 h free, and the editor starts at 30 minutes less on weekdays. */
async function openSocialMediaPlan() {
  await launchWith(
    buildPlanContent({ 'Social media': 120 }, { 'Social media': 20, Sleep: 580 }),
    '/what-if',
  );
  await selectOption('Social media');
}

async function openSampleScenario() {
  await launchWith(loadSamplePlan(), '/what-if');
  await pressButton('Cycle to work');
}

async function getOverviewFreeText() {
  await selectTab('Overview');
  return getWeeklyFreeText();
}

describe('a scenario of 30 minutes less on weekdays', () => {
  test('shows +2.5 h and the new weekly total', async () => {
    await openSocialMediaPlan();

    expect(listGroupTexts('You would gain')).toEqual(
      expect.arrayContaining(['+2.5 h', 'a week, or 130 h a year', 'Now 138 h', '140.5 h free']),
    );
  });

  test('is saved with its effect and leaves the Overview unchanged', async () => {
    await openSocialMediaPlan();

    await pressButton('Save');

    expect(listRows('Social media −30 min')).toEqual([
      ['Social media −30 min', '−30 min on weekdays', '+2.5 h'],
    ]);
    expect(await getOverviewFreeText()).toBe('138 h');
  });

  test('raises the Overview by 2.5 h when applied', async () => {
    await openSocialMediaPlan();

    await pressButton('Apply');

    expect(await getOverviewFreeText()).toBe('140.5 h');
  });

  test('is reverted by Undo', async () => {
    await openSocialMediaPlan();
    await pressButton('Apply');

    await pressButton('Undo');

    expect(await getOverviewFreeText()).toBe('138 h');
  });

  test('is applied once by a double tap', async () => {
    await openSocialMediaPlan();
    const applyButton = getButton('Apply');

    await runEvent(() => {
      fireEvent.press(applyButton);
      fireEvent.press(applyButton);
    });

    expect(getButton('Apply')).toBeDisabled();
    expect(await getOverviewFreeText()).toBe('140.5 h');
  });
});

describe('clamping', () => {
  test('a cut beyond a block frees only that block and says so', async () => {
    await openSocialMediaPlan();

    await selectOption('Both');
    await pressButton(DECREASE_LABEL, 6);

    expect(listGroupTexts('You would gain')).toContain('+5 h 40 min');
    expect(screen.getByText(/^Weekend: only 20 min is planned/)).toBeOnTheScreen();
  });

  test('an increase beyond the day adds only its free time and says so', async () => {
    await launchWith(buildPlanContent({ Work: 1420 }), '/what-if');

    await pressButton('Increase change per day', 12);

    expect(listGroupTexts('It would cost you')).toContain('−1 h 40 min');
    expect(screen.getByText('Weekdays: only 20 min more fits into the day.')).toBeOnTheScreen();
  });
});

describe('a saved scenario', () => {
  test('cannot be applied twice', async () => {
    await openSampleScenario();
    await pressButton('Apply');

    await pressButton('Cycle to work');

    expect(getButton('Applied')).toBeDisabled();
  });

  test('can be renamed', async () => {
    await openSampleScenario();

    await typeText('Name', 'Work from home');
    await pressButton('Save');

    expect(listRows('−20 min on weekdays')).toEqual([
      ['Work from home', '−20 min on weekdays', '+1 h 40 min'],
    ]);
  });

  test('returns with Undo after its deletion', async () => {
    await openSampleScenario();
    await pressButton('Delete');
    expect(queryButton('Cycle to work')).toBeNull();

    await pressButton('Undo');

    expect(getButton('Cycle to work')).toBeOnTheScreen();
  });

  test('is recomputed when the plan changes', async () => {
    await launchWith(loadSamplePlan(), '/weekend-days');

    await toggleCheckbox('Friday');
    await pressButton('Save');
    await selectTab('What-if');

    expect(listGroupTexts('Cycle to work')).toContain('+1 h 20 min');
  });
});

test('the activity sheet opens What-if with its activity selected', async () => {
  await launchWith(loadSamplePlan());

  await pressButton('Commute');
  await pressButton('What if…');

  expect(getRadio('Commute')).toBeChecked();
});

describe('holding the stepper', () => {
  /** Holds for ten repeats after the first step, which changes −30 minutes to −85. */
  async function holdStepper() {
    const button = getButton(DECREASE_LABEL);
    fireEvent(button, 'longPress');
    for (let repeatIndex = 0; repeatIndex < 10; repeatIndex += 1) await advanceTime(90);
    fireEvent(button, 'pressOut');
  }

  beforeEach(() => launchWith(loadSamplePlan(), '/what-if'));

  test('repeats the step until the release', async () => {
    await holdStepper();
    await advanceTime(SECOND);

    expect(screen.getByText('−85 min')).toBeOnTheScreen();
  });

  test('renders only the controls and the result', async () => {
    const { rootRenderCounts, componentNames } = await recordRenders(holdStepper);

    expect(rootRenderCounts).toEqual({ ScenarioEditor: 11, StepButton: 1 });
    expect(componentNames).not.toContain('ActivityChips');
  });

  test('writes nothing to storage', async () => {
    await holdStepper();

    expect(device.storage.writtenKeys).toEqual([]);
  });
});

test('selecting an activity, unlike a step, renders the screen and its chips', async () => {
  await launchWith(loadSamplePlan(), '/what-if');

  const { rootRenderCounts, componentNames } = await recordRenders(() => selectOption('Commute'));

  expect(rootRenderCounts).toEqual({ WhatIfScreen: 1 });
  expect(componentNames).toContain('ActivityChips');
});

describe('suggested cuts', () => {
  test('the sample has the single suggestion of 30 minutes less social media', async () => {
    await launchWith(loadSamplePlan(), '/what-if');

    await pressButton('Suggested cuts');

    expect(screen.getAllByRole('switch').map(listTexts)).toEqual([
      ['Social media', '−30 min a day\n+3.5 h free a week'],
    ]);
    expect(screen.getByText('This reaches your goal of 35 h.')).toBeOnTheScreen();
  });

  async function applyCutsExceptChores() {
    await launchWith(loadSamplePlan({ goal: { weeklyFreeHours: 0 } }), '/suggested-cuts');
    await toggleSwitch('Meals & chores');
    await pressButton('Apply to my plan');
  }

  test('a cut that is switched off is not applied', async () => {
    await applyCutsExceptChores();

    expect(getChartLabel('Weekday')).toContain(
      'Commute 45 min, Meals & chores 1 h 15 min, Social media 55 min',
    );
  });

  test('one Undo reverts all applied cuts', async () => {
    await applyCutsExceptChores();

    await pressButton('Undo');

    expect(getWeeklyFreeText()).toBe('31.5 h');
  });

  test('an unreachable goal says how close the cuts get', async () => {
    await launchWith(loadSamplePlan({ goal: { weeklyFreeHours: 50 } }), '/suggested-cuts');

    expect(screen.getByText('This gets you within 8 h of your goal of 50 h.')).toBeOnTheScreen();
  });

  test('a plan with only work has nothing to trim', async () => {
    await launchWith(buildPlanContent({ Work: 540 }), '/suggested-cuts');

    expect(getHeading('Nothing to trim')).toBeOnTheScreen();
  });
});
