import NativeDateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps, Pickers } from '../pickers';

const ICU_WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** `UIDatePicker` reads the hour cycle and the first weekday from the keywords of its locale. */
function getIosLocale({ languageTag, uses24HourClock, firstIsoWeekday }: DateTimePickerProps) {
  const firstWeekday = ICU_WEEKDAYS[firstIsoWeekday - 1];
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  return `${languageTag.replaceAll('-', '_')}@fw=${firstWeekday};hours=${hourCycle}`;
}

function IosDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, accentColor, onChange, onClose } = props;

  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      locale={getIosLocale(props)}
      accentColor={accentColor}
      style={styles.iosPicker}
      onValueChange={(_event, selectedValue) => {
        onChange(selectedValue);
        if (mode === 'date') onClose();
      }}
    />
  );
}

/** The library's Android component reopens the dialog whenever a callback changes identity. */
function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, uses24HourClock, firstIsoWeekday, onChange, onClose } = props;

  const closePicker = useEffectEvent(() => onClose());
  const confirmValue = useEffectEvent((selectedValue: Date) => {
    onChange(selectedValue);
    onClose();
  });
  const getDialogOptions = useEffectEvent(() => ({
    value,
    is24Hour: uses24HourClock,
    // The library numbers weekdays from Sunday = 0.
    firstDayOfWeek: (firstIsoWeekday % 7) as AndroidNativeProps['firstDayOfWeek'],
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      onValueChange: (_event, selectedValue) => confirmValue(selectedValue),
      onDismiss: () => closePicker(),
      onError: () => closePicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function createExpoPickers(): Pickers {
  return { DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker };
}

const styles = StyleSheet.create({
  iosPicker: { alignSelf: 'center' },
});
