import { render, screen } from '@testing-library/react-native';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import snapshot from './__fixtures__/snapshot.json';
import { renderAndroidWidget } from './AndroidWidget';

const WIDGET_NAMES = ['FreeTimeSmall', 'FreeTimeMedium'];

function renderWidget(widgetName, widgetSnapshot, width = 340) {
  render(renderAndroidWidget({ widgetName, width }, widgetSnapshot));
}

const getLabels = () => screen.UNSAFE_getAllByType(TextWidget).map(({ props }) => props);
const getTexts = () => getLabels().map(({ text }) => text);
const getFontSize = (text) => getLabels().find((label) => label.text === text).style.fontSize;
const getBarWeights = () =>
  screen.UNSAFE_getAllByType(FlexWidget).flatMap(({ props }) => props.style?.flex ?? []);

test('shows the weekly free hours in the small size', () => {
  renderWidget('FreeTimeSmall', snapshot);

  expect(getTexts()).toEqual(['Free per week', '31.5', ' h']);
});

test('shows both day types, the week and the goal in the medium size', () => {
  renderWidget('FreeTimeMedium', snapshot);

  expect(getTexts().join('|')).toBe(
    'Weekday|3 h 30 min|Weekend day|7 h|Week|31.5 h|Goal 35 h|3.5 h to go',
  );
});

test.each(WIDGET_NAMES)('%s shows the goal progress', (widgetName) => {
  renderWidget(widgetName, snapshot);

  expect(getBarWeights()).toEqual([900, 100]);
});

test.each(WIDGET_NAMES)(
  '%s replaces the progress bar with a label without a goal',
  (widgetName) => {
    const text = { ...snapshot.text, goalLabel: 'No weekly goal', goalStatus: '' };

    renderWidget(widgetName, { ...snapshot, goalH: 0, text });

    expect(getBarWeights()).toEqual([]);
    expect(getTexts()).toContain('No weekly goal');
  },
);

test.each(WIDGET_NAMES)('%s shows only the empty message without a plan', (widgetName) => {
  renderWidget(widgetName, { ...snapshot, hasPlan: false });

  expect(getTexts()).toEqual(['Describe a typical day']);
});

test.each(WIDGET_NAMES)('%s shows the app name before the first launch', (widgetName) => {
  renderWidget(widgetName, null);

  expect(getTexts()).toEqual(['Free Time Tracker']);
});

test.each([340, 0])('uses the full font size at a reported width of %d', (width) => {
  renderWidget('FreeTimeMedium', snapshot, width);

  expect(getFontSize('3 h 30 min')).toBe(22);
});

test.each([
  ['FreeTimeMedium', 250, '3 h 30 min', 16],
  ['FreeTimeSmall', 110, '31.5', 29],
])('%s shrinks its figures at a width of %d', (widgetName, width, text, expectedSize) => {
  renderWidget(widgetName, snapshot, width);

  expect(getFontSize(text)).toBeCloseTo(expectedSize, 0);
});

test('opens the Overview', () => {
  const { props } = renderAndroidWidget({ widgetName: 'FreeTimeSmall', width: 160 }, snapshot);

  expect(props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'freetime:///' },
  });
});

test('describes its figures to a screen reader', () => {
  const { props } = renderAndroidWidget({ widgetName: 'FreeTimeSmall', width: 160 }, snapshot);

  expect(props.accessibilityLabel).toBe('Free per week 31.5 h, Goal 35 h, 3.5 h to go');
});
