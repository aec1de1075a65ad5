import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** BCP 47 tag of the app language. */
  languageTag: string;
  uses24HourClock: boolean;
  /** ISO weekday: 1 is Monday. */
  firstIsoWeekday: number;
  accentColor: string;
  onChange: (value: Date) => void;
  /** Requests that the caller unmount the picker. A time wheel never calls it. */
  onClose: () => void;
}

export interface Pickers {
  /** Is open while mounted: inline on iOS, as a dialog on Android. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
