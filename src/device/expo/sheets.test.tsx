import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, Text, TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createExpoSheets } from './sheets';

const { Container, getScreenOptions } = createExpoSheets();
const METRICS = {
  frame: { x: 0, y: 0, width: 320, height: 568 },
  insets: { top: 20, right: 0, bottom: 24, left: 0 },
};

const getContainer = () => screen.getByTestId('sheetContainer');
const getScrollView = () => screen.getByTestId('sheetScrollView');

function renderSheet(platform, contentHeight = 900) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <Container backgroundColor="#FFFFFF">
        <Text>Content</Text>
      </Container>
    </SafeAreaProvider>,
  );
  fireEvent(getScrollView(), 'contentSizeChange', 320, contentHeight);
}

function emitKeyboardEvent(eventName, height) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));
}

afterEach(() => emitKeyboardEvent('keyboardDidHide', 0));

test('presents a form sheet that fits its content', () => {
  expect(getScreenOptions('#FFFFFF')).toMatchObject({
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetCornerRadius: 28,
    sheetGrabberVisible: true,
    contentStyle: { backgroundColor: '#FFFFFF' },
  });
});

test.each([
  ['android', 1],
  ['ios', 0],
])('on %s it draws %d grabbers', (platform, expectedCount) => {
  renderSheet(platform);

  expect(screen.queryAllByTestId('sheetGrabber')).toHaveLength(expectedCount);
});

test.each([
  ['android', 24],
  ['ios', 0],
])('on %s it pads the bottom by %d', (platform, paddingBottom) => {
  renderSheet(platform);

  expect(getContainer()).toHaveStyle({ paddingBottom });
});

test('limits the scroll view to the window', () => {
  renderSheet('ios');

  expect(getScrollView()).toHaveStyle({ maxHeight: 472 });
});

test('passes taps to the content while the keyboard is open', () => {
  renderSheet('ios');

  expect(getScrollView()).toHaveProp('keyboardShouldPersistTaps', 'handled');
});

test.each([
  ['ios', 'keyboardWillShow', 246],
  ['android', 'keyboardDidShow', 198],
])('on %s it ends the scroll view above the keyboard', (platform, eventName, maxHeight) => {
  renderSheet(platform);

  emitKeyboardEvent(eventName, 250);

  expect(getScrollView()).toHaveStyle({ maxHeight });
});

test.each([
  [300, 344],
  [900, 516],
])('keeps the height for %d points of content while the keyboard is open', (height, minHeight) => {
  renderSheet('android', height);

  emitKeyboardEvent('keyboardDidShow', 250);

  expect(getContainer()).toHaveStyle({ minHeight });
});

test('restores the scroll view when the keyboard hides', () => {
  renderSheet('ios');
  emitKeyboardEvent('keyboardWillShow', 250);

  emitKeyboardEvent('keyboardWillHide', 0);

  expect(getScrollView()).toHaveStyle({ maxHeight: 472 });
});

test('scrolls the focused input above the keyboard', () => {
  const input = { measureLayout: (_content, onSuccess) => onSuccess(0, 400, 288, 44) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);
  renderSheet('ios');
  emitKeyboardEvent('keyboardWillShow', 250);

  fireEvent(getScrollView(), 'layout', { nativeEvent: { layout: { height: 246 } } });

  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).toHaveBeenCalledWith({ y: 214 });
});
