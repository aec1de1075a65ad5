import { View } from 'react-native';

import type { DateTimePickerProps, Pickers } from '@/device/pickers';
import type { Sheets } from '@/device/sheets';

/** A test selects a value with `fireEvent(screen.getByTestId('time-picker'), 'change', date)`. */
function FakeDateTimePicker({ mode }: DateTimePickerProps) {
  return <View testID={`${mode}-picker`} />;
}

export const fakePickers: Pickers = { DateTimePicker: FakeDateTimePicker };

export const fakeSheets: Sheets = {
  getScreenOptions: () => ({ presentation: 'formSheet' }),
  Container: ({ children }) => <View>{children}</View>,
};
