import type { DateTimePickerProps } from '@/device/pickers';
import { getFirstIsoWeekday } from '@/domain/dates';
import { useColors } from '@/ui/theme';

import { useCollection, useServices } from './services';
import { useFormatters } from './useFormatters';

/** The device's picker, in the app's language, clock format and week start. */
export function DateTimePicker(
  props: Pick<DateTimePickerProps, 'mode' | 'value' | 'onChange' | 'onClose'>,
) {
  const { pickers } = useServices().device;
  const { languageTag, uses24HourClock } = useFormatters();
  const { weekStart } = useCollection('settings');
  const colors = useColors();
  return (
    <pickers.DateTimePicker
      languageTag={languageTag}
      uses24HourClock={uses24HourClock}
      firstIsoWeekday={getFirstIsoWeekday(weekStart)}
      accentColor={colors.accent}
      {...props}
    />
  );
}
