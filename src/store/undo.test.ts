import { buildEntry, buildScenario, TODAY } from '@test/factories/records';
import {
  buildContent,
  createAddEntryAction,
  createSetWorkAction,
  launchAppWith,
  readContent,
  readContentAfterRestart,
} from '@test/factories/store';

import { actions } from './actions';

const CONTENT = buildContent(
  { scenarios: [buildScenario()] },
  { logEntries: [buildEntry({ id: 'first' }), buildEntry({ id: 'second' })] },
);

test('undo restores a deleted entry at its index', async () => {
  const { device, store } = await launchAppWith(CONTENT);
  const { undoAction } = await store.dispatch(actions.deleteEntry({ id: 'first', date: TODAY }));

  await store.dispatch(undoAction);

  const { history } = await readContentAfterRestart(device);
  expect(history.logEntries.map((entry) => entry.id)).toEqual(['first', 'second']);
});

test('undo removes both parts of an entry that spans two months', async () => {
  const { store } = await launchAppWith();
  const { undoAction } = await store.dispatch(createAddEntryAction('2026-12-31', '22:00', 480));

  await store.dispatch(undoAction);

  expect((await readContent(store)).history.logEntries).toEqual([]);
});

test('undo restores the plan and the scenario after applying it', async () => {
  const { store } = await launchAppWith(CONTENT);
  const { undoAction } = await store.dispatch(actions.applyScenario('scenario'));

  await store.dispatch(undoAction);

  expect(store.getState().data).toMatchObject({
    planBlocks: [{ minutes: 540 }],
    scenarios: [{ appliedAt: null }],
  });
});

test("undo restores the plan in today's revision", async () => {
  const { store } = await launchAppWith();
  const { undoAction } = await store.dispatch(createSetWorkAction(480));

  await store.dispatch(undoAction);

  expect((await readContent(store)).history.planRevisions.at(-1)).toMatchObject({
    date: TODAY,
    weekday: [{ activityId: 'work', minutes: 540 }],
  });
});

test('undo keeps a badge that the commit unlocked', async () => {
  const { store } = await launchAppWith();
  const { undoAction } = await store.dispatch(actions.updateGoal({ weeklyFreeHours: 40 }));

  await store.dispatch(undoAction);

  const badges = store.getState().data.achievements.filter((badge) => badge.unlockedAt);
  expect(badges.map((badge) => badge.id)).toEqual(['weekly_goal-1']);
});

test('undo is refused after another commit, whose change it would discard', async () => {
  const { store } = await launchAppWith();
  const { undoAction } = await store.dispatch(createSetWorkAction(480));
  await store.dispatch(actions.updateSettings({ language: 'de' }));

  await expect(store.dispatch(undoAction)).rejects.toThrow(
    'Commit 1 cannot be undone after commit 2',
  );
});

test('undo is refused after all data is deleted', async () => {
  const { store } = await launchAppWith();
  const { undoAction } = await store.dispatch(createSetWorkAction(480));
  await store.deleteAllData();

  await expect(store.dispatch(undoAction)).rejects.toThrow('cannot be undone');
});

test('undo can be retried after a failed write', async () => {
  const { device, store } = await launchAppWith();
  const { undoAction } = await store.dispatch(createSetWorkAction(480));
  device.storage.remainingWriteCount = 0;
  await expect(store.dispatch(undoAction)).rejects.toThrow('Failed to write');
  device.storage.remainingWriteCount = Infinity;

  await store.dispatch(undoAction);

  expect(store.getState().data.planBlocks).toMatchObject([{ minutes: 540 }]);
});
