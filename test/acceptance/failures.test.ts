import { loadSample } from '@test/factories/sample';
import { findKey } from '@test/factories/store';

import {
  addBlock,
  answerDialog,
  buildPlanContent,
  device,
  getAlert,
  getChartLabel,
  getHeading,
  getWeeklyFreeText,
  launchApp,
  launchWith,
  pickFile,
  pressButton,
  SAMPLE_JSON,
  selectTab,
  storeContent,
  takeConsoleMessages,
} from './harness';

const RECOVERY_TITLE = 'Your data could not be opened';
const CORRUPT_VALUE = '[{"id":"trunc';

async function launchWithCorruptValue(valueName = 'activities') {
  await storeContent(loadSample());
  device.storage.values.set(findKey(device, valueName), CORRUPT_VALUE);
  const originalValues = new Map(device.storage.values);
  await launchApp();
  return originalValues;
}

describe('the recovery screen', () => {
  test.each(['activities', 'logEntries/2027-01'])(
    'opens for unreadable "%s" and leaves the storage byte-identical after a retry',
    async (valueName) => {
      const originalValues = await launchWithCorruptValue(valueName);

      await pressButton('Try again');

      expect(getHeading(RECOVERY_TITLE)).toBeOnTheScreen();
      expect(device.storage.values).toEqual(originalValues);
    },
  );

  test('reports a failed retry', async () => {
    await launchWithCorruptValue();

    await pressButton('Try again');

    expect(getAlert('Your data still cannot be opened')).toBeOnTheScreen();
  });

  test('opens the Overview when a retry succeeds', async () => {
    device.storage.isReadFailing = true;
    await launchWith(loadSample());

    device.storage.isReadFailing = false;
    await pressButton('Try again');

    expect(getWeeklyFreeText()).toBe('31.5 h');
  });

  test('exports the raw data', async () => {
    await launchWithCorruptValue();

    await pressButton('Export raw data');

    const [file] = device.files.cachedFiles;
    expect(file?.name).toBe('free-time-raw-data-2027-01-06.json');
    expect(file?.content).toContain(JSON.stringify(CORRUPT_VALUE));
  });

  test('exports nothing without authentication', async () => {
    device.authentication.result = 'cancelled';
    await launchWithCorruptValue();

    await pressButton('Export raw data');

    expect(device.files.cachedFiles).toEqual([]);
  });

  test('restores a backup', async () => {
    await launchWithCorruptValue();

    await pickFile('Restore a backup', SAMPLE_JSON);
    await answerDialog('Import');

    expect(getWeeklyFreeText()).toBe('31.5 h');
  });
});

describe('a write failure', () => {
  async function failToAddBlock() {
    await launchWith(buildPlanContent({ Work: 540 }), '/day-editor');
    device.storage.remainingWriteCount = 0;
    await addBlock('Meals', 1, 30);
  }

  test('shows a toast and keeps the previous state', async () => {
    await failToAddBlock();

    await pressButton('Close');

    expect(getAlert('Could not save. Nothing was changed.')).toBeOnTheScreen();
    expect(getChartLabel('Weekday')).toBe('Weekday: 15 h free, Work 9 h');
  });

  test('keeps the input for a second attempt', async () => {
    await failToAddBlock();

    device.storage.remainingWriteCount = Infinity;
    await pressButton('Save');

    expect(getChartLabel('Weekday')).toBe('Weekday: 13 h 30 min free, Work 9 h, Meals 1 h 30 min');
  });
});

describe('a rendering error', () => {
  async function crashDatePicker() {
    device.pickers = {
      DateTimePicker: () => {
        throw new Error('The picker failed to render');
      },
    };
    await launchWith(loadSample(), '/log');
    await pressButton('Choose a date');
    expect(takeConsoleMessages()).toEqual([expect.stringContaining('The picker failed to render')]);
  }

  test('shows the error boundary', async () => {
    await crashDatePicker();

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('can be retried with the data intact', async () => {
    await crashDatePicker();

    await pressButton('Try again');
    await selectTab('Overview');

    expect(getWeeklyFreeText()).toBe('31.5 h');
  });
});
