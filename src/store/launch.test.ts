import { getDayRange } from '@/domain/dates';
import { MANIFEST_KEY } from '@/persistence/manifest';
import { buildEntry, getBuiltInName, TODAY } from '@test/factories/records';
import {
  buildContent,
  createAddEntryAction,
  createDevice,
  exportFile,
  findKey,
  importFile,
  launchApp,
  launchAppWith,
  listValueNames,
  readContentAfterRestart,
  setDate,
} from '@test/factories/store';
import type { FakeDevice } from '@test/fakes/device';
import sampleFile from '@test/fixtures/sample-backup.json';

import { actions } from './actions';
import { createAppStore } from './appStore';
import { createRawDataFile } from './backup';

const CONTENT = buildContent({}, { logEntries: [buildEntry()] });
const ORPHAN_KEY = 'ftt:v1:goal:orphan';
const MONTH = 'logEntries/2027-01';

/** Returns a device on which `editValue` has changed one stored value. `null` removes it. */
async function createDamagedDevice(valueName: string, editValue: (json: string) => string | null) {
  const { device } = await launchAppWith(CONTENT);
  const { values } = device.storage;
  const key = findKey(device, valueName);
  const json = editValue(values.get(key) ?? '');
  if (json === null) values.delete(key);
  else values.set(key, json);
  return device;
}

const copyValues = (device: FakeDevice) => new Map(device.storage.values);

describe('first launch', () => {
  test('takes the language and the week start from the device', async () => {
    const device = createDevice();
    Object.assign(device.locale.preferences, { languageTags: ['sk-SK'], firstIsoWeekday: 7 });

    const { store } = await launchApp(device);

    expect(store.getState()).toMatchObject({
      status: 'ready',
      data: { settings: { language: 'sk', weekStart: 'sunday', onboardingDone: false } },
    });
  });

  test('writes nothing', async () => {
    const { device } = await launchApp();

    expect(device.storage.writtenKeys).toEqual([]);
  });
});

test('launch reads no month', async () => {
  const { device } = await launchAppWith(CONTENT);

  expect(listValueNames(device.storage.readKeys)).toEqual([
    'achievements',
    'activities',
    'counters',
    'focusSession',
    'goal',
    'manifest',
    'planBlocks',
    'recentActivityIds',
    'scenarios',
    'settings',
    'workDeductions',
  ]);
});

test('refreshToday follows the clock past midnight', async () => {
  const { device, store } = await launchApp();
  setDate(device, '2027-01-07');

  store.refreshToday();

  expect(store.getState().today).toBe('2027-01-07');
});

describe.each<[string, string, (json: string) => string | null, string]>([
  ['a truncated manifest', 'manifest', (json) => json.slice(0, -9), 'unreadable'],
  ['a manifest that is not an object', 'manifest', () => 'null', 'unreadable'],
  [
    'a manifest without values',
    'manifest',
    () => '{"schemaVersion":1,"commitIds":{}}',
    'unreadable',
  ],
  ['a newer manifest', 'manifest', () => '{"schemaVersion":2}', 'newerVersion'],
  ['a missing collection', 'goal', () => null, 'unreadable'],
  ['a truncated collection', 'activities', (json) => json.slice(0, -9), 'unreadable'],
  ['an invalid field', 'planBlocks', (json) => json.replace('540', '"540"'), 'unreadable'],
  ['a block without its activity', 'activities', () => '[]', 'unreadable'],
])('%s', (_name, valueName, editValue, expectedStatus) => {
  test(`gives the status "${expectedStatus}"`, async () => {
    const { store } = await launchApp(await createDamagedDevice(valueName, editValue));

    expect(store.getState().status).toBe(expectedStatus);
  });

  test('stays byte-identical through a launch and an action', async () => {
    const device = await createDamagedDevice(valueName, editValue);
    device.storage.values.set(ORPHAN_KEY, '{}');
    const valuesBefore = copyValues(device);
    const { store } = await launchApp(device);

    await expect(store.dispatch(actions.updateSettings({ keepAwake: true }))).rejects.toThrow(
      'status must be "ready"',
    );

    expect(device.storage.values).toEqual(valuesBefore);
  });
});

describe.each<[string, (json: string) => string | null]>([
  ['a missing month', () => null],
  ['a truncated month', (json) => json.slice(0, -9)],
  ['a month that is not a list', () => '{}'],
  ['a month with an invalid entry', (json) => json.replace('"minutes":60', '"minutes":-1')],
])('%s', (_name, editValue) => {
  test('gives the status "unreadable" when it is loaded', async () => {
    const { store } = await launchApp(await createDamagedDevice(MONTH, editValue));

    await store.loadHistory(getDayRange(TODAY));

    expect(store.getState().status).toBe('unreadable');
  });

  test('is not overwritten by a save to that month', async () => {
    const { device, store } = await launchApp(await createDamagedDevice(MONTH, editValue));
    const valuesBefore = copyValues(device);

    await expect(store.dispatch(createAddEntryAction(TODAY))).rejects.toThrow('is unreadable');

    expect(device.storage.values).toEqual(valuesBefore);
  });

  test('fails an export, which would be incomplete', async () => {
    const app = await launchApp(await createDamagedDevice(MONTH, editValue));

    await expect(exportFile(app)).rejects.toThrow('is unreadable');
  });
});

