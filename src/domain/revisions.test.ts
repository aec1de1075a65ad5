import { buildData, buildDay, buildRevision, TODAY } from '@test/factories/records';

import { findRevision, getRequiredRevision } from './revisions';
import { updateGoal, updateSettings } from './settings';

describe('findRevision', () => {
  const revisions = [buildRevision('2027-01-04'), buildRevision('2027-01-08')];

  test.each([
    ['between two revisions uses the earlier', '2027-01-07', '2027-01-04'],
    ['of a revision uses that revision', '2027-01-08', '2027-01-08'],
    ['before the first revision uses the first', '2026-12-01', '2027-01-04'],
  ])('a date %s', (_description, date, expectedDate) => {
    expect(findRevision(revisions, date)?.date).toBe(expectedDate);
  });
});

describe('getRequiredRevision', () => {
  const data = buildData({ planBlocks: buildDay('weekday', { work: 540 }) });
  const onboardingData = updateSettings(data, { onboardingDone: false });

  test('records a changed Current plan under the date of today', () => {
    const nextData = { ...data, planBlocks: buildDay('weekday', { work: 480 }) };

    expect(getRequiredRevision(data, nextData, TODAY)).toEqual({
      date: '2027-01-06',
      weekday: [{ activityId: 'work', minutes: 480 }],
      weekend: [],
      weekendDays: [6, 7],
      goalHours: 0,
    });
  });

  test('records a changed goal', () => {
    const nextData = updateGoal(data, { weeklyFreeHours: 35 });

    expect(getRequiredRevision(data, nextData, TODAY)?.goalHours).toBe(35);
  });

  test('records changed weekend days', () => {
    const nextData = updateSettings(data, { weekendDays: [5] });

    expect(getRequiredRevision(data, nextData, TODAY)?.weekendDays).toEqual([5]);
  });

  test('ignores a change of the Ideal plan', () => {
    const planBlocks = [...data.planBlocks, ...buildDay('weekday', { work: 300 }, 'ideal')];

    expect(getRequiredRevision(data, { ...data, planBlocks }, TODAY)).toBeNull();
  });

  test('records nothing during onboarding', () => {
    const nextData = updateGoal(onboardingData, { weeklyFreeHours: 35 });

    expect(getRequiredRevision(onboardingData, nextData, TODAY)).toBeNull();
  });

  test('records the first revision when onboarding ends', () => {
    expect(getRequiredRevision(onboardingData, data, TODAY)?.date).toBe('2027-01-06');
  });
});
