import { use } from 'react';

import type { DateTimePickerProps } from '@/device/pickers';
import {
  getMinuteOfDay,
  isIsoDate,
  parseClockTime,
  toClockTime,
  toIsoDate,
  toLocalDate,
} from '@/domain/dates';
import { ColorSchemeContext, RADII, useColors, useControlColor } from '@/ui/theme';
import { TYPOGRAPHY } from '@/ui/typography';

/** A year that is typed digit by digit passes through values such as 0202. */
const MIN_DATE = '1970-01-01';

/** The browser's date or time input, in place of the system picker. */
export function DateTimePicker({
  mode,
  value,
  accentColor,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const style = {
    fontFamily: TYPOGRAPHY.heading.fontFamily,
    fontSize: TYPOGRAPHY.heading.fontSize,
    padding: 14,
    border: `2px solid ${accentColor}`,
    borderRadius: RADII.field,
    outline: 'none',
    color: useColors().text,
    backgroundColor: useControlColor(),
    colorScheme: use(ColorSchemeContext),
  };

  function handleInput(text: string) {
    if (mode === 'time' && text !== '')
      onChange(toLocalDate(toIsoDate(value), parseClockTime(text)));
    if (mode === 'date' && isIsoDate(text) && text >= MIN_DATE) {
      onChange(toLocalDate(text));
      onClose();
    }
  }

  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Date' : 'Time'}
      defaultValue={mode === 'date' ? toIsoDate(value) : toClockTime(getMinuteOfDay(value))}
      style={style}
      onChange={(event) => handleInput(event.target.value)}
    />
  );
}
