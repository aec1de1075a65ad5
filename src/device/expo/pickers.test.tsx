import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createExpoPickers } from './pickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_VALUE = new Date(2027, 0, 11, 9, 30);

function renderPicker(platform, overrides = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  const { DateTimePicker } = createExpoPickers();
  const props = {
    mode: 'date',
    value: new Date(2027, 0, 10),
    languageTag: 'de-AT',
    uses24HourClock: true,
    firstIsoWeekday: 1,
    accentColor: '#08745A',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  render(<DateTimePicker {...props} />);
  const updateProps = (newProps) => screen.rerender(<DateTimePicker {...props} {...newProps} />);
  return { ...props, updateProps };
}

beforeEach(() => jest.clearAllMocks());

describe('iOS', () => {
  const getNativeProps = () => screen.UNSAFE_getByType(NativeDateTimePicker).props;

  test.each([
    [true, 1, 'de_AT@fw=mon;hours=h23'],
    [false, 7, 'de_AT@fw=sun;hours=h12'],
  ])('encodes 24-hour %s and weekday %d as %s', (uses24HourClock, firstIsoWeekday, expected) => {
    renderPicker('ios', { uses24HourClock, firstIsoWeekday });

    expect(getNativeProps().locale).toBe(expected);
  });

  test.each([
    ['date', 1],
    ['time', 0],
  ])('reports a selected %s and closes %d times', (mode, expectedCloseCount) => {
    const { onChange, onClose } = renderPicker('ios', { mode });

    getNativeProps().onValueChange({}, SELECTED_VALUE);

    expect(onChange).toHaveBeenCalledWith(SELECTED_VALUE);
    expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
  });
});

describe('Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('opens a dialog with the clock format and Sunday as 0', () => {
    renderPicker('android', { uses24HourClock: false, firstIsoWeekday: 7 });

    expect(getDialogOptions()).toMatchObject({ mode: 'date', is24Hour: false, firstDayOfWeek: 0 });
  });

  test('does not reopen the dialog when its props change', () => {
    const { updateProps } = renderPicker('android');

    updateProps({ value: SELECTED_VALUE, onChange: jest.fn() });

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports the confirmed value to the latest callback, then closes', () => {
    const { updateProps, onClose } = renderPicker('android', { mode: 'time' });
    const onChange = jest.fn();
    updateProps({ onChange });

    getDialogOptions().onValueChange({}, SELECTED_VALUE);

    expect(onChange).toHaveBeenCalledWith(SELECTED_VALUE);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes without a value when the user cancels', () => {
    const { onChange, onClose } = renderPicker('android');

    getDialogOptions().onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', () => {
    renderPicker('android');

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
