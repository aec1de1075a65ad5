import * as fc from 'fast-check';

import { MS_PER_MINUTE } from '@/domain/dates';
import {
  createHistoryArbitrary,
  dataArbitrary,
  PROPERTY_OPTIONS,
} from '@test/factories/arbitraries';
import { generateHistory } from '@test/factories/history';
import { buildEntry, buildSession, TODAY } from '@test/factories/records';
import {
  buildContent,
  createAddEntryAction,
  exportFile,
  ignoreProgress,
  importFile,
  launchApp,
  launchAppWith,
  readContent,
  readContentAfterRestart,
} from '@test/factories/store';
import { createPickedFile } from '@test/fakes/files';
import sampleFile from '@test/fixtures/sample-backup.json';

import { actions } from './actions';
import { createBackupFile, importBackup, readBackupFile } from './backup';

const SAMPLE_TEXT = JSON.stringify(sampleFile);

test('export, delete all, import and export give files that differ only in exportedAt', async () => {
  const app = await launchAppWith();
  await app.store.dispatch(createAddEntryAction(TODAY));
  await app.store.dispatch(createAddEntryAction('2026-12-31', '22:00', 480));
  await app.store.dispatch(actions.applyTemplate({ templateId: 'student', schedule: 'ideal' }));
  await app.store.dispatch(actions.setDayTypeOverride({ date: TODAY, dayType: 'weekend' }));
  const firstFile = await exportFile(app);

  await app.store.deleteAllData();
  await importFile(app.store, firstFile);
  app.device.clock.advanceBy(MS_PER_MINUTE);

  expect(await exportFile(app)).toBe(
    firstFile.replace('"exportedAt":"2027-01-06T11:00', '"exportedAt":"2027-01-06T11:01'),
  );
});

test('any valid data survives an export and an import', async () => {
  const contentArbitrary = dataArbitrary.chain((data) =>
    createHistoryArbitrary(data).map((history) => ({ data, history })),
  );

  await fc.assert(
    fc.asyncProperty(contentArbitrary, async (content) => {
      const file = await exportFile(await launchAppWith(content));
      const { device, store } = await launchApp();

      await importFile(store, file);

      expect(await readContentAfterRestart(device)).toEqual(content);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 30 },
  );
});

test('names the file after the current date', async () => {
  const { device, store } = await launchAppWith();

  expect(await createBackupFile(store, device, ignoreProgress)).toMatchObject({
    name: 'free-time-backup-2027-01-06.json',
    mimeType: 'application/json',
  });
});

test('an import replaces the active session and the months that the file lacks', async () => {
  const { store } = await launchAppWith(
    buildContent(
      { focusSession: buildSession() },
      { logEntries: [buildEntry({ date: '2026-06-01' })] },
    ),
  );

  await importFile(store, SAMPLE_TEXT);

  const { data, history } = await readContent(store);
  expect([data.focusSession, history.logEntries]).toEqual([null, sampleFile.logEntries]);
});

test('deleting all data returns to the state of a first launch', async () => {
  const { device, store } = await launchAppWith(buildContent({}, { logEntries: [buildEntry()] }));

  await store.deleteAllData();

  expect(await readContentAfterRestart(device)).toMatchObject({
    data: { activities: [], planBlocks: [], settings: { onboardingDone: false } },
    history: { logEntries: [], planRevisions: [] },
  });
});

describe('the picked file', () => {
  test('is rejected without being read if it is over 50 MB', async () => {
    const file = { byteCount: 50_000_001, readBytes: jest.fn(), release: jest.fn() };

    await expect(readBackupFile(file, ignoreProgress)).rejects.toMatchObject({
      reason: 'tooLarge',
    });

    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('is accepted at exactly 50 MB', async () => {
    const file = { ...createPickedFile(SAMPLE_TEXT), byteCount: 50_000_000 };

    const { exportedAt } = await readBackupFile(file, ignoreProgress);

    expect(exportedAt).toBe('2027-01-06T18:00:00.000Z');
  });

  test.each([
    ['valid', SAMPLE_TEXT],
    ['invalid', '{}'],
  ])('is released if it is %s', async (_name, text) => {
    const file = { ...createPickedFile(text), release: jest.fn() };

    await Promise.allSettled([readBackupFile(file, ignoreProgress)]);

    expect(file.release).toHaveBeenCalledTimes(1);
  });
});

describe('progress', () => {
  const { data } = buildContent();
  const content = { data, history: generateHistory(data, TODAY, 200) };
  const createFile = async () => createPickedFile(await exportFile(await launchAppWith(content)));

  type RunOperation = (onProgress: (fraction: number) => void) => Promise<unknown>;

  const operations: [string, RunOperation][] = [
    ['reading a file', async (onProgress) => readBackupFile(await createFile(), onProgress)],
    [
      'writing an import',
      async (onProgress) =>
        importBackup((await launchApp()).store, { exportedAt: '', ...content }, onProgress),
    ],
    [
      'an export',
      async (onProgress) => {
        const { device, store } = await launchAppWith(content);
        return createBackupFile(store, device, onProgress);
      },
    ],
  ];

  test.each(operations)('of %s rises to 1 in steps of at most 0.2', async (_name, runOperation) => {
    const fractions: number[] = [];

    await runOperation((fraction) => fractions.push(fraction));

    const steps = fractions.map((fraction, index) => fraction - (fractions[index - 1] ?? 0));
    expect(steps.filter((step) => !(step >= 0 && step <= 0.2))).toEqual([]);
    expect(fractions.at(-1)).toBeCloseTo(1);
  });

  test('a timer runs between two reports', async () => {
    const events: string[] = [];

    await readBackupFile(await createFile(), () => {
      events.push('report');
      setTimeout(() => events.push('timer'), 0);
    });

    expect(events.slice(0, 4)).toEqual(['report', 'timer', 'report', 'timer']);
  });
});
