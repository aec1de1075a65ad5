import {
  createDevice,
  exportFile,
  importFile,
  launchApp,
  readContent,
} from '@test/factories/store';
import backupV1 from '@test/fixtures/backup-v1.json';
import storageV1 from '@test/fixtures/storage-v1.json';

// The fixtures are frozen: they stand for data on users' devices. A new version adds its own.

const { format, schemaVersion, exportedAt, ...collections } = backupV1;

test('opens version 1 storage with every field', async () => {
  const { store } = await launchApp(createDevice(Object.entries(storageV1)));

  const { data, history } = await readContent(store);

  expect({ ...data, ...history }).toStrictEqual({
    ...collections,
    focusSession: {
      id: 'session-1',
      activityId: 'guitar',
      startedAt: '2027-01-06T09:00:00.000Z',
      targetMinutes: 50,
      pauses: [
        { startedAt: '2027-01-06T09:10:00.000Z', endedAt: '2027-01-06T09:15:00.000Z' },
        { startedAt: '2027-01-06T10:00:00.000Z', endedAt: null },
      ],
    },
  });
});

test('imports a version 1 backup with every field', async () => {
  const { store } = await launchApp();

  await importFile(store, JSON.stringify(backupV1));

  const { data, history } = await readContent(store);
  expect({ ...data, ...history }).toStrictEqual({ ...collections, focusSession: null });
});

test('exports everything except the active focus session', async () => {
  const app = await launchApp(createDevice(Object.entries(storageV1)));

  const file = JSON.parse(await exportFile(app));

  expect(file).toEqual({ format, schemaVersion, exportedAt, ...collections });
});
