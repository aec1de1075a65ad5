import { createInitialData, updateGoal, updateSettings } from './settings';

const data = createInitialData({ language: 'sk', weekStart: 'sunday' });

test('starts without an activity', () => {
  expect(data.activities).toEqual([]);
});

test('starts without a goal', () => {
  expect(data.goal.weeklyFreeHours).toBe(0);
});

test('defaults the weekend to Saturday and Sunday, independent of the week start', () => {
  expect(data.settings.weekendDays).toEqual([6, 7]);
});

test('keeps the settings that an update omits', () => {
  const { settings } = updateSettings(data, { weekendDays: [5] });

  expect(settings).toMatchObject({ language: 'sk', weekStart: 'sunday', weekendDays: [5] });
});

test('keeps the reminder when the goal changes', () => {
  expect(updateGoal(data, { weeklyFreeHours: 38.5 }).goal).toEqual({
    weeklyFreeHours: 38.5,
    reminderEnabled: false,
    reminderWeekday: 7,
    reminderTime: '18:00',
  });
});
