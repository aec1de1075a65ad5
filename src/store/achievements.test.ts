import { getAchievementProgress } from '@/domain/achievements';
import type { IsoDate } from '@/domain/dates';
import { buildActivity, buildSession } from '@test/factories/records';
import {
  buildContent,
  importFile,
  launchApp,
  launchAppWith,
  type LaunchedApp,
  setDate,
} from '@test/factories/store';
import sampleFile from '@test/fixtures/sample-backup.json';

import { actions } from './actions';
import type { AppStore } from './appStore';

const ADD_ACTIVITY = actions.createActivity({
  name: 'Yoga',
  category: 'leisure',
  color: '#123456',
});
const SAVE_SETTINGS = actions.updateSettings({ keepAwake: true });

function listUnlockedIds(store: AppStore): string[] {
  const { achievements } = store.getState().data;
  return achievements.filter((badge) => badge.unlockedAt !== null).map((badge) => badge.id);
}

function countWeeksMet(store: AppStore): number {
  const { data, today } = store.getState();
  return getAchievementProgress(data, today).weekly_goal;
}

/** Sets the goal on `date`. The plan meets any goal up to the maximum, and 0 is no goal. */
async function setGoal({ device, store }: LaunchedApp, date: IsoDate, weeklyFreeHours: number) {
  setDate(device, date);
  await store.dispatch(actions.updateGoal({ weeklyFreeHours }));
}

describe('badges', () => {
  const activities = [buildActivity(), buildActivity({ id: 'study' })];

  test('the third activity unlocks the first activities badge with the current time', async () => {
    const { store } = await launchAppWith(buildContent({ activities }));

    const { unlockedAchievements } = await store.dispatch(ADD_ACTIVITY);

    expect(unlockedAchievements).toMatchObject([
      { id: 'activities-3', unlockedAt: '2027-01-06T11:00:00.000Z' },
    ]);
  });

  test('a badge is reported once', async () => {
    const { store } = await launchAppWith(buildContent({ activities }));
    await store.dispatch(ADD_ACTIVITY);

    expect((await store.dispatch(SAVE_SETTINGS)).unlockedAchievements).toEqual([]);
  });

  test('a badge stays unlocked after a deletion and a restart', async () => {
    const { device, store } = await launchAppWith(buildContent({ activities }));
    await store.dispatch(ADD_ACTIVITY);

    await store.dispatch(actions.deleteActivity('study'));

    expect(listUnlockedIds((await launchApp(device)).store)).toEqual(['activities-3']);
  });

  test('the first finished session unlocks the first focus badge', async () => {
    const { store } = await launchAppWith(buildContent({ focusSession: buildSession() }));

    await store.dispatch(actions.stopFocus({}));

    expect(listUnlockedIds(store)).toEqual(['focus-1']);
  });
});

describe('weeks met', () => {
  test('four saves in one week count once', async () => {
    const app = await launchAppWith();

    for (const date of ['2027-01-06', '2027-01-07', '2027-01-08', '2027-01-10']) {
      await setGoal(app, date, 40);
    }

    expect(countWeeksMet(app.store)).toBe(1);
  });

  test('weeks count while the app is closed', async () => {
    const app = await launchAppWith();
    await setGoal(app, '2027-01-06', 40);
    setDate(app.device, '2027-01-27');

    const { store } = await launchApp(app.device);

    expect(countWeeksMet(store)).toBe(4);
  });

  test('the first save after those weeks unlocks the badge for four', async () => {
    const app = await launchAppWith();
    await setGoal(app, '2027-01-06', 40);
    setDate(app.device, '2027-01-27');
    const { store } = await launchApp(app.device);

    const { unlockedAchievements } = await store.dispatch(SAVE_SETTINGS);

    expect(unlockedAchievements).toMatchObject([{ id: 'weekly_goal-4' }]);
  });

  test('a week that ends without a goal does not count', async () => {
    const app = await launchAppWith();
    await setGoal(app, '2027-01-06', 40);
    await setGoal(app, '2027-01-10', 0);

    await setGoal(app, '2027-01-11', 0);

    expect(countWeeksMet(app.store)).toBe(0);
  });

  test('weeks need not be consecutive', async () => {
    const app = await launchAppWith();
    await setGoal(app, '2027-01-06', 40);
    await setGoal(app, '2027-01-13', 0);

    await setGoal(app, '2027-02-03', 40);

    expect(countWeeksMet(app.store)).toBe(2);
  });

  test('a clock that goes back and forward counts no week twice', async () => {
    const app = await launchAppWith();

    for (const date of ['2027-01-06', '2027-01-20', '2027-01-06', '2027-01-20']) {
      await setGoal(app, date, 40);
    }

    expect(countWeeksMet(app.store)).toBe(3);
  });
});

describe('import', () => {
  const fileWithoutBadges = JSON.stringify({ ...sampleFile, achievements: [] });

  test('evaluates no achievements', async () => {
    const { store } = await launchApp();

    await importFile(store, fileWithoutBadges);

    expect(listUnlockedIds(store)).toEqual([]);
  });

  test('the next save evaluates them', async () => {
    const { store } = await launchApp();
    await importFile(store, fileWithoutBadges);

    await store.dispatch(SAVE_SETTINGS);

    expect(listUnlockedIds(store)).toEqual(['activities-3', 'activities-5', 'focus-1']);
  });
});
