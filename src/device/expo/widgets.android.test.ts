import AsyncStorage from '@react-native-async-storage/async-storage';
import { requestWidgetUpdate } from 'react-native-android-widget';

import snapshot from '@/widgets/__fixtures__/snapshot.json';

import { runAndroidWidgetTask } from './androidWidgetTask';
import { createExpoWidgets } from './widgets.android';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: jest.fn(),
}));

async function getHeadlessWidgetLabel() {
  const renderWidget = jest.fn();
  const widgetInfo = { widgetName: 'FreeTimeSmall', width: 160 };
  await runAndroidWidgetTask({ widgetInfo, widgetAction: 'WIDGET_ADDED', renderWidget });
  return renderWidget.mock.lastCall[0].props.accessibilityLabel;
}

beforeEach(async () => {
  requestWidgetUpdate.mockClear();
  await AsyncStorage.clear();
});

test('redraws both widget sizes with the snapshot', async () => {
  await createExpoWidgets().update(snapshot);

  const labels = requestWidgetUpdate.mock.calls.map(
    ([{ widgetName, renderWidget }]) =>
      renderWidget({ widgetName, width: 300 }).props.accessibilityLabel,
  );
  expect(labels).toEqual([
    'Free per week 31.5 h, Goal 35 h, 3.5 h to go',
    'Weekday 3 h 30 min, Weekend day 7 h, Week 31.5 h, Goal 35 h, 3.5 h to go',
  ]);
});

test('stores the snapshot outside the persistence prefix', async () => {
  await createExpoWidgets().update(snapshot);

  expect(await AsyncStorage.getAllKeys()).toEqual([expect.not.stringMatching(/^ftt:/)]);
});

test('the headless task draws the stored snapshot', async () => {
  await createExpoWidgets().update(snapshot);

  expect(await getHeadlessWidgetLabel()).toContain('31.5 h');
});

test('the headless task draws the app name before the first launch', async () => {
  expect(await getHeadlessWidgetLabel()).toBe('Free Time Tracker');
});
