import { getDayRange, type IsoDate } from '@/domain/dates';
import { buildDayReport } from '@/domain/dayReport';
import { getActivityMinutes, getPlan } from '@/domain/plan';
import { buildReview, getReviewRange } from '@/domain/review';
import { generateHistory } from '@test/factories/history';
import { buildEntry, buildRevision, TODAY } from '@test/factories/records';
import {
  buildContent,
  createAddEntryAction,
  createSetWorkAction,
  launchApp,
  launchAppWith,
  listValueNames,
  loadHistory,
  readContent,
  setDate,
} from '@test/factories/store';

import { actions } from './actions';
import type { AppStore } from './appStore';
import { selectHistory } from './history';

async function getPlannedWorkMinutes(store: AppStore, date: IsoDate): Promise<number> {
  const history = await loadHistory(store, getDayRange(date));
  const { data, today } = store.getState();
  const report = buildDayReport({ history, currentPlan: getPlan(data), today }, date);
  return getActivityMinutes(report.plan.weekday, 'work');
}

async function listRevisionDates(store: AppStore): Promise<IsoDate[]> {
  return (await readContent(store)).history.planRevisions.map((revision) => revision.date);
}

describe('loading', () => {
  async function launchWithOneYear() {
    const { data } = buildContent();
    const app = await launchAppWith({ data, history: generateHistory(data, TODAY, 365) });
    app.device.storage.readKeys = [];
    return app;
  }

  test('selectHistory returns null until the range is loaded', async () => {
    const { store } = await launchAppWith();

    expect(selectHistory(store.getState().cache, getDayRange(TODAY))).toBeNull();
  });

  test('a range contains the entries of its dates only', async () => {
    const dates = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02'];
    const logEntries = dates.map((date) => buildEntry({ id: date, date }));
    const { store } = await launchAppWith(buildContent({}, { logEntries }));

    const history = await loadHistory(store, { from: '2026-12-31', to: '2027-01-01' });

    expect(history.logEntries.map((entry) => entry.date)).toEqual(['2026-12-31', '2027-01-01']);
  });

  test('the weekly review reads only the months that it shows', async () => {
    const { device, store } = await launchWithOneYear();

    await store.loadHistory(getReviewRange(TODAY, 'monday'));

    const months = listValueNames(device.storage.readKeys).map((name) => name.split('/')[1]);
    expect([...new Set(months)]).toEqual(['2026-10', '2026-11', '2026-12', '2027-01']);
  });

  test('a loaded month is not read again', async () => {
    const { device, store } = await launchWithOneYear();
    await store.loadHistory(getDayRange('2026-06-10'));
    device.storage.readKeys = [];

    await store.loadHistory(getDayRange('2026-06-20'));

    expect(device.storage.readKeys).toEqual([]);
  });

  test('saving to a month that is not loaded keeps its other entries', async () => {
    const logEntries = [buildEntry({ date: '2026-06-20' })];
    const { store } = await launchAppWith(buildContent({}, { logEntries }));

    await store.dispatch(createAddEntryAction('2026-06-10'));

    const { history } = await readContent(store);
    expect(history.logEntries.map((entry) => entry.date)).toEqual(['2026-06-10', '2026-06-20']);
  });
});

describe('plan revisions', () => {
  test('changing Work from 540 to 480 today leaves yesterday at 540', async () => {
    const { device, store } = await launchAppWith();

    await store.dispatch(createSetWorkAction(480));

    const restarted = await launchApp(device);
    expect(await getPlannedWorkMinutes(restarted.store, '2027-01-05')).toBe(540);
  });

  test('a change stays in force in later months that have no revision', async () => {
    const { device, store } = await launchAppWith();
    await store.dispatch(createSetWorkAction(480));
    setDate(device, '2027-05-03');

    await store.dispatch(createSetWorkAction(300));

    const restarted = await launchApp(device);
    expect(await getPlannedWorkMinutes(restarted.store, '2027-03-15')).toBe(480);
  });

  test.each([
    ['before the first month', '2026-01-15', 100],
    ['before the first revision of the first month', '2026-03-09', 100],
    ['of a revision', '2026-06-20', 200],
    ["before a month's first revision", '2026-06-19', 100],
    ['after the last revision', '2026-12-31', 300],
  ])('a date %s uses the revision in force', async (_name, date, expectedMinutes) => {
    const planRevisions = [
      buildRevision('2026-03-10', { weekday: { work: 100 } }),
      buildRevision('2026-06-20', { weekday: { work: 200 } }),
      buildRevision('2026-06-25', { weekday: { work: 300 } }),
    ];
    const { store } = await launchAppWith(buildContent({}, { planRevisions }));

    expect(await getPlannedWorkMinutes(store, date)).toBe(expectedMinutes);
  });

  test('two changes on one date keep one revision', async () => {
    const { store } = await launchAppWith();

    await store.dispatch(createSetWorkAction(480));
    await store.dispatch(createSetWorkAction(420));

    expect(await listRevisionDates(store)).toEqual(['2026-12-01', '2027-01-06']);
  });

  test('a change outside the plan creates no revision', async () => {
    const { store } = await launchAppWith();

    await store.dispatch(actions.updateSettings({ language: 'de' }));

    expect(await listRevisionDates(store)).toEqual(['2026-12-01']);
  });

  test('the end of onboarding creates the first revision', async () => {
    const { device, store } = await launchApp();
    await store.dispatch(actions.setSleepMinutes({ weekday: 480, weekend: 540 }));
    setDate(device, '2027-01-08');

    await store.dispatch(actions.updateSettings({ onboardingDone: true }));

    expect(await listRevisionDates(store)).toEqual(['2027-01-08']);
  });

  test("a change after a westward flight supersedes the next date's revision", async () => {
    const { device, store } = await launchAppWith();
    setDate(device, '2027-02-01');
    await store.dispatch(createSetWorkAction(480));
    setDate(device, '2027-01-31');
    const restarted = await launchApp(device);

    await restarted.store.dispatch(createSetWorkAction(420));

    expect(await listRevisionDates(restarted.store)).toEqual(['2026-12-01', '2027-01-31']);
  });

  test('changing the plan and the goal today changes no earlier week of the review', async () => {
    const { store } = await launchAppWith();

    await store.dispatch(createSetWorkAction(480));
    await store.dispatch(actions.updateGoal({ weeklyFreeHours: 40 }));

    const history = await loadHistory(store, getReviewRange(TODAY, 'monday'));
    const source = { history, currentPlan: getPlan(store.getState().data), today: TODAY };
    expect(buildReview(source, 'monday').slice(-3)).toMatchObject([
      { plannedFreeMinutes: 7380, goalHours: 0 },
      { plannedFreeMinutes: 7380, goalHours: 0 },
      { plannedFreeMinutes: 7560, goalHours: 40 },
    ]);
  });
});
