import { MS_PER_MINUTE } from '@/domain/dates';
import { DayOverflowError } from '@/domain/errors';
import { InvalidDataError } from '@/persistence/errors';
import { buildEntry, buildSession, getLocalTime, TODAY } from '@test/factories/records';
import {
  buildContent,
  createAddEntryAction,
  createSetWorkAction,
  importFile,
  launchApp,
  launchAppWith,
  listValueNames,
  readContent,
  readContentAfterRestart,
} from '@test/factories/store';
import backupV1 from '@test/fixtures/backup-v1.json';

import { actions } from './actions';
import type { AppStore } from './appStore';

/** Stopping this session on `TODAY` changes two months and three collections. */
const SESSION = buildSession({
  startedAt: new Date(getLocalTime('23:00', '2026-12-31')).toISOString(),
});
const CONTENT = buildContent(
  {
    focusSession: SESSION,
    counters: { finishedFocusCount: 0, completedWeeksMet: 0, lastCountedWeek: '2026-12-28' },
  },
  { logEntries: [buildEntry()] },
);

const stopFocus = (store: AppStore) =>
  store.dispatch(actions.stopFocus({ endTime: getLocalTime('01:00', '2027-01-01') }));

describe.each([
  { name: 'stopping a session', runOperation: stopFocus, writeCount: 7 },
  {
    name: 'an import',
    runOperation: (store: AppStore) => importFile(store, JSON.stringify(backupV1)),
    writeCount: 17,
  },
  {
    name: 'deleting all data',
    runOperation: (store: AppStore) => store.deleteAllData(),
    writeCount: 11,
  },
])('$name', ({ runOperation, writeCount }) => {
  const writeIndexes = Array.from({ length: writeCount }, (_, index) => index);
  const manifestIndex = writeCount - 1;

  /** Runs the operation with a failure at `writeIndex`, and restarts with working storage. */
  async function runWithFailure(writeIndex: number, keepsFailedWrites = false) {
    const { device, store } = await launchAppWith(CONTENT);
    Object.assign(device.storage, { remainingWriteCount: writeIndex, keepsFailedWrites });
    const [{ status }] = await Promise.allSettled([runOperation(store)]);
    device.storage.remainingWriteCount = Infinity;
    return { status, content: await readContentAfterRestart(device) };
  }

  async function getNewContent() {
    const { store } = await launchAppWith(CONTENT);
    await runOperation(store);
    return readContent(store);
  }

  test.each(writeIndexes)('keeps the previous state if write %i fails', async (index) => {
    expect(await runWithFailure(index)).toEqual({ status: 'rejected', content: CONTENT });
  });

  test.each(writeIndexes.slice(0, manifestIndex))(
    'keeps the previous state if write %i fails but takes effect',
    async (index) => {
      expect(await runWithFailure(index, true)).toEqual({ status: 'rejected', content: CONTENT });
    },
  );

  test('leaves the complete new state if the manifest write fails but takes effect', async () => {
    const result = await runWithFailure(manifestIndex, true);

    expect(result).toEqual({ status: 'rejected', content: await getNewContent() });
  });

  test('succeeds if only the removal of the superseded keys fails', async () => {
    const result = await runWithFailure(writeCount);

    expect(result).toEqual({ status: 'fulfilled', content: await getNewContent() });
  });

  test('publishes nothing if the manifest write fails', async () => {
    const { device, store } = await launchAppWith(CONTENT);
    const listener = jest.fn();
    store.subscribe(listener);
    device.storage.remainingWriteCount = manifestIndex;

    await expect(runOperation(store)).rejects.toThrow('Failed to write key "ftt:manifest"');

    expect(listener).not.toHaveBeenCalled();
  });
});

test('publishes only after the manifest is written', async () => {
  const { device, store } = await launchAppWith();
  const lastWrittenKeys: unknown[] = [];
  store.subscribe(() => lastWrittenKeys.push(device.storage.writtenKeys.at(-1)));

  await store.dispatch(createSetWorkAction(480));

  expect(lastWrittenKeys).toEqual(['ftt:manifest']);
});

test('a commit after a failed manifest write that took effect excludes the failed change', async () => {
  const { device, store } = await launchAppWith(CONTENT);
  Object.assign(device.storage, { remainingWriteCount: 6, keepsFailedWrites: true });
  await expect(stopFocus(store)).rejects.toThrow('ftt:manifest');
  device.storage.remainingWriteCount = Infinity;

  await store.dispatch(actions.updateSettings({ keepAwake: true }));

  const { data, history } = await readContentAfterRestart(device);
  expect([data.focusSession, history]).toEqual([SESSION, CONTENT.history]);
});

