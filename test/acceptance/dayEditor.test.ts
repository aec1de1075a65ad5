import { fireEvent } from '@testing-library/react-native';

import {
  addBlock,
  answerDialog,
  buildEmptyContent,
  buildPlanContent,
  deleteActivity,
  fillNewBlock,
  getAlert,
  getButton,
  getChartLabel,
  getWeeklyFreeText,
  launchWith,
  loadSamplePlan,
  openLink,
  pressButton,
  queryButton,
  runEvent,
  screen,
  selectOption,
  toggleCheckbox,
  typeDuration,
  typeText,
} from './harness';

const SHORT_DAY_LABEL = 'Weekday: 7 h free, Sleep 8 h, Work 9 h';

function openShortDay() {
  return launchWith(buildPlanContent({ Sleep: 480, Work: 540 }, { Sleep: 540 }), '/day-editor');
}

/** The weekday has 1400 minutes. */
function openFullDay() {
  return launchWith(buildPlanContent({ Sleep: 540, Work: 800, Commute: 60 }), '/day-editor');
}

async function openMenuItem(name: string) {
  await pressButton('More options');
  await pressButton(name);
}

describe('blocks', () => {
  test('a block that exceeds 24 hours cannot be saved', async () => {
    await openFullDay();

    await fillNewBlock('Meals', 1);

    expect(getAlert('Day exceeds 24 hours by 20 min')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('editing a block excludes its previous minutes from the total', async () => {
    await openFullDay();

    await pressButton('Commute');
    await typeDuration(1, 30);
    await pressButton('Save');

    expect(getChartLabel('Weekday')).toBe(
      'Weekday: 10 min free, Sleep 9 h, Work 13 h 20 min, Commute 1 h 30 min',
    );
  });

  test('a duration under 5 minutes cannot be saved', async () => {
    await openShortDay();

    await fillNewBlock('Meals', 0, 4);

    expect(getAlert('Enter a time from 5 min to 24 h')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('Undo restores a deleted block at its index', async () => {
    await openShortDay();
    await pressButton('Sleep');
    await pressButton('Delete');
    expect(getChartLabel('Weekday')).toBe('Weekday: 15 h free, Work 9 h');

    await pressButton('Undo');

    expect(getChartLabel('Weekday')).toBe(SHORT_DAY_LABEL);
  });

  test('a later change withdraws Undo', async () => {
    await openShortDay();
    await pressButton('Sleep');
    await pressButton('Delete');

    await pressButton('Work');
    await pressButton('Increase Duration');
    await pressButton('Save');

    expect(queryButton('Undo')).toBeNull();
  });

  test('the accessibility action "Move up" reorders a block', async () => {
    await openShortDay();

    await runEvent(() =>
      fireEvent(getButton('Work'), 'accessibilityAction', {
        nativeEvent: { actionName: 'moveUp' },
      }),
    );

    expect(getChartLabel('Weekday')).toBe('Weekday: 7 h free, Work 9 h, Sleep 8 h');
  });

  test('copying another day replaces the blocks', async () => {
    await openShortDay();

    await openMenuItem('Copy from another day');
    await pressButton('Current weekend day');

    expect(getChartLabel('Weekday')).toBe('Weekday: 15 h free, Sleep 9 h');
  });
});

describe('weekend days', () => {
  test('four shifts with 2 h free and three days off with 12 h free give 44 h', async () => {
    await launchWith(buildPlanContent({ Work: 1320 }, { Sleep: 720 }), '/day-editor');

    await openMenuItem('Weekend days');
    await toggleCheckbox('Friday');
    await pressButton('Save');
    await pressButton('Back');

    expect(getWeeklyFreeText()).toBe('44 h');
  });

  test('an empty selection cannot be saved', async () => {
    await launchWith(buildEmptyContent(), '/weekend-days');

    await toggleCheckbox('Saturday');
    await toggleCheckbox('Sunday');

    expect(getAlert('Choose 1 to 6 days')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });
});

describe('templates', () => {
  async function requestStudentTemplate() {
    await openShortDay();
    await openMenuItem('Templates');
    await selectOption(/^Student/);
    await pressButton('Apply to Current');
  }

  test('a confirmed template replaces the blocks', async () => {
    await requestStudentTemplate();

    await answerDialog('Replace');

    expect(getChartLabel('Weekday')).toBe(
      'Weekday: 5 h 5 min free, Sleep 8 h 30 min, Study 3 h 5 min, Work 2 h 40 min, ' +
        'Commute 1 h 30 min, Meals 1 h, Personal care 40 min, Social media 1 h 30 min',
    );
  });

  test('a cancelled template keeps the blocks', async () => {
    await requestStudentTemplate();

    await answerDialog('Cancel');
    await pressButton('Back');

    expect(getChartLabel('Weekday')).toBe(SHORT_DAY_LABEL);
  });

  test('Undo restores the blocks that a template replaced', async () => {
    await requestStudentTemplate();
    await answerDialog('Replace');

    await pressButton('Undo');

    expect(getChartLabel('Weekday')).toBe(SHORT_DAY_LABEL);
  });
});

describe('activities', () => {
  async function typeNewName(name: string) {
    await openShortDay();
    await pressButton('Add activity');
    await pressButton('New activity');
    await typeText('Name', name);
  }

  test.each([
    ['a blank name', '   ', 'Enter a name'],
    ['a name of 31 characters', 'x'.repeat(31), 'Use at most 30 characters'],
    ['an existing name in another case', ' wORK ', 'You already have an activity with this name'],
  ])('%s cannot be saved', async (_description, name, expectedError) => {
    await typeNewName(name);

    expect(getAlert(expectedError)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('a new name is saved trimmed', async () => {
    await typeNewName('  Dog walk ');

    await pressButton('Save');

    expect(getChartLabel('Weekday')).toBe('Weekday: 6 h free, Sleep 8 h, Work 9 h, Dog walk 1 h');
  });

  test('a typed name stays when the user declines to discard it', async () => {
    await typeNewName('Dog walk');

    await pressButton('Close');
    await answerDialog('Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dog walk');
  });

  test('a renamed activity shows its new name in the plan', async () => {
    await launchWith(buildPlanContent({ Work: 540 }));

    await pressButton('Work');
    await pressButton('Edit');
    await typeText('Name', 'Studio');
    await pressButton('Save');
    await pressButton('Close');

    expect(getChartLabel('Weekday')).toBe('Weekday: 15 h free, Studio 9 h');
  });

  test('deleting an activity frees its blocks', async () => {
    await launchWith(loadSamplePlan());

    await deleteActivity('Commute');

    expect(getWeeklyFreeText()).toBe('36.5 h');
  });

  test('a third activity shows the badge toast', async () => {
    await openShortDay();

    await addBlock('Meals', 1);

    expect(getAlert(/^Badges? unlocked: 3 activities/)).toBeOnTheScreen();
  });

  test('a third activity unlocks the first activities badge with the date of today', async () => {
    await openShortDay();

    await addBlock('Meals', 1);
    await openLink('/settings/achievements');

    expect(screen.getByLabelText('3 activities, unlocked on 6 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('5 activities, locked, 3 of 5')).toBeOnTheScreen();
  });
});
