import {
  addBlock,
  answerDialog,
  device,
  getButton,
  getChartLabel,
  getDialog,
  getHeading,
  getRadio,
  getWeeklyFreeText,
  launchApp,
  listGroupTexts,
  pickFile,
  pressButton,
  relaunchApp,
  SAMPLE_JSON,
  screen,
  selectOption,
  typeDuration,
  typeText,
} from './harness';

async function openSleepStep() {
  await launchApp();
  await pressButton('Continue');
  await pressButton('Start from blank');
}

/** Enters sleep 480, work 540 and commute 60 on a weekday, and sleep 540 on a weekend day. */
async function openGoalStep() {
  await openSleepStep();
  await typeDuration(8, 0, 'Weekday sleep');
  await pressButton('Continue');
  await addBlock('Work', 9);
  await addBlock('Commute', 1);
  await pressButton('Continue', 2);
}

test('a blank start leads to 6 h free on a weekday, 15 h on a weekend day and 60 h a week', async () => {
  await openGoalStep();

  await pressButton('Skip for now');

  expect(getChartLabel('Weekday')).toBe('Weekday: 6 h free, Sleep 8 h, Work 9 h, Commute 1 h');
  expect(getChartLabel('Weekend day')).toBe('Weekend day: 15 h free, Sleep 9 h');
  expect(getWeeklyFreeText()).toBe('60 h');
});

test('three taps lead from the first launch to the free hours', async () => {
  await launchApp();

  await pressButton('Continue');
  await selectOption(/^Office job/);
  await pressButton('See my week');

  expect(getWeeklyFreeText()).toBe('29 h');
});

test('a restart keeps the week and skips onboarding', async () => {
  await openGoalStep();
  await pressButton('Skip for now');

  await relaunchApp();

  expect(getWeeklyFreeText()).toBe('60 h');
});

test('a goal typed with a decimal comma shows on the Overview', async () => {
  await openGoalStep();

  await pressButton(/^Weekly goal: /);
  await typeText('Hours', '62,5');
  await pressButton('Set goal');

  expect(listGroupTexts('Goal 62.5 h')).toEqual(['Goal 62.5 h', '2.5 h to go']);
});

test('the first supported device language is preselected', async () => {
  device.locale.preferences.languageTags = ['ja-JP', 'sk-SK', 'de-DE'];

  await launchApp();

  expect(getRadio('Slovenčina')).toBeChecked();
});

test('a deep link does not skip onboarding', async () => {
  await launchApp('/settings');

  expect(getHeading('How much free time do you really have?')).toBeOnTheScreen();
});

describe('going back', () => {
  test('keeps the unsaved sleep duration', async () => {
    await openSleepStep();
    await typeDuration(6, 45, 'Weekday sleep');

    await pressButton('Back');
    await pressButton('Start from blank');

    expect(getButton(/^Weekday sleep: 6 h 45 min/)).toBeOnTheScreen();
  });

  test('edits the one Sleep block and keeps the other blocks', async () => {
    await openGoalStep();

    await pressButton('Back', 3);
    await pressButton('Decrease Weekday sleep');
    await pressButton('Continue');

    expect(getChartLabel('Weekday')).toBe(
      'Weekday: 6 h 15 min free, Sleep 7 h 45 min, Work 9 h, Commute 1 h',
    );
  });

  test('keeps the unsaved goal', async () => {
    await openGoalStep();
    await pressButton('Increase Weekly goal');

    await pressButton('Back');
    await pressButton('Continue');

    expect(getButton(/^Weekly goal: 65.5 h/)).toBeOnTheScreen();
  });

  test('asks before a template replaces the described days', async () => {
    await openGoalStep();

    await pressButton('Back', 4);
    await selectOption(/^Student/);
    await pressButton('See my week');

    expect(getDialog().title).toBe('Start over?');
  });
});

test('restoring a backup on the first page opens its Overview', async () => {
  await launchApp();

  await pickFile('Restore a backup', SAMPLE_JSON);
  await answerDialog('Import');

  expect(screen.getByText('Backup imported')).toBeOnTheScreen();
  expect(getWeeklyFreeText()).toBe('31.5 h');
});
