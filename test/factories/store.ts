import type { History } from '@/domain/appData';
import type { DateRange, IsoDate } from '@/domain/dates';
import { actions } from '@/store/actions';
import { type AppStore, createAppStore, type DataAndHistory } from '@/store/appStore';
import { createBackupFile, importBackup, readBackupFile } from '@/store/backup';
import { selectHistory } from '@/store/history';

import { createFakeDevice, type FakeDevice } from '../fakes/device';
import { createPickedFile } from '../fakes/files';
import {
  buildActivity,
  buildData,
  buildDay,
  buildHistory,
  buildRevision,
  type DataOverrides,
  getBuiltInName,
  getLocalTime,
  TODAY,
} from './records';

export interface LaunchedApp {
  device: FakeDevice;
  store: AppStore;
}

export function ignoreProgress(): void {}

/** Returns a fake device whose clock shows noon of `TODAY`. */
export function createDevice(storedValues: Iterable<[string, string]> = []): FakeDevice {
  const device = createFakeDevice();
  device.storage.values = new Map(storedValues);
  setDate(device, TODAY);
  return device;
}

export function setDate(device: FakeDevice, date: IsoDate): void {
  device.clock.setTime(getLocalTime('12:00', date));
}

/** Launches a new store on the storage of `device`, as a restart does, and waits for the cleanup. */
export async function launchApp(device = createDevice()): Promise<LaunchedApp> {
  const store = createAppStore(device, getBuiltInName);
  await store.launch();
  await store.waitForPendingTasks();
  return { device, store };
}

/** The plan has 540 minutes of "work" on weekdays, which leaves 123 free hours a week. */
export function buildContent(
  data: DataOverrides = {},
  history: Partial<History> = {},
): DataAndHistory {
  return {
    data: buildData({
      activities: [buildActivity()],
      planBlocks: buildDay('weekday', { work: 540 }),
      ...data,
    }),
    history: buildHistory({
      planRevisions: [buildRevision('2026-12-01', { weekday: { work: 540 } })],
      ...history,
    }),
  };
}

/** Stores `content` and restarts. The storage's lists of read and written keys start empty. */
export async function launchAppWith(content = buildContent()): Promise<LaunchedApp> {
  const { device, store } = await launchApp();
  await store.replaceAllData(content);
  device.storage.readKeys = [];
  device.storage.writtenKeys = [];
  return launchApp(device);
}

export function readContent(store: AppStore): Promise<DataAndHistory> {
  return store.readAllData(() => Promise.resolve());
}

export async function readContentAfterRestart(device: FakeDevice): Promise<DataAndHistory> {
  return readContent((await launchApp(device)).store);
}

export async function loadHistory(store: AppStore, range: DateRange): Promise<History> {
  await store.loadHistory(range);
  const history = selectHistory(store.getState().cache, range);
  if (!history) throw new Error(`The history from ${range.from} to ${range.to} is not loaded`);
  return history;
}

/** Returns the sorted value names in storage keys, such as "logEntries/2027-01". */
export function listValueNames(keys: Iterable<string>): string[] {
  return [...keys].map((key) => key.split(':')[2] ?? 'manifest').sort();
}

export function findKey({ storage }: FakeDevice, valueName: string): string {
  const key = [...storage.values.keys()].find((item) => listValueNames([item])[0] === valueName);
  if (!key) throw new RangeError(`No key has valueName "${valueName}"`);
  return key;
}

export function createAddEntryAction(date: IsoDate, clockTime = '10:00', minutes = 30) {
  return actions.saveEntry({
    entryId: null,
    date,
    activity: { kind: 'existing', activityId: 'work' },
    startTime: getLocalTime(clockTime, date),
    zoneOffset: null,
    minutes,
  });
}

/** Changes the weekday block of `buildContent`. */
export function createSetWorkAction(minutes: number) {
  return actions.saveBlock({
    blockId: 'current-weekday-work',
    schedule: 'current',
    dayType: 'weekday',
    activity: { kind: 'existing', activityId: 'work' },
    minutes,
  });
}

export async function importFile(store: AppStore, content: string | Uint8Array): Promise<void> {
  const backup = await readBackupFile(createPickedFile(content), ignoreProgress);
  await importBackup(store, backup, ignoreProgress);
}

export async function exportFile({ device, store }: LaunchedApp): Promise<string> {
  return (await createBackupFile(store, device, ignoreProgress)).content;
}