describe('recovery', () => {
  test('an action that is queued behind a failed read writes nothing', async () => {
    const { device, store } = await launchApp(await createDamagedDevice(MONTH, () => '{'));

    await Promise.allSettled([
      store.loadHistory(getDayRange(TODAY)),
      store.dispatch(actions.updateSettings({ keepAwake: true })),
    ]);

    expect(device.storage.writtenKeys).toEqual([]);
  });

  test('a retry succeeds once reads work again', async () => {
    const { device } = await launchAppWith(CONTENT);
    device.storage.isReadFailing = true;
    const { store } = await launchApp(device);
    const firstStatus = store.getState().status;
    device.storage.isReadFailing = false;

    await store.launch();

    expect([firstStatus, store.getState().status]).toEqual(['unreadable', 'ready']);
  });

  test('a backup replaces unreadable storage', async () => {
    const { device, store } = await launchApp(await createDamagedDevice('manifest', () => '{'));

    await importFile(store, JSON.stringify(sampleFile));

    expect((await readContentAfterRestart(device)).data.goal.weeklyFreeHours).toBe(35);
  });

  test("the raw export contains the app's values verbatim", async () => {
    const device = createDevice([
      [MANIFEST_KEY, '{"schema'],
      ['other', 'value'],
    ]);

    const { content } = await createRawDataFile(device);

    expect(JSON.parse(content).values).toEqual({ 'ftt:manifest': '{"schema' });
  });
});

describe('cleanup', () => {
  test('removes an unreferenced key and nothing else', async () => {
    const { device } = await launchAppWith(CONTENT);
    device.storage.values.set('widget-snapshot', '{}');
    const expectedValues = copyValues(device);
    device.storage.values.set(ORPHAN_KEY, '{}');

    await launchApp(device);

    expect(device.storage.values).toEqual(expectedValues);
  });

  test('removes nothing without a manifest', async () => {
    const { device } = await launchApp(createDevice([[ORPHAN_KEY, '{}']]));

    expect([...device.storage.values.keys()]).toEqual([ORPHAN_KEY]);
  });

  test('removes nothing if the manifest names a key that does not exist', async () => {
    const device = await createDamagedDevice('manifest', (json) =>
      json.replace(`"${MONTH}":"`, `"${MONTH}":"damaged-`),
    );
    const valuesBefore = copyValues(device);

    await launchApp(device);

    expect(device.storage.values).toEqual(valuesBefore);
  });

  test('leaves the store ready if it fails', async () => {
    const { device } = await launchAppWith(CONTENT);
    device.storage.values.set(ORPHAN_KEY, '{}');
    device.storage.remainingWriteCount = 0;

    const { store } = await launchApp(device);

    expect(store.getState().status).toBe('ready');
  });

  test('keeps the values of a commit that was queued during launch and failed ambiguously', async () => {
    const { device } = await launchAppWith(CONTENT);
    const { setItem } = device.storage;
    device.storage.setItem = async (key, value) => {
      await setItem(key, value);
      if (key === MANIFEST_KEY) throw new Error('The write took effect and failed');
    };
    const store = createAppStore(device, getBuiltInName);

    await Promise.allSettled([store.launch(), store.dispatch(createAddEntryAction(TODAY))]);
    await store.waitForPendingTasks();

    expect((await readContentAfterRestart(device)).history.logEntries).toHaveLength(2);
  });

  test('a commit removes the keys that it supersedes', async () => {
    const { device, store } = await launchAppWith(CONTENT);
    const supersededKey = findKey(device, MONTH);

    await store.dispatch(createAddEntryAction(TODAY));

    expect(device.storage.values.has(supersededKey)).toBe(false);
  });

  test("deleting a month's last entry removes the month", async () => {
    const { device, store } = await launchAppWith(CONTENT);

    await store.dispatch(actions.deleteEntry(buildEntry()));

    expect(listValueNames(device.storage.values.keys())).not.toContain(MONTH);
  });

  test('deleting all data leaves no record in storage', async () => {
    const { device, store } = await launchAppWith(CONTENT);

    await store.deleteAllData();

    expect([...device.storage.values.values()].filter((json) => json.includes('"work"'))).toEqual(
      [],
    );
  });
});