test('two overlapping actions on one month both persist', async () => {
  const { device, store } = await launchAppWith();

  await Promise.all([
    store.dispatch(createAddEntryAction(TODAY, '08:00', 10)),
    store.dispatch(createAddEntryAction(TODAY, '09:00', 20)),
  ]);

  const { history } = await readContentAfterRestart(device);
  expect(history.logEntries.map((entry) => entry.minutes)).toEqual([10, 20]);
});

test('two overlapping actions on one collection both persist', async () => {
  const { device, store } = await launchAppWith();

  await Promise.all([
    store.dispatch(actions.updateSettings({ language: 'sk' })),
    store.dispatch(actions.updateSettings({ keepAwake: true })),
  ]);

  const { data } = await readContentAfterRestart(device);
  expect(data.settings).toMatchObject({ language: 'sk', keepAwake: true });
});

test('an action that throws does not affect the next one', async () => {
  const { store } = await launchAppWith();

  const results = await Promise.allSettled([
    store.dispatch(createSetWorkAction(1445)),
    store.dispatch(createSetWorkAction(480)),
  ]);

  expect(results).toMatchObject([
    { status: 'rejected', reason: expect.any(DayOverflowError) },
    { status: 'fulfilled' },
  ]);
});

test.each([
  ['collection', actions.updateGoal({ weeklyFreeHours: 200 })],
  ['history record', actions.setDayTypeOverride({ date: '2027-01-32', dayType: 'weekend' })],
])('writes nothing if an action produces an invalid %s', async (_name, action) => {
  const { device, store } = await launchAppWith();

  await expect(store.dispatch(action)).rejects.toThrow(InvalidDataError);

  expect(device.storage.writtenKeys).toEqual([]);
});

test('refuses a value that Android could not read', async () => {
  const { device, store } = await launchAppWith(CONTENT);
  const logEntries = [buildEntry({ calendarEventId: 'é'.repeat(1_000_000) })];

  await expect(store.replaceAllData(buildContent({}, { logEntries }))).rejects.toThrow(
    'Value "logEntries/2027-01" must have at most 1900000 bytes',
  );

  expect(await readContentAfterRestart(device)).toEqual(CONTENT);
});

test('saving an entry writes only its month, the recent activities and the manifest', async () => {
  const { device, store } = await launchAppWith(CONTENT);

  await store.dispatch(createAddEntryAction(TODAY));

  expect(listValueNames(device.storage.writtenKeys)).toEqual([
    'logEntries/2027-01',
    'manifest',
    'recentActivityIds',
  ]);
});

test('the first commit stores every collection', async () => {
  const { device, store } = await launchApp();

  await store.dispatch(actions.updateSettings({ language: 'sk' }));

  expect((await readContentAfterRestart(device)).data.settings.language).toBe('sk');
});

test('stopping a session publishes its end and its entries in one update', async () => {
  const { store } = await launchAppWith(CONTENT);
  const updates: unknown[] = [];
  store.subscribe(({ data, cache }) =>
    updates.push([data.focusSession, cache.shards.get('logEntries/2026-12')?.length]),
  );

  await stopFocus(store);

  expect(updates).toEqual([[null, 1]]);
});

test('stopping a session that spans two months stores an entry in each', async () => {
  const { device, store } = await launchAppWith(buildContent({ focusSession: SESSION }));

  await stopFocus(store);

  expect((await readContentAfterRestart(device)).history.logEntries).toMatchObject([
    { date: '2026-12-31', minutes: 60, source: 'focus' },
    { date: '2027-01-01', minutes: 60, source: 'focus' },
  ]);
});

test('a session that is started before a restart can be stopped after it', async () => {
  const { device, store } = await launchAppWith();
  const activity = { kind: 'existing', activityId: 'work' } as const;
  await store.dispatch(actions.startFocus({ activity, targetMinutes: null }));
  device.clock.advanceBy(6 * MS_PER_MINUTE);
  const restarted = await launchApp(device);

  await restarted.store.dispatch(actions.stopFocus({}));

  expect((await readContent(restarted.store)).history.logEntries).toMatchObject([{ minutes: 6 }]);
});
